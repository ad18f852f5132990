import { read } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { sheetFiles } from '../../adapters/spreadsheets/sheet-files';
import { sheetsOf } from './files';

async function written(sheets, laterRows = []) {
  const workbook = await sheetFiles.create();
  for (const sheet of sheets) await workbook.addSheet({ name: 'A', headings: ['Value'], rows: [], ...sheet });
  await workbook.addRows(laterRows);
  return Buffer.concat(await workbook.finish());
}

test('a workbook keeps text as text, and dates and numbers as such', async () => {
  const row = ['00731', '=1+1', { date: '2027-03-08' }, { decimal: '2.75' }, { decimal: '123456789012.123456' }];
  const body = await written([{ name: 'A/B', headings: ['a', 'b', 'c', 'd', 'e'], rows: [row] }]);
  const { A2, B2, C2, D2, E2 } = read(body).Sheets['A-B'];
  expect([A2, B2, C2, D2, E2].map(({ t, w, f }) => f ?? `${t} ${w}`)).toEqual([
    's 00731',
    's =1+1',
    'n 08/03/2027',
    'n 2.75',
    's 123456789012.123456',
  ]);
});

test.each([
  ['<b> & "Trà" 😀', '<b> & "Trà" 😀'],
  [' two\nlines\t', ' two\nlines\t'],
  ['bell\u0007 _x0041_', 'bell\u0007 _x0041_'],
  [{ decimal: '-1234.50' }, '-1,234.50'],
  [{ decimal: '1234567890123.456' }, '1234567890123.456'],
  [{ date: '2027-03-01', time: '08:05' }, '01/03/2027 08:05'],
])('the cell %j shows as %j', async (cell, shown) => {
  expect(sheetsOf(await written([{ rows: [[cell]] }]))).toEqual([[['Value'], [shown]]]);
});

test('a long, wide sheet keeps each text in its place', async () => {
  const rowOf = (row) => Array.from({ length: 30 }, (_, column) => (column % 2 ? `${row}.${column}` : `c${column}`));
  const [headings, first, ...rest] = Array.from({ length: 500 }, (_, row) => rowOf(row));
  expect(sheetsOf(await written([{ headings, rows: [first] }], rest))).toEqual([[headings, first, ...rest]]);
});

test('sheets get names that Excel allows', async () => {
  const names = ['History', 'P&L 01/2027', 'x'.repeat(40), 'X'.repeat(40)];
  expect(read(await written(names.map((name) => ({ name })))).SheetNames).toEqual([
    'History 1',
    'P&L 01-2027',
    'x'.repeat(31),
    `${'X'.repeat(29)} 1`,
  ]);
});
