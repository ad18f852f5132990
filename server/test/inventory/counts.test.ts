import { HOUR } from '@erp/domain/core/dates';
import { expect, test } from 'vitest';
import { refusal, testServer } from '../support/test-server';
import { warehouse } from './warehouse';

const server = await testServer();
const at = (time) => `2026-06-01T${time}:00+07:00`;
const setClock = (time) => server.clock.set(at(time));

async function bookOf50() {
  setClock('07:00');
  const company = await warehouse(server);
  const item = await company.addItem();
  await company.receive(item, 50, { unitCost: '1000', purpose: 'opening' });
  setClock('09:00');
  return { ...company, item };
}

test('a variance is posted as count_adjust, and only a shortage alerts', async () => {
  const { item, hire, count, books, alerts } = await bookOf50();
  const manager = await hire('warehouseManager');
  expect((await count(item, 53)).moves).toMatchObject([{ type: 'count_adjust', qty: '3', value: 3000 }]);
  expect((await count(item, 53)).moves).toMatchObject([{ qty: '0', value: 0 }]);
  const { id } = await count(item, 48);
  expect(await alerts(manager)).toMatchObject([{ kind: 'shortage', refId: id, body: 'Cà phê is short by 5 box.' }]);
  expect(await books()).toEqual({ stock: 48_000, cogs: 2000, equity: -50_000 });
});

test('an issue made after a count survives the count’s late arrival', async () => {
  const { item, issue, count } = await bookOf50();
  setClock('09:30');
  await issue(item, 10);
  setClock('10:00');
  expect((await refusal(count(item, 9, { at: at('09:00') }))).code).toBe('count_overtaken');
  expect((await count(item, 48, { at: at('09:00') })).onHand).toBe('38');
});

test('an issue that a count already saw changes no stock, and turns the shortage into its own expense', async () => {
  const { item, issue, count, books } = await bookOf50();
  await count(item, 45);
  setClock('10:00');
  expect((await issue(item, 5, { at: at('08:00') })).onHand).toBe('45');
  expect(await books()).toEqual({ stock: 45_000, opex: 5000, equity: -50_000 });
});

test('that holds when the count found nothing left, up to what there was before it', async () => {
  const { item, issue, count, books } = await bookOf50();
  await count(item, 0);
  setClock('10:00');
  expect((await issue(item, 50, { at: at('08:00') })).onHand).toBe('0');
  expect(await books()).toEqual({ opex: 50_000, equity: -50_000 });
  expect((await refusal(issue(item, 1, { at: at('08:30') }))).code).toBe('insufficient_stock');
});

test('a late receipt, transfer or earlier count leaves the counted shelf as it was counted', async () => {
  const { item, addLocation, receive, transfer, count, lotsOf } = await bookOf50();
  await count(item, 52);
  setClock('10:00');
  await count(item, 49, { at: at('07:30') });
  await receive(item, 10, { at: at('08:00') });
  await transfer(item, 7, await addLocation('B2'), { at: at('08:30') });
  expect(await lotsOf(item)).toEqual(['@A1 52', '@B2 7']);
});

test('each line of a long count is judged at its own time', async () => {
  const { admin, item, addItem, receive, issue, stockOf } = await bookOf50();
  const other = await addItem();
  await receive(other, 20);
  setClock('10:30');
  await Promise.all([issue(item, 10), issue(other, 10)]);
  setClock('11:00');
  const lines = [
    { itemId: item.id, countedQty: '49', earlierByMs: HOUR },
    { itemId: other.id, countedQty: '9' },
  ];
  await admin.call('vouchers/post', { type: 'count_adjust', lines });
  expect([(await stockOf(item)).onHand, (await stockOf(other)).onHand]).toEqual(['39', '9']);
});

test('a reversed count no longer absorbs late moves', async () => {
  const { admin, item, issue, count } = await bookOf50();
  await admin.call('vouchers/reverse', { id: (await count(item, 5)).id });
  setClock('10:00');
  expect((await issue(item, 5, { at: at('08:00') })).onHand).toBe('45');
});

test('a count may find a new lot, and a serial on another shelf', async () => {
  const { admin, addItem, addLocation, receive, count, lotsOf, stockOf } = await warehouse(server);
  const [beans, grinder] = [await addItem({ tracking: 'lot', cost: '700' }), await addItem({ tracking: 'serial' })];
  await count(beans, 3, { lotNo: 'FOUND', expiry: '2099-01-01' });
  expect(await stockOf(beans)).toMatchObject({
    value: 2100,
    lots: [{ lotNo: 'FOUND', expiry: '2099-01-01', qty: '3' }],
  });

  await receive(grinder, 1, { serialNo: 'S1' });
  const elsewhere = { itemId: grinder.id, serialNo: 'S1', countedQty: '1', locationId: (await addLocation('B2')).id };
  expect((await refusal(count(grinder, 1, elsewhere))).code).toBe('duplicate_serial');
  expect((await refusal(count(grinder, 2, { serialNo: 'S1' }))).code).toBe('serial_quantity');
  await admin.call('vouchers/post', {
    type: 'count_adjust',
    lines: [elsewhere, { itemId: grinder.id, serialNo: 'S1', countedQty: '0' }],
  });
  expect(await lotsOf(grinder)).toEqual(['S1@B2 1']);
});
