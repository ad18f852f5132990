import { overLimit } from '@erp/domain/core/refusal';
import pg from 'pg';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

function withoutTrailingZeros(text: string): string {
  const point = text.indexOf('.');
  let end = text.length;
  while (point >= 0 && text[end - 1] === '0') end--;
  return text.slice(0, end === point + 1 ? point : end);
}

/** Values arrive in their wire form. pg's own `date` is local midnight, which is the day before in JSON. */
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.NUMERIC, withoutTrailingZeros);
types.setTypeParser(builtins.INT8, (text) => {
  if (!Number.isSafeInteger(Number(text))) throw overLimit();
  return Number(text);
});

export const connectionTo = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
});

export function createPool(url: string): pg.Pool {
  const pool = new pg.Pool({
    ...connectionTo(url),
    types,
    max: 10,
    pipeline: true,
    idleTimeoutMillis: 300_000,
    // Compiling a query to machine code takes longer than any of ours runs. The default page cost is a spinning
    // disk's, and the default memory sends a year's sales by item to disk.
    options: '-c jit=off -c random_page_cost=1.1 -c work_mem=32MB',
  });
  // A lost connection fails the query that was using it. Unheard, its error event would end the process as well.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
