import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import * as z from 'zod';
import { connectionTo } from '../src/kernel/db/pool';
import { databaseUrl, readSettings } from '../src/settings';

/** Linux packages trust the current user on this socket, but ask for a password over TCP. */
const SOCKET_FOLDER = '/var/run/postgresql';

/** `DATABASE_URL`, or else `erp_dev` on the local server as the current user. */
export function localDatabaseUrl(): string {
  const socket = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? `?host=${SOCKET_FOLDER}` : '';
  const fallback = `postgres://${encodeURIComponent(userInfo().username)}@localhost/erp_dev${socket}`;
  return readSettings(z.object({ DATABASE_URL: databaseUrl.default(fallback) }), process.env).DATABASE_URL;
}

export function withDatabase(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

export const databaseNameOf = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

export async function runSql<Row extends object>(url: string, text: string, values?: unknown[]): Promise<Row[]> {
  const client = new pg.Client(connectionTo(url));
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

const administer = (url: string, statement: (name: string) => string) =>
  runSql(withDatabase(url, 'postgres'), statement(pg.escapeIdentifier(databaseNameOf(url))));

export const createDatabase = (url: string, template = 'template0') =>
  administer(url, (name) => `create database ${name} encoding 'UTF8' template ${pg.escapeIdentifier(template)}`);

export const dropDatabase = (url: string) => administer(url, (name) => `drop database if exists ${name} with (force)`);
