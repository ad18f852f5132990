import { keysOf } from '@erp/domain/core/collections';
import { accessTo } from '@erp/domain/core/fields';
import { dateText, moneyText, numberText, percentText } from '@erp/domain/core/format';
import { msg, translate, type Text } from '@erp/domain/core/text';
import { wordedIn } from '@erp/domain/core/validation';
import type { Preview, Remark } from '@erp/domain/imports/contract';
import { match } from 'ts-pattern';
import type * as z from 'zod';
import type { Reader } from '../../kernel/handlers';
import type { Columns } from './sheet/columns';
import type { Heading } from './sheet/find-header';

const MAX_REMARKS = 1000;
const MAX_CHANGES = 200;

const m = {
  required: msg('Cần điền “{label}”.', '“{label}” is required.'),
  readOnly: msg(
    'Vai trò của bạn không được sửa mục “{label}”. Hãy chọn không nhập cột này.',
    'Your role may not change “{label}”. Leave this column out.',
  ),
};

type Value = string | number | boolean | null;
type Values<Key extends string> = Partial<Record<Key, Value>>;
type Words = Text | string;

const inRowOrder = (remarks: Remark[]) => remarks.toSorted((a, b) => a.row - b.row).slice(0, MAX_REMARKS);

/** What reading and checking a file has found. A preview shows it, and a commit goes ahead only if it has no errors. */
export class Review<Key extends string> {
  readonly mapping = new Map<Key, Heading>();
  private readonly errors: Remark[] = [];
  private readonly warnings: Remark[] = [];
  private readonly skipped: Remark[] = [];
  private readonly found: Pick<Preview, 'questions' | 'totals' | 'changes'> = {
    questions: [],
    totals: [],
    changes: [],
  };
  private counts = { created: 0, updated: 0, unchanged: 0 };
  private readonly faults = new Map<number, (Key | null)[]>();
  private readonly refusedColumns = new Set<Key>();

  constructor(
    private readonly reader: Pick<Reader, 'language' | 'company' | 'role'>,
    readonly columns: Columns<Key>,
  ) {}

  get currency() {
    return this.reader.company.currency;
  }

  get hasErrors(): boolean {
    return this.errors.length > 0;
  }

  /** A cell that could not be read has no value, which is not the same as being empty. */
  isFaulty(row: number, key?: Key): boolean {
    return key ? (this.faults.get(row)?.includes(key) ?? false) : this.faults.has(row);
  }

  /** A cell keeps only its first error, from which any others follow. */
  error(row: number, key: Key | null, words: Words): undefined {
    if (key && this.isFaulty(row, key)) return;
    this.faults.set(row, [...(this.faults.get(row) ?? []), key]);
    this.errors.push(this.remark(row, key, words));
  }

  missing(row: number, key: Key): undefined {
    return this.error(row, key, m.required(this.columns[key]));
  }

  warn(row: number, key: Key | null, words: Words): void {
    if (this.warnings.length < MAX_REMARKS) this.warnings.push(this.remark(row, key, words));
  }

  skip(row: number, words: Words): undefined {
    if (this.skipped.length < MAX_REMARKS) this.skipped.push(this.remark(row, null, words));
  }

  ask(input: Preview['questions'][number]['input'], message: Text, answers: Record<string, Text>): void {
    if (this.found.questions.some((question) => question.input === input)) return;
    const options = Object.fromEntries(Object.entries(answers).map(([value, label]) => [value, this.say(label)]));
    this.found.questions.push({ input, message: this.say(message), options });
  }

  total(label: Text, value: Text): void {
    this.found.totals.push({ label: this.say(label), value: this.say(value) });
  }

  /** Holds values to the schema that the screens use. Its properties are named as the columns are, or `renamed`. */
  check(row: number, schema: z.ZodType, values: object, renamed: Record<string, Key> = {}): void {
    if (schema.safeParse(values).success) return;
    for (const { path, message } of schema.safeParse(values, wordedIn(this.reader.language)).error?.issues ?? []) {
      const property = String(path[0]);
      const key = renamed[property] ?? keysOf(this.columns).find((each) => each === property) ?? null;
      if (key && (values as Record<string, unknown>)[property] === undefined) this.missing(row, key);
      else this.error(row, key, message);
    }
  }

  /** After a deadlock a commit is planned again, and must not count its records twice. */
  startCounting(): void {
    this.counts = { created: 0, updated: 0, unchanged: 0 };
  }

  /** Notes what a row does to its record, under the role's field rules. It answers whether there is anything to save. */
  record(row: number, title: string, before: Values<Key> | undefined, after: Values<Key>): boolean {
    const changed = keysOf(this.columns).filter((key) => after[key] !== undefined && after[key] !== before?.[key]);
    for (const key of changed) this.requireWritable(row, key);
    if (this.isFaulty(row)) return false;

    const outcome = !before ? 'created' : changed.length ? 'updated' : 'unchanged';
    this.counts[outcome] += 1;
    if (outcome !== 'unchanged' && this.counts[outcome] <= MAX_CHANGES) {
      const values = changed.map((key) => ({
        label: this.say(this.columns[key].label),
        value: this.show(key, after[key]),
        before: before && this.show(key, before[key]),
      }));
      this.found.changes.push({ row, isNew: !before, title, values });
    }
    return outcome !== 'unchanged';
  }

  result() {
    const keys = keysOf(this.columns);
    return {
      ...this.found,
      ...this.counts,
      mapping: Object.fromEntries(keys.map((key) => [key, this.mapping.get(key)?.name ?? null])),
      fields: keys.map((key) => ({ key, label: this.say(this.columns[key].label) })),
      errors: inRowOrder(this.errors),
      errorCount: this.errors.length,
      warnings: inRowOrder(this.warnings),
      skipped: inRowOrder(this.skipped),
    };
  }

  private requireWritable(row: number, key: Key) {
    const { field } = this.columns[key];
    if (!field || this.refusedColumns.has(key) || accessTo(this.reader.role.fieldRules, field) === 'write') return;
    this.refusedColumns.add(key);
    this.error(row, key, m.readOnly(field));
  }

  private show(key: Key, value: Value | undefined): string {
    if (value === null || value === undefined || value === '') return '–';
    const { type, choices } = this.columns[key];
    const text = String(value);
    return this.say(
      choices?.[text]?.label ??
        match<typeof type, Words>(type)
          .with('money', 'cost', () => moneyText(text, this.currency))
          .with('quantity', 'count', () => numberText(text))
          .with('percent', () => percentText(text))
          .with('date', () => dateText(text))
          .with('text', 'code', 'choice', () => text)
          .exhaustive(),
    );
  }

  private remark(row: number, key: Key | null, words: Words): Remark {
    return { row, column: (key && this.mapping.get(key)?.name) ?? null, message: this.say(words) };
  }

  private say(words: Words): string {
    return translate(words, this.reader.language);
  }
}
