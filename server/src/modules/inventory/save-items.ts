import type { Input } from '@erp/domain/contract';
import { indexById } from '@erp/domain/core/collections';
import { parse, refused } from '@erp/domain/core/refusal';
import { fold, msg } from '@erp/domain/core/text';
import { barcodeKey, isLow, itemDraft, type Item } from '@erp/domain/inventory/items';
import type { Ctx } from '../../kernel/context';
import { anyOf, guardedBy, insertRows, newId, upsertRows } from '../../kernel/db/rows';
import { lockItems } from './load-stock';
import type { ItemRecord } from './tables';

const m = {
  skuTaken: msg('Mã hàng này đã được dùng. Hãy nhập mã khác.', 'This SKU is already in use. Enter another.'),
  barcodeTaken: msg('Mã vạch này đã thuộc mặt hàng khác.', 'This barcode is already in use on another item.'),
  trackingInUse: msg(
    '{name} còn tồn kho. Hãy xuất hết trước khi đổi cách theo dõi.',
    '{name} is in stock. Issue all of it before changing how it is tracked.',
  ),
};

async function replaceBarcodes(ctx: Ctx, items: ItemRecord[]) {
  await ctx.db
    .deleteFrom('itemCodes')
    .where('itemId', '=', anyOf(items.map((item) => item.id)))
    .execute();
  const codes = items.flatMap(({ id, barcode }) => (barcode ? { code: barcodeKey(barcode), itemId: id } : []));
  await guardedBy(
    { item_codes_pkey: () => refused('barcode_taken', m.barcodeTaken, { field: 'barcode' }) },
    insertRows(ctx.db, 'itemCodes', codes),
  );
}

export async function saveItems(ctx: Ctx, drafts: Input<'items/save'>[]): Promise<Item[]> {
  const before = indexById(
    await lockItems(
      ctx,
      drafts.flatMap((draft) => draft.id ?? []),
    ),
  );
  const fresh = {
    barcode: null,
    minStock: '0',
    tracking: 'none',
    price: 0,
    cost: null,
    vatRate: ctx.company.defaultVatRate,
    archived: false,
  } as const;

  const records = drafts.map(({ id = newId(), ...changes }): ItemRecord => {
    const existing = before.get(id);
    if (existing && existing.onHand !== '0' && (changes.tracking ?? existing.tracking) !== existing.tracking) {
      throw refused('tracking_in_use', m.trackingInUse(existing), { field: 'tracking' });
    }
    const item = { id, ...fresh, ...parse(itemDraft, { ...existing, ...changes }) };
    return { ...item, barcode: item.barcode || null };
  });
  const items = records.map((record) => {
    const onHand = before.get(record.id)?.onHand ?? '0';
    return { ...record, onHand, lowStock: isLow(record, onHand) };
  });

  const rows = records.map((record) => ({ ...record, searchText: fold(`${record.sku} ${record.name}`) }));
  await guardedBy(
    { items_sku: () => refused('sku_taken', m.skuTaken, { field: 'sku' }) },
    upsertRows(ctx.db, 'items', rows),
  );
  await upsertRows(
    ctx.db,
    'itemStock',
    items.map((item) => ({ itemId: item.id, low: item.lowStock })),
    ['itemId'],
  );
  await replaceBarcodes(ctx, records);
  return items;
}
