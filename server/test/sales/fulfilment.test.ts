import fc from 'fast-check';
import { expect, test } from 'vitest';
import { race, refusal, testServer } from '../support/test-server';
import { openShop } from './shop';

const server = await testServer();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

test('confirming reserves, refuses a shortage unless it is a backorder, and cancelling frees what was not delivered', async () => {
  const { rep, head, stocked, submit, deliver, takeBack, stockOf } = await openShop(server);
  const item = await stocked({ price: 1000 }, 10);
  const { id } = await submit([[item, 12]]);
  expect(await refusal(head.call('orders/confirm', { id }))).toMatchObject({ details: { confirm: 'backorder' } });
  await head.call('orders/confirm', { id, backorder: true });
  expect(await stockOf(item)).toMatchObject({ available: '-2' });
  expect(await refusal(deliver({ id }))).toMatchObject({ code: 'insufficient_stock' });

  await deliver({ id }, [[item, 4]]);
  expect(await refusal(rep.call('orders/cancel', { id }))).toMatchObject({ status: 403 });
  expect(await head.call('orders/cancel', { id, reason: 'Khách đổi ý' })).toMatchObject({ status: 'cancelled' });
  expect(await stockOf(item)).toMatchObject({ onHand: '6', available: '6' });
  expect(await refusal(deliver({ id }))).toMatchObject({ code: 'wrong_status' });
  expect((await rep.call('notifications/list')).rows.map((row) => row.title)).toEqual([
    'Order SO-00001 was cancelled',
    'Order SO-00001 is confirmed',
  ]);

  await takeBack({ id }, [[item, 4]]);
  expect(await stockOf(item)).toMatchObject({ onHand: '10', available: '10' });
});

test('a rep cancels only their own order', async () => {
  const { rep, hire, addItem, submit } = await openShop(server);
  const { id } = await submit([[await addItem(), 1]]);
  expect(await refusal((await hire('salesRep')).call('orders/cancel', { id }))).toMatchObject({ status: 403 });
  expect(await rep.call('orders/cancel', { id })).toMatchObject({ status: 'cancelled' });
});

test('confirming past the credit limit warns, counting debt and open orders', async () => {
  const { head, customer, stocked, confirmed, deliver } = await openShop(server);
  await head.call('customers/save', { id: customer.id, creditLimit: 10_000 });
  const item = await stocked({ price: 1000, vatRate: null }, 20);
  const first = await confirmed([[item, 7]]);
  expect(first.overCreditBy).toBe(0);
  await deliver(first, [[item, 3]]);
  expect(await confirmed([[item, 5]])).toMatchObject({ status: 'confirmed', overCreditBy: 2000 });
});

test('lots are suggested first expiry first, and an expired one takes an inventory manager and a reason', async () => {
  const { hire, head, storekeeper, addItem, receive, submit, deliver } = await openShop(server);
  const item = await addItem({ tracking: 'lot', price: 1000 });
  for (const [lotNo, expiry] of [
    ['A', '2027-09-20'],
    ['B', '2027-07-05'],
    ['D', '2027-05-31'],
  ])
    await receive(item, 5, { lotNo, expiry });
  const { id } = await submit([[item, 12]]);
  await head.call('orders/confirm', { id });
  server.clock.set('2027-06-01T03:00:00Z');

  expect((await storekeeper.call('orders/planLots', { id, type: 'delivery' })).items[0].lots).toMatchObject([
    { lotNo: 'B', suggested: '5' },
    { lotNo: 'A', suggested: '5' },
    { lotNo: 'D', suggested: '0', expired: true },
  ]);
  const override = { id, overrideReason: 'Khách đồng ý' };
  for (const attempt of [
    () => deliver({ id }),
    () => storekeeper.call('orders/deliver', override),
    () => head.call('orders/deliver', override),
  ])
    expect(await refusal(attempt())).toMatchObject({ code: 'lot_expired' });

  const { shipments } = await (await hire('warehouseManager')).call('orders/deliver', override);
  expect(await storekeeper.call('shipments/get', shipments[0])).toMatchObject({
    paper: { number: 'HD-00001' },
    lines: [{ lotNo: 'B' }, { lotNo: 'A' }, { lotNo: 'D', qty: '2' }],
  });
  for (const [name, input] of [
    ['orders/pdf', { id }],
    ['shipments/pdf', shipments[0]],
  ])
    expect((await storekeeper.post(name, input)).rawPayload.subarray(0, 5).toString()).toBe('%PDF-');
});

test('three units sold for 950,047 come back for 316,682, 316,683 and 316,682, and a fourth does not', async () => {
  const { stocked, policy, confirmed, deliver, takeBack } = await openShop(server);
  const item = await stocked({ price: 333_350 }, 3);
  const order = await confirmed([[item, 3]], { policyId: (await policy()).id });
  expect(await refusal(takeBack(order, [[item, 1]]))).toMatchObject({ code: 'more_than_left' });
  expect(await refusal(deliver(order, [[item, 4]]))).toMatchObject({ code: 'more_than_left' });
  await deliver(order);
  await takeBack(order, [[item, 1]]);
  await takeBack(order, [[item, 1]]);
  const { shipments } = await takeBack(order, [[item, 1]]);
  expect(shipments.map((shipment) => shipment.net)).toEqual([950_047, -316_682, -316_683, -316_682]);
  expect(await refusal(takeBack(order, [[item, 1]]))).toMatchObject({ code: 'more_than_left' });
});

test('a return of paid goods restocks at their cost and leaves the customer a credit', async () => {
  const { admin, rep, customer, stocked, receive, confirmed, deliver, takeBack, stockOf } = await openShop(server);
  const item = await stocked({ price: 10_000 }, 10, '6000');
  const order = await deliver(await confirmed([[item, 10]]));
  const [invoice] = (await admin.call('invoices/list')).rows;
  await admin.call('payments/record', { invoiceId: invoice.id, amount: 100_000 });
  await receive(item, 1, { unitCost: '9000' });

  await takeBack(order, [[item, 3]]);
  expect(await stockOf(item)).toMatchObject({ onHand: '4', value: 27_000 });
  expect(await rep.call('finance/debt', { partyId: customer.id })).toMatchObject({ unpaid: 0, credits: 23_000 });
  expect(await admin.call('finance/profitAndLoss', MARCH)).toMatchObject({ revenue: 70_000, cogs: 42_000 });
  expect((await rep.call('customers/history', { customerId: customer.id })).rows).toMatchObject([
    { record: 'payment', type: 'creditNote', amount: 33_000 },
    { record: 'payment', type: 'payment', amount: 100_000 },
    { record: 'invoice', status: 'paid', amount: 110_000 },
    { record: 'order', delivered: true, amount: 110_000 },
  ]);
  expect(await admin.call('finance/booksAgree')).toMatchObject({ agree: true });
});

test('a serial comes back only if this order delivered it', async () => {
  const { addItem, receive, confirmed, deliver, takeBack, stockOf } = await openShop(server);
  const item = await addItem({ tracking: 'serial', price: 1000 });
  const lotIds = [];
  for (const serialNo of ['S1', 'S2', 'S3']) lotIds.push((await receive(item, 1, { serialNo })).moves[0].lotId);
  const order = await deliver(await confirmed([[item, 2]]), [[item, 2]]);
  expect(await refusal(takeBack(order, [[item, 1, { lotId: lotIds[2] }]]))).toMatchObject({ code: 'more_than_left' });
  await takeBack(order, [[item, 1, { lotId: lotIds[0] }]]);
  expect((await stockOf(item)).lots.map((lot) => lot.serialNo)).toEqual(['S1', 'S3']);
});

test('orders that name the same items in different order never deadlock, and none is delivered twice', async () => {
  const { head, stocked, submit, deliver, takeBack, stockOf } = await openShop(server);
  const lines = await Promise.all([1, 2, 3].map(async () => [await stocked({ price: 10 }, 100), 1]));
  const eitherWay = (index) => (index % 2 ? lines : [...lines].reverse());
  const orders = await Promise.all(Array.from({ length: 8 }, (_, index) => submit(eitherWay(index))));
  expect(await race(orders.map(({ id }) => head.call('orders/confirm', { id })))).toEqual({ ok: 8 });
  expect(await race([...orders, ...orders].map((order) => deliver(order)))).toEqual({ ok: 8, nothing_left: 8 });
  expect(await race(orders.map((order, index) => takeBack(order, eitherWay(index))))).toEqual({ ok: 8 });
  expect(await stockOf(lines[0][0])).toMatchObject({ onHand: '100', available: '100' });
});

test('any split into deliveries and returns adds up to the order, to the đồng', async () => {
  const { admin, stocked, policy, confirmed, deliver, takeBack, stockOf } = await openShop(server);
  const quarters = fc.integer({ min: 1, max: 9 });
  const story = fc.record({
    price: fc.integer({ min: 1, max: 9_999_999 }),
    vatRate: fc.constantFrom('5', '8', '10'),
    percent: fc.constantFrom('0', '3.33', '12.5'),
    lines: fc.array(quarters, { minLength: 1, maxLength: 3 }),
    steps: fc.array(fc.tuple(fc.boolean(), quarters), { minLength: 3, maxLength: 6 }),
  });

  const addsUp = fc.asyncProperty(story, async ({ price, vatRate, percent, lines, steps }) => {
    const item = await stocked({ price, vatRate }, 7, '3333.37');
    const { value } = await stockOf(item);
    const order = await confirmed(
      lines.map((qty) => [item, qty / 4]),
      { policyId: (await policy({ percent, minOrderAmount: 0 })).id },
    );

    let [toDeliver, toReturn] = [sum(lines), 0];
    for (const [delivers, wanted] of [...steps, [true, Infinity], [false, Infinity]]) {
      const qty = Math.min(wanted, delivers ? toDeliver : toReturn);
      if (qty) await (delivers ? deliver : takeBack)(order, [[item, qty / 4]]);
      [toDeliver, toReturn] = delivers ? [toDeliver - qty, toReturn + qty] : [toDeliver, toReturn - qty];
    }

    for (const table of ['invoices', 'payments']) {
      const papers = await server.sql(`select amount, vat from ${table} where order_id = $1`, [order.id]);
      expect([sum(papers.map((paper) => paper.amount)), sum(papers.map((paper) => paper.vat))]).toEqual([
        order.grandTotal,
        order.vat,
      ]);
    }
    expect(await stockOf(item)).toMatchObject({ onHand: '7', available: '7', value });
  });
  await fc.assert(addsUp, { seed: 7, numRuns: 15 });
  expect(await admin.call('finance/profitAndLoss', MARCH)).toMatchObject({ revenue: 0, cogs: 0 });
  expect(await admin.call('finance/booksAgree')).toMatchObject({ agree: true });
});

test('sales by rep, customer and item are net of returns, with margin for those who may see cost', async () => {
  const { admin, head, rep, addCustomer, stocked, confirmed, deliver, takeBack } = await openShop(server);
  const [tea, cups] = [
    await stocked({ name: 'Trà', price: 5000 }, 50, '3000'),
    await stocked({ name: 'Ly', price: 2000 }, 50),
  ];
  await takeBack(
    await deliver(
      await confirmed([
        [tea, 10],
        [cups, 5],
      ]),
    ),
    [[tea, 2]],
  );
  await deliver(await confirmed([[cups, 30]], { customerId: (await addCustomer({ name: 'An Khang' })).id }));

  const report = async (person, by) => (await person.call('sales/report', { ...MARCH, by })).rows;
  expect(await report(admin, 'item')).toMatchObject([
    { name: 'Ly', qty: '35', net: 70_000, margin: 35_000 },
    { name: 'Trà', qty: '8', net: 40_000, margin: 16_000 },
  ]);
  expect(await report(admin, 'customer')).toMatchObject([{ name: 'An Khang', net: 60_000 }, { net: 50_000 }]);
  expect(await report(head, 'rep')).toEqual([{ id: rep.id, name: 'salesRep', net: 110_000, qty: null, unit: null }]);
  expect(await admin.call('sales/totals', MARCH)).toEqual({ net: 110_000, cost: 59_000, margin: 51_000 });
  expect((await head.call('shipments/list', { ...MARCH, itemId: tea.id })).rows.map((row) => row.net)).toEqual([
    -10_000, 50_000,
  ]);
  expect(await refusal(report(rep, 'rep'))).toMatchObject({ status: 403 });
  for (const search of ['khang', '2', 'so-00002'])
    expect((await rep.call('orders/list', { search })).rows).toContainEqual(
      expect.objectContaining({ number: 'SO-00002' }),
    );
});
