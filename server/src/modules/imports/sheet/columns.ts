import type { Field } from '@erp/domain/core/fields';
import { fold, msg, type Text } from '@erp/domain/core/text';
import type { ReadCell } from '../../../ports';

export const numberTypes = ['quantity', 'percent', 'count', 'money', 'cost'] as const;

export interface Choice {
  label: Text;
  /** Other ways to write it, folded, with commas between. */
  words?: string;
}

export interface Column {
  label: Text;
  /** A `code` is text that Excel may have taken for a number. A `cost` is money that may have decimals. */
  type: 'text' | 'code' | 'date' | 'choice' | (typeof numberTypes)[number];
  /** What other programs call it, folded, with commas between. After the label, the first that a file has wins. */
  headings: string;
  /** Words that it takes, besides what its type does. */
  choices?: Record<string, Choice>;
  /** The field that it writes, and those that importing it could give away. */
  field?: Field;
  reveals?: readonly Field[];
  /** Puts the column in the template. */
  example?: Text | string;
}

export type Columns<Key extends string> = Record<Key, Column>;

/** A data row. Its values are in their wire form, and an empty cell has none. */
export interface Row<Key extends string> {
  row: number;
  values: Partial<Record<Key, string>>;
  /** The warehouse whose subtotal it stands under. */
  section?: string;
}

export const holdsNumbers = ({ type }: Column) => numberTypes.some((each) => each === type);

/** The form in which headings and words are compared. */
export const plain = (text: string): string =>
  fold(text.normalize('NFKC'))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const spellingsOf = (label: Text, others = '') =>
  [plain(label.vi), plain(label.en), ...others.split(/,\s*/)].filter(Boolean);

export const textOf = (cell: ReadCell = ''): string =>
  typeof cell === 'object'
    ? 'date' in cell
      ? cell.date
      : `${cell.percent}%`
    : String(cell)
        .replace(/[\u00a0\u202f]/g, ' ')
        .replaceAll('\u200b', '')
        .trim()
        .normalize('NFC');

export const activeColumn: Column = {
  label: msg('Đang hoạt động', 'Active'),
  type: 'choice',
  headings: 'dang kinh doanh, dang lam viec, dang giao dich, hoat dong',
  choices: {
    true: { label: msg('Có', 'Yes'), words: '1, 1 0, true, x, y, active' },
    false: { label: msg('Không', 'No'), words: '0, 0 0, false, n, inactive' },
  },
};

/** Applies a change of form to a value that may be absent. */
export const ifGiven = <Value, Result>(value: Value | undefined, convert: (given: Value) => Result) =>
  value === undefined ? undefined : convert(value);

/** An empty cell leaves its field as it is, so a draft must not even hold its key. */
export const withoutEmpty = <Draft extends object>(draft: Draft): Draft =>
  Object.fromEntries(Object.entries(draft).filter(([, value]) => value !== undefined)) as Draft;
