import { DAY } from '@erp/domain/core/dates';
import { EXCEL_DAY_ZERO, EXCEL_DIGITS } from '../../src/kernel/documents/workbook';
import type { Cell, Sheet, Workbook } from '../../src/ports';
import { PackedPart } from './packed-part';
import { escaped, frameOf, NAMESPACE, TEXTS_PATH } from './workbook-frame';

const LONGEST_SHEET_NAME = 31;
const LONGEST_TEXT = 32_767;
const WIDEST_COLUMN = 50;
const ROWS_MEASURED = 200;
/** Between so many, other requests get their turn. */
const ROWS_AT_ONCE = 200;
/** A text that comes again after so many others is stored again. */
const TEXTS_REMEMBERED = 2000;
const TEXT_FORMAT = '@';
const DAY_ZERO = Date.parse(EXCEL_DAY_ZERO);

const writtenForm = (cell: Cell) =>
  cell && typeof cell === 'object'
    ? 'date' in cell
      ? cell.date + (cell.time ?? '')
      : cell.decimal
    : String(cell ?? '');

const lettersOf = (column: number): string =>
  (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));

function widthsOf(headings: string[], rows: Cell[][]) {
  const measured = [headings, ...rows.slice(0, ROWS_MEASURED)];
  const columns = headings.map((_, column) => {
    const width = Math.min(WIDEST_COLUMN, Math.max(...measured.map((row) => writtenForm(row[column]).length)) + 5);
    return `<col min="${column + 1}" max="${column + 1}" width="${width}" customWidth="1"/>`;
  });
  return columns.length ? `<cols>${columns.join('')}</cols>` : '';
}

interface OpenSheet {
  name: string;
  path: string;
  part: PackedPart;
  letters: string[];
  rowCount: number;
}

/** Writes an .xlsx file row by row. SheetJS would first hold every cell, and then all of their XML. */
export class ExcelWorkbook implements Workbook {
  private readonly sheets: OpenSheet[] = [];
  private readonly formats = [TEXT_FORMAT];
  private readonly numberStyles: number[] = [];
  private readonly texts = new PackedPart(`xl/${TEXTS_PATH}`, `<sst ${NAMESPACE}>`);
  private readonly textPlaces = new Map<string, number>();
  private textCount = 0;
  private newTexts = '';

  async addSheet({ name, headings, rows }: Sheet): Promise<void> {
    const path = `worksheets/sheet${this.sheets.length + 1}.xml`;
    const part = new PackedPart(`xl/${path}`, `<worksheet ${NAMESPACE}>${widthsOf(headings, rows)}<sheetData>`);
    const letters = headings.map((_, column) => lettersOf(column));
    this.sheets.push({ name: this.allowedName(name), path, part, letters, rowCount: 0 });
    await this.addRows([headings, ...rows]);
  }

  async addRows(rows: Cell[][]): Promise<void> {
    const sheet = this.sheets.at(-1);
    if (!sheet) throw new Error('Rows need a sheet');
    for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
      let xml = '';
      for (const row of rows.slice(start, start + ROWS_AT_ONCE)) xml += this.rowXml(sheet, row);
      await sheet.part.caughtUp();
      await this.texts.caughtUp();
      sheet.part.write(xml);
      this.texts.write(this.newTexts);
      this.newTexts = '';
    }
  }

  finish(): Promise<Uint8Array[]> {
    const sheets = this.sheets.map((sheet) => ({
      ...sheet,
      range: `A1:${sheet.letters.at(-1) ?? 'A'}${sheet.rowCount}`,
    }));
    for (const { part, range } of sheets) part.write(`</sheetData><autoFilter ref="${range}"/></worksheet>`);
    this.texts.write('</sst>');
    return PackedPart.zip([...frameOf(sheets, this.formats), this.texts, ...sheets.map(({ part }) => part)]);
  }

  private rowXml(sheet: OpenSheet, cells: Cell[]) {
    const row = String((sheet.rowCount += 1));
    let xml = `<row r="${row}">`;
    for (const [column, letters] of sheet.letters.entries()) {
      const cell = cells[column];
      if (cell !== null && cell !== undefined) xml += `<c r="${letters}${row}" ${this.contentOf(cell)}</v></c>`;
    }
    return `${xml}</row>`;
  }

  private contentOf(cell: NonNullable<Cell>) {
    if (typeof cell === 'object' && 'date' in cell) {
      const days = (Date.parse(cell.time ? `${cell.date}T${cell.time}Z` : cell.date) - DAY_ZERO) / DAY;
      return `s="${this.styleOf(cell.time ? 'dd/mm/yyyy hh:mm' : 'dd/mm/yyyy')}"><v>${days}`;
    }
    const written = writtenForm(cell);
    // Excel would round a longer number without a word.
    if (typeof cell === 'string' || (written.length > EXCEL_DIGITS && written.replace(/\D/g, '').length > EXCEL_DIGITS))
      return `s="${this.styleOf(TEXT_FORMAT)}" t="s"><v>${this.placeOf(written)}`;
    const decimals = written.includes('.') ? written.length - written.indexOf('.') - 1 : 0;
    this.numberStyles[decimals] ??= this.styleOf(decimals ? `#,##0.${'0'.repeat(decimals)}` : '#,##0');
    return `s="${this.numberStyles[decimals]}"><v>${Number(written)}`;
  }

  private styleOf(format: string) {
    return this.formats.indexOf(format) + 1 || this.formats.push(format);
  }

  /** Texts go in a table of their own, as Excel keeps them. Not every viewer shows those that stand in their cells. */
  private placeOf(text: string) {
    const known = this.textPlaces.get(text);
    if (known !== undefined) return known;
    if (this.textPlaces.size >= TEXTS_REMEMBERED) this.textPlaces.clear();
    this.textPlaces.set(text, this.textCount);
    this.newTexts += `<si><t xml:space="preserve">${escaped(text.slice(0, LONGEST_TEXT))}</t></si>`;
    return this.textCount++;
  }

  /** Excel keeps the name History for itself, and no two sheets may share a name. */
  private allowedName(wanted: string, ending = ''): string {
    const name = wanted.replace(/[\\/?*[\]:]|^'|'$/g, '-').slice(0, LONGEST_SHEET_NAME - ending.length) + ending;
    const taken = ['history', ...this.sheets.map((sheet) => sheet.name.toLowerCase())];
    return taken.includes(name.toLowerCase()) ? this.allowedName(wanted, ` ${Number(ending) + 1}`) : name;
  }
}
