import pg from 'pg';
import { migrate } from '../src/kernel/db/migrate';
import { StartError } from '../src/start-error';
import { createDatabase, databaseNameOf, runSql } from './databases';

const APPLICATION = 'erp-dev';

/** Notes each company that is founded through a dev server, which its connection's name gives away. */
const WATCH_COMPANIES = `
  create or replace function dev.note_company() returns trigger language plpgsql security definer as $$
  begin
    if current_setting('application_name') = '${APPLICATION}' then insert into dev.companies values (new.id); end if;
    return null;
  end $$;
  create or replace trigger note_company after insert on public.companies for each row execute function dev.note_company()`;

const exists = async (url: string, table: string) =>
  (await runSql(url, 'select where to_regclass($1) is not null', [table])).length > 0;

/** Anyone can sign in as anyone on a dev server, so it must never open a real company. */
async function refuseRealCompanies(url: string) {
  if (!(await exists(url, 'companies'))) return;
  const unlessOurs = (await exists(url, 'dev.companies')) ? 'except select id from dev.companies' : '';
  if ((await runSql(url, `select id from companies ${unlessOurs}`)).length) {
    throw new StartError(
      `Database "${databaseNameOf(url)}" holds companies that the dev server did not make. Point DATABASE_URL at another database.`,
    );
  }
}

/** Creates and migrates the dev database, and gives the address to use it by. */
export async function openDevDatabase(url: string): Promise<string> {
  await runSql(url, 'select').catch(async (error: unknown) => {
    if (!(error instanceof pg.DatabaseError && error.code === '3D000')) throw error;
    await createDatabase(url);
  });
  await refuseRealCompanies(url);
  await migrate(url);
  await runSql(
    url,
    `create schema if not exists dev; create table if not exists dev.companies (id uuid); ${WATCH_COMPANIES}`,
  );
  const address = new URL(url);
  address.searchParams.set('application_name', APPLICATION);
  return address.href;
}

/** The server does not listen until the demo is whole, so a database without the mark holds nobody's own work. */
export async function seedOnce(url: string, seed: () => Promise<void>): Promise<void> {
  if (await exists(url, 'dev.seeded')) return;
  const tables = await runSql<{ name: string }>(url, `select oid::regclass as name from pg_class where relrowsecurity`);
  await runSql(url, `truncate ${tables.map((table) => table.name).join()} cascade`);
  await seed();
  await runSql(url, 'create table dev.seeded (); analyze');
}
