import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { fieldCatalog } from '@erp/domain/field-catalog';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import startStage from '../stage.cjs';
import { World } from '../world';
import { browserDriver, test } from './support/fixtures';

const lister = fileURLToPath(new URL('../../app/test/support/print-routes.ts', import.meta.url));
const paths = JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', lister], { encoding: 'utf8' }));

const parameters = (path) => path.split(':').length;
const pathOf = (href) =>
  paths
    .filter((path) => new RegExp(`^/${path.replace(/:\w+/g, '[^/]+')}(\\?|$)`).test(href))
    .sort((a, b) => parameters(a) - parameters(b))[0];

/** An id, an ISO date, or what JavaScript prints for a missing value. */
const RAW_TEXT = /[0-9a-f]{8}-[0-9a-f]{4}-|\b\d{4}-\d\d-\d\d\b|\b(undefined|null|NaN)\b|\[object/;

/** Tabs and a sheet's choices are buttons, so no link leads to these. */
const BEHIND_BUTTONS = ['more', 'approvals', 'attendance', 'payments/new-credit-note'];

async function visitor(browser, world, person, options) {
  const page = await (
    await browser.newContext({ baseURL: world.address, serviceWorkers: 'block', ...options })
  ).newPage();
  const problems = [];
  const note = (problem) => problems.push(`${pathOf(page.url().replace(world.address, ''))}: ${problem}`);
  page.on('pageerror', note);
  page.on('console', (message) => message.type() === 'error' && note(`${message.text()} ${message.location().url}`));

  let inFlight = 0;
  page.on('request', () => (inFlight += 1));
  for (const ending of ['requestfinished', 'requestfailed']) page.on(ending, () => (inFlight -= 1));
  await page.addInitScript(axe.source);

  const app = browserDriver(page);
  await page.goto('/');
  await world.signIn(app, person);
  await app.see('Hello');

  async function open(href, { audits }) {
    // As the browser's Forward button would. Loading the app anew for each screen takes several times as long.
    await page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, href);
    // The navigator puts its own state on the entry once the new screen has replaced the last one.
    await page.waitForFunction(() => history.state);
    do await page.waitForTimeout(60);
    while (inFlight > 0);
    await expect(page.locator('[role=heading]:visible').first(), href).toBeVisible();
    await expect(page.locator('[aria-label=Loading]:visible, [aria-label="Đang tải"]:visible'), href).toHaveCount(0);
    expect(pathOf(await page.evaluate(() => location.pathname))).toBe(pathOf(href));
    const raw = RAW_TEXT.exec(await page.locator('body').innerText());
    if (raw) note(`shows "${raw[0]}"`);
    const { violations = [] } = audits
      ? await page.evaluate("axe.run({ resultTypes: ['violations'] }).then(({ violations }) => ({ violations }))")
      : {};
    for (const { impact, id, nodes } of violations)
      if (impact === 'serious' || impact === 'critical')
        note(`${id} ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
  }

  return { page, app, open, problems };
}

/** Records in states that the demo company lacks, whose buttons lead to screens that nothing else does. */
async function rareRecords(admin, accountant) {
  const [{ id: partyId }] = (await admin.call('suppliers/list')).rows;
  const [{ id: itemId }] = (await admin.call('items/list', { search: 'HH-PHIN' })).rows;
  const receipt = await admin.call('stock/move', { type: 'receipt', itemId, qty: '10', supplierId: partyId });
  const { date } = await admin.call('vouchers/get', { id: receipt.id });
  const bill = (number) => ({ kind: 'payable', partyId, number, date, dueDate: date, amount: 180_000 });
  const [{ id: moveId }] = receipt.moves;
  const bills = [
    await accountant.call('invoices/submit', bill('9001')),
    await accountant.call('invoices/submit', { ...bill('9002'), receipts: [{ moveId }] }),
  ];
  for (const { approvalId } of bills) await admin.call('approvals/decide', { id: approvalId, decision: 'approved' });
  await admin.call('vouchers/returnToSupplier', { id: receipt.id, lines: [{ moveId, qty: '1' }] });
  const deposit = await admin.call('payments/record', { partyId, amount: 1000, allocations: [] });
  const draft = await admin.call('invoices/save', bill('9003'));
  return [`/vouchers/${receipt.id}`, `/invoices/${bills[0].id}`, `/invoices/${draft.id}`, `/payments/${deposit.id}`];
}

test('every screen opens without a console error or a serious accessibility finding, also with every field hidden', async ({
  browser,
}) => {
  test.setTimeout(600_000);
  const stage = await startStage('--web', '--demo');
  try {
    const world = new World(stage.address);
    const admin = await world.person('tuan@banmai.example');
    const { role } = await admin.call('me/get');
    const fieldRules = fieldCatalog().flatMap(({ entity, field, accesses }) =>
      accesses.includes('hidden') ? { entity, field, access: 'hidden' } : [],
    );
    const { id: roleId } = await admin.call('roles/save', { ...role, id: undefined, name: 'Blinkered', fieldRules });
    const blinkered = await admin.call('users/save', { email: 'blinkered@banmai.example', fullName: 'Mai', roleId });

    const phone = await visitor(browser, world, admin, { viewport: { width: 390, height: 844 } });
    await phone.open('/profile', { audits: false });
    await phone.app.tap('Tiếng Việt');
    await phone.app.see('Ngôn ngữ');
    const desk = await visitor(browser, world, admin, { viewport: { width: 1440, height: 900 }, colorScheme: 'dark' });
    const hidden = await visitor(browser, world, blinkered, { viewport: { width: 1440, height: 900 } });

    // Screens are found by following links. A record's buttons depend on its state, so a few of each kind are read.
    const found = new Map([['', ['/']], ...BEHIND_BUTTONS.map((path) => [path, [`/${path}`]])]);
    async function collectLinks() {
      for (const href of await phone.page
        .locator('a[href^="/"]')
        .evaluateAll((links) => links.map((link) => link.getAttribute('href')))) {
        found.set(pathOf(href), [...new Set([...(found.get(pathOf(href)) ?? []), href])]);
      }
    }
    for (const href of await rareRecords(admin, await world.person('trang@banmai.example'))) {
      await phone.open(href, { audits: true });
      await collectLinks();
    }
    for (const [path, [href, ...others]] of found) {
      await Promise.all([
        phone.open(href, { audits: true }),
        desk.open(href, { audits: true }),
        hidden.open(href, { audits: false }),
      ]);
      await collectLinks();
      for (const other of others.slice(0, 8)) {
        if (paths.every((each) => found.has(each) || !each.startsWith(`${path}/`))) break;
        await phone.open(other, { audits: false });
        await collectLinks();
      }
    }

    expect
      .soft(
        paths.filter((path) => !found.has(path)),
        'screens that no link reaches',
      )
      .toEqual([]);
    expect({ phone: phone.problems, desk: desk.problems, hidden: hidden.problems }).toEqual({
      phone: [],
      desk: [],
      hidden: [],
    });
  } finally {
    await stage.stop();
  }
});
