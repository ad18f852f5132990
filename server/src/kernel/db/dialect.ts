import {
  DefaultQueryExecutor,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import pg from 'pg';
import { camelCase, snakeCase } from './names';
import type { Db, Tables, Writer } from './tables';

/** Renames as it writes the SQL. Kysely's CamelCasePlugin copies each query's whole tree, and each row, to do so. */
class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return snakeCase(identifier).replaceAll('"', '""');
  }
}

const compiler = new SnakeCaseCompiler();
const adapter = new PostgresAdapter();
/** The transaction holds the connection, which leaves a driver nothing to do. */
const driver = new DummyDriver();
const dialect: Dialect = {
  createAdapter: () => adapter,
  createDriver: () => driver,
  createIntrospector: (db) => new PostgresIntrospector(db),
  createQueryCompiler: () => compiler,
};

function withCamelKeys(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(withCamelKeys);
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, each]) => [camelCase(key), withCamelKeys(each)]));
}

function recordsOf({ fields, rows }: pg.QueryArrayResult<unknown[]>) {
  // A subquery under `jsonObjectFrom` arrives as json, with the database's names for keys.
  const columns = fields.map(({ name, dataTypeID }, index) => ({
    index,
    key: camelCase(name),
    isJson: dataTypeID === pg.types.builtins.JSON,
  }));
  return rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const { index, key, isJson } of columns) record[key] = isJson ? withCamelKeys(row[index]) : row[index];
    return record;
  });
}

/** A query builder that hands each statement to `run` at the moment of `execute()`. */
export function dbOver(
  run: (text: string, values: unknown[]) => Promise<pg.QueryArrayResult<unknown[]>>,
  writer: Writer,
): Db {
  const connection = {
    async executeQuery({ sql, parameters }) {
      const result = await run(sql, parameters as unknown[]);
      return { rows: recordsOf(result), numAffectedRows: BigInt(result.rowCount ?? 0) };
    },
  } as DatabaseConnection;
  const executor = new DefaultQueryExecutor(compiler, adapter, { provideConnection: (consume) => consume(connection) });
  return Object.assign(new Kysely<Tables>({ config: { dialect }, dialect, driver, executor }), writer);
}
