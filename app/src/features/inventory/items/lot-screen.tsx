import { msg } from '@erp/domain/core/text';
import { itemLabel } from '@erp/domain/inventory/items';
import { lotLabel, nameOfLot } from '@erp/domain/inventory/lots';
import { locationLabel } from '@erp/domain/inventory/stock';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { Loaded, NotLoaded } from '../../../kit/loaded';
import type { PropsOf } from '../../../kit/routes';
import { Screen } from '../../../kit/screen';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import { Group } from '../../../ui/group';
import { words } from '../../../ui/language';
import { Fact } from '../../../ui/row';
import { Empty } from '../../../ui/states';
import { TraceButton } from '../../production/trace/trace-button';
import { stockWords } from '../labels';
import { expiryStatus, placeText } from '../lot-texts';
import { MoveTypeBar } from '../moves/move-type-bar';
import { RecentMoves } from '../reports/recent-moves';
import { inventoryRoutes as routes } from '../routes';
import { useLabelPrinting } from '../use-label-printing';

const gone = msg('Lô này không còn hàng ở vị trí đó', 'Nothing is left of this lot in that location');

/** One lot in one location. */
export default function LotScreen({ itemId, id }: PropsOf<typeof routes.lot>) {
  const go = useGo();
  const format = useFormat();
  const { mayCall } = useMember();
  const stock = useRead('stock/byItem', { itemId });
  const lot = stock.data?.lots.find((each) => each.id === id);
  const status = lot && expiryStatus(lot, format.today);
  const labels = useLabelPrinting({ of: 'lots', id: itemId, lotId: id });
  return (
    <Loaded read={useRead('items/get', { id: itemId })} title={lotLabel}>
      {(item) =>
        lot ? (
          <Screen
            title={nameOfLot(lot) ?? lot.locationCode}
            tools={[labels.tool]}
            footer={
              mayCall('stock/move') && (
                <MoveTypeBar pressOf={(type) => go.to(routes.move({ itemId, type, lotId: id }))} />
              )
            }
          >
            {status && <Banner {...status} />}
            <Group>
              <Fact label={itemLabel} value={item.name} {...go.toRecord('item', itemId)} />
              <Fact label={words.quantity} value={format.quantity(lot.qty, item.unit)} />
              <Fact label={stockWords.lotNo} value={lot.serialNo && lot.lotNo} />
              <Fact label={stockWords.expiry} value={format.date(lot.expiry)} />
              <Fact label={locationLabel} value={placeText(lot)} {...go.to(routes.location({ id: lot.locationId }))} />
            </Group>
            <TraceButton lot={lot} />
            <RecentMoves item={item} search={lot.serialNo ?? lot.lotNo ?? undefined} />
            {labels.sheet}
          </Screen>
        ) : (
          <Screen title={item.name}>
            {stock.data ? <Empty icon={PackageOpen} tone="quiet" title={gone} /> : <NotLoaded read={stock} />}
          </Screen>
        )
      }
    </Loaded>
  );
}
