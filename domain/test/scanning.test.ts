import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '../src/core/refusal';
import { likelyPlace, lineFrom, withLine } from '../src/inventory/draft-lines';
import { expandUpcE } from '../src/inventory/gtin';
import { barcodeKey } from '../src/inventory/items';
import { itemLabelCode, locationLabelCode } from '../src/inventory/label-codes';
import { resolveCode } from '../src/inventory/resolve-code';
import { steadyReader } from '../src/inventory/steady-reader';

const GS = '\u001d';
const carton = { name: 'carton', qty: '24', barcode: '18931234500013' };
const coffee = {
  id: '0190a000-0000-7000-8000-000000000001',
  sku: 'CF-1',
  unit: 'box',
  barcode: '8931234500016',
  packs: [carton],
  tracking: 'lot',
};
const beans = {
  id: '0190a000-0000-7000-8000-000000000002',
  sku: '0110',
  unit: 'Kg',
  barcode: '042100005264',
  packs: [],
  tracking: 'none',
};
const odd = { id: '0190a000-0000-7000-8000-000000000003', sku: 'X', unit: 'box', barcode: '(01)not gs1', packs: [] };
const items = [coffee, beans, odd];
const shelf = { id: '0190a000-0000-7000-8000-00000000000a', code: 'B2' };
const lots = [
  { item: coffee, lotNo: 'LOA7', serialNo: null, expiry: '2028-03-15' },
  { item: coffee, lotNo: 'LOA7', serialNo: null, expiry: '2028-03-15' },
  { item: odd, lotNo: null, serialNo: 'SN-77', expiry: null },
];

const index = {
  itemByBarcode: (key) =>
    items.find((item) => [item, ...item.packs].some(({ barcode }) => barcodeKey(barcode) === key)),
  itemById: (id) => items.find((item) => item.id === id),
  itemBySku: (sku) => items.find((item) => item.sku === sku),
  lotsByNumber: (number) => lots.filter((lot) => [lot.lotNo, lot.serialNo].includes(number)),
  locationById: (id) => (id === shelf.id ? shelf : undefined),
  locationsByCode: (code) => (code === shelf.code ? [shelf] : []),
};
const resolve = (code) => resolveCode(index, code, '2027-06-01');
const first = async (code) => (await resolve(code)).matches[0];

const elements = `010893123450001610LOA7${GS}17280315`;
test.each([
  ...['', ']C1', ']d2', GS].map((prefix) => prefix + elements),
  elements.replace(GS, '<GS>'),
  elements.replace(GS, '␝'),
  '01089312345000161728031510LOA7',
  `0108931234500016240PART${GS}112701011528031510LOA7`,
  '(01)08931234500016(10)LOA7(17)280315',
  'https://id.gs1.org/01/08931234500016/10/LOA7?17=280315',
  ']Q1https://banmai.example/p/gtin/8931234500016/lot/LOA7?utm=x&exp=280315#top',
])('%j gives item, lot and expiry', async (code) => {
  expect((await resolve(code)).matches).toEqual([{ item: coffee, lotNo: 'LOA7', expiry: '2028-03-15' }]);
});

test('day 00 is the last of the month, and a year is the one within 50 of today', async () => {
  const expiryOf = async (digits) => (await first(`010893123450001617${digits}`)).expiry;
  expect(await expiryOf('270200')).toBe('2027-02-28');
  expect(await expiryOf('280200')).toBe('2028-02-29');
  expect(await expiryOf('771231')).toBe('2077-12-31');
  expect(await expiryOf('780101')).toBe('1978-01-01');
});

test.each([
  ['010893123450001617270231', 'impossible date'],
  ['https://id.gs1.org/01/8931234500016?17=271301', 'impossible date'],
  [']d20108931234500017', 'check digit'],
  ['(01)08931234500016(10)', 'malformed'],
  ['0108931234500016172803', 'malformed'],
  [`010893123450001610${'A'.repeat(21)}`, 'malformed'],
  ['https://id.gs1.org/01/8931234500016/10/A%00', 'malformed'],
  ['https://id.gs1.org/01/8931234500016/10/%E0', 'malformed'],
])('%j is refused: %s', (code, cause) => expect(resolve(code)).rejects.toThrow(cause));

test('a GTIN is one code at any length, also as UPC-E', async () => {
  for (const code of ['042100005264', '0042100005264', '00042100005264', '04252614', ']E00042100005264']) {
    expect((await first(code)).item).toBe(beans);
  }
  expect(['01234531', '01234543', '01234565'].map(expandUpcE)).toEqual([
    '012300000451',
    '012340000053',
    '012345000065',
  ]);
});

test('a pack, a count and a net weight each give a quantity in the item’s unit', async () => {
  expect(await first(carton.barcode)).toEqual({ item: coffee, pack: carton, qty: '24' });
  expect((await first(`00089312345000000018021893123450001337${'05'}`)).qty).toBe('120');
  expect((await first('01089312345000163012')).qty).toBe('12');
  expect((await first('01000421000052643102006025')).qty).toBe('60.25');
  expect((await first('01089312345000163102006025')).qty).toBeUndefined();
});

test('SKUs, lots, serials, locations and free-text barcodes resolve too', async () => {
  expect((await resolve('0110')).matches).toEqual([{ item: beans }]);
  expect((await resolve('LOA7')).matches).toEqual([{ item: coffee, lotNo: 'LOA7', expiry: '2028-03-15' }]);
  expect(await first('SN-77')).toEqual({ item: odd, serialNo: 'SN-77' });
  expect(await first('(01)not gs1')).toEqual({ item: odd });
  expect(await resolve('B2')).toEqual({ matches: [], locations: [shelf] });
});

test('our own labels read back, whatever a lot number holds', async () => {
  const lot = { lotNo: 'Lô 7:A/%', expiry: '2028-03-15', serialNo: 'S 1' };
  expect(await first(itemLabelCode(coffee.id, lot))).toEqual({ item: coffee, ...lot });
  expect(await first(itemLabelCode(coffee.id))).toEqual({ item: coffee });
  expect((await resolve(locationLabelCode(shelf.id))).locations).toEqual([shelf]);
  expect((await resolve(`erp:item:${coffee.id}:%00`)).matches).toEqual([]);
});

test('an unknown code offers the barcode for a new item', async () => {
  expect(await resolve('010893600010001810L1')).toEqual({ matches: [], locations: [], newBarcode: '8936000100018' });
  expect((await resolve('hello')).newBarcode).toBe('hello');
});

test('a known barcode takes one look-up', async () => {
  const asked = [];
  await resolveCode({ itemByBarcode: (key) => asked.push(key) && coffee }, coffee.barcode, '2027-06-01');
  expect(asked).toEqual(['08931234500016']);
});

test('any text is resolved or refused, and never crashes', async () => {
  const parts = fc.constantFrom(
    '01',
    '08931234500016',
    '10',
    '17',
    '3102',
    '31',
    '37',
    '(',
    ')',
    GS,
    ']d2',
    '%',
    '/',
    '?',
    '=',
    '0',
    'A',
    'https://a/01/',
    'erp:item:',
  );
  const outcome = (code) =>
    resolve(code).then(
      ({ matches }) => Array.isArray(matches),
      (error) => error instanceof Refusal,
    );
  await fc.assert(
    fc.asyncProperty(fc.array(parts, { maxLength: 9 }), (each) => outcome(each.join(''))),
    { seed: 5, numRuns: 3000 },
  );
});

test('thirty frames of one code with one stray read make one scan', () => {
  const isNewScan = steadyReader();
  const frames = Array.from({ length: 31 }, (_, frame) => (frame === 12 ? 'Y' : 'X'));
  expect(frames.filter((code, frame) => isNewScan(code, frame * 33))).toEqual(['X']);
});

test('scanning the same stock again adds to its line, but a serial or a count does not', () => {
  const line = lineFrom('receipt', { item: coffee, qty: '24', lotNo: 'A', serialNo: 'ignored' });
  expect([line, { ...line, lotNo: 'B' }, line].reduce(withLine, [])).toEqual([
    { itemId: coffee.id, lotNo: 'A', qty: '48' },
    { itemId: coffee.id, lotNo: 'B', qty: '24' },
  ]);
  const serial = { itemId: odd.id, serialNo: 'S', qty: '1' };
  expect(withLine([serial], serial)).toEqual([serial]);
  expect(withLine([{ itemId: odd.id, countedQty: '4' }], { itemId: odd.id, countedQty: '5' })).toMatchObject([
    { countedQty: '5' },
  ]);
});

test('a receipt goes where its item already lies, and a count starts at the first lot', () => {
  const held = [{ locationId: 'shelf', lotNo: 'A', serialNo: null }];
  expect(likelyPlace('receipt', { lotNo: 'B' }, held, 'first')).toEqual({ locationId: 'shelf', lotNo: 'B' });
  expect(likelyPlace('receipt', {}, [], 'first')).toEqual({ locationId: 'first' });
  expect(likelyPlace('count_adjust', {}, held, 'first')).toEqual({ locationId: 'shelf', lotNo: 'A' });
});
