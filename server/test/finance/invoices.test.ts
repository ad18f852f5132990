import { expect, test } from 'vitest';
import { race, refusal, testServer } from '../support/test-server';
import { openBooks } from './books';

const server = await testServer();

test('an invoice posts only when approved, and a rejected one returns to draft with the reason', async () => {
  const { admin, accountant, draftOf, approve, reread, profit } = await openBooks(server);
  const file = await accountant.upload('bill.xml', Buffer.from('<?xml version="1.0"?><HDon/>'), 'application/xml');
  const draft = await accountant.call(
    'invoices/save',
    draftOf('payable', 1_100_000, {
      vat: 100_000,
      category: 'rent',
      fileIds: [file.id],
      lines: [{ name: 'Thuê kho' }],
    }),
  );
  const { id } = draft;
  const { approvalId } = await accountant.call('invoices/submit', { id });
  expect(await refusal(accountant.call('invoices/save', { id, amount: 5 }))).toMatchObject({ code: 'wrong_status' });
  expect(await refusal(accountant.call('payments/record', { invoiceId: id, amount: 5 }))).toMatchObject({
    code: 'wrong_status',
  });

  await admin.call('approvals/decide', { id: approvalId, decision: 'rejected', reason: 'Sai số tiền' });
  expect(await reread(draft)).toMatchObject({
    status: 'draft',
    rejectionReason: 'Sai số tiền',
    fileIds: [file.id],
    lines: [{ name: 'Thuê kho' }],
  });
  expect(await profit()).toMatchObject({ opex: 0 });

  await approve(await accountant.call('invoices/submit', { id, amount: 2_100_000 }));
  expect(await reread(draft)).toMatchObject({ status: 'approved', rejectionReason: null });
  expect(await profit()).toMatchObject({ categories: [{ code: 'rent', amount: 2_000_000 }] });
});

test('a withdrawn invoice can be discarded, and its approval still opens', async () => {
  const { accountant, draftOf } = await openBooks(server);
  const { id, approvalId } = await accountant.call('invoices/submit', draftOf('receivable', 1000));
  expect(await accountant.call('invoices/withdraw', { id })).toMatchObject({ status: 'draft' });
  await accountant.call('invoices/discard', { id });
  expect((await accountant.call('invoices/list')).rows).toEqual([]);
  expect(await accountant.call('approvals/get', { id: approvalId })).toMatchObject({ status: 'cancelled' });
});

test('one supplier, series and number is entered once, however it is written', async () => {
  const { admin, accountant, draftOf } = await openBooks(server);
  const enter = (more) => accountant.call('invoices/submit', draftOf('payable', 1000, more));
  const spellings = [
    ['C27TAA', '123'],
    ['c27taa', '0000123'],
    ['C27TAA', '0123'],
  ];
  expect(await race(spellings.map(([series, number]) => enter({ series, number })))).toEqual({
    ok: 1,
    duplicate_invoice: 2,
  });

  await enter({ series: 'C27TAB', number: '123' });
  await enter({ series: 'C27TAA', number: '123', partyId: (await admin.call('suppliers/save', { name: 'Khác' })).id });
  expect((await accountant.call('invoices/list', { search: '123' })).rows).toHaveLength(3);
  expect((await accountant.call('invoices/list', { search: 'khac' })).rows).toHaveLength(1);
});

test('bad invoices are refused', async () => {
  const { accountant, draftOf, customer } = await openBooks(server);
  const enter = (more) => refusal(accountant.call('invoices/submit', draftOf('payable', 1000, more)));
  expect(await enter({ vat: 1001 })).toMatchObject({ code: 'vat_over_amount' });
  expect(await enter({ partyId: customer.id })).toMatchObject({ status: 404 });
  expect(await enter({ category: 'yachts' })).toMatchObject({ status: 404 });
  expect(await enter({ amount: 0 })).toMatchObject({ status: 400 });
  expect(await enter({ number: undefined })).toMatchObject({ status: 400, details: { field: 'number' } });
});

test('a bill mends a mistyped receipt, in stock for what is left and in cost of goods sold for the rest', async () => {
  const books = await openBooks(server);
  const item = await books.addItem({ price: 2000 });
  await books.buy(item, 90, 1000);
  const mistyped = await books.buy(item, 10, 100_000);
  await books.sell(item, 90);
  await books.invoice('payable', 10_000, { receipts: [{ moveId: mistyped.id }] });
  expect(await books.admin.call('stock/byItem', { itemId: item.id })).toMatchObject({ onHand: '10', value: 10_000 });
  expect(await books.profit()).toMatchObject({ cogs: 90_000 });
  await books.expectAgreement();
});

test('a receipt is billed in parts, and never twice', async () => {
  const books = await openBooks(server);
  const { accountant, draftOf } = books;
  const { id: moveId } = await books.buy(await books.addItem(), 10, 1000);
  await books.invoice('payable', 4400, { receipts: [{ moveId, qty: '4' }] });
  expect((await accountant.call('unbilledReceipts/list')).rows).toMatchObject([{ qty: '6', value: 6000 }]);

  const bill = (line) =>
    accountant.call('invoices/submit', draftOf('payable', 6000, { receipts: [{ moveId, ...line }] }));
  expect(await refusal(bill({ qty: '7' }))).toMatchObject({ code: 'already_billed' });
  expect(await refusal(bill({ amount: 6001 }))).toMatchObject({ code: 'over_bill' });
  expect(await race([await bill({}), await bill({})].map(books.approve))).toEqual({ ok: 1, already_billed: 1 });
  await books.expectAgreement();
});

test('a bill that comes before its goods waits for them', async () => {
  const books = await openBooks(server);
  const item = await books.addItem();
  const bill = await books.invoice('payable', 12_000);
  expect(bill.awaited).toBe(12_000);
  expect(await books.profit()).toMatchObject({ opex: 0, cogs: 0 });
  await books.expectAgreement();

  const match = async (line) =>
    books.accountant.call('invoices/matchReceipts', {
      id: bill.id,
      receipts: [{ moveId: (await books.buy(item, 5, 1000)).id, ...line }],
    });
  expect(await match({ amount: 6000 })).toMatchObject({ awaited: 6000 });
  expect(await match({})).toMatchObject({ awaited: 0 });
  expect(await books.admin.call('stock/byItem', { itemId: item.id })).toMatchObject({ value: 12_000 });
  await books.expectAgreement();
});

test('billed goods that go back await the supplier’s credit note', async () => {
  const books = await openBooks(server);
  const { admin, accountant, supplier } = books;
  const receipt = await books.buy(await books.addItem(), 10, 1000);
  const bill = await books.invoice('payable', 11_000, { vat: 1000, receipts: [{ moveId: receipt.id }] });
  await admin.call('vouchers/returnToSupplier', { id: receipt.voucherId, lines: [{ moveId: receipt.id, qty: '3' }] });
  const awaited = async () => (await accountant.call('unbilledReceipts/list', { returned: true })).rows;
  expect(await awaited()).toMatchObject([{ qty: '-3', value: -3000 }]);
  await books.expectAgreement();

  const note = await accountant.call('payments/recordCreditNote', {
    partyId: supplier.id,
    amount: 3300,
    vat: 300,
    moveIds: [receipt.id],
  });
  expect(await awaited()).toEqual([]);
  expect(await accountant.call('invoices/useCredit', { id: bill.id })).toMatchObject({
    status: 'partial',
    unpaid: 7700,
  });
  await books.expectAgreement();

  await accountant.call('payments/reverse', { id: note.id, reason: 'Nhầm' });
  expect(await awaited()).toHaveLength(1);
  await books.expectAgreement();
});

test('reversing a bill undoes its cost, frees its receipt and its number', async () => {
  const books = await openBooks(server);
  const { admin } = books;
  const item = await books.addItem();
  const receipts = [{ moveId: (await books.buy(item, 10, 1000)).id }];
  const wrong = await books.invoice('payable', 99_000, { number: '7', receipts });
  const payment = await books.pay(wrong, 1);
  const reverse = () => admin.call('invoices/reverse', { id: wrong.id, reason: 'Sai' });
  expect(await refusal(reverse())).toMatchObject({ code: 'has_payments' });

  await admin.call('payments/reverse', { id: payment.id, reason: 'Sai' });
  expect(await reverse()).toMatchObject({ reversed: true, unpaid: 0 });
  expect(await admin.call('stock/byItem', { itemId: item.id })).toMatchObject({ value: 10_000 });
  await books.invoice('payable', 9900, { number: '7', receipts });
  expect(await admin.call('finance/aging', { kind: 'payable' })).toMatchObject({ total: 9900, credits: 0 });
  await books.expectAgreement();
});

test('a bill replaces the expense of the spend request that it names', async () => {
  const books = await openBooks(server);
  const request = await books.spend(20_000_000);
  expect(await books.profit()).toMatchObject({ opex: 20_000_000 });
  const bill = await books.invoice('payable', 20_000_000, { requestId: request.id });
  expect(await books.profit()).toMatchObject({ opex: 20_000_000 });
  expect(bill.unpaid).toBe(20_000_000);
  expect(await refusal(books.accountant.call('staffDebts/pay', { id: request.id, amount: 1 }))).toMatchObject({
    code: 'overpayment',
  });
  expect(await refusal(books.invoice('payable', 1, { requestId: request.id }))).toMatchObject({ code: 'not_billable' });
});

test('a bill for a request that was already paid out is not paid twice', async () => {
  const books = await openBooks(server);
  const { id } = await books.spend(22_000_000);
  await books.accountant.call('staffDebts/pay', { id, amount: 22_000_000 });
  const bill = await books.invoice('payable', 22_000_000, { vat: 2_000_000, requestId: id });
  expect(bill).toMatchObject({ status: 'paid', settlements: [{ type: 'advance' }] });
  expect(await books.profit()).toMatchObject({ opex: 20_000_000 });
  const liabilities = async () =>
    (await books.admin.call('finance/balanceSheet', { asOf: '2027-03-31' })).liabilities.accounts.filter(
      (account) => account.balance,
    );
  expect(await liabilities()).toEqual([]);

  await books.admin.call('invoices/reverse', { id: bill.id, reason: 'Sai' });
  expect(await books.profit()).toMatchObject({ opex: 22_000_000 });
  expect(await liabilities()).toEqual([]);
  expect(await books.admin.call('staffDebts/get', { id })).toMatchObject({ billed: 0, unpaid: 0 });
});

test('a receivable takes its e-invoice number, and shows a VietQR for what is left', async () => {
  const books = await openBooks(server);
  const { admin } = books;
  const invoice = await books.invoice('receivable', 5_000_000, { number: 'HĐ-77' });
  const { id } = invoice;
  await admin.call('invoices/setLegalNumber', { id, legalNumber: '1C27TBM-0000412' });
  expect((await admin.call('invoices/list', { search: '412' })).rows).toMatchObject([{ id }]);
  expect(await admin.call('invoices/vietQr', { id })).toEqual({ qr: null });

  const [bank] = (await admin.call('banks/list', { search: 'vietcombank' })).rows;
  await admin.call('accounts/save', { key: 'bank', bankBin: bank.bin, bankNumber: '0123456789' });
  await books.pay(invoice, 1_500_000);
  const { qr } = await admin.call('invoices/vietQr', { id });
  for (const field of ['0006970436', '01100123456789', '54073500000', '0807TT HD77'])
    expect(qr.content).toContain(field);

  await books.pay(invoice, 3_500_000);
  expect(await admin.call('invoices/vietQr', { id })).toEqual({ qr: null });
});

test('an opening debt takes a finance manager, earns nothing and is not doubled', async () => {
  const books = await openBooks(server);
  const debt = books.draftOf('receivable', 7000);
  expect(await refusal(books.accountant.call('invoices/saveOpening', debt))).toMatchObject({ status: 403 });
  const first = await books.admin.call('invoices/saveOpening', debt);
  expect(await books.admin.call('invoices/saveOpening', debt)).toEqual(first);
  expect(await books.admin.call('finance/balanceSheet', { asOf: '2027-03-31' })).toMatchObject({
    assets: { total: 7000 },
    profit: 0,
  });
  await books.expectAgreement();
});
