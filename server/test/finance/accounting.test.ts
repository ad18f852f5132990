import { expect, test } from 'vitest';
import { race, refusal, testServer } from '../support/test-server';
import { MARCH, openBooks } from './books';

const server = await testServer();

const wages = (debit, more = {}) => ({
  memo: 'Lương',
  lines: [
    { account: 'opex', category: 'wages', debit },
    { account: 'bank', credit: debit, ...more },
  ],
});

test('a manual entry takes a manager, balances, keeps off documents’ accounts and within the author’s limit', async () => {
  const { accountant, hire, profit } = await openBooks(server);
  const chief = await hire('chiefAccountant');
  const post = (entry) => chief.call('journal/post', entry);
  expect(await refusal(accountant.call('journal/post', wages(10)))).toMatchObject({ status: 403 });
  expect(await refusal(post(wages(1000, { credit: 900 })))).toMatchObject({
    code: 'unbalanced',
    message: expect.stringContaining('100'),
  });
  expect(await refusal(post(wages(1000, { debit: 5 })))).toMatchObject({ status: 400 });
  for (const account of ['stock', 'receivable', 'payable', 'wip'])
    expect(await refusal(post(wages(10, { account })))).toMatchObject({ code: 'documents_only' });
  expect(await refusal(post(wages(50_000_001)))).toMatchObject({ code: 'over_approval_limit' });

  const accrued = await post(wages(80_000_000, { account: 'owedToStaff' }));
  expect(await profit()).toMatchObject({ opex: 80_000_000 });
  for (const filter of [
    { search: 'luong' },
    { search: accrued.reference.toLowerCase() },
    { account: 'owedToStaff', manual: true },
  ])
    expect((await chief.call('journal/list', filter)).rows).toMatchObject([{ id: accrued.id, amount: 80_000_000 }]);

  const reverse = () => chief.call('journal/reverse', { id: accrued.id, reason: 'Nhầm' });
  expect(await race([reverse(), reverse()])).toEqual({ ok: 1, already_reversed: 1 });
  expect(await profit()).toMatchObject({ opex: 0 });
});

test('a closed month stays as it was, and reopening it is recorded', async () => {
  const { admin, invoice, profit } = await openBooks(server);
  const lock = (input) => admin.call('lockDates/set', input);
  expect(await refusal(lock({ lockDate: '2027-03-31' }))).toMatchObject({ code: 'period_not_over' });
  server.clock.set('2027-04-05T03:00:00Z');
  await lock({ lockDate: '2027-03-31' });

  expect(await invoice('receivable', 1000)).toMatchObject({ date: '2027-03-10', postedOn: '2027-04-01' });
  expect(await admin.call('journal/post', { ...wages(10), date: '2027-03-31' })).toMatchObject({ date: '2027-04-01' });
  expect(await profit()).toMatchObject({ revenue: 0, opex: 0 });

  expect(await refusal(lock({ lockDate: null }))).toMatchObject({ code: 'reason_required' });
  await lock({ lockDate: '2027-02-28', reason: 'Sót hóa đơn' });
  expect((await admin.call('lockDates/list')).rows).toMatchObject([
    { lockDate: '2027-02-28', reopens: true, reason: 'Sót hóa đơn', userName: 'Admin' },
    { lockDate: '2027-03-31', reopens: false },
  ]);
});

test('a period that ends before it begins is refused', async () => {
  const { admin } = await openBooks(server);
  for (const name of [
    'finance/profitAndLoss',
    'finance/flows',
    'finance/trialBalance',
    'finance/vatSummary',
    'journal/list',
  ])
    expect(await refusal(admin.call(name, { from: MARCH.to, to: MARCH.from }))).toMatchObject({
      status: 400,
      message: expect.stringContaining('cannot end before it begins'),
    });
});

test('a budget is approved, shows what is spent and left, blocks nothing, and is replaced by the next', async () => {
  const { accountant, approve, spend } = await openBooks(server);
  const submit = (amount) => accountant.call('budgets/submit', { category: 'marketing', period: '2027-03', amount });
  const marketing = async () =>
    (await accountant.call('budgets/ofMonth', { period: '2027-03' })).lines.find(
      (line) => line.category === 'marketing',
    );
  const first = await submit(10_000_000);
  expect(await refusal(submit(1))).toMatchObject({ code: 'budget_pending' });
  expect(await marketing()).toMatchObject({ amount: null, pendingId: first.id });

  await approve(first);
  await spend(12_000_000, 'marketing');
  await spend(5, 'rent');
  expect(await accountant.call('budgets/get', first)).toMatchObject({
    status: 'approved',
    spent: 12_000_000,
    left: -2_000_000,
  });

  expect(await accountant.call('budgets/withdraw', await submit(2))).toMatchObject({ status: 'cancelled' });
  await approve(await submit(15_000_000));
  expect(await marketing()).toMatchObject({ amount: 15_000_000, left: 3_000_000 });
  expect((await accountant.call('budgets/list', { period: '2027-03' })).rows.at(-1)).toMatchObject({
    id: first.id,
    replaced: true,
  });
});

test('categories are found in either language, and an archived one takes no new spending', async () => {
  const { admin, invoice } = await openBooks(server);
  expect((await admin.call('expenseCategories/list', { search: 'tiep thi' })).rows).toMatchObject([
    { code: 'marketing' },
  ]);
  const { id, code } = await admin.call('expenseCategories/save', { name: 'Đào tạo' });
  expect(code).toBe('dao-tao');
  await admin.call('expenseCategories/save', { id, archived: true });
  expect(await refusal(invoice('payable', 10, { category: code }))).toMatchObject({ code: 'archived' });
});

test.each([
  ['price', '7654321', '1234567'],
  ['cost', '1234567', '7654321'],
])('with Item.%s hidden, finance shows no figure that follows from it', async (field, hidden, shown) => {
  const books = await openBooks(server);
  const item = await books.addItem({ price: 7_654_321, vatRate: null });
  const bill = await books.invoice('payable', 1_234_567, {
    receipts: [{ moveId: (await books.buy(item, 1, 1_234_567)).id }],
  });
  const sale = await books.sell(item, 1);
  await books.pay(sale, sale.amount, { date: '2027-03-12' });
  await books.pay(bill, bill.amount, { date: '2027-03-14' });
  const clerk = await books.hire({ modules: ['finance'], fieldRules: [{ entity: 'Item', field, access: 'hidden' }] });

  const asOf = '2027-03-10';
  const calls = [
    ...['invoices/list', 'payments/list', 'journal/list', 'finance/booksAgree'].map((name) => [name, {}]),
    ...['finance/flows', 'finance/profitAndLoss', 'finance/trialBalance', 'finance/vatSummary'].map((name) => [
      name,
      MARCH,
    ]),
    ...['finance/balanceSheet', 'finance/cash'].map((name) => [name, { asOf: '2027-03-12' }]),
    ...['revenue', 'cogs', 'cash_in', 'cash_out'].map((account) => ['ledgerEntries/list', { account }]),
    ...[sale, bill].flatMap(({ id, kind, partyId }) => [
      ['invoices/get', { id }],
      ['finance/aging', { kind, asOf }],
      ['statements/get', { partyId, ...MARCH }],
      ['statements/lines', { partyId, ...MARCH }],
    ]),
  ];
  const everything = JSON.stringify(await Promise.all(calls.map(([name, input]) => clerk.call(name, input))));
  expect(everything).not.toContain(hidden);
  expect(everything).toContain(shown);
  const probe = clerk.call('payments/record', { invoiceId: (field === 'price' ? sale : bill).id, amount: 1 });
  expect(await refusal(probe)).toMatchObject({ status: 403 });
});
