import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@erp/domain/core/dates';
import { beforeEach, expect, test, vi } from 'vitest';
import { race, refusal, testServer } from '../support/test-server';
import { factory, gps, inbox, photoBy, selfie } from './support';

const server = await testServer();
beforeEach(() => void (server.faces.fixedScore = 0.7));

const download = async (person, id) => (await person.post('files/download', { id })).statusCode;
const isStored = (id) => [...server.files.stored.keys()].some((name) => name.includes(id));

test('check 8: a punch 450 m away is rejected with its distance, is kept, and does not count', async () => {
  const { worker } = await factory(server);
  expect(await gps(worker, 'in', 450)).toMatchObject({
    result: 'rejected',
    distanceM: 450,
    message: '450 m from site',
  });
  expect((await worker.call('attendance/list')).rows).toMatchObject([{ result: 'rejected' }]);
  expect(await worker.call('attendance/today')).toMatchObject({ nextKind: 'in', shifts: [] });
});

test.each([
  [199.9, { accuracyM: 100 }, 'accepted', 'Clocked in'],
  [0, { accuracyM: 0 }, 'accepted', 'Clocked in'],
  [200.6, {}, 'rejected', '201 m from site'],
  [30, { accuracyM: 100.4 }, 'rejected', '30 m from site. GPS accuracy is too poor'],
  [30, { accuracyM: undefined }, 'rejected', 'accuracy'],
  [30, { mocked: true }, 'review', 'simulated'],
  [450, { mocked: true }, 'rejected', '450 m from site'],
])('at %f m with %j a punch is %s', async (metres, more, result, words) => {
  const { worker } = await factory(server);
  expect(await gps(worker, 'in', metres, more)).toMatchObject({ result, message: expect.stringContaining(words) });
});

test('impossible positions, the wrong method and a missing site are refused, and store nothing', async () => {
  const { admin, worker, siteId } = await factory(server, 'gps');
  for (const bad of [{ lat: 91 }, { lng: -181 }, { lat: undefined }, { accuracyM: -1 }, { lat: '12' }])
    expect(await refusal(gps(worker, 'in', 0, bad))).toMatchObject({ status: 400 });
  expect(await refusal(selfie(worker, 'in'))).toMatchObject({ code: 'wrong_method' });
  expect(await refusal(gps(admin, 'in'))).toMatchObject({ message: expect.stringContaining('Ask your administrator') });
  expect(await refusal(admin.call('users/save', { id: worker.id, siteId: randomUUID() }))).toMatchObject({
    status: 404,
  });
  expect(await refusal(worker.call('sites/save', { id: siteId, radiusM: 9000 }))).toMatchObject({ status: 403 });

  expect((await admin.call('sites/list')).rows).toMatchObject([{ id: siteId, staffCount: 2 }]);
  expect(await admin.call('sites/save', { id: siteId, archived: true })).toMatchObject({ radiusM: 200 });
  expect(await refusal(gps(worker, 'in'))).toMatchObject({ code: 'no_site' });
  expect((await worker.call('attendance/list')).rows).toEqual([]);
});

test('in and out alternate, also when they are sent at once', async () => {
  const { worker } = await factory(server);
  const five = (kind) => race([1, 2, 3, 4, 5].map(() => gps(worker, kind)));
  expect(await five('out')).toEqual({ not_in: 5 });
  expect(await five('in')).toEqual({ ok: 1, already_in: 4 });
  expect(await five('out')).toEqual({ ok: 1, not_in: 4 });
});

test('check 9: a score of 0.7 goes to review, and the manager is told and sees both photos', async () => {
  const { hire, manager, worker, enrol } = await factory(server);
  const outsider = await hire('salesHead');
  const { faceRefPhotoId } = await enrol();
  const { id, photoId, result } = await selfie(worker, 'in');
  expect(result).toBe('review');
  expect([await inbox(manager), await inbox(outsider)]).toMatchObject([[{ kind: 'attendance', refId: id }], []]);
  expect((await manager.call('attendance/listReviews')).rows).toMatchObject([{ id, userName: 'Khoa', score: 0.7 }]);
  for (const photo of [photoId, faceRefPhotoId])
    expect([await download(manager, photo), await download(outsider, photo)]).toEqual([200, 404]);

  const accept = (person) => person.call('attendance/review', { id, decision: 'accepted' });
  for (const person of [worker, outsider]) expect(await refusal(accept(person))).toMatchObject({ status: 403 });
  expect(await race([accept(manager), accept(manager)])).toEqual({ ok: 1, already_decided: 1 });
});

test.each([
  [0.8, 'accepted'],
  [0.7999, 'review'],
  [0.6, 'review'],
  [0.5999, 'rejected'],
])('a score of %f is %s', async (score, result) => {
  const { worker, enrol } = await factory(server);
  await enrol();
  server.faces.fixedScore = score;
  expect(await selfie(worker, 'in')).toMatchObject({ result });
});

test('a matcher that fails sends the punch to review with no score, and a photo with no face says so', async () => {
  const { worker, enrol } = await factory(server);
  await enrol();
  const describe = vi.spyOn(server.faces, 'describe');
  describe.mockResolvedValueOnce(undefined);
  expect(await selfie(worker, 'in')).toMatchObject({ result: 'rejected', message: expect.stringContaining('No face') });
  describe.mockRejectedValueOnce(new Error('down'));
  expect(await selfie(worker, 'in')).toMatchObject({ result: 'review', score: null });
});

test('a face punch takes an enrolled person’s own photo, of the last two minutes, once', async () => {
  const { admin, worker, enrol } = await factory(server);
  const punch = (photoId) => worker.call('attendance/clock', { kind: 'in', method: 'face', photoId });
  expect(await refusal(selfie(worker, 'in'))).toMatchObject({ status: 409, message: 'Face not enrolled' });

  await enrol();
  expect(await refusal(punch(undefined))).toMatchObject({ status: 400 });
  expect(await refusal(punch(await photoBy(admin)))).toMatchObject({ status: 404 });
  expect(await refusal(punch((await worker.upload('a.pdf', Buffer.from('%PDF'))).id))).toMatchObject({
    code: 'not_an_image',
  });
  const old = await photoBy(worker);
  server.clock.advance(2 * MINUTE + 1000);
  expect(await refusal(punch(old))).toMatchObject({ code: 'stale_photo' });

  server.faces.fixedScore = 0.1;
  const fresh = await photoBy(worker);
  expect(await race([punch(fresh), punch(fresh), punch(fresh)])).toEqual({ ok: 1, file_used: 2 });
});

test('enrolling takes an administrator and consent, and matching someone else an administrator', async () => {
  const { admin, manager, worker, enrol } = await factory(server);
  const enrolBy = async (person, consent) =>
    person.call('users/enrollFace', { userId: worker.id, photoIds: [await photoBy(person)], consent });
  expect(await refusal(enrolBy(admin, false))).toMatchObject({ status: 400, details: { field: 'consent' } });
  expect(await refusal(enrolBy(manager, true))).toMatchObject({ status: 403 });

  await enrol();
  expect((await worker.call('face/get', { id: worker.id })).enrolment).toMatchObject({ recordedByName: 'Admin' });
  const matchBy = async (person) => person.call('face/match', { userId: worker.id, photoId: await photoBy(person) });
  expect([await matchBy(worker), await matchBy(admin)]).toEqual([{ score: 0.7 }, { score: 0.7 }]);
  expect(await refusal(matchBy(manager))).toMatchObject({ status: 403 });
  expect(await refusal(manager.call('users/eraseFace', { userId: worker.id }))).toMatchObject({ status: 403 });
});

test.each([
  ['withdrawing consent', ({ worker }) => worker.call('users/eraseFace', { userId: worker.id })],
  ['leaving', ({ admin, worker }) => admin.call('users/save', { id: worker.id, active: false })],
])('%s erases the templates and every photo', async (_, erase) => {
  const setting = await factory(server);
  const { admin, worker, enrol } = setting;
  const photos = [(await enrol()).faceRefPhotoId, (await enrol()).faceRefPhotoId, (await selfie(worker, 'in')).photoId];
  await server.jobs.runDue();
  expect(photos.map(isStored)).toEqual([false, true, true]);

  await erase(setting);
  await server.jobs.runDue();
  expect(photos.map(isStored)).toEqual([false, false, false]);
  expect(await admin.call('face/get', { id: worker.id })).toEqual({ enrolment: null });
});

test('a position is not in the command log, and is erased when its person leaves', async () => {
  const { admin, worker } = await factory(server);
  const { id, lng } = await gps(worker, 'in', 0, { lng: 108.050123, clientId: 'once' });
  expect(lng).toBe(108.050123);
  expect(await gps(worker, 'in', 0, { lng, clientId: 'once' })).toMatchObject({ id });
  expect(JSON.stringify(await server.sql('select * from commands'))).not.toContain(String(lng));

  await admin.call('users/save', { id: worker.id, active: false });
  expect(await admin.call('attendance/get', { id })).toMatchObject({ lat: null, lng: null, result: 'accepted' });
});

test('a punch photo is erased after 90 days, and the enrolled one stays', async () => {
  const { worker, enrol } = await factory(server);
  const photos = [(await enrol()).faceRefPhotoId, (await selfie(worker, 'in')).photoId];
  for (const [days, kept] of [
    [89, [true, true]],
    [2, [true, false]],
  ]) {
    server.clock.advance(days * DAY);
    await server.jobs.runDue();
    expect(photos.map(isStored)).toEqual(kept);
  }
});

test('without a manager a review goes to those with the alert, else the administrators, and never to oneself', async () => {
  const { admin, hire, siteId, manager } = await factory(server);
  const own = await gps(manager, 'in', 0, { mocked: true });
  const other = await gps(await hire('employee', { siteId }), 'in', 0, { mocked: true });
  expect([await inbox(admin), await inbox(manager)]).toMatchObject([[{ refId: own.id }], [{ refId: other.id }]]);
  expect((await manager.call('attendance/listReviews')).rows).toMatchObject([{ id: other.id }]);
  expect(await refusal(manager.call('attendance/review', { id: own.id, decision: 'accepted' }))).toMatchObject({
    status: 403,
  });
});
