import type { Input } from '@erp/domain/contract';
import { groupBy, indexById } from '@erp/domain/core/collections';
import { sumMoney } from '@erp/domain/core/numbers';
import { found } from '@erp/domain/core/refusal';
import { entryLabel, topicOf, type Entry } from '@erp/domain/ledger/journal';
import { ALL_TIME } from '@erp/domain/reports/periods';
import { sql, type AliasableExpression } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import { indexedSearch } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';

/** The customer, supplier or member of staff on a line. */
export const partyNameOn = (line: string) => sql<string | null>`coalesce(
  (select name from parties where id = ${sql.ref(`${line}.partyId`)}),
  (select full_name from users where id = ${sql.ref(`${line}.partyId`)}))`;

export const lineCategoryName = sql<string | null>`(
  select name from expense_categories where code = journal_lines.category and journal_lines.account = 'opex')`;

/** In the order of the ids. */
async function entriesOf(ctx: Ctx, ids: string[]): Promise<Entry[]> {
  const [entries, allLines] = await Promise.all([
    ctx.db
      .selectFrom('journalEntries as entry')
      .selectAll()
      .select([
        sql<string>`(select full_name from users where id = entry.user_id)`.as('userName'),
        sql<string | null>`(select id from journal_entries where reverses_id = entry.id)`.as('reversedById'),
      ])
      .where('id', '=', anyOf(ids))
      .execute(),
    ctx.db
      .selectFrom('journalLines')
      .select([
        'entryId',
        'lineNo',
        'account',
        'amount',
        sql<string>`(select code from accounts where key = account)`.as('accountCode'),
        sql<string>`(select name from accounts where key = account)`.as('accountName'),
        lineCategoryName.as('categoryName'),
        partyNameOn('journalLines').as('partyName'),
      ])
      .where('entryId', '=', anyOf(ids))
      .execute(),
  ]);
  // As posted. Debits first would give away the sign of a hidden amount.
  const inOrder = allLines.sort((a, b) => a.lineNo - b.lineNo);
  const linesOf = groupBy(inOrder, (line) => line.entryId);
  const byId = indexById(entries);
  return ids
    .flatMap((id) => byId.get(id) ?? [])
    .map((entry) => {
      const lines = linesOf.get(entry.id) ?? [];
      const amount = sumMoney(lines.map((line) => Math.max(line.amount, 0)));
      return { ...entry, lines, amount, topic: topicOf(lines.map((line) => line.account)) };
    });
}

/**
 * Starts from whichever is fewest: the manual entries, an account's lines, or all entries.
 * The search is for a document's whole number, or words of a manual entry. Both have an index.
 */
async function datedEntries(ctx: Ctx, { account, manual, search }: Input<'journal/list'>) {
  const named = (entries: AliasableExpression<{ id: string; date: string }>) => entries.as('dated');
  if (account && !manual && !search)
    return named(ctx.db.selectFrom('journalLines').select(['entryId as id', 'date']).where('account', '=', account));

  const entries = ctx.db.selectFrom('journalEntries').select(['id', 'date']);
  const numbered = search ? await entries.where('reference', '=', anyOf([search, search.toUpperCase()])).execute() : [];
  const numberedIds = numbered.map((entry) => entry.id);
  const { matches } = await indexedSearch(ctx.db, 'journalEntries', search, numberedIds);
  const areAllManual = Boolean(manual || (search && !numbered.length));
  return named(
    entries
      .where(matches)
      .$if(areAllManual, (all) => all.where('searchText', 'is not', null))
      .$if(Boolean(account), (all) =>
        all.where(sql<boolean>`${account} in (select account from journal_lines where entry_id = journal_entries.id)`),
      ),
  );
}

export const listJournal: UseCase<'journal/list'> = async (ctx, input) => {
  const { from = ALL_TIME.from, to = ALL_TIME.to } = input;
  const listed = ctx.db
    .selectFrom(await datedEntries(ctx, input))
    .select('id')
    .where('date', '>=', from)
    .where('date', '<=', to)
    .groupBy(['date', 'id']);
  const { rows, nextCursor } = await pageOfRows(listed, input, { by: ['date', 'id'], descending: true });
  return {
    rows: await entriesOf(
      ctx,
      rows.map((row) => row.id),
    ),
    nextCursor,
  };
};

export const getEntry: UseCase<'journal/get'> = async (ctx, { id }) =>
  found((await entriesOf(ctx, [id]))[0], entryLabel);
