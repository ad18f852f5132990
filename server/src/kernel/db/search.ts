import { unique } from '@erp/domain/core/collections';
import { searchWords } from '@erp/domain/core/text';
import { sql, type RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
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
export const isOneOf = (column: string, ids: string[]) =>
  sql<boolean>`${sql.ref(column)} in (select unnest(${ids}::uuid[]))`;

/** The planner cannot see into `coalesce`. So it expects many matches, and walks the list instead of sorting them. */
export const walkedFor = (matches: RawBuilder<unknown>) => sql<boolean>`coalesce(${matches}, false)`;

const TRIGRAM = 3;

/** A word's runs of three characters. It has none if it is shorter. */
function trigramsOf(word: string): string[] {
  const characters = [...word];
  return characters.slice(TRIGRAM - 1).map((_, start) => characters.slice(start, start + TRIGRAM).join(''));
}

const lexeme = (text: string) => `'${text.replace(/['\\]/g, '$&$&')}'`;

/** So many matches in a sample make a search common. The index would gather all of its matches before it gave one. */
const COMMON = sql.lit(15);

const isCommonInFirstRows = (table: TableName, holds: RawBuilder<boolean>) => sql`(
  select count(*) >= ${COMMON}
  from (select search_text from ${sql.table(table)} where search_text is not null limit 300) ${sql.table(table)}
  where ${holds})`;

/** On several of about twelve pages, so that one run of like rows does not pass for many. */
const isCommonAllOver = (table: TableName, holds: RawBuilder<boolean>) => sql`(
  select count(*) >= ${COMMON} and count(distinct (ctid::text::point)[0]) >= 4
  from ${sql.table(table)} tablesample system (1200.0 / greatest(relpages, 120)) repeatable (0)
  where ${holds})`;

export interface Search {
  matches: RawBuilder<boolean>;
  /** All that match, if they are few. */
  ids?: string[];
}

/** As the planner estimates them. One that is out of date only picks the slower of two ways to the same rows. */
const tableLengths = new LRUCache<TableName, number>({ max: 100, ttl: 3000 });

/**
 * `holdsWords` for a long table with an index on `trigrams_of(search_text)`. `alsoIds` match whatever the words.
 * A list that is cheap to walk says up to how many rows that beats the index, in `walkedUpTo`.
 */
export async function indexedSearch(
  db: Db,
  table: TableName,
  search?: string,
  alsoIds: string[] = [],
  walkedUpTo = -Infinity,
): Promise<Search> {
  const words = searchWords(search);
  if (!words.length) return { matches: sql`true` };
  const holds = holdsWords(`${table}.searchText`, search);
  const matches = alsoIds.length ? sql`${holds} or ${sql.ref(`${table}.id`)} = any(${alsoIds}::uuid[])` : holds;
  const walked = { matches: walkedFor(matches) };
  if ((tableLengths.get(table) ?? Infinity) <= walkedUpTo) return walked;

  const trigrams = unique(words.flatMap(trigramsOf));
  const terms = (trigrams.length ? trigrams.map(lexeme) : words.map((word) => `${lexeme(word)}:*`)).join(' & ');
  // A prefix costs the index most, so its sample is one that a small company among large ones also fills.
  const isCommon = (trigrams.length ? isCommonAllOver : isCommonInFirstRows)(table, holds);
  const { rows } = await sql<{ length: number; ids: string[] | null }>`
    select reltuples as length, case when reltuples <= ${walkedUpTo} then null
      when not ${isCommon} then (
        select coalesce(json_agg(id), '[]')
        from search_ids(${snakeCase(table)}, ${terms}, ${patternsOf(search)}, ${sql.lit(FEW + 1)}) found (id)
        having count(*) <= ${sql.lit(FEW)})
      end as ids
    from pg_class where oid = ${snakeCase(table)}::regclass`.execute(db);
  tableLengths.set(table, rows[0]?.length);
  if (!rows[0]?.ids) return walked;
  const ids = [...rows[0].ids, ...alsoIds];
  return { matches: isOneOf(`${table}.id`, ids), ids };
}
