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
