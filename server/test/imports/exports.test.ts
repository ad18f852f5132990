import { read } from '@e965/xlsx';
import { operationNames, operationOf } from '@erp/domain/contract';
import { schemaAt } from '@erp/domain/core/schema-walk';
import { isExportable } from '@erp/domain/exports/exportable';
import { importKinds } from '@erp/domain/imports/kinds';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { refusal, testServer } from '../support/test-server';
import { takeTour } from '../tour/tour';
import { commit, download, exported, preview, rowsOf, sheetsOf } from './files';

const server = await testServer();
const tour = await takeTour(server);
const touredSteps = [...tour.steps];

/** An id, a date or key as the API writes it, or an object. The tour's own words are all Vietnamese or phrases. */
const RAW = /^[\da-f-]{36}$|^\d{4}-\d\d|^[a-z][a-zA-Z_]{2,}$|\[object|undefined|NaN/;

const faultsOf = (bytes) =>
  sheetsOf(bytes).flatMap(([headings, ...rows]) => [
    ...headings.filter((heading, index) => headings.indexOf(heading) !== index).map((heading) => `${heading} twice`),
    ...new Set(
      rows.flatMap((row) => row.flatMap((cell, index) => (RAW.test(cell) ? `${headings[index]}: ${cell}` : []))),
    ),
  ]);

test.each(operationNames.filter(isExportable))('%s exports with headings and words for everything', async (name) => {
  const { person, input } = touredSteps.findLast((step) => step.name === name && step.status === 200);
  expect(faultsOf(await exported(person, name, input))).toEqual([]);
});

test('every query over a period or a date can be exported, but for totals of lists that can', () => {
  const isReport = (name) =>
    operationOf(name).kind === 'query' &&
    ['from', 'asOf', 'period'].some((key) => schemaAt(operationOf(name).input, [key]));
  expect(
    operationNames.filter((name) => isReport(name) && !isExportable(name) && !/totals$|\/get$/i.test(name)),
  ).toEqual([]);
});

test('an export keeps text as text, has real numbers and dates, and follows filters, language and field rules', async () => {
  const { admin, hire, addItem, receive } = await server.company();
  const item = await addItem({ sku: '00731', name: '=1+1 _x0041_', price: 7_654_321, tracking: 'lot' });
  await addItem({ name: 'Other' });
  await receive(item, 2.75, { lotNo: 'L1', expiry: '2099-06-30' });
  const cellsOf = (bytes) => Object.values(Object.values(read(bytes).Sheets)[0]).map(({ t, w, f }) => f ?? `${t} ${w}`);
  const cells = cellsOf(await exported(admin, 'items/list', { search: '00731' }));
  expect(cells).toEqual(
    expect.arrayContaining(['s SKU', 's 00731', 's =1+1 _x0041_', 'n 7,654,321', 'n 2.75', 's By lot']),
  );
  expect(cells).not.toContain('s Other');
  expect(cellsOf(await exported(admin, 'exports/stockLots'))).toContain('n 30/06/2099');

  const clerk = await hire({
    modules: ['inventory'],
    fieldRules: [{ entity: 'Item', field: 'price', access: 'hidden' }],
  });
  clerk.language = 'vi';
  const seen = cellsOf(await exported(clerk, 'items/list')).join();
  expect(seen).toContain('Theo lô');
  expect(seen).not.toMatch(/654|Giá bán/);
  expect(await refusal(exported(clerk, 'users/list'))).toMatchObject({ status: 403 });
  expect(await refusal(exported(admin, 'items/save'))).toMatchObject({ status: 400 });
});

describe.each(['vi', 'en'])('in %s', (language) => {
  test.each([
    ['items', 'items/list'],
    ['customers', 'customers/list'],
    ['suppliers', 'suppliers/list'],
    ['staff', 'users/list'],
    ['boms', 'boms/list'],
    ['openingStock', 'exports/stockLots'],
    ['unpaidInvoices', 'invoices/list'],
  ])('an export of %s imports back unchanged', async (kind, list) => {
    tour.admin.language = language;
    const result = await commit(tour.admin, kind, await exported(tour.admin, list));
    expect(result).toMatchObject({ errors: [], created: 0, updated: 0 });
    expect(result.unchanged).toBeGreaterThan(0);
  });

  test('exports make the same records in a new company', async () => {
    const [from, to] = [await server.company(), await server.company()];
    from.admin.language = language;
    const packs = [
      { name: 'thùng', qty: '24', barcode: '0123' },
      { name: 'lốc', qty: '1.250' },
    ];
    const item = await from.addItem({
      sku: '00731',
      packs,
      tracking: 'lot',
      vatRate: null,
      cost: '1.125',
      minStock: '2.75',
    });
    await from.receive(item, 8, { lotNo: '007', expiry: '2099-02-01' });
    await from.addCustomer({
      taxCode: '0100109106',
      creditLimit: 0,
      contacts: [{ name: 'An' }, { name: 'Bình', phone: '0901', role: 'Chủ' }],
    });
    const withoutIds = (rows) =>
      JSON.parse(JSON.stringify(rows, (key, value) => (/^id$|Id$/.test(key) ? undefined : value)));
    for (const [kind, list] of Object.entries({
      items: 'items/list',
      customers: 'customers/list',
      openingStock: 'exports/stockLots',
    }))
      await commit(to.admin, kind, await exported(from.admin, list));
    for (const list of ['items/list', 'customers/list', 'exports/stockLots'])
      expect(withoutIds(await rowsOf(to.admin, list))).toEqual(withoutIds(await rowsOf(from.admin, list)));
  });

  test.each(Object.keys(importKinds))('every column of the template for %s is matched', async (kind) => {
    tour.admin.language = language;
    const result = await preview(tour.admin, kind, await download(tour.admin, 'imports/template', { kind }));
    expect(result).toMatchObject({ errors: [], rowCount: 0 });
    expect(Object.values(result.mapping).filter(Boolean)).toEqual(result.headings);
  });
});

test('an administrator downloads all data, with attachments and without secrets', async () => {
  tour.admin.language = 'en';
  const files = unzipSync(await download(tour.admin, 'exports/all', { withFiles: true }));
  const workbooks = Object.entries(files).filter(([name]) => name.endsWith('.xlsx'));
  expect(workbooks.flatMap(([name, bytes]) => faultsOf(bytes).map((fault) => `${name} ${fault}`))).toEqual([]);
  // The tour makes a record of every kind.
  expect(
    sheetsOf(files['Contents.xlsx'])[0]
      .slice(1)
      .filter(([, rows, note]) => rows === '0' || note),
  ).toEqual([]);
  expect(Object.keys(files)).toContainEqual(expect.stringMatching(/^Attachments\/\d+ 42 bill.xml$/));
  const everything = JSON.stringify(workbooks.map(([, bytes]) => sheetsOf(bytes)));
  const pushToken = tour.manager.id;
  for (const secret of [pushToken, tour.admin.sessionId]) expect(everything).not.toContain(secret);
});

test('one warehouse’s stock report has no columns for values', async () => {
  const [{ id: warehouseId }] = await rowsOf(tour.admin, 'warehouses/list');
  const [[headings]] = sheetsOf(await exported(tour.admin, 'stock/report', { ...tour.month, warehouseId }));
  expect(headings.slice(3)).toEqual(['Opening quantity', 'Quantity in', 'Quantity out', 'Closing quantity']);
});
