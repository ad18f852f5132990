import { documentTypes } from '@erp/domain/files/entities';
import type { Sheet } from '../../ports';
import type { Reader } from '../handlers';

export const EXCEL_DIGITS = 15;
export const EXCEL_DAY_ZERO = '1899-12-30';

/** An Excel file. `name` has no ending. */
export const writeWorkbook = async ({ ports }: Pick<Reader, 'ports'>, name: string, sheets: Sheet[]) => ({
  name: `${name.replace(/[\\/:]/g, '-')}.xlsx`,
  contentType: documentTypes.xlsx,
  body: await ports.spreadsheets.write(sheets),
});
