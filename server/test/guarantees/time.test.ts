import { addDays } from '@erp/domain/core/dates';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { warehouse } from '../inventory/warehouse';
import { refusal, testServer } from '../support/test-server';

const server = await testServer();
const setClock = (date, time) => server.clock.set(`${date}T${time}:00+07:00`);
const place = { lat: 12.6667, lng: 108.05 };

async function worker({ admin, hire }) {
  const site = await admin.call('sites/save', { name: 'Xưởng', ...place, radiusM: 200, method: 'gps' });
  const person = await hire('employee', { siteId: site.id });
  const shifts = () =>
    server.sql('select date, minutes from shifts where user_id = $1 order by started_at', [person.id]);
  return { shifts, clock: (kind) => person.call('attendance/clock', { kind, method: 'gps', ...place, accuracyM: 5 }) };
}

describe.each([
  ['UTC', 0],
  ['Asia/Ho_Chi_Minh', -420],
  ['America/Los_Angeles', 480],
])('with the server and its database in %s', (zone, offset) => {
  beforeAll(() => {
    const enterZone = (client) => client.query(`set timezone = '${zone}'`);
    vi.stubEnv('TZ', zone);
    server.services.pool.on('acquire', enterZone);
    expect(new Date('2028-01-01').getTimezoneOffset()).toBe(offset);
    return () => [vi.unstubAllEnvs(), server.services.pool.off('acquire', enterZone)];
  });

  test.each([
    ['2027-12-31', '2028-01-01'],
    ['2028-02-28', '2028-02-29'],
    ['2028-02-29', '2028-03-01'],
  ])('%s turns into %s at the company’s midnight, and not at 07:00', async (eve, day) => {
    setClock(eve, '23:58');
    const company = await warehouse(server);
    const { admin, addItem, addCustomer, receive, stockOf } = company;
    const { clock, shifts } = await worker(company);
    const item = await addItem({ tracking: 'lot', price: 1000, cost: '600', vatRate: null });
    const customer = await addCustomer({ paymentTermsDays: 1 });
    const policy = await admin.call('discountPolicies/save', {
      name: 'Last day',
      percent: '10',
      minOrderAmount: 0,
      validFrom: eve,
      validTo: eve,
    });
    await receive(item, 10, { lotNo: 'OLD', expiry: eve });
    await receive(item, 10, { lotNo: 'NEW', expiry: day });
    async function sellOne() {
      const { id, total } = await admin.call('orders/submit', {
        customerId: customer.id,
        policyId: policy.id,
        lines: [{ itemId: item.id, qty: '1' }],
      });
      await admin.call('orders/confirm', { id });
      await admin.call('orders/deliver', { id });
      return [total, (await stockOf(item)).available];
    }

    setClock(eve, '23:59');
    await clock('in');
    expect(await sellOne()).toEqual([900, '19']);
    expect((await refusal(admin.call('lockDates/set', { lockDate: eve }))).code).toBe('period_not_over');
    setClock(day, '00:00');
    expect(await sellOne()).toEqual([1000, '9']);
    await admin.call('lockDates/set', { lockDate: eve });
    setClock(day, '06:59');
    expect(await sellOne()).toEqual([1000, '8']);
    setClock(day, '07:00');
    await clock('out');
    expect(await sellOne()).toEqual([1000, '7']);

    const profitOn = (date) => admin.call('finance/profitAndLoss', { from: date, to: date });
    expect(await profitOn(eve)).toMatchObject({ revenue: 900, cogs: 600 });
    expect(await profitOn(day)).toMatchObject({ revenue: 3000, cogs: 1800 });
    expect(await admin.call('finance/aging', { kind: 'receivable' })).toMatchObject({ days0to30: 900, notDue: 3000 });
    expect((await stockOf(item)).lots.map(({ expiry }) => expiry).sort()).toEqual([eve, day]);
    expect(await shifts()).toEqual([{ date: eve, minutes: expect.closeTo(421, -1) }]);
  });

  test('the expiry alert waits for 07:00 in the company’s zone', async () => {
    setClock('2028-02-29', '05:58');
    const { addItem, receive, alerts } = await warehouse(server);
    await receive(await addItem({ tracking: 'lot' }), 1, { lotNo: 'A', expiry: addDays('2028-02-29', 1) });
    await server.jobs.runDue();
    expect(await alerts()).toEqual([]);
    setClock('2028-02-29', '07:00');
    await server.jobs.runDue();
    expect(await alerts()).toMatchObject([{ kind: 'expiry' }]);
  });
});

describe('a request that read the clock first, but got its turn second,', () => {
  test('is not dated before the move that it follows', async () => {
    setClock('2028-03-01', '00:00');
    const { admin, addItem, receive, sell } = await warehouse(server);
    const item = await addItem({ cost: '600', price: 1000 });
    await receive(item, 10);
    setClock('2028-02-29', '23:59');
    await sell(item, 4);
    const march = { from: '2028-03-01', to: '2028-03-31' };
    expect((await admin.call('vouchers/list')).rows.map(({ date }) => date)).toEqual([march.from, march.from]);
    expect(await admin.call('finance/profitAndLoss', march)).toMatchObject({ revenue: 4000, cogs: 2400 });
  });

  test('starts no shift before the last one ended', async () => {
    setClock('2028-02-29', '08:00');
    const { clock } = await worker(await server.company());
    await clock('in');
    setClock('2028-02-29', '17:00');
    const out = await clock('out');
    setClock('2028-02-29', '16:59');
    expect((await clock('in')).at).toBe(out.at);
  });
});
