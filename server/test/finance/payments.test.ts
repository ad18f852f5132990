import { expect, test } from 'vitest';
import { race, refusal, testServer } from '../support/test-server';
import { MARCH, openBooks } from './books';

const server = await testServer();

test('payments never exceed an invoice, even at once', async () => {
  const { invoice, pay, reread } = await openBooks(server);
  const owed = await invoice('receivable', 1_000_000);
  expect(await refusal(pay(owed, 1_000_001))).toMatchObject({
    status: 409,
    message: expect.stringContaining('1,000,000'),
  });
  expect(await race(Array.from({ length: 8 }, () => pay(owed, 300_000)))).toEqual({ ok: 3, overpayment: 5 });
  expect(await reread(owed)).toMatchObject({ status: 'partial', paidAmount: 900_000 });
  expect(await pay(owed, 100_000)).toMatchObject({ invoiceId: owed.id, amount: 100_000, unused: 0, direction: 'in' });
  expect(await reread(owed)).toMatchObject({ status: 'paid' });
});

test('one payment covers several invoices, and the rest is a deposit to use or refund', async () => {
  const books = await openBooks(server);
  const { accountant, invoice } = books;
  const partyId = books.customer.id;
  const allocations = [await invoice('receivable', 300), await invoice('receivable', 200)].map(({ id, amount }) => ({
    invoiceId: id,
    amount,
  }));
  expect(await refusal(accountant.call('payments/record', { partyId, amount: 499, allocations }))).toMatchObject({
    code: 'over_allocated',
  });
  expect(
    await refusal(accountant.call('payments/record', { partyId: books.supplier.id, amount: 500, allocations })),
  ).toMatchObject({ code: 'other_party' });

  const payment = await accountant.call('payments/record', { partyId, amount: 1000, allocations });
  const later = await invoice('receivable', 150);
  expect(await accountant.call('finance/aging', { kind: 'receivable' })).toMatchObject({ total: 150, credits: 500 });
  expect(await accountant.call('invoices/useCredit', { id: later.id })).toMatchObject({ status: 'paid', credits: 350 });

  expect(await refusal(accountant.call('payments/refund', { partyId, amount: 351 }))).toMatchObject({
    code: 'over_refund',
  });
  const refund = await accountant.call('payments/refund', { partyId, amount: 350 });
  expect(await accountant.call('finance/flows', MARCH)).toMatchObject({ cashIn: 1000, cashOut: 350 });
  await books.expectAgreement();

  const reverse = ({ id }) => accountant.call('payments/reverse', { id, reason: 'Nhầm' });
  expect(await refusal(reverse(payment))).toMatchObject({ code: 'refunded' });
  await reverse(refund);
  expect(await race([reverse(payment), reverse(payment)])).toEqual({ ok: 1, already_reversed: 1 });
  expect(await accountant.call('finance/debt', { partyId })).toMatchObject({ unpaid: 650, credits: 0 });
  expect(await accountant.call('finance/flows', MARCH)).toMatchObject({ cashIn: 0, cashOut: 0 });
  await books.expectAgreement();
});

test('aging counts days past due on what was unpaid at the date', async () => {
  const { admin, invoice, pay } = await openBooks(server);
  const invoices = [];
  for (const due of ['07-01', '06-30', '05-31', '05-30', '05-01', '04-30', '04-01', '03-31'])
    invoices.push(await invoice('receivable', 1_000_000, { dueDate: `2027-${due}` }));
  const buckets = {
    notDue: 1_000_000,
    days0to30: 2_000_000,
    days31to60: 2_000_000,
    days61to90: 2_000_000,
    over90: 1_000_000,
  };
  const agingAt = (asOf) => admin.call('finance/aging', { kind: 'receivable', asOf });
  expect(await agingAt('2027-06-30')).toMatchObject(buckets);

  await pay(invoices[7], 1_000_000, { date: '2027-07-02' });
  expect(await agingAt('2027-06-30')).toMatchObject(buckets);
  expect(await agingAt('2027-07-02')).toMatchObject({ total: 7_000_000 });
  expect(await agingAt('2027-03-09')).toMatchObject({ total: 0 });
  for (const [bucket, figure] of Object.entries(buckets)) {
    const { rows } = await admin.call('invoices/list', { kind: 'receivable', unpaidAt: '2027-06-30', bucket });
    expect(
      rows.reduce((sum, row) => sum + row.unpaid, 0),
      bucket,
    ).toBe(figure);
  }
});

test('a reversal leaves earlier agings as they were, and a back-dated payment cannot overpay them', async () => {
  const { admin, invoice, pay } = await openBooks(server);
  const owed = await invoice('receivable', 1000);
  const bounced = await pay(owed, 1000);
  server.clock.set('2027-03-20T03:00:00Z');
  await admin.call('payments/reverse', { id: bounced.id, reason: 'Séc bị trả' });
  const agingAt = (asOf) => admin.call('finance/aging', { kind: 'receivable', asOf });
  expect(await agingAt('2027-03-15')).toMatchObject({ total: 0, credits: 0 });
  expect(await agingAt('2027-03-20')).toMatchObject({ total: 1000, credits: 0 });

  await pay(owed, 1000, { date: '2027-03-12' });
  expect(await agingAt('2027-03-15')).toMatchObject({ total: 0, credits: 1000 });
  expect(await agingAt('2027-03-20')).toMatchObject({ total: 0, credits: 0 });
});

test('an approved request is paid once, and a reversed payment is owed again', async () => {
  const { accountant, spend } = await openBooks(server);
  const { id } = await spend(1000);
  const payOut = () => accountant.call('staffDebts/pay', { id, amount: 1000 });
  expect(await race([payOut(), payOut()])).toEqual({ ok: 1, overpayment: 1 });
  expect((await accountant.call('staffDebts/list', { unpaid: true })).rows).toEqual([]);
  const [payment] = (await accountant.call('payments/list', { requestId: id })).rows;
  await accountant.call('payments/reverse', { id: payment.id, reason: 'Nhầm' });
  expect((await accountant.call('staffDebts/list', { unpaid: true })).rows).toMatchObject([{ unpaid: 1000 }]);
});

test('money moves only through cash and bank accounts', async () => {
  const { accountant, admin, invoice, pay } = await openBooks(server);
  expect(await refusal(pay(await invoice('receivable', 10), 10, { account: 'revenue' }))).toMatchObject({
    status: 404,
  });
  const move = (toAccount) => accountant.call('payments/transfer', { account: 'bank', toAccount, amount: 10 });
  expect(await refusal(move('bank'))).toMatchObject({ code: 'same_account' });
  const second = await admin.call('accounts/save', { code: '1122', name: 'ACB' });
  expect(await move(second.key)).toMatchObject({ toAccountName: 'ACB', direction: null });
});

test('thousands of billions stay exact', async () => {
  const { admin, invoice, pay, profit } = await openBooks(server);
  await pay(await invoice('receivable', 499_999_999_999_999), 123_456_789_012_345);
  await invoice('receivable', 400_000_000_000_002);
  expect(await profit()).toMatchObject({ revenue: 900_000_000_000_001 });
  expect(await admin.call('finance/aging', { kind: 'receivable' })).toMatchObject({ total: 776_543_210_987_656 });
  expect(await refusal(invoice('receivable', 100_000_000_000_000))).toMatchObject({ code: 'over_limit' });
});
