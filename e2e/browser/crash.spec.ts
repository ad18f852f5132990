import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import startStage from '../stage.cjs';
import { World } from '../world';
import { browserDriver, test } from './support/fixtures';

test('a screen that crashes offers a way back, and Sentry learns the company but nothing personal', async ({
  page,
}) => {
  let received = '';
  const sentry = createServer(async (request, response) => {
    const body = await text(request);
    received += body;
    response.setHeader('access-control-allow-origin', '*').end();
  }).listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  const stage = await startStage('--web', `--sentry=http://key@127.0.0.1:${sentry.address().port}/1`);

  try {
    const [app, world] = [browserDriver(page), new World(stage.address)];
    const { admin } = await world.company();
    const { company } = await admin.call('me/get');
    const broken = {
      contentType: 'text/javascript',
      body: `export default () => { throw new TypeError('Tuấn, ${admin.email}') }`,
    };
    await page.route('**/assets/profile-screen-*.js', (route) => route.fulfill(broken));
    await page.goto(stage.address);
    await world.signIn(app, admin);
    for (const label of ['More', 'Profile']) await app.tap(label);
    await app.see('This screen ran into a problem');
    await app.tap('Back');
    await app.see('Audit trail');

    await expect.poll(() => received).toContain('"type":"TypeError"');
    await expect.poll(() => received).toContain('"op":"rpc.client"');
    expect(received).toContain(`"tags":{"companyId":"${company.id}"}`);
    expect(received).not.toMatch(/Tuấn|test\.example|Mozilla|ip_address/);
  } finally {
    sentry.close();
    await stage.stop();
  }
});
