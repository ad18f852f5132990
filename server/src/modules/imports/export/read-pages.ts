import { operationOf, type Input, type ListName, type QueryName } from '@erp/domain/contract';
import { schemaAt } from '@erp/domain/core/schema-walk';
import type { Page } from '@erp/domain/core/schemas';
import { isListName } from '@erp/domain/exports/exportable';
import type { Reader } from '../../../kernel/handlers';
import { leavesOf } from './leaves';

const PAGE = 200;
/** Leaves most of the pool's connections to other people. */
const AT_ONCE = 4;

export type Pages = AsyncIterable<unknown[]>;
export const idOf = (record: unknown) => (record as { id: string }).id;

/** Of a list's row, or of the whole answer of another query. */
export function recordLeaves(name: QueryName) {
  const { output } = operationOf(name);
  return leavesOf((isListName(name) && schemaAt(output, ['rows', '0'])) || output);
}

export async function* pagesOf({ read }: Reader, list: ListName, input: object = {}): Pages {
  let cursor: string | null = null;
  do {
    const page = (await read(list, { ...input, cursor, limit: PAGE } as Input<ListName>)) as Page<unknown>;
    yield page.rows;
    cursor = page.nextCursor;
  } while (cursor);
}

/** Each row's own record, for what its list leaves out. */
export async function* detailsOf({ read }: Reader, getter: QueryName, pages: Pages): Pages {
  for await (const rows of pages) {
    while (rows.length) yield await Promise.all(rows.splice(0, AT_ONCE).map((row) => read(getter, { id: idOf(row) })));
  }
}
