import { manages } from '@erp/domain/core/access';
import { msg } from '@erp/domain/core/text';
import type { Order } from '@erp/domain/sales/orders';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { TextField } from '../../../kit/fields';
import { FormSheet } from '../../../kit/form-screen';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/layout';
import { salesRoutes as routes } from '../routes';

const m = {
  again: msg('Đặt lại đơn này', 'Order again'),
  takeBack: msg('Nhận trả hàng', 'Return goods'),
  cancel: msg('Hủy đơn', 'Cancel order'),
  cancelRest: msg('Hủy phần chưa giao', 'Cancel the rest'),
  reason: msg('Lý do', 'Reason'),
};

function CancelSheet({ id, title, onClose }: { id: string; title: typeof m.cancel; onClose(): void }) {
  const form = useCommandForm('orders/cancel', { initial: { id }, onDone: onClose });
  return (
    <FormSheet form={form} title={title} action={title} kind="danger" onClose={onClose}>
      <TextField form={form} name="reason" label={m.reason} autoFocus />
    </FormSheet>
  );
}

/** What can be done with an order besides its next step. */
export function OrderButtons({ order: { id, status, delivered, ownerId, lines, shipments } }: { order: Order }) {
  const go = useGo();
  const { user, may, mayCall } = useMember();
  const [isCancelling, setCancelling] = useState(false);
  const isManager = may(manages('sales'));
  const mayCancel =
    status === 'submitted' ? isManager || ownerId === user.id : status === 'confirmed' && !delivered && isManager;
  const cancel = shipments.length ? m.cancelRest : m.cancel;
  return (
    <>
      <Columns least={190} gap={2}>
        {mayCall('orders/submit') && (
          <Button icon={Repeat} label={m.again} {...go.to(routes.newOrder({ copyOf: id }))} />
        )}
        {isManager && lines.some((line) => line.deliveredQty !== line.returnedQty) && (
          <Button icon={Undo2} label={m.takeBack} {...go.to(routes.takeBack({ id }))} />
        )}
        {mayCancel && <Button kind="danger" label={cancel} onPress={() => setCancelling(true)} />}
      </Columns>
      {isCancelling && <CancelSheet id={id} title={cancel} onClose={() => setCancelling(false)} />}
    </>
  );
}
