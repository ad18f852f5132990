import { takeInTurn } from '@erp/domain/finance/take-in-turn';
import { latestOf } from '@erp/domain/reports/periods';
import { sql } from 'kysely';
import type { CompanyCtx, Ctx } from '../../kernel/context';
import { anyOf, insertRows, newId } from '../../kernel/db/rows';
import { postingDate } from '../ledger/post-entries';
import type { InvoiceRecord, PaymentRecord } from './tables';

export interface Settlement {
  paymentId: string;
  invoiceId?: string | null;
  refundId?: string | null;
  /** Negative to undo one. */
  amount: number;
  date: string;
}

/** Dated when both the payment and the invoice were in the books. */
export const settlementOf = (
  ctx: Ctx,
  payment: Pick<PaymentRecord, 'id' | 'postedOn'>,
  invoice: InvoiceRecord,
  amount: number,
): Settlement => ({
  paymentId: payment.id,
  invoiceId: invoice.id,
  amount,
  date: postingDate(ctx, latestOf(payment.postedOn, invoice.reopenedOn ?? invoice.postedOn ?? '')),
});

/** Records settlements, and brings their payments' and invoices' sums and statuses into line. */
export async function settle(ctx: Ctx, settlements: readonly Settlement[]): Promise<void> {
  if (!settlements.length) return;
  const rows = settlements.map((settlement) => ({ ...settlement, id: newId() }));
  const sumsBy = (key: 'paymentId' | 'invoiceId') => {
    const ids = rows.map((row) => row[key] ?? null);
    const sums = sql<{ id: string; sum: number; day: string }>`(
      select id, sum(part)::bigint, max(day) as day
      from unnest(${ids}::uuid[], ${rows.map((row) => row.amount)}::bigint[], ${rows.map((row) => row.date)}::date[]) as parts (id, part, day)
      group by id)`;
    return { sums: sums.as('sums'), ids: anyOf(ids.flatMap((id) => id ?? [])) };
  };
  const [payments, invoices] = [sumsBy('paymentId'), sumsBy('invoiceId')];

  await Promise.all([
    insertRows(ctx.db, 'settlements', rows),
    ctx.db
      .updateTable('payments')
      .from(payments.sums)
      .set({ unused: sql`unused - sums.sum` })
      .where('payments.id', '=', payments.ids)
      .whereRef('payments.id', '=', 'sums.id')
      .execute(),
    ctx.db
      .updateTable('invoices')
      .from(invoices.sums)
      .set({
        paidAmount: sql`paid_amount + sums.sum`,
        status: sql`case paid_amount + sums.sum when amount then 'paid' when 0 then 'approved' else 'partial' end`,
        settledOn: sql`greatest(settled_on, sums.day)`,
        reopenedOn: sql`case when sums.sum < 0 then greatest(reopened_on, sums.day) else reopened_on end`,
      })
      .where('invoices.id', '=', invoices.ids)
      .whereRef('invoices.id', '=', 'sums.id')
      .execute(),
  ]);
}

export const unusedCredits = (ctx: CompanyCtx) => ctx.db.selectFrom('payments').where('unused', '>', sql.lit(0));

/** Up to this much of a party's deposits and credit notes, oldest first. */
export async function takeCredits(ctx: Ctx, partyId: string, wanted: number) {
  // What a reversal gave back cannot be used before that reversal's date.
  const usableFrom = sql<string>`greatest(posted_on, (select max(date) from settlements where payment_id = payments.id and amount < 0))`;
  const credits = unusedCredits(ctx)
    .select(['id', usableFrom.as('postedOn'), 'unused'])
    .where('partyId', '=', partyId);
  return takeInTurn(await credits.orderBy('postedOn').orderBy('id').execute(), (credit) => credit.unused, wanted);
}
