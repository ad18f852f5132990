import { read, utils, type CellObject, type WorkSheet } from '@e965/xlsx';
import type { ReadCell, SheetReading } from '../../src/ports';
import { MAX_COLUMNS, numberCell, spreadMerged } from './excel-cells';

const withoutEmptyEnd = (cells: ReadCell[]) => cells.slice(0, cells.findLastIndex((cell) => cell !== '') + 1);

function rowsOf(sheet: WorkSheet, countsFrom1904: boolean): ReadCell[][] {
  function valueOf({ t: type, v: value, z: format = '' }: CellObject): ReadCell {
    if (type === 'e') return utils.format_cell({ t: type, v: value });
    return typeof value === 'number' ? numberCell(value, String(format), countsFrom1904) : String(value ?? '');
  }

  const data = (sheet['!data'] ?? []) as (CellObject[] | undefined)[];
  const rows = Array.from(data, (cells = [], index) => {
    // The library's cells take most of the memory, so each row is let go once it is read.
    data[index] = undefined;
    return withoutEmptyEnd(Array.from(cells.slice(0, MAX_COLUMNS), (cell?: CellObject) => (cell ? valueOf(cell) : '')));
  });
  for (const range of sheet['!merges'] ?? []) spreadMerged(rows, range);
  return rows;
}

/** Excel's older format, and the HTML and XML that other programs save under its name. */
export function readXls(bytes: Buffer): SheetReading {
  // `raw` keeps the library from guessing at numbers in HTML.
  const book = read(bytes, {
    dense: true,
    raw: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  // It takes any other bytes for text, in an encoding that it guesses.
  if (!book.bookType && !book.Workbook) return { problem: 'unreadable' };
  const countsFrom1904 = Boolean(book.Workbook?.WBProps?.date1904);
  const visible = book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden);
  return { sheets: visible.map((name) => ({ name, rows: rowsOf(book.Sheets[name] ?? {}, countsFrom1904) })) };
}
