import { MINUTE } from '@erp/domain/core/dates';
import { expect, onTestFinished, test } from 'vitest';
import { drawnPhoto } from '../../../server/dev/pictures';
import { testServer } from '../../../server/test/support/test-server';
import { Client } from '../../src/data/client';
import { Phone } from '../support/phone';

const server = await testServer();

async function setUp(role = 'storekeeper', draft = {}) {
  const company = await server.company();
  const [person, item] = [await company.hire(role), await company.addItem(draft)];
  const phone = await (await new Phone(server).launch()).signIn(person);
  onTestFinished(() => phone.kill());
  return {
    ...company,
    person,
    item,
    phone,
    move: (type, qty, more = {}, queueing = {}) =>
      phone.client.write('stock/move', { type, itemId: item.id, qty, ...more }, queueing),
    moves: () => server.sql('select qty, user_id, at from stock_moves where item_id = $1 order by seq', [item.id]),
  };
}

test('a write whose reply is lost is applied once', async () => {
  const { phone, move, moves } = await setUp();
  let lost = 0;
  phone.network = async (name, send) => {
    const response = await send();
    if (name === 'stock/move' && lost++ < 3) throw new TypeError('Network request failed');
    return response;
  };
  await move('receipt', '4');
  await expect.poll(() => phone.entries).toEqual([]);
  expect([lost, await moves()]).toMatchObject([4, [{ qty: '4' }]]);
});

test('with an expired token, a refused issue is parked and the writes behind it go through on one refresh', async () => {
  const { phone, person, item, receive, move, moves } = await setUp();
  await receive(item, 5);
  phone.device.setOffline(true);
  await move('issue', '9');
  await phone.client.write('requests/submit', {
    type: 'leave',
    from: '2099-06-10',
    to: '2099-06-10',
    leaveType: 'unpaid',
  });
  await move('receipt', '4');
  server.clock.advance(16 * MINUTE);
  await phone.reconnect();

  expect(phone.requests.filter((name) => name === 'auth/refresh')).toHaveLength(1);
  expect(phone.entries).toMatchObject([
    { input: { qty: '9' }, refusal: { message: 'Cà phê has 5 box. Enter 5 or fewer.' } },
  ]);
  expect((await person.call('requests/list')).rows).toHaveLength(1);

  const [{ input, clientId }] = phone.entries;
  await expect(person.call('stock/move', { ...input, clientId })).rejects.toThrow('Enter 5 or fewer');
  expect(await moves()).toMatchObject([{ qty: '5' }, { qty: '4' }]);

  await move('issue', '9', {}, { replaces: clientId });
  expect([phone.entries, await moves()]).toMatchObject([[], { length: 3 }]);
});

test('a refusal returns to a form that is still open, and is not kept', async () => {
  const { phone, move } = await setUp();
  await expect(move('issue', '1', {}, { isFormOpen: () => true })).rejects.toThrow('no stock');
  await expect.poll(() => phone.entries).toEqual([]);
});

test('a lot received offline can be issued from before the server has seen it', async () => {
  const { admin, phone, item, move } = await setUp('storekeeper', { tracking: 'lot' });
  phone.device.setOffline(true);
  await move('receipt', '6', { lotNo: 'NEW' });
  await move('issue', '4', { lotNo: 'NEW' });
  await phone.launch();
  await phone.reconnect();
  expect((await admin.call('stock/byItem', { itemId: item.id })).lots).toMatchObject([{ lotNo: 'NEW', qty: '2' }]);
});

test('an order is held with its refused customer, and follows once that is mended', async () => {
  const { admin, addCustomer, phone, item } = await setUp('salesRep');
  await addCustomer({ code: 'TAKEN' });
  phone.device.setOffline(true);
  const { id } = await phone.client.write('customers/save', { name: 'Quán Mới', code: 'TAKEN' });
  await phone.client.write('orders/submit', { customerId: id, lines: [{ itemId: item.id, qty: '1' }] });
  await phone.reconnect();
  expect(phone.entries.map((entry) => entry.refusal?.code)).toEqual(['code_taken', undefined]);
  expect(phone.requests).not.toContain('orders/submit');

  await phone.client.write('customers/save', { name: 'Quán Mới' }, { replaces: phone.entries[0].clientId });
  await expect
    .poll(async () => (await admin.call('orders/list')).rows)
    .toMatchObject([{ customerId: id, customerName: 'Quán Mới' }]);
});

test('a queue is never sent as, or shown to, the next person', async () => {
  const { hire, person, phone, move, moves } = await setUp();
  phone.device.setOffline(true);
  await move('receipt', '1');
  await phone.signOut();
  phone.device.setOffline(false);

  await phone.signIn(await hire('storekeeper'));
  await phone.reconnect();
  expect([phone.entries, await moves()]).toEqual([[], []]);
  expect(await server.sql('select from sessions where email = $1 and device_name is not null', [person.email])).toEqual(
    [],
  );

  await phone.signOut();
  await phone.signIn(person);
  await expect.poll(moves).toMatchObject([{ user_id: person.id }]);
});

test.each([
  ['a Wi-Fi login page', () => new Response('<html>Log in</html>')],
  ['a proxy’s own JSON', () => Response.json({ code: 'blocked', message: 'No' }, { status: 403 })],
  [
    'a 503',
    () =>
      Response.json(
        { code: 'unavailable', message: 'Busy' },
        { status: 503, headers: { 'erp-time': String(Date.now()) } },
      ),
  ],
])('%s leaves the write queued and its author signed in', async (_, answer) => {
  const { phone, move, moves } = await setUp();
  const { network } = phone;
  phone.network = async () => answer();
  await move('receipt', '1');
  await phone.launch();
  await phone.client.outbox.send();
  expect(phone.entries.map((entry) => entry.refusal)).toEqual([undefined]);
  expect(phone.client.session.me).toBeDefined();

  phone.network = network;
  await expect.poll(moves).toHaveLength(1);
});

test('six requests and the socket that meet an expired token share one refresh', async () => {
  const { phone, item, receive } = await setUp();
  const seen = [];
  phone.client.live.subscribe({ name: 'items/get', input: { id: item.id }, onData: ({ onHand }) => seen.push(onHand) });
  await expect.poll(() => seen).toEqual(['0']);

  server.clock.advance(16 * MINUTE);
  await Promise.all([
    receive(item, 1),
    ...Array.from({ length: 6 }, () => phone.client.read('notifications/unread', {})),
  ]);
  await expect.poll(() => seen.at(-1)).toBe('1');
  expect(phone.requests.filter((name) => name === 'auth/refresh')).toHaveLength(1);
});

test('a write is not called saved when storage fails', async () => {
  const { phone, move, moves } = await setUp();
  phone.device.storage.outbox.set = () => Promise.reject(new Error('The disk is full'));
  await expect(move('receipt', '1')).rejects.toThrow('The disk is full');
  expect(await moves()).toEqual([]);
});

test('a move is timed by the server’s clock, however wrong the phone’s is', async () => {
  server.clock.advance(-300 * MINUTE);
  const { phone, move, moves } = await setUp();
  let sent;
  const { fetch } = phone.device;
  phone.device.fetch = (url, init) => {
    if (url.endsWith('stock/move')) sent = JSON.parse(init.body).at;
    return fetch(url, init);
  };
  phone.device.setOffline(true);
  const happened = server.clock.now().getTime();
  await move('receipt', '1');
  await phone.launch();
  await phone.reconnect();
  expect(await moves()).toHaveLength(1);
  expect(Math.abs(Date.parse(sent) - happened)).toBeLessThan(MINUTE);
});

test('two tabs that share a queue send each write once, in order', async () => {
  const { phone, item, moves } = await setUp();
  phone.kill();
  const tabs = [new Client(phone.device), new Client(phone.device)];
  onTestFinished(() => tabs.forEach((tab) => tab.stop()));
  await Promise.all(tabs.map((tab) => tab.start()));

  const quantities = Array.from({ length: 12 }, (_, index) => String(index + 1));
  await Promise.all(
    quantities.map((qty, index) => tabs[index % 2].write('stock/move', { type: 'receipt', itemId: item.id, qty })),
  );
  await expect.poll(async () => (await moves()).map((move) => move.qty)).toEqual(quantities);
  expect(phone.requests.filter((name) => name === 'stock/move')).toHaveLength(12);
});

test.each([
  ['signing out', ({ phone }) => phone.signOut()],
  ['deactivation', ({ admin, person }) => admin.call('users/save', { id: person.id, active: false })],
  [
    'a new field rule',
    ({ admin, person }) =>
      admin.call('roles/save', {
        id: person.roleId,
        fieldRules: [{ entity: 'Item', field: 'price', access: 'hidden' }],
      }),
  ],
])('%s erases what was cached', async (_, act) => {
  const state = await setUp('storekeeper', { price: 7_654_321 });
  const { client, device } = state.phone;
  const holders = () => [...device.storage.cache.values.values()].filter((text) => text.includes('7654321')).length;
  await client.cache.queries.fetchQuery({ queryKey: ['items/list'], queryFn: () => client.read('items/list', {}) });
  await expect.poll(holders).toBe(2);
  await act(state);
  await expect.poll(holders).toBe(0);
  expect(client.cache.queries.getQueryData(['items/list'])).toBeUndefined();
});

test('an expense and its photo survive a killed app and a cleared cache', async () => {
  const { phone, person } = await setUp('employee');
  phone.device.setOffline(true);
  const photo = await phone.client.write(
    'files/upload',
    { name: 'taxi.jpg' },
    { upload: { contentType: 'image/jpeg', bytes: await drawnPhoto() } },
  );
  await phone.client.write('requests/submit', {
    type: 'expense',
    amount: 250_000,
    trip: 'Đà Nẵng',
    photoIds: [photo.id],
  });
  phone.kill();
  await phone.device.storage.cache.clear();
  await phone.launch();
  await phone.reconnect();

  expect((await person.call('requests/list')).rows).toMatchObject([{ photoIds: [photo.id] }]);
  expect(await phone.device.storage.outbox.keys()).toEqual(['version']);
});
