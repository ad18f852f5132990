import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import type { Ctx } from '../../kernel/context';
import type { UseCase } from '../../kernel/handlers';
import { credit, debit, postEntries, postingDate, type Line } from '../ledger/post-entries';
import { billReceipts, priceReceipts } from './bill-receipts';
import { debtLines } from './invoice-lines';
import { lockInvoice, POSTED, requireFigures } from './locks';
import { postPayment } from './post-payment';
import { getInvoice } from './read-invoices';
import { settle, settlementOf } from './settle';
import { addToStaffDebt, lockStaffDebt, releaseLines } from './staff-debts';
import type { InvoiceRecord } from './tables';

const m = {
  notBillable: msg(
    'Đề nghị {number} không còn khoản chi nào để thay bằng hóa đơn. Hãy chọn đề nghị chi khác.',
    'Request {number} has no spending left for a bill to replace. Choose another spend request.',
  ),
  nothingAwaited: msg('Hóa đơn này không còn chờ hàng về.', 'This bill is not waiting for any goods.'),
};

export async function lockBillableRequest(ctx: Ctx, id: string) {
  const request = await lockStaffDebt(ctx, id);
  const room = request.amount - request.billed - request.closed;
  if (request.type !== 'spend' || room <= 0)
    throw refused('not_billable', m.notBillable(request), { field: 'requestId' });
  return { ...request, room };
}

export async function postInvoice(
  ctx: Ctx,
  { id, number, date }: InvoiceRecord,
  lines: Line[],
  changes: Partial<Pick<InvoiceRecord, 'category' | 'awaited' | 'replaced'>> = {},
) {
  const [posted] = await Promise.all([
    ctx.db
      .updateTable('invoices')
      .set({ ...changes, status: 'approved', postedOn: postingDate(ctx, date) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(),
    postEntries(ctx, [{ sourceType: 'invoice', sourceId: id, reference: number, date, lines }]),
  ]);
  return posted;
}

/** The person was given this money already, so it is they who paid the supplier. */
async function payFromAdvance(ctx: Ctx, bill: InvoiceRecord, userId: string, amount: number) {
  const { partyId, requestId, date } = bill;
  const lines = [debit('payable', amount, { partyId }), credit('owedToStaff', amount, { partyId: userId })];
  const payment = await postPayment(ctx, { kind: 'payable', type: 'advance', partyId, requestId, amount, date }, lines);
  await settle(ctx, [settlementOf(ctx, payment, bill, amount)]);
}

/** What a bill's receipts leave of it is an expense if it has a category, and else waits for goods. */
export async function postBill(ctx: Ctx, bill: InvoiceRecord): Promise<void> {
  const { partyId, amount, vat } = bill;
  const request = bill.requestId ? await lockBillableRequest(ctx, bill.requestId) : undefined;
  const goods = await priceReceipts(ctx, partyId, amount - vat, bill.receipts);
  const category = bill.category ?? (goods.rest ? request?.category : undefined);
  const expense = category ? goods.rest : 0;
  const replaced = Math.min(amount, request?.room ?? 0);

  const lines = [
    debit('unbilled', amount - vat - expense, { partyId }),
    debit('opex', expense, { category }),
    ...debtLines('payable', partyId, amount, vat),
    ...(request ? releaseLines(request, replaced) : []),
  ];
  const posted = await postInvoice(ctx, bill, lines, { category, awaited: goods.rest - expense, replaced });
  await billReceipts(ctx, bill, goods.lines);
  if (!request) return;

  const passedOn = Math.max(replaced - request.unpaid, 0);
  await addToStaffDebt(ctx, request.id, { billed: replaced, passedOn });
  if (passedOn) await payFromAdvance(ctx, posted, request.userId, passedOn);
}

export const matchReceipts: UseCase<'invoices/matchReceipts'> = async (ctx, { id, receipts }) => {
  requireFigures(ctx, 'payable');
  const bill = await lockInvoice(ctx, id, ...POSTED);
  if (!bill.awaited) throw refused('nothing_awaited', m.nothingAwaited);
  const { lines, rest } = await priceReceipts(ctx, bill.partyId, bill.awaited, receipts);
  await Promise.all([
    billReceipts(ctx, bill, lines),
    ctx.db.updateTable('invoices').set({ awaited: rest }).where('id', '=', id).execute(),
  ]);
  return getInvoice(ctx, { id });
};
