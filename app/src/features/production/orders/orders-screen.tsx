import { msg } from '@erp/domain/core/text';
import { productLabel } from '@erp/domain/production/boms';
import { lineLabel } from '@erp/domain/production/lines';
import { orderFields, orderStatusLabels } from '@erp/domain/production/orders';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Plus from 'lucide-react-native/icons/plus';
import { ListScreen } from '../../../kit/list-screen';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { orderStatusOf, outOf, productionWords, queuedOnOrders } from '../labels';
import { productionRoutes as routes } from '../routes';
import { titleOf } from '../title-of';

const m = {
  number: msg('Số lệnh', 'Number'),
  empty: msg('Không có lệnh nào đang mở', 'No open production orders'),
};

const views = {
  open: msg('Đang mở', 'Open'),
  overLoss: productionWords.overLoss,
  done: orderStatusLabels.done,
  all: words.all,
};
const filters = { open: { isOpen: true }, overLoss: { overLoss: true }, done: { status: 'done' }, all: {} } as const;

export default function OrdersScreen({ view = 'open', lineId, productItemId }: PropsOf<typeof routes.orders>) {
  const go = useGo();
  const format = useFormat();
  return (
    <ListScreen
      name="productionOrders/list"
      input={{ ...filters[view], lineId, productItemId }}
      title={titleOf('productionOrders/list')}
      action={{ label: productionWords.newOrder, icon: Plus, ...go.to(routes.newOrder({ lineId })) }}
      empty={{ icon: ClipboardPen, title: m.empty }}
      filters={
        <Chips label={words.status} options={views} value={view} onChange={(next) => go.setParams({ view: next })} />
      }
      isFiltered={view !== 'open'}
      pending={queuedOnOrders}
      open={({ id }) => routes.order({ id })}
      columns={[
        { as: 'title', label: productLabel, value: (order) => order.itemName },
        { as: 'detail', label: m.number, width: 0.9, value: (order) => order.number },
        { as: 'text', label: lineLabel, value: (order) => order.lineName },
        { as: 'text', label: orderFields.dueDate.label, value: (order) => format.date(order.dueDate) },
        {
          as: 'figure',
          label: orderFields.goodQty.label,
          width: 1.3,
          value: (order) => outOf(order.goodQty, order.plannedQty, order.unit),
        },
        { as: 'number', label: productionWords.scrapRate, value: (order) => format.percent(order.scrapPct) },
        { as: 'status', label: words.status, width: 1.3, value: (order) => orderStatusOf(order, format.today) },
      ]}
    />
  );
}
