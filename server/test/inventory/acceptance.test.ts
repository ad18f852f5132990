import { expect, test } from 'vitest';
import { refusal, testServer } from '../support/test-server';

const server = await testServer();

const inbox = async (person) => (await person.call('notifications/list')).rows;
const issue = (person, item, qty, more = {}) =>
  person.call('stock/move', { type: 'issue', itemId: item.id, qty, ...more });

test('check 1: a new administrator receives 12 of an item with minimum 10, and nobody is alerted', async () => {
  const { admin, addItem, receive } = await server.company();
  const item = await addItem({ minStock: '10' });
  expect((await receive(item, 12)).onHand).toBe('12');
  expect(await admin.call('items/get', { id: item.id })).toMatchObject({ onHand: '12', lowStock: false });
  expect(await inbox(admin)).toEqual([]);
});

test('check 2: the warehouse manager is alerted once for each fall below the minimum', async () => {
  const { admin, hire, addItem, receive } = await server.company();
  const [manager, storekeeper] = [await hire('warehouseManager'), await hire('storekeeper')];
  await receive(await addItem({ minStock: '10', barcode: '8931234500016' }), 12);

  const [{ item }] = (await storekeeper.call('scan/resolve', { code: '8931234500016' })).matches;
  expect((await issue(storekeeper, item, '3')).onHand).toBe('9');
  await issue(storekeeper, item, '1');
  expect(await inbox(manager)).toMatchObject([
    { kind: 'lowStock', refType: 'item', refId: item.id, title: 'Low stock: Cà phê' },
  ]);
  expect(await inbox(admin)).toEqual([]);

  await receive(item, 2);
  await issue(storekeeper, item, '0.5');
  expect(await inbox(manager)).toHaveLength(2);
});

test('check 3: issuing more than the lot holds is refused and saves nothing', async () => {
  const { admin, addItem, receive } = await server.company();
  const item = await addItem({ tracking: 'lot' });
  const { moves } = await receive(item, 5, { lotNo: 'A12' });
  expect(await refusal(issue(admin, item, '6', { lotId: moves[0].lotId }))).toMatchObject({
    status: 409,
    message: 'Lot A12 has 5 box. Enter 5 or fewer.',
  });
  expect(await server.sql('select qty from stock_moves where item_id = $1', [item.id])).toEqual([{ qty: '5' }]);
});

test('check 11: a hidden price is absent from the payload, and survives a rename', async () => {
  const { admin, hire, addItem } = await server.company();
  const clerk = await hire({
    modules: ['inventory'],
    fieldRules: [{ entity: 'Item', field: 'price', access: 'hidden' }],
  });
  const { id, sku } = await addItem({ price: 7_654_321 });

  const answers = [
    await clerk.call('items/get', { id }),
    await clerk.call('items/list'),
    await clerk.call('scan/resolve', { code: sku }),
    await clerk.call('items/save', { id, name: 'Trà' }),
  ];
  for (const answer of answers) {
    expect(JSON.stringify(answer)).toContain(sku);
    expect(JSON.stringify(answer)).not.toMatch(/"price"|7654321/);
  }
  expect(await refusal(clerk.call('items/save', { id, price: 7_654_321 }))).toMatchObject({ status: 403 });
  expect(await refusal(clerk.call('items/list', { sort: 'price' }))).toMatchObject({ status: 403 });
  expect(await admin.call('items/get', { id })).toMatchObject({ name: 'Trà', price: 7_654_321 });
});
