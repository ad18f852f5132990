import * as z from 'zod';
import { weekday } from '../core/dates';
import { defineFields, writes } from '../core/fields';
import { numberText } from '../core/format';
import { date, name, runsForward } from '../core/schemas';
import { msg, type Language, type Text } from '../core/text';

export const calendarLabel = msg('Lịch làm việc', 'Work calendar');

export const calendarFields = defineFields('WorkCalendar', calendarLabel, {
  workDays: msg('Ngày làm việc', 'Working days'),
  morningOnlyDays: msg('Chỉ làm buổi sáng', 'Mornings only'),
  holidays: msg('Ngày lễ', 'Holidays'),
  annualLeaveDays: msg('Phép năm', 'Annual leave'),
  overtimeMonthCap: msg('Tăng ca tối đa mỗi tháng', 'Overtime cap a month'),
  overtimeYearCap: msg('Tăng ca tối đa mỗi năm', 'Overtime cap a year'),
});

/** 1 is Monday and 7 is Sunday. */
const weekdays = z.array(z.int().min(1).max(7)).max(7);

export const holiday = z.object({ name, from: date, to: date, everyYear: z.boolean().optional() }).check(runsForward);
export type Holiday = z.infer<typeof holiday>;

export const workCalendar = z.object({
  workDays: writes(weekdays.min(1), calendarFields.workDays),
  morningOnlyDays: writes(weekdays, calendarFields.morningOnlyDays),
  holidays: writes(z.array(holiday).max(200), calendarFields.holidays),
  annualLeaveDays: writes(z.int().min(0).max(366), calendarFields.annualLeaveDays),
  overtimeMonthCap: writes(z.int().min(0).max(744), calendarFields.overtimeMonthCap),
  overtimeYearCap: writes(z.int().min(0).max(8784), calendarFields.overtimeYearCap),
});
export type WorkCalendar = z.infer<typeof workCalendar>;

/** Those that follow the moon, or are announced each year, are given for 2027 alone. */
const publicHolidays: [name: Text, from: string, to: string, everyYear: boolean][] = [
  [msg('Tết Dương lịch', 'New Year’s Day'), '2027-01-01', '2027-01-01', true],
  [msg('Tết Nguyên đán', 'Tết'), '2027-02-05', '2027-02-09', false],
  [msg('Giỗ Tổ Hùng Vương', 'Hùng Kings’ Day'), '2027-04-16', '2027-04-16', false],
  [msg('Ngày Chiến thắng', 'Reunification Day'), '2027-04-30', '2027-04-30', true],
  [msg('Quốc tế Lao động', 'Labour Day'), '2027-05-01', '2027-05-01', true],
  [msg('Quốc khánh', 'National Day'), '2027-09-02', '2027-09-02', true],
  [msg('Ngày liền kề Quốc khánh', 'National Day, second day'), '2027-09-03', '2027-09-03', false],
  [msg('Ngày Văn hóa Việt Nam', 'Vietnam Culture Day'), '2027-11-24', '2027-11-24', true],
];

export const defaultCalendar = (language: Language): WorkCalendar => ({
  workDays: [1, 2, 3, 4, 5],
  morningOnlyDays: [],
  holidays: publicHolidays.map(([name, from, to, everyYear]) => ({ name: name[language], from, to, everyYear })),
  annualLeaveDays: 12,
  overtimeMonthCap: 40,
  overtimeYearCap: 200,
});

function fallsOn({ from, to, everyYear }: Holiday, date: string): boolean {
  if (!everyYear) return from <= date && date <= to;
  const [first, last, day] = [from.slice(5), to.slice(5), date.slice(5)];
  return first <= last ? first <= day && day <= last : first <= day || day <= last;
}

export const dayKindLabels = {
  working: msg('Ngày thường', 'Working day'),
  rest: msg('Ngày nghỉ hằng tuần', 'Rest day'),
  holiday: msg('Ngày lễ', 'Holiday'),
};
export type DayKind = keyof typeof dayKindLabels;

export function dayKindOf({ workDays, holidays }: WorkCalendar, date: string): DayKind {
  if (holidays.some((each) => fallsOn(each, date))) return 'holiday';
  return workDays.includes(weekday(date)) ? 'working' : 'rest';
}

export const weekdayLabels: Record<string, Text> = {
  1: msg('T2', 'Mon'),
  2: msg('T3', 'Tue'),
  3: msg('T4', 'Wed'),
  4: msg('T5', 'Thu'),
  5: msg('T6', 'Fri'),
  6: msg('T7', 'Sat'),
  7: msg('CN', 'Sun'),
};

const counted = (words: (values: { count: number | Text }) => Text) => (figure: string | number) =>
  words({ count: Number(figure) === 1 ? 1 : numberText(figure) });

export const daysText = counted(msg('{count} ngày', '{count} days', '1 day'));
export const hoursText = counted(msg('{count} giờ', '{count} hours', '1 hour'));
