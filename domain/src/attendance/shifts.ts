import Big from 'big.js';
import * as z from 'zod';
import { keysOf } from '../core/collections';
import { addDays, dateIn, HOUR, instantAt, MINUTE } from '../core/dates';
import { writes } from '../core/fields';
import { date, id, instant, name, note } from '../core/schemas';
import { msg, type Text } from '../core/text';
import { failsWith } from '../core/validation';
import { punch, punchFields } from './punches';

export const LONGEST_SHIFT = 16 * HOUR;
const NIGHT = { from: '22:00', to: '06:00' };

export const shiftLabel = msg('Ca làm việc', 'Shift');

export const shiftStateLabels = {
  open: msg('Đang trong ca', 'On shift'),
  closed: msg('Đã ra ca', 'Finished'),
  forgotten: msg('Quên chấm ra', 'No clock-out'),
  void: msg('Không tính', 'Void'),
};

const times = { startedAt: instant, endedAt: instant.nullable() };

export const shift = z.object({
  id,
  userId: id,
  /** The day it began. */
  date,
  ...times,
  state: z.enum(keysOf(shiftStateLabels)),
  minutes: z.int(),
  nightMinutes: z.int(),
  inReview: z.boolean(),
});
export type Shift = z.infer<typeof shift>;

export const shiftDetail = shift.extend({
  userName: name,
  canCorrect: z.boolean(),
  punches: z.array(punch),
  /** Each gives the times that it set. One without them voided the shift. */
  corrections: z.array(z.object({ at: instant, byName: name, reason: note, ...times, startedAt: instant.nullable() })),
});
export type ShiftDetail = z.infer<typeof shiftDetail>;

const timeOfDay = writes(
  z
    .string()
    .refine(
      (time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time),
      failsWith(msg('Hãy nhập giờ dạng 07:30', 'Enter a time like 07:30')),
    ),
  punchFields.at,
);

/** Without an `id` it adds a shift that was never punched. An `end` before the `start` is on the next day. */
export const correction = z.object({
  id: id.optional(),
  userId: id,
  date,
  start: timeOfDay,
  /** Left out for someone who is still at work. */
  end: timeOfDay.nullish(),
  reason: note.min(1),
});

const minuteOf = (instant: string) => Math.floor(Date.parse(instant) / MINUTE);

/** Seconds are dropped from both ends, so the length agrees with the times that people are shown. */
export function workedMinutes(startedAt: string, endedAt: string, timeZone: string) {
  const [start, end] = [minuteOf(startedAt), minuteOf(endedAt)];
  const day = dateIn(startedAt, timeZone);
  const inNightFrom = (evening: string) =>
    Math.max(
      0,
      Math.min(end, minuteOf(instantAt(addDays(evening, 1), NIGHT.to, timeZone))) -
        Math.max(start, minuteOf(instantAt(evening, NIGHT.from, timeZone))),
    );
  return { minutes: end - start, nightMinutes: inNightFrom(addDays(day, -1)) + inNightFrom(day) };
}

export const hoursOf = (minutes: number): string => Big(minutes).div(60).round(2).toFixed();

export function durationText(minutes: number): Text {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60 ? ` ${String(minutes % 60).padStart(2, '0')}` : ''];
  return { vi: `${hours} giờ${rest}`, en: `${hours} h${rest}` };
}
