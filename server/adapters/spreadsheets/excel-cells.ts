import { SSF, type Range } from '@e965/xlsx';
import { addDays } from '@erp/domain/core/dates';
import { EXCEL_DAY_ZERO, EXCEL_DIGITS } from '../../src/kernel/documents/workbook';
import type { ReadCell } from '../../src/ports';

export const MAX_COLUMNS = 200;
const MAC_DAY_ZERO = '1904-01-01';

/** Past these digits a stored number holds only noise, which Excel never shows. */
const shown = (number: number) => (Number.isInteger(number) ? number : Number(number.toPrecision(EXCEL_DIGITS)));

/** Only its format tells that a stored number is a date, a percentage or a code. */
export function numberCell(value: number, format: string, countsFrom1904: boolean): ReadCell {
  if (!Number.isFinite(value)) return String(value);
  if (format === 'General') return shown(value);
  if (SSF.is_date(format) && value > 0 && value < 1e6)
    return { date: addDays(countsFrom1904 ? MAC_DAY_ZERO : EXCEL_DAY_ZERO, Math.floor(value)) };
  if (/[0#]%/.test(format)) return { percent: shown(value * 100) };
  return /^00+$/.test(format) && Number.isInteger(value) ? String(value).padStart(format.length, '0') : shown(value);
}

/** Text merged down a column is true of each row. A figure is not: it would count again and again. */
export function spreadMerged(rows: ReadCell[][], { s: start, e: end }: Range): void {
  const text = rows[start.r]?.[start.c];
  if (typeof text !== 'string' || !/\p{L}/u.test(text)) return;
  for (const row of rows.slice(start.r, end.r + 1)) row[start.c] = text;
}
