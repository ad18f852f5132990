import type { Input } from '@erp/domain/contract';
import { groupBy } from '@erp/domain/core/collections';
import { addDays } from '@erp/domain/core/dates';
import { percentOf, sumMoney } from '@erp/domain/core/numbers';
import type { DebtKind } from '@erp/domain/finance/debts';
import type { Demo } from './demo';

/** How many days after the due date each customer pays, in the order that they were added. */
const daysLate = [-6, 4, -3, 0, 45, -8, 12, 110];

const runningCosts = [
  { code: 'NCC-KCN', name: 'Ban quản lý KCN Hòa Phú', category: 'rent', least: 220, most: 220 },
  { code: 'NCC-DIEN', name: 'Công ty Điện nước Cao Nguyên', category: 'utilities', least: 105, most: 145 },
  { code: 'NCC-VANTAI', name: 'Vận tải Tây Nguyên Xanh', category: 'transport', least: 110, most: 175 },
];

async function enterBill({ staff, random, date, daysAgo }: Demo, net: number, bill: Input<'invoices/submit'>) {
  const vat = percentOf(net, 10);
  const paper = { series: `C${date.slice(2, 4)}TAA`, number: String(2000 - daysAgo * 10 + random.between(0, 9)) };
  const { approvalId } = await staff.accountant.call('invoices/submit', {
    kind: 'payable',
    ...paper,
    date,
    amount: net + vat,
    vat,
    ...bill,
  });
  if (approvalId && (daysAgo > 6 || bill.category))
    await staff.executive.call('approvals/decide', { id: approvalId, decision: 'approved' });
}

export async function billPurchases(demo: Demo) {
  const { rows } = await demo.staff.accountant.call('unbilledReceipts/list', { returned: false, limit: 200 });
  const bySupplier = [...groupBy(rows, (line) => line.partyId)];
  // The last week's paperwork is still arriving.
  for (const [partyId, lines] of demo.daysAgo < 7 ? bySupplier.slice(0, 1) : bySupplier) {
    const value = sumMoney(lines.map((line) => line.value ?? 0));
    const net = demo.random.chance(0.2) ? percentOf(value, demo.random.pick([99, 101, 102])) : value;
    if (partyId && net) await enterBill(demo, net, { partyId, receipts: lines.map(({ moveId }) => ({ moveId })) });
  }
}

export async function billRunningCosts(demo: Demo) {
  for (const { code, name, category, least, most } of runningCosts) {
    const supplier = demo.suppliers.get(code) ?? (await demo.staff.accountant.call('suppliers/save', { code, name }));
    demo.suppliers.set(code, supplier);
    await enterBill(demo, demo.random.between(least, most) * 100_000, {
      partyId: supplier.id,
      category,
      dueDate: addDays(demo.date, 10),
    });
  }
}

export async function collectAndPay({ staff: { accountant }, customers, date }: Demo, kind: DebtKind) {
  const { rows } = await accountant.call('invoices/list', { kind, unpaidAt: date, limit: 200 });
  const lateness = (partyId: string) => daysLate[customers.findIndex(({ id }) => id === partyId)] ?? 2;
  const ripe = rows.filter(({ dueDate, partyId }) => addDays(dueDate, lateness(partyId)) <= date);
  for (const [partyId, invoices] of groupBy(ripe, (invoice) => invoice.partyId)) {
    const allocations = invoices.map(({ id, unpaid = 0 }) => ({ invoiceId: id, amount: unpaid }));
    await accountant.call('payments/record', {
      partyId,
      allocations,
      amount: sumMoney(allocations.map(({ amount }) => amount)),
    });
  }
}

export async function payStaff({ staff: { accountant } }: Demo) {
  for (const { id, type, unpaid = 0 } of (await accountant.call('staffDebts/list', { unpaid: true })).rows)
    await accountant.call('staffDebts/pay', { id, amount: unpaid, account: type === 'expense' ? 'cash' : 'bank' });
}
