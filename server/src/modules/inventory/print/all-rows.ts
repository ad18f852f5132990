import { numberText } from '@erp/domain/core/format';
import { refused } from '@erp/domain/core/refusal';
import type { Page } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';

/** Laying out more would hold up the server for seconds. */
const MAX_PRINTED = 2000;
const PAGE = 200;

const tooMany = msg(
  'Mỗi lần chỉ in được {limit} dòng hoặc tem. Hãy thu hẹp lại rồi in.',
  'At most {limit} rows or labels can be printed at once. Narrow it down and print again.',
);

export function requirePrintable(count: number): void {
  if (count > MAX_PRINTED) throw refused('too_many_to_print', tooMany({ limit: numberText(MAX_PRINTED) }));
}

/** Every page of a list that is short enough to print. */
export async function allRows<Row>(readPage: (page: { cursor: string | null; limit: number }) => Promise<Page<Row>>) {
  const rows: Row[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Row> = await readPage({ cursor, limit: PAGE });
    requirePrintable(rows.push(...page.rows));
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}
