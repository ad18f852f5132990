import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, localDatabaseUrl, runSql, withDatabase } from '../../dev/databases';
import { openDevDatabase } from '../../dev/dev-database';
import { Person } from '../../dev/people';
import { createStandInServer } from '../../dev/stand-in-server';
import { loopbackProxy } from '../support/loopback-proxy';
import { startProduction } from '../support/production-server';
import { refusal, testServer, uniqueEmail } from '../support/test-server';

const server = await testServer();

const closed = await loopbackProxy({});
closed.close();
const asUser = (username, password = '') => Object.assign(new URL(localDatabaseUrl()), { username, password }).href;

test.each([
  [{ DATABASE_URL: '' }, 'Set DATABASE_URL to an address like'],
  [{ SECRET_KEY: 'short' }, 'Set SECRET_KEY to at least 32'],
  [{ PORT: '99999' }, 'Set PORT to a whole number from 0 to 65535'],
  [{ FOUNDER_EMAILS: 'a@b.vn; c@d.vn' }, 'Set FOUNDER_EMAILS to e-mail addresses with commas'],
  [{ HOST: '0.0.0.0' }, 'plain HTTP is served only on loopback'],
  [{ TLS_CERT_FILE: 'missing.pem' }, 'Set TLS_CERT_FILE to the path of a PEM file'],
  [{ DATABASE_URL: `postgres://erp@127.0.0.1:${closed.port}/erp` }, 'Cannot reach PostgreSQL'],
  [{ DATABASE_URL: withDatabase(server.databaseUrl, 'erp_test_missing') }, 'Make it with "createdb"'],
  [{ DATABASE_URL: asUser('erp_test_nobody') }, /createuser|right password/],
  [{ PORT: new URL(server.address).port, WORKERS: '2' }, 'is in use'],
])('a start that cannot work says what to do in one line (%#)', async (settings, advice) => {
  const { address, output, stop } = await startProduction({
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${closed.port}`,
    ...settings,
  });
  expect([address, await stop()]).toEqual([undefined, 1]);
  expect(output()).toMatch(advice);
  expect(output().trim().split('\n')).toHaveLength(1);
});

test('the dev server refuses a database that holds a company it did not make', async () => {
  await server.company();
  await expect(openDevDatabase(server.databaseUrl)).rejects.toThrow('companies that the dev server did not make');
});

test('a plain owner with CREATEDB and CREATEROLE can run it, and companies stay apart', async () => {
  const name = `erp_test_${randomBytes(4).toString('hex')}`;
  await runSql(server.databaseUrl, `create role ${name} login createdb createrole password '${name}'`);
  const url = withDatabase(asUser(name, name), name).replace(/\?.*/, '');
  const owned = await createStandInServer(await openDevDatabase(url));
  onTestFinished(async () => {
    await owned.close();
    await dropDatabase(url);
    await runSql(withDatabase(url, 'postgres'), `drop role ${name}_erp_tenant`);
    await runSql(server.databaseUrl, `drop role ${name}`);
  });

  const found = async () => (await Person.signIn(owned, uniqueEmail())).found({ name: 'A', warehouseName: 'Kho' });
  const [ours, theirs] = [await found(), await found()];
  const { id } = await ours.call('items/save', { sku: 'CF', name: 'Cà phê', unit: 'kg', cost: '10' });
  expect(await ours.call('stock/move', { type: 'receipt', itemId: id, qty: '2' })).toMatchObject({ onHand: '2' });
  expect((await ours.call('items/list', { search: 'phe' })).rows).toHaveLength(1);
  expect(await refusal(theirs.call('items/get', { id }))).toMatchObject({ status: 404 });
  await expect(openDevDatabase(url)).resolves.toContain(name);
});
