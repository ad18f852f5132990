import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { useGo } from '../../kit/use-go';
import { Tile } from '../../ui/tile';
import { stockWords } from './labels';
import { inventoryRoutes } from './routes';

const items = msg('{count} mặt hàng', '{count} items', '1 item');

export default function LowStockTile() {
  const go = useGo();
  const { sees } = useMember();
  const count = useRead('items/lowStockCount', {}).data?.count;
  if (!sees(itemFields.minStock)) return null;
  return (
    <Tile
      label={stockWords.lowStock}
      icon={PackageMinus}
      figure={count === undefined ? undefined : items({ count })}
      tone={count ? 'warning' : undefined}
      {...go.to(inventoryRoutes.items({ view: 'low' }))}
    />
  );
}
