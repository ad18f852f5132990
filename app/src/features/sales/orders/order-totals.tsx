import { keysOf } from '@erp/domain/core/collections';
import { totalLabels, type OrderRow } from '@erp/domain/sales/orders';
import { useFormat } from '../../../kit/use-format';
import { Group } from '../../../ui/group';
import { Fact } from '../../../ui/row';

export type Totals = Pick<OrderRow, keyof typeof totalLabels>;

export function OrderTotals({ totals }: { totals: Totals }) {
  const { money } = useFormat();
  if (totals.subtotal === undefined) return null;
  return (
    <Group>
      {keysOf(totalLabels).map((key) => (
        <Fact key={key} label={totalLabels[key]} value={money(totals[key])} isStrong={key === 'grandTotal'} />
      ))}
    </Group>
  );
}
