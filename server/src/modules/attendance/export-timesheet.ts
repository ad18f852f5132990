import { hoursOf } from '@erp/domain/attendance/shifts';
import { timesheetFigureLabels, timesheetLabel, type TimesheetRow } from '@erp/domain/attendance/timesheet';
import { weekdayLabels } from '@erp/domain/calendar/work-calendar';
import { keysOf } from '@erp/domain/core/collections';
import { addDays, daysBetween, monthOf, weekday } from '@erp/domain/core/dates';
import { msg } from '@erp/domain/core/text';
import { writeWorkbook } from '../../kernel/documents/workbook';
import type { Handler } from '../../kernel/handlers';
import type { Cell } from '../../ports';

const m = {
  name: msg('Họ và tên', 'Name'),
  email: msg('E-mail', 'E-mail'),
  byDay: msg('Giờ làm theo ngày', 'Hours by day'),
};

export const exportTimesheet: Handler<'attendance/exportTimesheet'> = async ({ read, language, ports }, { month }) => {
  const people: TimesheetRow[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page = await read('attendance/timesheet', { month, cursor, limit: 200 });
    people.push(...page.rows);
    cursor = page.nextCursor;
  }

  const sheet = (name: string, headings: string[], cellsOf: (person: TimesheetRow) => Cell[]) => ({
    name,
    headings: [m.name[language], m.email[language], ...headings],
    rows: people.map((person) => [person.fullName, person.email, ...cellsOf(person)]),
  });
  const { from, to } = monthOf(month);
  const dayHeading = (day: number) => `${day + 1} ${weekdayLabels[weekday(addDays(from, day))]?.[language]}`;
  const figures = keysOf(timesheetFigureLabels);
  const title = `${timesheetLabel[language]} ${month}`;

  return writeWorkbook({ ports }, title, [
    sheet(
      title,
      figures.map((figure) => timesheetFigureLabels[figure][language]),
      ({ totals }) => figures.map((figure) => ({ decimal: totals[figure] })),
    ),
    sheet(
      m.byDay[language],
      Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => dayHeading(day)),
      ({ dailyMinutes }) => dailyMinutes.map((minutes) => (minutes ? { decimal: hoursOf(minutes) } : null)),
    ),
  ]);
};
