import { randomUUID } from 'node:crypto';
import { operationNames } from '@erp/domain/contract';
import { describe, expect, test } from 'vitest';
import { refusal, testServer } from '../support/test-server';

const server = await testServer();

describe('a clientId', () => {
  test('gives five resends at once one order, and all of them its id', async () => {
    const { admin, addItem, addCustomer } = await server.company();
    const input = {
      clientId: randomUUID(),
      customerId: (await addCustomer()).id,
      lines: [{ itemId: (await addItem()).id, qty: '1' }],
    };
    const orders = await Promise.all(Array.from({ length: 6 }, () => admin.call('orders/submit', input)));
    expect(new Set(orders.map((order) => order.id)).size).toBe(1);
    expect((await admin.call('orders/list')).rows).toHaveLength(1);
  });

  test('keeps its first outcome, whether that was a success or a refusal', async () => {
    const { admin, addItem, receive } = await server.company();
    const item = await addItem();
    const issue = (clientId, qty) => admin.call('stock/move', { clientId, type: 'issue', itemId: item.id, qty });
    await receive(item, 5);
    const first = await issue('all', '5');
    expect(await issue('all', '5')).toEqual(first);

    const refused = await refusal(issue('early', '9'));
    await receive(item, 20);
    expect(await refusal(issue('early', '9'))).toEqual(refused);
    expect((await admin.call('items/get', { id: item.id })).onHand).toBe('20');
  });

  test('is refused with other content, or from another person', async () => {
    const { admin, hire } = await server.company();
    await admin.call('customers/save', { clientId: 'one', name: 'An' });
    expect(await refusal(admin.call('customers/save', { clientId: 'one', name: 'Bình' }))).toMatchObject({
      code: 'client_id_reused',
    });
    expect(
      await refusal((await hire('salesRep')).call('customers/save', { clientId: 'one', name: 'An' })),
    ).toMatchObject({ code: 'client_id_reused' });
    expect((await admin.call('customers/list')).rows).toHaveLength(1);
  });
});

test('nothing crosses between companies', async () => {
  const [ours, theirs] = [await server.company(), await server.company()];
  const item = await ours.addItem({ sku: 'SAME', name: 'Bí mật' });
  expect(await refusal(theirs.admin.call('items/get', { id: item.id }))).toMatchObject({ status: 404 });
  expect(await refusal(theirs.receive(item, 1))).toMatchObject({ status: 404 });
  expect((await theirs.admin.call('items/list', { search: 'mat' })).rows).toEqual([]);
  await theirs.addItem({ id: item.id, sku: 'SAME', name: 'Khác' });
  expect((await ours.admin.call('items/get', { id: item.id })).name).toBe('Bí mật');
});

test('every table is under row-level security, or out of the restricted role’s reach', async () => {
  const open =
    await server.sql(`select relname from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'v')
    and not relrowsecurity and has_table_privilege(tenant_role(), oid, 'select, insert, update, delete')`);
  expect(open).toEqual([]);
});

test('a read-only field may be sent back unchanged, but not changed', async () => {
  const { hire, addItem } = await server.company();
  const storekeeper = await hire('storekeeper');
  const { id } = await addItem({ price: 5000 });
  expect(
    await storekeeper.call('items/save', { ...(await storekeeper.call('items/get', { id })), name: 'Trà' }),
  ).toMatchObject({ name: 'Trà', price: 5000 });
  expect(await refusal(storekeeper.call('items/save', { id, price: 1 }))).toMatchObject({
    status: 403,
    details: { field: 'price' },
  });
});

test('a malformed request names its field, in the caller’s language', async () => {
  const { admin, addItem, receive } = await server.company();
  const item = await addItem();
  expect(await refusal(receive(item, '1.0000001'))).toMatchObject({
    status: 400,
    message: 'qty: Use at most 6 decimal places',
  });
  expect(await refusal(addItem({ name: 'a\0b' }))).toMatchObject({ status: 400, details: { field: 'name' } });
  expect(await refusal(admin.call('items/list', { cursor: Buffer.from('a\0b').toString('base64url') }))).toMatchObject({
    status: 400,
    details: { field: 'cursor' },
  });
  expect((await admin.post('items/list', '{', { 'content-type': 'application/json' })).statusCode).toBe(400);
  expect((await admin.post('items/list', { search: 'x'.repeat(2e6) })).statusCode).toBe(413);
  admin.language = 'vi';
  expect(await refusal(admin.call('items/save', { name: 'Trà', unit: 'hộp' }))).toMatchObject({
    status: 400,
    message: 'sku: Cần điền mục này',
  });
});

test('a list pages through every row once, in Vietnamese order, and searches without marks', async () => {
  const { admin, addCustomer } = await server.company();
  const names = ['An', 'Ăn', 'Ân', 'Dũng', 'Dũng', 'Đường 100%', 'Em'];
  for (const name of [...names].reverse()) await addCustomer({ name });
  const seen = [];
  for (let cursor; cursor !== null;) {
    const page = await admin.call('customers/list', { limit: 2, cursor });
    seen.push(...page.rows.map((row) => row.name));
    cursor = page.nextCursor;
  }
  expect(seen).toEqual(names);
  for (const search of ['duong', 'ĐƯỜNG', '%'])
    expect((await admin.call('customers/list', { search })).rows).toMatchObject([{ name: 'Đường 100%' }]);
  expect((await admin.call('warehouses/list', { search: 'KHO CHINH' })).rows).toHaveLength(1);
});

test('the API describes every operation, and reports its health', async () => {
  const description = (await server.http.inject('/openapi.json')).json();
  expect(Object.keys(description.paths)).toEqual(operationNames.map((name) => `/${name}`));
  expect(description.paths['/orders/submit'].post.requestBody.content['application/json'].schema.required).toEqual([
    'customerId',
    'lines',
  ]);
  expect((await server.http.inject('/health')).statusCode).toBe(200);
});
