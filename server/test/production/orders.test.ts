import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectStockToAddUp } from '../inventory/invariants';
import { race, refusal, testServer } from '../support/test-server';
import { workshop } from './workshop';

const server = await testServer();

/** 100 units at 2 kg each with 2% loss, and 500 kg in stock at 1,000. */
async function plannedOrder(tracking = 'lot') {
  const shop = await workshop(server);
  const beans = await shop.addItem({ name: 'Beans', unit: 'kg', tracking: 'lot' });
  const coffee = await shop.addItem({ name: 'Coffee', tracking });
  await shop.receive(beans, 500, { lotNo: 'B1', unitCost: '1000', purpose: 'opening' });
  const bom = await shop.addBom(coffee, [[beans, 2, 2]]);
  return { ...shop, beans, coffee, bom, order: await shop.plan(bom, 100) };
}

test('check 12: good 100 and scrap 5 is 4.8%, and alerts foreman and executive once for each crossing', async () => {
  const { order, foreman, hire, record, alerts } = await plannedOrder();
  const executive = await hire('executive');
  expect(await record(order, 100, 5)).toMatchObject({ status: 'in_progress', scrapPct: '4.8', overLoss: true });
  await record(order, 0, 1);
  for (const person of [foreman, executive]) {
    expect(await alerts(person)).toMatchObject([
      { kind: 'scrap', refId: order.id, body: 'Coffee: scrap is 4.8%, and the BOM allows 2%.' },
    ]);
  }
  expect(await record(order, 194)).toMatchObject({ scrapPct: '2', overLoss: false });
  expect(await record(order, 0, '0.01')).toMatchObject({ scrapPct: '2', overLoss: true });
  expect(await alerts(foreman)).toHaveLength(2);
});

test('nothing made has no rate, and only scrap is 100% with an alert', async () => {
  const { order, foreman, record, alerts } = await plannedOrder();
  expect(await record(order, 0, 0)).toMatchObject({ scrapPct: null, overLoss: false });
  expect(await record(order, 0, 3)).toMatchObject({ scrapPct: '100', overLoss: true });
  expect(await alerts(foreman)).toHaveLength(1);
});

test('a planned order follows its BOM, and a started one keeps the BOM that it started with', async () => {
  const { order, bom, coffee, beans, addBom, plan, act } = await plannedOrder();
  expect(order.materials).toMatchObject([{ needQty: '204', available: '500' }]);
  const started = await act('start', await plan(bom, 100));
  await addBom(coffee, [[beans, 3, 2]], { id: bom.id });
  expect((await act('get', order)).materials[0].needQty).toBe('306');
  expect((await act('get', started)).materials[0].needQty).toBe('204');
  const other = await addBom(coffee, [[beans]]);
  expect((await refusal(act('save', started, { bomId: other.id }))).code).toBe('bom_frozen');
});

test('output enters stock as the order’s lot, with the BOM’s shelf life, once for each clientId', async () => {
  server.clock.set('2026-06-01T03:00:00Z');
  const { order, bom, coffee, foreman, record, stockOf } = await plannedOrder();
  await foreman.call('boms/save', { id: bom.id, shelfLifeDays: 30 });
  const clientId = randomUUID();
  await Promise.all([1, 2, 3].map(() => record(order, 10, 0, { clientId })));
  server.clock.set('2026-06-02T03:00:00Z');
  expect(await race([1, 2, 3, 4].map(() => record(order, 1)))).toEqual({ ok: 4 });
  expect(await stockOf(coffee)).toMatchObject({
    value: 28_000,
    lots: [{ lotNo: order.number, expiry: '2026-07-01', qty: '14' }],
  });
});

test('a product tracked by serial gets one for each unit', async () => {
  const { order, coffee, record, lotsOf } = await plannedOrder('serial');
  await record(order, 1, 0, { serialNos: ['OWN'] });
  await record(order, 2);
  expect((await refusal(record(order, '1.5'))).code).toBe('serial_quantity');
  expect((await refusal(record(order, 1, 0, { serialNos: ['OWN'] }))).code).toBe('duplicate_serial');
  expect(await lotsOf(coffee)).toEqual(['OWN@A1 1', `${order.number}-2@A1 1`, `${order.number}-3@A1 1`]);
});

test('finishing settles the real cost between stock and goods sold, and alerts on a component’s own allowance', async () => {
  const shop = await plannedOrder();
  const { order, beans, coffee, foreman, act, record, sell, stockOf, books, alerts } = shop;
  await record(order, 100);
  expect(await refusal(act('finish', order))).toMatchObject({
    code: 'materials_not_issued',
    details: { confirm: 'acceptMaterials' },
  });
  await sell(coffee, 25);

  const [{ lots }] = (await act('issueMaterials', order, { lines: [{ itemId: beans.id, qty: '230' }] })).materials;
  const giveBack = (qty) => act('returnMaterials', order, { lines: [{ lotId: lots[0].lotId, qty }] });
  expect((await refusal(giveBack('231'))).code).toBe('more_than_issued');
  await giveBack('10');
  await expectStockToAddUp(server, shop);

  expect(await race([act('finish', order), act('finish', order)])).toEqual({ ok: 1, order_closed: 1 });
  expect(await shop.admin.call('productionOrders/get', order)).toMatchObject({
    status: 'done',
    materialCost: 220_000,
    materials: [{ usedQty: '220', allowedQty: '204', actualLossPct: '10' }],
  });
  expect((await stockOf(coffee)).value).toBe(165_000);
  expect(await books()).toEqual({ stock: 445_000, cogs: 55_000, equity: -500_000 });
  expect(await alerts(foreman)).toMatchObject([{ kind: 'scrap', body: 'Beans: 10% lost, 2% allowed.' }]);
  await expectStockToAddUp(server, shop);
});

test('bad input and a finished order are refused, and save nothing', async () => {
  const { order, bom, coffee, act, plan, record, stockOf } = await plannedOrder();
  expect((await refusal(record(order, -1))).message).toBe('goodQty: Cannot be negative');
  expect((await refusal(plan(bom, 0))).status).toBe(400);
  expect((await refusal(act('finish', order))).code).toBe('not_started');
  expect((await refusal(record(order, '999999999999'))).code).toBe('over_limit');

  const large = await plan(bom, 1000);
  expect((await refusal(act('issueMaterials', large))).message).toContain(
    '2,040 kg of Beans is needed, and only 500 kg',
  );
  expect((await act('get', large)).status).toBe('planned');

  expect(await race([act('issueMaterials', order), act('issueMaterials', order)])).toEqual({ ok: 1, nothing_left: 1 });
  await record(order, 100);
  expect((await refusal(act('cancel', order))).code).toBe('has_output');
  await act('finish', order);
  expect((await refusal(record(order, 1))).message).toContain(`${order.number} is finished`);
  expect(await stockOf(coffee)).toMatchObject({ onHand: '100', value: 204_000 });
});

test('a wrong entry is undone through its order, and cancelling writes off what was not returned', async () => {
  const { admin, order, coffee, foreman, act, record, stockOf, books } = await plannedOrder();
  await act('issueMaterials', order);
  await record(order, 1000, 50);
  const [{ id: entryId, voucherId }] = (await foreman.call('productionOrders/entries', { orderId: order.id })).rows;
  expect((await refusal(admin.call('vouchers/reverse', { id: voucherId }))).code).toBe('belongs_to_document');
  expect(await act('undoEntry', order, { entryId })).toMatchObject({ goodQty: '0', scrapQty: '0', overLoss: false });
  expect((await refusal(act('undoEntry', order, { entryId }))).code).toBe('already_undone');
  expect((await stockOf(coffee)).onHand).toBe('0');

  expect((await refusal(act('cancel', order))).code).toBe('materials_lost');
  expect((await act('cancel', order, { acceptMaterials: true })).status).toBe('cancelled');
  expect(await books()).toEqual({ stock: 296_000, cogs: 204_000, equity: -500_000 });
});

test('scrap is reported by product, line and reason, in money only for roles that see cost', async () => {
  const { admin, order, foreman, act, record } = await plannedOrder();
  await record(order, 90, 6, { reason: 'Lỗi máy' });
  await record(order, 0, 1, { reason: 'Machine fault' });
  await record(order, 0, 3);
  const period = { from: '2020-01-01', to: '2099-01-01' };
  expect(await admin.call('production/scrap', period)).toMatchObject({
    value: 20_000,
    byProduct: [{ name: 'Coffee', scrapQty: '10', scrapPct: '10', value: 20_000 }],
    byLine: [{ name: 'Máy rang 1', scrapQty: '10' }],
    byReason: [
      { name: 'Machine fault', value: 14_000 },
      { name: null, value: 6000 },
    ],
  });
  const seen = [
    await foreman.call('production/scrap', period),
    await act('issueMaterials', order),
    await foreman.call('boms/get', { id: order.bomId }),
  ];
  expect(JSON.stringify(seen)).not.toMatch(/value|cost/i);
});

test('an order past its due date alerts once, and again if a new date passes too', async () => {
  server.clock.set('2030-06-01T03:00:00Z');
  const { bom, foreman, plan, act, alerts } = await plannedOrder();
  const late = await plan(bom, 5, { dueDate: '2030-06-02' });
  await act('cancel', await plan(bom, 5, { dueDate: '2030-06-02' }));
  const alertsOn = async (date) => {
    server.clock.set(`${date}T03:00:00Z`);
    await server.jobs.runDue();
    return alerts(foreman);
  };
  expect(await alertsOn('2030-06-02')).toEqual([]);
  await alertsOn('2030-06-03');
  expect(await alertsOn('2030-06-04')).toMatchObject([{ kind: 'production', refId: late.id }]);
  await act('save', late, { dueDate: '2030-06-05' });
  expect(await alertsOn('2030-06-06')).toHaveLength(2);
});
