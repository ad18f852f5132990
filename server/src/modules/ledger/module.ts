import type { ledgerContract } from '@erp/domain/ledger/contract';
import type { ServerModule } from '../../kernel/handlers';
import { listCategories, saveCategory } from './categories';

export const ledger: ServerModule<typeof ledgerContract> = {
  handlers: {
    'expenseCategories/list': listCategories,
    'expenseCategories/save': saveCategory,
  },
};
