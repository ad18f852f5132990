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

interface Order<Column, Row> {
  /** Columns that are never null, the last of which is unique. */
  by: readonly Column[];
  descending?: boolean;
  /** Where each row holds those columns' exact values, which spares reading them twice. A time loses its microseconds. */
  keys?: readonly (keyof Row)[];
}

/** It seeks to the cursor, so the thousandth page costs what the first does. */
export async function pageOfRows<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { cursor, limit = DEFAULT_LIMIT }: { cursor?: string | null; limit?: number },
  { by, descending, keys }: Order<StringReference<DB, Table>, NoInfer<Row>>,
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
  // As a subquery it is worked out after any sorting, for the page's rows alone.
  if (!keys) page = page.select(sql<string>`(select to_json(${position})::text)`.as('pagePosition'));
  // As a parameter the limit would have each page planned afresh. Rounded, it makes few different statements.
  const reading = page.limit(sql.lit(Math.ceil(limit / 25) * 25 + 1)).execute();
  const rows = (await blamingCursor(cursor, reading)) as (Row & { pagePosition: string })[];

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const values = last && (keys?.map((key) => last[key]) ?? (JSON.parse(last.pagePosition) as string[]));
  const nextCursor = values ? Buffer.from(values.join(SEPARATOR)).toString('base64url') : null;
  return { rows: rows.slice(0, limit), nextCursor };
}
