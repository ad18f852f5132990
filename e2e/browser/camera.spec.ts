import { inflateSync } from 'node:zlib';
import { expect } from '@playwright/test';
import { barcodePicture, filmPicture } from './support/camera-film';
import { test } from './support/fixtures';

const ELEMENTS = '(01)08931234500016(10)LOA7(17)680315';

for (const symbol of ['gs1datamatrix', 'gs1qrcode']) {
  test(`after the camera reads a ${symbol}, a receipt needs only the quantity and one tap`, async ({
    app,
    world,
    film,
  }) => {
    const { admin, hire } = await world.company();
    const { id } = await admin.call('items/save', {
      sku: 'CF-1',
      name: 'Coffee',
      unit: 'kg',
      barcode: '8931234500016',
      tracking: 'lot',
    });
    await world.signIn(app, await hire('Storekeeper'));
    await filmPicture(film, await barcodePicture(ELEMENTS, symbol));
    await app.tap('Scan');

    await app.type('Quantity', '12');
    await app.tap('Receive 12 kg');
    await app.see('Saved');
    expect((await admin.call('stock/byItem', { itemId: id })).lots).toMatchObject([
      { lotNo: 'LOA7', expiry: '2068-03-15', qty: '12' },
    ]);
  });
}

test('a keyboard scanner sends serial after serial, with its separator', async ({ app, world, film, page }) => {
  const { admin, hire } = await world.company();
  const { id } = await admin.call('items/save', {
    sku: 'G',
    name: 'Grinder',
    unit: 'piece',
    barcode: '8931234500016',
    tracking: 'serial',
  });
  await world.signIn(app, await hire('Storekeeper'));
  await filmPicture(film, await barcodePicture('A1', 'code128'));
  await app.tap('New receipt');
  await app.see('Working at');

  await page.getByLabel('Or type the code').click();
  for (const serialNo of ['S1', 'S2', 'S1']) {
    await page.keyboard.type(`010893123450001621${serialNo}`);
    await page.keyboard.press('Control+]');
    await page.keyboard.type('17680315\n');
  }
  await app.see('2 lines');
  await app.tap('Receive 1 item');
  await app.see('PN-00001');
  const { lots } = await admin.call('stock/byItem', { itemId: id });
  expect(lots.map((lot) => `${lot.serialNo} ${lot.expiry}`).sort()).toEqual(['S1 2068-03-15', 'S2 2068-03-15']);
});

/** The black squares on a label's page, which are its QR code, redrawn as a picture. */
function pictureOfLabel(pdf) {
  const [, stream] = /stream\n(.*?)\nendstream/s.exec(pdf.toString('latin1'));
  const boxes = [
    ...inflateSync(Buffer.from(stream, 'latin1'))
      .toString()
      .matchAll(/(\S+) (\S+) (\S+) (\S+) re\n/g),
  ];
  const squares = boxes
    .filter(([, , , width]) => width < 10)
    .map(([, x, y, side]) => `<rect x="${x}" y="${y}" width="${side}" height="${side}"/>`);
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 120 120">${squares.join('')}</svg>`,
  );
}

test('the camera reads back a printed lot label', async ({ app, world, film, request }) => {
  const { admin, hire } = await world.company();
  const { id } = await admin.call('items/save', { sku: 'CF-1', name: 'Coffee', unit: 'kg', tracking: 'lot' });
  await admin.call('stock/move', { type: 'receipt', itemId: id, qty: '5', lotNo: 'Mẻ 7', expiry: '2068-03-15' });
  const headers = { authorization: `Bearer ${admin.accessToken}` };
  const reply = await request.post('/labels/pdf', { headers, data: { of: 'lots', id, paper: 'roll' } });

  await world.signIn(app, await hire('Storekeeper'));
  await filmPicture(film, pictureOfLabel(await reply.body()));
  await app.tap('Scan');
  await app.see('Lot Mẻ 7 · Expires 15 Mar 2068');
});

test('a scan that is answered after its screen was left opens nothing', async ({ app, page, world }) => {
  const { admin } = await world.company();
  const [{ code }] = (await admin.call('locations/list')).rows;
  // Without a local copy, only the server can answer.
  await page.route('**/offline/changes', () => {});
  await world.signIn(app, admin);
  await app.tap('More');
  const held = new Promise((resolve) => void page.route('**/scan/resolve', resolve, { times: 1 }));
  await app.scan('Trace a lot', code);
  const request = await held;
  await app.tap('Back');
  await Promise.all([page.waitForResponse('**/scan/resolve'), request.continue()]);

  await page.waitForTimeout(500);
  await expect(page).toHaveURL(/more$/);
});
