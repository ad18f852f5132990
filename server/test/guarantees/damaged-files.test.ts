import { contract } from '@erp/domain/contract';
import { Refusal } from '@erp/domain/core/refusal';
import { importKinds } from '@erp/domain/imports/kinds';
import { expect, test } from 'vitest';
import { CallFailed } from '../../dev/people';
import { Random } from '../../dev/random';
import { readEInvoice } from '../../src/modules/imports/einvoice/read-einvoice';
import { eInvoiceXml } from '../imports/e-invoice';
import { commit, preview, workbook } from '../imports/files';
import { testServer } from '../support/test-server';
import { MARKUP } from './mutations';

const server = await testServer();

const awkward = [
  ...['', '-', '0', '-1', '(5)', '0.0000001', '1e-9', '1,2,3', '9'.repeat(16), '9'.repeat(400), 'NaN', '150%'],
  ...['29/02/2027', '31/12/2199', '01/01/0001', 'a\0b', 'constructor', '__proto__', '#N/A', 'x'.repeat(5000), MARKUP],
];

const csvOf = (rows) => rows.map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(';')).join('\n');

/** For each kind, its headings and a good row, in which `#` stands for the row's own number. */
const samples = {
  items: [
    'SKU;Name;Unit;Barcode;Price;Cost;VAT;Min stock;Tracking;Pack;Pack size;Active',
    'SKU-#;Cà phê;kg;B-#;125000;80000;10;20;lot;box;24;yes',
  ],
  customers: [
    'Code;Name;Tax code;Address;Contact;Phone;Payment terms;Credit limit',
    'KH-#;Quán #;0100109106;Huế;Lan;0901234567;30;5000000',
  ],
  suppliers: ['Code;Name;Job title;Phone;Active', 'NCC-#;HTX #;Chủ;0901234567;yes'],
  staff: ['E-mail;Full name;Role;Manager;Work site;Active', 'person#@test.example;Lan #;Storekeeper;Admin;;yes'],
  boms: [
    'Product SKU;Version;Component SKU;Qty per unit;Loss (%);Shelf life;Quantity made',
    'SKU-#;A;SKU-0;6;2;365;10',
  ],
  openingStock: [
    'SKU;On hand;Unit cost;Stock value;Lot;Expiry;Serial;Location;Unit',
    'SKU-#;120;80000;;L1;31/12/2027;;A1;',
  ],
  unpaidInvoices: [
    'Kind;Party;Series;Number;Date;Due date;Total;Paid;Memo',
    'receivable;KH-#;1C26;#;15/12/2026;14/01/2027;900;100;Nợ cũ',
  ],
};
const sampleOf = (kind, number) => samples[kind].map((row) => row.replaceAll('#', number).split(';'));

test.each(Object.keys(importKinds))(
  '%s: a spoiled cell is an error on its row, and what a preview passes is saved',
  async (kind) => {
    const { admin } = await server.company();
    const [headings] = sampleOf(kind, 0);
    let rows = headings
      .flatMap((_, column) => awkward.map((value) => ({ column, value })))
      .map(({ column, value }, index) => sampleOf(kind, index + 1)[1].with(column, value));

    const numbered = (rowOf) => Array.from({ length: rows.length + 1 }, (_, number) => rowOf(number)).join('\n');
    if (['boms', 'openingStock'].includes(kind))
      await commit(admin, 'items', `SKU;Name;Tracking\n${numbered((number) => `SKU-${number};Cà phê;lot`)}`);
    if (kind === 'unpaidInvoices')
      await commit(admin, 'customers', `Code;Name\n${numbered((number) => `KH-${number};Quán`)}`);

    let outcome;
    do {
      outcome = await preview(admin, kind, csvOf([headings, ...rows]));
      const faulty = new Set(outcome.errors.map(({ row }) => row));
      expect(outcome.errors.filter(({ row, message }) => row < 2 || /undefined|\[object/.test(message))).toEqual([]);
      rows = rows.filter((_, index) => !faulty.has(index + 2));
    } while (outcome.errorCount);

    expect(Object.values(outcome.mapping)).toEqual(expect.arrayContaining(headings));
    expect(outcome.created).toBeGreaterThan(10);
    expect(rows.flat().filter((cell) => cell.includes('\0'))).toEqual([]);
    expect(await commit(admin, kind, csvOf([headings, ...rows]))).toMatchObject({
      committed: true,
      created: outcome.created,
    });
  },
);

test.each(['csv', 'xlsx', 'xls'])('a %s file with damaged bytes is read or refused', async (type) => {
  const { admin } = await server.company();
  const random = new Random(13);
  const rows = sampleOf('items', 1);
  const whole = type === 'csv' ? Buffer.from(csvOf(rows)) : workbook({ Items: rows }, type);
  const statuses = new Set();
  for (let round = 0; round < 25; round += 1) {
    const bytes = Buffer.from(whole.subarray(0, random.chance(0.2) ? random.between(1, whole.length) : undefined));
    for (let left = random.between(1, 4); left; left -= 1)
      bytes[random.between(0, bytes.length - 1)] = random.pick([0, 10, 34, 59, 255]);
    const { id: fileId } = await admin.upload(`items.${type}`, bytes);
    const outcome = await admin.call('imports/preview', { fileId, kind: 'items' }).catch((error) => error);
    statuses.add(outcome instanceof CallFailed ? outcome.status : 200);
  }
  expect(statuses).toEqual(new Set([200, 400]));
});

test('an e-invoice with any one element spoiled is read within the contract, or refused', async () => {
  const xml = eInvoiceXml();
  const paper = contract['invoices/readXml'].output.omit({ supplierId: true, duplicateId: true, warnings: true });
  const escaped = awkward.map((value) => value.replaceAll('&', '&amp;').replaceAll('<', '&lt;'));
  const values = [
    ...escaped,
    '&#0;',
    '&#xD800;',
    '&#99999999;',
    '&none;',
    '<a>1</a>',
    '<![CDATA[1]]>',
    '<a>'.repeat(500) + '</a>'.repeat(500),
  ];
  const flaws = [];
  for (const { 0: element, 1: name } of xml.matchAll(/<(\w+)>[^<]+<\/\1>/g)) {
    for (const value of values) {
      const spoiled = Buffer.from(xml.replace(element, () => `<${name}>${value}</${name}>`));
      const outcome = await readEInvoice(spoiled, 'VND').catch((error) => error);
      if (!(outcome instanceof Refusal || paper.safeParse(outcome).success))
        flaws.push(`${name} = ${value.slice(0, 20)}: ${outcome.message}`);
    }
  }
  expect(flaws).toEqual([]);
});
