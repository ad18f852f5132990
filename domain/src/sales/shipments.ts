import * as z from 'zod';
import { reveals } from '../core/fields';
import { code, date, figure, id, name } from '../core/schemas';
import { msg } from '../core/text';
import { itemNames } from '../inventory/items';
import { figureOf } from '../ledger/figures';
import { customerFields } from '../parties/entities';
import { shipmentTypes } from './shares';

export const shipmentLabels = {
  delivery: msg('Phiếu giao hàng', 'Delivery note'),
  return: msg('Phiếu trả hàng', 'Return note'),
};

/** A delivery or a return. It has the id and number of its stock voucher. */
export const shipmentRow = z.object({
  id,
  type: z.enum(shipmentTypes),
  number: code,
  date,
  orderId: id,
  /** Before VAT, and negative for a return. */
  net: figureOf('revenue'),
});

const lot = z.object({
  lotId: id,
  lotNo: code.nullable(),
  serialNo: code.nullable(),
  expiry: date.nullable(),
  locationCode: code,
  qty: figure,
});

export const shipment = shipmentRow.extend({
  orderNumber: code,
  customerName: name,
  customerAddress: reveals(z.string().nullable(), customerFields.address),
  userName: name,
  note: z.string().nullable(),
  /** The invoice of a delivery, or the credit note of a return. */
  paper: z.object({ id, number: code }).nullable(),
  lines: z.array(lot.extend(itemNames.shape)),
});

/** What is left of an item to deliver or return, and the lots that it could come from. */
export const lotPlan = itemNames.extend({
  left: figure,
  lots: z.array(lot.extend({ expired: z.boolean(), suggested: figure })),
});
export type LotPlan = z.infer<typeof lotPlan>;

export const groupingLabels = {
  rep: msg('Người bán', 'Rep'),
  customer: msg('Khách hàng', 'Customer'),
  item: msg('Mặt hàng', 'Item'),
};
export type Grouping = keyof typeof groupingLabels;

/** Deliveries less returns, before VAT. */
export const salesFigures = z.object({
  net: figureOf('revenue'),
  cost: figureOf('cogs'),
  margin: figureOf('revenue', 'cogs'),
});
