import * as z from 'zod';
import { defineFields, reveals, writes } from '../core/fields';
import {
  balance,
  code,
  date,
  figure,
  happenedAt,
  id,
  instant,
  MAX_LINES,
  name,
  note,
  positiveQuantity,
} from '../core/schemas';
import { recordTypes } from '../core/records';
import { msg, type Text } from '../core/text';
import { itemFields, itemNames } from './items';
import { countLine, issueLine, moveType, purpose, purposes, receiptLine, stockMove, transferLine } from './stock';

export const voucherLabel = msg('Phiếu kho', 'Stock voucher');

export const voucherFields = defineFields('StockVoucher', voucherLabel, {
  note: msg('Ghi chú', 'Note'),
  person: msg('Người giao, nhận', 'Deliverer or recipient'),
});

const anyVoucher = {
  id: id.optional(),
  at: happenedAt,
  note: writes(note, voucherFields.note).optional(),
  person: writes(name, voucherFields.person).optional(),
};
/** Goes ahead although confirmed orders are waiting for the stock. */
const useReserved = z.boolean().optional();

const receipt = z.object({
  type: z.literal('receipt'),
  ...anyVoucher,
  purpose: purpose.extract(['purchase', 'opening']).optional(),
  supplierId: id.optional(),
});
const issue = z.object({
  type: z.literal('issue'),
  ...anyVoucher,
  purpose: purpose.extract(['ownUse', 'writeOff']).optional(),
  useReserved,
});
const transfer = z.object({ type: z.literal('transfer'), ...anyVoucher });
const count = z.object({ type: z.literal('count_adjust'), ...anyVoucher });

/** A voucher of one line. */
export const moveInput = z.discriminatedUnion('type', [
  receipt.extend(receiptLine.shape),
  issue.extend(issueLine.shape),
  transfer.extend(transferLine.shape),
  count.extend(countLine.shape),
]);

export const linesOf = <Line extends z.ZodType>(line: Line) => z.array(line).min(1).max(MAX_LINES);

export const voucherInput = z.discriminatedUnion('type', [
  receipt.extend({ lines: linesOf(receiptLine) }),
  issue.extend({ lines: linesOf(issueLine) }),
  transfer.extend({ lines: linesOf(transferLine) }),
  count.extend({ lines: linesOf(countLine) }),
]);
export type VoucherInput = z.infer<typeof voucherInput>;

const correction = z.object({ id, note: anyVoucher.note, useReserved });
export const reversalInput = correction.extend({ despiteCount: z.boolean().optional() });
export const supplierReturnInput = correction.extend({
  lines: linesOf(z.object({ moveId: id, qty: positiveQuantity })),
});

export const postedVoucher = z.object({ id, number: code, moves: z.array(stockMove) });

export const voucherRow = z.object({
  id,
  number: code,
  type: moveType,
  purpose,
  date,
  at: instant,
  userId: id,
  userName: name,
  partyId: id.nullable(),
  partyName: name.nullable(),
  sourceType: z.enum(recordTypes).nullable(),
  sourceId: id.nullable(),
  reversesId: id.nullable(),
  reversedById: id.nullable(),
  firstItemName: name.nullable(),
  itemCount: z.int(),
  /** What it added to the value of stock. */
  value: reveals(balance, itemFields.cost),
});
export type VoucherRow = z.infer<typeof voucherRow>;

/** A move with its lot and place spelled out. Those are null on one that only corrects value. */
const namedMove = stockMove.extend({
  lotNo: code.nullable(),
  serialNo: code.nullable(),
  expiry: date.nullable(),
  locationCode: code.nullable(),
  warehouseName: name.nullable(),
  countedQty: figure.nullable(),
});

const voucherLine = namedMove.extend({
  ...itemNames.shape,
  overrideReason: note.nullable(),
  /** Of a transfer. */
  to: z.object({ locationCode: code.nullable(), warehouseName: name.nullable() }).optional(),
  /** Of a purchase: what has not gone back to the supplier. */
  keptQty: figure.optional(),
});
export type VoucherLine = z.infer<typeof voucherLine>;

export const voucher = voucherRow.extend({
  note: reveals(note.nullable(), voucherFields.note),
  person: reveals(name.nullable(), voucherFields.person),
  lines: z.array(voucherLine),
  /** Its reversal and returns, or the voucher that it undoes. */
  related: z.array(z.object({ id, number: code, purpose, date, reversesId: id.nullable() })),
});
export type Voucher = z.infer<typeof voucher>;

/** A line of an item's stock card. */
export const cardLine = namedMove.extend({
  number: code,
  purpose,
  reversesId: id.nullable(),
  date,
  onHandAfter: figure,
  valueAfter: reveals(balance, itemFields.cost),
});
export type CardLine = z.infer<typeof cardLine>;

const reversalOf = msg('Đảo phiếu: {purpose}', 'Reversal: {purpose}');

export function purposeText(row: Pick<VoucherRow, 'purpose' | 'reversesId'>): Text {
  const { label } = purposes[row.purpose];
  return row.reversesId ? reversalOf({ purpose: label }) : label;
}

/** Orders and bills undo their own vouchers, so that their figures stay in step. */
export const belongsToDocument = ({ sourceType }: Pick<VoucherRow, 'sourceType'>): boolean =>
  sourceType !== null && sourceType !== 'voucher';

export const isStandingPurchase = (row: Pick<VoucherRow, 'purpose' | 'reversesId' | 'reversedById'>): boolean =>
  row.purpose === 'purchase' && !row.reversesId && !row.reversedById;
