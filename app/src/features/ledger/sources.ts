import { categoryLabel } from '@erp/domain/ledger/categories';
import { standardName } from '@erp/domain/setup/standard-names';
import type { Source } from '../../kit/picker';

export const categorySource: Source<'expenseCategories/list'> = {
  list: 'expenseCategories/list',
  keyOf: (category) => category.code,
  columns: [{ as: 'title', label: categoryLabel, value: (category) => standardName(category.name) }],
};
