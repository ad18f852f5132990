import { contract } from '@erp/domain/contract';
import { period } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useRead } from '../../../data/use-read';
import { ListScreen } from '../../../kit/list-screen';
import { periodText } from '../../../kit/period-picker';
import type { PropsOf } from '../../../kit/routes';
import { joined } from '../../../ui/language';
import { inventoryRoutes as routes } from '../routes';
import { useCardColumns } from './card-columns';

const empty = msg('Không có nhập xuất nào', 'No moves');

export default function StockCardScreen({ id, from, to }: PropsOf<typeof routes.stockCard>) {
  const item = useRead('items/get', { id }).data;
  const during = period.safeParse({ from, to }).data;
  return (
    <ListScreen
      name="stock/card"
      input={{ itemId: id, ...during }}
      title={contract['stock/card'].title}
      subtitle={joined(item?.name, during && periodText(during))}
      hasSearch={item !== undefined && item.tracking !== 'none'}
      empty={{ icon: ClipboardList, title: empty }}
      open={(line) => routes.voucher({ id: line.voucherId })}
      columns={useCardColumns(item?.unit ?? '')}
    />
  );
}
