import { found } from '@erp/domain/core/refusal';
import { barcodeKey, itemFields, itemLabel } from '@erp/domain/inventory/items';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { indexedSearch } from '../../kernel/db/search';
import { requireSees } from '../../kernel/field-rules';
import type { UseCase } from '../../kernel/handlers';

export const itemColumns = [
  'items.id',
  'sku',
  'items.name',
  'unit',
  'barcode',
  'minStock',
  'tracking',
  'price',
  'cost',
  'vatRate',
  'archived',
] as const;

export const itemsOf = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('items')
    .innerJoin('itemStock', 'itemStock.itemId', 'items.id')
    .select([...itemColumns, 'onHand', 'low as lowStock']);

export const getItem: UseCase<'items/get'> = async (ctx, { id }) =>
  found(await itemsOf(ctx).where('items.id', '=', id).executeTakeFirst(), itemLabel);

export const listItems: UseCase<'items/list'> = async (
  ctx,
  { search, lowStock, archived = false, sort = 'name', descending, ...page },
) => {
  if (sort === 'price') requireSees(ctx, itemFields.price);
  const mayBeBarcode = search && /^\S*\d\S*$/.test(search) && ctx.sees(itemFields.barcode);
  const byBarcode = mayBeBarcode
    ? await ctx.db.selectFrom('itemCodes').select('itemId').where('code', '=', barcodeKey(search)).execute()
    : [];
  const { matches } = await indexedSearch(
    ctx.db,
    'items',
    search,
    byBarcode.map((code) => code.itemId),
  );
  const items = itemsOf(ctx).where('archived', '=', archived).where(matches);
  return pageOfRows(lowStock ? items.where(sql<boolean>`low`) : items, page, { by: [sort, 'items.id'], descending });
};

export const countLowStock: UseCase<'items/lowStockCount'> = (ctx) =>
  ctx.db
    .selectFrom('itemStock')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(sql<boolean>`low`)
    .executeTakeFirstOrThrow();
