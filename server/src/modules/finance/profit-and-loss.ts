import { sumMoney } from '@erp/domain/core/numbers';
import type { AccountKind } from '@erp/domain/ledger/accounts';
import type { UseCase } from '../../kernel/handlers';
import { totalsOf } from '../ledger/totals';

export const profitAndLoss: UseCase<'finance/profitAndLoss'> = async (ctx, period) => {
  const totals = await totalsOf(ctx, period);
  const debitsOf = (kind: AccountKind) =>
    sumMoney(totals.filter((total) => total.kind === kind).map((total) => total.debit - total.credit));
  const [revenue, cogs, opex] = [-debitsOf('revenue'), debitsOf('cogs'), debitsOf('opex')];
  return { revenue, cogs, grossProfit: revenue - cogs, opex, netProfit: revenue - cogs - opex };
};
