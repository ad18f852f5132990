import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import { operationNames, operationOf } from '@erp/domain/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Person } from '../../dev/people';
import { openLive } from '../support/live-client';
import { race, testServer, uniqueEmail } from '../support/test-server';
import { resend, takeTour } from '../tour/tour';
import { bodyOf, mutationsOf } from './mutations';

const AT_ONCE = 4;
const server = await testServer();
let tried = 0;

/** A trial runs to its last statement and is then undone, so that each one meets the same records. */
const UNDO_TRIALS = `
  create function undo_trial() returns trigger language plpgsql as $$ begin
    set constraints all immediate;
    raise exception '%', new.client_id;
  end $$;
  create trigger undo_trial before insert on commands for each row
    when (new.client_id like 'trial %' and not new.refused) execute function undo_trial()`;

const tables = await server.sql(
  `select tablename from pg_tables where rowsecurity and tablename not in ('commands', 'sessions')`,
);
/** Any write that commits changes a table's count of rows, or the transactions that they are from. */
const rowVersions = async () =>
  (
    await server.services.pool.query({
      name: 'row versions',
      text: tables
        .map(({ tablename }) => `select count(*), sum(xmin::text::bigint) from ${tablename}`)
        .join(' union all '),
    })
  ).rows;

async function trial({ name, upload }, token, input) {
  const clientId = `trial ${randomUUID()}`;
  const sent = typeof input === 'object' ? { ...input, clientId } : input;
  const reply = await server.http.inject({
    method: 'POST',
    url: upload ? `/${name}?${new URLSearchParams(sent)}` : `/${name}`,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...upload?.headers },
    payload: upload?.bytes ?? bodyOf(sent),
  });
  const undone = server.faults.findIndex(({ message }) => message === clientId);
  if (undone >= 0) server.faults.splice(undone, 1);
  return undone >= 0 || reply.statusCode === 200 ? { status: 200 } : { status: reply.statusCode, ...reply.json() };
}

/** The tour's own choice of label and of punch has no use for these. */
const UNREAD = ['labels/pdf lotId', 'attendance/clock photoId'];

/** An id that nothing has may name a new record, or filter a read down to nothing. */
function mayBeUnknown(name, field) {
  const { kind, input } = operationOf(name);
  if (UNREAD.includes(`${name} ${field}`)) return true;
  if (kind === 'query') return !name.endsWith('/get');
  return field === 'id' && (input.options?.[0] ?? input).shape.id.safeParse(undefined).success;
}

/** What an operation does wrong with every spoiled form of one valid input. */
async function flawsOf(step) {
  const { name, person, input, upload } = step;
  const token = await person.token();
  const isCommand = operationOf(name).kind === 'command';
  const before = isCommand && (await rowVersions());
  // In a query string every value is text, and half a character becomes a whole one.
  const fitsUpload = ({ field, value }) => field && typeof value === 'string' && !/<deep>|\p{Surrogate}/u.test(value);
  const waiting = mutationsOf(name, input).filter(
    (mutation) => (!upload || fitsUpload(mutation)) && (!step.onlyBad || mutation.kind === 'bad'),
  );
  const flaws = [];

  async function tryEach() {
    for (let mutation; (mutation = waiting.pop());) {
      const { kind, field, value } = mutation;
      const { status, code, message } = await trial(step, token, mutation.input);
      const isClearRefusal =
        status >= 400 && status < 500 && code && message && !/undefined|NaN|\[object/.test(message);
      const mayPass = kind === 'edge' || (kind === 'unknown' && mayBeUnknown(name, field));
      tried += 1;
      if (status === 200 ? !mayPass : !isClearRefusal)
        flaws.push(
          `${name} with ${field} = ${JSON.stringify(value)?.slice(0, 40)} answered ${status} ${message ?? ''}`,
        );
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, tryEach));
  if (isCommand && !isDeepStrictEqual(await rowVersions(), before)) flaws.push(`${name} saved something`);
  return flaws;
}

test('every operation refuses bad input clearly, and saves nothing', { timeout: 300_000 }, async ({ annotate }) => {
  await server.sql(UNDO_TRIALS);
  const flaws = [];
  const shapes = new Map();
  async function spoil(step) {
    const shape = `${step.name} ${step.input.type ?? step.input.method ?? step.input.kind}`;
    if (shapes.has(shape)) return;
    shapes.set(shape, step.name);
    flaws.push(...(await flawsOf(step)));
  }

  // Each call is spoiled just before the tour makes it, while its records are in the state that it needs.
  const { post } = Person.prototype;
  const spy = vi.spyOn(Person.prototype, 'post').mockImplementation(async function (path, payload = {}, headers) {
    const [name, query] = path.split('?');
    const upload = query && { bytes: payload, headers };
    const input = upload ? Object.fromEntries(new URLSearchParams(query)) : payload;
    await spoil({ name, person: this, input, upload, onlyBad: !this.id });
    return post.call(this, path, payload, headers);
  });
  onTestFinished(() => spy.mockRestore());
  const { admin } = await takeTour(server);
  const signingIn = {
    'auth/otp/request': { email: uniqueEmail() },
    'auth/otp/verify': { email: uniqueEmail(), code: '123456' },
    'auth/refresh': { refreshToken: 'unknown' },
    'auth/signout': {},
  };
  for (const [name, input] of Object.entries(signingIn)) await spoil({ name, person: admin, input, onlyBad: true });

  await annotate(`${tried} spoiled requests to ${operationNames.length} operations`);
  expect(flaws).toEqual([]);
  expect(new Set(shapes.values())).toEqual(new Set(operationNames));
});

test('sums past the money limit are refused, and books at the limit can still be read', async () => {
  const { admin, item, customer, today, steps } = await takeTour(server);
  const most = 6e14;
  const thrice = (line) => [line, line, line];
  const receipt = { itemId: item.id, lotNo: 'L1', qty: '1', unitCost: String(most) };
  const tooMuch = [
    admin.call('vouchers/post', { type: 'receipt', lines: thrice(receipt) }),
    admin.call('orders/submit', {
      customerId: customer.id,
      lines: thrice({ itemId: item.id, qty: '1', unitPrice: most }),
    }),
    admin.call('journal/post', {
      memo: 'All',
      lines: [...thrice({ account: 'bank', debit: most }), ...thrice({ account: 'equity', credit: most })],
    }),
  ];
  expect(await race(tooMuch)).toEqual({ over_limit: 3 });

  const eachTwice = ['1', '2'].flatMap((number) => [
    admin.call('stock/move', { type: 'receipt', ...receipt }),
    admin.call('invoices/saveOpening', { kind: 'receivable', partyId: customer.id, number, date: today, amount: most }),
    admin.call('payments/transfer', { account: 'bank', toAccount: 'cash', amount: most }),
  ]);
  expect(await race(eachTwice)).toEqual({ ok: 3, over_limit: 3 });
  for (const step of steps.filter(({ input, status }) => !input.clientId && status === 200 && !input.id))
    expect((await resend(step)).statusCode, step.name).toBe(200);
});

test.each([
  ['cut short', '{"name":', 'application/json', 400],
  ['empty', '', 'application/json', 400],
  ['null', 'null', 'application/json', 400],
  ['aimed at prototypes', '{"name":"A","__proto__":{"archived":true}}', 'application/json', 400],
  ['not text', Buffer.from([0xff, 0xfe, 0]), 'application/json', 400],
  ['a form', 'name=A', 'application/x-www-form-urlencoded', 400],
  ['under a clientId with a NUL', '{"name":"A","clientId":"\\u0000"}', 'application/json', 400],
  ['too large', `{"name":"${'x'.repeat(2 ** 20)}"}`, 'application/json', 413],
])('a body that is %s is refused', async (_, body, type, status) => {
  const { admin } = await server.company();
  const reply = await admin.post('customers/save', body, { 'content-type': type });
  expect([reply.statusCode, reply.json().message]).toEqual([status, expect.any(String)]);
  expect((await admin.call('customers/list')).rows).toEqual([]);
});

test('a socket refuses each broken frame and carries on, until one is too large', async () => {
  const { admin } = await server.company();
  const { socket, frames, subscribe } = await openLive(server.address, admin);
  const subscription = { type: 'subscribe', name: 'items/list' };
  const badInputs = mutationsOf('items/list', {}).filter(
    ({ kind, input }) => kind === 'bad' && !input.cursor && bodyOf(input).length < 1000,
  );
  const broken = [
    ...['', '{', 'null', '[]', '7', '['.repeat(7000) + ']'.repeat(7000), Buffer.from([0xff, 0])],
    ...[{}, { type: 'auth' }, { type: '__proto__' }, subscription, { ...subscription, id: {} }].map(bodyOf),
    ...['constructor', 'items/save', 'orders/pdf', '\0'].map((name) => bodyOf({ ...subscription, id: name, name })),
    ...badInputs.map(({ input }, index) => bodyOf({ ...subscription, id: `bad ${index}`, input })),
  ];
  for (const frame of broken) socket.send(frame);
  const errors = () => frames.filter(({ type }) => type === 'error');
  await expect.poll(() => errors().length).toBe(broken.length);
  expect(errors().filter(({ status, message }) => !([400, 404].includes(status) && message))).toEqual([]);
  await expect.poll(subscribe('items/list')).toMatchObject({ type: 'data' });

  socket.send('x'.repeat(20_000));
  expect((await once(socket, 'close'))[0]).toBe(1009);
});
