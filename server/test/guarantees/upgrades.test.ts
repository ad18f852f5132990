import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, runSql } from '../../dev/databases';
import { Person } from '../../dev/people';
import { createStandInServer } from '../../dev/stand-in-server';
import { migrate } from '../../src/kernel/db/migrate';
import { newTestDatabase } from '../support/databases';
import { brokenInvariants } from '../support/invariants';
import { testServer } from '../support/test-server';
import { takeTour } from '../tour/tour';

const server = await testServer();
const tour = await takeTour(server);

const COLUMNS = `
  select table_name as name, string_agg(quote_ident(column_name), ', ' order by ordinal_position) as columns
  from information_schema.columns join pg_tables on tablename = table_name and schemaname = table_schema
  where table_schema = current_schema() and is_generated = 'NEVER' and table_name not like 'kysely%' group by 1`;

async function contentsOf(url, tables) {
  const each = tables.map(
    ({ name, columns }) =>
      `(select json_agg(t order by t::text)::text from (select ${columns} from ${name}) t) as ${name}`,
  );
  return (await runSql(url, `select ${each.join()}`))[0];
}

/** A database at an earlier migration, holding all of the toured company that its tables have room for. */
async function filledAt(migration) {
  const url = await newTestDatabase();
  onTestFinished(() => dropDatabase(url));
  await migrate(url, migration);
  const tables = await runSql(url, COLUMNS);
  const contents = await contentsOf(server.databaseUrl, tables);

  const setTriggers = (state) =>
    runSql(url, tables.map(({ name }) => `alter table ${name} ${state} trigger user`).join(';'));
  const inserts = tables.map(
    ({ name, columns }, index) => `fill_${name} as (insert into ${name} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${name}, $${index + 1}))`,
  );
  await setTriggers('disable');
  // One statement, at whose end the foreign keys are checked, so that the order of the tables does not matter.
  await runSql(url, `with ${inserts.join()} select`, Object.values(contents));
  await setTriggers('enable');
  const sequences = await server.sql('select sequencename as name, coalesce(last_value, 1) as last from pg_sequences');
  await runSql(
    url,
    sequences
      .map(({ name, last }) => `create sequence if not exists ${name}; select setval('${name}', ${last})`)
      .join(';'),
  );
  return { url, tables, contents };
}

test('people and parties from before there was stock survive every later migration, run by two servers at once', async () => {
  const { url, tables, contents } = await filledAt('050-parties.sql');
  expect(contents.parties).toContain('Customer of Ban Mai');
  await runSql(url, 'update users set site_id = null');
  const before = await contentsOf(url, tables);
  await Promise.all([migrate(url), migrate(url)]);
  expect(await contentsOf(url, tables)).toEqual(before);
  expect(await runSql(url, `${COLUMNS} order by 1`)).toEqual(await server.sql(`${COLUMNS} order by 1`));
});

test('a whole company is the same after an upgrade, and goes on working', async () => {
  const { url, tables, contents } = await filledAt('140-attendance.sql');
  await migrate(url);
  expect(await contentsOf(url, tables)).toEqual(contents);

  const upgraded = await createStandInServer(url);
  onTestFinished(upgraded.close);
  const admin = await Person.signIn(upgraded, tour.admin.email);
  for (const name of [
    'finance/trialBalance',
    'stock/report',
    'sales/totals',
    'invoices/list',
    'expenseCategories/list',
  ])
    expect(await admin.call(name, tour.month), name).toEqual(await tour.admin.call(name, tour.month));
  await admin.call('stock/move', { type: 'issue', itemId: tour.item.id, qty: '1' });
  expect(await brokenInvariants(upgraded, tour.company.id)).toEqual([]);
});

test('a server refuses a database that is newer than itself', async () => {
  await server.sql(`insert into kysely_migration values ('999-later.sql', $1)`, [new Date().toISOString()]);
  await expect(migrate(server.databaseUrl)).rejects.toThrow('upgraded by a newer version of the server');
});
