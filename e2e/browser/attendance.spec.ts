import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('refused location is explained, and the other method is offered only where the site takes either', async ({
  app,
  page,
  world,
}) => {
  const { admin, hire } = await world.company();
  const { id } = await admin.call('sites/save', { name: 'Roastery', lat: 12, lng: 108, radiusM: 200, method: 'gps' });
  await world.signIn(app, await hire('Employee', { siteId: id }));
  for (const label of ['Not clocked in', 'Clock In']) await app.tap(label);
  for (const text of ['taken only when you clock in or out', 'The browser has not allowed it']) await app.see(text);

  const face = page.getByRole('radio', { name: 'Face' });
  await expect(face).toHaveCount(0);
  await admin.call('sites/save', { id, method: 'either' });
  await expect(face).toBeVisible();
});

test('the timesheet downloads as an Excel file', async ({ app, page, world }) => {
  await world.signIn(app, (await world.company()).admin);
  for (const label of ['More', 'Timesheet']) await app.tap(label);
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export to Excel')]);
  expect(download.suggestedFilename()).toMatch(/^Timesheet \d{4}-\d\d\.xlsx$/);
});
