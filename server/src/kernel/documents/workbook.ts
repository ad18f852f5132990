import { Readable } from 'node:stream';
import { documentTypes } from '@erp/domain/files/entities';
import type { Cell, Sheet, Workbook } from '../../ports';
import type { Reader } from '../handlers';

export const EXCEL_DIGITS = 15;
export const EXCEL_DAY_ZERO = '1899-12-30';

/** `name` has no ending. */
const workbookFile = (name: string, pieces: Uint8Array[]) => ({
  name: `${name.replace(/[\\/:]/g, '-')}.xlsx`,
  contentType: documentTypes.xlsx,
  body: Readable.from(pieces),
});

/** An Excel file of sheets that are short enough to hold whole. */
export async function writeWorkbook({ ports }: Pick<Reader, 'ports'>, name: string, sheets: Sheet[]) {
  const workbook = await ports.spreadsheets.create();
  for (const sheet of sheets) await workbook.addSheet(sheet);
  return workbookFile(name, await workbook.finish());
}

/** An Excel file of one sheet, whose rows arrive a page at a time. */
export class LongSheet {
  rowCount = 0;
  private workbook?: Workbook;

  constructor(
    private readonly reader: Pick<Reader, 'ports'>,
    private readonly top: Omit<Sheet, 'rows'>,
  ) {}

  async add(rows: Cell[][]): Promise<void> {
    this.rowCount += rows.length;
    if (rows.length) await (this.workbook?.addRows(rows) ?? this.start(rows));
  }

  async finish(fileName: string) {
    return workbookFile(fileName, await (this.workbook ?? (await this.start([]))).finish());
  }

  private async start(rows: Cell[][]) {
    this.workbook = await this.reader.ports.spreadsheets.create();
    await this.workbook.addSheet({ ...this.top, rows });
    return this.workbook;
  }
}
