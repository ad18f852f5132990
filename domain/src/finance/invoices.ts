import * as z from 'zod';
import { approvalFields } from '../approvals/entities';
import { keysOf } from '../core/collections';
import { reveals, writes } from '../core/fields';
import {
  balance,
  code,
  date,
  figure,
  id,
  MAX_LINES,
  money,
  name,
  note,
  positiveMoney,
  positiveQuantity,
  text,
} from '../core/schemas';
import { msg } from '../core/text';
import { fileIds, storedFile } from '../files/entities';
import { fieldsBehind, figureOf } from '../ledger/figures';
import { debtKind, eitherKind, type DebtFigures } from './debts';
import { invoiceFields } from './fields';
import { paymentType } from './payments';

export const invoiceStatusLabels = {
  draft: msg('Nháp', 'Draft'),
  pending: msg('Chờ duyệt', 'Pending'),
  approved: msg('Chưa trả', 'Unpaid'),
  partial: msg('Trả một phần', 'Partly paid'),
  paid: msg('Đã trả đủ', 'Paid'),
};
export type InvoiceStatus = keyof typeof invoiceStatusLabels;
export const invoiceStatus = z.enum(keysOf(invoiceStatusLabels));

export const invoiceWords = {
  series: msg('Ký hiệu', 'Series'),
  date: msg('Ngày hóa đơn', 'Invoice date'),
  vat: msg('Trong đó thuế GTGT', 'Of which VAT'),
  request: msg('Quyết toán đề nghị chi', 'Settles spend request'),
};

/** Describes what is on the paper. Only the invoice's totals are posted. */
const invoiceLine = z.object({
  name: note.min(1),
  unit: text(100).nullish(),
  qty: figure.nullish(),
  unitPrice: figure.nullish(),
  amount: balance.nullish(),
});
export type InvoiceLine = z.infer<typeof invoiceLine>;

const receiptChoice = z.object({
  moveId: id,
  /** By default, all that is left to bill. */
  qty: positiveQuantity.optional(),
  /** Before VAT. Lines without one share what the others leave of the bill, by their value. */
  amount: reveals(money, ...fieldsBehind.payable),
});
export type ReceiptChoice = z.infer<typeof receiptChoice>;
export const receiptChoices = z.array(receiptChoice).max(MAX_LINES);

const header = {
  kind: debtKind,
  partyId: id,
  series: text(100).nullish(),
  number: writes(code, invoiceFields.number),
  date,
  /** By default, from the party's payment terms. */
  dueDate: writes(date, invoiceFields.dueDate).optional(),
  amount: writes(positiveMoney, invoiceFields.amount),
  note: writes(note, invoiceFields.note).nullish(),
};

/** `amount` is what was still unpaid when the books were opened. */
export const openingDebt = z.object(header);

export const invoiceDraft = z.object({
  ...header,
  vat: writes(money, invoiceFields.amount).optional(),
  /** A bill with neither a category nor a request is for goods, whether or not they have arrived. */
  category: code.nullish(),
  requestId: id.nullish(),
  receipts: receiptChoices.optional(),
  lines: z.array(invoiceLine).max(MAX_LINES).optional(),
  fileIds: fileIds.optional(),
});

const rowOf = ({ billed, owed }: DebtFigures) => ({
  id,
  origin: z.enum(['manual', 'delivery', 'opening']),
  partyId: id,
  partyName: name,
  series: z.string().nullable(),
  number: code,
  /** Of the legal e-invoice, which other software issues. */
  legalNumber: z.string().nullable(),
  date,
  dueDate: z.iso.date(),
  amount: billed,
  vat: billed,
  paidAmount: owed,
  /** At the `unpaidAt` of the list, or else now. */
  unpaid: owed,
  status: invoiceStatus,
  reversed: z.boolean(),
  category: code.nullable(),
  note: reveals(z.string().nullable(), invoiceFields.note),
  approvalId: id.nullable(),
  orderId: id.nullable(),
  requestId: id.nullable(),
  userId: id,
});

export const invoiceRow = eitherKind(rowOf);
export type InvoiceRow = z.infer<typeof invoiceRow>;

const receiptLine = z.object({ moveId: id, voucherId: id, voucherNumber: code, date, itemName: name, unit: code });

/** Both figures are negative where billed goods went back, and the supplier's credit note is awaited. */
export const unbilledReceipt = receiptLine.extend({
  partyId: id.nullable(),
  partyName: name.nullable(),
  qty: figure,
  value: figureOf('payable'),
  returned: z.boolean(),
});
export type UnbilledReceipt = z.infer<typeof unbilledReceipt>;

export const invoice = eitherKind((figures, fields) => ({
  ...rowOf(figures),
  postedOn: z.iso.date().nullable(),
  categoryName: name.nullable(),
  /** Why its last approval was rejected. */
  rejectionReason: reveals(z.string().nullable(), approvalFields.reason),
  orderNumber: code.nullable(),
  requestNumber: code.nullable(),
  lines: reveals(z.array(invoiceLine), ...fields),
  fileIds: reveals(z.array(id), ...fields),
  files: reveals(z.array(storedFile), ...fields),
  receipts: z.array(receiptLine.extend({ qty: figure.optional(), amount: figures.billed })),
  /** Billed for goods that no receipt has been matched with yet. */
  awaited: figures.billed,
  /** The party's deposits and credit notes, which could pay it. */
  credits: figures.owed,
  settlements: z.array(
    z.object({ paymentId: id, number: code, type: paymentType, date: z.iso.date(), amount: figures.owed }),
  ),
}));
export type Invoice = z.infer<typeof invoice>;

export const invoiceName = ({ series, number }: { series?: string | null; number: string }): string =>
  series ? `${series} ${number}` : number;
