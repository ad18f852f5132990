import { dateText, moneyText, quantityText } from '@erp/domain/core/format';
import { inEachLanguage, msg } from '@erp/domain/core/text';
import { partyKindOf } from '@erp/domain/finance/debts';
import { invoiceFields } from '@erp/domain/finance/fields';
import { invoiceName, invoiceWords } from '@erp/domain/finance/invoices';
import { categoryLabel } from '@erp/domain/ledger/categories';
import { fieldsBehind } from '@erp/domain/ledger/figures';
import { partyLabels } from '@erp/domain/parties/entities';
import { standardName } from '@erp/domain/setup/standard-names';
import type { ApprovalKind } from '../approvals/kinds';
import { saleLines } from './invoice-lines';
import { lockInvoice } from './locks';
import { postBill, postInvoice } from './post-bill';
import { getInvoice } from './read-invoices';
import { returnToDraft } from './save-invoice';

const discarded = { label: invoiceFields.number.entityLabel, value: msg('Đã bị xóa', 'Discarded') };

export const invoiceApproval: ApprovalKind = {
  async decided(ctx, { refId, status }) {
    const invoice = await lockInvoice(ctx, refId, 'pending');
    if (status === 'rejected') await returnToDraft(ctx, refId);
    else if (invoice.kind === 'payable') await postBill(ctx, invoice);
    else await postInvoice(ctx, invoice, saleLines(invoice));
  },

  async describe(ctx, { refId: id }) {
    if (!(await ctx.db.selectFrom('invoices').select('id').where('id', '=', id).executeTakeFirst()))
      return { facts: [discarded] };
    const invoice = await getInvoice(ctx, { id });
    const reveals = fieldsBehind[invoice.kind];
    const receipts = invoice.receipts.map(({ itemName, voucherNumber, qty, unit }) => ({
      label: itemName,
      value: qty
        ? inEachLanguage((language) => `${quantityText(qty, unit)[language]} · ${voucherNumber}`)
        : voucherNumber,
    }));
    return {
      facts: [
        { label: partyLabels[partyKindOf[invoice.kind]], value: invoice.partyName },
        { label: invoiceFields.number.label, value: invoiceName(invoice) },
        { label: invoiceWords.date, value: dateText(invoice.date) },
        { label: invoiceFields.dueDate.label, value: dateText(invoice.dueDate) },
        { label: invoiceWords.vat, value: moneyText(invoice.vat ?? 0, ctx.company.currency), reveals },
        { label: categoryLabel, value: invoice.categoryName && standardName(invoice.categoryName) },
        { label: invoiceWords.request, value: invoice.requestNumber },
        ...receipts,
        { label: invoiceFields.note.label, value: invoice.note, reveals: [invoiceFields.note] },
      ],
      filesReveal: reveals,
    };
  },
};
