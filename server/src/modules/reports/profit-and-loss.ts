import type { Period } from '@erp/domain/core/dates';
import { seesFigures } from '@erp/domain/ledger/figures';
import { periodBefore, spanFor } from '@erp/domain/reports/periods';
import type { UseCase } from '../../kernel/handlers';
import { totalsBy, totalsOf, type Totals } from '../ledger/totals';

function earningsOf({ from, to }: Period, totals: Totals) {
  const revenue = totals.netCredit({ kind: 'revenue' });
  const [cogs, opex] = [totals.net({ kind: 'cogs' }), totals.net({ kind: 'opex' })];
  return { from, to, revenue, cogs, grossProfit: revenue - cogs, opex, netProfit: revenue - cogs - opex };
}

export const profitAndLoss: UseCase<'finance/profitAndLoss'> = async (ctx, period) => {
  const before = periodBefore(period);
  const [totals, earlier, named] = await Promise.all([
    totalsOf(ctx, period),
    totalsOf(ctx, before),
    ctx.db.selectFrom('expenseCategories').select(['code', 'name']).orderBy('id').execute(),
  ]);
  const categories = named
    .map(({ code, name }) => {
      const expense = { kind: 'opex', category: code } as const;
      return { code, name, amount: totals.net(expense), previous: earlier.net(expense) };
    })
    .filter(({ amount, previous }) => (amount || previous) && seesFigures(ctx.sees, 'opex'))
    .sort((a, b) => b.amount - a.amount);
  return { ...earningsOf(period, totals), previous: earningsOf(before, earlier), categories };
};

function flowsOf(period: Period, totals: Totals) {
  const earnings = earningsOf(period, totals);
  return {
    ...earnings,
    cost: earnings.cogs + earnings.opex,
    cashIn: totals.net({ kind: 'money', category: 'cash_in' }),
    cashOut: totals.netCredit({ kind: 'money', category: 'cash_out' }),
  };
}

export const flows: UseCase<'finance/flows'> = async (ctx, input) => {
  const by = spanFor(input, input.by);
  const { whole, slices } = await totalsBy(ctx, input, by);
  return { ...flowsOf(input, whole), by, points: slices.map(({ period, totals }) => flowsOf(period, totals)) };
};
