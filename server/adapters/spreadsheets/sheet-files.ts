import type { Spreadsheets } from '../../src/ports';

/** Does the work on the thread that calls it. The libraries load on first use. */
export const sheetFiles: Spreadsheets = {
  read: async (bytes, format, maxRows) =>
    format === 'csv'
      ? (await import('./read-csv')).readCsv(bytes, maxRows)
      : (await import('./read-excel')).readExcel(bytes, maxRows),
  create: async () => new (await import('./write-excel')).ExcelWorkbook(),
};
