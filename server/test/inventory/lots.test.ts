import { expect, test } from 'vitest';
import { race, refusal, testServer } from '../support/test-server';
import { warehouse } from './warehouse';

const server = await testServer();
const times = (length, call) => Array.from({ length }, call);

test('of 16 people who issue 1 from a lot of 5 at once, 5 succeed', async () => {
  const { hire, addItem, receive, issue, lotsOf } = await warehouse(server);
  const item = await addItem({ tracking: 'lot' });
  await receive(item, 5, { lotNo: 'A' });
  const people = await Promise.all(times(16, () => hire('storekeeper')));
  expect(await race(people.map((by) => issue(item, 1, { by, lotNo: 'A' })))).toEqual({ ok: 5, insufficient_stock: 11 });
  expect(await lotsOf(item)).toEqual([]);
});

test('20 receipts into one new lot at once make one lot', async () => {
  const { addItem, receive, lotsOf, stockOf } = await warehouse(server);
  const item = await addItem({ tracking: 'lot' });
  await receive(item, 30, { lotNo: 'OLD' });
  expect(await race(times(20, () => receive(item, 1, { lotNo: 'NEW' })))).toEqual({ ok: 20 });
  expect(await lotsOf(item)).toEqual(['OLD@A1 30', 'NEW@A1 20']);
  expect((await stockOf(item)).onHand).toBe('50');
});

test('an issue takes first expiry first, undated lots last, and never an expired one', async () => {
  server.clock.set('2026-06-01T03:00:00Z');
  const { admin, addItem, receive, issue } = await warehouse(server);
  const item = await addItem({ tracking: 'lot' });
  const expiries = { A: '2026-09-20', B: '2026-07-05', C: undefined, D: '2026-05-31' };
  for (const [lotNo, expiry] of Object.entries(expiries)) await receive(item, 5, { lotNo, expiry });
  const { lines } = await admin.call('vouchers/get', { id: (await issue(item, 12)).id });
  expect(lines.map((line) => line.lotNo + line.qty)).toEqual(['B-5', 'A-5', 'C-2']);
});

test('an issue stays within one warehouse', async () => {
  const { admin, addItem, addLocation, receive, issue, lotsOf } = await warehouse(server);
  const item = await addItem();
  const far = await addLocation('F1', (await admin.call('warehouses/save', { name: 'Far' })).id);
  await receive(item, 5);
  await receive(item, 8, { locationId: far.id });
  expect((await refusal(issue(item, 10))).code).toBe('insufficient_stock');
  await issue(item, 7);
  await issue(item, 1);
  expect(await lotsOf(item)).toEqual(['@A1 4', '@F1 1']);
});

test('an expired lot may be moved and counted, and only a manager issues it, with a reason', async () => {
  const { admin, hire, addItem, addLocation, receive, issue, transfer, count, lotsOf } = await warehouse(server);
  const [storekeeper, manager] = [await hire('storekeeper'), await hire('warehouseManager')];
  const item = await addItem({ tracking: 'lot' });
  await receive(item, 9, { lotNo: 'X', expiry: '2020-01-01' });
  const quarantine = await addLocation('Q');

  expect((await refusal(issue(item, 1, { by: storekeeper, lotNo: 'X', overrideReason: 'Please' }))).code).toBe(
    'lot_expired',
  );
  expect((await refusal(issue(item, 1, { by: manager }))).code).toBe('lot_expired');
  await transfer(item, 9, quarantine, { by: storekeeper, lotNo: 'X' });
  await count(item, 8, { by: storekeeper, lotNo: 'X', locationId: quarantine.id });
  expect(await lotsOf(item)).toEqual(['X@Q 8']);
  const { id } = await issue(item, 8, { by: manager, lotNo: 'X', purpose: 'writeOff', overrideReason: 'Mouldy' });
  expect((await admin.call('vouchers/get', { id })).lines).toMatchObject([
    { qty: '-8', expiry: '2020-01-01', overrideReason: 'Mouldy' },
  ]);
});

test('stock that expires overnight raises one expiry alert a day, and no low-stock alert', async () => {
  server.clock.set('2030-06-01T12:00:00Z');
  const { admin, hire, addItem, receive, stockOf, alerts } = await warehouse(server);
  const manager = await hire('warehouseManager');
  const item = await addItem({ tracking: 'lot', minStock: '10' });
  await receive(item, 8, { lotNo: 'A', expiry: '2030-06-01' });
  await receive(item, 4, { lotNo: 'B', expiry: '2031-01-01' });
  expect((await stockOf(item)).available).toBe('12');

  const alertsAt = async (instant) => {
    server.clock.set(instant);
    await server.jobs.runDue();
    return alerts(manager);
  };
  expect(await alertsAt('2030-06-02T01:00:00+07:00')).toEqual([]);
  await alertsAt('2030-06-02T07:05:00+07:00');
  expect(await alertsAt('2030-06-02T15:00:00+07:00')).toMatchObject([
    { kind: 'expiry', body: 'Lots expired: 1. Expiring within 30 days: 0.' },
  ]);
  expect(await stockOf(item)).toMatchObject({ onHand: '12', available: '4' });
  expect(await admin.call('items/get', { id: item.id })).toMatchObject({ available: '4', lowStock: false });
  expect((await admin.call('stock/expiring')).rows).toMatchObject([{ lotNo: 'A', qty: '8' }]);
  expect(await alertsAt('2030-06-03T08:00:00+07:00')).toHaveLength(2);
});

test('a serial may come back once it has left, and is never in stock twice', async () => {
  const { addItem, addLocation, receive, issue, transfer, lotsOf } = await warehouse(server);
  const item = await addItem({ tracking: 'serial' });
  const serial = { serialNo: 'SN-77' };
  const shelf = await addLocation('B2');
  await receive(item, 1, serial);
  await issue(item, 1, serial);
  expect(await race(times(4, () => receive(item, 1, serial)))).toEqual({ ok: 1, duplicate_serial: 3 });
  expect((await refusal(receive(item, 1, { ...serial, locationId: shelf.id }))).message).toBe(
    'Serial SN-77 is already in stock.',
  );
  expect((await refusal(receive(item, 2, { serialNo: 'SN-78' }))).code).toBe('serial_quantity');
  expect((await refusal(issue(item, 1))).code).toBe('serial_required');
  await transfer(item, 1, shelf, serial);
  expect(await lotsOf(item)).toEqual(['SN-77@B2 1']);
});

test('an issue that would use reserved stock warns first', async () => {
  const { addItem, receive, issue, confirm } = await warehouse(server);
  const item = await addItem();
  await receive(item, 10);
  await confirm(item, 8);
  await issue(item, 2);
  expect(await refusal(issue(item, 1))).toMatchObject({ code: 'uses_reserved', details: { confirm: 'useReserved' } });
  expect((await issue(item, 1, { useReserved: true })).onHand).toBe('7');
});

test('bad input names its cause and saves nothing', async () => {
  const { admin, first, addItem, receive, issue, transfer, count, lotsOf } = await warehouse(server);
  const item = await addItem({ tracking: 'lot' });
  const lot = { lotNo: 'A' };
  await receive(item, 5, { ...lot, expiry: '2099-01-01' });
  const attempts = {
    'qty: Must be more than 0': () => receive(item, 0, lot),
    'qty: Cannot be negative': () => issue(item, -1),
    'qty: Use at most 6 decimal places': () => receive(item, '0.0000001', lot),
    'expiry: This is not a valid date': () => receive(item, 1, { lotNo: 'B', expiry: '2027-02-30' }),
    'Lot A already has an expiry: 1 Jan 2099': () => receive(item, 1, { ...lot, expiry: '2099-01-02' }),
    'tracked by lot. Enter its lot number': () => receive(item, 1),
    'Enter its lot number': () => count(item, 1),
    'Lot Z not found': () => issue(item, 1, { lotNo: 'Z' }),
    'in that location already': () => transfer(item, 1, first),
    'Location not found': () => transfer(item, 1, item),
    'Supplier not found': () => receive(item, 1, { ...lot, supplierId: item.id }),
    'would pass its limit': () => receive(item, '999999999999', { ...lot, unitCost: '999999999999' }),
  };
  for (const [cause, attempt] of Object.entries(attempts)) expect((await refusal(attempt())).message).toContain(cause);
  expect(await lotsOf(item)).toEqual(['A@A1 5']);
  expect((await admin.call('vouchers/list')).rows).toHaveLength(1);
});

test('a mistyped expiry is corrected by reversing the receipt and entering it again', async () => {
  const { admin, addItem, addLocation, receive, stockOf } = await warehouse(server);
  const item = await addItem({ tracking: 'lot' });
  const { id } = await receive(item, 5, { lotNo: 'A', expiry: '2009-01-01' });
  await admin.call('vouchers/reverse', { id });
  await receive(item, 5, { lotNo: 'A', expiry: '2099-01-01', locationId: (await addLocation('B2')).id });
  await receive(item, 1, { lotNo: 'A' });
  expect((await stockOf(item)).lots.map((lot) => lot.expiry)).toEqual(['2099-01-01', '2099-01-01']);
});
