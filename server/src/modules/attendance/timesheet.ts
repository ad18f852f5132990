import { hoursOf } from '@erp/domain/attendance/shifts';
import type { TimesheetRow } from '@erp/domain/attendance/timesheet';
import { dayKindOf, type DayKind } from '@erp/domain/calendar/work-calendar';
import { worksIn } from '@erp/domain/core/access';
import { groupBy } from '@erp/domain/core/collections';
import { daysBetween, monthOf, type Period } from '@erp/domain/core/dates';
import { decimal, sumDecimals } from '@erp/domain/core/numbers';
import type { LeaveType } from '@erp/domain/requests/leave';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import { holdsWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { calendarOf } from '../calendar/work-calendar';
import { hasPunchInReview, shifts } from './read-shifts';
import { requireViewer, team } from './team';

const MOST_SHIFTS_LISTED = 300;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const byUser = async <Row extends { userId: string }>(query: { execute(): Promise<Row[]> }) =>
  groupBy(await query.execute(), (row) => row.userId);

/** Reads a month for these people, and gives the function that adds it up for one of them. */
async function loadMonth(ctx: Ctx, userIds: string[], { from, to }: Period) {
  const [calendar, worked, overtime, leave] = await Promise.all([
    calendarOf(ctx),
    byUser(
      ctx.db
        .selectFrom('shifts')
        .select([
          'userId',
          sql<[day: number, minutes: number][] | null>`json_agg(array[date - ${from}::date, minutes])
            filter (where state = 'closed')`.as('finished'),
          sql<number>`sum(night_minutes)`.as('nightMinutes'),
          sql<number>`count(*) filter (where ${hasPunchInReview})`.as('inReview'),
        ])
        .groupBy('userId')
        .where('userId', '=', anyOf(userIds))
        .where((eb) => eb.between('date', from, to)),
    ),
    byUser(
      ctx.db
        .selectFrom('requests')
        .select(['userId', 'from', 'hours'])
        .where('hours', 'is not', null)
        .where('status', '=', 'approved')
        .where('userId', '=', anyOf(userIds))
        .where((eb) => eb.between('from', from, to)),
    ),
    byUser(
      ctx.db
        .selectFrom('leaveHalves')
        .innerJoin('requests', 'requests.id', 'requestId')
        .select(['leaveHalves.userId', 'leaveType'])
        .where('status', '=', 'approved')
        .where('leaveHalves.userId', '=', anyOf(userIds))
        .where((eb) => eb.between('date', from, to)),
    ),
  ]);

  return (userId: string): Pick<TimesheetRow, 'totals' | 'dailyMinutes'> => {
    const [own] = worked.get(userId) ?? [];
    const finished = own?.finished ?? [];
    const dailyMinutes = new Array<number>(daysBetween(from, to) + 1).fill(0);
    for (const [day, minutes] of finished) dailyMinutes[day] = (dailyMinutes[day] ?? 0) + minutes;
    const byKind = groupBy(overtime.get(userId) ?? [], (request) => dayKindOf(calendar, request.from));
    const overtimeOn = (kind: DayKind) => decimal(sumDecimals((byKind.get(kind) ?? []).map(({ hours }) => hours ?? 0)));
    const leaveOf = (type: LeaveType) =>
      String((leave.get(userId) ?? []).filter((half) => half.leaveType === type).length / 2);
    return {
      dailyMinutes,
      totals: {
        days: String(new Set(finished.map(([day]) => day)).size),
        hours: hoursOf(sum(dailyMinutes)),
        nightHours: hoursOf(own?.nightMinutes ?? 0),
        workingOvertime: overtimeOn('working'),
        restOvertime: overtimeOn('rest'),
        holidayOvertime: overtimeOn('holiday'),
        annualLeave: leaveOf('annual'),
        sickLeave: leaveOf('sick'),
        unpaidLeave: leaveOf('unpaid'),
        otherLeave: leaveOf('other'),
        inReview: String(own?.inReview ?? 0),
      },
    };
  };
}

/** Payroll is hr's work, so all of hr get everyone's totals. Someone who has left shows in the months that they worked. */
export const listTimesheet: UseCase<'attendance/timesheet'> = async (ctx, { month, ...input }) => {
  const { from, to } = monthOf(month);
  const people = (ctx.may(worksIn('hr')) ? ctx.db.selectFrom('users') : team(ctx))
    .select(['id', 'fullName', 'email'])
    .where(holdsWords('searchText', input.search))
    .where(
      sql<boolean>`(active
        or exists (select from shifts where user_id = users.id and date between ${from} and ${to})
        or exists (select from requests where user_id = users.id and amount is null and status = 'approved'
          and "from" <= ${to} and "to" >= ${from}))`,
    );
  const page = await pageOfRows(people, input, { by: ['fullName', 'id'] });
  const totalsOf = await loadMonth(
    ctx,
    page.rows.map(({ id }) => id),
    { from, to },
  );
  return { ...page, rows: page.rows.map((person) => ({ ...person, ...totalsOf(person.id) })) };
};

export const getMonth: UseCase<'attendance/month'> = async (ctx, { month, userId = ctx.user.id }) => {
  const period = monthOf(month);
  const canCorrect = await requireViewer(ctx, userId);
  const [person, totalsOf, listed] = await Promise.all([
    ctx.db.selectFrom('users').select(['id', 'fullName', 'email']).where('id', '=', userId).executeTakeFirstOrThrow(),
    loadMonth(ctx, [userId], period),
    shifts(ctx)
      .where('userId', '=', userId)
      .where((eb) => eb.between('date', period.from, period.to))
      .orderBy('startedAt', 'desc')
      .limit(MOST_SHIFTS_LISTED)
      .execute(),
  ]);
  return { ...person, ...totalsOf(userId), shifts: listed, canCorrect };
};
