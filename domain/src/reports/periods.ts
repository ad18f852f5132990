import { addDays, daysBetween, monthOf, type Period } from '../core/dates';

/** Every date that a document can have, and the day after a lock on the last of them. */
export const ALL_TIME: Period = { from: '1900-01-01', to: '2200-12-31' };

export const upTo = (date: string): Period => ({ from: ALL_TIME.from, to: date });

export const spans = ['day', 'month'] as const;
export type Span = (typeof spans)[number];

const monthNumber = (date: string) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
const monthsIn = ({ from, to }: Period) => monthNumber(to) - monthNumber(from) + 1;
const daysIn = ({ from, to }: Period) => daysBetween(from, to) + 1;

/** As many whole months, or else as many days, ending where this period begins. */
export function periodBefore(period: Period): Period {
  const { from, to } = period;
  const isWholeMonths = from === monthOf(from).from && to === monthOf(to).to;
  return {
    from: isWholeMonths ? monthOf(from, -monthsIn(period)).from : addDays(from, -daysIn(period)),
    to: addDays(from, -1),
  };
}

export const fitsByDay = (period: Period): boolean => daysIn(period) <= 366;

export const spanFor = (period: Period, wanted?: Span): Span =>
  fitsByDay(period) ? (wanted ?? (daysIn(period) <= 62 ? 'day' : 'month')) : 'month';

/** A period's days or months. The first and last month are cut to fit it. */
export function slicesOf(period: Period, span: Span): Period[] {
  return Array.from({ length: span === 'day' ? daysIn(period) : monthsIn(period) }, (_, index) => {
    const day = addDays(period.from, index);
    const { from, to } = span === 'day' ? { from: day, to: day } : monthOf(period.from, index);
    return { from: from < period.from ? period.from : from, to: to > period.to ? period.to : to };
  });
}

export const latestOf = (first: string, ...others: string[]): string =>
  others.reduce((latest, date) => (date > latest ? date : latest), first);
