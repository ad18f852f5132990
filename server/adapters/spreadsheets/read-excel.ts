import type { SheetReading } from '../../src/ports';
import { readXls } from './read-xls';
import { readXlsx } from './read-xlsx';

const ZIP_MARK = 'PK';

/** Goes by the bytes, since files are often saved under the other format's ending. */
export async function readExcel(bytes: Uint8Array, maxRows: number): Promise<SheetReading> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  try {
    return file.toString('latin1', 0, 2) === ZIP_MARK ? await readXlsx(file, maxRows) : readXls(file);
  } catch {
    return { problem: 'unreadable' };
  }
}
