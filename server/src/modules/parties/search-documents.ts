import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { foldsToWords, indexedSearch, isOneOf, type Search } from '../../kernel/db/search';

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

/** By its title or, if it has none, by its number with or without its prefix and zeros. */
async function searchOwnWords(ctx: CompanyCtx, table: Table, search: string): Promise<Search> {
  if (table === 'opportunities' || table === 'appointments') return indexedSearch(ctx.db, table, search);
  return { matches: sql`digits = (select nullif(digits_of(${search}), '')) and ${foldsToWords(['number'], search)}` };
}

/** Matches documents by their own words, or by their party's name or code. */
export async function searchDocuments(
  ctx: CompanyCtx,
  table: Table,
  search?: string,
  alsoIds: string[] = [],
): Promise<Search> {
  if (!search) return { matches: sql`true` };
  const [own, named] = await Promise.all([
    searchOwnWords(ctx, table, search),
    indexedSearch(ctx.db, 'parties', search),
  ]);
  const partyId = sql.ref(`${table}.${partyColumns[table]}`);
  const most = sql.lit(FEW + 1);
  const { rows } = await sql<{ ownIds: string[]; partyIds: string[]; count: number }>`
    select to_json(array(select id from ${sql.table(table)} where ${own.matches} limit ${most})) as own_ids,
      coalesce(json_agg(distinct id), '[]') as party_ids, count(*)
    from (
      select parties.id from parties, lateral (select from ${sql.table(table)} where ${partyId} = parties.id offset 0) theirs
      where ${named.matches} limit ${most}) documents`.execute(ctx.db);
  const { ownIds = [], partyIds = [], count = 0 } = rows[0] ?? {};
  const isAmong = (ids: string[]) => sql`${sql.ref(`${table}.id`)} = any(${ids}::uuid[])`;
  const isOfParties = (ids: string[]) => sql`${partyId} = any(${ids}::uuid[])`;
  if (ownIds.length + count <= FEW) {
    const ids = [...ownIds, ...alsoIds];
    return { matches: count ? sql`(${isAmong(ids)} or ${isOfParties(partyIds)})` : isOneOf(table, ids) };
  }
  const ofParty = sql`${partyId} in (select id from parties where ${named.matches})`;
  return { matches: sql`(${own.matches} or ${ofParty} or ${isAmong(alsoIds)})` };
}
