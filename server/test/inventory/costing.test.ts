import { expect, test } from 'vitest';
import { testServer } from '../support/test-server';
import { warehouse } from './warehouse';

const server = await testServer();

async function costsOf(issueOne, times) {
  const costs = [];
  while (costs.length < times) costs.push(-(await issueOne()).moves[0].value);
  return costs;
}

test('issues take the moving average, and empty stock is worth nothing', async () => {
  const { addItem, receive, issue, stockOf } = await warehouse(server);
  const item = await addItem();
  await receive(item, 2, { unitCost: '10000' });
  await receive(item, 1, { unitCost: '10001' });
  expect(await costsOf(() => issue(item, 1), 3)).toEqual([10_000, 10_001, 10_000]);
  expect(await stockOf(item)).toMatchObject({ onHand: '0', value: 0 });
});

test('0.3 kg leaves as three times 0.1', async () => {
  const { addItem, receive, issue } = await warehouse(server);
  const item = await addItem();
  await receive(item, '0.3');
  await issue(item, '0.1');
  await issue(item, '0.1');
  expect((await issue(item, '0.1')).onHand).toBe('0');
});

test('a later receipt leaves March’s cost alone, and the stock report adds up for any period', async () => {
  server.clock.set('2026-03-10T03:00:00Z');
  const { admin, addItem, addLocation, receive, sell, transfer, stockOf } = await warehouse(server);
  const item = await addItem({ price: 35_000 });
  await addItem({ name: 'Never moved' });
  await receive(item, 10, { unitCost: '20000' });
  await sell(item, 4);
  // Half past midnight on 1 April in Vietnam.
  server.clock.set('2026-03-31T17:30:00Z');
  await receive(item, 6, { unitCost: '30000' });
  await transfer(item, 5, await addLocation('B2'));

  const march = { from: '2026-03-01', to: '2026-03-31' };
  const april = { from: '2026-04-01', to: '2026-04-30' };
  expect(await admin.call('finance/profitAndLoss', march)).toMatchObject({ cogs: 80_000, grossProfit: 60_000 });
  expect(await stockOf(item)).toMatchObject({ onHand: '12', value: 300_000 });

  const report = async (period) => (await admin.call('stock/report', period)).rows;
  const marchValues = { openingValue: 0, inValue: 200_000, outValue: 80_000, closingValue: 120_000 };
  const aprilValues = { openingValue: 120_000, inValue: 180_000, outValue: 0, closingValue: 300_000 };
  expect(await report(march)).toMatchObject([
    { openingQty: '0', inQty: '10', outQty: '4', closingQty: '6', ...marchValues },
  ]);
  expect(await report(april)).toMatchObject([
    { openingQty: '6', inQty: '6', outQty: '0', closingQty: '12', ...aprilValues },
  ]);
  expect(await report({ from: '2026-05-01', to: '2026-05-02' })).toMatchObject([
    { openingQty: '12', inQty: '0', closingQty: '12' },
  ]);
  expect(await report({ from: '1900-01-01', to: '2026-03-09' })).toEqual([]);
  expect(await admin.call('stock/reportTotals', march)).toEqual(marchValues);
  expect(await admin.call('stock/reportTotals', april)).toEqual(aprilValues);

  const { rows } = await admin.call('stock/card', { itemId: item.id });
  expect(rows.map((line) => `${line.qty}=${line.onHandAfter}`)).toEqual(['5=12', '-5=12', '6=12', '-4=6', '10=10']);
});

test('a carton of 24 issued singly costs exactly the carton', async () => {
  const { addItem, receive, issue } = await warehouse(server);
  const item = await addItem();
  await receive(item, 24, { unitCost: '10416.666667' });
  expect((await costsOf(() => issue(item, 1), 24)).reduce((a, b) => a + b)).toBe(250_000);
});

test('a receipt without a cost takes the item’s, else the average, and each purpose has its account', async () => {
  const { admin, addItem, receive, issue, books } = await warehouse(server);
  const item = await addItem();
  await receive(item, 10, { unitCost: '100', purpose: 'opening' });
  expect((await receive(item, 5)).moves[0].value).toBe(500);
  await issue(item, 1);
  await issue(item, 2, { purpose: 'writeOff' });
  await admin.call('items/save', { id: item.id, cost: '70' });
  await receive(item, 1);
  expect(await books()).toEqual({ stock: 1270, equity: -1000, unbilled: -570, opex: 100, cogs: 200 });
});
