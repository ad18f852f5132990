import { expect, test } from 'vitest';
import { race, refusal, testServer } from '../support/test-server';
import { warehouse } from './warehouse';

const server = await testServer();
const BARCODE = '8931234500016';
const carton = { name: 'thùng', qty: '24', barcode: '18931234500013' };

test('search ignores Vietnamese marks, and the filters find low and archived items', async () => {
  const { admin, addItem } = await warehouse(server);
  await addItem({ name: 'Cà phê sữa', sku: 'A', minStock: '5' });
  const sugar = await addItem({ name: 'Đường cát', sku: 'B' });
  const names = async (input) => (await admin.call('items/list', input)).rows.map((item) => item.name);
  expect(await names({ search: 'ca phe' })).toEqual(['Cà phê sữa']);
  expect(await names({ search: 'duong' })).toEqual(['Đường cát']);
  expect(await names({ lowStock: true })).toEqual(['Cà phê sữa']);
  await admin.call('items/save', { id: sugar.id, archived: true });
  expect([await names({}), await names({ archived: true })]).toEqual([['Cà phê sữa'], ['Đường cát']]);
});

test('a scan finds an item, pack, lot, serial or location', async () => {
  const { admin, first, addItem, receive } = await warehouse(server);
  const coffee = await addItem({ barcode: BARCODE, packs: [carton], tracking: 'lot' });
  const grinder = await addItem({ tracking: 'serial' });
  await receive(coffee, 1, { lotNo: 'L1', expiry: '2099-01-01' });
  await receive(grinder, 1, { serialNo: 'SN-77' });
  const scan = (code) => admin.call('scan/resolve', { code });
  const item = { id: coffee.id };

  expect((await scan(`]d2010${BARCODE}10LOA7\u001d17280315`)).matches).toMatchObject([
    { item, lotNo: 'LOA7', expiry: '2028-03-15' },
  ]);
  expect((await scan(carton.barcode)).matches).toMatchObject([{ item, pack: carton, qty: '24' }]);
  expect((await scan('L1')).matches).toMatchObject([{ item, lotNo: 'L1', expiry: '2099-01-01' }]);
  expect((await scan('SN-77')).matches).toMatchObject([{ item: { id: grinder.id }, serialNo: 'SN-77' }]);
  expect(await scan(`erp:location:${first.id}`)).toEqual({ matches: [], locations: [first] });
  expect((await scan('nothing')).matches).toEqual([]);
  expect(await refusal(scan(`010${BARCODE}17270231`))).toMatchObject({ status: 409, code: 'bad_gs1' });
  expect((await refusal(scan('89\u000031'))).status).toBe(400);

  const stranger = (await server.company()).admin;
  for (const code of [BARCODE, 'L1', `erp:item:${coffee.id}`])
    expect((await stranger.call('scan/resolve', { code })).matches).toEqual([]);
});

test('a barcode belongs to one item or pack, however it is written', async () => {
  const { admin, addItem } = await warehouse(server);
  await addItem({ barcode: BARCODE });
  expect(await refusal(addItem({ name: 'Trà', packs: [{ ...carton, barcode: `0${BARCODE}` }] }))).toMatchObject({
    message: `The barcode 0${BARCODE} is already in use on Cà phê. Enter another.`,
    details: { field: 'packs.0.barcode' },
  });
  expect((await refusal(addItem({ barcode: carton.barcode, packs: [carton] }))).code).toBe('barcode_taken');
  expect(await race([1, 2, 3, 4].map(() => addItem({ barcode: 'SAME' })))).toEqual({ ok: 1, barcode_taken: 3 });
  expect((await admin.call('items/list')).rows).toHaveLength(2);
});

test('a role without barcodes can neither scan one nor erase a pack’s', async () => {
  const { admin, hire, addItem } = await warehouse(server);
  const clerk = await hire({
    modules: ['inventory'],
    fieldRules: [{ entity: 'Item', field: 'barcode', access: 'hidden' }],
  });
  const { id } = await addItem({ barcode: BARCODE, packs: [carton] });
  expect((await clerk.call('scan/resolve', { code: `010${BARCODE}` })).matches).toEqual([]);
  const packs = [{ name: carton.name, qty: '20' }];
  expect((await clerk.call('items/save', { id, packs })).packs).toEqual(packs);
  expect((await admin.call('items/save', { id, name: 'Trà' })).packs).toEqual([{ ...carton, qty: '20' }]);
});
