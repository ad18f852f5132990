import { isDeepStrictEqual } from 'node:util';
import { accessTo, type Field, type FieldRule, type Tag } from '@erp/domain/core/fields';
import { Refusal } from '@erp/domain/core/refusal';
import { project } from '@erp/domain/core/schema-walk';
import { msg } from '@erp/domain/core/text';
import type * as z from 'zod';
import type { Ctx } from './context';

const m = {
  hidden: msg('Vai trò của bạn không được dùng mục “{field}”.', 'Your role may not use “{field}”.'),
  readOnly: msg('Vai trò của bạn không được sửa mục “{field}”.', 'Your role may not change “{field}”.'),
};

const protectedField = (message: typeof m.hidden, field: Field, key: string) =>
  new Refusal(403, 'protected_field', message({ field: field.label }), { field: key });

export function withoutHidden<Value>(schema: z.ZodType, value: Value, rules: readonly FieldRule[]): Value {
  // Every row of a list meets the same few tags.
  const isShown = new Map<Tag, boolean>();
  return project(schema, value, (tag) => {
    let shown = isShown.get(tag);
    if (shown === undefined)
      isShown.set(tag, (shown = tag.fields.every((field) => accessTo(rules, field) !== 'hidden')));
    return shown;
  });
}

/** Refuses sorting by a hidden field, since the order would give it away. */
export function requireSees(ctx: Ctx, field: Field): void {
  if (!ctx.sees(field)) throw protectedField(m.hidden, field, field.field);
}

/**
 * A read-only field may be sent back as it was read. A hidden one may not be sent at all:
 * accepting the right value would confirm a guess.
 */
export async function refuseProtectedWrites(
  schema: z.ZodType,
  input: unknown,
  rules: readonly FieldRule[],
  readCurrent: () => Promise<Record<string, unknown> | undefined>,
): Promise<void> {
  if (!rules.length) return;
  const readOnly: { field: Field; key: string; value: unknown }[] = [];
  project(schema, input, (tag, value, key) => {
    for (const field of tag.fields) {
      const access = accessTo(rules, field);
      if (access === 'hidden') throw protectedField(m.hidden, field, key);
      if (access === 'read' && tag.kind === 'writes') readOnly.push({ field, key, value });
    }
    return true;
  });
  if (!readOnly.length) return;
  const current = await readCurrent();
  const changed = readOnly.find(({ key, value }) => !isDeepStrictEqual(current?.[key], value));
  if (changed) throw protectedField(m.readOnly, changed.field, changed.key);
}
