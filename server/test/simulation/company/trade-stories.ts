import { addDays } from '@erp/domain/core/dates';

/** Two payments race for one invoice, and one of them may be reversed while credit is being used on it. */
async function settle({ accountant, chiefAccountant, random, someDay, sometimes }, { id, amount }) {
  const pay = () =>
    accountant('payments/record', (note) => ({
      invoiceId: id,
      amount: Math.ceil(amount / random.between(1, 3)) || 1,
      date: someDay(),
      note,
    }));
  const [payment] = await Promise.all([pay(), sometimes(0.4, pay)]);
  await Promise.all([
    payment && sometimes(0.2, () => chiefAccountant('payments/reverse', { id: payment.id, reason: 'Bounced' })),
    sometimes(0.2, () => accountant('invoices/useCredit', { id })),
  ]);
}

export async function bill(scene, draft, meanwhile) {
  const { accountant, chiefAccountant, decide, someDay, sometimes } = scene;
  const vat = Math.floor(draft.amount / 11);
  const invoice = await accountant('invoices/submit', (note) => ({
    kind: 'payable',
    number: note,
    date: someDay(),
    vat,
    note,
    ...draft,
  }));
  if (!invoice || !(await decide(invoice, () => accountant('invoices/withdraw', { id: invoice.id })))) return;
  await Promise.all([
    sometimes(0.6, () => settle(scene, invoice)),
    sometimes(0.2, () => chiefAccountant('invoices/reverse', { id: invoice.id, reason: 'Not ours' })),
    meanwhile?.(invoice),
  ]);
}

export async function buy(scene) {
  const { warehouseManager, accountant, chiefAccountant, random, qty, sometimes } = scene;
  const partyId = random.pick(scene.suppliers).id;
  const lines = random
    .some(scene.materials, random.between(1, 3))
    .map((item) => ({ ...scene.placeFor(item), qty: qty(50), unitCost: qty(9000) }));
  const receipt = await accountant('vouchers/post', (note) => ({
    type: 'receipt',
    supplierId: partyId,
    at: scene.at(),
    lines,
    note,
  }));
  if (!receipt) return;
  const receipts = receipt.moves.filter(({ type }) => type === 'receipt').map(({ id }) => ({ moveId: id }));

  async function sendBack() {
    const { moveId } = random.pick(receipts);
    await warehouseManager('vouchers/returnToSupplier', (note) => ({
      id: receipt.id,
      lines: [{ moveId, qty: qty(8) }],
      useReserved: true,
      note,
    }));
    const credit = await accountant('payments/recordCreditNote', (note) => ({
      partyId,
      amount: random.between(1, 50_000),
      moveIds: [moveId],
      note,
    }));
    if (credit) await sometimes(0.3, () => chiefAccountant('payments/reverse', { id: credit.id, reason: 'Mistyped' }));
  }
  const amount = random.between(1000, 400_000);
  const matchLater = ({ id }) => accountant('invoices/matchReceipts', { id, receipts });
  await Promise.all([
    sometimes(0.6, () =>
      random.chance(0.75)
        ? bill(scene, { partyId, amount, receipts }, () => sometimes(0.3, sendBack))
        : bill(scene, { partyId, amount }, matchLater),
    ),
    sometimes(0.1, sendBack),
  ]);
  await sometimes(0.15, () =>
    warehouseManager('vouchers/reverse', (note) => ({ id: receipt.id, useReserved: true, note })),
  );
}

/** Bills the oldest receipts, as a colleague may be doing at the same moment. */
export async function catchUpOnBills(scene) {
  const { accountant, random, suppliers } = scene;
  const partyId = random.pick(suppliers).id;
  const { rows } = await accountant('unbilledReceipts/list', { partyId, returned: false, limit: 8 });
  const billSome = () =>
    bill(scene, {
      partyId,
      amount: random.between(1000, 400_000),
      receipts: random.some(rows, 3).map(({ moveId }) => ({ moveId })),
    });
  await Promise.all([billSome(), billSome()]);
}

export async function sell(scene) {
  const { salesRep, salesHead, storekeeper, accountant, random, qty, at, sometimes } = scene;
  const customerId = random.pick(scene.customers).id;
  const lines = random.some(scene.goods, random.between(1, 3)).map(({ id }) => ({ itemId: id, qty: qty(12) }));
  const { id } = await salesRep('orders/submit', (note) => ({ customerId, policyId: scene.policy.id, lines, note }));
  const part = () => [{ itemId: random.pick(lines).itemId, qty: qty(2) }];
  const deliver = (some) => storekeeper('orders/deliver', (note) => ({ id, lines: some, at: at(), note }));
  const takeBack = () => salesHead('orders/return', (note) => ({ id, lines: part(), note }));
  const cancel = () => salesHead('orders/cancel', { id });

  const [confirmed] = await Promise.all([
    salesHead('orders/confirm', { id, backorder: true }),
    sometimes(0.05, cancel),
  ]);
  if (!confirmed) return;
  const [, delivered] = await Promise.all([sometimes(0.5, () => deliver(part())), deliver()]);
  await Promise.all([
    delivered || cancel(),
    sometimes(0.4, () => Promise.all([takeBack(), sometimes(0.3, takeBack)])),
    sometimes(0.6, async () => {
      const [invoice] = (await accountant('invoices/list', { partyId: customerId, limit: 1 })).rows;
      if (invoice) await settle(scene, invoice);
    }),
  ]);
}

export async function deposit({ accountant, chiefAccountant, random, customers, suppliers, someDay, sometimes }) {
  const partyId = random.pick([...customers, ...suppliers]).id;
  const terms = (note) => ({ partyId, amount: random.between(1, 90_000), date: someDay(), note });
  const paid = await Promise.all([accountant('payments/record', terms), accountant('payments/refund', terms)]);
  const { id } = random.pick(paid.filter(Boolean));
  await sometimes(0.4, () => chiefAccountant('payments/reverse', { id, reason: 'Mistyped' }));
}

export async function keepBooks({ chiefAccountant, administrator, random, today, someDay, sometimes, problems }) {
  const amount = random.between(1, 900_000);
  const lines = [
    { account: 'opex', debit: amount },
    { account: 'bank', credit: amount },
  ];
  const [entry, books] = await Promise.all([
    chiefAccountant('journal/post', (memo) => ({ date: someDay(), lines, memo })),
    sometimes(0.3, () => chiefAccountant('finance/booksAgree')),
    sometimes(0.1, () =>
      administrator('lockDates/set', { lockDate: addDays(today(), -random.between(2, 4)), reason: 'Audit' }),
    ),
  ]);
  if (books?.agree === false)
    problems.push(`The books disagreed at work: ${JSON.stringify(books.checks.filter(({ agrees }) => !agrees))}`);
  if (entry) await sometimes(0.3, () => chiefAccountant('journal/reverse', (reason) => ({ id: entry.id, reason })));
}

export const editRecords = ({ administrator, random, goods, customers, suppliers, staff }) =>
  administrator(
    ...random.pick([
      ['items/save', { id: random.pick(goods).id, price: random.between(1, 90_000) }],
      ['customers/save', { id: random.pick(customers).id, paymentTermsDays: random.between(0, 30) }],
      ['suppliers/save', { id: random.pick(suppliers).id, paymentTermsDays: random.between(0, 30) }],
      ['users/save', { id: random.pick(Object.values(staff).flat()).id, fullName: `Name ${random.between(1, 99)}` }],
    ]),
  );
