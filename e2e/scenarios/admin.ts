import assert from 'node:assert/strict';
import type { Scenario } from '../scenario';
import { newEmail } from '../world';

export default [
  {
    name: 'an administrator makes a role, hides prices from it, hires into it and finds that in the audit trail',
    async run(app, world) {
      const { admin, stock } = await world.company();
      const { id } = await stock({ price: 7_654_321 }, 5);
      const email = newEmail();
      const tap = async (...labels) => {
        for (const label of labels) await app.tap(label);
      };
      await world.signIn(app, admin);
      await tap('Fill in your tax code and address');
      await app.type('Address', 'Buôn Ma Thuột');
      await tap('Save', 'More', 'Roles', 'Add role');
      await app.type('Role name', 'Driver');
      await tap('Inventory', 'Save role');
      await app.notSee('Save role');
      await tap('Back', 'Field permissions', 'Driver', 'Item, Price: Hidden', 'Save');
      await app.notSee('Hiding it also hides');

      await tap('Back', 'Users', 'Add user');
      await app.type('Full name', 'Phạm Hải');
      await app.type('Work e-mail', email);
      await tap('Role', 'Driver', 'Save and invite');
      await app.see('Not signed in anywhere');

      const driver = await world.person(email);
      const item = await driver.call('items/get', { id });
      assert.ok(item.onHand === '5' && !('price' in item));
      await tap('Who changed this record', 'Save a person · Phạm Hải');
      await app.see('Values sent');
      await app.see('Driver');
      assert.equal((await admin.call('me/get')).company.address, 'Buôn Ma Thuột');
    },
  },
] satisfies Scenario[];
