import { shiftLabel, type ShiftDetail } from '@erp/domain/attendance/shifts';
import { msg } from '@erp/domain/core/text';
import { useRead } from '../../data/use-read';
import { DateField, TextField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { Loaded } from '../../kit/loaded';
import { useCommandForm } from '../../kit/use-command-form';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { words } from '../../ui/language';
import { Columns } from '../../ui/layout';
import { reasonLabel } from './labels';

const m = {
  correct: msg('Điều chỉnh ca', 'Correct shift'),
  add: msg('Thêm ca', 'Add shift'),
  save: msg('Lưu điều chỉnh', 'Save correction'),
  start: msg('Giờ vào', 'Clock-in time'),
  end: msg('Giờ ra', 'Clock-out time'),
  overnight: msg(
    'Giờ ra sớm hơn giờ vào được hiểu là ngày hôm sau. Để trống nếu người này vẫn đang làm.',
    'A clock-out before the clock-in is on the next day. Leave it empty for someone who is still at work.',
  ),
  seen: msg('Nhân viên sẽ được báo và thấy lý do này.', 'The person is told, and sees this reason.'),
};

function CorrectionForm({ userId, shift }: { userId?: string; shift?: ShiftDetail }) {
  const { today, time } = useFormat();
  const form = useCommandForm('shifts/correct', {
    initial: {
      id: shift?.id,
      userId,
      date: shift?.date ?? today,
      start: time(shift?.startedAt),
      end: time(shift?.endedAt),
    },
    onDone: useGo().back,
  });
  return (
    <FormScreen form={form} title={shift ? m.correct : m.add} subtitle={shift?.userName} action={m.save}>
      <Group padded footnote={m.overnight}>
        <DateField form={form} name="date" label={words.date} />
        <Columns>
          <DateField form={form} name="start" mode="time" label={m.start} />
          <DateField form={form} name="end" mode="time" label={m.end} />
        </Columns>
      </Group>
      <Group padded>
        <TextField form={form} name="reason" label={reasonLabel} hint={m.seen} multiline />
      </Group>
    </FormScreen>
  );
}

export default function CorrectionScreen({ id, userId }: { id?: string; userId?: string }) {
  const read = useRead('shifts/get', id ? { id } : undefined);
  if (!id) return <CorrectionForm userId={userId} />;
  return (
    <Loaded read={read} title={shiftLabel} width="form">
      {(shift) => <CorrectionForm userId={shift.userId} shift={shift} />}
    </Loaded>
  );
}
