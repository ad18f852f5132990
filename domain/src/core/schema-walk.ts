import * as z from 'zod';
import { tagOf, type Tag } from './fields';

type Schema = z.core.$ZodType;

/** Says whether a tagged value stays. `key` is the name of the property that holds it. */
export type Keep = (tag: Tag, value: unknown, key: string) => boolean;
type Copy = (value: unknown, keep: Keep, key: string) => unknown;

const definitionOf = (schema: Schema) => (schema as z.core.$ZodTypes)._zod.def;
const leaves = new Set(['string', 'number', 'boolean', 'enum', 'literal', 'null', 'unknown']);
const copies = new WeakMap<Schema, Copy>();

function partsOf(schema: Schema): readonly Schema[] {
  const def = definitionOf(schema);
  if (def.type === 'object') return Object.values(def.shape);
  if (def.type === 'array') return [def.element];
  if (def.type === 'record') return [def.valueType];
  if (def.type === 'union') return def.options;
  if ('innerType' in def) return [def.innerType];
  if (leaves.has(def.type)) return [];
  throw new Error(`Field rules cannot see into a schema of type ${def.type}`);
}

export function tagsWithin(schema: Schema): Tag[] {
  const tag = tagOf(schema);
  return [...(tag ? [tag] : []), ...partsOf(schema).flatMap(tagsWithin)];
}

function unionCopy(def: z.core.$ZodUnionDef & { discriminator?: string }): Copy {
  const { discriminator } = def;
  const fits = (option: Schema, value: unknown) =>
    discriminator
      ? z.safeParse(
          (option as z.ZodObject).shape[discriminator] as Schema,
          (value as Record<string, unknown>)[discriminator],
        ).success
      : z.safeParse(option, value).success;
  return (value, keep, key) => {
    const option = def.options.find((candidate) => fits(candidate, value));
    if (!option) throw new Error(`The value of "${key}" fits none of its declared shapes`);
    return copyOf(option)(value, keep, key);
  };
}

function shapeCopy(schema: Schema): Copy {
  const def = definitionOf(schema);
  if (def.type === 'union') return unionCopy(def);
  if (def.type === 'object') {
    const properties = Object.entries(def.shape).map(([key, property]) => ({ key, copy: copyOf(property) }));
    return (value, keep) => {
      const result: Record<string, unknown> = {};
      for (const { key, copy } of properties) {
        const kept = copy((value as Record<string, unknown>)[key], keep, key);
        if (kept !== undefined) result[key] = kept;
      }
      return result;
    };
  }
  const [part] = partsOf(schema);
  if (!part) return (value) => value;
  const copy = copyOf(part);
  if (def.type === 'array') return (value, keep, key) => (value as unknown[]).map((each) => copy(each, keep, key));
  if (def.type !== 'record') return copy;
  return (value, keep) =>
    Object.fromEntries(Object.entries(value as object).map(([key, each]) => [key, copy(each, keep, key)]));
}

function copyOf(schema: Schema): Copy {
  let copy = copies.get(schema);
  if (!copy) {
    const tag = tagOf(schema);
    const inner = shapeCopy(schema);
    // A null must still meet the tag beneath `.nullable()`: that a field is empty is a fact about it too.
    const wraps = 'innerType' in definitionOf(schema);
    copy = (value, keep, key) => {
      if (value === undefined || (tag && !keep(tag, value, key))) return undefined;
      return value === null && !wraps ? null : inner(value, keep, key);
    };
    copies.set(schema, copy);
  }
  return copy;
}

/** Copies what the schema declares and `keep` allows. What a use case returns beyond that never leaves. */
export const project = <Value>(schema: Schema, value: Value, keep: Keep): Value =>
  copyOf(schema)(value, keep, '') as Value;

/** The schema of the value at a path, in whichever option of a union has it. */
export function schemaAt(schema: Schema, path: readonly string[]): Schema | undefined {
  const [key, ...rest] = path;
  if (key === undefined) return schema;
  const def = definitionOf(schema);
  if (def.type === 'object') return def.shape[key] && schemaAt(def.shape[key], rest);
  const inner = def.type === 'array' || def.type === 'record' ? rest : path;
  return partsOf(schema)
    .map((part) => schemaAt(part, inner))
    .find(Boolean);
}

/** The tag on a value itself, under any `.optional()` or `.nullable()`. */
export function ownTag(schema: Schema): Tag | undefined {
  const def = definitionOf(schema);
  return tagOf(schema) ?? ('innerType' in def ? ownTag(def.innerType) : undefined);
}
