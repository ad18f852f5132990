import assert from 'node:assert/strict';
import type { Scenario } from '../scenario';

export default [
  {
    name: 'the finance dashboard starts empty, follows a sale live, and leads to collecting it',
    async run(app, world) {
      const { admin, stock } = await world.company();
      const item = await stock({ price: 1_234_567_890_123, cost: '20000', vatRate: null }, 12);
      const customer = await admin.call('customers/save', { name: 'Quán Mộc' });
      await admin.call('accounts/save', { key: 'bank', bankBin: '970436', bankNumber: '0123456789' });
      await world.signIn(app, admin);
      await app.tap('Finance dashboard');
      await app.see('No revenue or cost in this period');

      const { id } = await admin.call('orders/submit', {
        customerId: customer.id,
        lines: [{ itemId: item.id, qty: '3' }],
      });
      for (const step of ['orders/confirm', 'orders/deliver']) await admin.call(step, { id });
      await app.see('3,703,703,670,369');
      await app.tap('Earlier point');
      await app.see('so far');

      for (const label of ['Not yet due', 'Quán Mộc']) await app.tap(label);
      await app.see('Vietcombank');
      await app.tap('Receive payment');
      await app.type('Amount', '369');
      await app.tap('Receive payment · 369\u00a0₫');
      await app.see('Partly paid');
      await app.see('3,703,703,670,000');
    },
  },
  {
    name: 'paying more than an account holds warns first',
    async run(app, world) {
      const { admin } = await world.company();
      await admin.call('journal/postOpening', { account: 'bank', amount: 300_000 });
      await world.signIn(app, admin);
      for (const label of ['More', 'Payments', 'Record a payment', 'Transfer between accounts']) await app.tap(label);
      await app.see('Balance: 300,000');
      await app.type('Amount', '500000');
      await app.see('This account would be 200,000');
      await app.type('Amount', '300000');
      await app.notSee('below zero');
    },
  },
  {
    name: 'an accountant bills a receipt at another price, and the books agree',
    async run(app, world) {
      const { admin, hire, stock } = await world.company();
      const item = await stock({ cost: '20000' }, 10);
      await admin.call('suppliers/save', { name: 'Ea Kao' });
      await world.signIn(app, await hire('Accountant'));
      for (const label of ['More', 'Receipts not yet billed', 'Coffee', 'Supplier', 'Ea Kao']) await app.tap(label);
      await app.see('The chosen lines stand at 200,000');
      await app.type('Invoice number', '77');
      await app.type('Amount with VAT', '231000');
      for (const label of ['10%', 'Save as draft', 'Edit and submit', 'Submit for approval']) await app.tap(label);
      await app.see('Withdraw');

      const [{ id }] = (await admin.call('approvals/listPending')).rows;
      await admin.call('approvals/decide', { id, decision: 'approved' });
      await app.see('Pay supplier');
      assert.equal((await admin.call('stock/byItem', { itemId: item.id })).value, 210_000);

      await app.restart();
      for (const label of ['More', 'Books and reports', 'Books agree']) await app.tap(label);
      await app.see('Every balance agrees');
    },
  },
  {
    name: 'an unbalanced manual entry is refused, and an approver is warned of going over budget',
    async run(app, world) {
      const { admin, hire } = await world.company();
      const accountant = await hire('Accountant');
      await world.signIn(app, admin);
      for (const label of ['More', 'Journal', 'New entry', 'Wages']) await app.tap(label);
      await app.type('Debit 1', '900000');
      await app.type('Credit 2', '800000');
      await app.tap('Post entry');
      await app.see('differ by 100,000');
      await app.type('Credit 2', '900000');
      await app.tap('Post entry');
      await app.see('BT-00001');

      const period = (await admin.call('journal/list')).rows[0].date.slice(0, 7);
      const { approvalId } = await accountant.call('budgets/submit', { category: 'wages', period, amount: 1_000_000 });
      await admin.call('approvals/decide', { id: approvalId, decision: 'approved' });
      await accountant.call('requests/submit', { type: 'spend', category: 'wages', amount: 350_000 });
      await app.restart();
      for (const label of ['Approvals', 'Lan']) await app.tap(label);
      await app.see('takes its category 250,000');
      await app.see('Cash on hand');
    },
  },
] satisfies Scenario[];
