import { read, SSF, utils, type CellObject, type WorkSheet } from '@e965/xlsx';
import { addDays } from '@erp/domain/core/dates';
import { MEGABYTE } from '@erp/domain/files/entities';
import { Unzip, UnzipInflate } from 'fflate';
import { EXCEL_DAY_ZERO, EXCEL_DIGITS } from '../../src/kernel/documents/workbook';
import type { ReadCell, SheetReading } from '../../src/ports';

const MAX_UNPACKED_BYTES = 150 * MEGABYTE;
/** Packed data swells at most a thousandfold, so no step unpacks much. */
const STEP_BYTES = 16_384;
const MAX_COLUMNS = 200;
const MAC_DAY_ZERO = '1904-01-01';

/** Unpacks without keeping anything, since the sizes that an archive declares may be false. */
function measure(bytes: Uint8Array, maxRows: number): SheetReading | undefined {
  let unpacked = 0;
  let mostRows = 0;
  const archive = new Unzip((file) => {
    let rows = 0;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      const endedRows = Buffer.from(chunk).toString('latin1').split('</row>').slice(0, -1);
      rows += endedRows.filter((row) => row.includes('</v>') || row.includes('</is>')).length;
      mostRows = Math.max(mostRows, rows);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES));
    if (mostRows > maxRows) return { problem: 'tooManyRows' };
    if (unpacked > MAX_UNPACKED_BYTES) return { problem: 'tooLarge' };
  }
  return undefined;
}

function valueOf({ t: type, v: value, z: format = '' }: CellObject, dayZero: string): ReadCell {
  if (type === 'e') return utils.format_cell({ t: type, v: value });
  if (typeof value !== 'number' || !Number.isFinite(value)) return String(value ?? '');
  // Past these digits a stored number holds only noise, which Excel never shows.
  const shown = (number: number) => (Number.isInteger(number) ? number : Number(number.toPrecision(EXCEL_DIGITS)));
  const pattern = String(format);
  if (pattern === 'General') return shown(value);
  if (SSF.is_date(pattern) && value > 0 && value < 1e6) return { date: addDays(dayZero, Math.floor(value)) };
  if (/[0#]%/.test(pattern)) return { percent: shown(value * 100) };
  return /^00+$/.test(pattern) && Number.isInteger(value) ? String(value).padStart(pattern.length, '0') : shown(value);
}

function rowsOf(sheet: WorkSheet, dayZero: string): ReadCell[][] {
  const data = (sheet['!data'] ?? []) as (CellObject[] | undefined)[];
  const rows = Array.from(data, (cells = [], index) => {
    // The library's cells take most of the memory, so each row is let go once it is read.
    data[index] = undefined;
    const values = Array.from(cells.slice(0, MAX_COLUMNS), (cell?: CellObject) => (cell ? valueOf(cell, dayZero) : ''));
    return values.slice(0, values.findLastIndex((value) => value !== '') + 1);
  });
  // Text merged down a column is true of each row. A figure is not: it would count again and again.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const text = rows[start.r]?.[start.c];
    if (typeof text !== 'string' || !/\p{L}/u.test(text)) continue;
    for (const row of rows.slice(start.r, end.r + 1)) row[start.c] = text;
  }
  return rows;
}

export function readExcel(bytes: Uint8Array, maxRows: number): SheetReading {
  try {
    const excess = measure(bytes, maxRows);
    if (excess) return excess;
    // `raw` keeps the library from guessing at numbers in the HTML that some programs save as .xls.
    const options = { dense: true, raw: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
    const book = read(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options);
    // It takes any other bytes for text, in an encoding that it guesses.
    if (!book.bookType && !book.Workbook) return { problem: 'unreadable' };
    const dayZero = book.Workbook?.WBProps?.date1904 ? MAC_DAY_ZERO : EXCEL_DAY_ZERO;
    const visible = book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden);
    return { sheets: visible.map((name) => ({ name, rows: rowsOf(book.Sheets[name] ?? {}, dayZero) })) };
  } catch {
    return { problem: 'unreadable' };
  }
}
