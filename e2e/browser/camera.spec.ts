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
