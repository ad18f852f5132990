import assert from 'node:assert/strict';
import type { Scenario } from '../scenario';

const gate = { lat: 12.6667, lng: 108.05 };
const site = (method) => ({ name: 'Roastery', ...gate, radiusM: 200, method });

export default [
  {
    name: 'check 8: clocking in 450 m away is rejected with the distance, and at the site it works',
    async run(app, world) {
      const { admin, hire } = await world.company();
      const worker = await hire('Employee');
      await world.signIn(app, worker);
      await app.tap('Not clocked in');
      await app.see('ask your administrator to assign you one');
      await admin.call('users/save', { id: worker.id, siteId: (await admin.call('sites/save', site('gps'))).id });

      await app.standAt({ ...gate, lat: gate.lat + 0.004047 });
      await app.tap('Clock In');
      await app.see('450 m from site');
      assert.equal((await worker.call('attendance/list')).rows.map((punch) => punch.result).join(), 'rejected');

      await app.standAt(gate);
      await app.tap('Clock In');
      await app.see('In since');
      await app.tap('Clock Out');
      await app.see('Out at');
    },
  },
  {
    name: 'check 9: an enrolled face that scores 0.7 goes to review, and the manager is told',
    async run(app, world) {
      const { admin, hire } = await world.company();
      const manager = await hire('Executive');
      const { id: siteId } = await admin.call('sites/save', site('face'));
      await world.signIn(app, await hire('Administrator', { fullName: 'Khoa', siteId, managerId: manager.id }));
      await app.tap('Not clocked in');
      await app.see('Face not enrolled');

      for (const label of ['More', 'Users', 'Khoa', 'Enrol face']) await app.tap(label);
      for (const number of [1, 2, 3]) await app.tap(`Take photo ${number} of 3`);
      await app.tap('Save face');
      await app.see('This needs the person’s consent');
      for (const label of ['The person has read this and agrees', 'Save face']) await app.tap(label);
      await app.see('Consent was recorded');
      for (const label of ['Try a match', 'Take and compare']) await app.tap(label);
      await app.see('Match score 0.70');

      await app.restart();
      for (const label of ['Not clocked in', 'Clock In', 'Take photo']) await app.tap(label);
      await app.see('sent to a manager for review');
      const [{ kind, refId }] = (await manager.call('notifications/list')).rows;
      assert.equal(kind, 'attendance');
      assert.equal((await manager.call('attendance/get', { id: refId })).result, 'review');
    },
  },
  {
    name: 'a manager adds a site where they stand, accepts a doubtful punch and adds a missing shift',
    async run(app, world) {
      const { admin, hire } = await world.company();
      await app.standAt(gate);
      await world.signIn(app, admin);
      for (const label of ['More', 'Work sites', 'Add work site', 'Use my position']) await app.tap(label);
      await app.see('This position is good to');
      await app.type('Name', 'Roastery');
      await app.tap('Save work site');
      await app.see('0 people');

      const worker = await hire('Employee', { fullName: 'Khoa', siteId: (await admin.call('sites/list')).rows[0].id });
      await worker.call('attendance/clock', { kind: 'in', method: 'gps', ...gate, accuracyM: 5, mocked: true });
      await app.restart();
      for (const label of ['Not clocked in', 'Punches to review', 'Khoa', 'Accept']) await app.tap(label);
      await app.see('Reviewed by');

      await app.restart();
      for (const label of ['At work', 'Khoa', 'Add a missing shift']) await app.tap(label);
      const typed = { Date: '09/03/2020', 'Clock-in time': '22:00', 'Clock-out time': '06:15', Reason: 'Lost phone' };
      for (const [label, text] of Object.entries(typed)) await app.type(label, text);
      await app.tap('Save correction');
      await app.notSee('Save correction');
      assert.equal((await worker.call('attendance/month', { month: '2020-03' })).totals.hours, '8.25');
    },
  },
] satisfies Scenario[];
