import { snakeCase } from './names';
import type { Statement } from './statements';
import type { TableName } from './tables';

/** A write about more records than this is announced as one to the whole table. */
const MOST_NAMED = 100;

/**
 * What a transaction read and wrote, as topics. A live query runs again when a write shares a topic with it.
 * `stock_lots` is any row of that table, `stock_lots:<id>` the rows about one record, `stock_lots:` those about some.
 */
export class Footprint {
  readonly written = new Set<string>();
  private readonly wordsRead = new Set<readonly string[]>();
  private readonly narrowed = new Map<string, readonly string[]>();

  add({ words, writes }: Statement, about?: readonly string[]): void {
    this.wordsRead.add(words);
    for (const table of writes) this.wrote(table, about);
  }

  wrote(table: string, about?: readonly string[]): void {
    if (!about || about.length > MOST_NAMED) this.written.add(table);
    else for (const id of ['', ...about]) this.written.add(`${table}:${id}`);
  }

  dependOn(table: TableName): void {
    this.wordsRead.add([snakeCase(table)]);
  }

  narrow(tables: readonly TableName[], ids: readonly string[]): void {
    for (const table of tables.map(snakeCase)) this.narrowed.set(table, [...(this.narrowed.get(table) ?? []), ...ids]);
  }

  read(): Set<string> {
    const topicsOf = (word: string) => [word, ...(this.narrowed.get(word) ?? ['']).map((id) => `${word}:${id}`)];
    return new Set([...this.wordsRead].flat().flatMap(topicsOf));
  }
}
