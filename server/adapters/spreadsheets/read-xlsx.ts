import { utils } from '@e965/xlsx';
import { MEGABYTE } from '@erp/domain/files/entities';
import type { ReadCell, SheetReading } from '../../src/ports';
import { MAX_COLUMNS, numberCell, spreadMerged } from './excel-cells';
import { bookIn, Runs, type Book } from './xlsx-book';
import { openArchive, type Attributes, type XmlArchive } from './xml-archive';

const MAX_UNPACKED_BYTES = 150 * MEGABYTE;
const EXCEL_ROWS = 1_048_576;

function valueOf({ t: type = 'n', s: style = '0' }: Attributes, text: string, book: Book): ReadCell {
  if (!text) return '';
  if (type === 'n') return numberCell(Number(text), book.formats[Number(style)] ?? 'General', book.countsFrom1904);
  if (type === 'b') return String(text === '1' || text.toLowerCase() === 'true');
  if (type === 'd' && /^\d{4}-\d\d-\d\d/.test(text)) return { date: text.slice(0, 10) };
  const value = type === 's' ? book.texts[Number(text)] : text;
  if (value === undefined) throw new Error('A cell names a text that the workbook lacks');
  return value;
}

/** Undefined when more than `maxRows` hold anything. A row or cell that does not say where it is comes next. */
async function rowsIn({ visit }: XmlArchive, path: string | undefined, book: Book, maxRows: number) {
  const rows: ReadCell[][] = [];
  const runs = new Runs();
  const cells: ReadCell[] = [];
  let cell: Attributes = {};
  let [row, column, filledRows] = [-1, -1, 0];
  // Rows that only have a style may run to the end of the sheet.
  let isWritten = false;

  function endCell() {
    column = cell.r ? utils.decode_cell(cell.r).c : column + 1;
    const text = runs.take();
    isWritten ||= text !== '';
    const value = valueOf(cell, text, book);
    if (value === '' || column >= MAX_COLUMNS) return;
    while (cells.length < column) cells.push('');
    cells[column] = value;
  }

  function endRow() {
    column = -1;
    if (!isWritten) return;
    isWritten = false;
    if (!(row < EXCEL_ROWS)) throw new Error('A row is outside the sheet');
    while (rows.length < row) rows.push([]);
    if (cells.length) filledRows += 1;
    rows[row] = cells.splice(0);
  }

  await visit(path, {
    open(name, attributes) {
      if (name === 'c') cell = attributes;
      else if (name === 'row') row = attributes.r ? Number(attributes.r) - 1 : row + 1;
      else if (name === 'mergeCell' && attributes.ref) spreadMerged(rows, utils.decode_range(attributes.ref));
      else runs.open(name);
    },
    close(name, text) {
      if (name === 'c') endCell();
      else if (name === 'row') endRow();
      else runs.close(name, text);
    },
    hasEnough: () => filledRows > maxRows,
  });
  return filledRows > maxRows ? undefined : rows;
}

/** Keeps only the values. SheetJS would hold the XML of each sheet whole, and an object for every cell. */
export async function readXlsx(bytes: Buffer, maxRows: number): Promise<SheetReading> {
  const archive = await openArchive(bytes);
  if (archive.unpackedBytes > MAX_UNPACKED_BYTES) return { problem: 'tooLarge' };
  const book = await bookIn(archive);
  const sheets = [];
  for (const { name, path } of book.sheets) {
    const rows = await rowsIn(archive, path, book, maxRows);
    if (!rows) return { problem: 'tooManyRows' };
    sheets.push({ name, rows });
  }
  return sheets.length ? { sheets } : { problem: 'unreadable' };
}
