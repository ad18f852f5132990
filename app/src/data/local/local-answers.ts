import type { Input, Output, QueryName } from '@erp/domain/contract';
import type { Page } from '@erp/domain/core/schemas';
import { fold, searchWords } from '@erp/domain/core/text';
import { barcodeKey } from '@erp/domain/inventory/items';
import { resolveCode } from '@erp/domain/inventory/resolve-code';
import type { Customer } from '@erp/domain/parties/entities';
import type { OutboxEntry } from '../outbox-entry';
import { pendingLines, stockWithPending } from './pending-stock';
import type { Local, Records } from './records';

type Answers = { [Name in QueryName]?: (input: Input<Name>) => Output<Name> | Promise<Output<Name>> | undefined };

interface Listing {
  search?: string;
  cursor?: string | null;
  limit?: number;
  archived?: boolean;
}

const LOCAL_CURSOR = 'local ';

export const isLocalCursor = (input: object): boolean => (input as Listing).cursor?.startsWith(LOCAL_CURSOR) ?? false;

/** Undefined for a cursor of the server's, whose place in the list is not known here. */
function paged<Row extends object>(all: Row[], input: Listing): Page<Row> | undefined {
  const { cursor, limit = 50, archived = false } = input;
  if (cursor && !isLocalCursor(input)) return undefined;
  const rows = all.filter((row) => ('archived' in row ? row.archived : false) === archived);
  const end = Number(cursor?.slice(LOCAL_CURSOR.length) ?? 0) + limit;
  return { rows: rows.slice(end - limit, end), nextCursor: rows.length > end ? LOCAL_CURSOR + end : null };
}

function unsentCustomers({ customers }: Records, entries: readonly OutboxEntry[]) {
  const unsent = new Map<string, Customer>();
  for (const { name, input, refusal } of entries) {
    if (name !== 'customers/save' || refusal) continue;
    const id = String(input.id);
    unsent.set(id, { id, code: '', name: '', archived: false, ...(unsent.get(id) ?? customers.get(id)), ...input });
  }
  return unsent;
}

/** The queries that the local copy can answer, with the outbox's unsent work laid over it. */
export function localAnswers(records: Records, entries: readonly OutboxEntry[], today: string): Answers {
  const { items, customers, suppliers, locations } = records;
  const inOrder = (search?: string) =>
    locations
      .search(search)
      .sort((a, b) => a.seq - b.seq)
      .map(({ seq: _seq, ...location }) => location);
  const [lines, places, unsent] = [pendingLines(entries), inOrder(), unsentCustomers(records, entries)];
  const stocked = (item: Local<'items'>) => stockWithPending(item, lines, places, today);
  const itemOf = (item?: Local<'items'>) => item && stocked(item).item;

  return {
    'items/get': ({ id }) => itemOf(items.get(id)),
    'items/list'(input) {
      const found = new Set([
        ...items.withCode(`barcode ${barcodeKey(input.search ?? '')}`),
        ...items.search(input.search),
      ]);
      const moved = new Set(lines.map((line) => line.itemId));
      const rows = [...found].filter(
        (item) => !input.lowStock || (moved.has(item.id) ? stocked(item).item : item).lowStock,
      );
      const page = input.sort ? undefined : paged(rows, input);
      return page && { ...page, rows: page.rows.map((item) => stocked(item).item) };
    },
    'stock/byItem'({ itemId }) {
      const item = items.get(itemId);
      return item && stocked(item).stock;
    },
    'scan/resolve': ({ code }) =>
      resolveCode(
        {
          itemByBarcode: (key) => itemOf(items.withCode(`barcode ${key}`)[0]),
          itemById: (id) => itemOf(items.get(id)),
          itemBySku: (sku) => itemOf(items.withCode(`sku ${sku}`)[0]),
          lotsByNumber: (number) =>
            [...new Set([...items.withCode(`lot ${number}`), ...lines.flatMap((line) => items.get(line.itemId) ?? [])])]
              .map(stocked)
              .flatMap(({ item, stock }) =>
                stock.lots.filter((lot) => [lot.lotNo, lot.serialNo].includes(number)).map((lot) => ({ ...lot, item })),
              ),
          locationById: (id) => places.find((place) => place.id === id),
          locationsByCode: (text) => places.filter((place) => place.code === text),
        },
        code.trim(),
        today,
      ),
    'locations/list': (input) =>
      paged(
        inOrder(input.search).filter(({ warehouseId }) => warehouseId === (input.warehouseId ?? warehouseId)),
        input,
      ),
    'customers/get': ({ id }) => unsent.get(id) ?? customers.get(id),
    'customers/list'(input) {
      const waiting = [...unsent.values()].filter(({ name }) =>
        searchWords(input.search).every((word) => fold(name).includes(word)),
      );
      return input.sort
        ? undefined
        : paged([...waiting, ...customers.search(input.search).filter(({ id }) => !unsent.has(id))], input);
    },
    'suppliers/get': ({ id }) => suppliers.get(id),
    'suppliers/list': (input) => (input.sort ? undefined : paged(suppliers.search(input.search), input)),
    'discountPolicies/list': (input) => paged(records.discountPolicies.search(input.search), input),
    'expenseCategories/list': (input) => paged(records.expenseCategories.search(input.search), input),
  };
}
