import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refusal, testServer } from '../support/test-server';
import { warehouse } from './warehouse';

const server = await testServer();
const [march, april] = [
  { from: '2026-03-01', to: '2026-03-31' },
  { from: '2026-04-01', to: '2026-04-30' },
];

test('one warehouse’s report counts the transfers that cross its walls, and no others', async () => {
  server.clock.set('2026-02-10T03:00:00Z');
  const { admin, first, hire, addItem, addLocation, receive, issue, count, transfer } = await warehouse(server);
  const shop = await admin.call('warehouses/save', { name: 'Cửa hàng' });
  const [shelf, counter] = [await addLocation('B2'), await addLocation('Q1', shop.id)];
  const [coffee, tea] = [await addItem({ sku: 'A', cost: '1000' }), await addItem({ sku: 'B' })];
  await receive(coffee, 100);
  await receive(tea, 5);
  await issue(tea, 5);

  server.clock.set('2026-03-10T03:00:00Z');
  await receive(coffee, 20);
  await transfer(coffee, 40, shelf, { locationId: first.id });
  await transfer(coffee, 30, counter, { locationId: first.id });
  await issue(coffee, 7, { locationId: counter.id });
  await count(coffee, 38, { locationId: shelf.id });

  server.clock.set('2026-04-10T03:00:00Z');
  await receive(tea, 2, { locationId: counter.id });
  await issue(coffee, 23, { locationId: counter.id });

  const accountant = await hire({ modules: ['finance'] });
  const report = async (period, warehouseId) =>
    (await accountant.call('stock/report', { ...period, warehouseId })).rows.map(
      (row) => `${row.sku}: ${row.openingQty} + ${row.inQty} - ${row.outQty} = ${row.closingQty}`,
    );
  expect(await report(march)).toEqual(['A: 100 + 20 - 9 = 111']);
  expect(await report(march, first.warehouseId)).toEqual(['A: 100 + 20 - 32 = 88']);
  expect(await report(march, shop.id)).toEqual(['A: 0 + 30 - 7 = 23']);
  expect(await report(april, shop.id)).toEqual(['A: 23 + 0 - 23 = 0', 'B: 0 + 2 - 0 = 2']);
  expect((await admin.post('stock/reportPdf', { ...march, warehouseId: shop.id })).statusCode).toBe(200);
  expect(await refusal(report(march, randomUUID()))).toMatchObject({ status: 404 });
});
