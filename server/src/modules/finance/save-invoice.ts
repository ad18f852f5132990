import type { Input } from '@erp/domain/contract';
import { addDays } from '@erp/domain/core/dates';
import { parse, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { partyKindOf } from '@erp/domain/finance/debts';
import { invoiceDraft, invoiceName } from '@erp/domain/finance/invoices';
import type { Ctx } from '../../kernel/context';
import { insertRows, newId, upsertRows } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { idTaken, submitForApproval } from '../approvals/submit';
import { withdrawApproval } from '../approvals/withdraw';
import { attachFiles } from '../files/attach';
import { requireCategory } from '../ledger/categories';
import { getParty } from '../parties/read-parties';
import { priceReceipts, requireReceipts } from './bill-receipts';
import { lockInvoice, lockInvoiceIfAny, requireAuthorOrManager, requireFigures, requireStatus } from './locks';
import { lockBillableRequest } from './post-bill';
import { getInvoice } from './read-invoices';

const m = {
  duplicate: msg(
    'Đối tác này đã có hóa đơn cùng ký hiệu và số. Hãy tìm trong danh sách hóa đơn.',
    'An invoice with this party, series and number has been entered already. Look for it in the list.',
  ),
  vatOverAmount: msg('Tiền thuế không được lớn hơn tổng tiền.', 'VAT cannot be more than the amount.'),
  billsOnly: msg(
    'Chỉ hóa đơn mua vào mới gắn được với phiếu nhập hoặc đề nghị chi.',
    'Only a supplier’s bill can name receipts or a spend request.',
  ),
};

export const duplicateInvoice = () => refused('duplicate_invoice', m.duplicate, { field: 'number' });

export function requireVatWithin({ amount, vat = 0 }: { amount: number; vat?: number }): void {
  if (vat > amount) throw refused('vat_over_amount', m.vatOverAmount, { field: 'vat' });
}

const attach = (ctx: Ctx, id: string, fileIds: string[]) =>
  attachFiles(ctx, { refType: 'invoice', refId: id }, fileIds, { field: 'fileIds' });

async function saveDraft(ctx: Ctx, { id = newId(), ...changes }: Input<'invoices/save'>) {
  const before = await lockInvoiceIfAny(ctx, id);
  if (before) {
    requireStatus(before, 'draft');
    requireAuthorOrManager(ctx, before);
    requireFigures(ctx, before.kind);
  }
  const { fileIds, vat = 0, receipts = [], ...draft } = parse(invoiceDraft, { ...before, ...changes });
  const isBill = draft.kind === 'payable';
  const category = isBill ? draft.category : null;
  requireVatWithin({ ...draft, vat });
  if (!isBill && (receipts.length || draft.requestId)) throw refused('bills_only', m.billsOnly);

  const [party, namesake] = await Promise.all([
    getParty(ctx, partyKindOf[draft.kind], draft.partyId),
    ctx.db.selectFrom('payments').select('id').where('id', '=', id).executeTakeFirst(),
    category && requireCategory(ctx, category),
    requireReceipts(ctx, receipts),
  ]);
  // Bills and credit notes record what they cover under their ids, in one table.
  if (namesake) throw idTaken();
  const invoice = {
    ...draft,
    id,
    vat,
    receipts,
    category,
    series: draft.series || null,
    dueDate: draft.dueDate ?? addDays(draft.date, party.paymentTermsDays),
    origin: 'manual' as const,
    status: 'draft' as const,
    userId: before?.userId ?? ctx.user.id,
    createdAt: before?.createdAt ?? ctx.now,
  };
  // A new draft must not overwrite one that a rival has just submitted under the same id.
  const write = before ? upsertRows : insertRows;
  ctx.db.refuseViolations({ invoices_number: duplicateInvoice });
  await write(ctx.db, 'invoices', [invoice]);
  if (fileIds) await attach(ctx, id, fileIds);
  return { ...invoice, partyName: party.name };
}

export const saveInvoice: UseCase<'invoices/save'> = async (ctx, input) => getInvoice(ctx, await saveDraft(ctx, input));

export const submitInvoice: UseCase<'invoices/submit'> = async (ctx, input) => {
  const invoice = await saveDraft(ctx, input);
  const { id, kind, partyId, amount, vat, requestId, receipts } = invoice;
  // Approval checks both again. Checking now tells the person who can mend it.
  if (requestId) await lockBillableRequest(ctx, requestId);
  await priceReceipts(ctx, partyId, amount - vat, receipts);

  const title = `${invoice.partyName} · ${invoiceName(invoice)}`;
  const approvalId = await submitForApproval(ctx, { subject: kind, refId: id, title, amount });
  await ctx.db
    .updateTable('invoices')
    .set({ status: 'pending', approvalId, userId: ctx.user.id })
    .where('id', '=', id)
    .execute();
  return getInvoice(ctx, { id });
};

export const returnToDraft = (ctx: Ctx, id: string) =>
  ctx.db.updateTable('invoices').set({ status: 'draft' }).where('id', '=', id).execute();

export const withdrawInvoice: UseCase<'invoices/withdraw'> = async (ctx, { id }) => {
  await withdrawApproval(ctx, id);
  await returnToDraft(ctx, id);
  return getInvoice(ctx, { id });
};

export const discardInvoice: UseCase<'invoices/discard'> = async (ctx, { id }) => {
  requireAuthorOrManager(ctx, await lockInvoice(ctx, id, 'draft'));
  await Promise.all([attach(ctx, id, []), ctx.db.deleteFrom('invoices').where('id', '=', id).execute()]);
  return {};
};
