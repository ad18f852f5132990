import { msg } from '@erp/domain/core/text';
import { itemFields as fields, itemLabel, trackingLabels } from '@erp/domain/inventory/items';
import { isExpired } from '@erp/domain/inventory/lots';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { Loaded } from '../../kit/loaded';
import { PendingWrites } from '../../kit/pending-writes';
import { Screen } from '../../kit/screen';
import { Slot } from '../../kit/screen-at';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Banner } from '../../ui/banner';
import { Group } from '../../ui/group';
import { joined, words } from '../../ui/language';
import { Fact, Row } from '../../ui/row';
import { Tile, Tiles } from '../../ui/tile';
import { stockWords } from './labels';
import { MoveButtons } from './move-buttons';
import { inventoryRoutes as routes } from './routes';

const m = {
  where: msg('Theo vị trí và lô', 'By location and lot'),
  expires: msg('HSD {date}', 'Expires {date}'),
  expired: msg('Hết hạn', 'Expired'),
  value: msg('Giá trị tồn', 'Stock value'),
  details: msg('Thông tin', 'Details'),
};

export default function ItemScreen({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const { mayCall } = useMember();
  const stock = useRead('stock/byItem', { itemId: id }).data;
  return (
    <Loaded read={useRead('items/get', { id })} title={itemLabel}>
      {(item) => (
        <Screen
          title={item.name}
          subtitle={item.sku}
          tools={[mayCall('items/save') && { label: words.edit, icon: Pencil, ...go.to(routes.editItem({ id })) }]}
          footer={mayCall('stock/move') && <MoveButtons itemId={id} />}
        >
          {item.lowStock && <Banner tone="warning" label={stockWords.lowStock} />}
          {item.archived && <Banner tone="quiet" label={stockWords.archived} />}
          <Tiles>
            <Tile label={stockWords.onHand} figure={format.quantity(item.onHand, item.unit)} />
            <Tile label={stockWords.available} figure={format.quantity(stock?.available, item.unit)} />
          </Tiles>
          <PendingWrites names={['stock/move']} about={id} />
          {!!stock?.lots.length && (
            <Group title={m.where}>
              {stock.lots.map((lot) => (
                <Row
                  key={lot.id}
                  title={joined(lot.warehouseName, lot.locationCode)}
                  detail={joined(lot.lotNo, lot.serialNo, lot.expiry && m.expires({ date: format.date(lot.expiry) }))}
                  figure={format.quantity(lot.qty, item.unit)}
                  status={isExpired(lot, format.today) && { tone: 'bad', label: m.expired }}
                />
              ))}
            </Group>
          )}
          <Group title={m.details}>
            <Fact label={fields.price.label} value={format.money(item.price)} />
            <Fact label={fields.vatRate.label} value={format.percent(item.vatRate)} />
            <Fact label={fields.cost.label} value={format.money(item.cost)} />
            <Fact label={m.value} value={format.money(stock?.value)} />
            <Fact label={fields.minStock.label} value={format.quantity(item.minStock, item.unit)} />
            <Fact label={fields.barcode.label} value={item.barcode} />
            <Fact label={fields.tracking.label} value={trackingLabels[item.tracking]} />
          </Group>
          <Slot name="item" id={id} />
        </Screen>
      )}
    </Loaded>
  );
}
