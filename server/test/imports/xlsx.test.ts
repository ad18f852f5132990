import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { sheetFiles } from '../../adapters/spreadsheets/sheet-files';

const relations = (targets) =>
  `<Relationships>${Object.entries(targets)
    .map(([type, target]) => `<Relationship Id="${type}1" Type="http://schemas/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;

/** As programs other than Excel write one: with prefixes, absolute paths and names of their own. */
function xlsx(sheet, { texts = '', book = '' } = {}) {
  const files = {
    '_rels/.rels': relations({ officeDocument: '/xl/Book.xml' }),
    'xl/_rels/book.xml.rels': relations({ worksheet: '/xl/a.xml', sharedStrings: 'b.xml', styles: '../c.xml' }),
    'xl/book.xml': `<x:workbook>${book}<x:sheets><x:sheet name="Old" state="hidden" r:id="worksheet1"/>
      <x:sheet name="A &amp; B" rel:id="worksheet1"/></x:sheets></x:workbook>`,
    'xl/a.xml': `<worksheet>${sheet}</worksheet>`.replace(/<\/?/g, '$&x:'),
    'xl/b.xml': `<sst>${texts}</sst>`,
    'c.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="9"/><xf numFmtId="164"/><xf numFmtId="31"/></cellXfs></styleSheet>`,
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([name, xml]) => [name, strToU8(xml)])));
}

const reading = (bytes) => sheetFiles.read(bytes, 'excel', 100);
const oneCell = (cell, more) => xlsx(`<sheetData><row>${cell}</row></sheetData>`, more);

test.each(
  [
    ['<c><f>1+1</f><v>2</v></c>', 2],
    ['<c s="1"><v>46447</v></c>', { date: '2027-03-01' }],
    ['<c s="4"><v>46447</v></c>', { date: '2027-03-01' }],
    ['<c s="1"><v>44985</v></c>', { date: '2027-03-01' }, { book: '<x:workbookPr date1904="1"/>' }],
    ['<c t="d"><v>2027-03-01T08:00:00</v></c>', { date: '2027-03-01' }],
    ['<c s="2"><v>0.07</v></c>', { percent: 7 }],
    ['<c s="3"><v>731</v></c>', '00731'],
    ['<c t="b"><v>0</v></c>', 'false'],
    ['<c t="e"><v>#N/A</v></c>', '#N/A'],
    ['<c t="str"><f>A2</f><v>007</v></c>', '007'],
    ['<c t="inlineStr"><is>\n <t>Tr&#224; &lt;1&gt;_x000D_\n_x005F_x0041_</t>\n</is></c>', 'Trà <1>\n_x0041_'],
    [
      '<c t="s"><v>1</v></c>',
      'Cà phê',
      { texts: '<si/><si><r><t>Cà </t></r><r><t>phê</t></r><rPh><t>x</t></rPh></si>' },
    ],
  ].map(([cell, value, more]) => ({ cell, value, more })),
)('$cell is read as $value', async ({ cell, value, more }) => {
  expect(await reading(oneCell(cell, more))).toEqual({ sheets: [{ name: 'A & B', rows: [[value]] }] });
});

test('cells keep their places, and text merged down a column is on each of its rows', async () => {
  const sheet = `<sheetData><row r="2"><c r="B2" t="str"><v>Kho</v></c><c><v>1</v></c></row>
    <row><c r="C3"><v>2</v></c><c r="XFD3"><v>3</v></c></row><row r="900"><c s="1"/></row></sheetData>
    <mergeCells><mergeCell ref="B2:B3"/></mergeCells>`;
  expect((await reading(xlsx(sheet))).sheets[0].rows).toEqual([[], ['', 'Kho', 1], ['', 'Kho', 2]]);
});

test('a workbook that is larger than it declares, or lacks a text, is not read', async () => {
  const understated = Buffer.from(oneCell('<c><v>1</v></c>'));
  // In the archive's index, a file's size stands 22 bytes before its name.
  understated.writeUInt32LE(10, understated.lastIndexOf('xl/a.xml') - 22);
  for (const bytes of [understated, oneCell('<c t="s"><v>0</v></c>')])
    expect(await reading(bytes)).toEqual({ problem: 'unreadable' });
});
