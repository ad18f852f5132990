import * as z from 'zod';
import { keysOf } from '../core/collections';
import { currencyDigits } from '../core/format';
import { code, date, email, id, instant, name, note, percent } from '../core/schemas';
import { languages, msg } from '../core/text';
import { failsWith } from '../core/validation';

export const currency = z.enum(keysOf(currencyDigits));

export const company = z.object({
  id,
  name,
  currency,
  timeZone: code,
  taxCode: code.nullable(),
  address: note.nullable(),
  defaultVatRate: percent.nullable(),
  /** Nothing posts on or before this date. */
  lockDate: date.nullable(),
  createdAt: instant,
});
export type Company = z.infer<typeof company>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format();
    return /^(UTC|[A-Z]\w+\/[\w/+-]+)$/.test(timeZone);
  } catch {
    return false;
  }
}

/** The currency is not here: every stored amount is in it. */
export const companyDraft = z.object({
  name,
  timeZone: code.refine(
    isTimeZone,
    failsWith(msg('Hãy nhập múi giờ dạng Asia/Ho_Chi_Minh', 'Enter a time zone like Asia/Ho_Chi_Minh')),
  ),
  taxCode: code.nullish(),
  address: note.nullish(),
  defaultVatRate: percent.nullish(),
});

export const userLabel = msg('Nhân viên', 'Person');

export const user = z.object({
  id,
  companyId: id,
  email,
  fullName: name,
  roleId: id,
  siteId: id.nullable(),
  managerId: id.nullable(),
  language: z.enum(languages),
  active: z.boolean(),
});
export type User = z.infer<typeof user>;

export const userDraft = z.object({
  email,
  fullName: name,
  roleId: id,
  siteId: id.nullish(),
  managerId: id.nullish(),
  active: z.boolean().optional(),
});
