import { msg } from '@erp/domain/core/text';
import { itemFields as fields } from '@erp/domain/inventory/items';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMember } from '../../../data/use-client';
import { ListScreen } from '../../../kit/list-screen';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { stockWords } from '../labels';
import { inventoryRoutes as routes } from '../routes';

const empty = msg('Chưa có mặt hàng — hãy thêm mặt hàng đầu tiên', 'No items yet — add your first item');

export default function ItemsScreen({ view = 'all' }: PropsOf<typeof routes.items>) {
  const go = useGo();
  const format = useFormat();
  const { mayCall, sees } = useMember();
  const views = {
    all: words.all,
    ...(sees(fields.minStock) && { low: stockWords.lowStock }),
    archived: stockWords.archived,
  };
  return (
    <ListScreen
      name="items/list"
      input={{
        lowStock: (view === 'low' && sees(fields.minStock)) || undefined,
        archived: view === 'archived' || undefined,
      }}
      title={stockWords.items}
      tools={[{ label: stockWords.scan, icon: ScanBarcode, ...go.to(routes.scan()) }]}
      action={mayCall('items/save') && { label: stockWords.addItem, icon: Plus, ...go.to(routes.newItem()) }}
      empty={{ icon: Package, title: empty }}
      filters={
        <Chips
          label={words.status}
          options={views}
          value={view}
          onChange={(chosen) => go.setParams({ view: chosen })}
        />
      }
      isFiltered={view !== 'all'}
      open={({ id }) => routes.item({ id })}
      columns={[
        { as: 'title', label: fields.name.label, sort: 'name', value: (item) => item.name },
        { as: 'detail', label: fields.sku.label, sort: 'sku', value: (item) => item.sku },
        sees(fields.price) && {
          as: 'number',
          label: fields.price.label,
          sort: 'price',
          value: (item) => format.money(item.price || undefined),
        },
        sees(fields.minStock) && {
          as: 'number',
          label: fields.minStock.label,
          value: (item) => format.quantity(item.minStock, item.unit),
        },
        {
          as: 'figure',
          label: stockWords.onHand,
          sort: 'onHand',
          value: (item) => format.quantity(item.onHand, item.unit),
        },
        {
          as: 'status',
          label: words.status,
          value: (item) => item.lowStock && { tone: 'warning', label: stockWords.lowStock },
        },
      ]}
    />
  );
}
