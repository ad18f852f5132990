import { standardAccounts, standardCategories } from '@erp/domain/ledger/accounts';
import type { Ctx } from '../../kernel/context';
import { insertRows, newId } from '../../kernel/db/rows';

export async function openBooks(ctx: Ctx): Promise<void> {
  const accounts = Object.entries(standardAccounts).map(([key, account]) => ({
    ...account,
    key,
    name: account.name.en,
  }));
  const categories = Object.entries(standardCategories).map(([code, name]) => ({ id: newId(), code, name: name.en }));
  await Promise.all([insertRows(ctx.db, 'accounts', accounts), insertRows(ctx.db, 'expenseCategories', categories)]);
}
