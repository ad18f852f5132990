import { translate, type Text } from '@erp/domain/core/text';
import type { Reader } from '../../../kernel/handlers';
import type { Cell } from '../../../ports';
import { joinParts } from '../sheet/cell-parts';
import { cellWriter } from './cells';
import { headings as usualHeadings } from './headings';
import { valueAt, type Leaf } from './leaves';

/** How an answer is laid out, where its schema alone would not do. Columns are named by their dotted paths. */
export interface Layout {
  /** These come first. With `only`, no others follow but the lines. */
  lead?: string[];
  only?: true;
  omit?: string[];
  /** For a list: what its answers lack when it is asked this. */
  lacks?: (input: Record<string, unknown>) => string[];
  headings?: Record<string, Text>;
  words?: Record<string, (value: never, record: never) => Text | string | undefined>;
  /** An array in each record that gets a row for each of its own. */
  lines?: string;
}

const isUnder = (paths: string[], { path }: Leaf) => paths.some((each) => `${path.join('.')}.`.startsWith(`${each}.`));

export function headingOf(path: string[], { headings = {} }: Layout): Text {
  const dotted = path.join('.');
  const heading = headings[dotted] ?? usualHeadings[dotted] ?? usualHeadings[path.at(-1) ?? ''];
  if (!heading) throw new Error(`export/headings.ts has no heading for ${dotted}`);
  return heading;
}

function columnOf(reader: Reader, leaf: Leaf, layout: Layout) {
  const word = layout.words?.[leaf.path.join('.')];
  const isWorded = word && leaf.forms.some(({ schema }) => schema._zod.values);
  let write = isWorded ? undefined : cellWriter(reader, leaf);

  return (value: unknown, record: unknown): Cell => {
    const one = (each: unknown) => {
      const words = each === undefined ? undefined : word?.(each as never, record as never);
      if (words !== undefined) return translate(words, reader.language);
      return each === null || each === undefined ? null : (write ??= cellWriter(reader, leaf))(each as never);
    };
    return Array.isArray(value) ? joinParts(value.map((each) => one(each)?.toString())) : one(value);
  };
}

/**
 * The columns for records with these leaves, which stand `depth` keys into their answer. The answer has no hidden
 * values already. This only spares the reader their empty columns.
 */
export function tableOf(reader: Reader, all: Leaf[], layout: Layout, depth = 0) {
  const { lead = [], only, omit = [], lines } = layout;
  const place = (leaf: Leaf) => lead.findIndex((path) => isUnder([path], leaf)) + 1 || lead.length + 1;
  const leaves = all
    .filter((leaf) => !isUnder(omit, leaf) && (!only || isUnder([...lead, lines ?? ''], leaf)))
    .filter(({ forms }) => forms.some(({ reveals }) => reveals.every(reader.sees)))
    .toSorted((a, b) => place(a) - place(b));
  const columns = leaves.map((leaf) => ({
    path: leaf.path,
    ofLine: leaf.path[0] === lines,
    cellOf: columnOf(reader, leaf, layout),
  }));

  function rowsOf(record: unknown): Cell[][] {
    const own = (lines && (valueAt(record, [lines]) as unknown[] | undefined)) || [];
    return (own.length || (only && lines) ? own : [undefined]).map((line, index) =>
      columns.map(({ path, ofLine, cellOf }) => {
        const cell = cellOf(ofLine ? valueAt(line, path, 1) : valueAt(record, path, depth), record);
        // A record's figures stand on its first row only, so that a column adds up.
        const isFigure = typeof cell === 'object' && cell !== null && 'decimal' in cell;
        return index && !ofLine && isFigure ? null : cell;
      }),
    );
  }

  return { headings: leaves.map(({ path }) => headingOf(path, layout)[reader.language]), rowsOf };
}
