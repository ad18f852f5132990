import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createStandInServer } from '../../dev/stand-in-server';
import { openLive } from '../support/live-client';
import { testServer } from '../support/test-server';

const server = await testServer();

test('a change reaches subscribers on another server of the same database', async () => {
  const other = await createStandInServer(server.databaseUrl);
  onTestFinished(other.close);
  const { admin, addItem, receive } = await server.company();
  const item = await addItem();
  const live = await openLive(await other.http.listen({ host: '127.0.0.1', port: 0 }), admin);
  const stock = live.subscribe('stock/byItem', { itemId: item.id });
  await expect.poll(stock).toMatchObject({ data: { onHand: '0' } });
  await receive(item, 12);
  await expect.poll(stock).toMatchObject({ data: { onHand: '12' } });
});

test('an unchanged result is not sent again', async () => {
  const { admin, addItem, receive } = await server.company();
  const [watched, other] = [await addItem(), await addItem()];
  const live = await openLive(server.address, admin);
  const [first, second] = [watched, other].map(({ id }) => live.subscribe('items/get', { id }));
  await expect.poll(first).toBeDefined();
  await receive(other, 1);
  await expect.poll(second).toMatchObject({ data: { onHand: '1' } });
  expect(live.frames.filter((frame) => frame.data?.id === watched.id)).toHaveLength(1);
});

test('a new field rule, a lost module and deactivation all take effect on an open socket', async () => {
  const { admin, hire, addItem } = await server.company();
  const clerk = await hire({ modules: ['inventory'] });
  const { id } = await addItem({ price: 7_654_321 });
  const [live, adminLive] = [await openLive(server.address, clerk), await openLive(server.address, admin)];
  const [item, adminItem] = [live, adminLive].map((each) => each.subscribe('items/get', { id }));
  await expect.poll(item).toMatchObject({ data: { price: 7_654_321 } });

  await admin.call('roles/save', {
    id: clerk.roleId,
    fieldRules: [{ entity: 'Item', field: 'price', access: 'hidden' }],
  });
  await expect.poll(() => Object.keys(item().data)).not.toContain('price');
  await admin.call('items/save', { id, name: 'Trà', price: 1_234_567 });
  await expect.poll(adminItem).toMatchObject({ data: { price: 1_234_567 } });
  await expect.poll(item).toMatchObject({ data: { name: 'Trà' } });
  expect(JSON.stringify(live.frames)).not.toContain('1234567');

  await admin.call('roles/save', { id: clerk.roleId, modules: [] });
  await expect.poll(item).toMatchObject({ type: 'error', status: 403 });

  const closed = once(live.socket, 'close');
  await admin.call('users/save', { id: clerk.id, active: false });
  expect((await closed)[0]).toBe(4401);
});

test('a command cannot be subscribed to, and a broken frame is refused without ending the socket', async () => {
  const live = await openLive(server.address, (await server.company()).admin);
  live.socket.send('{');
  await expect.poll(live.subscribe('customers/save', { name: 'An' })).toMatchObject({ type: 'error', status: 404 });
  await expect.poll(live.subscribe('customers/list')).toMatchObject({ data: { rows: [] } });
  expect(live.frames).toContainEqual(expect.objectContaining({ type: 'error', status: 400 }));
});

test('a move runs again only the queries that show its item, or whose rows stock chooses', async () => {
  const { admin, addItem, receive } = await server.company();
  const [first, second] = [await addItem({ name: 'A' }), await addItem({ name: 'B' })];
  await receive(first, 1);
  const live = await openLive(server.address, admin);
  const byName = live.subscribe('items/list', { limit: 1 });
  const byStock = live.subscribe('items/list', { limit: 1, sort: 'onHand', descending: true });
  await receive(first, 1);
  for (const list of [byName, byStock]) await expect.poll(list).toMatchObject({ data: { rows: [{ onHand: '2' }] } });
  await receive(second, 5);
  await expect.poll(byStock).toMatchObject({ data: { rows: [{ id: second.id }] } });

  const run = vi.spyOn(server.pipeline, 'run');
  onTestFinished(() => run.mockRestore());
  await receive(second, 5);
  await expect.poll(byStock).toMatchObject({ data: { rows: [{ onHand: '10' }] } });
  expect(run.mock.calls.filter(([{ name, body }]) => name === 'items/list' && !body.sort)).toEqual([]);

  await admin.call('items/save', { id: second.id, name: '0' });
  await expect.poll(byName).toMatchObject({ data: { rows: [{ id: second.id, onHand: '10' }] } });
});

test('people of one role who show the same list share a run of it, and those of another do not', async () => {
  const { hire, addItem, receive } = await server.company();
  const item = await addItem({ price: 5000 });
  const priceless = await hire({
    modules: ['inventory'],
    fieldRules: [{ entity: 'Item', field: 'price', access: 'hidden' }],
  });
  const people = [await hire('salesRep'), await hire('salesRep'), priceless];
  const lists = [];
  for (const person of people) lists.push((await openLive(server.address, person)).subscribe('items/list'));
  async function receiveOne(onHand) {
    await receive(item, 1);
    for (const list of lists) await expect.poll(list).toMatchObject({ data: { rows: [{ onHand }] } });
  }
  // By then the news of the hiring, which makes each run alone, has passed.
  for (const onHand of ['1', '2']) await receiveOne(onHand);

  const { run } = server.pipeline;
  const numbering = vi.spyOn(server.pipeline, 'run').mockImplementation(async (request) => {
    const runNo = numbering.mock.calls.length;
    const answer = await run(request);
    return { ...answer, output: { ...answer.output, runNo } };
  });
  onTestFinished(() => numbering.mockRestore());
  await receiveOne('3');
  await expect.poll(() => new Set(lists.map((list) => list().data.runNo)).size).toBe(2);
  expect(lists.map((list) => list().data.rows[0].price)).toEqual([5000, 5000, undefined]);
});
