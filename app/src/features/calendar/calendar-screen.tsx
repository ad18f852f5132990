import {
  calendarFields,
  calendarLabel,
  weekdayLabels,
  workCalendar,
  type Holiday,
  type WorkCalendar,
} from '@erp/domain/calendar/work-calendar';
import { msg } from '@erp/domain/core/text';
import { datesText } from '@erp/domain/requests/leave';
import { useState } from 'react';
import { useRead } from '../../data/use-read';
import { NumberField, useField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { Loaded } from '../../kit/loaded';
import { useCommandForm, type Form } from '../../kit/use-command-form';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Chips } from '../../ui/inputs/choices';
import { Field } from '../../ui/inputs/field';
import { joined } from '../../ui/language';
import { Columns } from '../../ui/layout';
import { Row } from '../../ui/row';
import { everyYear, HolidaySheet } from './holiday-sheet';

const m = {
  save: msg('Lưu lịch làm việc', 'Save calendar'),
  days: msg('ngày mỗi năm', 'days a year'),
  hours: msg('giờ', 'hours'),
  addHoliday: msg('Thêm ngày lễ', 'Add holiday'),
  frozen: msg('Đơn nghỉ đã gửi vẫn giữ số ngày đã tính.', 'Leave that was sent already keeps the days counted for it.'),
  lunar: msg(
    'Tết, Giỗ Tổ và các ngày nghỉ bù thay đổi theo năm. Hãy thêm khi có lịch chính thức.',
    'Tết, Hùng Kings’ Day and days in lieu move each year. Add them once they are announced.',
  ),
};

type CalendarForm = Form<Partial<WorkCalendar>>;

function WeekdaysField({
  form,
  name,
  among,
}: {
  form: CalendarForm;
  name: 'workDays' | 'morningOnlyDays';
  among?: number[];
}) {
  const field = useField({ form, name });
  if (!field) return null;
  const days = field.value as number[];
  const options = Object.entries(weekdayLabels).filter(([day]) => among?.includes(Number(day)) ?? true);
  const toggle = (day: number) =>
    field.onChange(days.includes(day) ? days.filter((each) => each !== day) : [...days, day].sort());
  return (
    <Field label={field.label} error={field.error}>
      <Chips
        label={field.label}
        options={Object.fromEntries(options)}
        value={days.map(String)}
        isDisabled={field.isDisabled}
        onChange={(day) => toggle(Number(day))}
      />
    </Field>
  );
}

function Holidays({ form }: { form: CalendarForm }) {
  const field = useField({ form, name: 'holidays' });
  const [edited, setEdited] = useState<number>();
  if (!field) return null;
  const holidays = field.value as Holiday[];
  const edit = (index: number) => (field.isDisabled ? undefined : () => setEdited(index));

  const replace = (...changed: Holiday[]) => {
    const all = [...holidays.filter((_, index) => index !== edited), ...changed];
    field.onChange(all.sort((a, b) => a.from.localeCompare(b.from)));
    setEdited(undefined);
  };

  return (
    <Group
      title={calendarFields.holidays.label}
      action={!field.isDisabled && { label: m.addHoliday, onPress: edit(holidays.length) }}
      footnote={m.lunar}
    >
      {holidays.map((each, index) => (
        <Row
          key={index}
          title={each.name}
          detail={joined(datesText(each), each.everyYear && everyYear)}
          onPress={edit(index)}
        />
      ))}
      {edited !== undefined && (
        <HolidaySheet initial={holidays[edited]} onDone={replace} onClose={() => setEdited(undefined)} />
      )}
    </Group>
  );
}

function CalendarEditor({ calendar }: { calendar: WorkCalendar }) {
  const form = useCommandForm('calendar/save', { schema: workCalendar, initial: calendar, onDone: useGo().back });
  return (
    <FormScreen form={form} title={calendarLabel} action={m.save}>
      <Group padded footnote={m.frozen}>
        <WeekdaysField form={form} name="workDays" />
        <WeekdaysField form={form} name="morningOnlyDays" among={form.watch('workDays')} />
      </Group>
      <Group padded>
        <NumberField form={form} name="annualLeaveDays" unit={m.days} />
        <Columns least={220}>
          <NumberField form={form} name="overtimeMonthCap" unit={m.hours} />
          <NumberField form={form} name="overtimeYearCap" unit={m.hours} />
        </Columns>
      </Group>
      <Holidays form={form} />
    </FormScreen>
  );
}

export default function CalendarScreen() {
  return (
    <Loaded read={useRead('calendar/get', {})} title={calendarLabel} width="form">
      {(calendar) => <CalendarEditor calendar={calendar} />}
    </Loaded>
  );
}
