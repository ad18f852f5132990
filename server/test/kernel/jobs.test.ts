import { HOUR, later, MINUTE } from '@erp/domain/core/dates';
import { expect, test } from 'vitest';
import { JobRunner } from '../../src/kernel/job-runner';
import { enqueue } from '../../src/kernel/jobs';
import { inCompany } from '../../src/kernel/scopes';
import { testServer } from '../support/test-server';

const server = await testServer();
const { companyId } = await server.company();

const add = (job, entry) => inCompany(server.services, companyId, (ctx) => enqueue(ctx, job, entry(ctx)));
const runTwiceAtOnce = (job) => Promise.all([1, 2].map(() => new JobRunner(server.services, [job]).runDue()));

test('a job runs once, when it is due, and one with the same key replaces it', async () => {
  const runs = [];
  const job = { name: 'remind', run: async (_, payload) => void runs.push(payload.hours) };
  for (const hours of [1, 3])
    await add(job, (ctx) => ({ key: 'visit', payload: { hours }, runAt: later(ctx.now, hours * HOUR) }));
  for (const expected of [[], [3], [3]]) {
    server.clock.advance(2 * HOUR);
    await runTwiceAtOnce(job);
    expect(runs).toEqual(expected);
  }
});

test('a job that fails is tried again later', async () => {
  let tries = 0;
  const job = { name: 'push', call: async () => (++tries < 2 ? Promise.reject(new Error('down')) : undefined) };
  await add(job, () => ({ payload: {} }));
  for (const expected of [1, 2, 2]) {
    await runTwiceAtOnce(job);
    expect(tries).toBe(expected);
    server.clock.advance(5 * MINUTE);
  }
  expect(server.faults.splice(0)).toHaveLength(1);
});

test('a recurring job schedules itself in each company', async () => {
  const runs = [];
  const job = { name: 'sweep', everyMinutes: 60, run: async (ctx) => void runs.push(ctx.company.id) };
  await runTwiceAtOnce(job);
  server.clock.advance(61 * MINUTE);
  await runTwiceAtOnce(job);
  expect(runs).toEqual([companyId, companyId]);
});
