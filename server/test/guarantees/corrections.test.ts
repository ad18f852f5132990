import { expect, test } from 'vitest';
import { openBooks } from '../finance/books';
import { warehouse } from '../inventory/warehouse';
import { race, refusal, testServer } from '../support/test-server';

const server = await testServer();
const at = (time) => `2027-06-01T${time}:00+07:00`;

async function countedAtNine(countedQty) {
  server.clock.set(at('07:00'));
  const company = await warehouse(server);
  const item = await company.addItem({ cost: '1000' });
  await company.receive(item, 50);
  server.clock.set(at('09:00'));
  const counted = await company.count(item, countedQty);
  server.clock.set(at('10:00'));
  return { ...company, item, counted };
}

test('a late receipt of which part has gone back cannot be reversed as well', async () => {
  const { admin, item, receive } = await countedAtNine(60);
  const { id, moves } = await receive(item, 10, { at: at('08:00') });
  await admin.call('vouchers/returnToSupplier', { id, lines: [{ moveId: moves[0].id, qty: '4' }] });
  expect((await refusal(admin.call('vouchers/reverse', { id }))).code).toBe('partly_returned');
});

test('a count that has absorbed a late issue cannot be reversed, which would bring the issued goods back', async () => {
  const { admin, item, counted, issue, stockOf } = await countedAtNine(45);
  const late = await issue(item, 5, { at: at('08:00') });
  expect((await refusal(admin.call('vouchers/reverse', { id: counted.id }))).code).toBe('count_relied_on');
  expect((await stockOf(item)).onHand).toBe(late.onHand);
});

test('a bill that takes a voucher’s id reverses its own entry', async () => {
  const { admin, addItem, receive, invoice, profit } = await openBooks(server);
  const { id } = await receive(await addItem(), 10, { unitCost: '1000' });
  await invoice('payable', 777, { id, category: 'rent' });
  await admin.call('invoices/reverse', { id, reason: 'Not ours' });
  expect((await profit()).opex).toBe(0);
});

test('a bill cannot take a payment’s id', async () => {
  const { admin, supplier, invoice } = await openBooks(server);
  const { id } = await admin.call('payments/recordCreditNote', { partyId: supplier.id, amount: 500 });
  expect((await refusal(invoice('payable', 777, { id }))).code).toBe('duplicate');
});

test('a production order that takes a sales order’s id holds none of its goods', async () => {
  const { admin, addItem, buy, sell } = await openBooks(server);
  const [beans, roast] = [await addItem({ price: 2000 }), await addItem()];
  await buy(beans, 10, 1000);
  const { orderId } = await sell(beans, 4);
  const line = await admin.call('productionLines/save', { name: 'Roaster', workshop: 'A' });
  const bom = await admin.call('boms/save', {
    productItemId: roast.id,
    lines: [{ itemId: beans.id, qtyPerUnit: '1' }],
  });
  await admin.call('productionOrders/save', { id: orderId, lineId: line.id, bomId: bom.id, plannedQty: '1' });
  expect((await admin.call('finance/booksAgree')).agree).toBe(true);
});

test('a deposit pays nothing during the days on which it stood refunded', async () => {
  const { admin, customer, invoice } = await openBooks(server);
  const terms = { partyId: customer.id, amount: 1000 };
  const { id } = await invoice('receivable', 1000, { date: '2027-03-01' });
  await admin.call('payments/record', { ...terms, date: '2027-03-02' });
  const refund = await admin.call('payments/refund', { ...terms, date: '2027-03-04' });
  await admin.call('payments/reverse', { id: refund.id, reason: 'Bounced' });
  await admin.call('invoices/useCredit', { id });
  const aging = (asOf) => admin.call('finance/aging', { kind: 'receivable', asOf });
  expect(await aging('2027-03-05')).toMatchObject({ total: 1000, credits: 0 });
  expect(await aging('2027-03-10')).toMatchObject({ total: 0, credits: 0 });
});

test('entries that race cannot take a balance past the money limit', async () => {
  const { admin } = await server.company();
  const open = () => admin.call('journal/postOpening', { account: 'bank', amount: 6e14 });
  expect(await race(Array.from({ length: 16 }, open))).toEqual({ ok: 1, over_limit: 15 });
});
