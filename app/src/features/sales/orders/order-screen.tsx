import { numberText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { orderLabel, policyLabel } from '@erp/domain/sales/fields';
import type { Order } from '@erp/domain/sales/orders';
import { shipmentLabels } from '@erp/domain/sales/shipments';
import Share from 'lucide-react-native/icons/share';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { match } from 'ts-pattern';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import { PendingWrites, usePendingWrites } from '../../../kit/pending-writes';
import { Screen } from '../../../kit/screen';
import { useCommand, useDownload } from '../../../kit/use-command';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import type { Action } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { joined, words } from '../../../ui/language';
import { Fact, Row } from '../../../ui/row';
import { stockWords } from '../../inventory/labels';
import { salesRoutes as routes, salesWords } from '../routes';
import { OrderButtons } from './order-buttons';
import { OrderTotals } from './order-totals';
import { orderStatusOf } from './status';

const m = {
  confirm: msg('Xác nhận đơn', 'Confirm order'),
  confirmAnyway: msg('Xác nhận dù vượt hạn mức', 'Confirm over the limit'),
  deliver: msg('Giao hàng', 'Deliver'),
  flagged: msg(
    'Giá đã báo khách là {quoted}, nhưng đơn được tính là {total}.',
    'The customer was quoted {quoted}, but the order comes to {total}.',
  ),
  overCredit: msg(
    'Với đơn này, khách vượt hạn mức nợ {amount}.',
    'With this order the customer is {amount} over their credit limit.',
  ),
  cancelled: msg('Lý do hủy: {reason}', 'Cancelled: {reason}'),
  delivered: msg('đã giao {qty}', '{qty} delivered'),
  returned: msg('đã trả {qty}', '{qty} returned'),
  shipments: msg('Giao và trả hàng', 'Deliveries and returns'),
};

function Notices({ order: { flagged, quotedTotal, total = 0, overCreditBy, cancelReason: reason } }: { order: Order }) {
  const { money } = useFormat();
  return (
    <>
      {flagged && <Banner tone="warning" label={m.flagged({ quoted: money(quotedTotal ?? 0), total: money(total) })} />}
      {!!overCreditBy && <Banner tone="warning" label={m.overCredit({ amount: money(overCreditBy) })} />}
      {!!reason && <Banner tone="quiet" label={m.cancelled({ reason })} />}
    </>
  );
}

function Goods({ order: { lines, shipments, delivered } }: { order: Order }) {
  const go = useGo();
  const format = useFormat();
  const progress = (text: typeof m.delivered, qty: string) => qty !== '0' && text({ qty: numberText(qty) });
  return (
    <>
      {shipments.length > 0 && (
        <Group title={m.shipments}>
          {shipments.map(({ id, type, number, date }) => (
            <Row
              key={id}
              icon={type === 'delivery' ? Truck : Undo2}
              title={shipmentLabels[type]}
              detail={joined(number, format.date(date))}
              {...go.to(routes.shipment({ id }))}
            />
          ))}
        </Group>
      )}
      <Group title={stockWords.items}>
        {lines.map((line) => (
          <Row
            key={line.lineNo}
            title={line.itemName}
            detail={joined(
              format.quantity(line.qty, line.unit),
              format.money(line.unitPrice),
              !delivered && progress(m.delivered, line.deliveredQty),
              progress(m.returned, line.returnedQty),
            )}
            figure={format.money(line.amount)}
            {...go.toRecord('item', line.itemId)}
          />
        ))}
      </Group>
    </>
  );
}

function OrderView({ order }: { order: Order }) {
  const go = useGo();
  const format = useFormat();
  const { mayCall } = useMember();
  const { id } = order;
  const confirm = useCommand('orders/confirm');
  const pdf = useDownload('orders/pdf');
  const isDeliveryQueued = usePendingWrites(['orders/deliver'], id).length > 0;
  const mayDeliver = order.status === 'confirmed' && !order.delivered && mayCall('orders/deliver');
  // Read ahead, so that an order that was opened with signal can be delivered without.
  useRead('orders/planLots', mayDeliver ? { id, type: 'delivery' } : undefined);

  const action = match<Order['status'], Action | false>(order.status)
    .with(
      'submitted',
      () =>
        mayCall('orders/confirm') && {
          label: order.overCreditBy ? m.confirmAnyway : m.confirm,
          isBusy: confirm.isBusy,
          onPress: () => void confirm.run({ id }),
        },
    )
    .with(
      'confirmed',
      () => mayDeliver && !isDeliveryQueued && { label: m.deliver, icon: Truck, ...go.to(routes.deliver({ id })) },
    )
    .with('draft', 'cancelled', () => false)
    .exhaustive();

  return (
    <Screen
      title={order.number}
      subtitle={joined(format.date(order.date), order.ownerName)}
      tools={[{ label: salesWords.share, icon: Share, isBusy: pdf.isBusy, onPress: () => pdf.run({ id }) }]}
      action={action}
    >
      <PendingWrites names={['orders/deliver']} about={id} />
      <Notices order={order} />
      <Group>
        <Row
          title={order.customerName}
          detail={order.customerAddress}
          status={orderStatusOf(order)}
          {...go.toRecord('customer', order.customerId)}
        />
        <Fact label={policyLabel} value={order.discount ? order.policyName : null} />
        <Fact label={words.note} value={order.note} />
      </Group>
      <Goods order={order} />
      <OrderTotals totals={order} />
      <OrderButtons order={order} />
    </Screen>
  );
}

export default function OrderScreen({ id }: { id: string }) {
  return (
    <Loaded read={useRead('orders/get', { id })} title={orderLabel}>
      {(order) => <OrderView order={order} />}
    </Loaded>
  );
}
