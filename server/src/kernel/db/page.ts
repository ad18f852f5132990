import { malformed } from '@erp/domain/core/refusal';
import type { Page } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import pg from 'pg';

const DEFAULT_LIMIT = 50;
/** No stored text holds NUL. */
const SEPARATOR = '\0';

export const brokenCursor = () =>
  malformed('cursor', msg('Không phải con trỏ của danh sách này', 'This is not a cursor of this list'));

/** Only the database can tell whether a cursor's values fit their columns. */
export const blamingCursor = <Rows>(cursor: string | null | undefined, reading: Promise<Rows>): Promise<Rows> =>
  reading.catch((error: unknown) => {
    throw cursor && error instanceof pg.DatabaseError && error.code?.startsWith('22') ? brokenCursor() : error;
  });

/**
 * One page in the order of `by`: columns that are never null, the last of which is unique.
 * It seeks to the cursor, so the thousandth page costs what the first does.
 */
export async function pageOfRows<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { cursor, limit = DEFAULT_LIMIT }: { cursor?: string | null; limit?: number },
  { by, descending }: { by: readonly StringReference<DB, Table>[]; descending?: boolean },
): Promise<Page<Row>> {
  const columns = by.map((column) => sql.ref(column));
  let page = query;
  for (const column of columns) page = page.orderBy(column, descending ? 'desc' : 'asc');
  if (cursor) {
    const position = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
    if (position.length !== by.length) throw brokenCursor();
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${sql.raw(descending ? '<' : '>')} (${sql.join(position)})`);
  }

  const position = sql<string[]>`array[${sql.join(columns.map((column) => sql`${column}::text`))}]`;
  const rows = (await blamingCursor(
    cursor,
    page
      // As a subquery it is worked out after any sorting, for the page's rows alone.
      .select(sql<string>`(select to_json(${position})::text)`.as('pagePosition'))
      // As a parameter it would have each page planned afresh. Rounded, it makes few different statements.
      .limit(sql.lit(Math.ceil(limit / 25) * 25 + 1))
      .execute(),
  )) as (Row & { pagePosition: string })[];

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor =
    last && Buffer.from((JSON.parse(last.pagePosition) as string[]).join(SEPARATOR)).toString('base64url');
  return { rows: rows.slice(0, limit), nextCursor: nextCursor ?? null };
}
