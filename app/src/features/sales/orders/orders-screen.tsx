import { sumMoney } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import { seesFigures } from '@erp/domain/ledger/figures';
import { partyLabels } from '@erp/domain/parties/entities';
import { orderStatusLabels, orderWords } from '@erp/domain/sales/orders';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useMember } from '../../../data/use-client';
import { ListScreen } from '../../../kit/list-screen';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { DraftList } from '../new-order/draft-list';
import { useDrafts } from '../new-order/drafts';
import { salesRoutes as routes, salesWords } from '../routes';
import { toDeliver } from './kept-deliveries';
import { orderStatusOf } from './status';

const m = { empty: msg('Chưa có đơn hàng', 'No orders yet'), number: msg('Số đơn', 'Number') };

const warehouseViews = { all: words.all, toDeliver: salesWords.toDeliver };
const salesViews = { ...warehouseViews, submitted: orderStatusLabels.submitted, mine: salesWords.mine };

export default function OrdersScreen({ view = 'all' }: PropsOf<typeof routes.orders>) {
  const go = useGo();
  const format = useFormat();
  const { user, mayCall, sees } = useMember();
  const drafts = useDrafts();
  const sells = mayCall('orders/submit');
  const filters = {
    all: {},
    mine: { ownerId: user.id },
    submitted: { status: 'submitted' },
    toDeliver,
  } as const;
  return (
    <ListScreen
      name="orders/list"
      input={filters[view]}
      title={salesWords.orders}
      action={sells && { label: salesWords.newOrder, icon: Plus, ...go.to(routes.newOrder()) }}
      empty={{ icon: ShoppingCart, title: m.empty }}
      filters={
        <Chips<typeof view>
          label={words.status}
          options={sells ? salesViews : warehouseViews}
          value={view}
          onChange={(chosen) => go.setParams({ view: chosen })}
        />
      }
      isFiltered={view !== 'all'}
      header={sells && !!drafts?.length && <DraftList drafts={drafts} onOpen={go.push} />}
      pending={['orders/submit']}
      open={({ id }) => routes.order({ id })}
      columns={[
        { as: 'title', label: partyLabels.customer, value: (order) => order.customerName },
        { as: 'detail', label: m.number, sort: 'number', value: (order) => order.number },
        { as: 'text', label: words.date, value: (order) => format.date(order.date) },
        { as: 'text', label: orderWords.owner, width: 1.4, value: (order) => order.ownerName },
        seesFigures(sees, 'sales') && {
          as: 'figure',
          label: words.total,
          width: 1.3,
          value: (order) => format.money(order.total),
          total: (orders) =>
            format.money(sumMoney(orders.map(({ status, total = 0 }) => (status === 'cancelled' ? 0 : total)))),
        },
        { as: 'status', label: words.status, width: 1.4, value: orderStatusOf },
      ]}
    />
  );
}
