import * as z from 'zod';
import type { Text } from './text';

/** A field of a business entity on which a role can have a rule. */
export interface Field {
  entity: string;
  entityLabel: Text;
  field: string;
  label: Text;
  /** What else a role loses when this field is hidden, for the administrator who sets the rule. */
  alsoHides?: Text;
}

export type FieldName = Pick<Field, 'entity' | 'field'>;

export const fieldAccesses = ['hidden', 'read', 'write'] as const;
export type FieldAccess = (typeof fieldAccesses)[number];

export interface FieldRule {
  entity: string;
  field: string;
  access: FieldAccess;
}

export function defineFields<Name extends string>(
  entity: string,
  entityLabel: Text,
  labels: Record<Name, Text>,
  alsoHides: Partial<Record<NoInfer<Name>, Text>> = {},
): Record<Name, Field> {
  const names = Object.keys(labels) as Name[];
  const describe = (field: Name): Field => ({
    entity,
    entityLabel,
    field,
    label: labels[field],
    alsoHides: alsoHides[field],
  });
  return Object.fromEntries(names.map((field) => [field, describe(field)])) as Record<Name, Field>;
}

/** Fields that give others away, and so are hidden with them: price times quantity is a total, and bills set costs. */
const hiddenWith: Record<string, readonly string[]> = {
  'Item.price': ['SalesOrder.total', 'Invoice.amount'],
  'DiscountPolicy.percent': ['SalesOrder.discount'],
  'Item.cost': ['Invoice.amount', 'Payment.amount'],
};

export function accessTo(rules: readonly FieldRule[], { entity, field }: FieldName): FieldAccess {
  const givenAway = hiddenWith[`${entity}.${field}`];
  if (givenAway && rules.some((rule) => rule.access === 'hidden' && givenAway.includes(`${rule.entity}.${rule.field}`)))
    return 'hidden';
  return rules.find((rule) => rule.entity === entity && rule.field === field)?.access ?? 'write';
}

export interface Tag {
  kind: 'reveals' | 'writes' | 'secret';
  fields: readonly Field[];
}

const tags = new WeakMap<z.core.$ZodType, Tag>();

function tagged<Schema extends z.ZodType>(schema: Schema, tag: Tag): Schema {
  tags.set(schema, tag);
  return schema;
}

/**
 * A value that shows one of these fields, or from which it can be worked out. Where one is hidden the value is
 * left out of outputs, which is why it is optional, and refused in inputs.
 */
export const reveals = <Schema extends z.ZodType>(schema: Schema, ...fields: Field[]) =>
  tagged(z.optional(schema), { kind: 'reveals', fields });

/** An input that changes this field, and is refused unless the role may write it. */
export const writes = <Schema extends z.ZodType>(schema: Schema, field: Field) =>
  tagged(schema.clone(), { kind: 'writes', fields: [field] });

/** A value that the command log must not keep: a code, a token, a position, face data. */
export const secret = <Schema extends z.ZodType>(schema: Schema) =>
  tagged(schema.clone(), { kind: 'secret', fields: [] });

/** Follows `parent`, so that a tag survives `.min()`, `.refine()` and the like, which copy a schema. */
export const tagOf = (schema: z.core.$ZodType): Tag | undefined =>
  tags.get(schema) ?? (schema._zod.parent && tagOf(schema._zod.parent));
