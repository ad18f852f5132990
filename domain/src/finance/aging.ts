import { keysOf } from '../core/collections';
import { addDays, type Period } from '../core/dates';
import { msg } from '../core/text';
import { ALL_TIME } from '../reports/periods';

export const bucketLabels = {
  notDue: msg('Chưa đến hạn', 'Not yet due'),
  days0to30: msg('0–30 ngày', '0–30 days'),
  days31to60: msg('31–60 ngày', '31–60 days'),
  days61to90: msg('61–90 ngày', '61–90 days'),
  over90: msg('Trên 90 ngày', 'Over 90 days'),
};
export type Bucket = keyof typeof bucketLabels;
export const buckets = keysOf(bucketLabels);

export const perBucket = <Value>(valueOf: (bucket: Bucket) => Value) =>
  Object.fromEntries(buckets.map((bucket) => [bucket, valueOf(bucket)])) as Record<Bucket, Value>;

/** The due dates that fall in each bucket. The due day itself is day 0. */
export function dueDatesAt(asOf: string): Record<Bucket, Period> {
  const ago = (days: number) => addDays(asOf, -days);
  return {
    notDue: { from: ago(-1), to: ALL_TIME.to },
    days0to30: { from: ago(30), to: asOf },
    days31to60: { from: ago(60), to: ago(31) },
    days61to90: { from: ago(90), to: ago(61) },
    over90: { from: ALL_TIME.from, to: ago(91) },
  };
}
