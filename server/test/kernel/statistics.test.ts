import { expect, onTestFinished, test } from 'vitest';
import { keepStatisticsFresh } from '../../src/kernel/db/statistics';
import { testServer } from '../support/test-server';

const server = await testServer();

test('the server analyses a table that has grown, and leaves an empty one alone', async () => {
  const rowsKnownIn = async (table) =>
    (await server.sql('select reltuples from pg_class where oid = $1::regclass', [table]))[0].reltuples;
  await server.sql(
    `insert into rate_limits select n, 1, now() from generate_series(1, 30) n; select pg_stat_force_next_flush()`,
  );
  onTestFinished(keepStatisticsFresh(server.services, ['items']));
  await expect.poll(() => rowsKnownIn('rate_limits'), { timeout: 15_000 }).toBe(30);
  expect(await rowsKnownIn('items')).toBe(-1);
});

test('the server vacuums a table whose index is walked, once it has grown', async () => {
  await server.sql(
    `insert into sign_in_codes select n, '', now(), 0 from generate_series(1, 200) n; select pg_stat_force_next_flush()`,
  );
  onTestFinished(keepStatisticsFresh(server.services, ['signInCodes']));
  const vacuumed = () => server.sql('select relname from pg_stat_user_tables where vacuum_count > 0');
  await expect.poll(vacuumed, { timeout: 15_000 }).toEqual([{ relname: 'sign_in_codes' }]);
});
