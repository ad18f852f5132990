import { expect } from '@playwright/test';
import sharp from 'sharp';
import { test } from './support/fixtures';

const spend = (amount) => ({ type: 'spend', amount, category: 'other' });

async function choosePhoto(page, app, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Add photo')]);
  await chooser.setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
}

test.use({ serviceWorkers: 'allow' });

test('a long swipe approves or asks for a reason, and a short one does nothing', async ({ app, page, world }) => {
  const { admin, hire } = await world.company();
  const people = [await hire('Employee', { fullName: 'Khoa' }), await hire('Employee', { fullName: 'Hoa' })];
  for (const person of people) await person.call('requests/submit', spend(500_000));
  const statuses = () => Promise.all(people.map(async (person) => (await person.call('requests/list')).rows[0].status));
  await world.signIn(app, admin);
  await app.tap('Approvals');

  async function swipe(name, from, to) {
    const row = page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
    await row.hover();
    const { y } = await row.boundingBox();
    await page.mouse.move(from, y + 20);
    await page.mouse.down();
    await page.mouse.move(to, y + 20, { steps: 12 });
    await page.mouse.up();
  }

  await swipe('Hoa', 60, 170);
  await swipe('Khoa', 60, 340);
  await expect.poll(statuses).toEqual(['approved', 'pending']);
  await app.notSee('Khoa');

  await swipe('Hoa', 340, 60);
  await app.tap('Reject request');
  await app.see('Give a reason for rejecting');
  await app.type('Reason', 'No quote');
  await app.tap('Reject request');
  await expect.poll(statuses).toEqual(['approved', 'rejected']);
});

test('a photo is shrunk and stripped before it leaves the browser, and other files are refused', async ({
  app,
  page,
  world,
}) => {
  const { hire } = await world.company();
  await world.signIn(app, await hire('Employee'));
  for (const label of ['New request', 'Spend']) await app.tap(label);
  await app.type('Amount', '250000');
  await choosePhoto(page, app, Buffer.from('not a picture'));
  await app.see('This file is not an image');

  const large = sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } });
  const uploading = page.waitForRequest(/files\/upload/);
  await choosePhoto(
    page,
    app,
    await large
      .withExif({ IFD0: { Make: 'SecretCam' } })
      .jpeg()
      .toBuffer(),
  );
  const { width, exif } = await sharp((await uploading).postDataBuffer()).metadata();
  expect({ width, exif }).toEqual({ width: 1600, exif: undefined });

  await app.tap('Send for approval');
  await app.see('Attachments');
  await app.tap('Photo 1');
  await expect(page.getByLabel('Zoom in')).toBeVisible();
});

test('a push that opens the app shows its record once, and Profile switches its kind off', async ({
  app,
  page,
  world,
}) => {
  const { admin, hire } = await world.company();
  await (await hire('Employee')).call('requests/submit', spend(500_000));
  const [{ id, refType, refId }] = (await admin.call('notifications/list')).rows;
  await world.signIn(app, admin);
  await app.see('Hello, Tuấn');

  await page.goto('about:blank');
  await page.goto(`/#push?${new URLSearchParams({ id, refType, refId })}`);
  await app.see('Approve 500,000');
  await expect.poll(() => admin.call('notifications/unread')).toEqual({ count: 0 });
  await app.restart();
  for (const label of ['More', 'Profile']) await app.tap(label);
  await page.getByRole('switch', { name: 'Requests to decide', checked: true }).click();
  await expect.poll(async () => (await admin.call('push/settings')).muted).toEqual(['approval']);
});

test('the service worker shows a push as a notification', async ({ app, page, context, baseURL }) => {
  await context.grantPermissions(['notifications']);
  await app.see('Send code');
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  const devtools = await context.newCDPSession(page);
  const registered = new Promise((resolve) =>
    devtools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => first && resolve(first)),
  );
  await devtools.send('ServiceWorker.enable');
  const { registrationId } = await registered;

  const push = {
    title: 'Spend request from Khoa',
    body: 'Open it.',
    data: { id: '1', refType: 'approval', refId: '2' },
  };
  await devtools.send('ServiceWorker.deliverPushMessage', {
    origin: baseURL,
    registrationId,
    data: JSON.stringify(push),
  });
  const shown = async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title, body, data }) => ({
      title,
      body,
      data,
    }));
  await expect.poll(() => page.evaluate(shown)).toEqual([push]);
});
