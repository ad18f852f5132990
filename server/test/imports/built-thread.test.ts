import { expect, test } from 'vitest';
import { sheetThread } from '../../adapters/spreadsheets/sheet-thread';

test('the built worker reads a workbook, and a broken one does not hold up the next', async () => {
  const thread = sheetThread(new URL('../../dist/sheet-worker.js', import.meta.url));
  const rows = Array.from({ length: 1500 }, (_, index) => [`0${index}`, index]);
  const workbook = await thread.create();
  await workbook.addSheet({ name: 'A', headings: ['SKU', 'Price'], rows });
  const bytes = Buffer.concat(await workbook.finish());
  expect(
    await Promise.all([
      thread.read(bytes.subarray(0, 500), 'excel', 2000),
      thread.read(bytes, 'excel', 1000),
      thread.read(bytes, 'excel', 2000),
    ]),
  ).toEqual([
    { problem: 'unreadable' },
    { problem: 'tooManyRows' },
    { sheets: [{ name: 'A', rows: [['SKU', 'Price'], ...rows] }] },
  ]);
});
