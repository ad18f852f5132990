import { randomUUID } from 'node:crypto';
import { operationOf } from '@erp/domain/contract';
import * as z from 'zod';

export const MARKUP = `=1+1 <img src=x onerror=alert(1)> "'; -- %_\\ {name} $& $1 ../ 😀`;

/** Stands for JSON that `JSON.stringify` cannot write. */
const RAW = { '<deep>': '['.repeat(20_000) + ']'.repeat(20_000), '<infinite>': '1e999' };
export const bodyOf = (input) => JSON.stringify(input).replace(/"(<deep>|<infinite>)"/, (_, name) => RAW[name]);

const cursorOf = (length) => Buffer.from(Array(length).fill('x').join('\0')).toString('base64url');

/** For a field: values that must be refused, and values at the edge, which may be taken but must cause no fault. */
function valuesFor(schema, key, sample) {
  const { type, format, maximum, minimum, maxLength = 100 } = schema;
  if (schema.enum || 'const' in schema) return { bad: ['__proto__', 7], edge: schema.enum ?? [] };
  if (key === 'cursor') return { bad: [7, '\0', cursorOf(9)], edge: [1, 2, 3].map(cursorOf) };
  if (format === 'uuid') return { bad: [7, "' or 1=1"], unknown: [randomUUID()] };
  if (format === 'decimal')
    return {
      bad: [1, '-1', '1e9', '9'.repeat(30), '0.0000001'],
      edge: ['0', '0.000001', '1000000000000', '1000000000000000'],
    };
  if (format === 'date') return { bad: [7, '2027-02-29', '0000-01-01'], edge: ['1900-01-01', '2199-12-31'] };
  if (format === 'date-time')
    return { bad: [7, '2027-01-01T25:00:00Z'], edge: ['1900-01-01T00:00:00+14:00', '2199-12-31T23:59:59-12:00'] };
  const byType = {
    string: () => ({
      bad: ['<deep>', 'a\0b', 'a\ud800', 'x'.repeat(20_000)],
      edge: schema.pattern ? ['0000-01', '9999-12', '24:00', MARKUP] : ['', MARKUP.padEnd(maxLength, 'ệ')],
    }),
    integer: () => ({ bad: ['7', 1.5, -1e15, 1e15 + 1], edge: [minimum, maximum] }),
    number: () => ({ bad: ['7', '<infinite>', -1e300], edge: [0, 1e-320, maximum ?? 1e300] }),
    boolean: () => ({ bad: ['true'], edge: [!sample] }),
    array: () => ({
      bad: ['x', '<deep>', Array(3000).fill(sample?.[0] ?? null)],
      edge: [[], sample && [...sample, ...sample]],
    }),
    object: () => ({ bad: ['x', '<deep>'], edge: [{ constructor: 1, toString: 'x' }] }),
  };
  return byType[type]();
}

/** Of a union, the option that the sample is of. */
function optionFor(schema, sample) {
  const options = schema.oneOf ?? schema.anyOf;
  if (!options) return Array.isArray(schema.type) ? { ...schema, type: schema.type[0] } : schema;
  const fits = ({ type, properties = {} }) =>
    type !== 'null' &&
    Object.entries(properties).every(([key, field]) => !('const' in field) || field.const === sample?.[key]);
  return optionFor(options.find(fits), sample);
}

function* mutate(declared, sample, path) {
  const schema = optionFor(declared, sample);
  const { edge = [], ...refused } = valuesFor(schema, path.at(-1), sample);
  const absences = path.length ? [undefined, ...(schema === declared ? [] : [null])] : [];
  for (const [kind, values] of Object.entries({ ...refused, edge: new Set([...edge, ...absences]) }))
    for (const value of values) if (value !== sample) yield { kind, field: path.join('.'), value, input: value };

  const parts = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  for (const [key, part] of parts) {
    for (const mutation of mutate(part, sample?.[key], [...path, key]))
      yield { ...mutation, input: Object.assign(schema.items ? [] : {}, sample, { [key]: mutation.input }) };
  }
}

/** A valid input, with each field that the contract declares spoiled in turn. `kind` is `bad`, `unknown` or `edge`. */
export const mutationsOf = (name, valid) => [
  ...mutate(z.toJSONSchema(operationOf(name).input, { io: 'input', unrepresentable: 'any' }), valid, []),
];
