import { dayKindOf, type WorkCalendar } from '../calendar/work-calendar';
import { addDays, weekday, type Period } from '../core/dates';
import { dateText } from '../core/format';
import { msg, type Text } from '../core/text';

export const MAX_LEAVE_DAYS = 366;

export const leaveTypeLabels = {
  annual: msg('Phép năm', 'Annual'),
  sick: msg('Nghỉ ốm', 'Sick'),
  unpaid: msg('Không lương', 'Unpaid'),
  other: msg('Khác', 'Other'),
};
export type LeaveType = keyof typeof leaveTypeLabels;

export interface LeavePeriod extends Period {
  /** The first morning is worked. */
  startsAtNoon?: boolean;
  /** The last afternoon is worked. */
  endsAtNoon?: boolean;
}

export interface HalfDay {
  date: string;
  isAfternoon: boolean;
}

/** The mornings and afternoons of a leave that would otherwise be worked, in order. */
export function halfDaysOf(calendar: WorkCalendar, { from, to, startsAtNoon, endsAtNoon }: LeavePeriod): HalfDay[] {
  const halves: HalfDay[] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) {
    if (dayKindOf(calendar, date) !== 'working') continue;
    if (!(date === from && startsAtNoon)) halves.push({ date, isAfternoon: false });
    if (!(date === to && endsAtNoon) && !calendar.morningOnlyDays.includes(weekday(date)))
      halves.push({ date, isAfternoon: true });
  }
  return halves;
}

/** As short as it can be: a year that both days share is written once. */
export function datesText({ from, to }: Period): Text {
  const [first, last] = [dateText(from), dateText(to)];
  if (from === to) return first;
  const end = from.slice(0, 4) === to.slice(0, 4) ? -'/2027'.length : undefined;
  return { vi: `${first.vi.slice(0, end)} – ${last.vi}`, en: `${first.en.slice(0, end)} – ${last.en}` };
}
