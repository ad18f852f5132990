import * as z from 'zod';
import { code, date, figure } from '../core/schemas';
import { item, pack } from './items';
import { location } from './stock';

const scanMatch = z.object({
  item,
  pack: pack.optional(),
  /** In the item's unit, when the code states it or belongs to a pack. */
  qty: figure.optional(),
  lotNo: code.optional(),
  expiry: date.optional(),
  serialNo: code.optional(),
});
export type ScanMatch = z.infer<typeof scanMatch>;

export const resolution = z.object({
  matches: z.array(scanMatch),
  locations: z.array(location),
  /** For an unknown code: the barcode that a new item needs in order to answer to it. */
  newBarcode: z.string().optional(),
});
export type Resolution = z.infer<typeof resolution>;
