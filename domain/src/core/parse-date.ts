import { date } from './schemas';
import { fold } from './text';

export const dateOrders = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof dateOrders)[number];

const months = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** One with a zone is not here, since its day may not be the company's. */
const TIME_OF_DAY = /(t|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?(am|pm|sa|ch))?$/;

/** The groups of each spelling that hold its year, month and day. Without them, the order decides. */
const spellings: [RegExp, number[]?][] = [
  [/^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/, [1, 2, 3]],
  [/^(\d{1,2})[-/. ](\d{1,2})[-/. ](\d{4}|\d\d)$/],
  [/^(\d\d)(\d\d)(\d{4})$/],
  [/^(\d{4})(\d\d)(\d\d)$/, [1, 2, 3]],
  [/^(?:ngay )?(\d{1,2}) (?:thang|thg) (\d{1,2}),? (?:nam )?(\d{4})$/, [3, 2, 1]],
  [/^(\d{1,2})[-/. ]+([a-z]{3})[a-z]*[-/., ]+(\d{4}|\d\d)$/, [3, 2, 1]],
  [/^([a-z]{3})[a-z]*\.? (\d{1,2}),? (\d{4})$/, [3, 1, 2]],
];

/** A written date as `YYYY-MM-DD`, or undefined if it is none. The order counts only where the spelling leaves it open. */
export function readDate(text: string, order: DateOrder = 'dayFirst'): string | undefined {
  const written = fold(text.normalize('NFKC')).trim().replace(TIME_OF_DAY, '');
  for (const [spelling, groups = order === 'dayFirst' ? [3, 2, 1] : [3, 1, 2]] of spellings) {
    const parts = spelling.exec(written);
    if (!parts) continue;
    const [year = '', month = '', day = ''] = groups.map((group) => parts[group]);
    const monthNumber = String(months.indexOf(month) + 1 || month);
    const read = date.safeParse(`${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`);
    if (read.success) return read.data;
  }
  return undefined;
}
