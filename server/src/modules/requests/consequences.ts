import { daysText, hoursText } from '@erp/domain/calendar/work-calendar';
import { groupBy } from '@erp/domain/core/collections';
import { monthText, numberText } from '@erp/domain/core/format';
import { msg, type Text } from '@erp/domain/core/text';
import type { Used } from '@erp/domain/requests/entities';
import { datesText } from '@erp/domain/requests/leave';
import Big from 'big.js';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import type { ApprovalFact } from '../approvals/kinds';
import type { RequestRow } from './tables';
import { timeBalanceOf } from './time-balance';

const MOST_NAMED = 8;

const m = {
  leaveLeft: msg('Phép năm {year} còn lại', 'Annual leave left in {year}'),
  outOf: msg('{part} / {whole}', '{part} of {whole}'),
  overdrawn: msg('Vượt {days}', '{days} over'),
  alsoPending: msg('Đơn khác đang chờ', 'Other pending requests'),
  away: msg('Người khác cùng nghỉ', 'Who else is away'),
  nobody: msg('Không có', 'Nobody'),
  people: msg('{count} người', '{count} people', '1 person'),
  unconfirmed: msg('{dates} (chờ duyệt)', '{dates} (pending)'),
  monthOvertime: msg('Tăng ca · {month}', 'Overtime in {month}'),
  yearOvertime: msg('Tăng ca · Năm {year}', 'Overtime in {year}'),
  overCap: msg('{hours}, vượt mức cho phép', '{hours}, over the legal cap'),
};

async function leaveLeft(ctx: Ctx, { id, userId, leaveType }: RequestRow): Promise<ApprovalFact[]> {
  const halves = await ctx.db
    .selectFrom('leaveHalves')
    .select('date')
    .where('requestId', '=', id)
    .orderBy('date')
    .execute();
  const years = [...groupBy(halves, ({ date }) => date.slice(0, 4))].map(async ([year, { length }]) => {
    const { allowed, approved, pending } = (await timeBalanceOf(ctx, userId, `${year}-01-01`)).annualLeave;
    const asked = leaveType === 'annual' ? length / 2 : 0;
    const left = Big(allowed).minus(approved).minus(asked);
    const others = Big(pending).minus(asked);
    const value = left.lt(0)
      ? m.overdrawn({ days: daysText(left.abs().toFixed()) })
      : m.outOf({ part: numberText(left), whole: daysText(allowed) });
    return [
      { label: m.leaveLeft({ year }), value, isWarning: left.lt(0) },
      { label: m.alsoPending, value: others.gt(0) ? daysText(others.toFixed()) : null },
    ];
  });
  return (await Promise.all(years)).flat();
}

/** Those with the same manager are named first. */
async function othersAway(ctx: Ctx, { id, userId }: RequestRow): Promise<ApprovalFact[]> {
  const overlapping = ctx.db
    .selectFrom('leaveHalves as own')
    .innerJoin('leaveHalves as other', (join) =>
      join.onRef('other.date', '=', 'own.date').onRef('other.isAfternoon', '=', 'own.isAfternoon'),
    )
    .select('other.requestId')
    .where('own.requestId', '=', id)
    .where('other.requestId', '<>', id);
  const manager = ctx.db.selectFrom('users').select('managerId').where('id', '=', userId);
  const away = await ctx.db
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'fullName', 'from', 'to', 'status'])
    .where('requests.id', 'in', overlapping)
    .orderBy(sql`users.manager_id is distinct from ${manager}`)
    .orderBy('fullName')
    .execute();

  const count = new Set(away.map((leave) => leave.userId)).size;
  const named = away.slice(0, MOST_NAMED).map((leave) => ({
    label: leave.fullName,
    value: leave.status === 'pending' ? m.unconfirmed({ dates: datesText(leave) }) : datesText(leave),
  }));
  return [{ label: m.away, value: count ? m.people({ count }) : m.nobody }, ...named];
}

/** The requester is not told of colleagues' leave, which is not theirs to see. */
export const leaveConsequences = async (ctx: Ctx, request: RequestRow) =>
  (await Promise.all([leaveLeft(ctx, request), request.userId === ctx.user.id ? [] : othersAway(ctx, request)])).flat();

export async function overtimeConsequences(ctx: Ctx, request: RequestRow): Promise<ApprovalFact[]> {
  const { monthOvertime, yearOvertime } = await timeBalanceOf(ctx, request.userId, request.from);
  const asked = request.hours ?? 0;
  const againstCap = (label: Text, { allowed, approved }: Used) => {
    const total = Big(approved).plus(asked);
    const hours = m.outOf({ part: numberText(total), whole: hoursText(allowed) });
    return { label, value: total.gt(allowed) ? m.overCap({ hours }) : hours, isWarning: total.gt(allowed) };
  };
  const others = Big(monthOvertime.pending).minus(asked);
  return [
    againstCap(m.monthOvertime({ month: monthText(request.from) }), monthOvertime),
    { label: m.alsoPending, value: others.gt(0) ? hoursText(others.toFixed()) : null },
    againstCap(m.yearOvertime({ year: request.from.slice(0, 4) }), yearOvertime),
  ];
}
