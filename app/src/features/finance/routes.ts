import { msg } from '@erp/domain/core/text';
import type { Bucket } from '@erp/domain/finance/aging';
import type { DebtKind } from '@erp/domain/finance/debts';
import { route } from '../../kit/routes';

export type InvoiceView = 'all' | 'unpaid' | 'overdue' | 'pending' | 'draft' | Bucket;

type OfParty = { kind?: DebtKind; partyId?: string };

/** An address can hold any text where a kind should be. */
export const kindIn = ({ kind }: { kind?: string }): DebtKind => (kind === 'payable' ? kind : 'receivable');

export const financeRoutes = {
  invoices: route<OfParty & { view?: InvoiceView; asOf?: string }>('Invoices', 'invoices'),
  newInvoice: route<OfParty & { voucherId?: string; requestId?: string }>('NewInvoice', 'invoices/new'),
  openingDebt: route<OfParty>('OpeningDebt', 'invoices/opening'),
  invoice: route<{ id: string }>('Invoice', 'invoices/:id'),
  editInvoice: route<{ id: string }>('EditInvoice', 'invoices/:id/edit'),
  matchReceipts: route<{ id: string }>('MatchReceipts', 'invoices/:id/receipts'),
  unbilled: route('UnbilledReceipts', 'finance/unbilled'),
  payments: route<OfParty & { view?: 'all' | 'in' | 'out' | 'unused' }>('Payments', 'payments'),
  newPayment: route<OfParty & { invoiceId?: string }>('NewPayment', 'payments/new'),
  refund: route<{ partyId: string }>('Refund', 'payments/refund/:partyId'),
  transfer: route('MoneyTransfer', 'payments/new-transfer'),
  creditNote: route<{ partyId?: string; moveId?: string }>('SupplierCredit', 'payments/new-credit-note'),
  payment: route<{ id: string }>('Payment', 'payments/:id'),
  staffDebts: route<{ view?: 'unpaid' | 'all' }>('StaffDebts', 'finance/requests'),
  staffDebt: route<{ id: string }>('StaffDebt', 'finance/requests/:id'),
  payStaff: route<{ id: string }>('PayStaff', 'finance/requests/:id/pay'),
  budgets: route<{ period?: string }>('Budgets', 'budgets'),
  newBudget: route<{ period?: string; category?: string }>('NewBudget', 'budgets/new'),
  budget: route<{ id: string }>('Budget', 'budgets/:id'),
};

export const financeWords = {
  invoices: msg('Hóa đơn', 'Invoices'),
  payments: msg('Thu chi', 'Payments'),
  budgets: msg('Ngân sách', 'Budgets'),
  newBudget: msg('Lập ngân sách', 'Set a budget'),
  toPay: msg('Đề nghị chờ chi', 'Requests to pay'),
  transfer: msg('Chuyển tiền nội bộ', 'Transfer between accounts'),
  creditNote: msg('Giảm trừ của nhà cung cấp', 'Supplier’s credit note'),
  refund: msg('Hoàn tiền', 'Refund'),
  credits: msg('Trả trước và giảm trừ', 'Deposits and credits'),
  overdue: msg('Quá hạn', 'Overdue'),
  paid: msg('Đã thanh toán', 'Paid'),
  left: msg('Còn phải thanh toán', 'Left to pay'),
  approval: msg('Phê duyệt', 'Approval'),
  withdraw: msg('Rút lại', 'Withdraw'),
  submit: msg('Gửi duyệt', 'Submit for approval'),
};

export const payLabels = { receivable: msg('Thu tiền', 'Receive payment'), payable: msg('Trả tiền', 'Pay supplier') };
export const newInvoiceLabels = {
  receivable: msg('Lập hóa đơn bán', 'New sales invoice'),
  payable: msg('Nhập hóa đơn mua', 'New bill'),
};
export const openingLabels = {
  receivable: msg('Khách hàng nợ đầu kỳ', 'Opening debt of a customer'),
  payable: msg('Nợ nhà cung cấp đầu kỳ', 'Opening debt to a supplier'),
};
