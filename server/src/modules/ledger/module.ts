import type { ledgerContract } from '@erp/domain/ledger/contract';
import type { ServerModule } from '../../kernel/handlers';
import { listAccounts, listBanks, saveAccount } from './accounts';
import { listCategories, saveCategory } from './categories';
import { listLedgerEntries } from './list-ledger-entries';
import { listLockDates, setLockDate } from './lock-dates';
import { postManualEntry, postOpening, reverseManualEntry } from './post-by-hand';
import { getEntry, listJournal } from './read-journal';

export const ledger: ServerModule<typeof ledgerContract> = {
  handlers: {
    'expenseCategories/list': listCategories,
    'expenseCategories/save': saveCategory,
    'accounts/list': listAccounts,
    'accounts/save': saveAccount,
    'banks/list': listBanks,
    'journal/list': listJournal,
    'journal/get': getEntry,
    'journal/post': postManualEntry,
    'journal/postOpening': postOpening,
    'journal/reverse': reverseManualEntry,
    'ledgerEntries/list': listLedgerEntries,
    'lockDates/set': setLockDate,
    'lockDates/list': listLockDates,
  },
};
