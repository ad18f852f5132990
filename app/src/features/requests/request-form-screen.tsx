import { msg } from '@erp/domain/core/text';
import { requestDrafts, requestLabel, type Request, type RequestDraft } from '@erp/domain/requests/entities';
import { requestFields, requestLabels, requestTypes, type RequestType } from '@erp/domain/requests/fields';
import type { DefaultValues } from 'react-hook-form';
import { match } from 'ts-pattern';
import { useRead } from '../../data/use-read';
import { DateField, MoneyField, TextField, TickField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { Loaded } from '../../kit/loaded';
import { PhotosField } from '../../kit/photos-field';
import { PickField } from '../../kit/pick-field';
import type { PropsOf } from '../../kit/routes';
import { useCommandForm } from '../../kit/use-command-form';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Columns } from '../../ui/layout';
import { categorySource } from '../ledger/sources';
import ChooseRequestScreen from './choose-request-screen';
import { LeaveFields } from './leave-fields';
import { OvertimeFields } from './overtime-fields';
import { requestRoutes as routes } from './routes';

const m = {
  send: msg('Gửi duyệt', 'Send for approval'),
  sent: msg('Đã gửi', 'Sent'),
  urgent: msg('Khẩn', 'Urgent'),
  urgentHint: msg('Người duyệt sẽ thấy yêu cầu này trước tiên.', 'The approver sees it first.'),
};

function RequestForm({ type, earlier }: { type: RequestType; earlier?: Request }) {
  const go = useGo();
  const { today } = useFormat();
  // The schema of each type keeps those of these that it has. A photo stays with the request that it was sent with.
  const defaults = { type, from: today, to: today, date: today, leaveType: 'annual', category: 'other' };
  const form = useCommandForm('requests/submit', {
    schema: requestDrafts[type],
    initial: { ...defaults, ...earlier, photoIds: [] } as DefaultValues<RequestDraft>,
    summary: () => requestLabels[type],
    done: m.sent,
    onDone: ({ result }) => go.replace(result ? routes.detail({ id: result.id }) : routes.list()),
  });

  return (
    <FormScreen form={form} title={requestLabels[type]} action={m.send}>
      {match(type)
        .with('leave', () => <LeaveFields form={form} />)
        .with('overtime', () => <OvertimeFields form={form} />)
        .with('spend', () => (
          <Group padded>
            <MoneyField form={form} name="amount" autoFocus />
            <PickField form={form} name="category" source={categorySource} />
          </Group>
        ))
        .with('expense', () => (
          <Group padded>
            <MoneyField form={form} name="amount" autoFocus />
            <TextField form={form} name="trip" />
            <Columns least={190}>
              <DateField form={form} name="from" label={requestFields.leave.from.label} />
              <DateField form={form} name="to" label={requestFields.leave.to.label} />
            </Columns>
          </Group>
        ))
        .exhaustive()}
      <Group padded>
        <TextField form={form} name="note" multiline />
        {type !== 'overtime' && <PhotosField form={form} name="photoIds" />}
        <TickField form={form} name="urgent" label={m.urgent} hint={m.urgentHint} />
      </Group>
    </FormScreen>
  );
}

export default function RequestFormScreen({ type, copyOf }: PropsOf<typeof routes.create>) {
  const read = useRead('requests/get', copyOf ? { id: copyOf } : undefined);
  if (!requestTypes.includes(type)) return <ChooseRequestScreen />;
  if (!copyOf) return <RequestForm type={type} />;
  return (
    <Loaded read={read} title={requestLabel} width="form">
      {(earlier) => <RequestForm type={earlier.type} earlier={earlier} />}
    </Loaded>
  );
}
