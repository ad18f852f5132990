import * as z from 'zod';
import { keysOf } from '../core/collections';
import { reveals, writes } from '../core/fields';
import { code, date, figure, id, instant, MAX_LINES, money, name, note, positiveQuantity } from '../core/schemas';
import { msg } from '../core/text';
import { failsWith } from '../core/validation';
import { itemFields, itemNames } from '../inventory/items';
import { fieldsBehind } from '../ledger/figures';
import { customerFields } from '../parties/entities';
import { orderFields } from './fields';
import { shipmentRow } from './shipments';

export const orderStatusLabels = {
  draft: msg('Nháp', 'Draft'),
  submitted: msg('Chờ xác nhận', 'Submitted'),
  confirmed: msg('Đã xác nhận', 'Confirmed'),
  cancelled: msg('Đã hủy', 'Cancelled'),
};
export type OrderStatus = keyof typeof orderStatusLabels;
export const orderStatus = z.enum(keysOf(orderStatusLabels));

export const totalLabels = {
  subtotal: msg('Tiền hàng', 'Subtotal'),
  discount: orderFields.discount.label,
  total: orderFields.total.label,
  vat: msg('Thuế GTGT', 'VAT'),
  grandTotal: msg('Tổng thanh toán', 'Total with VAT'),
};

export const orderWords = { owner: msg('Người bán', 'Sold by'), unitPrice: msg('Đơn giá', 'Unit price') };

const listed = reveals(money, itemFields.price, orderFields.total);
const discounted = reveals(money, ...fieldsBehind.sales);
const taxed = reveals(money, ...fieldsBehind.sales, itemFields.vatRate);

export const orderRow = z.object({
  id,
  number: code,
  customerId: id,
  customerName: name,
  ownerId: id,
  ownerName: name,
  policyId: id.nullable(),
  status: orderStatus,
  /** Nothing is left to deliver. */
  delivered: z.boolean(),
  subtotal: listed,
  discount: discounted,
  total: discounted,
  vat: taxed,
  grandTotal: taxed,
  quotedTotal: reveals(money.nullable(), ...fieldsBehind.sales),
  /** The server's total is not the one that the rep quoted. */
  flagged: reveals(z.boolean(), ...fieldsBehind.sales),
  note: reveals(z.string().nullable(), orderFields.note),
  clientId: z.string().nullable(),
  date,
  createdAt: instant,
});
export type OrderRow = z.infer<typeof orderRow>;

export const order = orderRow.extend({
  customerAddress: reveals(z.string().nullable(), customerFields.address),
  policyName: reveals(name.nullable(), ...fieldsBehind.sales),
  cancelReason: z.string().nullable(),
  /** How far the customer's debt and open orders, with this one, pass their limit. Given to those who confirm. */
  overCreditBy: reveals(z.int(), customerFields.creditLimit, ...fieldsBehind.receivable, ...fieldsBehind.paid),
  lines: z.array(
    itemNames.extend({
      lineNo: z.int(),
      qty: figure,
      deliveredQty: figure,
      returnedQty: figure,
      unitPrice: listed,
      amount: listed,
      discount: discounted,
      vatRate: reveals(figure.nullable(), itemFields.vatRate),
      vat: taxed,
    }),
  ),
  shipments: z.array(shipmentRow),
});
export type Order = z.infer<typeof order>;

const noLines = msg('Hãy thêm ít nhất một mặt hàng', 'Add at least one item');

export const orderInput = z.object({
  id: id.optional(),
  customerId: id,
  lines: z
    .array(z.object({ itemId: id, qty: positiveQuantity, unitPrice: listed }))
    .max(MAX_LINES)
    .refine((lines) => lines.length > 0, failsWith(noLines)),
  policyId: writes(id, orderFields.discount).nullish(),
  quotedTotal: discounted,
  note: writes(note, orderFields.note).optional(),
});
export type OrderInput = z.infer<typeof orderInput>;
