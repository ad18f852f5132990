import { read, utils } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { refusal, testServer } from '../support/test-server';
import { factory, gps, inbox } from './support';

const server = await testServer();

/** A day of March 2027 and a time, in Vietnam. The 8th is a Monday. */
const at = (day, time) => server.clock.set(`2027-03-${String(day).padStart(2, '0')}T${time}:00+07:00`);
const march = (person, userId) => person.call('attendance/month', { month: '2027-03', userId });

function punchAt(person, kind, day, time, more = {}) {
  at(day, time);
  return gps(person, kind, 10, more);
}

test('in at 22:00 and out at 06:15 is one shift of 8 h 15, dated the day it began', async () => {
  const { worker } = await factory(server);
  await punchAt(worker, 'in', 8, '22:00');
  at(9, '02:00');
  expect(await worker.call('attendance/today')).toMatchObject({ nextKind: 'out' });
  await punchAt(worker, 'out', 9, '06:15');
  expect(await march(worker)).toMatchObject({
    shifts: [{ date: '2027-03-08', minutes: 495, nightMinutes: 480 }],
    totals: { days: '1', hours: '8.25', nightHours: '8' },
  });
});

test('a forgotten clock-out does not block the next morning, and is worth nothing until it is corrected', async () => {
  const { manager, worker } = await factory(server);
  const { shiftId } = await punchAt(worker, 'in', 8, '08:00');
  expect(await punchAt(worker, 'in', 9, '07:55')).toMatchObject({ result: 'accepted' });
  expect(await refusal(punchAt(worker, 'in', 9, '07:56'))).toMatchObject({ code: 'already_in' });
  expect((await manager.call('attendance/listReviews')).rows).toMatchObject([
    { shiftId, kind: 'out', result: 'review' },
  ]);
  expect((await march(worker)).totals).toMatchObject({ hours: '0', inReview: '1' });

  await manager.call('shifts/correct', {
    id: shiftId,
    userId: worker.id,
    date: '2027-03-08',
    start: '08:00',
    end: '17:00',
    reason: 'Gate log',
  });
  expect((await march(worker)).totals).toMatchObject({ days: '1', hours: '9', inReview: '0' });
  expect((await worker.call('shifts/get', { id: shiftId })).corrections).toMatchObject([
    { reason: 'Gate log', byName: 'foreman' },
  ]);
  expect(await inbox(worker)).toMatchObject([{ refType: 'shift', refId: shiftId }]);
});

test('the server closes a shift by itself after 16 hours, once', async () => {
  const { manager, worker } = await factory(server);
  await punchAt(worker, 'in', 8, '08:00');
  for (const [day, time, notices] of [
    [8, '23:50', 0],
    [9, '00:01', 1],
    [9, '09:00', 1],
  ]) {
    at(day, time);
    await server.jobs.runDue();
    expect(await inbox(manager)).toHaveLength(notices);
  }
});

test('a punch in review counts until it is rejected, which voids its whole shift', async () => {
  const { manager, worker } = await factory(server);
  const reject = ({ id }) => manager.call('attendance/review', { id, decision: 'rejected' });
  const doubted = await punchAt(worker, 'in', 8, '08:00', { mocked: true });
  await punchAt(worker, 'out', 8, '17:00');
  expect((await march(worker)).totals.hours).toBe('9');
  await reject(doubted);
  expect(await march(worker)).toMatchObject({ totals: { days: '0', hours: '0' }, shifts: [{ state: 'void' }] });

  await reject(await punchAt(worker, 'in', 9, '08:00', { mocked: true }));
  expect(await punchAt(worker, 'in', 9, '08:30')).toMatchObject({ result: 'accepted' });
});

test('a correction needs a reason, a reviewer, and times that can be', async () => {
  const { hire, manager, worker } = await factory(server);
  const shift = { userId: worker.id, date: '2027-03-08', start: '22:00', end: '06:00', reason: 'Lost phone' };
  const correct = (changes, person = manager) => person.call('shifts/correct', { ...shift, ...changes });
  at(10, '12:00');
  const { id, minutes } = await correct({});
  expect(minutes).toBe(480);

  for (const [changes, code] of [
    [{ reason: ' ' }, 'malformed'],
    [{ start: '25:00' }, 'malformed'],
    [{ date: '2027-03-09', start: '05:00', end: '09:00' }, 'shift_overlaps'],
    [{ date: '2027-03-01', end: '15:00' }, 'shift_too_long'],
    [{ date: '2027-03-10', start: '08:00', end: '17:00' }, 'in_future'],
    [{ id, end: null }, 'needs_end'],
    [{ userId: manager.id }, 'not_allowed'],
  ])
    expect(await refusal(correct(changes))).toMatchObject({ code });
  const outsider = await hire('salesHead');
  for (const person of [worker, outsider])
    expect(await refusal(correct({ id }, person))).toMatchObject({ status: 403 });
  expect(await refusal(correct({ id, userId: manager.id }, outsider))).toMatchObject({ status: 404 });
  expect(await refusal(march(outsider, worker.id))).toMatchObject({ status: 404 });

  await correct({ date: '2027-03-10', start: '08:00', end: null });
  await punchAt(worker, 'out', 10, '17:00');
  await manager.call('shifts/void', { id, reason: 'Wrong person' });
  expect((await march(manager, worker.id)).totals.hours).toBe('9');
});

test('a manager sees who is in, gone, on leave and missing', async () => {
  const { hire, siteId, manager, worker } = await factory(server);
  const report = (fullName) => hire('employee', { siteId, managerId: manager.id, fullName });
  const [gone, away] = [await report('An'), await report('Bình'), await report('Đức')];
  const { approvalId } = await away.call('requests/submit', {
    type: 'leave',
    leaveType: 'sick',
    from: '2027-03-08',
    to: '2027-03-08',
  });
  await manager.call('approvals/decide', { id: approvalId, decision: 'approved' });
  await punchAt(worker, 'in', 7, '23:00');
  await punchAt(gone, 'in', 8, '06:00');
  await punchAt(gone, 'out', 8, '09:00');

  const { rows } = await manager.call('attendance/listPresence');
  expect(rows.map((row) => `${row.fullName} ${row.presence}`)).toEqual(
    expect.arrayContaining(['An out', 'Bình leave', 'Đức absent', 'Khoa in']),
  );
  expect((await manager.call('attendance/teamCounts')).people).toMatchObject({ in: 1, out: 1, leave: 1 });
  expect((await worker.call('attendance/listPresence')).rows).toEqual([]);
});

test('the timesheet adds up days, hours, night hours, approved overtime and leave, and exports them', async () => {
  const { admin, manager, worker } = await factory(server);
  await admin.call('calendar/save', { holidays: [{ name: 'Festival', from: '2027-03-10', to: '2027-03-10' }] });
  for (const [kind, day, time] of [
    ['in', 8, '05:00'],
    ['out', 8, '11:00'],
    ['in', 8, '13:00'],
    ['out', 8, '15:30'],
    ['in', 9, '14:00'],
    ['out', 9, '23:00'],
  ])
    await punchAt(worker, kind, day, time);
  const overtime = (day, hours) => ({ type: 'overtime', date: `2027-03-${day}`, hours });
  const leave = { type: 'leave', leaveType: 'annual', from: '2027-03-30', to: '2027-04-02', startsAtNoon: true };
  for (const request of [overtime('09', '1.5'), overtime('10', '4'), overtime('14', '8'), leave]) {
    const { approvalId } = await worker.call('requests/submit', request);
    await manager.call('approvals/decide', { id: approvalId, decision: 'approved' });
  }
  for (const waiting of [overtime('11', '2'), { ...leave, from: '2027-03-15', to: '2027-03-16' }])
    await worker.call('requests/submit', waiting);
  expect((await worker.call('attendance/timesheet', { month: '2027-03' })).rows).toEqual([]);
  await admin.call('users/save', { id: worker.id, fullName: '=Khoa', active: false });

  const { Sheets } = read((await admin.post('attendance/exportTimesheet', { month: '2027-03' })).rawPayload);
  const rowIn = (sheet) => utils.sheet_to_json(Sheets[sheet]).find((row) => row.Name === '=Khoa');
  expect(rowIn('Timesheet 2027-03')).toMatchObject({
    Days: 2,
    Hours: 17.5,
    'Night hours': 2,
    'Overtime, working days': 1.5,
    'Overtime, rest days': 8,
    'Overtime, holidays': 4,
    'Annual leave': 1.5,
    'Sick leave': 0,
  });
  expect(rowIn('Hours by day')).toMatchObject({ '8 Mon': 8.5, '9 Tue': 9 });
  expect((await admin.call('attendance/timesheet', { month: '2027-05', search: 'khoa' })).rows).toEqual([]);
});
