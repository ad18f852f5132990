import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';
import { StartError } from '../../start-error';
import { connectionTo } from './pool';

const folder = join(dirname(createRequire(import.meta.url).resolve('@erp/server/package.json')), 'migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = (await readdir(folder)).filter((file) => file.endsWith('.sql'));
  const migration = (file: string): Migration => ({
    up: async (db) => void (await sql.raw(await readFile(join(folder, file), 'utf8')).execute(db)),
  });
  return Object.fromEntries(files.map((file) => [file, migration(file)]));
}

/**
 * Runs at every start, not as a migration, because a restored backup brings no roles with it.
 * The restricted role may use exactly the tables that have a policy.
 */
const confineToCompany = sql`
  do $$
  declare
    open record;
  begin
    perform pg_advisory_xact_lock(hashtext('erp.confine'));
    begin
      if to_regrole(quote_ident(tenant_role())) is null then
        execute format('create role %I nologin role %I', tenant_role(), session_user);
      end if;
    exception when duplicate_object or unique_violation then
      null; -- A server on another database made it at the same moment.
    end;

    for open in
      select c.oid::regclass as name, a.attname as company from pg_class c join pg_attribute a on a.attrelid = c.oid
      where c.relnamespace = current_schema()::regnamespace and c.relkind = 'r' and not c.relrowsecurity
        and a.attname = case c.relname when 'companies' then 'id' else 'company_id' end
    loop
      execute format('alter table %s enable row level security', open.name);
      execute format('create policy own_company on %s using (%I = (select current_company()))', open.name, open.company);
    end loop;

    for open in
      select oid::regclass as name from pg_class
      where relnamespace = current_schema()::regnamespace and relrowsecurity and not has_table_privilege(tenant_role(), oid, 'select')
    loop
      execute format('grant select, insert, update, delete on %s to %I', open.name, tenant_role());
    end loop;
  end $$`;

/** Brings the database up to date, or up to the migration named. Several servers may do so at once. */
export async function migrate(url: string, upTo?: string): Promise<void> {
  const db = new Kysely<unknown>({
    dialect: new PostgresDialect({ pool: new pg.Pool({ ...connectionTo(url), max: 1 }) }),
  });
  try {
    const { rows } = await sql<{
      version: number;
    }>`select current_setting('server_version_num')::int / 10000 as version`.execute(db);
    if ((rows[0]?.version ?? 0) < 15)
      throw new StartError(`PostgreSQL ${rows[0]?.version} is too old. Use version 15 or later.`);

    const migrator = new Migrator({ db, provider: { getMigrations } });
    const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
    if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
      throw new StartError(
        'This database was upgraded by a newer version of the server. Run that version or a later one.',
      );
    }
    if (error) throw error as Error;
    await confineToCompany.execute(db);
  } finally {
    await db.destroy();
  }
}
