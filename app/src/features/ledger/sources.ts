import { accountLabel } from '@erp/domain/ledger/accounts';
import { categoryLabel } from '@erp/domain/ledger/categories';
import { standardName } from '@erp/domain/setup/standard-names';
import type { Source } from '../../kit/picker';
import { joined } from '../../ui/language';

export const categorySource: Source<'expenseCategories/list'> = {
  list: 'expenseCategories/list',
  keyOf: (category) => category.code,
  columns: [{ as: 'title', label: categoryLabel, value: (category) => standardName(category.name) }],
};

export const accountTitle = ({ code, name }: { code: string; name: string }) => joined(code, standardName(name));

export const accountSource: Source<'accounts/list'> = {
  list: 'accounts/list',
  keyOf: (account) => account.key,
  columns: [
    { as: 'title', label: accountLabel, value: accountTitle },
    { as: 'detail', label: '', value: (account) => account.bankNumber },
  ],
};

export const moneyAccountSource: typeof accountSource = { ...accountSource, input: { kind: 'money' } };
export const manualAccountSource: typeof accountSource = { ...accountSource, input: { takesManualEntries: true } };
