import type * as z from 'zod';
import type { Field, FieldRule } from '../core/fields';
import { dateText, instantText, numberText } from '../core/format';
import { ownTag, schemaAt } from '../core/schema-walk';
import { date, id, instant } from '../core/schemas';
import { inEachLanguage, msg, translate, type Text } from '../core/text';
import {
  alertLabels,
  approvalTypeLabels,
  fieldAccessLabels,
  moduleLabels,
  roleLabel,
  roleLabels,
} from '../identity/roles';
import { standardCategoryName } from '../setup/standard-names';
import { itemLabel, trackingLabels } from '../inventory/items';
import { moveTypeLabels } from '../inventory/stock';
import { partyLabels } from '../parties/entities';

/** For inputs that are not a field of an entity, and so have no label of their own. */
const commonLabels: Record<string, Text> = {
  ...roleLabels,
  name: msg('Tên', 'Name'),
  fullName: msg('Họ tên', 'Full name'),
  email: msg('E-mail', 'E-mail'),
  roleId: roleLabel,
  managerId: msg('Người quản lý', 'Manager'),
  itemId: itemLabel,
  customerId: partyLabels.customer,
  partyId: msg('Đối tác', 'Party'),
  active: msg('Đang làm việc', 'Active'),
  archived: msg('Ngừng dùng', 'Archived'),
  type: msg('Loại', 'Type'),
  decision: msg('Quyết định', 'Decision'),
  qty: msg('Số lượng', 'Quantity'),
  countedQty: msg('Số đếm được', 'Counted'),
  lines: msg('Số dòng', 'Lines'),
  date: msg('Ngày', 'Date'),
  lockDate: msg('Ngày khóa sổ', 'Lock date'),
  timeZone: msg('Múi giờ', 'Time zone'),
  reason: msg('Lý do', 'Reason'),
  overrideReason: msg('Lý do xuất hàng hết hạn', 'Reason for overriding'),
};

const choiceLabels: Record<string, Record<string, Text>> = {
  modules: moduleLabels,
  manages: moduleLabels,
  approves: approvalTypeLabels,
  alerts: alertLabels,
  tracking: trackingLabels,
  type: { ...moveTypeLabels, ...approvalTypeLabels },
  decision: { approved: msg('Duyệt', 'Approved'), rejected: msg('Từ chối', 'Rejected') },
};

const m = {
  yes: msg('Có', 'Yes'),
  no: msg('Không', 'No'),
  none: msg('Không có', 'None'),
  rule: msg('{entity}, {field}: {access}', '{entity}, {field}: {access}'),
};

interface Lookups {
  timeZone: string;
  fields: readonly Field[];
  nameOf(id: string): Text | undefined;
}

const listed = (texts: (Text | string)[]) =>
  texts.length ? inEachLanguage((language) => texts.map((text) => translate(text, language)).join('; ')) : m.none;

function describeRule({ entity, field, access }: FieldRule, fields: readonly Field[]): Text {
  const known = fields.find((each) => each.entity === entity && each.field === field);
  return m.rule({
    entity: known?.entityLabel ?? entity,
    field: known?.label ?? field,
    access: fieldAccessLabels[access],
  });
}

function describeValue(key: string, value: unknown, schema: z.ZodType, lookups: Lookups): Text | string | undefined {
  if (value === null) return m.none;
  if (typeof value === 'boolean') return value ? m.yes : m.no;
  if (typeof value === 'number') return numberText(value);
  if (key === 'fieldRules') return listed((value as FieldRule[]).map((rule) => describeRule(rule, lookups.fields)));
  if (key === 'category') return standardCategoryName(value) ?? String(value);
  const choices = choiceLabels[key];
  if (choices) return listed([value].flat().flatMap((choice) => choices[String(choice)] ?? []));
  if (Array.isArray(value)) return numberText(value.length);
  if (typeof value !== 'string') return undefined;
  const isFreeText = schema.safeParse('any text').success || key === 'email' || key === 'timeZone';
  if (isFreeText) return value;
  if (id.safeParse(value).success) return lookups.nameOf(value);
  if (date.safeParse(value).success) return dateText(value);
  if (instant.safeParse(value).success) return instantText(value, lookups.timeZone);
  return /^-?[\d.]+$/.test(value) ? numberText(value) : undefined;
}

/** A command's input as labels and values. What cannot be put into words, such as a bare id, is left out. */
export function describeInput(
  schema: z.ZodType,
  input: Record<string, unknown>,
  lookups: Lookups,
): { label: Text; value: Text | string }[] {
  return Object.entries(input).flatMap(([key, given]) => {
    const own = schemaAt(schema, [key]) as z.ZodType;
    const tag = ownTag(own);
    const label = tag?.kind === 'writes' ? tag.fields[0]?.label : (commonLabels[key] ?? tag?.fields[0]?.label);
    const value = label && describeValue(key, given, own, lookups);
    return label && value ? { label, value } : [];
  });
}
