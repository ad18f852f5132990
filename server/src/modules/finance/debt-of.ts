import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { unusedCredits } from './settle';

/** What one party's invoices leave unpaid today, and its unused deposits and credit notes. */
export async function debtOf(ctx: CompanyCtx, partyId: string) {
  const [invoices, credits] = await Promise.all([
    ctx.db
      .selectFrom('invoices')
      .select([
        sql<number>`coalesce(sum(amount - paid_amount), 0)::bigint`.as('unpaid'),
        sql<number>`coalesce(sum(amount - paid_amount) filter (where due_date <= ${ctx.today}), 0)::bigint`.as(
          'overdue',
        ),
      ])
      .where('partyId', '=', partyId)
      .where('openUntil', '=', sql.lit('infinity'))
      .executeTakeFirstOrThrow(),
    unusedCredits(ctx)
      .select(sql<number>`coalesce(sum(unused), 0)::bigint`.as('credits'))
      .where('partyId', '=', partyId)
      .executeTakeFirstOrThrow(),
  ]);
  return { ...invoices, ...credits };
}
