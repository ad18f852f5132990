import { operationOf, type Input, type ListName, type QueryName } from '@erp/domain/contract';
import { schemaAt } from '@erp/domain/core/schema-walk';
import type { Page } from '@erp/domain/core/schemas';
import { isListName } from '@erp/domain/exports/exportable';
import type { Reader } from '../../../kernel/handlers';
import { leavesOf } from './leaves';

const PAGE = 200;
/** Records may have hundreds of lines each, so few are read at once until the last ones prove short. */
const AT_ONCE = { few: 10, many: 50 };
const SHORT_LINES = 20;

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

/** Has the database read each part while the one before it is being used. */
async function* readingAhead<Part>(parts: AsyncIterable<Part>): AsyncGenerator<Part> {
  const source = parts[Symbol.asyncIterator]();
  for (let part = await source.next(); !part.done;) {
    const next = source.next();
    // Nobody may come for it.
    next.catch(() => {});
    yield part.value;
    part = await next;
  }
}

const isShort = (record: unknown) =>
  Object.values(record as object).every((value) => !Array.isArray(value) || value.length <= SHORT_LINES);

async function* withRecords({ readMany }: Reader, pages: Pages, getter?: QueryName) {
  let count = getter ? AT_ONCE.few : PAGE;
  for await (const page of pages) {
    while (page.length) {
      const rows = page.splice(0, count);
      const records = getter ? await readMany(getter, rows.map(idOf)) : rows;
      if (getter) count = records.every(isShort) ? AT_ONCE.many : AT_ONCE.few;
      yield { rows, records };
    }
  }
}

/** A list's rows with their own records, for what the list leaves out. Without a getter, those are the rows. */
export const recordsOf = (reader: Reader, pages: Pages, getter?: QueryName) =>
  readingAhead(withRecords(reader, pages, getter));
