import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a long list keeps its place under a record, and is live far from its top', async ({ app, page, world }) => {
  const { admin } = await world.company();
  const items = [];
  for (let n = 100; n < 230; n += 1)
    items.push(await admin.call('items/save', { sku: `S-${n}`, name: `Item ${n}`, unit: 'kg' }));
  await world.signIn(app, admin);
  for (const label of ['More', 'Items']) await app.tap(label);

  const row = page.getByRole('link', { name: 'Item 229' });
  await page.getByText('Item 100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(row).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await app.tap('Item 229');
  await expect(page).toHaveTitle('Item 229 · Erp System');
  await app.notSee('Item 228');
  await app.tap('Back');
  await expect(page).toHaveTitle('Items · Erp System');
  await expect(row).toBeInViewport();

  await admin.call('stock/move', { type: 'receipt', itemId: items.at(-1).id, qty: '7' });
  await expect(row).toContainText('7 kg');
});

test('a search made far down a list shows its first match', async ({ app, page, world }) => {
  const { admin } = await world.company();
  for (let n = 100; n < 230; n += 1) await admin.call('items/save', { sku: `S-${n}`, name: `Item ${n}`, unit: 'kg' });
  await world.signIn(app, admin);
  for (const label of ['More', 'Items']) await app.tap(label);

  await page.getByText('Item 100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Item 229')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await app.type('Search', 'item');
  await expect(page.getByText('Item 100')).toBeInViewport();
});
