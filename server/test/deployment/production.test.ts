import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { request } from 'node:https';
import { hostname, tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { afterAll, expect, inject, test } from 'vitest';
import { dropDatabase, runSql } from '../../dev/databases';
import { newTestDatabase } from '../support/databases';
import { loopbackSmtp, startProduction } from '../support/production-server';

const EMAIL = 'nguyen.van.minh@test.example';

const folder = mkdtempSync(join(tmpdir(), 'erp-tls-'));
const [cert, key] = ['cert.pem', 'key.pem'].map((file) => join(folder, file));
const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=erp -addext subjectAltName=IP:127.0.0.1';
execFileSync('openssl', [...selfSigned.split(' '), '-out', cert, '-keyout', key], { stdio: 'ignore' });

let sentToSentry = '';
const sentry = createServer(async (incoming, response) => {
  const body = await text(incoming.headers['content-encoding'] ? incoming.pipe(createGunzip()) : incoming);
  sentToSentry += body;
  response.end();
}).listen(0, '127.0.0.1');
await once(sentry, 'listening');

const smtp = await loopbackSmtp();
const databaseUrl = await newTestDatabase(inject('template'));
const server = await startProduction({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtp.url,
  FOUNDER_EMAILS: EMAIL,
  PUBLIC_URL: 'https://erp.test.example',
  TLS_CERT_FILE: cert,
  TLS_KEY_FILE: key,
  WORKERS: '2',
  LOG_LEVEL: 'debug',
  SENTRY_DSN: `http://key@127.0.0.1:${sentry.address().port}/1`,
  SENTRY_TRACE_RATE: '1',
});

afterAll(async () => {
  await server.stop();
  smtp.close();
  rmSync(folder, { recursive: true });
  await dropDatabase(databaseUrl);
});

let tokens = {};
let company;

async function send(path, input, { accessToken } = tokens) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` };
  const sent = request(`${server.address}/${path}`, {
    method: input ? 'POST' : 'GET',
    ca: readFileSync(cert),
    headers,
    agent: false,
  });
  const [response] = await once(sent.end(JSON.stringify(input)), 'response');
  const body = await text(response);
  return { status: response.statusCode, headers: response.headers, body: input ? JSON.parse(body) : body };
}

test('a founder signs in over TLS, by a code from a real mail server, and invites a colleague', async () => {
  await send('auth/otp/request', { email: EMAIL });
  tokens = (await send('auth/otp/verify', { email: EMAIL, code: smtp.codeFor(EMAIL) })).body;
  company = (await send('company/create', { name: 'Ban Mai', warehouseName: 'Kho', fullName: 'Nguyen Van Minh' })).body;
  expect(company).toMatchObject({ name: 'Ban Mai' });

  const [role] = (await send('roles/list', { search: 'thu kho' })).body.rows;
  await send('users/save', { email: 'tai@test.example', fullName: 'Tai', roleId: role.id });
  await expect.poll(() => smtp.mails[0].to).toBe('tai@test.example');
  expect(smtp.mails[0].raw.replaceAll('=\r\n', '')).toContain('added you to Ban Mai. Open https://erp.test.example');
});

test('an address that is not listed cannot claim the server', async () => {
  const email = 'stranger@test.example';
  await send('auth/otp/request', { email });
  const { body } = await send('auth/otp/verify', { email, code: smtp.codeFor(email) });
  expect(await send('company/create', { name: 'Mine', warehouseName: 'Kho' }, body)).toMatchObject({ status: 403 });
});

test('it serves the web app at any record’s address, under a content policy', async () => {
  const { headers, body } = await send('items/new');
  expect(body).toContain('<div id="root">');
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'cache-control': 'no-cache' });
  expect(headers['content-security-policy']).toContain("default-src 'self'");
  expect(headers['strict-transport-security']).toContain('max-age=');
});

test('sign-in limits hold across its processes', async () => {
  const replies = await Promise.all(
    Array.from({ length: 12 }, () => send('auth/otp/request', { email: 'eager@test.example' })),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([...Array(8).fill(200), ...Array(4).fill(429)]);
});

test('a crash reaches Sentry and the log with its company, and with nothing personal', async () => {
  await runSql(databaseUrl, 'alter table parties add check (name::int > 0)');
  expect(await send('customers/save', { name: 'Tran Thi Huong' })).toMatchObject({
    status: 500,
    body: { code: 'internal' },
  });
  await expect.poll(() => sentToSentry).toContain(`"tags":{"operation":"customers/save","companyId":"${company.id}"`);
  await expect.poll(() => sentToSentry).toContain('roles/list');
  expect(server.output()).toContain('invalid input syntax for type integer');

  for (const secret of [
    'Huong',
    'Minh',
    'test.example',
    `"${smtp.codeFor(EMAIL)}"`,
    tokens.accessToken,
    tokens.refreshToken,
  ]) {
    expect(sentToSentry + server.output()).not.toContain(secret);
  }
  expect(sentToSentry).not.toContain(`"${hostname()}"`);
});

test('it carries on in silence when Sentry is down, and shuts down cleanly', async () => {
  sentry.closeAllConnections();
  sentry.close();
  await send('customers/save', { name: 'An' });
  expect(await send('me/get', {})).toMatchObject({ status: 200 });
  expect(await server.stop()).toBe(0);
  const faults = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .filter((line) => line.level >= 50);
  expect(faults.map((line) => line.operation)).toEqual(['customers/save', 'customers/save']);
});
