import { indexById, unique } from '@erp/domain/core/collections';
import { msg } from '@erp/domain/core/text';
import { sql } from 'kysely';
import type { Ctx } from '../../../kernel/context';
import { anyOf } from '../../../kernel/db/rows';
import { itemColumns } from '../../inventory/read-items';
import type { ItemRecord } from '../../inventory/tables';
import { readInBatches } from '../batches';
import { finderOf } from './importer';

export const skuHeadings = `ma sku, ma hang hoa, ma vthh, ma vat tu, ma san pham, ma sp, ma hh, ma vt, internal reference,
  default code, ma noi bo, tham chieu noi bo, item code, product code, ma, ma so, code`;

export const lotHeadings = 'ma lo, lo, lo hang, lot, lot no, lotno, batch, batch number, lot serial number';

export const unknownItem = msg(
  'Chưa có mặt hàng mã “{sku}”. Hãy nhập danh sách hàng hóa trước, hoặc sửa mã.',
  'No item has the SKU “{sku}”. Import your items first, or correct it.',
);

/** Odoo names a product as "[CF-1] Coffee". */
const bracketed = (text: string) => /^\[(.+?)\] /.exec(text)?.[1];

export async function itemFinder(ctx: Ctx, skus: (string | undefined)[]) {
  const wanted = skus.flatMap((sku = '') => [sku, bracketed(sku) ?? []].flat());
  // Under `is true` it stays one hashed look-up. As a join planned on an empty table, it could be a loop in a loop.
  const isWanted = sql<boolean>`(lower(sku collate "und-x-icu") in (select lower(unnest(${wanted}::text[]) collate "und-x-icu"))) is true`;
  const named = await ctx.db.selectFrom('items').select(['id', 'sku']).where(isWanted).execute();
  const bySku = finderOf(named, (item) => item.sku);
  const idOf = (sku = '') => (bySku(sku)[0] ?? bySku(bracketed(sku))[0])?.id;
  const items = indexById(
    await readInBatches(unique(skus.flatMap((sku) => idOf(sku) ?? [])), (ids) =>
      ctx.db.selectFrom('items').select(itemColumns).where('id', '=', anyOf(ids)).execute(),
    ),
  );
  return (sku: string | undefined): ItemRecord | undefined => items.get(idOf(sku) ?? '');
}
