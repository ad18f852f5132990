import assert from 'node:assert/strict';
import type { Scenario } from '../scenario';

const leave = { type: 'leave', leaveType: 'annual', from: '2027-06-10', to: '2027-06-10' };

export default [
  {
    name: 'check 6: an approver whose limit is too low has no Approve button, and sees who has the request',
    async run(app, world) {
      const { hire } = await world.company();
      const executive = await hire('Executive', { fullName: 'Minh' });
      const worker = await hire('Employee', { fullName: 'Khoa' });
      await world.signIn(app, await hire('Chief accountant'));
      await app.tap('Approvals');
      await app.see('Nothing is waiting for you');

      await worker.call('requests/submit', { type: 'spend', amount: 60_000_000, category: 'other' });
      await app.see('60,000,000');
      await app.tap('Khoa');
      await app.see('Escalated to Minh');
      await app.notSee('Approve 60,000,000');
      assert.equal((await executive.call('approvals/listPending')).rows[0].canDecide, true);
    },
  },
  {
    name: 'check 7: the first approver succeeds, and the second sees "Already decided"',
    async run(app, world) {
      const { hire } = await world.company();
      const [other, worker] = [await hire('Sales head'), await hire('Employee', { fullName: 'Khoa' })];
      const decide = ({ approvalId }) => other.call('approvals/decide', { id: approvalId, decision: 'approved' });
      const first = await worker.call('requests/submit', leave);
      await world.signIn(app, await hire('Workshop foreman'));
      for (const label of ['1 request', 'Khoa']) await app.tap(label);
      await app.see('11 of 12 days');
      await app.tap('Approve');
      await app.see('Approved by Lan');
      await assert.rejects(decide(first), /Already decided/);

      await app.tap('Back');
      await app.see('Nothing is waiting for you');
      const second = await worker.call('requests/submit', { ...leave, from: '2027-06-11', to: '2027-06-11' });
      await app.tap('Khoa');
      await app.see('10 of 12 days');
      await decide(second);
      await app.see('Already decided');
    },
  },
  {
    name: 'leave is asked for with its balance in view, cancelled, and sent again',
    async run(app, world) {
      const { admin, hire } = await world.company();
      await world.signIn(app, await hire('Employee'));
      for (const label of ['New request', 'Leave']) await app.tap(label);
      await app.type('First day', '10/06/2027');
      await app.type('Last day', '14/06/2027');
      await app.tap('Last day: morning only');
      for (const text of ['2.5 days', '9.5 days']) await app.see(text);
      await app.tap('Send for approval');
      await app.see('With Tuấn');

      for (const label of ['Cancel request', 'Yes, cancel it', 'Change and send again', 'Send for approval'])
        await app.tap(label);
      await app.see('YC-00002');
      const [{ id, title }] = (await admin.call('approvals/listPending')).rows;
      assert.equal(title, '2.5 days, 10 Jun – 14 Jun 2027');
      await admin.call('approvals/decide', { id, decision: 'rejected', reason: 'Harvest week' });
      await app.see('Harvest week');
    },
  },
] satisfies Scenario[];
