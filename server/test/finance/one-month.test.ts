import { expect, test } from 'vitest';
import { testServer } from '../support/test-server';
import { MARCH, openBooks } from './books';

const server = await testServer();

/*
 * Worked out by hand:
 *
 *   Revenue      50 × 350,000                                       17,500,000
 *   Cost sold    40 × 200,000 + 40% of 1,000,000 + 10 × 210,000     10,500,000
 *   Expenses     3,000,000 − 500,000 closed + 2,000,000 wages        4,500,000
 *   Net profit                                                       2,500,000
 *
 *   Money        500,000,000 + 10,000,000 − 19,500,000             490,500,000
 *   Receivable   19,250,000 − 10,000,000                             9,250,000
 *   Input VAT                                                        2,100,000
 *   Stock        50 × 210,000                                       10,500,000
 *   Assets                                                         512,350,000
 *
 *   Payable      23,100,000 − 15,000,000                             8,100,000
 *   Output VAT                                                       1,750,000
 *   Equity       500,000,000 + 2,500,000                           502,500,000
 */
test('one month of buying, billing, selling, collecting, spending and paying', async () => {
  const books = await openBooks(server);
  const { admin, accountant, supplier, customer } = books;
  await admin.call('journal/postOpening', { account: 'bank', amount: 500_000_000, date: '2027-02-28' });
  const coffee = await books.addItem({ price: 350_000 });

  const receipt = await books.buy(coffee, 100, 200_000);
  const firstSale = await books.sell(coffee, 40);
  expect((await accountant.call('unbilledReceipts/list')).rows).toMatchObject([{ qty: '100', value: 20_000_000 }]);
  const bill = await books.invoice('payable', 23_100_000, { vat: 2_100_000, receipts: [{ moveId: receipt.id }] });
  expect((await accountant.call('unbilledReceipts/list')).rows).toEqual([]);
  await books.sell(coffee, 10);

  server.clock.set('2027-03-25T03:00:00Z');
  await books.pay(firstSale, 10_000_000);
  await books.pay(bill, 15_000_000);
  await accountant.call('payments/transfer', { account: 'bank', toAccount: 'cash', amount: 5_000_000 });
  const fair = await books.spend(3_000_000, 'marketing');
  await accountant.call('staffDebts/pay', { id: fair.id, amount: 2_500_000, account: 'cash' });
  await accountant.call('staffDebts/close', { id: fair.id });
  await admin.call('journal/post', {
    memo: 'Lương tháng 3',
    lines: [
      { account: 'opex', category: 'wages', debit: 2_000_000 },
      { account: 'bank', credit: 2_000_000 },
    ],
  });

  const earned = {
    revenue: 17_500_000,
    cogs: 10_500_000,
    grossProfit: 7_000_000,
    opex: 4_500_000,
    netProfit: 2_500_000,
  };
  expect(await books.profit()).toMatchObject({
    ...earned,
    categories: [
      { code: 'marketing', amount: 2_500_000 },
      { code: 'wages', amount: 2_000_000 },
    ],
  });
  expect(await books.profit({ from: '2027-04-01', to: '2027-04-30' })).toMatchObject({
    revenue: 0,
    previous: { ...MARCH, ...earned },
  });

  const flows = await admin.call('finance/flows', MARCH);
  expect(flows).toMatchObject({ by: 'day', cashIn: 10_000_000, cashOut: 19_500_000, cost: 15_000_000 });
  expect(flows.points).toHaveLength(31);
  expect(flows.points[24]).toMatchObject({ from: '2027-03-25', cashIn: 10_000_000, revenue: 0 });
  expect((await admin.call('finance/flows', { from: '2027-02-10', to: '2027-04-20' })).points).toMatchObject([
    { from: '2027-02-10', cashIn: 0 },
    { ...MARCH, cashIn: 10_000_000 },
    { to: '2027-04-20', cashIn: 0 },
  ]);
  expect(await admin.call('finance/cash')).toMatchObject({
    total: 490_500_000,
    accounts: [{ balance: 2_500_000 }, { balance: 488_000_000 }],
  });

  const asOf = MARCH.to;
  expect(await admin.call('finance/aging', { kind: 'receivable', asOf })).toMatchObject({
    notDue: 9_250_000,
    overdue: 0,
  });
  expect(await admin.call('finance/aging', { kind: 'payable', asOf })).toMatchObject({
    notDue: 0,
    days0to30: 8_100_000,
  });
  expect(await admin.call('finance/balanceSheet', { asOf })).toMatchObject({
    assets: { total: 512_350_000 },
    liabilities: { total: 9_850_000 },
    equity: { total: 502_500_000 },
    profit: 2_500_000,
  });
  expect(await admin.call('finance/vatSummary', MARCH)).toMatchObject({
    sales: 17_500_000,
    outputVat: 1_750_000,
    purchases: 21_000_000,
    inputVat: 2_100_000,
    vatDue: -350_000,
  });
  const trial = await admin.call('finance/trialBalance', MARCH);
  expect(trial.debit).toBe(trial.credit);
  expect(trial.accounts.find(({ key }) => key === 'bank')).toMatchObject({
    opening: 500_000_000,
    debit: 10_000_000,
    credit: 22_000_000,
    closing: 488_000_000,
  });

  expect(await admin.call('statements/get', { partyId: supplier.id, ...MARCH })).toMatchObject({
    opening: 0,
    charged: 23_100_000,
    settled: 15_000_000,
    closing: 8_100_000,
  });
  const firstPage = await admin.call('statements/lines', { partyId: customer.id, ...MARCH, limit: 2 });
  const lastPage = await admin.call('statements/lines', {
    partyId: customer.id,
    ...MARCH,
    cursor: firstPage.nextCursor,
  });
  expect([...firstPage.rows, ...lastPage.rows].map((line) => line.balance)).toEqual([
    15_400_000, 19_250_000, 9_250_000,
  ]);

  const figures = { revenue: 17_500_000, cogs: 10_500_000, opex: 4_500_000, cash_in: 10_000_000, cash_out: 19_500_000 };
  for (const [account, figure] of Object.entries(figures)) {
    const { rows } = await admin.call('ledgerEntries/list', { account, ...MARCH });
    expect(
      rows.reduce((sum, row) => sum + row.amount, 0),
      account,
    ).toBe(figure);
  }
  await books.expectAgreement();

  for (const [name, input] of [
    ['finance/profitAndLossPdf', MARCH],
    ['statements/pdf', { partyId: customer.id, ...MARCH, language: 'vi' }],
  ])
    expect((await admin.post(name, input)).rawPayload.subarray(0, 5).toString()).toBe('%PDF-');
});

test('Books agree names a difference', async () => {
  const books = await openBooks(server);
  const item = await books.addItem();
  await books.buy(item, 10, 1000);
  await server.sql('update item_stock set value = value + 7 where item_id = $1', [item.id]);
  const { agree, checks } = await books.admin.call('finance/booksAgree');
  expect(agree).toBe(false);
  expect(checks.filter((check) => !check.agrees)).toMatchObject([
    { key: 'stock', documents: 10_007, ledger: 10_000, difference: 7 },
  ]);
  await server.sql('update item_stock set value = value - 7 where item_id = $1', [item.id]);
});

test('Books agree follows work in progress from materials to the finished order', async () => {
  const books = await openBooks(server);
  const { admin } = books;
  const [beans, coffee] = [await books.addItem(), await books.addItem()];
  await books.buy(beans, 100, 1000);
  const line = await admin.call('productionLines/save', { name: 'Rang', workshop: 'Xưởng 1' });
  const bom = await admin.call('boms/save', {
    productItemId: coffee.id,
    lines: [{ itemId: beans.id, qtyPerUnit: '2', lossPct: '0' }],
  });
  const { id } = await admin.call('productionOrders/save', { lineId: line.id, bomId: bom.id, plannedQty: '10' });
  const wip = async () => (await admin.call('finance/booksAgree')).checks.find(({ key }) => key === 'wip');

  await admin.call('productionOrders/issueMaterials', { id, lines: [{ itemId: beans.id, qty: '21' }] });
  await admin.call('productionOrders/record', { id, goodQty: '4', scrapQty: '0' });
  expect(await wip()).toMatchObject({ documents: 13_000, ledger: 13_000 });
  await admin.call('productionOrders/finish', { id });
  expect(await wip()).toMatchObject({ documents: 0, ledger: 0 });
  await books.expectAgreement();
});
