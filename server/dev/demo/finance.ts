import { addDays, monthOf, weekday } from '@erp/domain/core/dates';
import { billPurchases, billRunningCosts, collectAndPay, payStaff } from './bills-and-payments';
import type { Demo, DemoPart } from './demo';

const MILLION = 1_000_000;
const BANK_BIN = '970436';

const budgets = { marketing: 30, travel: 12, maintenance: 20, supplies: 10, transport: 16, utilities: 15 };

async function setBudgets({ staff, date, daysAgo }: Demo) {
  if (daysAgo > 62) return;
  for (const [category, millions] of Object.entries(budgets)) {
    const budget = { category, period: date.slice(0, 7), amount: millions * MILLION };
    const { approvalId } = await staff.accountant.call('budgets/submit', budget);
    await staff.chiefAccountant.call('approvals/decide', { id: approvalId, decision: 'approved' });
  }
}

async function postMonthEnd({ staff, random, date: today }: Demo) {
  const date = monthOf(today, -1).to;
  const month = `tháng ${Number(date.slice(5, 7))}`;
  const post = (memo: string, category: string, account: string, amount: number) =>
    staff.executive.call('journal/post', {
      date,
      memo: `${memo} ${month}`,
      lines: [
        { account: 'opex', category, debit: amount },
        { account, credit: amount },
      ],
    });
  await post('Lương và bảo hiểm', 'wages', 'bank', random.between(960, 1040) * 100_000);
  await post('Khấu hao máy rang', 'depreciation', 'depreciation', 9 * MILLION);
  await staff.accountant.call('payments/transfer', { account: 'bank', toAccount: 'cash', amount: 10 * MILLION });
  await staff.chiefAccountant.call('lockDates/set', { lockDate: monthOf(today, -2).to });
}

export const financeDemo: DemoPart = {
  async setUp({ staff: { chiefAccountant }, customers, date: firstDay }) {
    const date = addDays(firstDay, -1);
    await chiefAccountant.call('accounts/save', { key: 'bank', bankBin: BANK_BIN, bankNumber: '0000000000' });
    for (const [account, millions] of Object.entries({ cash: 60, bank: 2400, fixedAssets: 1080, loans: 600 }))
      await chiefAccountant.call('journal/postOpening', { account, amount: millions * MILLION, date });
    for (const [index, { id: partyId }] of customers.slice(0, 7).entries()) {
      const debt = {
        series: 'C26TBM',
        number: String(301 + index),
        date: addDays(date, -index * 4),
        amount: (42 + index * 9) * MILLION,
      };
      await chiefAccountant.call('invoices/saveOpening', { kind: 'receivable', partyId, ...debt });
    }
  },

  async workDay(demo) {
    const { date, daysAgo, staff } = demo;
    const day = Number(date.slice(8));
    const isFirstWorkDayFrom = (first: number) => day === first || (day === first + 1 && weekday(date) === 1);
    demo.at('16:20');
    if (isFirstWorkDayFrom(1)) {
      await setBudgets(demo);
      if (date > monthOf(addDays(date, daysAgo), -6).to) await postMonthEnd(demo);
    }
    if (isFirstWorkDayFrom(2)) await billRunningCosts(demo);
    if (weekday(date) === 3) await billPurchases(demo);
    if (weekday(date) === 2) await collectAndPay(demo, 'receivable');
    if (weekday(date) === 4) await collectAndPay(demo, 'payable');
    if (weekday(date) === 5 && daysAgo > 3) await payStaff(demo);
    if (!daysAgo) {
      const period = monthOf(date, 1).from.slice(0, 7);
      await staff.accountant.call('budgets/submit', {
        category: 'marketing',
        period,
        amount: 65 * MILLION,
        note: 'Thêm gian hàng hội chợ',
      });
    }
  },
};
