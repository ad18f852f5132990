import { operationOf, type Input, type ListName, type QueryName } from '@erp/domain/contract';
import { debtKinds } from '@erp/domain/finance/debts';
import { msg, type Text } from '@erp/domain/core/text';
import { unlessWithheld } from '../../../kernel/documents/many-records';
import type { Reader } from '../../../kernel/handlers';
import { layouts } from './layouts';
import { idOf, pagesOf, type Pages } from './read-pages';
import type { Layout } from './table';

/** The workbooks that are made from the answers of one query. */
export interface Source {
  query: QueryName;
  tables: { title: Text; layout: Layout }[];
  /** The key under which each record has the name of its parent. */
  parentKey?: string;
}

/** One walk through a list. */
export interface Part extends Source {
  pages(reader: Reader, onWithheld: () => void): Pages;
  /** Each row's own record, for what its list leaves out. */
  details?: Source;
}

const usualTable = (query: QueryName, title = operationOf(query).title) => ({ title, layout: layouts[query] ?? {} });

const listed = (query: ListName, inputs: object[] = [{}]): Part => ({
  query,
  tables: [usualTable(query)],
  async *pages(reader, onWithheld) {
    for (const input of inputs) {
      try {
        yield* pagesOf(reader, query, input);
      } catch (error) {
        unlessWithheld(error);
        onWithheld();
      }
    }
  },
});

const withArchived = (query: ListName) => listed(query, [{}, { archived: true }]);

const idsOf = (part: Part): Part => ({ ...part, tables: [] });

const everyId = (of: Input<'exports/recordIds'>['of']) => idsOf(listed('exports/recordIds', [{ of }]));

const detailed = (part: Part, query: QueryName, ...tables: Part['tables']): Part => ({
  ...part,
  details: { query, tables },
});

/** A list that is read once for each of its parents. */
const under = (parents: Part, query: ListName, filter: string, naming?: { from: string; as: string }): Part => ({
  query,
  tables: [usualTable(query)],
  parentKey: naming?.as,
  async *pages(reader, onWithheld) {
    for await (const page of parents.pages(reader, onWithheld)) {
      for (const parent of page as Record<string, unknown>[]) {
        for await (const rows of listed(query, [{ [filter]: idOf(parent) }]).pages(reader, onWithheld))
          yield naming ? rows.map((row) => ({ ...(row as object), [naming.as]: parent[naming.from] })) : rows;
      }
    }
  },
});

const linesOf = (lines: string, title: Text, lead: string[], more: Layout = {}) => ({
  title,
  layout: {
    ...more,
    lines,
    lead: [...lead, ...['sku', 'itemName', 'unit'].map((key) => `${lines}.${key}`)],
    only: true as const,
  },
});

const invoices = listed(
  'invoices/list',
  debtKinds.map((kind) => ({ kind })),
);
const orders = listed('orders/list');
const shipments = listed('shipments/list', [{ from: '1900-01-01', to: '2199-12-31' }]);
const vouchers = listed('vouchers/list');
const people = listed('users/list', [{ active: true }, { active: false }]);
const lines = withArchived('productionLines/list');
const productionOrders = listed('productionOrders/list');
const invoiceNames = ['kind', 'partyName', 'series', 'number'];

/** All of a company's business records. Sign-ins, push tokens, face data and people's own inboxes are not among them. */
export const allParts: Part[] = [
  ...(
    [
      'items/list',
      'customers/list',
      'suppliers/list',
      'discountPolicies/list',
      'expenseCategories/list',
      'sites/list',
    ] as const
  ).map(withArchived),
  ...(
    [
      'warehouses/list',
      'locations/list',
      'exports/stockLots',
      'opportunities/list',
      'appointments/list',
      'payments/list',
      'staffDebts/list',
      'budgets/list',
      'accounts/list',
      'journal/list',
      'lockDates/list',
      'roles/list',
      'audit/list',
    ] as const
  ).map((query) => listed(query)),
  people,
  lines,

  detailed(idsOf(withArchived('boms/list')), 'boms/get', usualTable('boms/get', operationOf('boms/list').title)),
  detailed(
    vouchers,
    'vouchers/get',
    linesOf('lines', msg('Chi tiết phiếu kho', 'Stock moves'), ['number', 'date', 'purpose', 'note', 'person'], {
      omit: ['lines.keptQty'],
    }),
  ),
  detailed(
    orders,
    'orders/get',
    linesOf(
      'lines',
      msg('Chi tiết đơn hàng', 'Order lines'),
      ['number', 'date', 'customerName', 'policyName', 'cancelReason'],
      { omit: ['lines.lineNo'] },
    ),
  ),
  detailed(
    shipments,
    'shipments/get',
    linesOf('lines', msg('Chi tiết giao trả hàng', 'Delivery and return lines'), [
      'number',
      'date',
      'type',
      'orderNumber',
      'customerName',
      'note',
    ]),
  ),
  detailed(
    invoices,
    'invoices/get',
    linesOf('lines', msg('Chi tiết hóa đơn', 'Invoice lines'), invoiceNames),
    linesOf('receipts', msg('Phiếu nhập theo hóa đơn', 'Billed receipts'), invoiceNames),
    linesOf('settlements', msg('Thanh toán theo hóa đơn', 'Payments by invoice'), invoiceNames),
  ),
  detailed(
    productionOrders,
    'productionOrders/get',
    linesOf('materials', msg('Vật tư theo lệnh sản xuất', 'Production materials'), ['number', 'note'], {
      omit: ['materials.lots', 'materials.available'],
    }),
  ),
  under(productionOrders, 'productionOrders/entries', 'orderId', { from: 'number', as: 'number' }),
  under(lines, 'productionLines/history', 'lineId', { from: 'name', as: 'lineName' }),
  under(people, 'attendance/list', 'userId'),
  detailed(everyId('requests'), 'requests/get', usualTable('requests/list', msg('Yêu cầu', 'Requests'))),
  detailed(everyId('approvals'), 'approvals/get', {
    title: msg('Phê duyệt', 'Approvals'),
    layout: { omit: ['subject', 'facts', 'consequences', 'attachments', 'history'] },
  }),
  detailed(
    everyId('shifts'),
    'shifts/get',
    { title: msg('Ca làm việc', 'Shifts'), layout: { lead: ['userName'], omit: ['punches', 'corrections'] } },
    linesOf('corrections', msg('Sửa ca làm việc', 'Shift corrections'), ['userName', 'date']),
  ),
];
