import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './tables';

class Blank {
  constructor(readonly key: string) {}
}

export type Blanks<Values> = { [Key in keyof Values]: RawBuilder<Values[Key]> };

/** For the busiest queries, which take as long to build as to send. `build` runs once, with blanks for the values. */
export function prebuilt<Values extends Record<string, unknown>, Row>(
  build: (ctx: { db: Db }, blanks: Blanks<Values>) => Compilable<Row>,
) {
  let built: CompiledQuery<Row> | undefined;
  return async ({ db }: { db: Db }, values: Values): Promise<Row[]> => {
    if (!built) {
      const blanks = Object.keys(values).map((key) => [key, sql`${new Blank(key)}`]);
      built = build({ db }, Object.fromEntries(blanks) as Blanks<Values>).compile();
    }
    const parameters = built.parameters.map((each) => (each instanceof Blank ? values[each.key] : each));
    return (await db.executeQuery<Row>({ ...built, parameters })).rows;
  };
}
