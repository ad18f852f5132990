import { fold, searchWords } from '@erp/domain/core/text';

interface Entry<Row> {
  row: Row;
  /** Folded once, when the row arrives. It starts with the name, so it sorts as well as searches. */
  text: string;
}

export const SHARDS = 64;

/** Ids end in random digits, so shards come out even. */
const shardOf = (id: string) => parseInt(id.slice(-2), 16) % SHARDS;

const byText = (a: Entry<unknown>, b: Entry<unknown>) => (a.text < b.text ? -1 : 1);

/** Rows in memory, found by id, by code or by words. They are stored in shards, so that one change rewrites little. */
export class Collection<Row extends { id: string }> {
  readonly unsavedShards = new Set<number>();
  private readonly shards = Array.from({ length: SHARDS }, () => new Map<string, Entry<Row>>());
  private readonly idsByCode = new Map<string, Set<string>>();
  private sorted?: Entry<Row>[];

  constructor(
    private readonly wordsOf: (row: Row) => string,
    private readonly codesOf: (row: Row) => string[] = () => [],
  ) {}

  get(id: string): Row | undefined {
    return this.shards[shardOf(id)]?.get(id)?.row;
  }

  withCode(code: string): Row[] {
    return [...(this.idsByCode.get(code) ?? [])].flatMap((id) => this.get(id) ?? []);
  }

  search(search?: string): Row[] {
    const words = searchWords(search);
    this.sorted ??= this.shards.flatMap((shard) => [...shard.values()]).sort(byText);
    return this.sorted.filter(({ text }) => words.every((word) => text.includes(word))).map(({ row }) => row);
  }

  /** Does the first search's sorting in short steps, by merging sorted runs. Put nothing meanwhile. */
  async sortAhead(breathe: () => Promise<void>): Promise<void> {
    if (this.sorted) return;
    const runs = this.shards.map((shard) => [...shard.values()]);
    while (runs.length > 1) {
      const [one = [], other = []] = runs.splice(0, 2);
      runs.push(one.concat(other).sort(byText));
      await breathe();
    }
    this.sorted = runs[0];
  }

  put(row: Row): void {
    const shard = this.shards[shardOf(row.id)];
    const known = shard?.get(row.id);
    const text = fold(this.wordsOf(row));
    if (known?.text !== text) this.sorted = undefined;
    for (const code of known ? this.codesOf(known.row) : []) this.idsByCode.get(code)?.delete(row.id);
    for (const code of this.codesOf(row))
      this.idsByCode.set(code, (this.idsByCode.get(code) ?? new Set<string>()).add(row.id));
    shard?.set(row.id, Object.assign(known ?? {}, { row, text }));
    this.unsavedShards.add(shardOf(row.id));
  }

  rowsOfShard(index: number): Row[] {
    return [...(this.shards[index]?.values() ?? [])].map(({ row }) => row);
  }
}
