import { expect } from '@playwright/test';
import { test } from './support/fixtures';

async function openBoard(app, page, world) {
  const { admin, hire } = await world.company();
  const { id: customerId } = await admin.call('customers/save', { name: 'Quán Mộc' });
  const rep = await hire('Sales rep');
  const { id } = await rep.call('opportunities/save', { customerId, title: 'Second shop', value: 60_000_000 });
  await world.signIn(app, rep);
  await app.see('New order');
  await page.goto('/pipeline');
  const lane = (name) => page.getByRole('group', { name, exact: true });
  const cardIn = (name) => lane(name).getByRole('button', { name: /Second shop/ });
  await expect(cardIn('Lead')).toBeVisible();
  return { admin, id, lane, cardIn, stage: async () => (await admin.call('opportunities/get', { id })).stage };
}

test('a card is dragged by mouse, and a colleague’s move shows live', async ({ app, page, world }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const { admin, id, lane, cardIn, stage } = await openBoard(app, page, world);
  // The lanes take their width once the board has been measured.
  await expect(lane('Lost')).toBeInViewport({ ratio: 0.9 });
  const target = await lane('Proposal').boundingBox();
  await cardIn('Lead').hover();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + 200, { steps: 20 });
  await page.mouse.up();

  await expect.poll(stage).toBe('proposal');
  await expect(lane('Proposal')).toContainText(/Proposal\s*1\s*60,000,000/);
  await expect(page).toHaveURL(/pipeline/);

  await admin.call('opportunities/save', { id, stage: 'negotiation' });
  await expect(cardIn('Negotiation')).toBeVisible();
});

test.describe('on a phone', () => {
  test.use({ hasTouch: true });

  test('a finger carries a card to the edge, and the board scrolls to the last stage', async ({ app, page, world }) => {
    const { lane, cardIn, stage } = await openBoard(app, page, world);
    const card = await cardIn('Lead').boundingBox();
    const grip = { x: card.x + card.width - 20, y: card.y + 20 };
    const edge = page.viewportSize().width - 8;
    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });

    await touch('touchStart', grip);
    for (let x = grip.x; x < edge; x += 10) await touch('touchMove', { ...grip, x });
    await expect(lane('Lost')).toBeInViewport({ ratio: 0.9 });
    await touch('touchEnd');
    await expect.poll(stage).toBe('lost');
  });
});
