import * as z from 'zod';
import { keysOf } from '../core/collections';
import { figure, id, instant, name } from '../core/schemas';
import { msg } from '../core/text';
import { failsWith } from '../core/validation';

export const timesheetLabel = msg('Bảng công', 'Timesheet');

export const month = z
  .string()
  .refine(
    (value) => /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/.test(value),
    failsWith(msg('Hãy nhập tháng dạng 2027-03', 'Enter a month like 2027-03')),
  );

/** Overtime is paid by the kind of day, and leave by its type, so payroll needs each apart. */
export const timesheetFigureLabels = {
  days: msg('Ngày công', 'Days'),
  hours: msg('Giờ làm', 'Hours'),
  nightHours: msg('Giờ đêm', 'Night hours'),
  workingOvertime: msg('Tăng ca ngày thường', 'Overtime, working days'),
  restOvertime: msg('Tăng ca ngày nghỉ', 'Overtime, rest days'),
  holidayOvertime: msg('Tăng ca ngày lễ', 'Overtime, holidays'),
  annualLeave: msg('Nghỉ phép năm', 'Annual leave'),
  sickLeave: msg('Nghỉ ốm', 'Sick leave'),
  unpaidLeave: msg('Nghỉ không lương', 'Unpaid leave'),
  otherLeave: msg('Nghỉ khác', 'Other leave'),
  inReview: msg('Ca chờ xem xét', 'Shifts in review'),
};
export type TimesheetFigure = keyof typeof timesheetFigureLabels;

export const timesheetRow = z.object({
  /** The person's. */
  id,
  fullName: name,
  email: z.string(),
  totals: z.record(z.enum(keysOf(timesheetFigureLabels)), figure),
  /** For each day of the month. */
  dailyMinutes: z.array(z.int()),
});
export type TimesheetRow = z.infer<typeof timesheetRow>;

export const presenceLabels = {
  in: msg('Đang làm', 'In'),
  out: msg('Đã về', 'Left'),
  leave: msg('Nghỉ phép', 'On leave'),
  absent: msg('Chưa vào', 'Not in'),
};
export const presence = z.enum(keysOf(presenceLabels));
export type Presence = z.infer<typeof presence>;

export const presenceRow = z.object({
  id,
  fullName: name,
  siteName: name.nullable(),
  presence,
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
});
