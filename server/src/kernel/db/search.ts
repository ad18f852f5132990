import { searchWords } from '@erp/domain/core/text';
import { sql, type RawBuilder } from 'kysely';
import { snakeCase } from './names';
import type { Db, TableName } from './tables';

/** With more matches than this, walking the list in order finds a page of them sooner than sorting them all. */
const FEW = 400;

/** `%` and `_` are the user's own characters, not wildcards. */
const patternsOf = (search?: string) => searchWords(search).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);

/** True where a column that is already folded, such as `searchText`, holds every word. Also true without a search. */
export function holdsWords(column: string, search?: string) {
  // A plain `like` is the faster, and the longest word turns most rows away.
  const [longest = '%', ...others] = patternsOf(search).sort((a, b) => b.length - a.length);
  return sql<boolean>`(${sql.ref(column)} like ${longest} and ${sql.ref(column)} like all(${others}::text[]))`;
}

/** The same for plain columns of a short table, folded as they are read. */
export function foldsToWords(columns: string[], search?: string) {
  const patterns = patternsOf(search);
  if (!patterns.length) return sql<boolean>`true`;
  const text = sql`normalize(concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))}), nfd) collate "C"`;
  return sql<boolean>`lower(translate(regexp_replace(${text}, '[\u0300-\u036f]', '', 'g'), 'đĐ', 'dd')) like all(${patterns}::text[])`;
}

/** Fetches a few rows by key. Given `= any(…)`, a page's plan may walk the whole list to find them. */
export const isOneOf = (table: TableName, ids: string[]) =>
  sql<boolean>`${sql.ref(`${table}.id`)} in (select unnest(${ids}::uuid[]))`;

/**
 * `holdsWords` for a long table with a trigram index on `search_text`. `alsoIds` match whatever the words.
 * A list that is cheap to walk says up to how many rows that beats the index, in `walkedUpTo`.
 */
export async function indexedSearch(
  db: Db,
  table: TableName,
  search?: string,
  alsoIds: string[] = [],
  walkedUpTo = -Infinity,
): Promise<{ matches: RawBuilder<boolean> }> {
  const patterns = patternsOf(search);
  if (!patterns.length) return { matches: sql`true` };
  const holds = holdsWords(`${table}.searchText`, search);
  const someIds = searchWords(search).some((word) => word.length >= 3)
    ? sql`search_ids(${snakeCase(table)}, ${patterns}, ${sql.lit(FEW + 1)})`
    : sql`(select id from ${sql.table(table)} where ${holds} limit ${sql.lit(FEW + 1)})`;
  const { rows } = await sql<{ ids: string[] | null }>`
    select (select coalesce(json_agg(id), '[]') from ${someIds} found (id) having count(*) <= ${sql.lit(FEW)}) as ids
    from pg_class where oid = ${snakeCase(table)}::regclass and reltuples > ${walkedUpTo}`.execute(db);
  if (rows[0]?.ids) return { matches: isOneOf(table, [...rows[0].ids, ...alsoIds]) };
  const matches = alsoIds.length ? sql`${holds} or ${sql.ref(`${table}.id`)} = any(${alsoIds}::uuid[])` : holds;
  // The planner cannot see into `coalesce`. So it expects many matches, and walks the list instead of sorting them.
  return { matches: sql`coalesce(${matches}, false)` };
}
