import * as z from 'zod';
import { keysOf } from '../core/collections';
import { DAY } from '../core/dates';
import { defineFields, reveals, writes } from '../core/fields';
import {
  balance,
  code,
  date,
  figure,
  id,
  instant,
  name,
  note,
  positiveQuantity,
  quantity,
  unitCost,
} from '../core/schemas';
import { msg, type Text } from '../core/text';
import type { StandardAccount } from '../ledger/accounts';
import { itemFields } from './items';

export const MAX_COUNT_AGE = 365 * DAY;

export const warehouseLabel = msg('Kho', 'Warehouse');
export const warehouseFields = defineFields('Warehouse', warehouseLabel, { name: msg('Tên kho', 'Warehouse name') });
export const warehouse = z.object({ id, name });
export const warehouseDraft = z.object({ name: writes(name, warehouseFields.name) });

export const locationLabel = msg('Vị trí', 'Location');
export const locationFields = defineFields('Location', locationLabel, { code: msg('Mã vị trí', 'Location code') });
export const location = z.object({ id, warehouseId: id, warehouseName: name, code });
export type Location = z.infer<typeof location>;
export const locationDraft = z.object({ warehouseId: id, code: writes(code, locationFields.code) });

export const moveTypeLabels = {
  receipt: msg('Nhập kho', 'Receipt'),
  issue: msg('Xuất kho', 'Issue'),
  count_adjust: msg('Kiểm kê', 'Count'),
  transfer: msg('Chuyển kho', 'Transfer'),
};
export type MoveType = keyof typeof moveTypeLabels;
export const moveType = z.enum(keysOf(moveTypeLabels));

/** Why a voucher moves stock, and the account that takes the other side of its value. */
export const purposes = {
  purchase: { type: 'receipt', account: 'unbilled', label: msg('Mua hàng', 'Purchase') },
  opening: { type: 'receipt', account: 'equity', label: msg('Tồn đầu kỳ', 'Opening stock') },
  customerReturn: { type: 'receipt', account: 'cogs', label: msg('Khách trả hàng', 'Customer return') },
  output: { type: 'receipt', account: 'wip', label: msg('Nhập thành phẩm', 'Production output') },
  leftovers: { type: 'receipt', account: 'wip', label: msg('Trả vật tư thừa', 'Leftover materials') },
  revaluation: { type: 'receipt', account: 'unbilled', label: msg('Điều chỉnh giá nhập', 'Cost correction') },
  supplierReturn: { type: 'issue', account: 'unbilled', label: msg('Trả nhà cung cấp', 'Return to supplier') },
  ownUse: { type: 'issue', account: 'opex', label: msg('Dùng nội bộ', 'Own use') },
  writeOff: { type: 'issue', account: 'cogs', label: msg('Xuất hủy', 'Write-off') },
  sale: { type: 'issue', account: 'cogs', label: msg('Giao hàng', 'Delivery') },
  materials: { type: 'issue', account: 'wip', label: msg('Xuất cho sản xuất', 'Materials to production') },
  count: { type: 'count_adjust', account: 'cogs', label: moveTypeLabels.count_adjust },
  transfer: { type: 'transfer', account: 'stock', label: moveTypeLabels.transfer },
} satisfies Record<string, { type: MoveType; account: StandardAccount; label: Text }>;
export type Purpose = keyof typeof purposes;
export const purpose = z.enum(keysOf(purposes));

export const stockLot = z.object({
  id,
  itemId: id,
  locationId: id,
  locationCode: code,
  warehouseId: id,
  warehouseName: name,
  lotNo: code.nullable(),
  expiry: date.nullable(),
  serialNo: code.nullable(),
  qty: figure,
});
export type StockLot = z.infer<typeof stockLot>;

/** `qty` and `value` are negative when stock leaves. */
export const stockMove = z.object({
  id,
  voucherId: id,
  type: moveType,
  itemId: id,
  lotId: id.nullable(),
  qty: figure,
  value: reveals(balance, itemFields.cost),
  userId: id,
  clientId: z.string().nullable(),
  at: instant,
});

/** A move names its lot by id, or by location and number, which also works offline for a lot just received. */
export const lotChoice = z.object({
  lotId: id.optional(),
  locationId: id.optional(),
  lotNo: code.optional(),
  serialNo: code.optional(),
});
export type LotChoice = z.infer<typeof lotChoice>;

export const receiptLine = lotChoice.extend({
  itemId: id,
  qty: positiveQuantity,
  expiry: date.optional(),
  unitCost: reveals(unitCost, itemFields.cost),
});
export type ReceiptLine = z.infer<typeof receiptLine>;

export const issueLine = lotChoice.extend({
  itemId: id,
  qty: positiveQuantity,
  /** Lets an inventory manager take from an expired lot. */
  overrideReason: note.min(1).optional(),
});
export type IssueLine = z.infer<typeof issueLine>;

export const transferLine = lotChoice.extend({ itemId: id, qty: positiveQuantity, toLocationId: id });
export type TransferLine = z.infer<typeof transferLine>;

export const countLine = lotChoice.extend({
  itemId: id,
  countedQty: quantity,
  /** Of a lot that the count finds and the book does not know. */
  expiry: date.optional(),
  /** How long before the voucher's `at` this line was counted, since a long count is taken shelf by shelf. */
  earlierByMs: z.int().min(0).max(MAX_COUNT_AGE).optional(),
});
export type CountLine = z.infer<typeof countLine>;
