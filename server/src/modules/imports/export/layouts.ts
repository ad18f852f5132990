import type { QueryName, RowOf } from '@erp/domain/contract';
import { stockTotals } from '@erp/domain/inventory/stock-report';
import { msg } from '@erp/domain/core/text';
import { paymentTitle, type PaymentRow } from '@erp/domain/finance/payments';
import { categoryLabel } from '@erp/domain/ledger/categories';
import { productLabel } from '@erp/domain/production/boms';
import { reasonText } from '@erp/domain/production/reasons';
import { profitColumns } from '@erp/domain/reports/profit-and-loss';
import { totalLabels } from '@erp/domain/sales/orders';
import { standardCategoryName, standardName } from '@erp/domain/setup/standard-names';
import { bomSheet } from '../kinds/bom-columns';
import { invoiceSheet } from '../kinds/invoice-columns';
import { itemSheet, notTaxable } from '../kinds/item-columns';
import { headings } from './headings';
import type { Layout } from './table';

const m = {
  reversed: msg('Đã đảo', 'Reversed'),
  in: msg('Thu', 'In'),
  out: msg('Chi', 'Out'),
  signed: msg('Nợ (+), có (−)', 'Debit (+), credit (−)'),
  noLimit: msg('Không giới hạn', 'No limit'),
};

const standardNames = (...paths: string[]) => ({
  words: Object.fromEntries(paths.map((path) => [path, standardName])),
});

const punches: Layout = { omit: ['doubt'] };
const approvals: Layout = { omit: ['subject'] };
const lots: Layout = { lead: ['sku', 'itemName', 'unit', 'warehouseName'] };

/** A list or report that is not here is laid out as its schema is. Those that can be imported have the importer's headings. */
export const layouts: Partial<Record<QueryName, Layout>> = {
  'items/list': {
    lead: ['sku', 'name', 'unit', 'barcode', 'price', 'cost', 'vatRate', 'onHand', 'available', 'minStock', 'tracking'],
    lines: 'packs',
    headings: { name: itemSheet.name.label },
    words: { vatRate: (rate: string | null) => (rate === null ? notTaxable : undefined) },
  },
  'users/list': { lead: ['fullName', 'email', 'roleName', 'managerName', 'siteName'], omit: ['language'] },
  'boms/get': {
    lead: ['sku', 'itemName', 'name', 'lines.sku', 'lines.itemName', 'lines.unit', 'lines'],
    lines: 'lines',
    omit: ['unit', 'componentCount', 'lines.available'],
    headings: {
      sku: bomSheet.product.label,
      itemName: msg('Tên thành phẩm', 'Product name'),
      name: bomSheet.name.label,
      'lines.sku': bomSheet.component.label,
      'lines.itemName': msg('Tên nguyên vật liệu', 'Component name'),
    },
  },
  'invoices/list': {
    lead: ['kind', 'partyName'],
    omit: ['reversed', 'category'],
    headings: { number: invoiceSheet.number.label, amount: invoiceSheet.total.label, date: invoiceSheet.date.label },
    words: { status: (_, { reversed }: RowOf<'invoices/list'>) => (reversed ? m.reversed : undefined) },
  },
  'payments/list': {
    lead: ['number', 'date'],
    omit: ['kind', 'account'],
    words: { type: (_, payment: PaymentRow) => paymentTitle(payment), direction: (way: 'in' | 'out') => m[way] },
  },
  'journal/list': {
    lines: 'lines',
    omit: ['topic', 'amount', 'lines.account'],
    headings: { 'lines.amount': m.signed },
  },
  'statements/lines': { omit: ['kind'] },
  'staffDebts/list': { omit: ['category'] },
  'budgets/list': { omit: ['category'] },
  'budgets/ofMonth': { omit: ['lines.category'] },
  'requests/list': { headings: { category: categoryLabel }, words: { category: standardCategoryName } },
  'accounts/list': standardNames('name'),
  'expenseCategories/list': { ...standardNames('name'), omit: ['code'] },
  'roles/list': {
    words: { name: standardName, approvalLimit: (limit: number | null) => (limit === null ? m.noLimit : undefined) },
  },
  'audit/list': { omit: ['operation'], lines: 'values' },
  'notifications/list': { omit: ['kind'] },
  'approvals/listPending': approvals,
  'approvals/listDecided': approvals,
  'attendance/list': punches,
  'attendance/listReviews': punches,
  'attendance/timesheet': { omit: ['dailyMinutes'] },
  'stock/byLocation': lots,
  'stock/expiring': lots,
  'exports/stockLots': lots,
  'stock/card': { lead: ['date', 'number', 'purpose'] },
  'stock/report': {
    lacks: ({ warehouseId }) => (warehouseId ? Object.keys(stockTotals.shape) : []),
    lead: [
      'sku',
      'itemName',
      'unit',
      'openingQty',
      'openingValue',
      'inQty',
      'inValue',
      'outQty',
      'outValue',
      'closingQty',
    ],
  },
  'orders/list': { lead: ['number', 'date'], headings: totalLabels },
  'sales/report': { lead: ['name', 'qty', 'unit'] },
  'productionOrders/list': { omit: ['tracking'], headings: { dueDate: msg('Hạn hoàn thành', 'Due date') } },
  'production/scrap': {
    headings: { 'byProduct.name': productLabel, 'byLine.name': headings.lineName, 'byReason.name': headings.reason },
    words: { 'byReason.name': (reason: string | null) => (reason ? reasonText(reason) : undefined) },
  },
  'finance/flows': { omit: ['by', 'cost', 'points.cost'] },
  'finance/cash': standardNames('accounts.name'),
  'finance/trialBalance': standardNames('accounts.name'),
  'finance/balanceSheet': standardNames('assets.accounts.name', 'liabilities.accounts.name', 'equity.accounts.name'),
  'finance/profitAndLoss': {
    headings: { 'lines.amount': profitColumns.current, 'lines.previous': profitColumns.previous },
  },
  'me/get': { lead: ['company'], only: true, words: { 'company.currency': String } },
};
