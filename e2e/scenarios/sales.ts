import assert from 'node:assert/strict';
import type { Scenario } from '../scenario';

const policy = {
  name: 'Five off',
  percent: '5',
  minOrderAmount: 1_000_000,
  validFrom: '2020-01-01',
  validTo: '2199-12-31',
};

async function tapAll(app, ...labels) {
  for (const label of labels) await app.tap(label);
}

async function newestOrder(admin) {
  const [{ subtotal, discount, total, flagged }] = (await admin.call('orders/list')).rows;
  return [subtotal, discount, total, flagged].join();
}

export default [
  {
    name: 'a first sale, from a new customer to the profit',
    async run(app, world) {
      const { admin, stock } = await world.company();
      await stock({ price: 35_000, cost: '20000', minStock: '10' }, 12);
      await world.signIn(app, admin);
      await tapAll(app, 'More', 'Customers', 'Add customer');
      await app.type('Name', 'Quán Mộc');
      await app.type('Tax code', '0100109107');
      await app.see('fails its check digit');
      await app.tap('Save customer');
      await app.see('KH-00001');

      await tapAll(app, 'New order', 'Add item', 'Coffee');
      await app.type('Quantity', '4');
      await app.see('154,000');
      await tapAll(app, 'Submit order', 'Confirm order', 'Deliver');
      await app.type('Location A1', '1');
      await app.tap('Deliver this part');
      await app.see('1 delivered');
      await app.tap('Deliver');
      await app.see('3 kg to deliver');
      await app.tap('Deliver all');
      await app.see('Delivered');
      await app.tap('Return goods');
      await app.type('Location A1', '1');
      await app.tap('Restock and credit');
      await app.see('1 returned');

      await app.restart();
      await tapAll(app, 'More', 'Profit and loss');
      for (const figure of ['105,000', '60,000', '45,000']) await app.see(figure);
    },
  },
  {
    name: 'checks 4 and 5: a discount applies from its minimum, and says why not below it',
    async run(app, world) {
      const { admin, hire, stock } = await world.company();
      await stock({ price: 100_000, barcode: '8931234500016' }, 50);
      await admin.call('customers/save', { name: 'Quán Mộc' });
      await admin.call('discountPolicies/save', policy);
      await world.signIn(app, await hire('Sales rep'));

      await tapAll(app, 'New order', 'Customer', 'Quán Mộc');
      await app.scan('Scan', '8931234500016');
      await app.see('Added 1 kg of Coffee');
      await app.tap('Done');
      await app.see('50 kg available');
      await app.type('Quantity', '20');
      await app.see('1,900,000');
      await app.tap('Submit order');
      await app.see('SO-00001');
      assert.equal(await newestOrder(admin), '2000000,100000,1900000,false');

      await app.tap('Order again');
      await app.see('5% · applied');
      await app.type('Quantity', '9');
      await app.see('needs 100,000');
      await tapAll(app, 'Five off', 'Submit order');
      await app.see('SO-00002');
      assert.equal(await newestOrder(admin), '900000,0,900000,false');
    },
  },
  {
    name: 'a draft for a customer added offline outlives a restart, and a refused order is mended',
    async run(app, world) {
      const { admin, hire, stock } = await world.company();
      const { id } = await stock({ price: 35_000 }, 12);
      await stock({ sku: 'TEA', name: 'Tea', price: 20_000 }, 12);
      await world.signIn(app, await hire('Sales rep'));
      await tapAll(app, 'More', 'Profile');
      await app.see('Ready to work offline');
      await app.setOffline(true);
      await app.restart();

      await tapAll(app, 'New order', 'Customer', 'Add customer');
      await app.type('Name', 'Cô Ba');
      await app.tap('Save customer');
      await app.notSee('Save customer');
      await tapAll(app, 'Add item', 'Tea', 'Add item', 'Coffee', 'One more');
      await app.see('99,000');
      await app.restart();
      await tapAll(app, 'New order', 'Cô Ba');
      await app.see('99,000');
      await app.tap('Submit order');
      await app.see('Submit an order');
      await app.notSee('Drafts on this device');

      await admin.call('stock/move', { type: 'issue', itemId: id, qty: '12' });
      await admin.call('items/save', { id, archived: true });
      await app.setOffline(false);
      await tapAll(app, 'Needs attention · 1', 'Edit');
      await app.see('Archived');
      await app.tap('Remove');
      await app.see('22,000');
      await app.tap('Submit order');
      await app.see('SO-00001');
      assert.equal(await newestOrder(admin), '20000,0,20000,false');
    },
  },
  {
    name: 'a visit is planned and recorded, and a won opportunity offers to start an order',
    async run(app, world) {
      const { admin, hire } = await world.company();
      const { id: customerId } = await admin.call('customers/save', { name: 'Quán Mộc' });
      const rep = await hire('Sales rep');
      await rep.call('appointments/save', { customerId, title: 'Tasting', startsAt: new Date().toISOString() });
      await world.signIn(app, rep);
      await tapAll(app, 'Tasting', 'Record outcome');
      await app.type('Outcome', 'Wants a quote');
      await app.tap('Save outcome');
      await app.notSee('Save outcome');

      await tapAll(app, 'Quán Mộc', 'Add appointment');
      await app.type('Purpose', 'Bring the quote');
      await app.type('Date', '15/03/2099');
      await app.type('Time', '9h30');
      await app.tap('Save appointment');
      await app.see('15 Mar 2099, 09:30');
      await app.see('Wants a quote');

      await app.tap('Add opportunity');
      await app.type('Title', 'Second shop');
      await app.type('Value', '60000000');
      await app.tap('Save opportunity');
      await app.notSee('Save opportunity');
      await app.restart();
      await tapAll(app, 'More', 'Pipeline', 'Second shop', 'Won');
      await app.see('Start an order for Quán Mộc now?');
      await app.tap('Start an order');
      await app.see('Submit order');
    },
  },
] satisfies Scenario[];
