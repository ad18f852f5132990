import * as z from 'zod';
import { code, date, id } from '../core/schemas';
import { unescaped } from './gs1-elements';
import type { LotName } from './lots';

/** Our own labels hold ids, so that they outlive a new SKU or name, and only ASCII, which every scanner can type. */
const written = (...parts: (string | null | undefined)[]) =>
  ['erp', ...parts]
    .map((part) => encodeURIComponent(part ?? ''))
    .join(':')
    .replace(/:+$/, '');

export const itemLabelCode = (itemId: string, lot: LotName & { expiry?: string | null } = {}): string =>
  written('item', itemId, lot.lotNo, lot.expiry, lot.serialNo);

export const locationLabelCode = (locationId: string): string => written('location', locationId);

const label = z.object({
  kind: z.enum(['item', 'location']),
  id,
  lotNo: code.optional(),
  expiry: date.optional(),
  serialNo: code.optional(),
});

export function readLabelCode(text: string): z.infer<typeof label> | undefined {
  if (!text.startsWith('erp:')) return undefined;
  const [, kind, id, lotNo, expiry, serialNo] = text.split(':').map((part) => unescaped(part) || undefined);
  return label.safeParse({ kind, id, lotNo, expiry, serialNo }).data;
}
