import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { refusal, testServer } from '../support/test-server';
import { commit, preview, remarks, rowsOf, workbook } from './files';

const server = await testServer();
const { admin, addItem } = await server.company();
await addItem({ sku: 'LOT-1', tracking: 'lot' });

const valuesOf = ({ changes, errors }) => [
  ...remarks(errors),
  ...changes.map(({ values }) => values.map(({ value }) => value.replace('\u00a0', ' ')).join('; ')),
];

describe('a file as people save it gives the same as a clean one', () => {
  const head = 'Mã hàng,Tên hàng,ĐVT,Giá bán,Tồn tối thiểu';
  const rows = '00731,Cà phê,kg,1250000,2.75\nB2,"Sữa, đặc",hộp,25000,1200';
  const clean = `${head}\n${rows}\n`;
  const cells = [
    head.split(','),
    [{ t: 'n', v: 731, z: '00000' }, 'Cà phê', 'kg', 1_250_000, 2.7500000000000004],
    ['B2', 'Sữa, đặc', 'hộp', '25.000', 1200],
  ];

  test.each(
    Object.entries({
      clean,
      'a byte-order mark and mixed line ends': `\ufeff${clean.replace('\n', '\r\n')}`,
      'decomposed accents': clean.normalize('NFD'),
      'capitals, stars and units in headings': `MÃ HÀNG (*),TÊN HÀNG ,đvt,Giá bán (VNĐ),TON TOI THIEU\n${rows}`,
      'English headings': `Internal Reference,Name,Unit of Measure,Sales Price,Minimum stock\n${rows}`,
      'title rows': `Công ty Thử\nDanh sách hàng hóa, tháng 3\n\n${clean}`,
      'a row of groups above the headings': `Hàng hóa,,,Số liệu,\n${clean}`,
      'a row of units': `${head}\n,,,(VND),(kg)\n${rows}`,
      'a row that numbers the columns': `${head}\nA,B,C,1,2\n${rows}`,
      'empty rows and headings repeated': `${head}\n${rows.replace('\n', `\n\n,,,,\n${head}\n`)}`,
      'totals and signatures': `${clean}Tổng cộng,,,1275000,\nNgười lập biểu,,Giám đốc\nLan,,Minh`,
      'semicolons, decimal commas and dotted thousands': `sep=;\n${head.replaceAll(',', ';')}\n00731;Cà phê;kg;1.250.000;2,75\nB2;Sữa, đặc;hộp;25.000 đ;1.200`,
      'tabs and thousands commas': `${head.replaceAll(',', '\t')}\n00731\tCà phê\tkg\t1,250,000\t2.75\nB2\tSữa, đặc\thộp\t25,000\t1,200`,
      'a workbook behind a sheet of notes': workbook({ Notes: [['Read me']], Items: cells }),
      'an old .xls': workbook({ Items: cells }, 'xls'),
    }),
  )('%s', async (_, content) => {
    const result = await preview(admin, 'items', content);
    expect(valuesOf(result)).toEqual(['00731; Cà phê; kg; 1,250,000 ₫; 2.75', 'B2; Sữa, đặc; hộp; 25,000 ₫; 1,200']);
    expect(result.rowCount).toBe(2);
  });
});

test('a semicolon file is saved as it was previewed', async () => {
  const { admin } = await server.company();
  await commit(admin, 'items', 'Mã hàng;Tên hàng;Tồn kho;Giá bán\nA;Trà;2,75;1.250.000');
  await commit(admin, 'openingStock', 'Mã hàng;Tên hàng;Tồn kho;Giá bán\nA;Trà;2,75;1.250.000');
  expect(await rowsOf(admin, 'items/list')).toMatchObject([{ onHand: '2.75', price: 1_250_000 }]);
});

test('a quantity column holding only 1.250 is asked about, not guessed', async () => {
  const file = 'Mã hàng;Số lượng;Số lô\nLOT-1;1.250;L1';
  const asked = await preview(admin, 'openingStock', file);
  expect(asked.questions).toMatchObject([{ input: 'decimalMark', message: 'What does “1.250” mean in this file?' }]);
  expect(asked.errors).toMatchObject([{ row: 2, column: 'Số lượng' }]);
  expect((await commit(admin, 'openingStock', file)).committed).toBe(false);
  expect(valuesOf(await preview(admin, 'openingStock', file, { decimalMark: ',' }))).toEqual(['LOT-1; 1,250; L1']);
  expect(valuesOf(await preview(admin, 'openingStock', file, { decimalMark: '.' }))).toEqual(['LOT-1; 1.25; L1']);
  // A column that is written both ways proves nothing.
  expect((await preview(admin, 'openingStock', `${file}\nLOT-1;2,5;L2\nLOT-1;2.5;L3`)).questions).toHaveLength(1);
});

test('dates take the order that their column proves, and are asked about otherwise', async () => {
  const expiries = async (dates, more) => {
    const file = [
      ['Mã hàng', 'Số lượng', 'Số lô', 'HSD'],
      ...dates.map((date, index) => ['LOT-1', 1, `L${index}`, date]),
    ];
    const { changes, questions } = await preview(admin, 'openingStock', file, more);
    return questions[0]?.options ?? changes.map(({ values }) => values.at(-1).value);
  };
  expect(await expiries(['01/02/2028', '25/12/2028'])).toEqual(['1 Feb 2028', '25 Dec 2028']);
  expect(await expiries(['1/2/2028', '12/25/2028'])).toEqual(['2 Jan 2028', '25 Dec 2028']);
  expect(await expiries(['01/02/2028'])).toEqual({ dayFirst: '1 Feb 2028', monthFirst: '2 Jan 2028' });
  expect(await expiries(['01/02/2028'], { dateOrder: 'dayFirst' })).toEqual(['1 Feb 2028']);
  const spellings = [
    '2028/02/01',
    '1-Feb-28',
    'Ngày 1 tháng 2 năm 2028',
    '2028-02-01 00:00:00',
    46_784,
    { t: 'n', v: 46_784, z: 'd/m/yy' },
  ];
  expect(await expiries(spellings)).toEqual(spellings.map(() => '1 Feb 2028'));
});

test('each error names its row, column and cause, and a file with errors commits nothing', async () => {
  const file = `Bảng giá\nMã hàng,Tên hàng,Mã vạch,Giá bán
    A,Trà,8.93123E+12,1\nB,Trà,,khoảng 5\na,Trà,,1\nC,#REF!,,12.5\nD,,,(5)\nE,Trà,,2,75\nF,Trà,,1`;
  const result = await commit(admin, 'items', file);
  expect(remarks(result.errors)).toEqual([
    expect.stringMatching(/^3 Mã vạch: Excel turned this code into scientific notation/),
    '4 Giá bán: “khoảng 5” is not a number. Write the figure alone.',
    '5 Mã hàng: “a” is on row 3 too. Remove one of the rows, or change its code.',
    expect.stringMatching(/^6 Tên hàng: This cell holds the formula error #REF!/),
    expect.stringMatching(/^6 Giá bán: 12.5 has more decimals than VND does/),
    '7 Tên hàng: “Item name” is required.',
    '7 Giá bán: Must be 0 or more',
    expect.stringMatching(/^8 null: This row has more cells than there are headings/),
  ]);
  expect(result).toMatchObject({ rowCount: 7, committed: false, errors: (await preview(admin, 'items', file)).errors });
  expect(await rowsOf(admin, 'items/list')).toHaveLength(1);
});

test('a code that looks like a formatted number, and stock without a quantity, are pointed out', async () => {
  const result = await preview(admin, 'openingStock', 'SKU;Lot;Qty\nLOT-1;1,201;5\nLOT-1;１２;5\nLOT-1;L3;');
  expect(valuesOf(result)).toEqual(['LOT-1; 5; 1,201', 'LOT-1; 5; 12']);
  expect(remarks(result.warnings)).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^2 Lot: “1,201” looks like/),
      '4 Qty: LOT-1 has no quantity, so it is not imported.',
    ]),
  );
});

test('names that begin like a total are data', async () => {
  const { changes, skipped } = await preview(admin, 'customers', 'Tên khách hàng\nTổng công ty Chè\nCông\nTổng cộng');
  expect(changes.map(({ title }) => title)).toEqual(['Tổng công ty Chè', 'Công']);
  expect(skipped).toMatchObject([{ row: 4 }]);
});

test('columns that are unknown, repeated or in thousands are settled by the user', async () => {
  const file = 'Ký hiệu,Gọi là,Giá bán,Giá bán,Giá vốn (nghìn đồng)\nA,Trà,10,20,5';
  const first = await preview(admin, 'items', file);
  expect(remarks(first.errors)).toEqual([
    '1 null: More than one column could be “Price”: Giá bán [C], Giá bán [D]. Choose one.',
    expect.stringContaining('No column was found for “SKU”'),
    expect.stringContaining('Write its figures out in full'),
  ]);
  const mapping = { ...first.mapping, sku: 'Ký hiệu', name: 'Gọi là', price: 'Giá bán [D]', cost: null };
  expect(valuesOf(await preview(admin, 'items', file, { mapping }))).toEqual(['A; Trà; piece; 20 ₫']);
  expect(await refusal(preview(admin, 'items', file, { mapping: { sku: 'Mã' } }))).toMatchObject({ status: 400 });
});

test.each([
  ['a.csv', Buffer.from('Mã hàng,Tên\nA,Trà', 'latin1'), 400, 'save it as “CSV UTF-8”'],
  ['a.csv', Buffer.from('Mã hàng,Tên\nA,"Trà\nB,Sữa'), 400, 'Row 2 has a quotation mark'],
  ['a.xlsx', Buffer.from('not a workbook'), 400, 'cannot be read as a spreadsheet'],
  ['a.xlsx', workbook({ A: [['Mã hàng']] }).subarray(0, 900), 400, 'cannot be read as a spreadsheet'],
  ['a.pdf', Buffer.from('%PDF'), 400, 'cannot be read as a spreadsheet'],
  ['a.csv', Buffer.from(`Mã hàng\n${'A\n'.repeat(100_001)}`), 413, 'at most 100,000 rows'],
])('%s is refused with words to act on (%#)', async (name, bytes, status, words) => {
  const { id: fileId } = await admin.upload(name, bytes);
  const failure = await refusal(admin.call('imports/preview', { fileId, kind: 'items' }));
  expect(failure).toMatchObject({ status, message: expect.stringContaining(words) });
});

test('a workbook that unpacks to something huge is refused', async () => {
  const huge = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': [new Uint8Array(160_000_000), { level: 1 }] }));
  expect(await refusal(preview(admin, 'items', huge))).toMatchObject({ status: 413, code: 'too_large' });
});
