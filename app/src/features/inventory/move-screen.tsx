import { quantityText } from '@erp/domain/core/format';
import { positiveQuantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import type { Item } from '@erp/domain/inventory/items';
import { locationLabel, moveTypeLabels } from '@erp/domain/inventory/stock';
import { useRead } from '../../data/use-read';
import { DateField, DecimalField, TextField, UnitCostField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { Loaded } from '../../kit/loaded';
import { PickField } from '../../kit/pick-field';
import type { PropsOf } from '../../kit/routes';
import { useCommandForm } from '../../kit/use-command-form';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { joined, words } from '../../ui/language';
import { Row } from '../../ui/row';
import { locationSource, stockWords } from './labels';
import type { inventoryRoutes } from './routes';

type Props = PropsOf<typeof inventoryRoutes.move>;

const m = {
  receipt: msg('Nhập {quantity}', 'Receive {quantity}'),
  issue: msg('Xuất {quantity}', 'Issue {quantity}'),
  unitCost: msg('Đơn giá nhập', 'Unit cost'),
  firstLocation: msg('Vị trí mặc định', 'Default location'),
};

function MoveForm({ item, type }: { item: Item; type: Props['type'] }) {
  const go = useGo();
  const describe = (qty: unknown) => {
    const valid = positiveQuantity.safeParse(qty).data;
    return valid ? m[type]({ quantity: quantityText(valid, item.unit) }) : moveTypeLabels[type];
  };
  const form = useCommandForm('stock/move', {
    initial: { type, itemId: item.id, qty: item.tracking === 'serial' ? '1' : undefined },
    summary: (move) => joined(describe('qty' in move && move.qty), item.name),
    onDone: go.back,
  });
  return (
    <FormScreen form={form} title={moveTypeLabels[type]} action={describe(form.watch('qty'))}>
      <Group>
        <Row title={item.name} detail={item.sku} figure={quantityText(item.onHand, item.unit)} />
      </Group>
      <Group padded>
        <DecimalField form={form} name="qty" label={words.quantity} unit={item.unit} autoFocus />
        {item.tracking === 'serial' && <TextField form={form} name="serialNo" label={stockWords.serialNo} />}
        {item.tracking === 'lot' && <TextField form={form} name="lotNo" label={stockWords.lotNo} />}
        {item.tracking === 'lot' && type === 'receipt' && (
          <DateField form={form} name="expiry" label={stockWords.expiry} />
        )}
        <PickField
          form={form}
          name="locationId"
          label={locationLabel}
          source={locationSource}
          placeholder={m.firstLocation}
        />
        {type === 'receipt' && <UnitCostField form={form} name="unitCost" label={m.unitCost} />}
      </Group>
    </FormScreen>
  );
}

export default function MoveScreen({ itemId, type }: Props) {
  return (
    <Loaded read={useRead('items/get', { id: itemId })} title={moveTypeLabels[type]} width="form">
      {(item) => <MoveForm item={item} type={type} />}
    </Loaded>
  );
}
