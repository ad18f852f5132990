import type { Output } from '@erp/domain/contract';
import { keysOf } from '@erp/domain/core/collections';
import { dateText, moneyText, numberText, percentText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import { customerFields, partyLabels } from '@erp/domain/parties/entities';
import { orderFields, orderLabel, policyLabel } from '@erp/domain/sales/fields';
import { orderStatusLabels, orderWords, totalLabels, type Order } from '@erp/domain/sales/orders';
import { shipmentLabels } from '@erp/domain/sales/shipments';
import type { Content } from 'pdfmake/interfaces';
import { letterhead, pdfFacts, pdfFile, pdfTable, signatures, type PdfColumn } from '../../kernel/documents/pdf';
import type { Handler, Reader } from '../../kernel/handlers';

const m = {
  order: msg('Đơn đặt hàng', 'Sales order'),
  numbered: msg('Số {number}, ngày {date}', 'No. {number}, {date}'),
  status: msg('Trạng thái', 'Status'),
  position: msg('STT', 'No.'),
  unit: msg('ĐVT', 'Unit'),
  quantity: msg('SL', 'Qty'),
  rate: msg('Thuế', 'VAT'),
  amount: msg('Thành tiền', 'Amount'),
  lot: msg('Lô, sê-ri', 'Lot or serial'),
  expiry: msg('Hạn dùng', 'Expiry'),
  storekeeper: msg('Thủ kho', 'Storekeeper'),
  deliverer: msg('Người giao hàng', 'Delivered by'),
  recipient: msg('Người nhận hàng', 'Received by'),
};

const goodsColumns: PdfColumn<{ sku: string; itemName: string; unit: string; qty: string }>[] = [
  { label: m.position, value: (_line, index) => String(index + 1) },
  { label: itemFields.sku.label, value: (line) => line.sku },
  { label: itemFields.name.label, grows: true, value: (line) => line.itemName },
  { label: m.unit, value: (line) => line.unit },
  { label: m.quantity, isFigure: true, value: (line) => numberText(line.qty) },
];

const numbered = ({ number, date }: { number: string; date: string }) => m.numbered({ number, date: dateText(date) });

const totalsOf = ({ language, company }: Reader, order: Order): Content => ({
  unbreakable: true,
  marginRight: 6,
  stack: keysOf(totalLabels).flatMap((key) => {
    const amount = order[key];
    if (amount === undefined) return [];
    const columns = [
      { text: totalLabels[key][language] },
      { text: moneyText(amount, company.currency)[language], width: 140 },
    ];
    return { columns, alignment: 'right' as const, bold: key === 'grandTotal', marginBottom: 3 };
  }),
});

export const orderPdf: Handler<'orders/pdf'> = async (reader, { id }) => {
  const order = await reader.read('orders/get', { id });
  const money = (amount = 0) => moneyText(amount, reader.company.currency);
  const hasPrices = order.subtotal !== undefined;
  return pdfFile(order.number, {
    content: [
      letterhead(reader, m.order, numbered(order)),
      pdfFacts(reader, [
        [partyLabels.customer, order.customerName],
        [customerFields.address.label, order.customerAddress],
        [orderWords.owner, order.ownerName],
        [m.status, orderStatusLabels[order.status]],
        [policyLabel, order.discount ? order.policyName : null],
        [orderFields.note.label, order.note],
      ]),
      pdfTable<Order['lines'][number]>(
        reader,
        [
          ...goodsColumns,
          hasPrices && { label: orderWords.unitPrice, isFigure: true, value: (line) => money(line.unitPrice) },
          order.vat !== undefined && {
            label: m.rate,
            isFigure: true,
            value: ({ vatRate }) => (vatRate ? percentText(vatRate) : '–'),
          },
          hasPrices && { label: m.amount, isFigure: true, value: (line) => money(line.amount) },
        ],
        order.lines,
      ),
      totalsOf(reader, order),
      signatures(reader, [partyLabels.customer, orderWords.owner]),
    ],
  });
};

/** It travels with the goods, so it shows no prices. */
export const shipmentPdf: Handler<'shipments/pdf'> = async (reader, { id }) => {
  const shipment = await reader.read('shipments/get', { id });
  const { lines } = shipment;
  return pdfFile(shipment.number, {
    content: [
      letterhead(reader, shipmentLabels[shipment.type], numbered(shipment)),
      pdfFacts(reader, [
        [partyLabels.customer, shipment.customerName],
        [customerFields.address.label, shipment.customerAddress],
        [orderLabel, shipment.orderNumber],
        [orderFields.note.label, shipment.note],
      ]),
      pdfTable<Output<'shipments/get'>['lines'][number]>(
        reader,
        [
          ...goodsColumns,
          lines.some((line) => line.serialNo ?? line.lotNo) && {
            label: m.lot,
            value: (line) => line.serialNo ?? line.lotNo,
          },
          lines.some((line) => line.expiry) && {
            label: m.expiry,
            isFigure: true,
            value: ({ expiry }) => expiry && dateText(expiry),
          },
        ],
        lines,
      ),
      signatures(reader, [m.storekeeper, m.deliverer, m.recipient]),
    ],
  });
};
