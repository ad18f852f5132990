import * as z from 'zod';
import { keysOf } from '../core/collections';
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
  quantity,
} from '../core/schemas';
import { msg } from '../core/text';
import { item, itemFields, itemNames } from '../inventory/items';
import { component } from './boms';

export const productionOrderLabel = msg('Lệnh sản xuất', 'Production order');

export const orderFields = defineFields('ProductionOrder', productionOrderLabel, {
  plannedQty: msg('Số lượng kế hoạch', 'Planned quantity'),
  dueDate: msg('Hạn hoàn thành', 'Due date'),
  goodQty: msg('Thành phẩm đạt', 'Good output'),
  scrapQty: msg('Phế phẩm', 'Scrap'),
  note: msg('Ghi chú', 'Note'),
});

export const orderStatusLabels = {
  planned: msg('Kế hoạch', 'Planned'),
  in_progress: msg('Đang sản xuất', 'In progress'),
  done: msg('Hoàn thành', 'Finished'),
  cancelled: msg('Đã hủy', 'Cancelled'),
};
export type OrderStatus = keyof typeof orderStatusLabels;
export const orderStatus = z.enum(keysOf(orderStatusLabels));

export const isOpen = ({ status }: { status: OrderStatus }): boolean =>
  status === 'planned' || status === 'in_progress';

export const productionOrderRow = z.object({
  id,
  number: code,
  status: orderStatus,
  lineId: id,
  lineName: name,
  bomId: id,
  productItemId: id,
  itemName: name,
  unit: code,
  tracking: item.shape.tracking,
  plannedQty: figure,
  goodQty: figure,
  scrapQty: figure,
  scrapPct: figure.nullable(),
  overLoss: z.boolean(),
  dueDate: date.nullable(),
  userId: id,
});
export type ProductionOrderRow = z.infer<typeof productionOrderRow>;

const material = component.extend({
  ...itemNames.shape,
  /** For the planned quantity, with the allowed loss. */
  needQty: figure,
  /** Issued, less what was returned. */
  usedQty: figure,
  /** What the good output so far allows. */
  allowedQty: figure,
  actualLossPct: figure.nullable(),
  available: figure,
  value: reveals(balance, itemFields.cost),
  lots: z.array(z.object({ lotId: id, lotNo: code.nullable(), serialNo: code.nullable(), qty: figure })),
});
export type Material = z.infer<typeof material>;

export const productionOrder = productionOrderRow.extend({
  note: reveals(note.nullable(), orderFields.note),
  allowedLossPct: figure,
  shelfLifeDays: z.int().nullable(),
  materials: z.array(material),
  materialCost: reveals(balance, itemFields.cost),
  vouchers: z.array(z.object({ id, number: code, purpose: z.enum(['materials', 'leftovers']), date })),
});
export type ProductionOrder = z.infer<typeof productionOrder>;

export const orderDraft = z.object({
  lineId: id,
  bomId: id,
  plannedQty: writes(positiveQuantity, orderFields.plannedQty),
  dueDate: writes(date, orderFields.dueDate).nullish(),
  note: writes(note, orderFields.note).nullish(),
});

export const entryInput = z.object({
  id,
  at: happenedAt,
  goodQty: writes(quantity, orderFields.goodQty).optional(),
  scrapQty: writes(quantity, orderFields.scrapQty).optional(),
  /** Why there was scrap. */
  reason: name.optional(),
  locationId: id.optional(),
  /** The order's number, unless given. */
  lotNo: code.optional(),
  expiry: date.optional(),
  /** One for each good unit of a product tracked by serial. Left out, they are numbered after the order. */
  serialNos: z.array(code).max(MAX_LINES).optional(),
});

export const productionEntry = z.object({
  id,
  at: instant,
  userId: id,
  userName: name,
  goodQty: figure,
  scrapQty: figure,
  reason: name.nullable(),
  lotNo: code.nullable(),
  voucherId: id.nullable(),
  isUndone: z.boolean(),
});
export type ProductionEntry = z.infer<typeof productionEntry>;
