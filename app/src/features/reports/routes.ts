import type { Period } from '@erp/domain/core/dates';
import { msg } from '@erp/domain/core/text';
import type { Span } from '@erp/domain/reports/periods';
import { route } from '../../kit/routes';

type Dates = Partial<Period>;

export const reportRoutes = {
  dashboard: route<Dates & { by?: Span }>('Finance', 'finance'),
  profitAndLoss: route<Dates>('ProfitAndLoss', 'finance/profit-and-loss'),
  aging: route<{ asOf?: string }>('Aging', 'finance/aging'),
  cash: route('Cash', 'finance/cash'),
  statement: route<Dates & { partyId: string }>('Statement', 'finance/statements/:partyId'),
  books: route('Books', 'books'),
  trialBalance: route<Dates>('TrialBalance', 'books/trial-balance'),
  balanceSheet: route<{ asOf?: string }>('BalanceSheet', 'books/balance-sheet'),
  vat: route<Dates>('VatSummary', 'books/vat'),
  booksAgree: route('BooksAgree', 'books/agree'),
};

export const reportWords = {
  dashboard: msg('Tổng quan tài chính', 'Finance dashboard'),
  profitAndLoss: msg('Lãi lỗ', 'Profit and loss'),
  books: msg('Sổ sách và báo cáo', 'Books and reports'),
  cash: msg('Tiền hiện có', 'Cash on hand'),
  sharePdf: msg('Xuất PDF', 'Export PDF'),
};
