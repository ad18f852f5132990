import type { Item } from '@erp/domain/inventory/items';
import { useFormat } from '../../../kit/use-format';
import { Group } from '../../../ui/group';
import { Row, type RowProps } from '../../../ui/row';
import { stockWords } from '../labels';

/** The item that a form is about. */
export function ItemRow({ item, ...row }: { item: Item } & Partial<RowProps>) {
  return (
    <Group>
      <Row
        title={item.name}
        detail={item.sku}
        figure={useFormat().quantity(item.onHand, item.unit)}
        status={item.lowStock && { tone: 'warning', label: stockWords.lowStock }}
        {...row}
      />
    </Group>
  );
}
