import { operationOf, type Input, type ListName, type QueryName } from '@erp/domain/contract';
import { schemaAt } from '@erp/domain/core/schema-walk';
import type { Page } from '@erp/domain/core/schemas';
import { isListName } from '@erp/domain/exports/exportable';
import type { Reader } from '../../../kernel/handlers';
import { leavesOf } from './leaves';

const PAGE = 200;

export type Pages = AsyncIterable<unknown[]>;
export const idOf = (record: unknown) => (record as { id: string }).id;

/** Of a list's row, or of the whole answer of another query. */
export function recordLeaves(name: QueryName) {
  const { output } = operationOf(name);
  return leavesOf((isListName(name) && schemaAt(output, ['rows', '0'])) || output);
}

/** The database reads each page while the one before it is being used. */
export async function* pagesOf({ read }: Reader, list: ListName, input: object = {}): Pages {
  const pageAt = (cursor: string | null) =>
    read(list, { ...input, cursor, limit: PAGE } as Input<ListName>) as Promise<Page<unknown>>;
  let next: Promise<Page<unknown>> | undefined = pageAt(null);
  while (next) {
    const { rows, nextCursor }: Page<unknown> = await next;
    next = nextCursor ? pageAt(nextCursor) : undefined;
    // Nobody may come for it.
    next?.catch(() => {});
    if (rows.length) yield rows;
  }
}
