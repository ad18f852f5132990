import { unique } from '@erp/domain/core/collections';
import { dateText, moneyText, numberText } from '@erp/domain/core/format';
import { sumMoney } from '@erp/domain/core/numbers';
import { msg, translate, type Text } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import { expiresOn, nameOfLot } from '@erp/domain/inventory/lots';
import { warehouseLabel, type MoveType } from '@erp/domain/inventory/stock';
import { purposeText, voucherFields, type Voucher, type VoucherLine } from '@erp/domain/inventory/vouchers';
import Big from 'big.js';
import { letterhead, pdfFacts, pdfFile, pdfTable, signatures } from '../../../kernel/documents/pdf';
import type { Handler, Reader } from '../../../kernel/handlers';
import { amountInWords } from './amount-in-words';

const m = {
  form: msg('Mẫu số {form}', 'Form {form}'),
  subtitle: msg('Số {number} · Ngày {date}', 'No. {number} · {date}'),
  party: msg('Đơn vị', 'Company'),
  reason: msg('Lý do', 'Reason'),
  ordinal: msg('STT', 'No.'),
  unit: msg('ĐVT', 'Unit'),
  quantity: msg('Số lượng', 'Quantity'),
  book: msg('Theo sổ', 'Book'),
  counted: msg('Thực đếm', 'Counted'),
  variance: msg('Chênh lệch', 'Variance'),
  price: msg('Đơn giá', 'Price'),
  amount: msg('Thành tiền', 'Amount'),
  total: msg('Cộng', 'Total'),
  inWords: msg('Số tiền viết bằng chữ', 'Total in words'),
  preparer: msg('Người lập phiếu', 'Prepared by'),
  deliverer: msg('Người giao hàng', 'Delivered by'),
  recipient: msg('Người nhận hàng', 'Received by'),
  counter: msg('Người kiểm kê', 'Counted by'),
  storekeeper: msg('Thủ kho', 'Storekeeper'),
  chiefAccountant: msg('Kế toán trưởng', 'Chief accountant'),
  route: msg('Từ {from} đến {to}', 'From {from} to {to}'),
};

const forms: Record<MoveType, { title: Text; person: Text; form?: string }> = {
  receipt: { title: msg('PHIẾU NHẬP KHO', 'GOODS RECEIPT'), person: m.deliverer, form: '01-VT' },
  issue: { title: msg('PHIẾU XUẤT KHO', 'GOODS ISSUE'), person: m.recipient, form: '02-VT' },
  transfer: { title: msg('PHIẾU CHUYỂN KHO', 'STOCK TRANSFER'), person: m.recipient },
  count_adjust: { title: msg('BIÊN BẢN KIỂM KÊ', 'STOCK COUNT'), person: m.counter },
};

/** An issue's figures are printed without their sign, and a later count's offsets are no part of the form. */
const printedLines = ({ type, lines }: Voucher): VoucherLine[] =>
  lines
    .filter((line) => line.type === type)
    .map((line) =>
      type === 'issue' ? { ...line, qty: Big(line.qty).abs().toFixed(), value: Math.abs(line.value ?? 0) } : line,
    );

function linesTable(reader: Reader, type: MoveType, lines: VoucherLine[], total?: number) {
  const money = (amount: Big.BigSource) => moneyText(amount, reader.company.currency);
  const isCount = type === 'count_adjust';

  function describe(line: VoucherLine) {
    const place = line.to
      ? m.route({ from: line.locationCode ?? '', to: line.to.locationCode ?? '' })
      : isCount && line.locationCode;
    const details = [nameOfLot(line), line.expiry && expiresOn({ date: dateText(line.expiry) }), place];
    const detail = details.flatMap((each) => (each ? translate(each, reader.language) : [])).join(' · ');
    return `${line.itemName}\n${detail}`.trim();
  }
  const priceOf = ({ qty, value = 0 }: VoucherLine) => (qty === '0' ? null : money(Big(value).div(qty).round(2)));

  return pdfTable<VoucherLine>(
    reader,
    [
      { label: m.ordinal, value: (_, index) => String(index + 1) },
      { label: itemFields.name.label, value: describe, grows: true, total: total === undefined ? undefined : m.total },
      { label: itemFields.sku.label, value: (line) => line.sku },
      { label: m.unit, value: (line) => line.unit },
      isCount && {
        label: m.book,
        isFigure: true,
        value: ({ countedQty, qty }) => countedQty && numberText(Big(countedQty).minus(qty)),
      },
      isCount && { label: m.counted, isFigure: true, value: ({ countedQty }) => countedQty && numberText(countedQty) },
      { label: isCount ? m.variance : m.quantity, isFigure: true, value: (line) => numberText(line.qty) },
      total !== undefined && !isCount && { label: m.price, isFigure: true, value: priceOf },
      total !== undefined && {
        label: m.amount,
        isFigure: true,
        value: (line) => money(line.value ?? 0),
        total: money(total),
      },
    ],
    lines,
  );
}

export const voucherPdf: Handler<'vouchers/pdf'> = async (reader, { id }) => {
  const { company, language } = reader;
  const voucher = await reader.read('vouchers/get', { id });
  const { title, person, form } = forms[voucher.type];
  const lines = printedLines(voucher);
  const total = reader.sees(itemFields.cost) ? sumMoney(lines.map((line) => line.value ?? 0)) : undefined;
  const warehouses = unique(lines.flatMap((line) => [line.warehouseName, line.to?.warehouseName])).filter(Boolean);
  const inWords = form && total !== undefined ? await amountInWords(Math.abs(total), company.currency, language) : null;

  return pdfFile(voucher.number, {
    content: [
      {
        text: form ? m.form({ form })[language] : '',
        bold: true,
        alignment: 'right',
        relativePosition: { x: 0, y: 0 },
      },
      letterhead(reader, title, m.subtitle({ number: voucher.number, date: dateText(voucher.date) })),
      pdfFacts(reader, [
        [person, voucher.person ?? '.'.repeat(80)],
        [m.party, voucher.partyName],
        [m.reason, purposeText(voucher)],
        [voucherFields.note.label, voucher.note],
        [warehouseLabel, warehouses.join(', ')],
        [m.preparer, voucher.userName],
      ]),
      linesTable(reader, voucher.type, lines, total),
      pdfFacts(reader, [[m.inWords, inWords]]),
      signatures(reader, [m.preparer, person, m.storekeeper, m.chiefAccountant]),
    ],
  });
};
