import { expect, test } from 'vitest';
import { refusal, testServer } from '../support/test-server';
import { openShop } from './shop';

const server = await testServer();

test('checks 4 and 5: a policy applies from its minimum, and not below it', async () => {
  const { addItem, policy, submit } = await openShop(server);
  const item = await addItem({ price: 100_000 });
  const policyId = (await policy()).id;
  expect(await submit([[item, 20]], { policyId })).toMatchObject({
    subtotal: 2_000_000,
    discount: 100_000,
    total: 1_900_000,
  });
  expect(await submit([[item, 9]], { policyId })).toMatchObject({ subtotal: 900_000, discount: 0, total: 900_000 });
  expect(await submit([[item, 10]], { policyId })).toMatchObject({ discount: 50_000 });
});

test('a line, the discount and each VAT rate are rounded once', async () => {
  const { addItem, policy, submit } = await openShop(server);
  const loose = await addItem({ price: 12_345 });
  expect(await submit([[loose, 2.5]])).toMatchObject({ total: 30_863 });
  expect(
    await submit([[loose, 2.5]], { policyId: (await policy({ percent: '100', minOrderAmount: 0 })).id }),
  ).toMatchObject({ total: 0, grandTotal: 0 });

  const lines = await Promise.all(
    ['10', '10', '5'].map(async (vatRate) => [await addItem({ price: 333_350, vatRate }), 1]),
  );
  expect(await submit(lines, { policyId: (await policy()).id })).toMatchObject({
    discount: 50_003,
    total: 950_047,
    vat: 63_336 + 15_834,
  });
});

test('a policy ends at the company’s midnight, and an order quoted before it is saved and flagged', async () => {
  const { addItem, policy, submit, head } = await openShop(server);
  const lines = [[await addItem({ price: 2_000_000 }), 1]];
  const quote = { policyId: (await policy()).id, quotedTotal: 1_900_000 };
  server.clock.set('2027-03-31T23:59:00+07:00');
  expect(await submit(lines, quote)).toMatchObject({ total: 1_900_000, flagged: false });
  server.clock.set('2027-04-01T06:30:00+07:00');
  expect(await submit(lines, quote)).toMatchObject({
    status: 'submitted',
    total: 2_000_000,
    quotedTotal: 1_900_000,
    flagged: true,
  });
  expect((await head.call('notifications/list')).rows).toMatchObject([{ kind: 'order' }, { kind: 'order' }]);
});

test('a bad order is refused and saves nothing', async () => {
  const { admin, head, addItem, submit, customer } = await openShop(server);
  const [item, archived] = [await addItem({ price: 10 }), await addItem({ archived: true })];
  expect(await refusal(submit([]))).toMatchObject({
    status: 400,
    message: expect.stringContaining('at least one item'),
  });
  expect(await refusal(submit([[item, 0]]))).toMatchObject({ status: 400 });
  expect(
    await refusal(
      submit([
        [item, 1],
        [archived, 1],
      ]),
    ),
  ).toMatchObject({ code: 'archived' });
  expect(await refusal(submit([[item, 1, { unitPrice: 9 }]]))).toMatchObject({ status: 403 });
  expect(await refusal(submit([[item, 1]], { policyId: item.id }))).toMatchObject({ status: 404 });
  expect((await admin.call('orders/list')).rows).toEqual([]);

  const lines = [{ itemId: item.id, qty: '1', unitPrice: 9 }];
  expect(await head.call('orders/submit', { customerId: customer.id, lines })).toMatchObject({ total: 9 });
});

test('policies are a manager’s, run forward, and give nothing once archived', async () => {
  const { rep, head, addItem, policy, submit } = await openShop(server);
  const { id } = await policy();
  expect(await refusal(rep.call('discountPolicies/save', { id, percent: '50' }))).toMatchObject({ status: 403 });
  expect(await refusal(head.call('discountPolicies/save', { id, validTo: '2027-02-28' }))).toMatchObject({
    code: 'ends_before_start',
  });
  expect(await refusal(policy({ percent: '101' }))).toMatchObject({ status: 400 });
  await head.call('discountPolicies/save', { id, archived: true });
  expect((await rep.call('discountPolicies/list')).rows).toEqual([]);
  expect(await submit([[await addItem({ price: 2_000_000 }), 1]], { policyId: id })).toMatchObject({ discount: 0 });
});

test('a role that may not see prices orders quantities, and sees the figure nowhere', async () => {
  const { hire, stocked, customer, deliver } = await openShop(server);
  const blind = await hire({
    modules: ['sales'],
    manages: ['sales'],
    fieldRules: [{ entity: 'Item', field: 'price', access: 'hidden' }],
  });
  const item = await stocked({ price: 7_654_321, vatRate: null }, 5);
  const order = await blind.call('orders/submit', { customerId: customer.id, lines: [{ itemId: item.id, qty: '1' }] });
  await blind.call('orders/confirm', order);
  const { shipments } = await deliver(order);
  const march = { from: '2027-03-01', to: '2027-03-31' };
  const answers = await Promise.all([
    blind.call('orders/get', order),
    blind.call('orders/list'),
    blind.call('shipments/get', shipments[0]),
    blind.call('shipments/list', march),
    blind.call('sales/totals', march),
    blind.call('customers/history', { customerId: customer.id }),
    blind.call('finance/debt', { partyId: customer.id }),
  ]);
  expect(JSON.stringify([order, answers])).not.toContain('7654321');
  expect(await refusal(blind.call('sales/report', { ...march, by: 'item' }))).toMatchObject({ status: 403 });
});
