import { sql, type RawBuilder } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { foldsToWords, indexedSearch, isOneOf } from '../../kernel/db/search';

/** With more matches than this, walking the list in order finds a page of them sooner than sorting them all. */
const FEW = 1000;

const partyColumns = {
  invoices: 'partyId',
  payments: 'partyId',
  orders: 'customerId',
  opportunities: 'customerId',
  appointments: 'customerId',
};
type Table = keyof typeof partyColumns;
type Search = Promise<{ matches: RawBuilder<boolean> }>;

/** By its title or, if it has none, by its number with or without its prefix and zeros. */
async function searchOwnWords(ctx: CompanyCtx, table: Table, search: string): Search {
  if (table === 'opportunities' || table === 'appointments') return indexedSearch(ctx.db, table, search);
  return { matches: sql`digits = (select nullif(digits_of(${search}), '')) and ${foldsToWords(['number'], search)}` };
}

/** Matches documents by their own words, or by their party's name or code. */
export async function searchDocuments(ctx: CompanyCtx, table: Table, search?: string, alsoIds: string[] = []): Search {
  if (!search) return { matches: sql`true` };
  const [own, named] = await Promise.all([
    searchOwnWords(ctx, table, search),
    indexedSearch(ctx.db, 'parties', search),
  ]);
  const partyId = sql.ref(`${table}.${partyColumns[table]}`);
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.table(table)} where ${own.matches}
    union all
    select theirs.id from parties, lateral (select id from ${sql.table(table)} where ${partyId} = parties.id offset 0) theirs
    where ${named.matches}
    limit ${sql.lit(FEW + 1)}`.execute(ctx.db);
  if (rows.length <= FEW) return { matches: isOneOf(table, [...rows.map((row) => row.id), ...alsoIds]) };
  const ofParty = sql`${partyId} in (select id from parties where ${named.matches})`;
  return { matches: sql`(${own.matches} or ${ofParty} or ${sql.ref(`${table}.id`)} = any(${alsoIds}::uuid[]))` };
}
