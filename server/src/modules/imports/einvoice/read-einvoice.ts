import { currencyDigits, moneyText, numberText, type Currency } from '@erp/domain/core/format';
import { decimal, MAX_MONEY, roundMoney, sumDecimals } from '@erp/domain/core/numbers';
import { dateOrders, readDate } from '@erp/domain/core/parse-date';
import { overLimit } from '@erp/domain/core/refusal';
import { unique } from '@erp/domain/core/collections';
import { msg, type Text } from '@erp/domain/core/text';
import type { EInvoice } from '@erp/domain/imports/contract';
import Big from 'big.js';
import { elementsAt, parseXml, textAt, unreadable } from './xml';

const m = {
  notInvoice: msg(
    'Tệp XML này không phải hóa đơn điện tử. Hãy chọn tệp .xml mà nhà cung cấp gửi kèm hóa đơn.',
    'This XML is not an e-invoice. Choose the .xml file that the supplier sent with the invoice.',
  ),
  several: msg(
    'Tệp này chứa nhiều hóa đơn. Hãy tải riêng từng hóa đơn.',
    'This file holds several invoices. Download each by itself.',
  ),
  broken: msg(
    'Thẻ {element} của hóa đơn bị thiếu hoặc không đọc được. Hãy xin nhà cung cấp tệp gốc.',
    'The invoice’s {element} is missing or cannot be read. Ask the supplier for the original.',
  ),
  noRate: msg(
    'Hóa đơn này tính bằng {currency} và không quy đổi được. Hãy nhập tay số tiền đã quy đổi.',
    'This invoice is in {currency} and cannot be converted. Enter it by hand, with converted amounts.',
  ),
  converted: msg(
    'Hóa đơn tính bằng {currency}, đã quy đổi theo tỷ giá {rate} ghi trên hóa đơn.',
    'The invoice is in {currency}, converted at its own rate of {rate}.',
  ),
  totals: msg(
    'Các tổng không khớp: tiền hàng cộng thuế là {sum}, nhưng tổng thanh toán là {amount}.',
    'The totals disagree: net plus VAT is {sum}, but the amount to pay is {amount}.',
  ),
  lines: msg(
    'Các tổng không khớp: các dòng cộng lại là {sum}, nhưng tổng tiền hàng là {net}.',
    'The totals disagree: the lines add up to {sum}, but the net total is {net}.',
  ),
  related: msg(
    'Hóa đơn này thay thế hoặc điều chỉnh hóa đơn {number}. Hãy kiểm tra để không ghi nợ hai lần.',
    'This invoice replaces or adjusts invoice {number}. Check that nothing is owed twice.',
  ),
};

const lineKinds: Record<number, EInvoice['lines'][number]['kind']> = { 2: 'promotion', 3: 'discount', 4: 'note' };

function broken(path: string): never {
  throw unreadable(m.broken({ element: path.replace(/.*\//, '') }));
}

/** The format has one way to write a number, so no other is guessed at. */
function numberAt(root: unknown, path: string): Big | undefined {
  const text = textAt(root, path);
  return text === undefined ? undefined : /^-?\d{1,21}(\.\d{1,20})?$/.test(text) ? Big(text) : broken(path);
}

function readLine(line: unknown) {
  const kind = lineKinds[Number(textAt(line, 'TChat'))] ?? 'goods';
  // A discount is written with either sign.
  const signed = (figure?: Big) => (kind === 'discount' ? figure?.abs().neg() : figure);
  return {
    kind,
    code: textAt(line, 'MHHDVu') ?? null,
    name: textAt(line, 'THHDVu') ?? '-',
    unit: textAt(line, 'DVTinh') ?? null,
    qty: numberAt(line, 'SLuong')?.toFixed() ?? null,
    unitPrice: signed(numberAt(line, 'DGia')),
    amount: signed(numberAt(line, 'ThTien')),
    discount: kind === 'discount' ? undefined : numberAt(line, 'STCKhau'),
    vatRate: /\d{1,2}([.,]\d{1,6})?/.exec(textAt(line, 'TSuat') ?? '')?.[0].replace(',', '.') ?? null,
  };
}

function rateOf(invoice: unknown, own: Currency, warnings: Text[]): Big {
  const currency = (textAt(invoice, 'TTChung/DVTTe') ?? 'VND').toUpperCase().replace('Đ', 'D');
  if (currency === own) return Big(1);
  const rate = numberAt(invoice, 'TTChung/TGia');
  if (own !== 'VND' || !rate || rate.lte(1)) throw unreadable(m.noRate({ currency }));
  warnings.push(m.converted({ currency, rate: numberText(rate) }));
  return rate;
}

function readAmounts(invoice: unknown, currency: Currency, warnings: Text[]) {
  const scale = rateOf(invoice, currency, warnings).times(10 ** currencyDigits[currency]);
  const money = (figure: Big) => {
    if (figure.times(scale).abs().gt(MAX_MONEY)) throw overLimit();
    return roundMoney(figure.times(scale));
  };
  const shown = (figure: Big) => moneyText(money(figure), currency);
  const total = (name: string) => numberAt(invoice, `NDHDon/TToan/${name}`);

  const amount = total('TgTTTBSo') ?? broken('TgTTTBSo');
  const byRate = elementsAt(invoice, 'NDHDon/TToan/THTTLTSuat/LTSuat').map((rate) => numberAt(rate, 'TThue') ?? 0);
  const vat = total('TgTThue') ?? sumDecimals(byRate);
  const net = total('TgTCThue') ?? amount.minus(vat);
  const lines = elementsAt(invoice, 'NDHDon/DSHHDVu/HHDVu').map(readLine);

  // Programs differ on whether amounts are before or after discounts, and on whether gifts count: any way may agree.
  const sumOf = (key: 'amount' | 'discount', kinds: string[]) =>
    sumDecimals(lines.map((line) => (kinds.includes(line.kind) && line[key]) || 0));
  const sum = sumOf('amount', ['goods', 'discount']);
  const tradeDiscount = total('TTCKTMai') ?? 0;
  const ways = [
    sum,
    sum.minus(tradeDiscount),
    sum.minus(sumOf('discount', ['goods'])),
    sum.plus(sumOf('amount', ['promotion'])),
  ];
  const isNear = (one: Big, other: Big, slack: number) => Math.abs(money(one) - money(other)) <= slack;
  if (lines.length && !ways.some((way) => isNear(way, net, lines.length)))
    warnings.push(m.lines({ sum: shown(sum), net: shown(net) }));
  if (![0, tradeDiscount].some((discount) => isNear(net.plus(vat).minus(discount), amount, 0)))
    warnings.push(m.totals({ sum: shown(net.plus(vat)), amount: shown(amount) }));

  return {
    net: money(net),
    vat: money(vat),
    amount: money(amount),
    lines: lines.map(({ discount: _discount, ...line }) => ({
      ...line,
      unitPrice: line.unitPrice ? decimal(line.unitPrice.times(scale)) : null,
      amount: line.amount ? money(line.amount) : null,
    })),
  };
}

/** What a supplier's e-invoice says, in the company's currency. Its signature is not verified. */
export async function readEInvoice(bytes: Uint8Array, currency: Currency) {
  const root = await parseXml(bytes);
  const [invoice, another] = ['HDon/DLHDon', 'TDiep/DLieu/HDon/DLHDon'].flatMap((path) => elementsAt(root, path));
  if (!invoice || another) throw unreadable(another ? m.several : m.notInvoice);
  const optional = (path: string) => textAt(invoice, path);
  const required = (path: string) => optional(path) ?? broken(path);

  const issued = required('TTChung/NLap').replace(/(?<=^\d{4}-\d\d-\d\d)[TZ+].*/, '');
  const [date, otherDate] = unique(dateOrders.flatMap((order) => readDate(issued, order) ?? []));
  const related = optional('TTChung/TTHDLQuan/SHDCLQuan') ?? (optional('TTChung/TTHDLQuan/TCHDon') && '?');
  const warnings = related ? [m.related({ number: related })] : [];
  return {
    sellerTaxCode: required('NDHDon/NBan/MST').replaceAll(' ', ''),
    sellerName: required('NDHDon/NBan/Ten'),
    sellerAddress: optional('NDHDon/NBan/DChi'),
    buyerTaxCode: optional('NDHDon/NMua/MST'),
    buyerName: optional('NDHDon/NMua/Ten') ?? optional('NDHDon/NMua/HVTNMHang'),
    series: `${optional('TTChung/KHMSHDon') ?? ''}${optional('TTChung/KHHDon') ?? ''}`,
    number: required('TTChung/SHDon').replace(/^0+(?=.)/, ''),
    date: date && !otherDate ? date : broken('NLap'),
    ...readAmounts(invoice, currency, warnings),
    warnings,
  };
}
