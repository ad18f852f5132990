import { expect } from '@playwright/test';
import { browserDriver, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

test('a second window sees stock fall without reloading, and follows a sign-out', async ({ app, world, context }) => {
  const { admin, stock } = await world.company();
  const item = await stock({ minStock: '10' }, 12);
  const customer = await admin.call('customers/save', { name: 'Quán Mộc' });
  const { id } = await admin.call('orders/submit', { customerId: customer.id, lines: [{ itemId: item.id, qty: '3' }] });
  await world.signIn(app, admin);
  await app.tap('More');

  const window = await context.newPage();
  const second = browserDriver(window);
  await window.goto(`/items/${item.id}`);
  await second.see('12 kg');
  await admin.call('orders/confirm', { id });
  await admin.call('orders/deliver', { id });
  await second.see('Low stock');
  await second.see('9 kg');

  for (const label of ['Profile', 'Sign out']) await app.tap(label);
  await second.see('Sign in to Erp System');
});

test('two tabs share one queue, and signing out with it unsent asks first', async ({ app, world, context, page }) => {
  const { admin } = await world.company();
  await world.signIn(app, admin);
  for (const label of ['More', 'Profile']) await app.tap(label);
  await app.see('Ready to work offline');
  await app.setOffline(true);

  for (const [name, tab] of [
    ['An', page],
    ['Bình', await context.newPage()],
  ]) {
    const driver = browserDriver(tab);
    await tab.goto('/customers/new');
    await driver.type('Name', name);
    await driver.tap('Save customer');
    await driver.see('Saved on this device');
  }
  await app.see('Waiting to send · 2');
  for (const label of ['More', 'Profile', 'Sign out']) await app.tap(label);
  await app.see('2 things have not been sent');
  await page.keyboard.press('Escape');

  await app.setOffline(false);
  await app.notSee('Waiting to send');
  expect((await admin.call('customers/list')).rows.map((customer) => customer.name)).toEqual(['An', 'Bình']);
});

test('Back asks before it drops what was typed', async ({ app, world, page }) => {
  await world.signIn(app, (await world.company()).admin);
  for (const label of ['More', 'Items', 'Add item']) await app.tap(label);
  await app.type('Item name', 'Coffee');
  await page.goBack();
  await app.tap('Discard and leave');
  await app.see('No items yet');
  await expect(page).toHaveURL(/\/items$/);
});

test('a half-built voucher is still there after the page is closed', async ({ app, world, page }) => {
  const { admin, stock } = await world.company();
  const { id } = await stock({}, 5);
  await world.signIn(app, admin);
  await app.see('Hello');
  await page.goto('/vouchers/new/receipt');
  await app.type('Or type the code', 'CF-1');
  await app.tap('Find code');
  await app.see('Receive 1 item');
  await page.reload();
  await app.tap('Receive 1 item');
  await expect.poll(async () => (await admin.call('items/get', { id })).onHand).toBe('6');
  await app.see('PN-00002');
  await page.goto('/vouchers/new/receipt');
  await app.see('Post voucher');
});

test('a link that is pressed twice within a frame opens its screen once', async ({ app, page, world }) => {
  await world.signIn(app, (await world.company()).admin);
  await app.tap('More');
  await page.getByRole('link', { name: 'Customers' }).evaluate((link) => [link.click(), link.click()]);
  await app.see('Add customer');
  await app.tap('Back');
  await app.see('Audit trail');
});

test('the Tab key stays out of the tab bar while a screen covers it', async ({ app, page, world }) => {
  await world.signIn(app, (await world.company()).admin);
  for (const label of ['More', 'Customers']) await app.tap(label);
  await page.getByRole('button', { name: 'Back' }).focus();
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);

  await app.tap('Back');
  await page.getByRole('tab', { name: 'Home' }).press('Enter');
  await app.see('Hello');
});

test('the second half of a double tap does not press what the first one opened', async ({ page, app, world }) => {
  const { admin, stock } = await world.company();
  await stock({}, 1);
  await world.signIn(app, admin);
  for (const label of ['More', 'Items']) await app.tap(label);
  await page.getByText('Coffee').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await app.tap('Low stock');
  await app.see('Nothing matches');
});
