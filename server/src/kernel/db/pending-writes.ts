/** A statement on one table that returns nothing, whose one value stands in its text as `$1`. */
export interface Write {
  table: string;
  text: string;
  value: string;
}

/** Writes that nobody waits for. They leave as one statement, which costs far less than one for each table. */
export class PendingWrites {
  private writes: Write[] = [];

  constructor(private readonly send: (text: string, values: string[]) => void) {}

  add(write: Write): void {
    // The parts of a statement run in no set order, and cannot change each other's rows.
    if (this.writes.some(({ table }) => table === write.table)) this.flush();
    this.writes.push(write);
  }

  flush(): void {
    const { writes } = this;
    if (!writes.length) return;
    this.writes = [];
    const [first, ...others] = writes.map(({ text }, index) => text.replace('$1', () => `$${index + 1}`));
    const clauses = others.map((text, index) => `${index ? ',' : 'with'} w${index} as (${text})`);
    this.send(
      [...clauses, first].join(' '),
      writes.map(({ value }) => value),
    );
  }
}
