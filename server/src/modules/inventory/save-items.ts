import type { Input } from '@erp/domain/contract';
import { indexById } from '@erp/domain/core/collections';
import { decimal } from '@erp/domain/core/numbers';
import { parse, refused } from '@erp/domain/core/refusal';
import { fold, msg } from '@erp/domain/core/text';
import { isLow, itemDraft, type Pack } from '@erp/domain/inventory/items';
import type { Ctx } from '../../kernel/context';
import { newId, upsertRows } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { lockItems } from './load-stock';
import { getItem } from './read-items';
import { replaceBarcodes } from './replace-barcodes';
import type { ItemRecord } from './tables';

const m = {
  skuTaken: msg('Mã hàng này đã được dùng. Hãy nhập mã khác.', 'This SKU is already in use. Enter another.'),
  trackingInUse: msg(
    '{name} còn tồn kho. Hãy xuất hết trước khi đổi cách theo dõi.',
    '{name} is in stock. Issue all of it before changing how it is tracked.',
  ),
};

const mergedPacks = (sent: Pack[], existing: Pack[] = []): Pack[] =>
  sent.map(({ name, qty, barcode = existing.find((pack) => pack.name === name)?.barcode }) => ({
    name,
    qty: decimal(qty),
    barcode: barcode || null,
  }));

export async function saveItems(ctx: Ctx, drafts: readonly Input<'items/save'>[]): Promise<ItemRecord[]> {
  const ids = drafts.flatMap((draft) => draft.id ?? []);
  const before = indexById(await lockItems(ctx, ids));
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
      throw refused('tracking_in_use', m.trackingInUse({ name: existing.name }), { field: 'tracking' });
    }
    const item = { id, ...fresh, ...parse(itemDraft, { ...existing, ...changes }) };
    return { ...item, barcode: item.barcode || null, packs: mergedPacks(item.packs ?? [], existing?.packs) };
  });

  const rows = records.map((record) => ({ ...record, searchText: fold(`${record.sku} ${record.name}`) }));
  ctx.db.refuseViolations({ items_sku: () => refused('sku_taken', m.skuTaken, { field: 'sku' }) });
  await upsertRows(ctx.db, 'items', rows);
  const stock = records.map((item) => ({ itemId: item.id, low: isLow(item, before.get(item.id)?.onHand ?? '0') }));
  await Promise.all([upsertRows(ctx.db, 'itemStock', stock, ['itemId']), replaceBarcodes(ctx, records)]);
  return records;
}

export const saveItem: UseCase<'items/save'> = async (ctx, { id = newId(), ...draft }) => {
  await saveItems(ctx, [{ id, ...draft }]);
  return getItem(ctx, { id });
};
