import { msg } from '@erp/domain/core/text';
import { NEAR_EXPIRY_DAYS } from '@erp/domain/inventory/lots';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { ListScreen } from '../../../kit/list-screen';
import { stockWords } from '../labels';
import { inventoryRoutes } from '../routes';
import { useLotColumns } from './lot-columns';

const m = {
  scope: msg('Đã hết hạn hoặc sẽ hết hạn trong {days} ngày', 'Expired, or expiring within {days} days'),
  empty: msg('Không có lô nào cận hạn', 'No lot is near its expiry'),
};

export default function ExpiringScreen() {
  return (
    <ListScreen
      name="stock/expiring"
      title={stockWords.expiring}
      subtitle={m.scope({ days: NEAR_EXPIRY_DAYS })}
      empty={{ icon: CalendarCheck, tone: 'good', title: m.empty }}
      open={({ itemId, id }) => inventoryRoutes.lot({ itemId, id })}
      columns={useLotColumns()}
    />
  );
}
