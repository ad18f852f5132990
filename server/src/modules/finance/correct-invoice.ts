import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { latestOf } from '@erp/domain/reports/periods';
import type { UseCase } from '../../kernel/handlers';
import { reverseEntryOf } from '../ledger/reverse-entry';
import { unbillReceipts } from './bill-receipts';
import { lockDebtsOf, lockInvoice, partyOfInvoice, POSTED } from './locks';
import { postPayment } from './post-payment';
import { getInvoice } from './read-invoices';
import { undoPayment } from './reverse-payment';
import { settle, settlementOf } from './settle';
import { addToStaffDebt } from './staff-debts';

const m = {
  reversed: msg('Hóa đơn này đã được hủy.', 'This invoice has been reversed already.'),
  ofDelivery: msg(
    'Hóa đơn này sinh ra khi giao hàng. Hãy ghi nhận trả hàng trên đơn hàng.',
    'A delivery made this invoice. Record a return on its order instead.',
  ),
  hasPayments: msg('Hãy hủy các khoản thanh toán của hóa đơn này trước.', 'Reverse this invoice’s payments first.'),
  salesOnly: msg(
    'Chỉ hóa đơn bán ra mới ghi số hóa đơn điện tử ở đây.',
    'Only a sales invoice takes an e-invoice number.',
  ),
  numberTaken: msg('Số hóa đơn điện tử này đã ghi cho hóa đơn khác.', 'Another invoice has this e-invoice number.'),
};

/** Cancels an invoice with a credit note for all of it, and undoes all that approving it did. */
export const reverseInvoice: UseCase<'invoices/reverse'> = async (ctx, { id, reason }) => {
  await lockDebtsOf(ctx, await partyOfInvoice(ctx, id));
  const [invoice, advance] = await Promise.all([
    lockInvoice(ctx, id, ...POSTED),
    ctx.db
      .selectFrom('settlements')
      .innerJoin('payments', 'payments.id', 'settlements.paymentId')
      .selectAll('payments')
      .where((eb) => eb.and({ invoiceId: id, type: 'advance' }))
      .executeTakeFirst(),
  ]);
  const { kind, partyId, amount, vat, requestId } = invoice;
  const passedOn = advance?.amount ?? 0;
  if (invoice.reversed) throw refused('already_reversed', m.reversed);
  if (invoice.origin === 'delivery') throw refused('not_reversible', m.ofDelivery);
  if (invoice.paidAmount > passedOn) throw refused('has_payments', m.hasPayments);

  if (advance) await undoPayment(ctx, advance, reason);
  if (requestId) await addToStaffDebt(ctx, requestId, { billed: -invoice.replaced, passedOn: -passedOn });
  const date = latestOf(ctx.today, invoice.postedOn ?? '', invoice.settledOn ?? '');
  const note = await postPayment(ctx, { kind, type: 'creditNote', partyId, amount, vat, date, note: reason }, []);
  await Promise.all([
    settle(ctx, [settlementOf(ctx, note, invoice, amount)]),
    ctx.db.updateTable('invoices').set({ reversed: true, awaited: 0 }).where('id', '=', id).execute(),
    reverseEntryOf(
      ctx,
      { sourceType: 'invoice', sourceId: id },
      { sourceType: 'payment', sourceId: note.id, reference: note.number, memo: reason, date },
    ),
    unbillReceipts(ctx, invoice),
  ]);
  return getInvoice(ctx, { id });
};

export const setLegalNumber: UseCase<'invoices/setLegalNumber'> = async (ctx, { id, legalNumber }) => {
  if ((await lockInvoice(ctx, id, ...POSTED)).kind !== 'receivable') throw refused('sales_only', m.salesOnly);
  ctx.db.refuseViolations({
    invoices_legal_number: () => refused('duplicate_invoice', m.numberTaken, { field: 'legalNumber' }),
  });
  await ctx.db.updateTable('invoices').set({ legalNumber }).where('id', '=', id).execute();
  return getInvoice(ctx, { id });
};
