import { lineFrom, placeOf } from '@erp/domain/inventory/draft-lines';
import type { Item } from '@erp/domain/inventory/items';
import { moveType, moveTypeLabels, type MoveType, type StockLot } from '@erp/domain/inventory/stock';
import { useRead } from '../../../data/use-read';
import { FormScreen } from '../../../kit/form-screen';
import { Loaded } from '../../../kit/loaded';
import type { PropsOf } from '../../../kit/routes';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { joined, words } from '../../../ui/language';
import type { inventoryRoutes } from '../routes';
import { HeaderFields, startingHeaders } from './header-fields';
import { ItemRow } from './item-row';
import { LineFields } from './line-fields';
import { moveSentence } from './move-types';

function MoveForm({ item, type, lot }: { item: Item; type: MoveType; lot?: StockLot }) {
  const form = useCommandForm('stock/move', {
    initial: { ...startingHeaders[type], ...lineFrom(type, { item }), ...(lot && placeOf(lot)) },
    summary: (move) => joined(moveSentence(type, move, item.unit), item.name),
    onDone: useGo().back,
  });
  return (
    <FormScreen
      form={form}
      title={moveTypeLabels[type]}
      action={moveSentence(type, form.watch(), item.unit) ?? words.save}
    >
      <ItemRow item={item} />
      <Group padded>
        <LineFields form={form} type={type} item={item} />
      </Group>
      <HeaderFields form={form} type={type} />
    </FormScreen>
  );
}

export default function MoveScreen({ itemId, lotId, ...params }: PropsOf<typeof inventoryRoutes.move>) {
  const type = moveType.catch('receipt').parse(params.type);
  const read = useRead('items/get', { id: itemId });
  const stock = useRead('stock/byItem', { itemId });
  const waitsForLot = lotId !== undefined && !stock.data;
  return (
    <Loaded read={waitsForLot ? { ...stock, data: undefined } : read} title={moveTypeLabels[type]} width="form">
      {(item) => <MoveForm item={item} type={type} lot={stock.data?.lots.find((lot) => lot.id === lotId)} />}
    </Loaded>
  );
}
