import assert from 'node:assert/strict';
import type { Scenario } from '../scenario';
import { newEmail } from '../world';

const BARCODE = '8931234500016';

export default [
  {
    name: 'check 1: a new administrator sets up a company, adds an item and receives 12',
    async run(app, world) {
      await world.signIn(app, { email: newEmail() });
      await app.type('Company name', 'Ban Mai');
      await app.tap('Create company');
      await app.tap('More');
      await app.tap('Items');
      await app.see('No items yet — add your first item');
      await app.tap('Add item');
      await app.type('Item name', 'Coffee');
      await app.type('SKU', 'CF-1');
      await app.type('Unit', 'kg');
      await app.type('Barcode', BARCODE);
      await app.type('Minimum stock', '10');
      await app.tap('Save item');
      await app.see('On hand');

      await app.restart();
      await app.scan('Scan', BARCODE);
      await app.tap('Receive');
      await app.type('Quantity', '12');
      await app.tap('Receive 12 kg');
      await app.notSee('Receive 12 kg');
      await app.see('12 kg');

      await app.restart();
      await app.tap('Notifications');
      await app.see('No notifications yet');
    },
  },
  {
    name: 'check 2: issuing by barcode alerts the warehouse manager once',
    async run(app, world) {
      const { hire, stock } = await world.company();
      const manager = await hire('Warehouse manager');
      await stock({ barcode: BARCODE, minStock: '10' }, 12);
      await world.signIn(app, manager);
      await app.scan('Scan', BARCODE);
      for (const [qty, left] of [
        ['3', '9 kg'],
        ['1', '8 kg'],
      ]) {
        await app.tap('Issue');
        await app.type('Quantity', qty);
        await app.tap(`Issue ${qty} kg`);
        await app.notSee(`Issue ${qty} kg`);
        await app.see(left);
      }
      await app.tap('Back');
      await app.tap('Notifications');
      await app.see('Low stock: Coffee');
      assert.equal((await manager.call('notifications/list')).rows.length, 1);
    },
  },
  {
    name: 'check 3: issuing 6 of 5 shows why not, and saves nothing',
    async run(app, world) {
      const { admin, hire, stock } = await world.company();
      const { id } = await stock({ barcode: BARCODE }, 5);
      await world.signIn(app, await hire('Storekeeper'));
      await app.scan('Scan', BARCODE);
      await app.tap('Issue');
      await app.type('Quantity', '6');
      await app.tap('Issue 6 kg');
      await app.see('Coffee has 5 kg. Enter 5 or fewer.');
      assert.equal((await admin.call('items/get', { id })).onHand, '5');
    },
  },
  {
    name: 'check 11: a price that becomes hidden leaves the open screen and the stored cache',
    async run(app, world) {
      const { admin, hire, stock } = await world.company();
      const clerk = await hire({ modules: ['inventory'] });
      await stock({ price: 7_654_321 }, 5);
      const openItem = async () => {
        for (const label of ['More', 'Items', 'Coffee']) await app.tap(label);
        await app.see('Minimum stock');
      };
      await world.signIn(app, clerk);
      await openItem();
      await app.see('7,654,321');

      await admin.call('roles/save', {
        id: clerk.roleId,
        fieldRules: [{ entity: 'Item', field: 'price', access: 'hidden' }],
      });
      await app.notSee('7,654,321');
      await app.restart();
      await openItem();
      await app.notSee('7,654,321');
      await app.notSee('Price');
    },
  },
  {
    name: 'a change of rights keeps what is being typed',
    async run(app, world) {
      const { admin, hire, stock } = await world.company();
      const clerk = await hire({ modules: ['inventory'] });
      await stock({}, 5);
      await world.signIn(app, clerk);
      for (const label of ['More', 'Items', 'Coffee', 'Receive']) await app.tap(label);
      await app.type('Quantity', '37');
      await app.see('Unit cost');

      const fieldRules = [{ entity: 'Item', field: 'cost', access: 'hidden' }];
      await admin.call('roles/save', { id: clerk.roleId, fieldRules });
      await app.notSee('Unit cost');
      await app.see('Receive 37');
    },
  },
] satisfies Scenario[];
