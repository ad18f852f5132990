import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { drawnPortrait } from '../dev/pictures';
import { testServer } from './support/test-server';

// Installed phones and other companies' programs send these inputs and no others, and read these names.
const server = await testServer();

const once = (input) => ({ clientId: randomUUID(), ...input });
const first = async (person, name, input) => (await person.call(name, input)).rows[0];

test('stock and sales', async () => {
  server.clock.set('2027-03-10T03:00:00Z');
  const { admin } = await server.company();
  const { warehouseId } = await first(admin, 'locations/list');
  const shelf = await admin.call('locations/save', { warehouseId, code: 'B2' });
  const { id: itemId } = await admin.call('items/save', {
    sku: 'CF',
    name: 'Cà phê',
    unit: 'kg',
    price: 500_000,
    vatRate: null,
  });
  const move = async (input) => (await admin.call('stock/move', once({ itemId, ...input }))).onHand;

  expect([
    await move({ type: 'receipt', qty: '12', unitCost: '1000' }),
    await move({ type: 'transfer', qty: '2', toLocationId: shelf.id }),
    await move({ type: 'count_adjust', countedQty: '9' }),
    await move({ type: 'issue', qty: '1' }),
  ]).toEqual(['12', '12', '11', '10']);

  const policy = await admin.call('discountPolicies/save', {
    name: 'Tết',
    percent: '5',
    minOrderAmount: 1_000_000,
    validFrom: '2027-01-01',
    validTo: '2027-03-31',
  });
  const { id: customerId } = await admin.call('customers/save', {
    name: 'Quán Mộc',
    contacts: [{ name: 'An', phone: '0900', role: 'Chủ' }],
  });
  const { id, ...order } = await admin.call(
    'orders/submit',
    once({ customerId, policyId: policy.id, lines: [{ itemId, qty: '4' }] }),
  );
  expect(order).toMatchObject({ subtotal: 2_000_000, discount: 100_000, total: 1_900_000, status: 'submitted' });
  await admin.call('orders/confirm', { id });
  await admin.call('orders/deliver', once({ id }));

  const invoice = await first(admin, 'invoices/list', { kind: 'receivable' });
  expect(invoice).toMatchObject({ partyId: customerId, amount: 1_900_000, paidAmount: 0, status: 'approved' });
  expect(await admin.call('payments/record', once({ invoiceId: invoice.id, amount: 900_000 }))).toMatchObject({
    amount: 900_000,
  });
  expect(await admin.call('invoices/get', { id: invoice.id })).toMatchObject({
    paidAmount: 900_000,
    status: 'partial',
  });
  expect(await admin.call('finance/aging', { kind: 'receivable', asOf: '2027-03-10' })).toMatchObject({
    notDue: 1_000_000,
    days0to30: 0,
    days31to60: 0,
    days61to90: 0,
    over90: 0,
  });
});

test('requests, invoices and approvals', async () => {
  server.clock.set('2027-03-10T03:00:00Z');
  const { admin, hire, addCustomer } = await server.company();
  const accountant = await hire('accountant');
  const [supplier, customer] = [await admin.call('suppliers/save', { name: 'Ea Kao' }), await addCustomer()];
  const dates = { date: '2027-02-01', dueDate: '2027-03-01' };
  const submitted = [];
  for (const [name, input] of [
    ['requests/submit', { type: 'spend', amount: 100, category: 'other' }],
    ['requests/submit', { type: 'leave', from: '2027-03-15', to: '2027-03-16', leaveType: 'annual' }],
    ['requests/submit', { type: 'overtime', date: '2027-03-11', hours: '2' }],
    ['requests/submit', { type: 'expense', amount: 20, trip: 'Huế' }],
    [
      'invoices/submit',
      { kind: 'payable', partyId: supplier.id, number: '7', ...dates, amount: 3300, vat: 300, category: 'other' },
    ],
    ['invoices/submit', { kind: 'receivable', partyId: customer.id, number: '8', ...dates, amount: 40_000 }],
  ]) {
    submitted.push((await accountant.call(name, once(input))).approvalId);
  }

  expect((await admin.call('approvals/listPending')).rows).toMatchObject(
    submitted.map(() => ({ status: 'pending', requesterId: accountant.id, canDecide: true })),
  );
  for (const id of submitted)
    expect(await admin.call('approvals/decide', { id, decision: 'approved' })).toMatchObject({
      status: 'approved',
      approverId: admin.id,
    });
  expect(await admin.call('finance/profitAndLoss', { from: '2027-01-01', to: '2027-12-31' })).toMatchObject({
    revenue: 40_000,
    cogs: 0,
    grossProfit: 40_000,
    opex: 3120,
    netProfit: 36_880,
  });
});

test('production and attendance', async () => {
  const { admin, hire, addItem } = await server.company();
  const line = await admin.call('productionLines/save', { name: 'Rang', workshop: 'Xưởng 1' });
  const bom = await admin.call('boms/save', {
    productItemId: (await addItem()).id,
    lines: [{ itemId: (await addItem()).id, qtyPerUnit: '2', lossPct: '2' }],
  });
  const { id } = await admin.call('productionOrders/save', { lineId: line.id, bomId: bom.id, plannedQty: '100' });
  expect(await admin.call('productionOrders/record', once({ id, goodQty: '100', scrapQty: '5' }))).toMatchObject({
    scrapPct: '4.8',
    overLoss: true,
    status: 'in_progress',
  });
  expect(await first(admin, 'notifications/list')).toMatchObject({ kind: 'scrap', read: false });

  const site = await admin.call('sites/save', { name: 'Xưởng', lat: 10, lng: 106, radiusM: 200, method: 'either' });
  const worker = await hire('employee', { siteId: site.id });
  const photoOf = async (person, shirt) =>
    (await person.upload('face.jpg', await drawnPortrait('white', shirt), 'image/jpeg')).id;
  expect(
    await admin.call('users/enrollFace', { userId: worker.id, photoIds: [await photoOf(admin, 'red')], consent: true }),
  ).toMatchObject({ id: worker.id, faceRefPhotoId: expect.any(String) });
  expect(await admin.call('face/match', { photoId: await photoOf(admin, 'blue'), userId: worker.id })).toEqual({
    score: 0.7,
  });
  expect(
    await worker.call('attendance/clock', { kind: 'in', method: 'gps', lat: 10.004047, lng: 106, accuracyM: 10 }),
  ).toMatchObject({ result: 'rejected', distanceM: 450, message: '450 m from site' });
  expect(
    await worker.call('attendance/clock', { kind: 'in', method: 'face', photoId: await photoOf(worker, 'green') }),
  ).toMatchObject({ result: 'review' });
});
