import { found, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { paymentLabel } from '@erp/domain/finance/fields';
import { latestOf } from '@erp/domain/reports/periods';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import type { UseCase } from '../../kernel/handlers';
import { reverseEntryOf } from '../ledger/reverse-entry';
import { unbillReceipts } from './bill-receipts';
import { lockDebtsOf, requireAuthorOrManager } from './locks';
import { getPayment } from './read-payments';
import { settle } from './settle';
import { addToStaffDebt } from './staff-debts';
import type { PaymentRecord } from './tables';

const m = {
  reversed: msg('Phiếu này đã được hủy.', 'This payment has been reversed already.'),
  refunded: msg(
    'Một phần khoản này đã được hoàn lại. Hãy hủy phiếu hoàn tiền trước.',
    'Part of this has been refunded. Reverse the refund first.',
  ),
  notOwnDocument: msg(
    'Phiếu này sinh ra từ việc trả hàng hoặc từ một hóa đơn, nên không hủy riêng được.',
    'A return or an invoice made this, so it cannot be reversed by itself.',
  ),
};

/** What a payment has settled, or a refund has drawn on, net of what was undone. */
const standingSettlements = (ctx: Ctx, id: string) =>
  ctx.db
    .selectFrom('settlements')
    .select([
      'paymentId',
      'invoiceId',
      'refundId',
      sql<number>`sum(amount)::bigint`.as('amount'),
      sql<string>`max(date)`.as('date'),
    ])
    .where((eb) => eb('paymentId', '=', id).or('refundId', '=', id))
    .groupBy(['paymentId', 'invoiceId', 'refundId'])
    .having(sql<boolean>`sum(amount) <> 0`)
    .execute();

/** Mirrors a payment's entry and undoes its settlements, on a date that leaves every earlier aging as it was. */
export async function undoPayment(ctx: Ctx, { id, number, postedOn }: PaymentRecord, reason: string): Promise<void> {
  const source = { sourceType: 'payment', sourceId: id } as const;
  const standing = await standingSettlements(ctx, id);
  if (standing.some((part) => part.refundId && part.refundId !== id)) throw refused('refunded', m.refunded);

  const date = latestOf(ctx.today, postedOn, ...standing.map((part) => part.date));
  await settle(
    ctx,
    standing.map((part) => ({ ...part, amount: -part.amount, date })),
  );
  await Promise.all([
    ctx.db
      .updateTable('payments')
      .set({ unused: 0, reversedOn: date, reversalReason: reason })
      .where('id', '=', id)
      .execute(),
    reverseEntryOf(ctx, source, { ...source, reference: number, memo: reason, date }),
  ]);
}

export const reversePayment: UseCase<'payments/reverse'> = async (ctx, { id, reason }) => {
  const row = ctx.db.selectFrom('payments').selectAll().where('id', '=', id);
  const { partyId } = found(await row.executeTakeFirst(), paymentLabel);
  if (partyId) await lockDebtsOf(ctx, partyId);
  const payment = await row.forNoKeyUpdate().executeTakeFirstOrThrow();
  requireAuthorOrManager(ctx, payment);
  if (payment.reversedOn) throw refused('already_reversed', m.reversed);
  if (!(await getPayment(ctx, { id })).reversible) throw refused('not_reversible', m.notOwnDocument);

  await undoPayment(ctx, payment, reason);
  if (payment.requestId) await addToStaffDebt(ctx, payment.requestId, { paid: -payment.amount });
  if (payment.type === 'creditNote') await unbillReceipts(ctx, payment);
  return getPayment(ctx, { id });
};
