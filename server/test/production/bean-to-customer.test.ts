import { expect, test } from 'vitest';
import { expectStockToAddUp } from '../inventory/invariants';
import { refusal, testServer } from '../support/test-server';
import { workshop } from './workshop';

const server = await testServer();

test('beans are bought, roasted, packed and sold; the cost reaches the P&L and the raw lot leads to the customer', async () => {
  const shop = await workshop(server);
  const { admin, foreman, addItem, addBom, addCustomer, addLocation, plan, act, record, sell, transfer, books } = shop;
  const green = await addItem({ name: 'Green', unit: 'kg', tracking: 'lot' });
  const roasted = await addItem({ name: 'Roasted', unit: 'kg', tracking: 'lot' });
  const bag = await addItem({ name: 'Bag' });
  const coffee = await addItem({ name: 'Coffee', tracking: 'lot', price: 100_000 });

  const farm = await admin.call('suppliers/save', { name: 'Ea Kao' });
  const beans = (lotNo, expiry) => ({ itemId: green.id, qty: '150', unitCost: '100000', lotNo, expiry });
  const purchase = await admin.call('vouchers/post', {
    type: 'receipt',
    supplierId: farm.id,
    lines: [beans('G1', '2098-01-01'), beans('G2', '2099-01-01'), { itemId: bag.id, qty: '500', unitCost: '3000' }],
  });

  async function make(bom, qty) {
    const order = await plan(bom, qty);
    await act('issueMaterials', order);
    await record(order, qty);
    return act('finish', order);
  }
  const roast = await make(await addBom(roasted, [[green, 1, 20]]), 100);
  await transfer(roasted, 100, await addLocation('B2'));
  const packing = await make(await addBom(coffee, [[roasted, 0.5], [bag]]), 160);
  const [cafe, hotel] = [await addCustomer({ name: 'Quán Mộc' }), await addCustomer({ name: 'Biển Ngọc' })];
  await sell(coffee, 30, cafe);
  await sell(coffee, 10, hotel);

  // A bag holds 0.5 kg at 120,000 and costs 3,000 itself.
  const report = await admin.call('finance/profitAndLoss', { from: '2020-01-01', to: '2099-01-01' });
  expect(report).toMatchObject({ revenue: 4_000_000, cogs: 40 * 63_000 });
  expect((await books()).wip).toBeUndefined();
  await expectStockToAddUp(server, shop);

  const trace = (item, lotNo) => foreman.call('lots/trace', { itemId: item.id, lotNo });
  const receipts = [{ voucherId: purchase.id, partyName: 'Ea Kao', lotNo: 'G1', qty: '150' }];
  expect(await trace(green, 'G1')).toMatchObject({
    receipts,
    ingredients: [],
    batches: [
      { lotNo: roast.number, qty: '100', depth: 1 },
      { lotNo: packing.number, qty: '160', depth: 2 },
    ],
    deliveries: [
      { customerId: cafe.id, qty: '30' },
      { customerName: 'Biển Ngọc', qty: '10' },
    ],
    inStock: [
      { lotNo: 'G1', qty: '30' },
      { itemName: 'Roasted', locationCode: 'B2', qty: '20' },
      { itemName: 'Coffee', qty: '120' },
    ],
  });

  const backward = await trace(coffee, packing.number);
  expect(backward).toMatchObject({ receipts, batches: [] });
  expect(backward.ingredients.map((each) => `${each.depth} ${each.itemName} ${each.qty}`).sort()).toEqual([
    '1 Bag 160',
    '1 Roasted 80',
    '2 Green 120',
  ]);
  expect(await trace(green, 'G2')).toMatchObject({ batches: [], deliveries: [] });
  expect((await refusal(trace(green, 'G3'))).message).toBe('Lot G3 not found.');
});

test('a lot that was given back in full is not traced into the batch, and rework does not loop', async () => {
  const { foreman, addItem, addBom, receive, plan, act, record } = await workshop(server);
  const [part, product] = [await addItem({ tracking: 'lot' }), await addItem({ tracking: 'serial' })];
  const { moves } = await receive(part, 5, { lotNo: 'UNUSED' });
  await receive(part, 5, { lotNo: 'USED' });
  const order = await plan(await addBom(product, [[part, 5]]), 2);
  await act('issueMaterials', order);
  await act('returnMaterials', order, { lines: [{ lotId: moves[0].lotId, qty: '5' }] });
  await record(order, 2, 0, { serialNos: ['S1', 'S2'] });
  await act('issueMaterials', order, { lines: [{ itemId: product.id, serialNo: 'S2', qty: '1' }] });

  const batchesOf = async (lotNo) => (await foreman.call('lots/trace', { itemId: part.id, lotNo })).batches;
  expect(await batchesOf('UNUSED')).toEqual([]);
  expect(await batchesOf('USED')).toMatchObject([{ serialNo: 'S1' }, { serialNo: 'S2' }]);
  expect((await foreman.call('lots/trace', { itemId: product.id, serialNo: 'S1' })).receipts).toMatchObject([
    { lotNo: 'USED' },
  ]);
});
