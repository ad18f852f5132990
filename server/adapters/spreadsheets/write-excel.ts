import { utils, write, type CellObject } from '@e965/xlsx';
import { DAY } from '@erp/domain/core/dates';
import { unzipSync, zipSync } from 'fflate';
import { EXCEL_DAY_ZERO, EXCEL_DIGITS } from '../../src/kernel/documents/workbook';
import type { Cell, Sheet } from '../../src/ports';

const LONGEST_SHEET_NAME = 31;
const LONGEST_TEXT = 32_767;
const WIDEST_COLUMN = 50;
const ROWS_MEASURED = 200;

const writtenForm = (cell: Cell) =>
  cell && typeof cell === 'object'
    ? 'date' in cell
      ? cell.date + (cell.time ?? '')
      : cell.decimal
    : String(cell ?? '');

function cellOf(cell: Cell): CellObject | undefined {
  if (cell === null || cell === undefined) return undefined;
  if (typeof cell === 'object' && 'date' in cell) {
    const days = (Date.parse(`${cell.date}T${cell.time ?? '00:00'}Z`) - Date.parse(EXCEL_DAY_ZERO)) / DAY;
    return { t: 'n', v: days, z: cell.time ? 'dd/mm/yyyy hh:mm' : 'dd/mm/yyyy' };
  }
  const written = writtenForm(cell);
  // Excel would round a longer number without a word.
  if (typeof cell === 'string' || written.replace(/\D/g, '').length > EXCEL_DIGITS) {
    // `_x0041_` is how a workbook escapes a character, so text that looks like that is escaped in turn.
    return { t: 's', v: written.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_').slice(0, LONGEST_TEXT), z: '@' };
  }
  return { t: 'n', v: Number(written), z: `#,##0${written.replace(/^[^.]*/, '').replace(/\d/g, '0')}` };
}

/** Excel keeps the name History for itself. */
const allowedName = (name: string) =>
  name
    .replace(/[\\/?*[\]:]/g, '-')
    .replace(/^history$/i, '$& 1')
    .slice(0, LONGEST_SHEET_NAME);

export function writeExcel(sheets: Sheet[]): Uint8Array {
  const book = utils.book_new();
  for (const { name, headings, rows } of sheets) {
    const all = [headings, ...rows];
    const sheet = utils.aoa_to_sheet(
      all.map((row) => row.map(cellOf)),
      { dense: true },
    );
    sheet['!autofilter'] = { ref: sheet['!ref'] ?? 'A1' };
    sheet['!cols'] = headings.map((_, column) => {
      const longest = Math.max(...all.slice(0, ROWS_MEASURED).map((row) => writtenForm(row[column]).length));
      return { wch: Math.min(WIDEST_COLUMN, longest + 5) };
    });
    utils.book_append_sheet(book, sheet, allowedName(name), true);
  }
  // The library's own packing leaves a large export too big to be imported again.
  return zipSync(unzipSync(write(book, { type: 'buffer', bookType: 'xlsx', bookSST: true }) as Buffer), { level: 3 });
}
