import { found } from '@erp/domain/core/refusal';
import { paymentLabel } from '@erp/domain/finance/fields';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import type { UseCase } from '../../kernel/handlers';
import { searchDocuments } from '../parties/search-documents';

const paymentsOf = (ctx: Ctx) =>
  ctx.db
    .selectFrom('payments')
    .selectAll()
    .select([
      sql<string | null>`coalesce(
        (select name from parties where id = payments.party_id),
        (select full_name from users where id = (select user_id from staff_debts where id = payments.request_id)))`.as(
        'partyName',
      ),
      sql<string | null>`(select name from accounts where key = payments.account)`.as('accountName'),
      sql<string | null>`(select name from accounts where key = payments.to_account)`.as('toAccountName'),
    ]);

export const listPayments: UseCase<'payments/list'> = async (
  ctx,
  { kind, direction, partyId, requestId, unused, ...page },
) => {
  const { matches } = await searchDocuments(ctx, 'payments', page.search);
  const payments = paymentsOf(ctx)
    .where((eb) => eb.and({ kind, direction, partyId, requestId }))
    .where(matches)
    .$if(unused !== undefined, (all) => all.where('unused', unused ? '>' : '=', sql.lit(0)));
  return pageOfRows(payments, page, { by: ['date', 'id'], descending: page.descending ?? true });
};

export const getPayment: UseCase<'payments/get'> = async (ctx, { id }) => {
  const [row, allocations] = await Promise.all([
    paymentsOf(ctx)
      .select(sql<string>`(select full_name from users where id = payments.user_id)`.as('userName'))
      .where('id', '=', id)
      .executeTakeFirst(),
    ctx.db
      .selectFrom('settlements')
      .innerJoin('invoices', 'invoices.id', 'settlements.invoiceId')
      .select(['invoices.id as invoiceId', 'invoices.number', 'invoices.reversed', 'settlements.amount'])
      .where('paymentId', '=', id)
      .where('settlements.amount', '>', 0)
      .orderBy('invoices.dueDate')
      .execute(),
  ]);
  const payment = found(row, paymentLabel);
  const followsAnother =
    payment.orderId || payment.type === 'advance' || allocations.some((invoice) => invoice.reversed);
  const reversible = !payment.reversedOn && !followsAnother;
  return { ...payment, reversible, invoiceId: allocations[0]?.invoiceId ?? null, allocations };
};
