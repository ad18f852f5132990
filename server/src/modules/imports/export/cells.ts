import { weekdayLabels } from '@erp/domain/calendar/work-calendar';
import { wallClock } from '@erp/domain/core/dates';
import type { FieldRule } from '@erp/domain/core/fields';
import { currencyDigits, monthText } from '@erp/domain/core/format';
import { balance, date, figure, instant, money, positiveMoney } from '@erp/domain/core/schemas';
import { inEachLanguage, msg, translate, type Text } from '@erp/domain/core/text';
import { fieldCatalog } from '@erp/domain/field-catalog';
import { fieldAccessLabels } from '@erp/domain/identity/roles';
import { reasonText } from '@erp/domain/production/reasons';
import { standardName } from '@erp/domain/setup/standard-names';
import Big from 'big.js';
import type { Reader } from '../../../kernel/handlers';
import type { Cell } from '../../../ports';
import { labelsFor } from './choices';
import { definitionOf, type Leaf, type Schema } from './leaves';

const m = { yes: msg('Có', 'Yes'), no: msg('Không', 'No') };

const isOneOf = (schema: Schema | undefined, ...bases: Schema[]): boolean =>
  schema !== undefined && (bases.includes(schema) || isOneOf(schema._zod.parent, ...bases));

function ruleText({ entity, field, access }: FieldRule): Text {
  const known = fieldCatalog().find((each) => each.entity === entity && each.field === field);
  const parts = [known?.entityLabel ?? entity, known?.label ?? field, fieldAccessLabels[access]];
  return inEachLanguage((language) => parts.map((part) => translate(part, language)).join(' · '));
}

/** Stored words that each person reads in their own language, by the last key of their path. */
const wordings: Record<string, (value: never) => Text | string | undefined> = {
  roleName: standardName,
  accountName: standardName,
  toAccountName: standardName,
  categoryName: standardName,
  reason: reasonText,
  statusReason: reasonText,
  period: monthText,
  fieldRules: ruleText,
  workDays: (day: number) => weekdayLabels[day],
  morningOnlyDays: (day: number) => weekdayLabels[day],
  // Its heading is "Active", as on the files that are imported.
  archived: (archived: boolean) => (archived ? m.no : m.yes),
};

/** Those whose schemas do not say what they hold. */
const AMOUNTS = /^(cost|unitCost|unitPrice)$/;
const DAYS = /^(from|to|date|.*Date|.*On)$/;

/** Turns a leaf's values into cells, by its schema: numbers and dates as such, and words for anything else. */
export function cellWriter({ language, company }: Reader, { path, forms }: Leaf): (value: never) => Cell {
  const key = path.at(-1) ?? '';
  const schema = forms.map((form) => form.schema).find((each) => definitionOf(each).type !== 'null');
  const wording = wordings[key];
  const unit = 10 ** currencyDigits[company.currency];

  if (wording) return (value) => translate(wording(value) ?? '', language);
  if (isOneOf(schema, money, positiveMoney, balance) || AMOUNTS.test(key))
    return (amount: number | string) => ({ decimal: unit === 1 ? String(amount) : Big(amount).div(unit).toFixed() });
  if (isOneOf(schema, figure)) return (decimal: string) => ({ decimal });
  if (isOneOf(schema, date) || DAYS.test(key)) return (day: string) => ({ date: day });
  if (isOneOf(schema, instant)) return (at: string) => wallClock(at, company.timeZone);

  const labels: Record<string, Text> = {};
  for (const form of forms) {
    const values = [...(form.schema._zod.values ?? [])].filter((value) => typeof value === 'string');
    if (values.length && !labelsFor(values)) throw new Error(`export/choices.ts has no words for ${values.join(', ')}`);
    if (values.length) Object.assign(labels, labelsFor(values));
  }
  return (value: string | number | boolean | Text) => {
    if (typeof value === 'boolean') return (value ? m.yes : m.no)[language];
    if (typeof value === 'object') return value[language];
    return Object.hasOwn(labels, value) ? labels[value]?.[language] : value;
  };
}
