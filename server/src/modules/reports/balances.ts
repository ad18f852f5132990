import { addDays, type Period } from '@erp/domain/core/dates';
import { sumMoney } from '@erp/domain/core/numbers';
import type { AccountKind } from '@erp/domain/ledger/accounts';
import { upTo } from '@erp/domain/reports/periods';
import type { Ctx } from '../../kernel/context';
import type { UseCase } from '../../kernel/handlers';
import { INVOICED } from '../finance/invoice-lines';
import { accountsOf } from '../ledger/accounts';
import { totalsBy, totalsOf, type Totals } from '../ledger/totals';

const chartOf = (ctx: Ctx) => accountsOf(ctx).orderBy('code').execute();

async function balancesAt(ctx: Ctx, asOf: string) {
  const [chart, totals] = await Promise.all([chartOf(ctx), totalsOf(ctx, upTo(asOf))]);
  function section(side: 'net' | 'netCredit', ...kinds: AccountKind[]) {
    const accounts = chart
      .filter((account) => kinds.includes(account.kind))
      .map((account) => ({ ...account, balance: totals[side]({ account: account.key }) }));
    return { accounts, total: sumMoney(accounts.map((account) => account.balance)) };
  }
  return section;
}

export const cash: UseCase<'finance/cash'> = async (ctx, { asOf = ctx.today }) =>
  (await balancesAt(ctx, asOf))('net', 'money');

export const balanceSheet: UseCase<'finance/balanceSheet'> = async (ctx, { asOf }) => {
  const section = await balancesAt(ctx, asOf);
  const profit = section('netCredit', 'revenue', 'cogs', 'opex').total;
  const capital = section('netCredit', 'equity');
  return {
    assets: section('net', 'money', 'asset'),
    liabilities: section('netCredit', 'liability'),
    equity: { ...capital, total: capital.total + profit },
    profit,
  };
};

export const trialBalance: UseCase<'finance/trialBalance'> = async (ctx, period) => {
  const [chart, before, during] = await Promise.all([
    chartOf(ctx),
    totalsOf(ctx, upTo(addDays(period.from, -1))),
    totalsOf(ctx, period),
  ]);
  const accounts = chart.map((named) => {
    const account = { account: named.key };
    const opening = before.net(account);
    const turnover = { debit: during.side('debit', account), credit: during.side('credit', account) };
    return { ...named, opening, ...turnover, closing: opening + during.net(account) };
  });
  return { accounts, debit: during.side('debit'), credit: during.side('credit') };
};

/** Counts invoices and credit notes only, so that paying the tax by a manual entry does not change what was charged. */
function vatOf({ from, to }: Period, totals: Totals) {
  const outputVat = totals.netCredit({ account: 'outputVat', ...INVOICED });
  const inputVat = totals.net({ account: 'inputVat', ...INVOICED });
  const sales = totals.net({ account: 'receivable', ...INVOICED }) - outputVat;
  const purchases = totals.netCredit({ account: 'payable', ...INVOICED }) - inputVat;
  return { from, to, sales, outputVat, purchases, inputVat, vatDue: outputVat - inputVat };
}

export const vatSummary: UseCase<'finance/vatSummary'> = async (ctx, input) => {
  const { whole, slices } = await totalsBy(ctx, input, 'month');
  return { ...vatOf(input, whole), months: slices.map(({ period, totals }) => vatOf(period, totals)) };
};
