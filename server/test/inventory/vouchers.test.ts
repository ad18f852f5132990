import { expect, test } from 'vitest';
import { amountInWords } from '../../src/modules/inventory/print/amount-in-words';
import { race, refusal, testServer } from '../support/test-server';
import { warehouse } from './warehouse';

const server = await testServer();

test('a voucher posts whole or not at all, and its low-stock crossing is judged once', async () => {
  const { admin, addItem, receive, stockOf, alerts } = await warehouse(server);
  const [coffee, tea] = [await addItem({ minStock: '10' }), await addItem({ name: 'Trà' })];
  await Promise.all([receive(coffee, 12), receive(tea, 1)]);
  const post = (teaQty) =>
    admin.call('vouchers/post', {
      type: 'issue',
      lines: [
        { itemId: coffee.id, qty: '3' },
        { itemId: coffee.id, qty: '1' },
        { itemId: tea.id, qty: teaQty },
      ],
    });

  expect(await refusal(post('2'))).toMatchObject({
    message: 'Trà has 1 box. Enter 1 or fewer.',
    details: { field: 'lines.2.qty' },
  });
  expect((await stockOf(coffee)).onHand).toBe('12');
  expect(await alerts()).toEqual([]);
  expect((await post('1')).moves).toHaveLength(3);
  expect(await alerts()).toMatchObject([{ kind: 'lowStock' }]);
});

test('vouchers that name the same items in opposite orders do not deadlock', async () => {
  const { admin, addItem } = await warehouse(server);
  const lines = [await addItem(), await addItem(), await addItem()].map(({ id }) => ({ itemId: id, qty: '1' }));
  const post = (_, turn) =>
    admin.call('vouchers/post', { type: 'receipt', lines: turn % 2 ? lines : [...lines].reverse() });
  expect(await race(Array.from({ length: 12 }, post))).toEqual({ ok: 12 });
});

test('a reversed receipt leaves at average cost, once, and the difference is cost of goods sold', async () => {
  const { admin, addItem, receive, stockOf, books } = await warehouse(server);
  const item = await addItem();
  await receive(item, 10, { unitCost: '100', purpose: 'opening' });
  const { id, number } = await receive(item, 10, { unitCost: '300' });
  expect(await race([1, 2, 3].map(() => admin.call('vouchers/reverse', { id })))).toEqual({
    ok: 1,
    already_reversed: 2,
  });
  expect(await stockOf(item)).toMatchObject({ onHand: '10', value: 2000 });
  expect(await books()).toEqual({ stock: 2000, equity: -1000, cogs: -1000 });

  const { reversedById } = await admin.call('vouchers/get', { id });
  expect(await admin.call('vouchers/get', { id: reversedById })).toMatchObject({
    type: 'issue',
    reversesId: id,
    related: [{ number }],
  });
  expect((await refusal(admin.call('vouchers/reverse', { id: reversedById }))).code).toBe('is_reversal');
});

test('a reversed issue or transfer puts everything back', async () => {
  const { admin, addItem, addLocation, receive, issue, transfer, lotsOf, books } = await warehouse(server);
  const item = await addItem();
  await receive(item, 10, { unitCost: '100' });
  const vouchers = [await issue(item, 4), await transfer(item, 5, await addLocation('B2'))];
  expect((await admin.call('vouchers/get', { id: vouchers[1].id })).lines).toMatchObject([
    { qty: '5', locationCode: 'A1', to: { locationCode: 'B2' } },
  ]);
  await receive(item, 1, { unitCost: '800' });
  for (const { id } of vouchers) await admin.call('vouchers/reverse', { id });
  expect(await lotsOf(item)).toEqual(['@A1 11']);
  expect(await books()).toEqual({ stock: 1800, unbilled: -1800 });
});

test('a voucher is not reversed by a colleague, once its goods have gone, or outside its order', async () => {
  const { admin, hire, addItem, receive, sell } = await warehouse(server);
  const item = await addItem();
  const { id } = await receive(item, 10);
  expect((await refusal((await hire('storekeeper')).call('vouchers/reverse', { id }))).status).toBe(403);
  await sell(item, 4);
  expect((await refusal(admin.call('vouchers/reverse', { id }))).message).toContain('only 6 box is still there');
  const [delivery] = (await admin.call('vouchers/list', { type: 'issue' })).rows;
  expect((await refusal(admin.call('vouchers/reverse', { id: delivery.id }))).code).toBe('belongs_to_document');
});

test('goods go back to the supplier in parts that add up to the receipt, from wherever they are', async () => {
  const { admin, addItem, addLocation, receive, transfer, lotsOf, books } = await warehouse(server);
  const supplier = await admin.call('suppliers/save', { name: 'Nông trại Cầu Đất' });
  const item = await addItem({ tracking: 'lot' });
  await receive(item, 3, { lotNo: 'OLD', unitCost: '100', purpose: 'opening' });
  const { id, moves } = await receive(item, 3, { lotNo: 'A', unitCost: '333.34', supplierId: supplier.id });
  await transfer(item, 2, await addLocation('B2'), { lotNo: 'A' });
  const sendBack = (qty) => admin.call('vouchers/returnToSupplier', { id, lines: [{ moveId: moves[0].id, qty }] });

  const mistaken = await sendBack('1');
  expect((await refusal(admin.call('vouchers/reverse', { id }))).code).toBe('partly_returned');
  await admin.call('vouchers/reverse', { id: mistaken.id });
  expect((await books()).unbilled).toBe(-1000);

  expect(await race([sendBack('2'), sendBack('2')])).toEqual({ ok: 1, more_than_received: 1 });
  expect((await admin.call('vouchers/get', { id })).lines[0].keptQty).toBe('1');
  const last = await sendBack('1');
  expect(await lotsOf(item)).toEqual(['OLD@A1 3']);
  expect(await books()).toEqual({ stock: 649, equity: -300, cogs: -349 });

  const found = async (search) => (await admin.call('vouchers/list', { search })).rows;
  expect(await found('cau dat')).toHaveLength(5);
  expect(await found('px3')).toMatchObject([{ id: last.id, partyName: supplier.name, purpose: 'supplierReturn' }]);
});

test('a billed receipt cannot be reversed, and goes back at the billed price', async () => {
  const { admin, hire, addItem, receive, books } = await warehouse(server);
  const { id: partyId } = await admin.call('suppliers/save', { name: 'Ea Kao' });
  const item = await addItem();
  const { id, moves } = await receive(item, 10, { unitCost: '100', supplierId: partyId });
  const [{ id: moveId }] = moves;
  const { date } = await admin.call('vouchers/get', { id });
  const bill = { kind: 'payable', partyId, number: '1', date, dueDate: date, amount: 1200, receipts: [{ moveId }] };
  const { approvalId } = await (await hire('accountant')).call('invoices/submit', bill);
  await admin.call('approvals/decide', { id: approvalId, decision: 'approved' });

  expect((await refusal(admin.call('vouchers/reverse', { id }))).code).toBe('already_billed');
  await admin.call('vouchers/returnToSupplier', { id, lines: [{ moveId, qty: '4' }] });
  expect(await books()).toEqual({ stock: 720, unbilled: 480, payable: -1200 });

  const purposes = async (person) => (await person.call('vouchers/list')).rows.map((voucher) => voucher.purpose);
  expect(await purposes(admin)).toEqual(['supplierReturn', 'revaluation', 'purchase']);
  expect(await purposes(await hire('storekeeper'))).toEqual(['supplierReturn', 'purchase']);
});

test('a role without cost finds no value in vouchers, cards or reports', async () => {
  const { hire, addItem, receive } = await warehouse(server);
  const storekeeper = await hire('storekeeper');
  const item = await addItem({ cost: '7654321' });
  const { id } = await receive(item, 1);
  const period = { from: '2020-01-01', to: '2099-01-01' };
  const answers = [
    await storekeeper.call('vouchers/get', { id }),
    await storekeeper.call('vouchers/list'),
    await storekeeper.call('stock/card', { itemId: item.id }),
    await storekeeper.call('stock/report', period),
    await storekeeper.call('stock/reportTotals', period),
    await storekeeper.call('stock/move', { type: 'issue', itemId: item.id, qty: '1' }),
  ];
  expect(JSON.stringify(answers)).not.toMatch(/value|7654321/i);
});

test('vouchers, labels and the report print', async () => {
  const { admin, first, addItem, addLocation, receive, issue, count, transfer } = await warehouse(server);
  const item = await addItem({ tracking: 'lot', cost: '1500' });
  const lot = { lotNo: 'Lô 7' };
  const vouchers = [
    await receive(item, 9, lot),
    await issue(item, 1),
    await count(item, 7, lot),
    await transfer(item, 1, await addLocation('B2')),
  ];
  const labelled = {
    item: item.id,
    lots: item.id,
    voucher: vouchers[0].id,
    location: first.id,
    warehouse: first.warehouseId,
  };
  const replies = [
    ...vouchers.map(({ id }) => admin.post('vouchers/pdf', { id })),
    ...Object.entries(labelled).map(([of, id]) => admin.post('labels/pdf', { of, id })),
    admin.post('stock/reportPdf', { from: '2020-01-01', to: '2099-01-01' }),
  ];
  const pagesOf = (reply) => reply.body.match(/\/Type \/Page\b/g).length;
  for (const reply of await Promise.all(replies)) expect(pagesOf(reply)).toBe(1);
  expect(pagesOf(await admin.post('labels/pdf', { of: 'lots', id: item.id, copies: 25 }))).toBe(2);
  expect(pagesOf(await admin.post('labels/pdf', { of: 'item', id: item.id, copies: 3, paper: 'roll' }))).toBe(3);
});

test('a total is spelled out', async () => {
  expect(await amountInWords(1_205_021, 'VND', 'vi')).toBe(
    'Một triệu hai trăm lẻ năm nghìn không trăm hai mươi mốt đồng',
  );
  expect(await amountInWords(1_205_021, 'VND', 'en')).toBe('One million two hundred five thousand twenty-one dong');
  expect(await amountInWords(4005, 'USD', 'en')).toBe('Forty and 5/100 USD');
  expect(await amountInWords(0, 'VND', 'vi')).toBe('Không đồng');
});
