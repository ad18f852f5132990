import { expect, test } from 'vitest';
import { race, refusal, testServer } from '../support/test-server';
import { eInvoiceXml } from './e-invoice';
import { download, rowsOf } from './files';

const server = await testServer();

async function buyer() {
  const { admin } = await server.company();
  await admin.call('company/save', { taxCode: '6001234562' });
  const send = async (verb, xml) =>
    admin.call(`invoices/${verb}`, { fileId: (await admin.upload('bill.xml', Buffer.from(xml))).id });
  return { admin, read: (xml) => send('readXml', xml), save: (xml) => send('importXml', xml) };
}

const { read } = await buyer();

test('an e-invoice becomes one draft bill, with its supplier, lines, VAT and original', async () => {
  const { admin, read, save } = await buyer();
  const xml = eInvoiceXml();
  expect(await read(xml)).toMatchObject({
    sellerTaxCode: '0100109106',
    number: '42',
    date: '2026-12-05',
    net: 1_000_000,
    vat: 100_000,
    amount: 1_100_000,
    warnings: [],
  });
  expect(await rowsOf(admin, 'suppliers/list')).toEqual([]);

  expect(await race([save(xml), save(xml.replace('00000042', '42'))])).toEqual({ ok: 1, duplicate_invoice: 1 });
  const bill = await admin.call('invoices/get', (await rowsOf(admin, 'invoices/list', { kind: 'payable' }))[0]);
  expect(bill).toMatchObject({
    status: 'draft',
    partyName: 'Bao bì An & Phát',
    series: '1C26TBB',
    vat: 100_000,
    lines: [{ name: 'Túi giấy', qty: '10' }],
  });
  expect(String(await download(admin, 'files/download', bill.files[0]))).toContain('<DLHDon');
  expect(await read(xml)).toMatchObject({
    duplicateId: bill.id,
    warnings: [expect.stringContaining('entered already')],
  });
});

test('a bill typed without the type’s digit is the same invoice', async () => {
  const { admin, save } = await buyer();
  const { id: partyId } = await admin.call('suppliers/save', { name: 'An Phát', taxCode: '0100109106' });
  await admin.call('invoices/save', {
    kind: 'payable',
    partyId,
    series: 'c26tbb',
    number: '042',
    date: '2026-12-05',
    amount: 1,
  });
  expect(await refusal(save(eInvoiceXml()))).toMatchObject({ code: 'duplicate_invoice' });
});

test.each([500, -500])(
  'in an envelope, with odd decimals, a note and a discount of %i, the totals agree',
  async (discount) => {
    const lines = [
      { TChat: 1, THHDVu: 'Máy', SLuong: '', DGia: '12445454.5455', ThTien: '12445454.5455', TSuat: 'KHAC:5.26%' },
      { TChat: 3, THHDVu: 'Chiết khấu', ThTien: discount, TSuat: 'KCT' },
      { TChat: 4, THHDVu: 'Bảo hành' },
    ];
    const xml = eInvoiceXml({ lines, totals: { TgTTTBSo: '12444955.000000' } })
      .replace('<HDon>', '<TDiep><DLieu><i:HDon xmlns:i="urn:invoice">')
      .replace('</HDon>', '</i:HDon></DLieu></TDiep>');
    expect(await read(`\ufeff${xml}`)).toMatchObject({
      net: 12_444_955,
      vat: 0,
      warnings: [],
      lines: [{ qty: null, amount: 12_445_455, vatRate: '5.26' }, { amount: -500, vatRate: null }, { kind: 'note' }],
    });
  },
);

test.each([
  [{ buyerTaxCode: '0200000002' }, 'another company'],
  [{ totals: { TgTCThue: 1_000_000, TgTThue: 100_000, TgTTTBSo: 1_200_000 } }, 'net plus VAT is 1,100,000'],
  [{ totals: { TgTCThue: 900_000, TgTThue: 90_000, TgTTTBSo: 990_000 } }, 'the lines add up to 1,000,000'],
  [{ general: { TTHDLQuan: '<SHDCLQuan>41</SHDCLQuan>' } }, 'replaces or adjusts invoice 41'],
  [{ general: { DVTTe: 'USD', TGia: 25_000 } }, 'rate of 25,000'],
])('it warns of %j', async (changes, words) => {
  expect((await read(eInvoiceXml(changes))).warnings).toEqual([expect.stringContaining(words)]);
});

test.each([
  [eInvoiceXml().slice(0, -20), 'not a whole XML file'],
  [eInvoiceXml().replace('<HDon>', '<!DOCTYPE HDon><HDon>'), 'DOCTYPE'],
  ['<Order/>', 'not an e-invoice'],
  [eInvoiceXml({ totals: { TgTTTBSo: '1.100.000' } }), 'TgTTTBSo'],
  [eInvoiceXml({ date: '05/12/2026' }), 'NLap'],
])('what cannot be read is refused with its cause (%#)', async (xml, words) => {
  expect(await refusal(read(xml))).toMatchObject({ status: 400, message: expect.stringContaining(words) });
});
