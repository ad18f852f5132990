import { sql, type RawBuilder } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { foldsToWords, indexedSearch, isOneOf, type Search } from '../../kernel/db/search';

/** With more matches than this, walking the list in order finds a page of them sooner than sorting them all. */
const FEW = 1000;

/** `order` is the list's, where the index of a party's documents holds it. */
const documents = {
  invoices: { party: 'partyId', order: ['date', 'id'] },
  payments: { party: 'partyId', order: ['date', 'id'] },
  stockVouchers: { party: 'partyId', order: ['date', 'seq'] },
  orders: { party: 'customerId', order: ['seq'] },
  opportunities: { party: 'customerId', order: undefined },
  appointments: { party: 'customerId', order: undefined },
};
type Table = keyof typeof documents;

/** By its title or, if it has none, by its number with or without its prefix and zeros. Vouchers have their own way. */
async function searchOwnWords(ctx: CompanyCtx, table: Table, search: string): Promise<Search> {
  if (table === 'opportunities' || table === 'appointments') return indexedSearch(ctx.db, table, search);
  if (table === 'stockVouchers') return { matches: sql`false` };
  return { matches: sql`digits = (select nullif(digits_of(${search}), '')) and ${foldsToWords(['number'], search)}` };
}

/** Sorts the matches within their index, so that only a page's rows are fetched. */
function newestFirst(table: Table, matches: RawBuilder<boolean>) {
  const columns = documents[table].order?.map((column) => sql.ref(column));
  if (!columns) return matches;
  // `distinct` lets the planner join it, and so keep its order.
  return sql<boolean>`(${sql.join(columns)}) in (
    select distinct ${sql.join(columns)} from ${sql.table(table)} where ${matches}
    order by ${sql.join(columns.map((column) => sql`${column} desc`))})`;
}

/** Matches documents by their own words, or by their party's name or code. It is for a query without joins. */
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
  const partyId = sql.ref(documents[table].party);
  const namedIds = named.ids
    ? sql`(select unnest(${named.ids}::uuid[]))`
    : sql`(select id from parties where ${named.matches})`;
  const most = sql.lit(FEW + 1);
  const { rows } = await sql<{ ownIds: string[]; partyIds: string[]; count: number }>`
    select to_json(array(select id from ${sql.table(table)} where ${own.matches} limit ${most})) as own_ids,
      coalesce(json_agg(distinct id), '[]') as party_ids, count(*)
    from (
      select party.id
      from ${namedIds} party (id), lateral (select from ${sql.table(table)} where ${partyId} = party.id offset 0) theirs
      limit ${most}) documents`.execute(ctx.db);
  const { ownIds = [], partyIds = [], count = 0 } = rows[0] ?? {};
  if (ownIds.length + count > FEW)
    return { matches: sql`(${own.matches} or ${partyId} in ${namedIds} or id = any(${alsoIds}::uuid[]))` };

  const ids = [...ownIds, ...alsoIds];
  if (!count) return { matches: isOneOf('id', ids) };
  const isTheirs = sql<boolean>`${partyId} = any(${partyIds}::uuid[])`;
  return { matches: ids.length ? sql`(id = any(${ids}::uuid[]) or ${isTheirs})` : newestFirst(table, isTheirs) };
}
