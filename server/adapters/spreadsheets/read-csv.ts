import { groupBy } from '@erp/domain/core/collections';
import Papa from 'papaparse';
import type { SheetReading } from '../../src/ports';

const DELIMITERS = [';', '\t', ','];
const ROWS_SAMPLED = 100;

/**
 * The most cells that a delimiter puts in rows as wide as a row of headings. Papa's own guess is misled by title rows
 * and decimal commas.
 */
function regularity(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: ROWS_SAMPLED });
  const couldHead = (row: string[]) => row.filter((cell) => /\p{L}/u.test(cell)).length > 1;
  const widths = [...groupBy(data, (row) => row.length)].filter(([, rows]) => rows.some(couldHead));
  return Math.max(0, ...widths.map(([width, rows]) => rows.length + width / 1000));
}

export function readCsv(bytes: Uint8Array, maxRows: number): SheetReading {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { problem: 'notUtf8' };
  }
  // A quote opens a field only straight after the delimiter.
  text = text.replace(/\r\n?/g, '\n').replace(/([,;]) (?="[^"])/g, '$1');

  const scores = DELIMITERS.map((delimiter) => regularity(text, delimiter));
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
  const { data: rows, errors } = Papa.parse<string[]>(text.trimEnd(), {
    delimiter,
    newline: '\n',
    preview: maxRows + 1,
  });
  if (errors[0]) return { problem: 'openQuote', row: (errors[0].row ?? 0) + 1 };
  return rows.length > maxRows ? { problem: 'tooManyRows' } : { sheets: [{ name: 'CSV', rows }] };
}
