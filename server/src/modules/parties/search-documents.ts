import { sql, type RawBuilder } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { foldsToWords, indexedSearch, isOneOf } from '../../kernel/db/search';

/** With more matches than this, walking the list in order finds a page of them sooner than sorting them all. */
const FEW = 400;

const partyColumns = { invoices: 'partyId', payments: 'partyId', orders: 'customerId' };

/** Matches documents by their party's name or code, or by their number with or without its prefix and zeros. */
export async function searchDocuments(
  ctx: CompanyCtx,
  table: keyof typeof partyColumns,
  search?: string,
  alsoIds: string[] = [],
): Promise<{ matches: RawBuilder<boolean> }> {
  if (!search) return { matches: sql`true` };
  const named = await indexedSearch(ctx.db, 'parties', search);
  const partyId = sql.ref(`${table}.${partyColumns[table]}`);
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.table(table)} where digits = (select nullif(digits_of(${search}), '')) and ${foldsToWords(['number'], search)}
    union all
    select theirs.id from parties, lateral (select id from ${sql.table(table)} where ${partyId} = parties.id offset 0) theirs
    where ${named.matches}
    limit ${sql.lit(FEW + 1)}`.execute(ctx.db);
  const ids = [...rows.map((row) => row.id), ...alsoIds];
  if (rows.length <= FEW) return { matches: isOneOf(table, ids) };
  const isFound = sql`${sql.ref(`${table}.id`)} = any(${ids}::uuid[])`;
  return { matches: sql`(${isFound} or ${partyId} in (select id from parties where ${named.matches}))` };
}
