import * as z from 'zod';
import { manages, worksIn } from '../core/access';
import { reveals, writes } from '../core/fields';
import { command, query } from '../core/operation';
import {
  byId,
  code,
  date,
  id,
  listInput,
  MAX_LINES,
  money,
  name,
  note,
  nothing,
  pageOf,
  saveOf,
  sortedBy,
} from '../core/schemas';
import { msg } from '../core/text';
import { fieldsBehind } from '../ledger/figures';
import { buckets } from './aging';
import { budget, budgetDraft, budgetEffect, budgetLine, month } from './budgets';
import { debtKind } from './debts';
import { budgetLabel, invoiceLabel, paymentFields, paymentLabel } from './fields';
import {
  invoice,
  invoiceDraft,
  invoiceRow,
  invoiceStatus,
  openingDebt,
  receiptChoices,
  unbilledReceipt,
} from './invoices';
import {
  direction,
  payment,
  paymentInput,
  paymentKind,
  paymentRow,
  paymentTerms,
  staffDebt,
  staffDebtLabel,
} from './payments';

const access = worksIn('finance');
const shared = { access, sameForEveryone: true } as const;
const withReason = byId.extend({ reason: note.min(1) });

const invoices = {
  'invoices/list': query({
    ...shared,
    title: msg('Hóa đơn', 'Invoices'),
    input: listInput.extend({
      kind: debtKind.optional(),
      partyId: id.optional(),
      status: invoiceStatus.optional(),
      /** Only what was unpaid at this date, longest overdue first. */
      unpaidAt: date.optional(),
      bucket: z.enum([...buckets, 'overdue']).optional(),
      ...sortedBy('date'),
    }),
    output: pageOf(invoiceRow),
  }),
  'invoices/get': query({ ...shared, title: invoiceLabel, input: byId, output: invoice }),
  'invoices/save': command({
    title: msg('Lưu nháp hóa đơn', 'Save a draft invoice'),
    access,
    input: saveOf(invoiceDraft),
    output: invoice,
    queued: true,
  }),
  'invoices/submit': command({
    title: msg('Gửi duyệt hóa đơn', 'Submit an invoice'),
    access,
    input: saveOf(invoiceDraft),
    output: invoice,
    queued: true,
  }),
  'invoices/withdraw': command({
    title: msg('Rút lại hóa đơn', 'Withdraw an invoice'),
    access,
    input: byId,
    output: invoice,
  }),
  'invoices/discard': command({
    title: msg('Xóa hóa đơn nháp', 'Discard a draft invoice'),
    access,
    input: byId,
    output: nothing,
  }),
  'invoices/reverse': command({
    title: msg('Hủy hóa đơn', 'Reverse an invoice'),
    access: manages('finance'),
    input: withReason,
    output: invoice,
  }),
  'invoices/saveOpening': command({
    title: msg('Nhập công nợ đầu kỳ', 'Enter an opening debt'),
    access: manages('finance'),
    input: openingDebt,
    output: byId,
  }),
  'invoices/matchReceipts': command({
    title: msg('Khớp hóa đơn với phiếu nhập', 'Match a bill with receipts'),
    access,
    input: byId.extend({ receipts: receiptChoices.min(1) }),
    output: invoice,
  }),
  'invoices/setLegalNumber': command({
    title: msg('Ghi số hóa đơn điện tử', 'Record an e-invoice number'),
    access,
    input: byId.extend({ legalNumber: code.nullable() }),
    output: invoice,
  }),
  'invoices/useCredit': command({
    title: msg('Cấn trừ tiền trả trước', 'Pay an invoice from deposits and credit notes'),
    access,
    input: byId,
    output: invoice,
  }),
  'invoices/vietQr': query({
    ...shared,
    title: msg('Mã VietQR của hóa đơn', 'An invoice’s VietQR'),
    input: byId,
    /** Null when nothing is left to collect, or no account has bank details. `squares` are rows of 0 and 1. */
    output: z.object({
      qr: reveals(
        z
          .object({
            content: z.string(),
            squares: z.array(z.string()),
            bankName: name,
            bankNumber: code,
            memo: z.string(),
          })
          .nullable(),
        ...fieldsBehind.receivable,
        ...fieldsBehind.paid,
      ),
    }),
  }),
  'unbilledReceipts/list': query({
    ...shared,
    title: msg('Hàng về chưa có hóa đơn', 'Receipts not yet billed'),
    /** A supplier's list also holds the receipts that name none. */
    input: listInput.extend({ partyId: id.optional(), voucherId: id.optional(), returned: z.boolean().optional() }),
    output: pageOf(unbilledReceipt),
  }),
};

const pays = { access, output: payment };

const payments = {
  'payments/list': query({
    ...shared,
    title: msg('Thu chi', 'Payments'),
    input: listInput.extend({
      kind: paymentKind.optional(),
      direction: direction.optional(),
      partyId: id.optional(),
      requestId: id.optional(),
      unused: z.boolean().optional(),
      ...sortedBy('date'),
    }),
    output: pageOf(paymentRow),
  }),
  'payments/get': query({ ...shared, title: paymentLabel, input: byId, output: payment }),
  'payments/record': command({ ...pays, title: msg('Ghi nhận thanh toán', 'Record a payment'), input: paymentInput }),
  'payments/refund': command({
    ...pays,
    title: msg('Hoàn tiền trả trước', 'Refund a deposit or credit'),
    input: paymentTerms.extend({ partyId: id }),
  }),
  'payments/transfer': command({
    ...pays,
    title: msg('Chuyển tiền nội bộ', 'Transfer between own accounts'),
    input: paymentTerms.extend({ account: code, toAccount: code }),
  }),
  'payments/recordCreditNote': command({
    ...pays,
    title: msg('Ghi giảm trừ của nhà cung cấp', 'Record a supplier’s credit note'),
    /** `moveIds` are the returned receipt lines that it is for. */
    input: paymentTerms.omit({ account: true }).extend({
      partyId: id,
      vat: writes(money, paymentFields.amount).optional(),
      moveIds: z.array(id).max(MAX_LINES).optional(),
    }),
  }),
  'payments/reverse': command({ ...pays, title: msg('Hủy phiếu thu chi', 'Reverse a payment'), input: withReason }),
  'staffDebts/list': query({
    ...shared,
    title: msg('Đề nghị đã duyệt', 'Approved requests'),
    input: listInput.extend({
      unpaid: z.boolean().optional(),
      billable: z.boolean().optional(),
      requestId: id.optional(),
    }),
    output: pageOf(staffDebt),
  }),
  'staffDebts/get': query({ ...shared, title: staffDebtLabel, input: byId, output: staffDebt }),
  'staffDebts/pay': command({
    ...pays,
    title: msg('Chi tiền theo đề nghị', 'Pay an approved request'),
    input: paymentTerms.extend({ id }),
  }),
  'staffDebts/close': command({
    title: msg('Đóng phần chưa chi', 'Close a request’s unspent part'),
    access,
    input: byId,
    output: staffDebt,
  }),
};

const budgets = {
  'budgets/list': query({
    ...shared,
    title: msg('Các bản ngân sách', 'Budgets'),
    input: listInput.extend({ period: month.optional(), category: code.optional() }),
    output: pageOf(budget),
  }),
  'budgets/get': query({ ...shared, title: budgetLabel, input: byId, output: budget }),
  'budgets/ofMonth': query({
    ...shared,
    title: msg('Ngân sách và thực chi trong tháng', 'A month’s budgets and spending'),
    input: z.object({ period: month }),
    output: z.object({ lines: z.array(budgetLine) }),
  }),
  'budgets/effectOf': query({
    ...shared,
    title: msg('Ảnh hưởng của một yêu cầu đến ngân sách', 'What approving a request would do to its budget'),
    input: z.object({ approvalId: id }),
    /** Null unless it is pending and about spending. */
    output: z.object({ effect: budgetEffect.nullable() }),
  }),
  'budgets/submit': command({
    title: msg('Gửi duyệt ngân sách', 'Submit a budget'),
    access,
    input: budgetDraft,
    output: budget,
  }),
  'budgets/withdraw': command({
    title: msg('Rút lại ngân sách', 'Withdraw a budget'),
    access,
    input: byId,
    output: budget,
  }),
};

export const financeContract = { ...invoices, ...payments, ...budgets };
