import assert from 'node:assert/strict';
import type { Scenario } from '../scenario';
import { newEmail } from '../world';

async function goOfflineWhenReady(app) {
  for (const label of ['More', 'Profile']) await app.tap(label);
  await app.see('Ready to work offline');
  await app.setOffline(true);
  await app.restart();
  await app.see('Offline');
}

export default [
  {
    name: 'check 10: an order made offline outlives a restart and arrives exactly once',
    async run(app, world) {
      const { admin, hire, stock } = await world.company();
      await stock({ price: 35_000 }, 12);
      await admin.call('customers/save', { name: 'Quán Mộc' });
      await world.signIn(app, await hire('Sales rep'));
      await goOfflineWhenReady(app);

      for (const label of ['New order', 'Customer', 'Quán Mộc', 'Add item', 'Coffee', 'Submit order'])
        await app.tap(label);
      await app.see('Waiting to send');
      await app.restart();
      for (const label of ['More', 'Items']) await app.tap(label);
      await app.see('Last updated');
      await app.see('Waiting to send');
      assert.equal((await admin.call('orders/list')).rows.length, 0);

      await app.setOffline(false);
      await app.notSee('Waiting to send');
      assert.deepEqual((await admin.call('orders/list')).rows.map((order) => order.total).join(), '35000');
    },
  },
  {
    name: 'an offline issue that the server refuses needs attention, and can be edited',
    async run(app, world) {
      const { admin, hire, stock } = await world.company();
      const { id } = await stock({ barcode: '8931234500016' }, 9);
      await world.signIn(app, await hire('Storekeeper'));
      await goOfflineWhenReady(app);
      await app.scan('Scan', '8931234500016');
      await app.tap('Issue');
      await app.type('Quantity', '9');
      await app.tap('Issue 9 kg');
      await app.see('Waiting to send');

      await admin.call('stock/move', { type: 'issue', itemId: id, qty: '4' });
      await app.setOffline(false);
      await app.tap('Needs attention · 1');
      await app.see('Enter 5 or fewer');
      await app.tap('Edit');
      await app.type('Quantity', '5');
      await app.tap('Issue 5 kg');
      await app.see('Everything has been sent');
      assert.equal((await admin.call('items/get', { id })).onHand, '0');
    },
  },
  {
    name: 'the orders to deliver and the leave balance show offline, though they were never opened',
    async run(app, world) {
      const { admin, hire, stock } = await world.company();
      const { id: itemId } = await stock({ price: 35_000 }, 12);
      const { id: customerId } = await admin.call('customers/save', { name: 'Quán Mộc' });
      const { id } = await admin.call('orders/submit', { customerId, lines: [{ itemId, qty: '3' }] });
      await admin.call('orders/confirm', { id });
      await world.signIn(app, await hire('Storekeeper'));
      for (const label of ['More', 'Profile']) await app.tap(label);
      await app.see('Ready to work offline');
      await app.setOffline(true);

      for (const label of ['Back', 'My requests']) await app.tap(label);
      await app.see('12 days');
      for (const label of ['New request', 'Leave']) await app.tap(label);
      await app.see('Annual leave left after this');
      for (const label of ['Back', 'Back', 'Home', 'To deliver', 'Quán Mộc', 'Deliver']) await app.tap(label);
      await app.see('3 kg to deliver');
    },
  },
  {
    name: 'sign-in says when it cannot be reached, and a person without a company is told whom to ask',
    async run(app, world) {
      const email = newEmail().replace('@', '@outside.');
      await app.see('Sign in to Erp System');
      await app.setOffline(true);
      await app.type('Work e-mail', email);
      await app.tap('Send code');
      await app.see("Can't reach sign-in, retry");

      await app.setOffline(false);
      await world.signIn(app, { email });
      await app.see('Ask your administrator for access');
      await (await world.company()).hire('Employee', { email });
      await app.see('Hello, Lan');
    },
  },
] satisfies Scenario[];
