import Big from 'big.js';
import * as z from 'zod';
import { numberText } from './format';
import { MAX_MONEY, MAX_QUANTITY } from './numbers';
import { msg } from './text';
import { failsWith } from './validation';

export const MAX_LINES = 1000;

const m = {
  unprintable: msg(
    'Có ký tự không in được. Hãy gõ lại.',
    'This holds a character that cannot be printed. Type it again.',
  ),
  notNumber: msg('Hãy nhập một số', 'Enter a number'),
  negative: msg('Không được là số âm', 'Cannot be negative'),
  zero: msg('Phải lớn hơn 0', 'Must be more than 0'),
  tooPrecise: msg('Tối đa 6 chữ số thập phân', 'Use at most 6 decimal places'),
  tooBig: msg('Không được lớn hơn {limit}', 'Must be {limit} or less'),
  year: msg('Năm phải từ 1900 đến 2199', 'The year must be from 1900 to 2199'),
  backwards: msg('Ngày kết thúc không được trước ngày bắt đầu', 'The period cannot end before it begins'),
};

export const id = z.guid().toLowerCase();

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const isStorable = (value: string) => !value.includes('\0') && !/\p{Surrogate}/u.test(value);

export const text = (maxLength: number) =>
  z.string().trim().normalize('NFC').max(maxLength).refine(isStorable, failsWith(m.unprintable));

export const code = text(100).min(1);
export const name = text(300).min(1);
export const note = text(4000);
export const email = z.string().trim().toLowerCase().max(254).check(z.email());

const hasUsualYear = (value: string) => /^(19|20|21)/.test(value);
export const date = z.iso.date({ abort: true }).refine(hasUsualYear, failsWith(m.year));
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasUsualYear, failsWith(m.year))
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString()));

/** The `at` of a queued command: when it happened, which the outbox fills in. */
export const happenedAt = instant.optional();

/** An amount that someone enters. */
export const money = z.int().min(0).max(MAX_MONEY);
export const positiveMoney = z.int().min(1).max(MAX_MONEY);
/** An amount that the server reports, of either sign. */
export const balance = z.int();

const DECIMAL = /^-?\d{1,30}(\.\d{1,30})?$/;

/** An exact decimal that the server reports, of either sign. */
export const figure = z
  .string()
  .refine((value) => DECIMAL.test(value), failsWith(m.notNumber))
  .meta({ format: 'decimal', examples: ['12.5'] });

const decimalUpTo = (limit: number) =>
  figure
    .refine((value) => !value.startsWith('-'), failsWith(m.negative))
    .refine((value) => !/\.\d{6}0*[1-9]/.test(value), failsWith(m.tooPrecise))
    .refine((value) => Big(value).lte(limit), failsWith(m.tooBig({ limit: numberText(limit) })));

export const quantity = decimalUpTo(MAX_QUANTITY);
export const positiveQuantity = quantity.refine((value) => Big(value).gt(0), failsWith(m.zero));
export const percent = decimalUpTo(100);
export const unitCost = decimalUpTo(MAX_MONEY);

/** Typed as `object`, since zod's own type for it cannot be joined with a `clientId`. */
export const nothing: z.ZodType<object> = z.object({});
export const byId = z.object({ id });

/** Pass to `.check()` on any input with `from` and `to`. */
export const runsForward = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  failsWith(m.backwards, 'to'),
);
export const period = z.object({ from: date, to: date }).check(runsForward);

/** The input of a `save`. A draft has no defaults: they would overwrite the fields that were not sent. */
export const saveOf = <Shape extends z.ZodRawShape>(draft: z.ZodObject<Shape>) =>
  draft.partial().extend({ id: id.optional() });

export const listInput = z.object({
  search: text(300).optional(),
  cursor: text(2000).nullish(),
  limit: z.int().min(1).max(200).optional(),
});

export const sortedBy = <const Keys extends readonly [string, ...string[]]>(...keys: Keys) => ({
  sort: z.enum(keys).optional(),
  descending: z.boolean().optional(),
});

export const pageOf = <Row extends z.ZodType>(row: Row) =>
  z.object({ rows: z.array(row), nextCursor: z.string().nullable() });

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}
