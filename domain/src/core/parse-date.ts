import { date } from './schemas';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A written date as `YYYY-MM-DD`, or undefined if it is none. A year in front is read as such in either order. */
export function readDate(text: string, order: DateOrder = 'dayFirst'): string | undefined {
  const parts =
    /^(\d{1,4})[-/. ](\d{1,2})[-/. ](\d{1,4})$/.exec(text.trim()) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text.trim());
  const [, first = '', second = '', third = ''] = parts ?? [];
  const [year, month, day] =
    first.length === 4
      ? [first, second, third]
      : order === 'dayFirst'
        ? [third, second, first]
        : [third, first, second];
  return date.safeParse(`${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .data;
}
