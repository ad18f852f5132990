import { MINUTE } from '@erp/domain/core/dates';
import { unzipSync } from 'fflate';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { sheetFiles } from '../../adapters/spreadsheets/sheet-files';
import { ExcelWorkbook } from '../../adapters/spreadsheets/write-excel';
import { handlers } from '../../src/modules';
import { refusal, testServer } from '../support/test-server';
import { takeTour } from '../tour/tour';
import { commit, download, sheetsOf } from './files';

vi.mock('@erp/domain/imports/kinds', async (original) => ({ ...(await original()), MAX_IMPORT_ROWS: 450 }));

const server = await testServer();
// After an abort `fetch` opens a spare connection, which a closing server would wait for.
afterAll(() => server.http.server.closeAllConnections());

/** Each workbook's first sheet without its headings, and the size of any other file. */
const allDataOf = async (person, input = {}) =>
  Object.fromEntries(
    Object.entries(unzipSync(await download(person, 'exports/all', input))).map(([name, bytes]) => [
      name,
      name.endsWith('.xlsx') ? sheetsOf(bytes)[0].slice(1) : bytes.length,
    ]),
  );

/** Downloads stop before their first workbook, until they are released. */
function holdDownloads() {
  const { create } = sheetFiles;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const held = vi.spyOn(sheetFiles, 'create').mockImplementation(() => released.then(create));
  onTestFinished(() => held.mockRestore());
  return { release, reached: (count) => expect.poll(() => held.mock.calls.length).toBe(count) };
}

const connectionsInUse = () => server.services.pool.totalCount - server.services.pool.idleCount;

const overHttp = async (person, signal) => {
  const headers = { authorization: `Bearer ${await person.token()}`, 'content-type': 'application/json' };
  return (await fetch(`${server.address}/exports/all`, { method: 'POST', headers, body: '{}', signal })).arrayBuffer();
};

test('records that are read a page at a time are what their own queries answer, for any role', async () => {
  const tour = await takeTour(server);
  const keeper = await tour.hire(
    await tour.admin.call('roles/save', { name: 'IT', rank: 20, modules: ['admin', 'inventory'] }),
  );
  const ofBoth = async () => [await allDataOf(tour.admin, { withFiles: true }), await allDataOf(keeper)];
  const byPage = await ofBoth();

  const getters = Object.values(handlers).filter((handler) => handler.many);
  expect(getters).toHaveLength(7);
  for (const getter of getters) {
    const { many } = getter;
    delete getter.many;
    onTestFinished(() => void (getter.many = many));
  }
  expect(byPage).toEqual(await ofBoth());
  const notes = Object.fromEntries(byPage[1]['Contents.xlsx'].map(([name, , note]) => [name, note]));
  expect(notes).toMatchObject({ 'Stock moves': '', Requests: expect.stringContaining('Incomplete') });
});

test('a long table is cut into workbooks, and loses no row', async () => {
  const { admin } = await server.company();
  const skus = Array.from({ length: 900 }, (_, index) => `S${1000 + index}`);
  for (const some of [skus.slice(0, 450), skus.slice(450)])
    await commit(admin, 'items', ['SKU,Name', ...some.map((sku) => `${sku},Item ${sku}`)].join('\n'));
  const files = await allDataOf(admin);
  const workbooks = [files['Items.xlsx'], files['Items 2.xlsx'], files['Items 3.xlsx']];
  expect(workbooks.map((rows) => rows.length)).toEqual([400, 400, 100]);
  expect(workbooks.flat().map(([sku]) => sku)).toEqual(skus);
  expect(files['Contents.xlsx']).toContainEqual(['Items', '900', '']);
});

test('all data is of the moment when its download began', async () => {
  const { admin, addItem, receive } = await server.company();
  const item = await addItem();
  await receive(item, 5, { unitCost: '100' });
  const before = await allDataOf(admin);

  const { reached, release } = holdDownloads();
  const during = allDataOf(admin);
  await reached(1);
  await receive(item, 7, { unitCost: '100' });
  release();
  expect(await during).toEqual(before);
  expect((await allDataOf(admin))['Stock moves.xlsx']).toHaveLength(2);
});

test('signing out breaks a download off', async () => {
  const { admin } = await server.company();
  const { reached, release } = holdDownloads();
  const downloading = overHttp(admin);
  await reached(1);
  await admin.call('auth/signout');
  release();
  await expect(downloading).rejects.toThrow(TypeError);
});

test('a third download at once is refused, and those that are given up free their place', async () => {
  const { admin } = await server.company();
  const { reached, release } = holdDownloads();
  const leaving = new AbortController();
  const two = Promise.allSettled([overHttp(admin, leaving.signal), overHttp(admin, leaving.signal)]);
  await reached(2);
  expect(await refusal(allDataOf(admin))).toMatchObject({ status: 429 });

  leaving.abort();
  await two;
  release();
  await expect.poll(connectionsInUse).toBe(0);
  expect(await allDataOf(admin)).toHaveProperty(['Contents.xlsx']);
});

test('a download that nobody reads is dropped, with its transaction', async () => {
  const { admin } = await server.company();
  // Larger than what a stream holds unread.
  vi.spyOn(ExcelWorkbook.prototype, 'finish').mockResolvedValue([Buffer.alloc(1e6)]);
  const { setTimeout } = globalThis;
  vi.spyOn(globalThis, 'setTimeout').mockImplementation((run, wait, ...more) =>
    setTimeout(run, wait === 2 * MINUTE ? 50 : wait, ...more),
  );
  onTestFinished(() => vi.restoreAllMocks());

  const request = { name: 'exports/all', body: {}, token: await admin.token(), language: 'en' };
  const { body } = (await server.pipeline.run(request)).output;
  await expect.poll(() => body.destroyed).toBe(true);
  await expect.poll(connectionsInUse).toBe(0);
});
