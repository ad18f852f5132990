import { readFileSync } from 'node:fs';
import { read, utils } from '@e965/xlsx';
import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { test } from './support/fixtures';

test('a list is exported as it is searched', async ({ app, page, world }) => {
  const { admin, stock } = await world.company();
  await stock({ sku: '00731', name: 'Coffee' }, 3);
  await stock({ sku: 'T-1', name: 'Green tea' }, 1);
  await world.signIn(app, admin);
  await app.tap('Add your items');
  await app.see('Green tea');
  await app.type('Search', 'coffee');
  await app.notSee('Green tea');

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export to Excel')]);
  const { Items } = read(readFileSync(await download.path())).Sheets;
  expect(utils.sheet_to_json(Items)).toMatchObject([{ SKU: '00731', 'On hand': 3 }]);
});

test('all data downloads as one ZIP file', async ({ app, page, world }) => {
  const { admin, stock } = await world.company();
  await stock({ sku: '00731', name: 'Coffee' }, 3);
  await world.signIn(app, admin);
  await app.see('Add your items');
  await page.goto('/import');

  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Download all data')]);
  const { 'Stock moves.xlsx': moves } = unzipSync(readFileSync(await download.path()));
  expect(utils.sheet_to_json(read(moves).Sheets['Stock moves'])).toMatchObject([{ SKU: '00731', Quantity: 3 }]);
});
