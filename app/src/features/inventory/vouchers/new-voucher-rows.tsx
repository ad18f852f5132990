import { keysOf } from '@erp/domain/core/collections';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import type { Label } from '../../../ui/language';
import { Row } from '../../../ui/row';
import { moveIcons, voucherTitles } from '../moves/move-types';
import { inventoryRoutes } from '../routes';

export function NewVoucherRows({ title, onChoose }: { title?: Label; onChoose?: () => void }) {
  const go = useGo();
  return (
    <Group title={title}>
      {keysOf(voucherTitles).map((type) => (
        <Row
          key={type}
          icon={moveIcons[type]}
          title={voucherTitles[type]}
          onPress={() => {
            onChoose?.();
            go.push(inventoryRoutes.newVoucher({ type }));
          }}
        />
      ))}
    </Group>
  );
}
