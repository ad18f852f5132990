import { contract } from '@erp/domain/contract';
import { manages, worksIn } from '@erp/domain/core/access';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Target from 'lucide-react-native/icons/target';
import { inSlot, screen, type Feature } from '../../kit/routes';
import { financeRoutes as routes, financeWords } from './routes';

const finance = worksIn('finance');

export const financeFeature: Feature = {
  screens: [
    screen(routes.invoices, finance, () => import('./invoices/invoices-screen')),
    screen(routes.newInvoice, finance, () => import('./invoices/new-invoice-screen')),
    screen(routes.openingDebt, manages('finance'), () => import('./invoices/opening-debt-screen')),
    screen(routes.invoice, finance, () => import('./invoices/invoice-screen')),
    screen(routes.editInvoice, finance, () => import('./invoices/edit-invoice-screen')),
    screen(routes.matchReceipts, finance, () => import('./invoices/match-receipts-screen')),
    screen(routes.unbilled, finance, () => import('./invoices/unbilled-screen')),
    screen(routes.payments, finance, () => import('./payments/payments-screen')),
    screen(routes.newPayment, finance, () => import('./payments/new-payment-screen')),
    screen(routes.refund, finance, () => import('./payments/refund-screen')),
    screen(routes.transfer, finance, () => import('./payments/transfer-screen')),
    screen(routes.creditNote, finance, () => import('./payments/credit-note-screen')),
    screen(routes.payment, finance, () => import('./payments/payment-screen')),
    screen(routes.staffDebts, finance, () => import('./staff/staff-debts-screen')),
    screen(routes.staffDebt, finance, () => import('./staff/staff-debt-screen')),
    screen(routes.payStaff, finance, () => import('./staff/pay-staff-screen')),
    screen(routes.budgets, finance, () => import('./budgets/budgets-screen')),
    screen(routes.newBudget, finance, () => import('./budgets/budget-form-screen')),
    screen(routes.budget, finance, () => import('./budgets/budget-screen')),
  ],
  menu: [
    { group: 'finance', label: financeWords.invoices, icon: ReceiptText, to: routes.invoices() },
    { group: 'finance', label: financeWords.payments, icon: ArrowLeftRight, to: routes.payments() },
    { group: 'finance', label: financeWords.budgets, icon: Target, to: routes.budgets() },
    { group: 'accounting', label: financeWords.toPay, icon: HandCoins, to: routes.staffDebts() },
    { group: 'accounting', label: contract['unbilledReceipts/list'].title, icon: PackageOpen, to: routes.unbilled() },
  ],
  slots: [
    inSlot('approval', 10, finance, () => import('./budgets/budget-beside-approval')),
    inSlot('request', 10, finance, () => import('./staff/request-payment')),
  ],
  records: { invoice: routes.invoice, payment: routes.payment, budget: routes.budget },
};
