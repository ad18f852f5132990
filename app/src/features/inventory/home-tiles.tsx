import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { useGo } from '../../kit/use-go';
import { Tile } from '../../ui/tile';
import { itemCount, stockWords } from './labels';
import { inventoryRoutes as routes } from './routes';

const lots = msg('{count} lô', '{count} lots', '1 lot');

export default function HomeTiles() {
  const go = useGo();
  const { sees } = useMember();
  const count = useRead('items/lowStockCount', {}).data?.count;
  const { expired = 0, near = 0 } = useRead('stock/expiringCount', {}).data ?? {};
  return (
    <>
      {sees(itemFields.minStock) && (
        <Tile
          label={stockWords.lowStock}
          icon={PackageMinus}
          figure={count === undefined ? undefined : itemCount({ count })}
          tone={count ? 'warning' : undefined}
          {...go.to(routes.items({ view: 'low' }))}
        />
      )}
      {expired + near > 0 && (
        <Tile
          label={stockWords.expiring}
          icon={CalendarClock}
          figure={lots({ count: expired + near })}
          tone={expired ? 'bad' : 'warning'}
          {...go.to(routes.expiring())}
        />
      )}
    </>
  );
}
