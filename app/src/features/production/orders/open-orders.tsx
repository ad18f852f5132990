import type { Input } from '@erp/domain/contract';
import { orderStatusLabels } from '@erp/domain/production/orders';
import { useRead } from '../../../data/use-read';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { BarRow } from '../../../ui/charts/bar-row';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { stockWords } from '../../inventory/labels';
import { fractionOf, orderStatusOf, outOf, productionWords } from '../labels';
import { productionRoutes as routes } from '../routes';
import { titleOf } from '../title-of';

export function OpenOrders({ status, lineId }: Pick<Input<'productionOrders/list'>, 'status' | 'lineId'>) {
  const go = useGo();
  const { today } = useFormat();
  const orders = useRead('productionOrders/list', { isOpen: true, status, lineId, limit: 5 }).data?.rows ?? [];
  if (!orders.length) return null;
  return (
    <Group
      title={status ? orderStatusLabels[status] : titleOf('productionOrders/list')}
      action={{ label: stockWords.seeAll, ...go.to(routes.orders({ lineId })) }}
    >
      {orders.map((order) => (
        <BarRow
          key={order.id}
          label={order.itemName}
          figure={outOf(order.goodQty, order.plannedQty, order.unit)}
          share={fractionOf(order.goodQty, order.plannedQty)}
          detail={joined(order.number, !lineId && order.lineName)}
          status={order.overLoss ? { tone: 'warning', label: productionWords.overLoss } : orderStatusOf(order, today)}
          {...go.to(routes.order({ id: order.id }))}
        />
      ))}
    </Group>
  );
}
