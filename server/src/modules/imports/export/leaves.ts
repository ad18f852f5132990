import { groupBy } from '@erp/domain/core/collections';
import type { Field } from '@erp/domain/core/fields';
import { ownTag } from '@erp/domain/core/schema-walk';
import type * as z from 'zod';

export type Schema = z.core.$ZodType;

/** A value inside an answer that could fill a column. It has a form for each option of a union that holds it. */
export interface Leaf {
  path: string[];
  /** The path of the outermost array of records that it is in. */
  within?: string;
  forms: { schema: Schema; reveals: Field[] }[];
}

export const definitionOf = (schema: Schema) => (schema as z.core.$ZodTypes)._zod.def;

/** Ids, and what only steers a screen. */
const UNSHOWN = /^(id|key|.*Ids?|can[A-Z].*|(source|ref|record)Type)$/;

function walk(schema: Schema, path: string[], within: string | undefined, inherited: Field[]): Leaf[] {
  const def = definitionOf(schema);
  const reveals = [...inherited, ...(ownTag(schema)?.fields ?? [])];
  const into = (parts: [string, Schema][]) =>
    parts.flatMap(([key, part]) => (UNSHOWN.test(key) ? [] : walk(part, [...path, key], within, reveals)));

  if ('innerType' in def) return walk(def.innerType, path, within, reveals);
  if (def.type === 'union') return def.options.flatMap((option) => walk(option, path, within, reveals));
  if (def.type === 'object' && !('vi' in def.shape) && !('access' in def.shape)) return into(Object.entries(def.shape));
  if (def.type === 'record')
    return into([...(def.keyType._zod.values ?? [])].map((key) => [String(key), def.valueType]));
  if (def.type === 'array') {
    const holdsRecords = ['object', 'union'].includes(definitionOf(def.element).type);
    return walk(def.element, path, within ?? (holdsRecords ? path.join('.') : undefined), reveals);
  }
  return [{ path, within, forms: [{ schema, reveals }] }];
}

/** In the order of their declaration. A text in both languages is one value, and so is a field rule. */
export function leavesOf(schema: Schema): Leaf[] {
  const byPath = groupBy(walk(schema, [], undefined, []), (leaf) => leaf.path.join('.'));
  return [...byPath.values()].flatMap((same) =>
    same[0] ? { ...same[0], forms: same.flatMap((leaf) => leaf.forms) } : [],
  );
}

/** Through an array, it gives the value in each of its records. */
export function valueAt(value: unknown, path: readonly string[], depth = 0): unknown {
  const key = path[depth];
  if (key === undefined || value === undefined) return value;
  if (Array.isArray(value)) return value.map((each) => valueAt(each, path, depth));
  return valueAt((value as Record<string, unknown> | null)?.[key], path, depth + 1);
}
