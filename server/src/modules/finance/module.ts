import type { financeContract } from '@erp/domain/finance/contract';
import { withMany } from '../../kernel/documents/many-records';
import { batchOfOne, type ServerModule } from '../../kernel/handlers';
import { budgetEffect } from './budget-effect';
import { reverseInvoice, setLegalNumber } from './correct-invoice';
import { recordSupplierCredit } from './credit-notes';
import { saveOpeningDebts } from './opening-debts';
import { matchReceipts } from './post-bill';
import { budgetsOfMonth, getBudget, listBudgets } from './read-budgets';
import { getInvoice, invoicesWithLines, listInvoices } from './read-invoices';
import { getPayment, listPayments } from './read-payments';
import { payFromCredit, recordPayment } from './record-payment';
import { refund, transfer } from './refund-and-transfer';
import { reversePayment } from './reverse-payment';
import { discardInvoice, saveInvoice, submitInvoice, withdrawInvoice } from './save-invoice';
import { closeStaffDebt, getStaffDebt, listStaffDebts, payStaffDebt } from './staff-debts';
import { submitBudget, withdrawBudget } from './submit-budget';
import { listUnbilledReceipts } from './unbilled-receipts';
import { vietQr } from './viet-qr';

export const finance: ServerModule<typeof financeContract> = {
  handlers: {
    'invoices/list': listInvoices,
    'invoices/get': withMany<'invoices/get'>(getInvoice, invoicesWithLines),
    'invoices/save': saveInvoice,
    'invoices/submit': submitInvoice,
    'invoices/withdraw': withdrawInvoice,
    'invoices/discard': discardInvoice,
    'invoices/reverse': reverseInvoice,
    'invoices/saveOpening': batchOfOne<'invoices/saveOpening'>(saveOpeningDebts),
    'invoices/matchReceipts': matchReceipts,
    'invoices/setLegalNumber': setLegalNumber,
    'invoices/useCredit': payFromCredit,
    'invoices/vietQr': vietQr,
    'unbilledReceipts/list': listUnbilledReceipts,
    'payments/list': listPayments,
    'payments/get': getPayment,
    'payments/record': recordPayment,
    'payments/refund': refund,
    'payments/transfer': transfer,
    'payments/recordCreditNote': recordSupplierCredit,
    'payments/reverse': reversePayment,
    'staffDebts/list': listStaffDebts,
    'staffDebts/get': getStaffDebt,
    'staffDebts/pay': payStaffDebt,
    'staffDebts/close': closeStaffDebt,
    'budgets/list': listBudgets,
    'budgets/get': getBudget,
    'budgets/ofMonth': budgetsOfMonth,
    'budgets/effectOf': budgetEffect,
    'budgets/submit': submitBudget,
    'budgets/withdraw': withdrawBudget,
  },
};
