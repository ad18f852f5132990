import { sumMoney } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import { partyLabels } from '@erp/domain/parties/entities';
import { orderStatusLabels } from '@erp/domain/sales/orders';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useMember } from '../../data/use-client';
import { ListScreen } from '../../kit/list-screen';
import type { PropsOf } from '../../kit/routes';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Chips } from '../../ui/inputs/choices';
import { words } from '../../ui/language';
import { orderStatusOf, salesWords } from './labels';
import { salesRoutes as routes } from './routes';

const m = {
  empty: msg('Chưa có đơn hàng', 'No orders yet'),
  number: msg('Số đơn', 'Number'),
  owner: msg('Người bán', 'Sold by'),
};

const views = { all: words.all, submitted: orderStatusLabels.submitted, toDeliver: salesWords.toDeliver };
const filters = {
  all: {},
  submitted: { status: 'submitted' },
  toDeliver: { status: 'confirmed', delivered: false },
} as const;

export default function OrdersScreen({ view = 'all' }: PropsOf<typeof routes.orders>) {
  const go = useGo();
  const format = useFormat();
  const { mayCall, sees } = useMember();
  return (
    <ListScreen
      name="orders/list"
      input={filters[view]}
      title={salesWords.orders}
      action={mayCall('orders/submit') && { label: salesWords.newOrder, icon: Plus, ...go.to(routes.newOrder()) }}
      empty={{ icon: ShoppingCart, title: m.empty }}
      filters={
        <Chips
          label={words.status}
          options={views}
          value={view}
          onChange={(chosen) => go.setParams({ view: chosen })}
        />
      }
      isFiltered={view !== 'all'}
      pending={['orders/submit']}
      open={({ id }) => routes.order({ id })}
      columns={[
        { as: 'title', label: partyLabels.customer, value: (order) => order.customerName },
        { as: 'detail', label: m.number, value: (order) => order.number },
        { as: 'text', label: words.date, value: (order) => format.date(order.date) },
        { as: 'text', label: m.owner, width: 1.4, value: (order) => order.ownerName },
        sees(itemFields.price) && {
          as: 'figure',
          label: words.total,
          width: 1.3,
          value: (order) => format.money(order.total),
          total: (orders) => format.money(sumMoney(orders.map((order) => order.total ?? 0))),
        },
        { as: 'status', label: words.status, width: 1.4, value: orderStatusOf },
      ]}
    />
  );
}
