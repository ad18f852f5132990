const elements = (values) =>
  Object.entries(values)
    .map(([name, value]) => (value === undefined ? '' : `<${name}>${value}</${name}>`))
    .join('');

/** An invented e-invoice. By default it is for ten bags at 10% VAT. */
export function eInvoiceXml({
  taxCode = '0100109106',
  buyerTaxCode = '6001234562',
  date = '2026-12-05',
  price = 100_000,
  general = {},
  lines = [{ TChat: 1, THHDVu: 'Túi giấy', DVTinh: 'Cái', SLuong: 10, DGia: price, ThTien: price * 10, TSuat: '10%' }],
  totals = { TgTCThue: price * 10, TgTThue: price, TgTTTBSo: price * 11 },
} = {}) {
  const content = elements({
    TTChung: elements({ KHMSHDon: 1, KHHDon: 'C26TBB', SHDon: '00000042', NLap: date, DVTTe: 'VND', ...general }),
    NDHDon: elements({
      NBan: elements({ Ten: 'Bao bì An &amp; Ph&#225;t', MST: taxCode, DChi: 'Biên Hòa' }),
      NMua: elements({ Ten: 'Công ty Thử', MST: buyerTaxCode }),
      DSHHDVu: lines.map((line) => elements({ HHDVu: elements(line) })).join(''),
      TToan: elements(totals),
    }),
  });
  return `<?xml version="1.0" encoding="UTF-8"?><HDon><DLHDon Id="data">${content}</DLHDon></HDon>`;
}
