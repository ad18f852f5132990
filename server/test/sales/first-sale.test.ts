import { expect, test } from 'vitest';
import { refusal, testServer } from '../support/test-server';

const server = await testServer();

test('an order that is submitted, confirmed and delivered moves stock and shows its profit', async () => {
  server.clock.set('2027-03-10T03:00:00Z');
  const { admin, hire, addItem, addCustomer, receive } = await server.company();
  const [rep, head, storekeeper] = [await hire('salesRep'), await hire('salesHead'), await hire('storekeeper')];
  const item = await addItem({ price: 35_000, minStock: '10' });
  await receive(item, 12, { unitCost: '20000' });
  const stock = () => admin.call('stock/byItem', { itemId: item.id });

  const order = await rep.call('orders/submit', {
    customerId: (await addCustomer()).id,
    lines: [{ itemId: item.id, qty: '3' }],
  });
  expect(order).toMatchObject({
    number: 'SO-00001',
    status: 'submitted',
    total: 105_000,
    vat: 10_500,
    grandTotal: 115_500,
  });
  expect(await refusal(rep.call('orders/confirm', { id: order.id }))).toMatchObject({ status: 403 });

  await head.call('orders/confirm', { id: order.id });
  expect(await stock()).toMatchObject({ onHand: '12', available: '9' });

  expect(await storekeeper.call('orders/deliver', { id: order.id })).toMatchObject({
    status: 'confirmed',
    lines: [{ deliveredQty: '3' }],
  });
  expect(await stock()).toMatchObject({ onHand: '9', available: '9', value: 180_000 });

  const earned = { revenue: 105_000, cogs: 60_000, grossProfit: 45_000, opex: 0, netProfit: 45_000 };
  for (const [from, to] of [
    ['2027-03-10', '2027-03-10'],
    ['2027-01-01', '2027-12-31'],
    ['2027-01-15', '2027-03-10'],
    ['2027-03-10', '2027-06-02'],
  ]) {
    expect(await admin.call('finance/profitAndLoss', { from, to })).toMatchObject(earned);
  }
  expect(await admin.call('finance/profitAndLoss', { from: '2027-03-11', to: '2027-12-31' })).toMatchObject({
    revenue: 0,
    cogs: 0,
  });
});
