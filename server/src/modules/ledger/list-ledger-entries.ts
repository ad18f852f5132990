import { viewSigns } from '@erp/domain/ledger/journal';
import { ALL_TIME } from '@erp/domain/reports/periods';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import type { UseCase } from '../../kernel/handlers';
import { lineCategoryName, partyNameOn } from './read-journal';

export const lineOrder = ['journalLines.date', 'journalLines.entryId', 'journalLines.lineNo'] as const;

/** Journal lines with the document that posted each. The lateral join makes a page look up only its own entries. */
export const postedLines = (ctx: CompanyCtx, { from = ALL_TIME.from, to = ALL_TIME.to }) =>
  ctx.db
    .selectFrom('journalLines')
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('journalEntries')
          .selectAll()
          .whereRef('id', '=', 'journalLines.entryId')
          .limit(sql.lit(1))
          .as('entry'),
      (join) => join.onTrue(),
    )
    .select([...lineOrder, 'amount', 'sourceType', 'sourceId', 'reference', 'memo'])
    .select(sql<string>`entry_id || '/' || line_no`.as('id'))
    .where('journalLines.date', '>=', from)
    .where('journalLines.date', '<=', to);

const counterparty = sql<string | null>`coalesce(
  (select ${partyNameOn('other')} from journal_lines other where other.entry_id = entry.id order by party_id limit 1),
  (select ${partyNameOn('stockVouchers')} from stock_vouchers where id = entry.source_id))`;

export const listLedgerEntries: UseCase<'ledgerEntries/list'> = async (ctx, { account, category, ...input }) => {
  const lines = postedLines(ctx, input)
    .select([counterparty.as('partyName'), lineCategoryName.as('categoryName')])
    .where((eb) => eb.and({ view: account, category }));
  const { rows, nextCursor } = await pageOfRows(lines, input, { by: lineOrder, descending: true });
  return { rows: rows.map((row) => ({ ...row, account, amount: row.amount * viewSigns[account] })), nextCursor };
};
