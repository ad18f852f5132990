import * as z from 'zod';
import { keysOf } from '../core/collections';
import { reveals } from '../core/fields';
import { code, date, figure, id, instant, MAX_LINES, money, name, note, positiveQuantity } from '../core/schemas';
import { msg } from '../core/text';
import { itemFields } from '../inventory/items';

export { orderLabel } from './fields';

export const orderStatusLabels = {
  draft: msg('Nháp', 'Draft'),
  submitted: msg('Chờ xác nhận', 'Submitted'),
  confirmed: msg('Đã xác nhận', 'Confirmed'),
  cancelled: msg('Đã hủy', 'Cancelled'),
};
export type OrderStatus = keyof typeof orderStatusLabels;
export const orderStatus = z.enum(keysOf(orderStatusLabels));

const priced = reveals(money, itemFields.price);
const taxed = reveals(money, itemFields.price, itemFields.vatRate);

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
  subtotal: priced,
  discount: priced,
  total: priced,
  vat: taxed,
  grandTotal: taxed,
  quotedTotal: reveals(money.nullable(), itemFields.price),
  /** The server's total is not the one that the rep quoted. */
  flagged: reveals(z.boolean(), itemFields.price),
  note: z.string().nullable(),
  clientId: z.string().nullable(),
  date,
  createdAt: instant,
});
export type OrderRow = z.infer<typeof orderRow>;

export const order = orderRow.extend({
  lines: z.array(
    z.object({
      lineNo: z.int(),
      itemId: id,
      sku: code,
      itemName: name,
      unit: code,
      qty: figure,
      deliveredQty: figure,
      returnedQty: figure,
      unitPrice: priced,
      amount: priced,
      discount: priced,
      vatRate: reveals(figure.nullable(), itemFields.vatRate),
      vat: taxed,
    }),
  ),
});
export type Order = z.infer<typeof order>;

export const orderInput = z.object({
  id: id.optional(),
  customerId: id,
  lines: z
    .array(z.object({ itemId: id, qty: positiveQuantity, unitPrice: priced }))
    .min(1)
    .max(MAX_LINES),
  policyId: id.nullish(),
  quotedTotal: priced,
  note: note.optional(),
});
