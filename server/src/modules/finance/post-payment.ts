import type { PaymentTerms } from '@erp/domain/finance/payments';
import type { Ctx } from '../../kernel/context';
import { nextNumber } from '../../kernel/db/numbers';
import { insertRows, newId } from '../../kernel/db/rows';
import { requireMoneyAccount } from '../ledger/accounts';
import { cashFlowOf, credit, postEntries, postingDate, type Line } from '../ledger/post-entries';
import type { PaymentRecord } from './tables';

type Draft = Pick<PaymentRecord, 'kind' | 'type' | 'amount'> & Partial<PaymentRecord>;

/** Saves a payment or credit note with its entry. With a party it starts out unused, until it is settled. */
export async function postPayment(ctx: Ctx, { date = ctx.today, vat = 0, ...draft }: Draft, lines: Line[]) {
  const { type, direction, partyId, amount } = draft;
  const number = await nextNumber(
    ctx.db,
    type === 'creditNote' ? type : direction === 'in' ? 'paymentIn' : 'paymentOut',
  );
  const payment = {
    ...draft,
    id: newId(),
    number,
    vat,
    unused: partyId && type !== 'refund' ? amount : 0,
    date,
    postedOn: postingDate(ctx, date),
    userId: ctx.user.id,
    createdAt: ctx.now,
  };
  await Promise.all([
    insertRows(ctx.db, 'payments', [payment]),
    postEntries(ctx, [{ sourceType: 'payment', sourceId: payment.id, reference: number, date, lines }]),
  ]);
  return payment;
}

/** Money into or out of the company. `other` is the entry's other line, so a credit there brings money in. */
export async function postCashFlow(
  ctx: Ctx,
  { account = 'bank', amount, date, note }: PaymentTerms,
  draft: Omit<Draft, 'amount'>,
  other: Line,
) {
  await requireMoneyAccount(ctx, account);
  const direction = other.amount < 0 ? 'in' : 'out';
  const lines = [credit(account, other.amount, { category: cashFlowOf(-other.amount) }), other];
  return postPayment(ctx, { ...draft, account, amount, date, note, direction }, lines);
}
