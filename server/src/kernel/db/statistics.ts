import type { Services } from '../context';
import { snakeCase } from './names';
import type { TableName } from './tables';

const CHECK_MS = 3000;

const UPKEEP_DUE = `
  select format('analyze (skip_locked) %s', oid::regclass) as statement from pg_class
  where relnamespace = current_schema()::regnamespace and relkind = 'r'
    and pg_stat_get_live_tuples(oid) > 2 * reltuples + 10
  union all
  select format('vacuum (skip_locked) %s', oid::regclass) from pg_class
  where oid = any($1::regclass[]) and pg_stat_get_ins_since_vacuum(oid) > reltuples / 10 + 100`;

/**
 * Autovacuum may be minutes away, or off. Until it comes, a prepared statement keeps the plan that suited an empty
 * table, and a walk of an index must visit the table for each new row. So the server analyses each table that has
 * doubled, and vacuums the `walked` ones as they grow. Gives a function that stops it.
 */
export function keepStatisticsFresh({ pool, report }: Services, walked: readonly TableName[]): () => void {
  async function keepUp() {
    const { rows } = await pool.query<{ statement: string }>(UPKEEP_DUE, [walked.map(snakeCase)]);
    for (const { statement } of rows) await pool.query(statement);
  }

  let isRunning = false;
  const timer = setInterval(async () => {
    if (isRunning) return;
    isRunning = true;
    await keepUp().catch((error: unknown) => pool.ending || report(error, { operation: 'statistics' }));
    isRunning = false;
  }, CHECK_MS).unref();
  return () => clearInterval(timer);
}
