import { found } from '@erp/domain/core/refusal';
import { barcodeKey, itemFields, itemLabel } from '@erp/domain/inventory/items';
import { sql, type RawBuilder } from 'kysely';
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
  'packs',
  'minStock',
  'tracking',
  'price',
  'cost',
  'vatRate',
  'archived',
] as const;

export const stockedItemsOf = (ctx: Pick<CompanyCtx, 'db'>) =>
  ctx.db
    .selectFrom('items')
    .innerJoin('itemStock', 'itemStock.itemId', 'items.id')
    .select([...itemColumns, 'onHand', 'low as lowStock']);

export const itemNameColumns = ['items.id as itemId', 'items.name as itemName', 'items.sku', 'items.unit'] as const;

type OnADay = Pick<CompanyCtx, 'db'> & { today: string | RawBuilder<string> };

/** For a query that joins `items` and `itemStock`. Only lots and serials expire. */
export const availableSql = (ctx: OnADay) =>
  sql<string>`item_stock.on_hand - item_stock.reserved - case items.tracking when 'none' then 0 else (
    select coalesce(sum(expired.qty), 0) from stock_lots expired
    where expired.item_id = item_stock.item_id and expired.in_stock and expired.expiry < ${ctx.today}) end`;

export const itemsOf = (ctx: OnADay) => stockedItemsOf(ctx).select(availableSql(ctx).as('available'));

/** Spares a live query the moves of every other item. */
export const showsStockOf = (ctx: CompanyCtx, itemIds: string[]) =>
  ctx.dependsOnlyOn(['itemStock', 'stockLots'], itemIds);

export const getItem: UseCase<'items/get'> = async (ctx, { id }) => {
  showsStockOf(ctx, [id]);
  return found(await itemsOf(ctx).where('items.id', '=', id).executeTakeFirst(), itemLabel);
};

/** About a millisecond's worth of the index of names. */
const WALKED_UP_TO = 10_000;

/** Each is the order of an index. */
const orders = {
  name: { by: ['sortedBy', 'listed.id'], keys: ['name', 'id'] },
  sku: { by: ['sortedBy'], keys: ['sku'] },
  price: { by: ['sortedBy', 'listed.id'], keys: ['price', 'id'] },
  onHand: { by: ['onHand', 'itemStock.itemId'], keys: ['onHand', 'id'] },
} as const;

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
    WALKED_UP_TO,
  );
  // Apart from the other columns, so that a search walks the index of names without visiting the table.
  const listed = ctx.db
    .selectFrom('items')
    .select(['id', sql.ref<string>(sort === 'onHand' ? 'id' : sort).as('sortedBy')])
    .where('archived', '=', sql.lit(archived))
    .where(matches);
  const items = itemsOf(ctx).innerJoin(listed.as('listed'), 'listed.id', 'items.id');
  const shown = await pageOfRows(lowStock ? items.where(sql<boolean>`low`) : items, page, {
    descending,
    ...orders[sort],
  });
  const stockChoosesRows = lowStock || sort === 'onHand';
  const ids = shown.rows.map((item) => item.id);
  if (!stockChoosesRows) showsStockOf(ctx, ids);
  return shown;
};

export const countLowStock: UseCase<'items/lowStockCount'> = (ctx) =>
  ctx.db
    .selectFrom('itemStock')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(sql<boolean>`low`)
    .executeTakeFirstOrThrow();
