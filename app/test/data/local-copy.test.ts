import { expect, onTestFinished, test } from 'vitest';
import { testServer } from '../../../server/test/support/test-server';
import { Phone } from '../support/phone';

const server = await testServer();

async function phoneOf(person) {
  const phone = await (await new Phone(server).launch()).signIn(person);
  onTestFinished(() => phone.kill());
  await phone.client.copy.sync();
  return phone;
}

async function restartOffline(phone) {
  phone.device.setOffline(true);
  return (await phone.launch()).client;
}

test('after a restart with no network, records that were never opened can be searched and scanned', async () => {
  const { hire, addItem, addCustomer, receive } = await server.company();
  const item = await addItem({
    name: 'Đường cát',
    barcode: '8931234500016',
    tracking: 'lot',
    price: 9000,
    cost: '7000',
  });
  await receive(item, 5, { lotNo: 'LOA7', expiry: '2099-03-15' });
  await addCustomer();
  const rep = await hire('salesRep');
  const client = await restartOffline(await phoneOf(rep));

  for (const [name, input] of [
    ['items/list', { search: 'duong' }],
    ['items/get', { id: item.id }],
    ['stock/byItem', { itemId: item.id }],
    ['scan/resolve', { code: '010893123450001610LOA7' }],
    ['scan/resolve', { code: 'LOA7' }],
    ['customers/list', { search: 'quan moc' }],
    ['locations/list', {}],
  ]) {
    expect(await client.read(name, input), name).toEqual(await rep.call(name, input));
  }
  await expect(client.read('orders/list', {})).rejects.toMatchObject({ status: 0 });
});

test('unsent moves and customers show in what is read offline', async () => {
  const { admin, addItem } = await server.company();
  const { id: itemId } = await addItem({ tracking: 'lot' });
  const client = await restartOffline(await phoneOf(admin));
  await client.write('stock/move', { type: 'receipt', itemId, qty: '6', lotNo: 'NEW' });
  await client.write('stock/move', { type: 'issue', itemId, qty: '4' });
  const { id } = await client.write('customers/save', { name: 'Quán Mới' });

  expect(await client.read('stock/byItem', { itemId })).toMatchObject({
    onHand: '2',
    lots: [{ lotNo: 'NEW', qty: '2' }],
  });
  expect((await client.read('customers/list', { search: 'moi' })).rows).toMatchObject([{ id }]);
});

test('a role gets only what it may list', async () => {
  const { hire, addItem, addCustomer } = await server.company();
  await Promise.all([addItem(), addCustomer()]);
  expect(await (await hire('employee')).call('offline/changes')).toMatchObject({
    items: [],
    customers: [],
    locations: [],
  });
  expect(await (await hire('storekeeper')).call('offline/changes')).toMatchObject({
    items: { length: 1 },
    customers: [],
  });
});

test('only changes are sent, among them one that began before a sync and committed after it', async () => {
  const { admin, addCustomer } = await server.company();
  const [slow, quick] = [await addCustomer(), await addCustomer(), await addCustomer()];
  let { cursor } = await admin.call('offline/changes');
  async function changedNames() {
    const changes = await admin.call('offline/changes', { cursor });
    cursor = changes.cursor;
    return changes.customers.map((customer) => customer.name);
  }

  const connection = await server.services.pool.connect();
  await connection.query(`begin; update parties set name = 'Slow' where id = '${slow.id}'`);
  await admin.call('customers/save', { id: quick.id, name: 'Quick' });
  expect(await changedNames()).toEqual(['Quick']);
  await connection.query('commit');
  connection.release();
  expect(await changedNames()).toEqual(['Slow']);
  expect(await changedNames()).toEqual([]);
});

test('a first sync of many pages brings every row', async () => {
  const { admin, companyId } = await server.company();
  await server.sql(
    `insert into parties (company_id, id, kind, code, name, contacts, payment_terms_days, archived, search_text)
     select $1, gen_random_uuid(), 'customer', n, 'Khách ' || n, '[]', 0, false, '' from generate_series(1, 1500) n`,
    [companyId],
  );
  const client = await restartOffline(await phoneOf(admin));
  await client.copy.ready();
  expect(client.copy.records.customers.search('khach')).toHaveLength(1500);
});
