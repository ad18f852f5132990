import Big from 'big.js';
import * as z from 'zod';
import { keysOf, unique } from '../core/collections';
import { defineFields, reveals, writes } from '../core/fields';
import { refused } from '../core/refusal';
import { code, figure, id, money, name, percent, positiveQuantity, quantity, text, unitCost } from '../core/schemas';
import { msg } from '../core/text';
import { failsWith } from '../core/validation';

export const itemLabel = msg('Mặt hàng', 'Item');

export const itemFields = defineFields(
  'Item',
  itemLabel,
  {
    sku: msg('Mã hàng', 'SKU'),
    name: msg('Tên hàng', 'Item name'),
    unit: msg('Đơn vị tính', 'Unit'),
    barcode: msg('Mã vạch', 'Barcode'),
    packs: msg('Quy cách đóng gói', 'Packs'),
    minStock: msg('Tồn tối thiểu', 'Minimum stock'),
    tracking: msg('Cách theo dõi', 'Tracking'),
    price: msg('Giá bán', 'Price'),
    cost: msg('Giá vốn', 'Cost'),
    vatRate: msg('Thuế GTGT', 'VAT rate'),
  },
  {
    minStock: msg('Nhãn và bộ lọc sắp hết hàng', 'The low-stock badge and filter'),
    price: msg(
      'Giá và tổng tiền đơn hàng, số tiền hóa đơn bán, công nợ khách hàng, báo cáo bán hàng',
      'Order prices and totals, amounts of sales invoices, customers’ debt and sales reports',
    ),
    cost: msg(
      'Đơn giá nhập, giá trị tồn kho và phiếu kho, giá thành, lãi gộp',
      'Unit costs, the value of stock and moves, production cost and margin',
    ),
    vatRate: msg('Tiền thuế và tổng thanh toán của đơn hàng', 'The VAT and grand total of orders'),
  },
);

export const trackingLabels = {
  none: msg('Chỉ số lượng', 'Quantity only'),
  lot: msg('Theo lô', 'By lot'),
  serial: msg('Theo số sê-ri', 'By serial'),
};
export type Tracking = keyof typeof trackingLabels;
const tracking = z.enum(keysOf(trackingLabels));

/** A way to enter a quantity, such as a carton of 24. Stock is kept in the item's own unit. */
export const pack = z.object({ name: code, qty: figure, barcode: reveals(code.nullable(), itemFields.barcode) });
export type Pack = z.infer<typeof pack>;

const barcodeDraft = writes(text(100), itemFields.barcode).nullish();
const MAX_PACKS = 20;
const samePackName = msg('Mỗi quy cách cần một tên riêng', 'Give each pack a name of its own');
const packDrafts = z
  .array(z.object({ name: code, qty: positiveQuantity, barcode: barcodeDraft }))
  .max(MAX_PACKS)
  .refine((packs) => unique(packs.map((each) => each.name)).length === packs.length, failsWith(samePackName));

export const item = z.object({
  id,
  sku: code,
  name,
  unit: code,
  barcode: reveals(code.nullable(), itemFields.barcode),
  packs: z.array(pack),
  minStock: reveals(figure, itemFields.minStock),
  tracking,
  price: reveals(money, itemFields.price),
  cost: reveals(figure.nullable(), itemFields.cost),
  vatRate: reveals(figure.nullable(), itemFields.vatRate),
  archived: z.boolean(),
  onHand: figure,
  available: figure,
  lowStock: reveals(z.boolean(), itemFields.minStock),
});
export type Item = z.infer<typeof item>;

/** Names the item on a row of another list. */
export const itemNames = z.object({ itemId: id, itemName: name, sku: code, unit: code });

export const itemDraft = z.object({
  sku: writes(code, itemFields.sku),
  name: writes(name, itemFields.name),
  unit: writes(code, itemFields.unit),
  barcode: barcodeDraft,
  /** Replaces them all. A pack sent without a barcode keeps the one that it has. */
  packs: writes(packDrafts, itemFields.packs).optional(),
  minStock: writes(quantity, itemFields.minStock).optional(),
  tracking: writes(tracking, itemFields.tracking).optional(),
  price: writes(money, itemFields.price).optional(),
  cost: writes(unitCost, itemFields.cost).nullish(),
  /** Null is not taxable. */
  vatRate: writes(percent, itemFields.vatRate).nullish(),
  archived: z.boolean().optional(),
});

/** The form in which barcodes are compared: a GTIN is one code whether it has 8, 12, 13 or 14 digits. */
export const barcodeKey = (barcode: string): string =>
  /^(\d{8}|\d{12,14})$/.test(barcode) ? barcode.padStart(14, '0') : barcode;

export const isLow = ({ minStock, archived }: { minStock: string; archived: boolean }, onHand: string): boolean =>
  !archived && Big(onHand).lt(minStock);

const archived = msg(
  '{name} đã ngừng dùng. Hãy khôi phục hoặc chọn mặt hàng khác.',
  '{name} is archived. Restore it, or choose another item.',
);

export const archivedItem = (named: { name: string }) => refused('archived', archived(named));
