import { addDays, dateIn } from '@erp/domain/core/dates';
import { fold, searchWords } from '@erp/domain/core/text';
import { expect, test } from 'vitest';
import { commit } from '../imports/files';
import { testServer } from '../support/test-server';

const server = await testServer();

test('the index finds what holds the words, whatever their length and characters', async () => {
  const { admin, addCustomer } = await server.company();
  await commit(admin, 'customers', ['Code,Name', ...Array.from({ length: 100 }, (_, n) => `W${n},W`)].join('\n'));
  const names = ['Đại lý Út', "L'Or & Co:*", 'a\\b 5%_x', '越南 咖啡店', 'Trà😀sữa (!|)', 'A-Z'];
  for (const name of names) await addCustomer({ name });
  const found = async (search) => (await admin.call('customers/list', { search, limit: 200 })).rows;
  const everyone = await found();

  const partsOf = ([...letters]) =>
    letters.flatMap((_, start) => [1, 2, 3, 5].map((length) => letters.slice(start, start + length).join('')));
  for (const search of new Set([...names.flatMap(partsOf), 'zq', 'ut ly', 'w', 'w9', 'or dai'])) {
    const holdsWords = ({ code, name }) => searchWords(search).every((word) => fold(`${code} ${name}`).includes(word));
    expect(await found(search), search).toEqual(everyone.filter(holdsWords));
  }
});

test('documents are found by their party and by their number, a page at a time in either order', async () => {
  const { admin, addCustomer } = await server.company();
  const [named, other] = [await addCustomer({ name: 'Quán 77' }), await addCustomer({ name: 'Khác' })];
  for (const [day, [party, number]] of [
    [named, '1'],
    [other, '77'],
    [named, '2'],
    [other, '3'],
  ].entries()) {
    const date = addDays(dateIn(server.clock.now().toISOString(), 'UTC'), day - 5);
    await admin.call('invoices/submit', {
      kind: 'receivable',
      partyId: party.id,
      number,
      date,
      dueDate: date,
      amount: 1000,
    });
  }
  async function numbers(input) {
    const { rows, nextCursor } = await admin.call('invoices/list', { ...input, limit: 1 });
    return [...rows.map((row) => row.number), ...(nextCursor ? await numbers({ ...input, cursor: nextCursor }) : [])];
  }
  expect(await numbers({ search: 'quan' })).toEqual(['2', '1']);
  expect(await numbers({ search: 'qu', descending: false })).toEqual(['1', '2']);
  expect(await numbers({ search: '77' })).toEqual(['2', '77', '1']);
  expect(await numbers({ search: 'quan', kind: 'payable' })).toEqual([]);
});

test('a BOM is sorted and found by the name that its product has now', async () => {
  const { admin, addItem } = await server.company();
  // With so many, "tr" is a common search, which does not go through the items' index.
  await commit(admin, 'items', ['SKU,Name', ...Array.from({ length: 20 }, (_, n) => `W${n},Trà`)].join('\n'));
  const [part, table, chair] = [await addItem(), await addItem({ name: 'Bàn' }), await addItem({ name: 'Ghế' })];
  for (const { id } of [table, chair])
    await admin.call('boms/save', { productItemId: id, lines: [{ itemId: part.id, qtyPerUnit: '1' }] });
  const names = async (search) => (await admin.call('boms/list', { search })).rows.map((bom) => bom.itemName);
  expect([await names(), await names('tr')]).toEqual([['Bàn', 'Ghế'], []]);
  await admin.call('items/save', { id: table.id, name: 'Trường kỷ' });
  expect([await names(), await names('tr')]).toEqual([['Ghế', 'Trường kỷ'], ['Trường kỷ']]);
});
