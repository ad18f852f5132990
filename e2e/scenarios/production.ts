import assert from 'node:assert/strict';
import type { Scenario } from '../scenario';

async function roastery(world) {
  const company = await world.company();
  const { admin, hire } = company;
  const beans = await admin.call('items/save', { sku: 'B', name: 'Beans', unit: 'kg', tracking: 'lot' });
  const coffee = await admin.call('items/save', { sku: 'C', name: 'Coffee', unit: 'bag', tracking: 'lot' });
  const { id: supplierId } = await admin.call('suppliers/save', { name: 'Ea Kao' });
  await admin.call('stock/move', { type: 'receipt', itemId: beans.id, qty: '500', lotNo: 'RAW-7', supplierId });
  return { ...company, beans, coffee, foreman: await hire('Workshop foreman') };
}

async function startOrder({ admin, beans, coffee }) {
  const line = await admin.call('productionLines/save', { name: 'Roaster', workshop: 'Roasting' });
  const bom = await admin.call('boms/save', {
    productItemId: coffee.id,
    lines: [{ itemId: beans.id, qtyPerUnit: '2', lossPct: '2' }],
  });
  const { id } = await admin.call('productionOrders/save', { lineId: line.id, bomId: bom.id, plannedQty: '100' });
  return admin.call('productionOrders/issueMaterials', { id });
}

async function tapEach(app, ...labels) {
  for (const label of labels) await app.tap(label);
}

export default [
  {
    name: 'check 12: good 100 and scrap 5 shows 4.8% and sends an alert',
    async run(app, world) {
      const company = await roastery(world);
      const executive = await company.hire('Executive');
      await startOrder(company);
      await world.signIn(app, company.foreman);
      await tapEach(app, 'Coffee', 'Record output');
      await app.type('Good output', '100');
      await app.type('Scrap', '5');
      await tapEach(app, 'Machine fault', 'Record 100 bag good, 5 bag scrap');
      await app.see('Over allowance');
      await app.see('4.8%');

      await app.restart();
      await app.tap('Notifications');
      await app.see('Loss over allowance: SX-00001');
      assert.deepEqual(
        (await executive.call('notifications/list')).rows.map(({ kind }) => kind),
        ['scrap'],
      );
    },
  },
  {
    name: 'production: a foreman sets up a line and a BOM, and runs an order to its end',
    async run(app, world) {
      const { admin, beans, coffee, foreman } = await roastery(world);
      await world.signIn(app, foreman);
      await app.tap('Line board');
      await app.see('No lines yet');
      await app.tap('Add line');
      await app.type('Line name', 'Roaster');
      await app.type('Workshop', 'Roasting');
      await app.tap('Save line');
      await app.see('No order in hand');

      await app.restart();
      await tapEach(app, 'More', 'Bills of materials');
      await app.see('No BOMs yet');
      await tapEach(app, 'Add a BOM', 'Product', 'Coffee', 'Add component', 'Beans');
      await app.type('Quantity per unit', '2');
      await app.type('Allowed loss', '2');
      await tapEach(app, 'Save BOM', 'New production order', 'Line', 'Roaster');
      await app.type('Planned quantity', '100');
      await app.see('204 kg');
      await tapEach(app, 'Save order', 'Issue materials');
      await app.see('Lot RAW-7');
      await tapEach(app, 'Issue these materials', 'Return leftovers');
      await app.type('Beans · Lot RAW-7', '3');
      await tapEach(app, 'Return to stock', 'Record output');
      await app.type('Good output', '100');
      await tapEach(app, 'Record 100 bag good', 'Finish order');
      await app.see('return any leftovers first');
      await app.tap('Finish order');
      await app.see('0.5% loss, 2% allowed');

      const onHand = async ({ id }) => (await admin.call('items/get', { id })).onHand;
      assert.deepEqual([await onHand(beans), await onHand(coffee)], ['299', '100']);
    },
  },
  {
    name: 'production: scanned materials replace the suggestion',
    async run(app, world) {
      const company = await roastery(world);
      const { admin, beans } = company;
      const { id } = await startOrder(company);
      await admin.call('productionOrders/save', { id, plannedQty: '150' });
      await admin.call('stock/move', { type: 'receipt', itemId: beans.id, qty: '200', lotNo: 'RAW-8' });
      await world.signIn(app, company.foreman);
      await app.tap('Coffee');
      await app.scan('Issue materials', 'RAW-8');
      await tapEach(app, 'Add to voucher', 'Issue these materials');
      await app.see('306 / 306 kg');
      const [{ lots }] = (await admin.call('productionOrders/get', { id })).materials;
      assert.deepEqual(
        lots.map(({ lotNo, qty }) => `${lotNo} ${qty}`),
        ['RAW-7 204', 'RAW-8 102'],
      );
    },
  },
  {
    name: 'production: the board is live, and a stop takes a reason',
    async run(app, world) {
      const company = await roastery(world);
      const { id } = await startOrder(company);
      await world.signIn(app, company.foreman);
      await app.tap('Line board');
      await app.see('Idle');
      await company.admin.call('productionOrders/record', { id, goodQty: '40' });
      await app.see('40 / 100 bag');

      await tapEach(app, 'Roaster', 'Stopped', 'Set to Stopped');
      await app.see('Choose or type a reason');
      await tapEach(app, 'Power cut', 'Set to Stopped');
      await app.see('Status history');
      await app.restart();
      await app.see('1 of 1');
    },
  },
  {
    name: 'production: one scan of a raw lot finds its supplier, batch and customer',
    async run(app, world) {
      const company = await roastery(world);
      const { admin, coffee } = company;
      await admin.call('productionOrders/record', { id: (await startOrder(company)).id, goodQty: '100' });
      const { id: customerId } = await admin.call('customers/save', { name: 'Quán Mộc' });
      const { id } = await admin.call('orders/submit', { customerId, lines: [{ itemId: coffee.id, qty: '30' }] });
      await admin.call('orders/confirm', { id });
      await admin.call('orders/deliver', { id });

      await world.signIn(app, company.foreman);
      await app.scan('Trace a lot', 'RAW-7');
      for (const text of ['Ea Kao', 'Lot SX-00001', 'Quán Mộc', '30 bag']) await app.see(text);
    },
  },
] satisfies Scenario[];
