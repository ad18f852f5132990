import { msg } from '@erp/domain/core/text';
import { itemFields as fields, itemLabel, trackingLabels, type Item } from '@erp/domain/inventory/items';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import { PendingWrites } from '../../../kit/pending-writes';
import { Screen } from '../../../kit/screen';
import { Slot } from '../../../kit/screen-at';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import { Group } from '../../../ui/group';
import { joined, words } from '../../../ui/language';
import { Fact } from '../../../ui/row';
import { Tile, Tiles } from '../../../ui/tile';
import { stockWords } from '../labels';
import { MoveTypeBar } from '../moves/move-type-bar';
import { RecentMoves } from '../reports/recent-moves';
import { inventoryRoutes as routes } from '../routes';
import { useLabelPrinting } from '../use-label-printing';
import { ItemLots } from './item-lots';

const m = {
  value: msg('Giá trị tồn', 'Stock value'),
  details: msg('Thông tin', 'Details'),
  reserved: msg('{quantity} đang chờ giao', '{quantity} reserved'),
  onePack: msg('1 {name}', '1 {name}'),
};

function Details({ item, value }: { item: Item; value?: number }) {
  const format = useFormat();
  return (
    <Group title={m.details}>
      <Fact label={fields.price.label} value={format.money(item.price || undefined)} />
      <Fact label={fields.vatRate.label} value={format.percent(item.vatRate)} />
      <Fact label={fields.cost.label} value={format.money(item.cost)} />
      <Fact label={m.value} value={format.money(value)} />
      <Fact label={fields.minStock.label} value={format.quantity(item.minStock, item.unit)} />
      <Fact label={fields.barcode.label} value={item.barcode} />
      {item.packs.map(({ name, qty, barcode }) => (
        <Fact key={name} label={m.onePack({ name })} value={joined(format.quantity(qty, item.unit), barcode)} />
      ))}
      <Fact label={fields.tracking.label} value={trackingLabels[item.tracking]} />
    </Group>
  );
}

export default function ItemScreen({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const { mayCall } = useMember();
  const read = useRead('items/get', { id });
  const { lots = [], reserved = '0', value } = useRead('stock/byItem', { itemId: id }).data ?? {};
  const labels = useLabelPrinting({ of: 'item', id }, read.data?.tracking !== 'none' && lots.length > 0);
  return (
    <Loaded read={read} title={itemLabel}>
      {(item) => (
        <Screen
          title={item.name}
          subtitle={item.sku}
          tools={[
            labels.tool,
            mayCall('items/save') && { label: words.edit, icon: Pencil, ...go.to(routes.editItem({ id })) },
          ]}
          footer={mayCall('stock/move') && <MoveTypeBar pressOf={(type) => go.to(routes.move({ itemId: id, type }))} />}
        >
          {item.lowStock && <Banner tone="warning" label={stockWords.lowStock} />}
          {item.archived && <Banner tone="quiet" label={stockWords.archived} />}
          <Tiles>
            <Tile
              label={stockWords.onHand}
              figure={format.quantity(item.onHand, item.unit)}
              {...go.to(routes.stockCard({ id }))}
            />
            <Tile
              label={stockWords.available}
              figure={format.quantity(item.available, item.unit)}
              detail={reserved === '0' ? undefined : m.reserved({ quantity: format.quantity(reserved, item.unit) })}
            />
          </Tiles>
          <PendingWrites names={['stock/move', 'vouchers/post']} about={id} />
          <ItemLots lots={lots} unit={item.unit} />
          <Details item={item} value={value} />
          <RecentMoves item={item} />
          <Slot name="item" id={id} />
          {labels.sheet}
        </Screen>
      )}
    </Loaded>
  );
}
