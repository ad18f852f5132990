import { addDays, monthOf, type Period } from '@erp/domain/core/dates';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';

/** Debits and credits of a period by account and category, from whole months plus the odd days at each end. */
export function totalsOf(ctx: CompanyCtx, { from, to }: Period) {
  ctx.dependsOn('journalLines');
  const firstWholeMonth = monthOf(addDays(from, -1), 1).from;
  const afterWholeMonths = monthOf(addDays(to, 1)).from;
  const end = addDays(to, 1);
  const [monthsStart, monthsEnd] =
    firstWholeMonth < afterWholeMonths ? [firstWholeMonth, afterWholeMonths] : [end, end];

  const part = (span: 'day' | 'month', start: string, before: string) =>
    ctx.db
      .selectFrom('ledgerTotals')
      .select(['account', 'category', 'debit', 'credit'])
      .where('span', '=', span)
      .where('start', '>=', start)
      .where('start', '<', before);
  const parts = part('day', from, monthsStart)
    .unionAll(part('month', monthsStart, monthsEnd))
    .unionAll(part('day', monthsEnd, end));

  return ctx.db
    .selectFrom(parts.as('parts'))
    .innerJoin('accounts', 'accounts.key', 'parts.account')
    .select([
      'account',
      'kind',
      'category',
      sql<number>`sum(debit)::bigint`.as('debit'),
      sql<number>`sum(credit)::bigint`.as('credit'),
    ])
    .groupBy(['account', 'kind', 'category'])
    .execute();
}
