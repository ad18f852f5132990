import { sql } from 'kysely';
import { prebuilt, type Blanks } from './prebuilt';
import type { Db } from './tables';

/** A new kind needs a migration that makes its sequence for the companies that exist. */
const prefixes = {
  customer: 'KH',
  supplier: 'NCC',
  order: 'SO',
  receipt: 'PN',
  issue: 'PX',
  count_adjust: 'KK',
  transfer: 'CK',
  invoice: 'HD',
  creditNote: 'GT',
  paymentIn: 'PT',
  paymentOut: 'PC',
  manualEntry: 'BT',
  productionOrder: 'SX',
  request: 'YC',
};
export type NumberedKind = keyof typeof prefixes;

/** Runs as the database's owner, before the new company is entered. */
export async function createNumberSequences(db: Db, companyId: string): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select number_sequence(${companyId}, prefix) as name from unnest(${Object.values(prefixes)}::text[]) prefix`.execute(
    db,
  );
  const statements = rows.map(({ name }) => sql`create sequence ${sql.id(name)};`);
  await sql`do $$ begin ${sql.join(statements, sql` `)} end $$`.execute(db);
}

export async function nextNumbers(db: Db, kind: NumberedKind, count: number): Promise<string[]> {
  const { rows } = await sql<{
    number: string;
  }>`select next_number(${prefixes[kind]}) as number from generate_series(1, ${count}::int)`.execute(db);
  return rows.map((row) => row.number);
}

const oneNumber = prebuilt(({ db }, { prefix }: Blanks<{ prefix: string }>) =>
  db.selectNoFrom(sql<string>`next_number(${prefix})`.as('number')),
);

/** A readable number such as `SO-00042`. A document that is then refused leaves a gap. */
export const nextNumber = async (db: Db, kind: NumberedKind): Promise<string> =>
  (await oneNumber({ db }, { prefix: prefixes[kind] }))[0]?.number ?? '';
