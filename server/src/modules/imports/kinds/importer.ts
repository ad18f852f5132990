import { groupBy } from '@erp/domain/core/collections';
import { msg, type Text } from '@erp/domain/core/text';
import type { Ctx } from '../../../kernel/context';
import type { Review } from '../review';
import type { Columns, Row } from '../sheet/columns';

export interface Importer<Key extends string> {
  columns: Columns<Key>;
  /** A file needs one column of each set. */
  required: Key[][];
  /** Warnings for files that have a heading like this. */
  notes?: { heading: RegExp; text: Text }[];
  /**
   * Checks the rows against the company's records, and writes nothing. What it answers saves them when it is run
   * through, which only a commit does, and yields the share done.
   */
  plan(ctx: Ctx, rows: Row<Key>[], review: Review<Key>): Promise<AsyncIterable<number>>;
}

export const claimedTwice = msg(
  '“{code}” đã có ở dòng {row}. Hãy xóa một dòng hoặc đổi mã.',
  '“{code}” is on row {row} too. Remove one of the rows, or change its code.',
);

export const disagrees = msg(
  'Khác với dòng {row} của cùng mã. Hãy ghi giống nhau hoặc để trống.',
  'This differs from row {row}, which has the same code. Make them agree, or leave it empty.',
);

/** Finds records by a code or name in any letter case. One that is written exactly so comes alone. */
export function finderOf<Record>(records: readonly Record[], keyOf: (record: Record) => string | null | undefined) {
  const groups = groupBy(records, (record) => keyOf(record)?.toLowerCase());
  return (key: string | undefined): Record[] => {
    const found = (key && groups.get(key.toLowerCase())) || [];
    const exact = found.length > 1 ? found.filter((record) => keyOf(record) === key) : found;
    return exact.length ? exact : found;
  };
}

/** Remembers the first row of each key, and tells a later row which that was. */
export function firstRows() {
  const rows = new Map<string, number>();
  return (key: string, row: number): number | undefined => rows.get(key) ?? void rows.set(key, row);
}
