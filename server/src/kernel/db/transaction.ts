import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { statementOf, type Statement } from './statements';
import type { Db } from './tables';

const plugins = [new CamelCasePlugin()];

/** A query sees one moment, so the figures in its answer agree with each other. */
const BEGIN = { read: 'begin isolation level repeatable read read only', write: 'begin' };
export type Mode = keyof typeof BEGIN;

export interface Transaction {
  db: Db;
  /** The first column of the first row, for the kernel's own calls. */
  value<Value>(text: string, values: unknown[]): Promise<Value>;
  /** What has run so far, from which live queries learn what was read and written. */
  statements: Set<Statement>;
}

/** Queries started together, as under `Promise.all`, travel together and run in an order that is not promised. */
export async function inTransaction<Result>(
  pool: pg.Pool,
  mode: Mode,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const statements = new Set<Statement>();
  let isOpen = true;

  async function query(text: string, values: unknown[]) {
    // A branch left running by a failed `Promise.all` would otherwise write into the next request's transaction.
    if (!isOpen) throw new Error('This transaction has ended');
    const statement = statementOf(text);
    statements.add(statement);
    return client.query<Record<string, unknown>>({ name: statement.name, text, values });
  }

  async function end(command: 'commit' | 'rollback') {
    isOpen = false;
    try {
      const ended = await client.query(command);
      client.release();
      return ended.command;
    } catch (error) {
      client.release(true);
      throw error;
    }
  }

  const connection = { query, release() {} } as unknown as PostgresPoolClient;
  const dialect = new PostgresDialect({ pool: { connect: async () => connection, end: async () => {} } });
  const value = async <Value>(text: string, values: unknown[]) =>
    Object.values((await query(text, values)).rows[0] ?? {})[0] as Value;

  let result: Result;
  try {
    [, result] = await Promise.all([
      client.query(BEGIN[mode]),
      work({ db: new Kysely({ dialect, plugins }), value, statements }),
    ]);
  } catch (error) {
    await end('rollback').catch(() => {});
    throw error;
  }

  if (mode === 'read') end('commit').catch(() => {});
  else if ((await end('commit')) !== 'COMMIT') throw new Error('A database error was swallowed, so nothing was saved');
  return result;
}
