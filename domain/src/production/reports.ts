import * as z from 'zod';
import { reveals } from '../core/fields';
import { balance, code, date, figure, id, name } from '../core/schemas';
import { itemFields, itemNames } from '../inventory/items';
import { purpose, stockLot } from '../inventory/stock';
import { lineStatus } from './lines';

export const downtimeRow = z.object({
  lineId: id,
  lineName: name,
  status: lineStatus,
  reason: name,
  times: z.int(),
  minutes: z.int(),
});
export type DowntimeRow = z.infer<typeof downtimeRow>;

/** Quantities in different units are never added, so a line or a reason may have a row for each. */
const scrapRow = z.object({
  id: id.nullable(),
  /** Null for scrap that was given no reason. */
  name: name.nullable(),
  unit: code,
  scrapQty: figure,
  scrapPct: figure.nullable(),
  value: reveals(balance, itemFields.cost),
});
export type ScrapRow = z.infer<typeof scrapRow>;

export const scrapReport = z.object({
  value: reveals(balance, itemFields.cost),
  byProduct: z.array(scrapRow),
  byLine: z.array(scrapRow),
  byReason: z.array(scrapRow),
});

const tracedLot = itemNames.extend({ lotNo: code.nullable(), serialNo: code.nullable() });
export type TracedLot = z.infer<typeof tracedLot>;

/** `depth` counts the production orders between this lot and the one traced. */
const step = tracedLot.extend({ orderId: id, orderNumber: code, qty: figure, depth: z.int() });

export const trace = z.object({
  lot: tracedLot.extend({ expiry: date.nullable() }),
  /** Backward: the lots that it was made from, and how those or it came into the company. */
  ingredients: z.array(step),
  receipts: z.array(
    tracedLot.extend({ voucherId: id, number: code, purpose, date, partyName: name.nullable(), qty: figure }),
  ),
  /** Forward: the batches that it went into, who got it or them, and what is left to hold back. */
  batches: z.array(step),
  deliveries: z.array(
    tracedLot.extend({ customerId: id, customerName: name, orderId: id, orderNumber: code, date, qty: figure }),
  ),
  inStock: z.array(stockLot.extend(itemNames.shape)),
});
export type Trace = z.infer<typeof trace>;
