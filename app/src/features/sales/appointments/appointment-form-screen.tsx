import type { Input } from '@erp/domain/contract';
import { HOUR, instantAt, later, wallClock } from '@erp/domain/core/dates';
import { date } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { appointmentDraft, USUAL_REMINDER_MINUTES, type Appointment } from '@erp/domain/sales/appointments';
import { appointmentLabel } from '@erp/domain/sales/fields';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { TextField, useField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { NewOrExisting } from '../../../kit/new-or-existing';
import { useCommandForm, type Form } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { Chips } from '../../../ui/inputs/choices';
import { DateBox } from '../../../ui/inputs/date-box';
import { Field } from '../../../ui/inputs/field';
import { words } from '../../../ui/language';
import { Columns } from '../../../ui/layout';
import { PartyField } from '../../parties/party-field';
import { OwnerField } from '../owner-fields';
import { salesWords } from '../routes';

const m = {
  date: words.date,
  time: msg('Giờ', 'Time'),
  remind: msg('Nhắc trước', 'Remind beforehand'),
  save: msg('Lưu lịch hẹn', 'Save appointment'),
};
const reminders = {
  15: msg('15 phút', '15 min'),
  30: msg('30 phút', '30 min'),
  60: msg('1 giờ', '1 hour'),
  1440: msg('1 ngày', '1 day'),
};

const isRight = {
  date: (typed: string) => date.safeParse(typed).success,
  time: (typed: string) => /^([01]\d|2[0-3]):[0-5]\d$/.test(typed),
};

/** A date and a time on the company's clock, which together are one instant. */
function StartField({ form }: { form: Form<Input<'appointments/save'>> }) {
  const { timeZone } = useMember().company;
  const { now } = useFormat();
  const field = useField({ form, name: 'startsAt' });
  const [typed, setTyped] = useState(() => wallClock(form.getValues('startsAt') ?? now, timeZone));

  function type(next: typeof typed) {
    setTyped(next);
    field?.onChange(
      isRight.date(next.date) && isRight.time(next.time) ? instantAt(next.date, next.time, timeZone) : null,
    );
  }

  return (
    <Columns least={200}>
      {(['date', 'time'] as const).map((mode) => (
        <DateBox
          key={mode}
          mode={mode}
          label={m[mode]}
          value={typed[mode] || null}
          isDisabled={field?.isDisabled}
          error={isRight[mode](typed[mode]) ? undefined : field?.error}
          onChange={(value) => type({ ...typed, [mode]: value ?? '' })}
        />
      ))}
    </Columns>
  );
}

function AppointmentForm({ visit, customerId }: { visit?: Appointment; customerId?: string }) {
  const ownerId = useMember().user.id;
  const startsAt = `${later(useFormat().now, 2 * HOUR).slice(0, 13)}:00:00.000Z`;
  const form = useCommandForm('appointments/save', {
    schema: appointmentDraft,
    initial: visit ?? { customerId, ownerId, startsAt, remindMinutes: USUAL_REMINDER_MINUTES },
    summary: (input) => input.title ?? '',
    onDone: useGo().back,
  });
  return (
    <FormScreen form={form} title={visit ? appointmentLabel : salesWords.newAppointment} action={m.save}>
      <Group padded>
        <PartyField form={form} name="customerId" kind="customer" />
        <TextField form={form} name="title" />
        <StartField form={form} />
        <Field label={m.remind}>
          <Chips<string>
            label={m.remind}
            options={reminders}
            value={String(form.watch('remindMinutes'))}
            onChange={(minutes) => form.setValue('remindMinutes', Number(minutes), { shouldDirty: true })}
          />
        </Field>
        <OwnerField form={form} />
      </Group>
    </FormScreen>
  );
}

export default function AppointmentFormScreen({ id, customerId }: { id?: string; customerId?: string }) {
  return (
    <NewOrExisting name="appointments/get" id={id}>
      {(visit) => <AppointmentForm visit={visit} customerId={customerId} />}
    </NewOrExisting>
  );
}
