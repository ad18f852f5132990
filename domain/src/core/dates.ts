/** Dates are `YYYY-MM-DD` and instants ISO 8601 in UTC. Both compare as text, and neither knows the machine's zone. */

import { remembering } from './remembering';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Period {
  from: string;
  to: string;
}

const digits = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' } as const;

/** Intl is slow, and nearly every question is about the same few minutes. */
const clockOf = remembering((timeZone: string) => {
  const format = new Intl.DateTimeFormat('en-GB', { timeZone, hourCycle: 'h23', ...digits });
  return remembering((minutes: number) => {
    const [day, month, year, hour, minute] = format.format(minutes * MINUTE).match(/\d+/g) ?? [];
    return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
  });
});

/** What the calendar and the clock on the wall show in a zone at an instant. */
export const wallClock = (instant: string, timeZone: string): Readonly<{ date: string; time: string }> =>
  clockOf(timeZone)(Math.floor(Date.parse(instant) / MINUTE));

export const dateIn = (instant: string, timeZone: string): string => wallClock(instant, timeZone).date;

/** The instant at which a zone's wall clock shows this date and `HH:mm`. */
export function instantAt(date: string, time: string, timeZone: string): string {
  const wanted = `${date}T${time}:00.000Z`;
  const correct = (guess: string) => {
    const shown = wallClock(guess, timeZone);
    return later(guess, Date.parse(wanted) - Date.parse(`${shown.date}T${shown.time}:00.000Z`));
  };
  // The first correction may cross a change of offset, which the second one mends.
  return correct(correct(wanted));
}

export const later = (instant: string, milliseconds: number): string =>
  new Date(Date.parse(instant) + milliseconds).toISOString();

export const addDays = (date: string, days: number): string => later(date, days * DAY).slice(0, 10);

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY;

/** 1 is Monday and 7 is Sunday. */
export const weekday = (date: string): number => new Date(date).getUTCDay() || 7;

/** The month that holds a date (or is named `YYYY-MM`), moved by a number of months. */
export function monthOf(date: string, offset = 0): Period {
  const start = (months: number) =>
    new Date(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + months)).toISOString().slice(0, 10);
  return { from: start(offset), to: addDays(start(offset + 1), -1) };
}
