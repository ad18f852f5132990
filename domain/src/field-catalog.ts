import { operationNames, operationOf } from './contract';
import { unique } from './core/collections';
import type { Field, FieldAccess, Tag } from './core/fields';
import { tagsWithin } from './core/schema-walk';

function fieldsTagged(side: 'input' | 'output', kind: Tag['kind']): Field[] {
  const tags = operationNames.flatMap((name) => tagsWithin(operationOf(name)[side]));
  return unique(tags.filter((tag) => tag.kind === kind).flatMap((tag) => tag.fields));
}

let catalog: (Field & { accesses: FieldAccess[] })[] | undefined;

/** The fields that take rules, read off the contract, so that no rule can be set that the server would not enforce. */
export function fieldCatalog() {
  if (catalog) return catalog;
  const hideable = fieldsTagged('output', 'reveals');
  catalog = unique([...fieldsTagged('input', 'writes'), ...hideable]).map((field) => ({
    ...field,
    accesses: hideable.includes(field) ? ['hidden', 'read', 'write'] : ['read', 'write'],
  }));
  return catalog;
}
