import { InfiniteQueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from '../../../server/test/support/test-server';
import { PagedList } from '../../src/data/paged-list';
import { Phone } from '../support/phone';

const server = await testServer();
const patiently = { timeout: 20_000 };

/** "Item 10" to "Item 49", two to a page, scrolled to the end or by so many pages. */
async function longList(steps) {
  const { admin, addItem } = await server.company();
  const add = (name) => addItem({ name, sku: name });
  const items = [];
  for (let n = 10; n < 50; n += 1) items.push(await add(`Item ${n}`));
  const phone = await (await new Phone(server).launch()).signIn(admin);
  onTestFinished(() => phone.kill());

  const { queries } = phone.client.cache;
  const list = new PagedList(phone.client, 'items/list', { limit: 2 });
  const observer = new InfiniteQueryObserver(queries, list.options());
  const close = observer.subscribe(() => {});
  const pages = () => queries.getQueryData(list.queryKey).pages;
  const names = () => pages().flatMap((page) => page.rows.map((row) => row.name));
  async function scrollToEnd(steps = 30) {
    for (let step = 0; step < steps && pages().at(-1).nextCursor; step += 1) await list.loadMore(observer);
  }
  await observer.refetch({ cancelRefetch: false });
  await scrollToEnd(steps);
  phone.requests.length = 0;
  const pagesRead = () => phone.requests.filter((name) => name === 'items/list').length;
  const rename = (index, name) => admin.call('items/save', { id: items[index].id, name });
  return { phone, list, observer, close, names, scrollToEnd, pagesRead, add, rename };
}

test('reading a long list again reads only the pages around the view, and keeps the rest', async () => {
  const { list, observer, names, pagesRead, rename } = await longList();
  list.showRows(20, 21);
  await rename(20, 'Item 30 renamed');
  await observer.refetch();
  expect(names()).toHaveLength(40);
  expect(names()[20]).toBe('Item 30 renamed');
  expect(pagesRead()).toBe(3);
});

test('the page in view is live at any depth, and others catch up when they come into view', async () => {
  const { list, names, pagesRead, rename } = await longList();
  list.showRows(30, 31);
  onTestFinished(list.follow());
  await rename(0, 'Item 10 renamed');
  await rename(30, 'Item 40 renamed');
  await expect.poll(() => names()[30], patiently).toBe('Item 40 renamed');
  expect(names()[0]).toBe('Item 10');

  list.showRows(0, 1);
  await expect.poll(() => names()[0], patiently).toBe('Item 10 renamed');
  expect(pagesRead()).toBe(0);
});

test('a new row in the middle shifts the pages below it without losing or repeating any row', async () => {
  const { list, names, scrollToEnd, pagesRead, add } = await longList();
  const expected = [...names(), 'Item 30a'].sort();
  list.showRows(20, 21);
  onTestFinished(list.follow());
  await add('Item 30a');
  await expect.poll(names, patiently).toEqual(expected.slice(0, 24));
  expect(pagesRead()).toBe(3);

  await scrollToEnd();
  expect(names()).toEqual(expected);
});

test('a list that loses the network half way down goes on from the local copy, and later from the server', async () => {
  const { phone, list, observer, names, scrollToEnd, rename } = await longList(10);
  await phone.client.copy.sync();
  list.showRows(20, 21);
  phone.device.setOffline(true);
  await scrollToEnd();
  expect(names()).toEqual(Array.from({ length: 40 }, (_, index) => `Item ${index + 10}`));

  await phone.reconnect();
  await phone.client.read('me/get', {});
  await observer.refetch();
  list.showRows(38, 39);
  onTestFinished(list.follow());
  await rename(39, 'Item 49 renamed');
  await expect.poll(() => names()[39], patiently).toBe('Item 49 renamed');
});

test('a closed list keeps only its first pages', async () => {
  const { close, names } = await longList();
  close();
  expect(names()).toHaveLength(8);
});
