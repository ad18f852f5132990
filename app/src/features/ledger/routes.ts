import type { Period } from '@erp/domain/core/dates';
import { msg } from '@erp/domain/core/text';
import type { LedgerView } from '@erp/domain/ledger/journal';
import { route } from '../../kit/routes';

export const ledgerRoutes = {
  documents: route<Partial<Period> & { account: LedgerView; category?: string }>(
    'LedgerEntries',
    'finance/documents/:account',
  ),
  journal: route<Partial<Period> & { account?: string; view?: string }>('Journal', 'journal'),
  newEntry: route('NewEntry', 'journal/new'),
  entry: route<{ id: string }>('Entry', 'journal/:id'),
  opening: route('OpeningBalances', 'books/opening'),
  lock: route('LockDate', 'books/lock'),
  categories: route('ExpenseCategories', 'books/categories'),
  accounts: route('Accounts', 'books/accounts'),
  account: route<{ account?: string }>('Account', 'books/accounts/edit'),
};

export const ledgerWords = {
  debit: msg('Nợ', 'Debit'),
  credit: msg('Có', 'Credit'),
  newEntry: msg('Ghi bút toán', 'New entry'),
  opening: msg('Số dư đầu kỳ', 'Opening balances'),
  lock: msg('Khóa sổ', 'Close a month'),
  accounts: msg('Tài khoản và ngân hàng', 'Accounts and banks'),
  memo: msg('Diễn giải', 'Description'),
  document: msg('Chứng từ', 'Document'),
  amount: msg('Số tiền', 'Amount'),
  reason: msg('Lý do', 'Reason'),
  reversed: msg('Đã hủy', 'Reversed'),
  enteredBy: msg('Người ghi', 'Entered by'),
};
