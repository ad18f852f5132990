import { randomUUID } from 'node:crypto';
import { MINUTE } from '@erp/domain/core/dates';
import { expect, test, vi } from 'vitest';
import { Person } from '../../dev/people';
import { testServer } from '../support/test-server';

const server = await testServer();

async function register(person, pushToken = randomUUID()) {
  await person.call('push/register', { service: 'fcm', pushToken });
  return pushToken;
}

async function pushedTo(token) {
  await server.jobs.runDue();
  return server.push.sent.filter((push) => push.to === token);
}

async function company() {
  const { admin, hire } = await server.company();
  const [chief, worker] = [await hire('chiefAccountant'), await hire('employee', { fullName: 'Khoa' })];
  const ask = (more) =>
    worker.call('requests/submit', { type: 'spend', amount: 7_654_321, category: 'other', ...more });
  return { admin, chief, ask, token: await register(chief) };
}

test('each device gets one push, in its owner’s language, which says urgent and holds no amount', async () => {
  const { chief, ask, token } = await company();
  const second = await register(await Person.signIn(server, chief.email));
  await chief.call('me/save', { language: 'vi' });
  const { approvalId } = await ask({ urgent: true, note: '7.654.321' });

  for (const pushes of [await pushedTo(token), await pushedTo(second)]) {
    expect(pushes).toMatchObject([
      { title: 'Khẩn: Đề nghị chi của Khoa', urgent: true, data: { refType: 'approval', refId: approvalId } },
    ]);
    expect(pushes[0].body).not.toMatch(/\d/);
  }
  expect((await chief.call('notifications/list')).rows[0].body).toContain('7,654,321');
  expect(JSON.stringify(await server.sql('select input from commands'))).not.toContain(token);
});

test('a kind that is switched off reaches the inbox alone', async () => {
  const { chief, ask, token } = await company();
  for (const on of [false, true]) {
    await chief.call('push/switch', { kind: 'approval', on });
    await ask();
    expect(await pushedTo(token)).toHaveLength(on ? 1 : 0);
  }
  expect(await chief.call('notifications/unread')).toEqual({ count: 2 });
});

test('a failed push is tried again, and the inbox has it meanwhile', async () => {
  const { chief, ask, token } = await company();
  vi.spyOn(server.push, 'send').mockRejectedValueOnce(new Error('down'));
  await ask();
  expect(await pushedTo(token)).toEqual([]);
  expect(server.faults.splice(0)).toHaveLength(1);
  expect(await chief.call('notifications/unread')).toEqual({ count: 1 });

  server.clock.advance(MINUTE);
  expect(await pushedTo(token)).toHaveLength(1);
});

test('an invalid token is cleared', async () => {
  const { chief, ask, token } = await company();
  expect(await chief.call('push/settings')).toMatchObject({ pushToken: token });
  vi.spyOn(server.push, 'send').mockResolvedValueOnce('invalidToken');
  await ask();
  await server.jobs.runDue();
  expect(await chief.call('push/settings')).toMatchObject({ pushToken: null });
});

test.each([
  ['a colleague signs in on that phone', ({ admin, token }) => register(admin, token)],
  ['someone of another company signs in on it', async ({ token }) => register((await server.company()).admin, token)],
  ['they sign out', ({ chief }) => chief.call('auth/signout')],
  ['they leave', ({ admin, chief }) => admin.call('users/save', { id: chief.id, active: false })],
])('a person’s pushes stop, those already queued too, when %s', async (_, change) => {
  const setting = await company();
  await setting.ask();
  await change(setting);
  expect(await pushedTo(setting.token)).toEqual([]);
});
