import type { Services } from '../context';

const CHECK_MS = 3000;

const ANALYZE_DOUBLED = `
  do $$
  declare
    doubled regclass;
  begin
    for doubled in
      select oid from pg_class
      where relnamespace = current_schema()::regnamespace and relkind = 'r'
        and pg_stat_get_live_tuples(oid) > 2 * reltuples + 10
    loop
      execute format('analyze (skip_locked) %s', doubled);
    end loop;
  end $$`;

/**
 * A prepared statement keeps the plan that suited an empty table until that table is analysed, and autovacuum
 * may be minutes away, or off. So the server analyses each table that has doubled. Gives a function that stops it.
 */
export function keepStatisticsFresh({ pool, report }: Services): () => void {
  let isRunning = false;
  const timer = setInterval(async () => {
    if (isRunning) return;
    isRunning = true;
    await pool.query(ANALYZE_DOUBLED).catch((error: unknown) => report(error, { operation: 'statistics' }));
    isRunning = false;
  }, CHECK_MS).unref();
  return () => clearInterval(timer);
}
