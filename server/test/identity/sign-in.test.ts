import { MINUTE } from '@erp/domain/core/dates';
import { expect, test } from 'vitest';
import { race, refusal, testServer, uniqueEmail } from '../support/test-server';

const server = await testServer();
const guarded = await testServer({ isFounder: (email) => email === 'owner@test.example' });

async function post(name, payload = {}, headers = {}, to = server) {
  const reply = await to.http.inject({ method: 'POST', url: `/${name}`, payload, headers });
  return { status: reply.statusCode, ...reply.json(), ...(reply.cookies[0] && { cookie: reply.cookies[0] }) };
}
const bearer = ({ accessToken }) => ({ authorization: `Bearer ${accessToken}` });
const refresh = ({ refreshToken }) => post('auth/refresh', { refreshToken });

async function codeFor(email, to = server) {
  await post('auth/otp/request', { email }, {}, to);
  return to.mail.codeFor(email);
}
const signIn = async (email = uniqueEmail(), more = {}, to = server) =>
  post('auth/otp/verify', { email, code: await codeFor(email, to), ...more }, {}, to);

test('a code works once, for ten minutes, and is stored hashed', async () => {
  const email = uniqueEmail();
  const code = await codeFor(email);
  expect(JSON.stringify(await server.sql('select code_hash from sign_in_codes'))).not.toContain(code);
  expect(await post('auth/otp/verify', { email: ` ${email.toUpperCase()} `, code })).toMatchObject({ status: 200 });
  expect(await post('auth/otp/verify', { email, code })).toMatchObject({ status: 401, code: 'wrong_code' });

  const late = await codeFor(email);
  server.clock.advance(10 * MINUTE);
  expect(await post('auth/otp/verify', { email, code: late })).toMatchObject({ status: 401 });
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries at once, the right code answers %i', async (tries, status) => {
  const email = uniqueEmail();
  const code = await codeFor(email);
  await Promise.all(
    Array.from({ length: tries }, () =>
      post('auth/otp/verify', { email, code: code === '000000' ? '000001' : '000000' }),
    ),
  );
  expect(await post('auth/otp/verify', { email, code })).toMatchObject({ status });
});

test('the reply is the same for known and unknown addresses', async () => {
  const { admin } = await server.company();
  expect(await post('auth/otp/request', { email: admin.email })).toEqual(
    await post('auth/otp/request', { email: uniqueEmail() }),
  );
});

test('one address is limited, while 500 people behind one router all get a code', async () => {
  const email = uniqueEmail();
  for (let count = 0; count < 8; count += 1) await codeFor(email);
  expect(await post('auth/otp/request', { email })).toMatchObject({
    status: 429,
    message: 'Too many tries. Try again in 10 minutes.',
  });
  const replies = await Promise.all(
    Array.from({ length: 500 }, () => post('auth/otp/request', { email: uniqueEmail() })),
  );
  expect(replies.filter((reply) => reply.status !== 200)).toEqual([]);
});

test('a refresh can be retried after a lost reply, but reuse ends the sign-in', async () => {
  const first = await signIn();
  await refresh(first);
  const second = await refresh(first);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect(await post('me/get', {}, bearer(second))).toMatchObject({ status: 200, user: null });

  expect(await refresh(first)).toMatchObject({ status: 401 });
  expect(await refresh(second)).toMatchObject({ status: 401 });
  expect(await post('me/get', {}, bearer(second))).toMatchObject({ status: 401 });
});

test('an access token expires, and signing out ends both tokens at once', async () => {
  const first = await signIn();
  await post('me/get', {}, bearer(first));
  server.clock.advance(16 * MINUTE);
  expect(await post('me/get', {}, bearer(first))).toMatchObject({ status: 401 });
  const second = await refresh(first);
  expect(await post('auth/signout', {}, bearer(second))).toMatchObject({ status: 200 });
  expect([(await post('me/get', {}, bearer(second))).status, (await refresh(second)).status]).toEqual([401, 401]);
});

test('a browser’s refresh token travels only in an HttpOnly cookie', async () => {
  const { cookie, refreshToken } = await signIn(uniqueEmail(), { cookie: true });
  expect(refreshToken).toBeUndefined();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  const renewed = await post('auth/refresh', {}, { cookie: `${cookie.name}=${cookie.value}` });
  expect(renewed).toMatchObject({ status: 200, cookie: { name: cookie.name } });
  expect(renewed.refreshToken).toBeUndefined();
});

test('only a listed founder may set up a company', async () => {
  const company = { name: 'Ban Mai', warehouseName: 'Kho' };
  const stranger = bearer(await signIn(uniqueEmail(), {}, guarded));
  expect(await post('company/create', company, stranger, guarded)).toMatchObject({ status: 403 });
  expect(await post('items/list', {}, stranger, guarded)).toMatchObject({
    status: 403,
    message: 'Ask your administrator for access',
  });

  const owner = bearer(await signIn('owner@test.example', {}, guarded));
  expect(await post('company/create', company, owner, guarded)).toMatchObject({ status: 200, currency: 'VND' });
  expect(await post('me/get', {}, owner, guarded)).toMatchObject({
    role: { name: 'Administrator', approvalLimit: null },
  });
  expect(await post('company/create', company, owner, guarded)).toMatchObject({ status: 409 });
});

test('a company keeps an administrator, also when two step down at once', async () => {
  const { admin, hire } = await server.company();
  const { roleId } = await hire('employee');
  expect(await refusal(admin.call('users/save', { id: admin.id, active: false }))).toMatchObject({
    code: 'last_administrator',
  });
  expect(await refusal(admin.call('roles/save', { id: admin.roleId, modules: ['sales'] }))).toMatchObject({
    code: 'last_administrator',
  });
  const both = [admin, await hire('administrator')];
  expect(await race(both.map((person) => person.call('users/save', { id: person.id, roleId })))).toEqual({
    ok: 1,
    last_administrator: 1,
  });
});

test('a person belongs to one company', async () => {
  const [ours, theirs] = [await server.company(), await server.company()];
  expect(await refusal(theirs.hire('employee', { email: ours.admin.email }))).toMatchObject({
    status: 409,
    code: 'email_taken',
  });
});
