import { monthOf } from '@erp/domain/core/dates';
import { decimal, sumDecimals } from '@erp/domain/core/numbers';
import type { TimeBalance, Used } from '@erp/domain/requests/entities';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { calendarOf } from '../calendar/work-calendar';

function usedOf(allowed: number, rows: { status: string; used: string | null }[]): Used {
  const total = (status: string) => decimal(sumDecimals(rows.map((row) => (row.status === status && row.used) || 0)));
  return { allowed: String(allowed), approved: total('approved'), pending: total('pending') };
}

/** A person's leave and overtime in the month and year of a date. */
export async function timeBalanceOf(ctx: Ctx, userId: string, date: string): Promise<TimeBalance> {
  const [first, last] = [`${date.slice(0, 4)}-01-01`, `${date.slice(0, 4)}-12-31`];
  const [calendar, leave, overtime] = await Promise.all([
    calendarOf(ctx),
    ctx.db
      .selectFrom('leaveHalves')
      .innerJoin('requests', 'requests.id', 'requestId')
      .select(['status', sql<string>`count(*) / 2.0`.as('used')])
      .where((eb) => eb.and({ 'leaveHalves.userId': userId, leaveType: 'annual' }))
      .where((eb) => eb.between('date', first, last))
      .groupBy('status')
      .execute(),
    ctx.db
      .selectFrom('requests')
      .select(['status', 'from', 'hours as used'])
      .where((eb) => eb.and({ userId, type: 'overtime' }))
      .where((eb) => eb.between('from', first, last))
      .execute(),
  ]);
  const month = monthOf(date);
  const inMonth = overtime.filter(({ from }) => month.from <= from && from <= month.to);
  return {
    annualLeave: usedOf(calendar.annualLeaveDays, leave),
    monthOvertime: usedOf(calendar.overtimeMonthCap, inMonth),
    yearOvertime: usedOf(calendar.overtimeYearCap, overtime),
  };
}
