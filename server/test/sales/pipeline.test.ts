import { expect, test } from 'vitest';
import { createStandInServer } from '../../dev/stand-in-server';
import { refusal, testServer } from '../support/test-server';
import { openShop } from './shop';

const server = await testServer();

test('the board counts and values each stage, and a card is moved by its owner or a manager', async () => {
  const { rep, head, storekeeper, hire, customer } = await openShop(server);
  const add = (value, more = {}) =>
    rep.call('opportunities/save', { customerId: customer.id, title: 'Quầy mới', value, ...more });
  const [{ id }] = [await add(100), await add(250)];
  const colleague = await hire('salesRep');
  expect(await refusal(colleague.call('opportunities/save', { id, stage: 'lost' }))).toMatchObject({ status: 403 });
  expect(await refusal(colleague.call('opportunities/save', { id, ownerId: colleague.id }))).toMatchObject({
    status: 403,
  });
  expect(await refusal(add(1, { stage: 'maybe' }))).toMatchObject({ status: 400 });
  expect(await refusal(head.call('opportunities/save', { id, ownerId: storekeeper.id }))).toMatchObject({
    status: 404,
  });

  await head.call('opportunities/save', { id, stage: 'won' });
  const { columns } = await colleague.call('opportunities/board');
  expect(columns.map(({ stage, count, value }) => [stage, count, value])).toEqual([
    ['lead', 1, 250],
    ['qualified', 0, 0],
    ['proposal', 0, 0],
    ['negotiation', 0, 0],
    ['won', 1, 100],
    ['lost', 0, 0],
  ]);
  expect(columns[4].cards).toMatchObject([{ id, ownerId: rep.id, value: 100 }]);
  for (const search of ['quay', 'moc']) expect((await rep.call('opportunities/list', { search })).rows).toHaveLength(2);
});

async function diary() {
  const { rep, customer } = await openShop(server);
  const at = (time) => `2027-03-10T${time}:00+07:00`;
  const { id } = await rep.call('appointments/save', {
    customerId: customer.id,
    title: 'Thử mẫu',
    startsAt: at('14:00'),
  });
  return {
    rep,
    change: (changes) => rep.call('appointments/save', { id, ...changes }),
    moveTo: (time) => rep.call('appointments/save', { id, startsAt: at(time) }),
    async remindersBy(time, running = server) {
      server.clock.set(at(time));
      running.clock.set(at(time));
      await running.jobs.runDue();
      return (await rep.call('notifications/list')).rows.filter((row) => row.kind === 'appointment').length;
    },
  };
}

test('a reminder goes out once, from whichever server process is running then', async () => {
  const { remindersBy, change } = await diary();
  expect(await remindersBy('13:29')).toBe(0);
  const restarted = await createStandInServer(server.databaseUrl, {});
  expect(await remindersBy('13:31', restarted)).toBe(1);
  await restarted.close();
  await change({ title: 'Thử mẫu mới' });
  expect(await remindersBy('13:45')).toBe(1);
});

test('a change of time moves the reminder', async () => {
  const { remindersBy, moveTo } = await diary();
  await moveTo('16:00');
  expect(await remindersBy('13:45')).toBe(0);
  expect(await remindersBy('15:35')).toBe(1);
  await moveTo('15:50');
  expect(await remindersBy('15:40')).toBe(1);
  await moveTo('18:00');
  expect(await remindersBy('17:35')).toBe(2);
});

test('a cancelled appointment reminds nobody, and the day is the company’s', async () => {
  const { rep, remindersBy, change } = await diary();
  await change({ status: 'cancelled' });
  expect(await remindersBy('13:45')).toBe(0);
  await change({ startsAt: '2027-03-10T23:30:00Z' });
  const on = async (day) => (await rep.call('appointments/list', { from: day, to: day })).rows.length;
  expect([await on('2027-03-10'), await on('2027-03-11')]).toEqual([0, 1]);
  expect((await rep.call('appointments/list')).rows).toHaveLength(1);
});
