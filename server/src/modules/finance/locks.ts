import { manages } from '@erp/domain/core/access';
import { found, notAllowed, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { debtKindOf, type DebtKind } from '@erp/domain/finance/debts';
import { invoiceLabel } from '@erp/domain/finance/fields';
import { invoiceStatusLabels, type InvoiceStatus } from '@erp/domain/finance/invoices';
import { fieldsBehind, type FigureKind } from '@erp/domain/ledger/figures';
import { partyLabel } from '@erp/domain/parties/entities';
import type { Ctx } from '../../kernel/context';
import { requireSees } from '../../kernel/field-rules';
import type { InvoiceRecord } from './tables';

const m = {
  wrongStatus: msg(
    'Không làm được việc này: hóa đơn {number} đang ở trạng thái “{status}”.',
    'This cannot be done: invoice {number} is “{status}”.',
  ),
  notOwn: msg(
    'Chỉ người lập hoặc quản lý tài chính mới làm được việc này.',
    'Only its author or a finance manager may do this.',
  ),
};

/** Whatever settles a party's debts takes this lock first, and so reads figures that hold until it commits. */
export async function lockDebtsOf(ctx: Ctx, partyId: string): Promise<DebtKind> {
  const party = ctx.db.selectFrom('parties').select('kind').where('id', '=', partyId).forNoKeyUpdate();
  return debtKindOf[found(await party.executeTakeFirst(), partyLabel).kind];
}

export const partyOfInvoice = async (ctx: Ctx, id: string) =>
  found(await ctx.db.selectFrom('invoices').select('partyId').where('id', '=', id).executeTakeFirst(), invoiceLabel)
    .partyId;

export function requireStatus({ number, status }: InvoiceRecord, ...statuses: InvoiceStatus[]): void {
  if (!statuses.includes(status))
    throw refused('wrong_status', m.wrongStatus({ number, status: invoiceStatusLabels[status] }));
}

export const POSTED: InvoiceStatus[] = ['approved', 'partial', 'paid'];

export const lockInvoiceIfAny = (ctx: Ctx, id: string) =>
  ctx.db.selectFrom('invoices').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

export async function lockInvoice(ctx: Ctx, id: string, ...statuses: InvoiceStatus[]): Promise<InvoiceRecord> {
  const invoice = found(await lockInvoiceIfAny(ctx, id), invoiceLabel);
  requireStatus(invoice, ...statuses);
  return invoice;
}

export function requireAuthorOrManager(ctx: Ctx, { userId }: { userId: string }): void {
  if (userId !== ctx.user.id && !ctx.may(manages('finance'))) throw notAllowed(m.notOwn);
}

/** Paying against a hidden amount would find it out, from which payments are refused. */
export function requireFigures(ctx: Ctx, ...kinds: FigureKind[]): void {
  for (const field of kinds.flatMap((kind) => fieldsBehind[kind])) requireSees(ctx, field);
}
