import { msg } from '@erp/domain/core/text';
import { orderLabel } from '@erp/domain/sales/orders';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { Loaded } from '../../kit/loaded';
import { PendingWrites, usePendingWrites } from '../../kit/pending-writes';
import { Screen } from '../../kit/screen';
import { useCommand } from '../../kit/use-command';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { joined } from '../../ui/language';
import { Row } from '../../ui/row';
import { stockWords } from '../inventory/labels';
import { orderStatusOf } from './labels';
import { OrderTotals } from './order-totals';

const m = {
  confirm: msg('Xác nhận đơn', 'Confirm order'),
  deliver: msg('Giao toàn bộ', 'Deliver all'),
};

export default function OrderScreen({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const { mayCall } = useMember();
  const confirm = useCommand('orders/confirm');
  const deliver = useCommand('orders/deliver');
  const isDeliveryQueued = usePendingWrites(['orders/deliver'], id).length > 0;
  return (
    <Loaded read={useRead('orders/get', { id })} title={orderLabel}>
      {(order) => (
        <Screen
          title={order.number}
          subtitle={joined(format.date(order.date), order.ownerName)}
          action={
            order.status === 'submitted'
              ? mayCall('orders/confirm') && {
                  label: m.confirm,
                  isBusy: confirm.isBusy,
                  onPress: () => void confirm.run({ id }),
                }
              : order.status === 'confirmed' &&
                !order.delivered &&
                mayCall('orders/deliver') && {
                  label: m.deliver,
                  isBusy: deliver.isBusy,
                  isDisabled: isDeliveryQueued,
                  onPress: () => void deliver.run({ id }, { summary: order.number }),
                }
          }
        >
          <PendingWrites names={['orders/deliver']} about={id} />
          <Group>
            <Row
              title={order.customerName}
              detail={order.note}
              status={orderStatusOf(order)}
              {...go.toRecord('customer', order.customerId)}
            />
          </Group>
          <Group title={stockWords.items}>
            {order.lines.map((line) => (
              <Row
                key={line.lineNo}
                title={line.itemName}
                detail={joined(format.quantity(line.qty, line.unit), format.money(line.unitPrice))}
                figure={format.money(line.amount)}
                {...go.toRecord('item', line.itemId)}
              />
            ))}
          </Group>
          <OrderTotals totals={order} />
        </Screen>
      )}
    </Loaded>
  );
}
