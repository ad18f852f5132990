import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('the chart’s cursor reads out a day and opens its documents, and the P&L downloads', async ({
  app,
  page,
  world,
}) => {
  const { admin } = await world.company();
  for (const [date, debit] of [
    ['2026-03-01', 111_000],
    ['2026-03-03', 4_567_890_123_456],
  ]) {
    const lines = [
      { account: 'opex', debit },
      { account: 'bank', credit: debit },
    ];
    await admin.call('journal/post', { date, memo: `Paid ${date}`, lines });
  }
  await page.setViewportSize({ width: 1440, height: 900 });
  await world.signIn(app, admin);
  await app.see('Cash on hand');
  await page.goto('/finance?from=2026-03-01&to=2026-03-05');

  await app.see('3 Mar');
  await expect(page.locator('[aria-label=Loading]:visible')).toHaveCount(0);
  const tick = await page.getByText('3 Mar', { exact: true }).last().boundingBox();
  await page.mouse.move(tick.x + tick.width / 2, tick.y - 80, { steps: 5 });
  await app.see('3 Mar 2026');
  await page.getByRole('link', { name: /Cash out\s*4,567,890,123,456/ }).click();
  await app.see('Paid 2026-03-03');
  await app.notSee('Paid 2026-03-01');

  await page.goto('/finance/profit-and-loss?from=2026-03-01&to=2026-03-31');
  const download = page.waitForEvent('download');
  for (const label of ['Export PDF', 'Tiếng Việt']) await app.tap(label);
  expect((await download).suggestedFilename()).toBe('lai-lo-2026-03-01-2026-03-31.pdf');
});
