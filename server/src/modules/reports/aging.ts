import { sumMoney } from '@erp/domain/core/numbers';
import { dueDatesAt, perBucket } from '@erp/domain/finance/aging';
import { asDebit } from '@erp/domain/finance/debts';
import { upTo } from '@erp/domain/reports/periods';
import { sql } from 'kysely';
import type { UseCase } from '../../kernel/handlers';
import { invoicesOpenAt, unpaidAt } from '../finance/read-invoices';
import { totalsOf } from '../ledger/totals';

export const aging: UseCase<'finance/aging'> = async (ctx, { kind, asOf = ctx.today }) => {
  const [days, totals] = await Promise.all([
    invoicesOpenAt(ctx, asOf)
      .select(['dueDate', sql<number>`sum(${unpaidAt(asOf)})::bigint`.as('unpaid')])
      .where('kind', '=', kind)
      .groupBy('dueDate')
      .execute(),
    totalsOf(ctx, upTo(asOf)),
  ]);
  const dueDates = dueDatesAt(asOf);
  const sums = perBucket((bucket) => {
    const { from, to } = dueDates[bucket];
    return sumMoney(days.filter(({ dueDate }) => dueDate >= from && dueDate <= to).map((day) => day.unpaid));
  });
  const total = sumMoney(Object.values(sums));
  // The account holds the invoices less the credits, which "Books agree" checks against the payments themselves.
  const credits = total - asDebit(kind, totals.net({ account: kind }));
  return { kind, ...sums, total, overdue: total - sums.notDue, credits };
};
