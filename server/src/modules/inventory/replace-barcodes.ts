import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { barcodeKey } from '@erp/domain/inventory/items';
import type { Ctx } from '../../kernel/context';
import { anyOf, insertRows } from '../../kernel/db/rows';
import type { ItemRecord } from './tables';

const m = {
  takenBy: msg(
    'Mã vạch {barcode} đã dùng cho {name}. Hãy nhập mã khác.',
    'The barcode {barcode} is already in use on {name}. Enter another.',
  ),
  taken: msg('Mã vạch này đã thuộc mặt hàng khác.', 'This barcode is already in use on another item.'),
};

const barcodesOf = (item: ItemRecord) =>
  [item, ...item.packs].flatMap(({ barcode }, index) =>
    barcode
      ? { item, barcode, code: barcodeKey(barcode), field: index ? `packs.${index - 1}.barcode` : 'barcode' }
      : [],
  );

/** Makes the look-up table hold exactly the barcodes of these items and their packs. */
export async function replaceBarcodes(ctx: Ctx, items: readonly ItemRecord[]): Promise<void> {
  await ctx.db
    .deleteFrom('itemCodes')
    .where('itemId', '=', anyOf(items.map((item) => item.id)))
    .execute();
  const barcodes = items.flatMap(barcodesOf);
  if (!barcodes.length) return;

  const inUse = await ctx.db
    .selectFrom('itemCodes')
    .select((eb) => ['code', eb.selectFrom('items').select('name').whereRef('id', '=', 'itemId').as('name')])
    .where('code', '=', anyOf(barcodes.map(({ code }) => code)))
    .execute();
  const owners = new Map(inUse.map(({ code, name }) => [code, name]));
  for (const { item, barcode, code, field } of barcodes) {
    const name = owners.get(code);
    if (name) throw refused('barcode_taken', m.takenBy({ barcode, name }), { field });
    owners.set(code, item.name);
  }

  const rows = barcodes.map(({ item, code }) => ({ code, itemId: item.id }));
  ctx.db.refuseViolations({ item_codes_pkey: () => refused('barcode_taken', m.taken, { field: 'barcode' }) });
  await insertRows(ctx.db, 'itemCodes', rows);
}
