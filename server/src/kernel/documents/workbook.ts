import type { CellObject } from '@e965/xlsx';
import { daysBetween } from '@erp/domain/core/dates';
import { documentTypes } from '@erp/domain/files/entities';
import type { FileReply } from '../handlers';

/** A string is always text, so a code keeps its zeros and a name that starts with `=` is no formula. */
export type Cell = string | number | { decimal: string } | { date: string } | null | undefined;

export interface Sheet {
  name: string;
  headings: string[];
  rows: Cell[][];
}

const EXCEL_DIGITS = 15;
const EXCEL_DAY_ZERO = '1899-12-30';
const LONGEST_SHEET_NAME = 31;
const WIDEST_COLUMN = 50;
const ROWS_MEASURED = 200;

const writtenForm = (cell: Cell) =>
  cell && typeof cell === 'object' ? ('date' in cell ? cell.date : cell.decimal) : String(cell ?? '');

function cellOf(cell: Cell): CellObject | undefined {
  if (cell === null || cell === undefined) return undefined;
  if (typeof cell === 'object' && 'date' in cell)
    return { t: 'n', v: daysBetween(EXCEL_DAY_ZERO, cell.date), z: 'dd/mm/yyyy' };
  const written = writtenForm(cell);
  // Excel would round a longer number without a word.
  if (typeof cell === 'string' || written.replace(/\D/g, '').length > EXCEL_DIGITS)
    return { t: 's', v: written, z: '@' };
  return { t: 'n', v: Number(written), z: `#,##0${written.replace(/^[^.]*/, '').replace(/\d/g, '0')}` };
}

/** An Excel file. `name` has no ending. */
export async function writeWorkbook(name: string, sheets: Sheet[]): Promise<FileReply> {
  const { utils, write } = await import('@e965/xlsx');
  const book = utils.book_new();
  for (const { name: sheetName, headings, rows } of sheets) {
    const all = [headings, ...rows];
    const sheet = utils.aoa_to_sheet(
      all.map((row) => row.map(cellOf)),
      { dense: true },
    );
    sheet['!autofilter'] = { ref: sheet['!ref'] ?? 'A1' };
    sheet['!cols'] = headings.map((_, column) => {
      const longest = Math.max(...all.slice(0, ROWS_MEASURED).map((row) => writtenForm(row[column]).length));
      return { wch: Math.min(WIDEST_COLUMN, longest + 4) };
    });
    utils.book_append_sheet(book, sheet, sheetName.replace(/[\\/?*[\]:]/g, '-').slice(0, LONGEST_SHEET_NAME));
  }
  const body = write(book, { type: 'buffer', bookType: 'xlsx', bookSST: true, compression: true }) as Buffer;
  return { name: `${name}.xlsx`, contentType: documentTypes.xlsx, body };
}
