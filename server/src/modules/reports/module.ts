import type { reportsContract } from '@erp/domain/reports/contract';
import type { ServerModule } from '../../kernel/handlers';
import { aging } from './aging';
import { balanceSheet, cash, trialBalance, vatSummary } from './balances';
import { booksAgree } from './books-agree';
import { flows, profitAndLoss } from './profit-and-loss';
import { profitAndLossPdf } from './profit-and-loss-pdf';
import { statementPdf } from './statement-pdf';
import { getStatement, listStatementLines, partyDebt } from './statements';

export const reports: ServerModule<typeof reportsContract> = {
  handlers: {
    'finance/flows': flows,
    'finance/cash': cash,
    'finance/aging': aging,
    'finance/profitAndLoss': profitAndLoss,
    'finance/profitAndLossPdf': profitAndLossPdf,
    'finance/trialBalance': trialBalance,
    'finance/balanceSheet': balanceSheet,
    'finance/vatSummary': vatSummary,
    'finance/booksAgree': booksAgree,
    'finance/debt': partyDebt,
    'statements/get': getStatement,
    'statements/lines': listStatementLines,
    'statements/pdf': statementPdf,
  },
};
