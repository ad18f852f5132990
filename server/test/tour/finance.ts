import { addDays, monthOf } from '@erp/domain/core/dates';

async function tourLedger({ admin, read, today }) {
  await admin.call('expenseCategories/save', { code: 'gifts', name: 'Quà tặng Ban Mai' });
  await admin.call('accounts/save', { key: 'bank', bankBin: '970436', bankNumber: '0011002233' });
  await admin.call('journal/postOpening', { account: 'bank', amount: 900_000_000 });
  const lines = [
    { account: 'opex', category: 'wages', debit: 5_000_000 },
    { account: 'bank', credit: 5_000_000 },
  ];
  const { id } = await admin.call('journal/post', { memo: 'Lương Ban Mai', lines });
  await admin.call('journal/reverse', { id, reason: 'Nhầm tháng' });
  await admin.call('lockDates/set', { lockDate: monthOf(today, -2).to });
  await read({ 'journal/get': { id }, 'expenseCategories/list': {}, 'banks/list': {}, 'lockDates/list': {} });
}

async function tourInvoices(tour) {
  const { admin, accountant, supplier, customer, vary, text, today } = tour;
  const bill = (number, amount) => ({
    kind: 'payable',
    partyId: supplier.id,
    number,
    date: today,
    dueDate: addDays(today, 10),
    amount: vary('Invoice.amount', amount, amount + 11_111),
  });
  const approved = async (input) => {
    const invoice = await accountant.call('invoices/submit', input);
    await admin.call('approvals/decide', { id: invoice.approvalId, decision: 'approved' });
    return invoice;
  };

  tour.bill = await approved({
    ...bill('101', 153_846_127),
    note: text('Invoice.note'),
    receipts: [{ moveId: tour.receipt.moves[0].id, qty: '50' }],
  });
  const early = await approved(bill('102', 31_975_246));
  await admin.call('invoices/matchReceipts', {
    id: early.id,
    receipts: [{ moveId: tour.receipt.moves[0].id, qty: '10' }],
  });
  await approved({ ...bill('103', 4_197_532), category: 'rent' });
  const wrong = await approved({ ...bill('104', 5_286_417), category: 'rent' });
  await admin.call('invoices/reverse', { id: wrong.id, reason: 'Nhầm nhà cung cấp' });

  const draft = await accountant.call('invoices/save', { ...bill('105', 6_375_928), category: 'rent' });
  await accountant.call('invoices/submit', { id: draft.id });
  await accountant.call('invoices/withdraw', { id: draft.id });
  await accountant.call('invoices/discard', { id: draft.id });
  const pending = await accountant.call('invoices/submit', { ...bill('106', 7_482_639), category: 'rent' });
  await admin.call('invoices/saveOpening', { ...bill('107', 8_593_741), kind: 'receivable', partyId: customer.id });

  tour.sale = (await admin.call('invoices/list', { kind: 'receivable' })).rows.find(
    (invoice) => invoice.number !== '107',
  );
  await admin.call('invoices/setLegalNumber', { id: tour.sale.id, legalNumber: '1C27TBM-88' });
  await tour.read({
    'invoices/get': { id: tour.bill.id },
    'approvals/get': { id: pending.approvalId },
    'budgets/effectOf': { approvalId: pending.approvalId },
  });
  await tour.read({
    'invoices/get': { id: tour.sale.id },
    'invoices/vietQr': { id: tour.sale.id },
    'invoices/list': {},
  });
}

async function tourPayments({ admin, supplier, customer, bill, sale, spend, vary, text, read, refused }) {
  const paid = (amount) => ({ amount: vary('Payment.amount', amount, amount + 1111), account: 'bank' });
  const { id } = await admin.call('payments/record', {
    ...paid(1_928_374),
    invoiceId: sale.id,
    note: text('Payment.note'),
  });
  const mistaken = await admin.call('payments/record', { ...paid(2_837_465), invoiceId: bill.id });
  await admin.call('payments/reverse', { id: mistaken.id, reason: 'Nhầm tài khoản' });
  await admin.call('payments/record', { ...paid(3_746_556), partyId: customer.id });
  await admin.call('payments/refund', { ...paid(465_564), partyId: customer.id });
  await admin.call('invoices/useCredit', { id: sale.id });
  await admin.call('payments/transfer', { ...paid(5_564_738), toAccount: 'cash' });
  await admin.call('payments/recordCreditNote', { amount: paid(647_382).amount, partyId: supplier.id });
  await admin.call('staffDebts/pay', { ...paid(738_291), id: spend.id });
  await admin.call('staffDebts/close', { id: spend.id });
  await refused('payments/record', { amount: 999_000_000, invoiceId: sale.id });
  await read({
    'payments/list': {},
    'payments/get': { id },
    'staffDebts/list': {},
    'staffDebts/get': { id: spend.id },
  });
}

async function tourBudgets({ admin, accountant, vary, text, read, today }) {
  const period = today.slice(0, 7);
  const draft = { period, amount: vary('Budget.amount', 82_917_364, 93_826_475), note: text('Budget.note') };
  const { id, approvalId } = await accountant.call('budgets/submit', { ...draft, category: 'rent' });
  await admin.call('approvals/decide', { id: approvalId, decision: 'approved' });
  const mistaken = await accountant.call('budgets/submit', { ...draft, category: 'travel' });
  await accountant.call('budgets/withdraw', { id: mistaken.id });
  await read({
    'budgets/list': {},
    'budgets/get': { id },
    'budgets/ofMonth': { period },
    'approvals/get': { id: approvalId },
  });
}

async function tourReports({ read, month, today, customer, supplier }) {
  for (const account of ['revenue', 'cogs', 'opex', 'cash_in', 'cash_out'])
    await read({ 'ledgerEntries/list': { account } });
  for (const [kind, { id: partyId }] of Object.entries({ receivable: customer, payable: supplier })) {
    const statement = { ...month, partyId };
    await read({
      'finance/aging': { kind, asOf: addDays(today, 22) },
      'finance/debt': { partyId },
      'statements/get': statement,
      'statements/lines': statement,
      'statements/pdf': statement,
    });
  }
  await read({
    'accounts/list': {},
    'journal/list': { limit: 200 },
    'unbilledReceipts/list': {},
    'finance/flows': month,
    'finance/cash': {},
    'finance/profitAndLoss': month,
    'finance/profitAndLossPdf': month,
    'finance/trialBalance': month,
    'finance/balanceSheet': { asOf: today },
    'finance/vatSummary': month,
    'finance/booksAgree': {},
  });
}

export async function tourFinance(tour) {
  for (const part of [tourLedger, tourBudgets, tourInvoices, tourPayments, tourReports]) await part(tour);
}
