import { expect, test } from 'vitest';
import { race, refusal, testServer } from '../support/test-server';
import { workshop } from './workshop';

const server = await testServer();

test('a stop needs a reason and alerts once, however many report it', async () => {
  const { foreman, line, hire, alerts } = await workshop(server);
  const executive = await hire('executive');
  const stop = (reason) => foreman.call('productionLines/setStatus', { id: line.id, status: 'stopped', reason });
  expect(await refusal(stop())).toMatchObject({ status: 400, details: { field: 'reason' } });
  await stop('Hỏng máy');
  expect(await race(['a', 'b', 'c'].map(stop))).toEqual({ ok: 3 });
  expect(await alerts(executive)).toMatchObject([
    { kind: 'production', title: 'Line stopped: Máy rang 1', body: 'Xưởng rang: Breakdown' },
  ]);
  expect(await executive.call('productionLines/stoppedCount')).toEqual({ stopped: 1, total: 1 });
  expect((await refusal(foreman.call('productionLines/save', { id: line.id, archived: true }))).code).toBe(
    'line_in_use',
  );
  expect((await refusal((await hire('storekeeper')).call('productionLines/list'))).status).toBe(403);
});

test('downtime is cut at the period’s edges, takes the time of a change made offline, and runs until now', async () => {
  const local = (time) => `2026-06-${time}:00+07:00`;
  server.clock.set(local('01T08:00'));
  const { foreman, line } = await workshop(server);
  server.clock.set(local('02T10:00'));
  const set = (time, status, reason) =>
    foreman.call('productionLines/setStatus', { id: line.id, status, reason, at: local(time) });
  await set('01T23:00', 'stopped', 'Breakdown');
  await set('02T00:30', 'idle');
  await set('02T06:00', 'stopped', 'Hỏng máy');
  await set('02T06:15', 'running');
  await set('02T09:40', 'maintenance', 'New belt');
  expect((await refusal(set('02T07:00', 'idle'))).code).toBe('status_overtaken');

  const on = async (date) => (await foreman.call('productionLines/downtime', { from: date, to: date })).rows;
  expect(await on('2026-06-01')).toMatchObject([{ lineName: 'Máy rang 1', reason: 'Breakdown', minutes: 60 }]);
  expect(await on('2026-06-02')).toMatchObject([
    { reason: 'Breakdown', times: 2, minutes: 45 },
    { reason: 'New belt', minutes: 20 },
  ]);
  expect(await on('2026-06-03')).toEqual([]);
  expect((await foreman.call('productionLines/history', { lineId: line.id })).rows).toHaveLength(5);
});

test('the board shows the progress of the order in hand', async () => {
  const { foreman, addItem, addBom, plan, record } = await workshop(server);
  const order = await plan(await addBom(await addItem(), [[await addItem()]]), 80);
  const shown = async () => (await foreman.call('productionLines/list')).rows[0].order;
  expect(await shown()).toBeNull();
  await record(order, '12.5');
  expect(await shown()).toMatchObject({ number: order.number, goodQty: '12.5', plannedQty: '80' });
});
