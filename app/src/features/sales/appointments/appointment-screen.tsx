import { manages } from '@erp/domain/core/access';
import { msg } from '@erp/domain/core/text';
import { appointmentStatusLabels, type Appointment } from '@erp/domain/sales/appointments';
import { appointmentFields as fields, appointmentLabel } from '@erp/domain/sales/fields';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { ChoiceField, TextField } from '../../../kit/fields';
import { FormSheet } from '../../../kit/form-screen';
import { Loaded } from '../../../kit/loaded';
import { PendingWrites } from '../../../kit/pending-writes';
import { Screen } from '../../../kit/screen';
import { useCommandForm } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { words } from '../../../ui/language';
import { Fact, Row } from '../../../ui/row';
import { ContactRows } from '../../parties/contact-rows';
import { salesRoutes as routes, salesWords } from '../routes';
import { appointmentStatusOf } from './status';

const m = { record: msg('Ghi kết quả', 'Record outcome'), save: msg('Lưu kết quả', 'Save outcome') };

function OutcomeSheet({ visit: { id, outcome, status }, onClose }: { visit: Appointment; onClose(): void }) {
  const form = useCommandForm('appointments/save', {
    initial: { outcome, status: status === 'planned' ? 'done' : status },
    prepare: (input) => ({ ...input, id }),
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={m.record} action={m.save} onClose={onClose}>
      <ChoiceField form={form} name="status" label={words.status} options={appointmentStatusLabels} />
      <TextField form={form} name="outcome" multiline autoFocus />
    </FormSheet>
  );
}

function AppointmentView({ visit, isRetry }: { visit: Appointment; isRetry: boolean }) {
  const go = useGo();
  const format = useFormat();
  const { user, may } = useMember();
  const [isRecording, setRecording] = useState(isRetry);
  const { id, customerId } = visit;
  const customer = useRead('customers/get', { id: customerId }).data;
  const mayEdit = visit.ownerId === user.id || may(manages('sales'));
  return (
    <Screen
      title={visit.title}
      subtitle={appointmentLabel}
      tools={[mayEdit && { label: words.edit, icon: Pencil, ...go.to(routes.editAppointment({ id })) }]}
      action={mayEdit && { label: m.record, onPress: () => setRecording(true) }}
    >
      <PendingWrites names={['appointments/save']} about={id} />
      <Group>
        <Row title={format.instant(visit.startsAt)} status={appointmentStatusOf(visit, format.now)} />
        <Fact label={salesWords.owner} value={visit.ownerName} />
        <Fact label={fields.outcome.label} value={visit.outcome} />
      </Group>
      <Group>
        <Row title={visit.customerName} detail={customer?.address} {...go.toRecord('customer', customerId)} />
        <ContactRows contacts={customer?.contacts} />
      </Group>
      <Button icon={ShoppingCart} label={salesWords.newOrder} {...go.to(routes.newOrder({ customerId }))} />
      {isRecording && <OutcomeSheet visit={visit} onClose={() => setRecording(false)} />}
    </Screen>
  );
}

export default function AppointmentScreen({ id, retry }: { id: string; retry?: string }) {
  return (
    <Loaded read={useRead('appointments/get', { id })} title={appointmentLabel}>
      {(visit) => <AppointmentView visit={visit} isRetry={retry !== undefined} />}
    </Loaded>
  );
}
