import type { Input } from '@erp/domain/contract';
import { unique } from '@erp/domain/core/collections';
import { msg } from '@erp/domain/core/text';
import { forEachInBatches } from '../batches';
import type { Review } from '../review';
import { holdsNumbers, textOf, type Column, type Row } from './columns';
import { dates, numbersIn, waysShown, type Convention } from './conventions';
import type { DataRow } from './data-rows';
import { cellReader, type Reading } from './read-cell';

/** "1,201", "1 201" or "1201.0". Such a code is kept as it is, since some companies do write theirs so. */
const FORMATTED_NUMBER = /^[1-9]\d{0,2}([., ]\d{3})+$|^\d+[.,]0$/;

const m = {
  formatted: msg(
    '“{text}” trông như mã bị Excel định dạng thành số, và sẽ được lưu đúng như vậy. Nếu sai, hãy định dạng cột là Text.',
    '“{text}” looks like a code that Excel formatted as a number, and will be saved just so. If that is wrong, format the column as Text.',
  ),
  question: msg('Trong tệp này, “{text}” nghĩa là gì?', 'What does “{text}” mean in this file?'),
  ambiguous: msg(
    '“{text}” có thể là {one} hoặc {other}. Hãy chọn cách đọc.',
    '“{text}” is ambiguous: it could be {one} or {other}. Choose how to read it.',
  ),
};

/**
 * For each column, how to read its text. The column's own cells decide, then the importer's answer, then the other
 * columns. A cell that they leave open is asked about.
 */
async function readersOf<Key extends string, Way extends string>(
  convention: Convention<Way>,
  applies: (column: Column) => boolean,
  answer: Way | undefined,
  rows: DataRow[],
  review: Review<Key>,
) {
  const shown = new Map<Key, Way[]>();
  for (const [key, { index }] of review.mapping) {
    if (!applies(review.columns[key])) continue;
    const written = unique(rows.map(({ cells }) => cells[index])).filter((cell) => typeof cell === 'string');
    shown.set(key, await waysShown(convention, review.columns[key], written.map(textOf)));
  }
  const onlyOf = (ways: Way[]) => (unique(ways).length === 1 ? ways[0] : undefined);

  return [...shown].map(([key, ways]) => {
    const way = onlyOf(ways) ?? answer ?? onlyOf([...shown.values()].flat());
    const read = (text: string): Reading => {
      const [first, second] = convention.ways.map((each) => convention.read(text, each, review.columns[key]));
      if (first === undefined || second === undefined || first === second) return first ?? second;
      const [firstWay, secondWay] = convention.ways;
      if (way) return way === firstWay ? first : second;
      const [one, other] = [convention.describe(first, text, firstWay), convention.describe(second, text, secondWay)];
      review.ask(convention.input, m.question({ text }), { [firstWay]: one, [secondWay]: other });
      return m.ambiguous({ text, one, other });
    };
    return [key, read] as const;
  });
}

export async function readValues<Key extends string>(
  rows: DataRow[],
  { decimalMark, dateOrder }: Input<'imports/preview'>,
  review: Review<Key>,
): Promise<Row<Key>[]> {
  const { currency } = review;
  const written = new Map([
    ...(await readersOf(numbersIn(currency), holdsNumbers, decimalMark, rows, review)),
    ...(await readersOf(dates, ({ type }) => type === 'date', dateOrder, rows, review)),
  ]);
  const readers = [...review.mapping].map(([key, { index }]) => ({
    key,
    index,
    read: cellReader(review.columns[key], currency, (text) => written.get(key)?.(text)),
  }));

  const read: Row<Key>[] = [];
  await forEachInBatches(rows, ({ row, cells, section }) => {
    const values: Row<Key>['values'] = {};
    for (const reader of readers) {
      const cell = cells[reader.index] ?? '';
      const reading = reader.read(textOf(cell), cell);
      if (typeof reading === 'object') review.error(row, reader.key, reading);
      else if (reading) values[reader.key] = reading;
    }
    read.push({ row, values, section });
  });
  for (const { key } of readers.filter(({ key }) => review.columns[key].type === 'code')) {
    const doubtful = read.find(({ values }) => FORMATTED_NUMBER.test(values[key] ?? ''));
    if (doubtful) review.warn(doubtful.row, key, m.formatted({ text: doubtful.values[key] ?? '' }));
  }
  return read;
}
