import { isQueryName, operationOf, type ListName, type QueryName } from '../contract';
import { schemaAt } from '../core/schema-walk';

const reports: readonly QueryName[] = [
  'finance/flows',
  'finance/cash',
  'finance/aging',
  'finance/profitAndLoss',
  'finance/trialBalance',
  'finance/balanceSheet',
  'finance/vatSummary',
  'finance/booksAgree',
  'budgets/ofMonth',
  'production/scrap',
  'productionLines/downtime',
  'lots/trace',
];

export const isListName = (name: string): name is ListName =>
  isQueryName(name) && ['rows', 'nextCursor'].every((key) => schemaAt(operationOf(name).output, [key]));

/** Every list, and the reports. */
export const isExportable = (name: string): name is QueryName =>
  name !== 'exports/recordIds' && (isListName(name) || reports.some((report) => report === name));
