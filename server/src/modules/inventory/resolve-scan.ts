import { indexById, unique } from '@erp/domain/core/collections';
import { itemFields } from '@erp/domain/inventory/items';
import { resolveCode, type CodeIndex } from '@erp/domain/inventory/resolve-code';
import type { Ctx } from '../../kernel/context';
import { prebuilt, type Blanks } from '../../kernel/db/prebuilt';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { itemsOf } from './read-items';
import { locationsOf } from './warehouses';

/** A lot number such as a date can be on any number of items. */
const MAX_MATCHES = 50;

async function lotsByNumber(ctx: Ctx, number: string) {
  const lots = await ctx.db
    .selectFrom('stockLots')
    .distinctOn('itemId')
    .select(['itemId', 'lotNo', 'serialNo', 'expiry'])
    .where((eb) => eb.or({ lotNo: number, serialNo: number }))
    .execute();
  if (!lots.length) return [];
  const itemIds = unique(lots.map((lot) => lot.itemId)).slice(0, MAX_MATCHES);
  const items = indexById(await itemsOf(ctx).where('items.id', '=', anyOf(itemIds)).execute());
  return lots.flatMap((lot) => {
    const item = items.get(lot.itemId);
    return item ? { ...lot, item } : [];
  });
}

const itemsByCode = prebuilt(({ db }, { key, today }: Blanks<{ key: string; today: string }>) =>
  itemsOf({ db, today }).innerJoin('itemCodes', 'itemCodes.itemId', 'items.id').where('itemCodes.code', '=', key),
);

const codeIndex = (ctx: Ctx): CodeIndex => ({
  itemByBarcode: async (key) =>
    ctx.sees(itemFields.barcode) ? (await itemsByCode(ctx, { key, today: ctx.today }))[0] : undefined,
  itemById: (id) => itemsOf(ctx).where('items.id', '=', id).executeTakeFirst(),
  itemBySku: (sku) => itemsOf(ctx).where('sku', '=', sku).executeTakeFirst(),
  lotsByNumber: (number) => lotsByNumber(ctx, number),
  locationById: (id) => locationsOf(ctx).where('locations.id', '=', id).executeTakeFirst(),
  locationsByCode: (code) => locationsOf(ctx).where('code', '=', code).orderBy('seq').limit(MAX_MATCHES).execute(),
});

export const resolveScan: UseCase<'scan/resolve'> = (ctx, { code }) => resolveCode(codeIndex(ctx), code, ctx.today);
