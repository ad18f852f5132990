import { Kysely, PostgresDialect, PostgresQueryCompiler, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { camelCase, snakeCase } from './names';
import type { Db } from './tables';

/** Renames as it writes the SQL. Kysely's CamelCasePlugin copies each query's whole tree, and each row, to do so. */
class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return snakeCase(identifier).replaceAll('"', '""');
  }
}

const compiler = new SnakeCaseCompiler();

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler() {
    return compiler;
  }
}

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

/** A query builder whose statements are run by the function given. */
export function dbOver(run: (text: string, values: unknown[]) => Promise<pg.QueryArrayResult<unknown[]>>): Db {
  async function query(text: string, values: unknown[]) {
    const result = await run(text, values);
    return { command: result.command, rowCount: result.rowCount, rows: recordsOf(result) };
  }
  const connection = { query, release() {} } as unknown as PostgresPoolClient;
  return new Kysely({
    dialect: new SnakeCaseDialect({ pool: { connect: async () => connection, end: async () => {} } }),
  });
}
