import { HOUR } from '@erp/domain/core/dates';
import { expect, test } from 'vitest';
import { drawnPhoto } from '../../dev/pictures';
import { inSession, memberCtx } from '../../src/kernel/scopes';
import { submitForApproval } from '../../src/modules/approvals/submit';
import { openLive } from '../support/live-client';
import { race, refusal, testServer } from '../support/test-server';

const server = await testServer();

const leave = { type: 'leave', from: '2027-06-10', to: '2027-06-10', leaveType: 'annual' };
const spend = (amount, more = {}) => ({ type: 'spend', amount, category: 'other', ...more });
const ask = async (person, request) => (await person.call('requests/submit', request)).approvalId;
const approve = (person, id) => person.call('approvals/decide', { id, decision: 'approved' });
const pending = async (person, input) => (await person.call('approvals/listPending', input)).rows;
const inbox = async (person) => (await person.call('notifications/list')).rows;
const expenses = async (admin) =>
  (await admin.call('finance/profitAndLoss', { from: '2020-01-01', to: '2099-12-31' })).opex;

test('check 6: 60,000,000 goes past a limit of 50,000,000 to the executive', async () => {
  const { admin, hire } = await server.company();
  const [worker, chief, executive] = [await hire('employee'), await hire('chiefAccountant'), await hire('executive')];
  const id = await ask(worker, spend(60_000_000));

  expect(await pending(chief)).toMatchObject([
    { id, canDecide: false, escalated: true, routedTo: [{ id: executive.id }] },
  ]);
  expect(await pending(executive)).toMatchObject([{ id, canDecide: true, amount: 60_000_000 }]);
  expect([await inbox(chief), await inbox(executive)]).toMatchObject([[], [{ refType: 'approval', refId: id }]]);
  expect(await chief.call('approvals/count')).toEqual({ count: 0, urgent: 0 });
  expect(await refusal(approve(chief, id))).toMatchObject({ status: 403, message: expect.stringContaining('limit') });

  expect(await approve(executive, id)).toMatchObject({
    status: 'approved',
    approverId: executive.id,
    canDecide: false,
  });
  expect(await expenses(admin)).toBe(60_000_000);
  expect((await worker.call('requests/list')).rows).toMatchObject([{ status: 'approved' }]);
  expect(await inbox(worker)).toMatchObject([
    { kind: 'decision', title: 'Approved: Spend request', refType: 'request' },
  ]);
  for (const [person, count] of [
    [executive, 1],
    [chief, 1],
    [worker, 0],
  ])
    expect((await person.call('approvals/listDecided')).rows).toHaveLength(count);
});

test('check 7: the second of two approvers is told "Already decided"', async () => {
  const { hire } = await server.company();
  const [first, second] = [await hire('foreman'), await hire('salesHead')];
  const id = await ask(await hire('employee'), leave);
  await approve(first, id);
  expect(await refusal(approve(second, id))).toMatchObject({ status: 409, message: 'Already decided' });
  await expect(server.sql(`update approvals set reason = 'x' where id = $1`, [id])).rejects.toThrow('append-only');
});

test('20 approvers at once give one decision, one posting and one notice', async () => {
  const { admin, hire } = await server.company();
  const worker = await hire('employee');
  const approvers = await Promise.all(Array.from({ length: 20 }, () => hire('chiefAccountant')));
  const id = await ask(worker, spend(1_000_000));
  expect(await race(approvers.map((person) => approve(person, id)))).toEqual({ ok: 1, already_decided: 19 });
  expect(await expenses(admin)).toBe(1_000_000);
  expect(await inbox(worker)).toHaveLength(1);
});

test('of a cancellation and a decision at once, one wins and the request agrees with it', async () => {
  const { admin, hire } = await server.company();
  const worker = await hire('employee');
  for (let round = 0; round < 5; round += 1) {
    const { id, approvalId } = await worker.call('requests/submit', spend(1000));
    expect((await race([worker.call('requests/cancel', { id }), approve(admin, approvalId)])).ok).toBe(1);
    const { status } = await admin.call('approvals/get', { id: approvalId });
    expect(await worker.call('requests/get', { id })).toMatchObject({ status });
  }
});

test('rejecting takes a reason, which the requester reads, and posts nothing', async () => {
  const { admin, hire } = await server.company();
  const worker = await hire('employee');
  const id = await ask(worker, spend(1000));
  const reject = (reason) => admin.call('approvals/decide', { id, decision: 'rejected', reason });
  for (const reason of [undefined, '  '])
    expect(await refusal(reject(reason))).toMatchObject({ status: 400, details: { field: 'reason' } });

  await reject('No quote');
  expect((await inbox(worker))[0].body).toContain('No quote');
  expect((await worker.call('approvals/get', { id })).history).toMatchObject([
    { status: 'pending', byName: 'employee' },
    { status: 'rejected', byName: 'Admin', reason: 'No quote' },
  ]);
  expect(await expenses(admin)).toBe(0);
});

test('with nobody eligible it stays pending and says so, until a limit is raised', async () => {
  const { admin, hire } = await server.company();
  const chief = await hire('chiefAccountant');
  const queue = (await openLive(server.address, chief)).subscribe('approvals/listPending');
  const id = await ask(admin, spend(80_000_000));

  expect(await admin.call('approvals/get', { id })).toMatchObject({
    status: 'pending',
    routedTo: [],
    canDecide: false,
  });
  expect((await inbox(admin))[0].title).toContain('No approver');
  expect(await refusal(approve(admin, id))).toMatchObject({
    status: 403,
    message: expect.stringContaining('your own'),
  });
  expect(await pending(chief)).toEqual([]);

  await admin.call('roles/save', { id: chief.roleId, approvalLimit: 80_000_000 });
  await expect.poll(() => queue()?.data.rows).toMatchObject([{ id, canDecide: true }]);
});

test('a request and its photo are seen by those concerned, and nobody else', async () => {
  const { hire } = await server.company();
  const manager = await hire('foreman');
  const worker = await hire('employee', { managerId: manager.id });
  const photo = await worker.upload('receipt.jpg', await drawnPhoto());
  const claim = { type: 'expense', amount: 500_000, trip: 'Huế', photoIds: [photo.id] };
  const { id, approvalId } = await worker.call('requests/submit', claim);
  const reads = [
    ['requests/get', id],
    ['approvals/get', approvalId],
    ['files/download', photo.id],
  ];
  const answers = (person) =>
    Promise.all(reads.map(async ([name, id]) => (await person.post(name, { id })).statusCode));

  for (const person of [worker, manager, await hire('chiefAccountant')])
    expect(await answers(person)).toEqual([200, 200, 200]);
  const peer = await hire('salesHead');
  for (const person of [peer, await hire('employee'), (await server.company()).admin])
    expect(await answers(person)).toEqual([404, 404, 404]);
  expect(await refusal(approve(peer, approvalId))).toMatchObject({ status: 403 });
  expect(await refusal(manager.call('requests/cancel', { id }))).toMatchObject({ status: 403 });

  expect(await refusal(worker.call('requests/submit', claim))).toMatchObject({ code: 'file_used' });
  expect(await refusal(peer.call('requests/submit', claim))).toMatchObject({ status: 404 });
  const { id: documentId } = await worker.upload('a.pdf', Buffer.from('%PDF'));
  expect(await refusal(worker.call('requests/submit', { ...claim, photoIds: [documentId] }))).toMatchObject({
    code: 'not_an_image',
  });
});

test('a hidden amount is in no list, detail, notice, reply or receipt', async () => {
  const { hire } = await server.company();
  const fieldRules = ['amount', 'note'].map((field) => ({ entity: 'SpendRequest', field, access: 'hidden' }));
  const blind = await hire({ approves: ['spend'], approvalLimit: null, fieldRules });
  const worker = await hire('employee');
  const photo = await worker.upload('quote.jpg', await drawnPhoto());
  const request = await worker.call('requests/submit', spend(7_654_321, { note: 'Secret', photoIds: [photo.id] }));

  const seen = JSON.stringify([
    await pending(blind),
    await inbox(blind),
    await blind.call('requests/get', { id: request.id }),
    await blind.call('approvals/get', { id: request.approvalId }),
    await approve(blind, request.approvalId),
  ]);
  expect(seen).toContain(request.number);
  expect(seen).not.toMatch(/7.?654.?321|Secret/);
  expect((await blind.post('files/download', { id: photo.id })).statusCode).toBe(404);
});

test('the queue is filtered by type and paged, with the caller’s own and the urgent first', async () => {
  const { admin, hire } = await server.company();
  await hire('foreman');
  const worker = await hire('employee');
  const ids = [await ask(worker, leave), await ask(worker, spend(1)), await ask(worker, spend(2, { urgent: true }))];

  const first = await admin.call('approvals/listPending', { limit: 2 });
  const rest = await pending(admin, { cursor: first.nextCursor });
  expect([...first.rows, ...rest].map((row) => row.id)).toEqual([ids[2], ids[1], ids[0]]);
  expect(await pending(admin, { type: 'leave' })).toMatchObject([{ id: ids[0] }]);
  expect(await admin.call('approvals/count')).toEqual({ count: 3, urgent: 1 });
});

test('a request that still waits after 24 hours is announced once more', async () => {
  const { admin, hire } = await server.company();
  const worker = await hire('employee');
  const id = await ask(worker, spend(1));
  await approve(admin, await ask(worker, spend(2)));
  for (const [hours, count] of [
    [23, 2],
    [2, 3],
    [48, 3],
  ]) {
    server.clock.advance(hours * HOUR);
    await server.jobs.runDue();
    expect(await inbox(admin)).toHaveLength(count);
  }
  expect((await inbox(admin))[0]).toMatchObject({ refId: id, title: expect.stringContaining('Still waiting') });
});

test('a record cannot be submitted under the id of another kind of record', async () => {
  const { admin, hire } = await server.company();
  const { refId } = await approve(admin, await ask(await hire('employee'), leave));
  const submitting = inSession(server.services, { sessionId: admin.sessionId, language: 'en' }, 'write', (session) =>
    submitForApproval(memberCtx(session), { subject: 'budget', refId, title: 'Rent', amount: 1 }),
  );
  await expect(submitting).rejects.toThrow('Another record has this id');
});
