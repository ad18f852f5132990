import * as z from 'zod';
import { unique } from '../core/collections';
import { defineFields, reveals, writes } from '../core/fields';
import { code, figure, id, name, percent, positiveQuantity } from '../core/schemas';
import { msg } from '../core/text';
import { failsWith } from '../core/validation';
import { itemFields, itemNames } from '../inventory/items';
import { linesOf } from '../inventory/vouchers';

export const bomLabel = msg('Định mức vật tư', 'Bill of materials');
export const productLabel = msg('Sản phẩm', 'Product');

export const bomFields = defineFields('Bom', bomLabel, {
  name: msg('Tên phiên bản', 'Version name'),
  lines: msg('Thành phần', 'Components'),
  shelfLifeDays: msg('Thời hạn sử dụng', 'Shelf life'),
});

export const component = z.object({ itemId: id, qtyPerUnit: figure, lossPct: figure });
export type Component = z.infer<typeof component>;

export const bomRow = z.object({
  id,
  productItemId: id,
  itemName: name,
  sku: code,
  unit: code,
  /** Tells a product's BOMs apart. */
  name: name.nullable(),
  shelfLifeDays: z.int().nullable(),
  archived: z.boolean(),
  componentCount: z.int(),
});

export const bom = bomRow.extend({
  lines: z.array(
    component.extend({
      ...itemNames.shape,
      available: figure,
      /** Of a semi-finished good. */
      bomId: id.nullable(),
    }),
  ),
  /** The materials of one unit, at today's average costs. */
  unitCost: reveals(figure, itemFields.cost),
});
export type Bom = z.infer<typeof bom>;

const listedTwice = msg('Mỗi thành phần chỉ ghi một lần', 'List each component only once');
const componentDrafts = linesOf(
  z.object({ itemId: id, qtyPerUnit: positiveQuantity, lossPct: percent.optional() }),
).refine((lines) => unique(lines.map((line) => line.itemId)).length === lines.length, failsWith(listedTwice));

export const bomDraft = z.object({
  productItemId: id,
  name: writes(name, bomFields.name).nullish(),
  lines: writes(componentDrafts, bomFields.lines),
  /** Gives each new lot of output its expiry. */
  shelfLifeDays: writes(z.int().min(1).max(36_500), bomFields.shelfLifeDays).nullish(),
  archived: z.boolean().optional(),
});
