import { expect, test } from 'vitest';
import { race, refusal, testServer } from '../support/test-server';

const server = await testServer();

const askLeave = (person, from, to, more = {}) =>
  person.call('requests/submit', { type: 'leave', leaveType: 'annual', from, to, ...more });
const decide = (person, { approvalId }, decision = 'approved') =>
  person.call('approvals/decide', { id: approvalId, decision, reason: 'Because' });

async function consequences(person, { approvalId }) {
  const approval = await person.call('approvals/get', { id: approvalId });
  return approval.consequences.map(({ label, value, isWarning }) => `${label}: ${value}${isWarning ? '!' : ''}`);
}

test('10–14 June, with the Friday a holiday, is 2 days, and 1.5 with a half day on the 14th', async () => {
  const { admin, hire } = await server.company();
  await admin.call('calendar/save', { holidays: [{ name: 'Founding day', from: '2027-06-11', to: '2027-06-11' }] });
  const days = async (more) => (await askLeave(await hire('employee'), '2027-06-10', '2027-06-14', more)).days;
  expect([await days(), await days({ endsAtNoon: true })]).toEqual(['2', '1.5']);

  await admin.call('calendar/save', { workDays: [1, 2, 3, 4, 5, 6], morningOnlyDays: [6] });
  expect(await days()).toBe('2.5');
});

test('a morning off and an afternoon off make one day', async () => {
  const worker = await (await server.company()).hire('employee');
  await askLeave(worker, '2027-06-10', '2027-06-10', { endsAtNoon: true });
  await askLeave(worker, '2027-06-10', '2027-06-10', { startsAtNoon: true });
  const { annualLeave } = await worker.call('requests/balance', { date: '2027-06-01' });
  expect(annualLeave).toEqual({ allowed: '12', approved: '0', pending: '1' });
});

test('of overlapping requests at once one is saved, and its days are free again once it is not wanted', async () => {
  const { admin, hire } = await server.company();
  const worker = await hire('employee');
  const starts = ['2027-06-07', '2027-06-08', '2027-06-09', '2027-06-10'];
  expect(await race(starts.map((from) => askLeave(worker, from, '2027-06-10')))).toEqual({ ok: 1, leave_overlaps: 3 });
  const { rows } = await admin.call('approvals/listPending');
  expect(rows).toHaveLength(1);

  expect(await worker.call('requests/cancel', { id: rows[0].refId })).toMatchObject({ status: 'cancelled' });
  await decide(admin, await askLeave(worker, '2027-06-10', '2027-06-10'), 'rejected');
  const kept = await askLeave(worker, '2027-06-10', '2027-06-10');
  await decide(admin, kept);
  expect(await refusal(worker.call('requests/cancel', { id: kept.id }))).toMatchObject({ message: 'Already decided' });
});

test.each([
  ['a weekend', '2027-06-12', '2027-06-13', 409],
  ['a holiday that comes each year', '2030-09-02', '2030-09-02', 409],
  ['dates that run backwards', '2027-06-10', '2027-06-09', 400],
  ['more than a year', '2027-01-01', '2199-01-01', 400],
])('leave for %s is refused', async (_, from, to, status) => {
  const { admin } = await server.company();
  expect(await refusal(askLeave(admin, from, to))).toMatchObject({ status, details: { field: 'to' } });
});

test('the approver of leave sees the days left in each year, and who else is away', async () => {
  const { admin, hire } = await server.company();
  const [worker, colleague] = [await hire('employee'), await hire('employee', { fullName: 'Hoa' })];
  await decide(admin, await askLeave(worker, '2027-03-01', '2027-03-15'));
  await decide(admin, await askLeave(worker, '2027-07-01', '2027-07-02', { leaveType: 'sick' }));
  await decide(admin, await askLeave(colleague, '2027-12-31', '2027-12-31'));
  const request = await askLeave(worker, '2027-12-30', '2028-01-04');

  const own = ['Annual leave left in 2027: 1 day over!', 'Annual leave left in 2028: 10 of 12 days'];
  expect(await consequences(admin, request)).toEqual([...own, 'Who else is away: 1 person', 'Hoa: 31 Dec 2027']);
  expect(await consequences(worker, request)).toEqual(own);
});

test('the approver of overtime sees the month and the year against their caps', async () => {
  const { admin, hire } = await server.company();
  const worker = await hire('employee');
  const askOvertime = (date, hours) => worker.call('requests/submit', { type: 'overtime', date, hours });
  for (const date of ['2027-05-30', '2027-06-05', '2027-06-06', '2027-06-12'])
    await decide(admin, await askOvertime(date, '12'));

  expect((await consequences(admin, await askOvertime('2027-06-29', '4')))[0]).toBe(
    'Overtime in Jun 2027: 40 of 40 hours',
  );
  expect(await consequences(admin, await askOvertime('2027-06-30', '4.5'))).toEqual([
    'Overtime in Jun 2027: 40.5 of 40 hours, over the legal cap!',
    'Other pending requests: 4 hours',
    'Overtime in 2027: 52.5 of 200 hours',
  ]);
  for (const hours of ['0', '-1', '25', 'x'])
    expect(await refusal(askOvertime('2027-06-30', hours))).toMatchObject({ status: 400 });
});

test('only administrators and managers of hr change the calendar', async () => {
  const { hire } = await server.company();
  const change = async (role) => (await hire(role)).call('calendar/save', { annualLeaveDays: 14 });
  expect(await refusal(change('foreman'))).toMatchObject({ status: 403 });
  expect(await change('chiefAccountant')).toMatchObject({ annualLeaveDays: 14, overtimeMonthCap: 40 });
});
