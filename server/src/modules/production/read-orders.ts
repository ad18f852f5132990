import { groupBy, unique } from '@erp/domain/core/collections';
import { decimal, sumMoney } from '@erp/domain/core/numbers';
import { found } from '@erp/domain/core/refusal';
import { totalOf } from '@erp/domain/inventory/lots';
import { actualLossPct, allowedLossOf, needFor, scrapPctOf } from '@erp/domain/production/loss';
import { productionOrderLabel } from '@erp/domain/production/orders';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import { indexedSearch } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { availableSql, itemNameColumns } from '../inventory/read-items';
import { componentsOf, issuedTo } from './components';

export const ordersOf = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('productionOrders')
    .innerJoin('items', 'items.id', 'productionOrders.productItemId')
    .selectAll('productionOrders')
    .select(['items.name as itemName', 'unit', 'tracking'])
    .select(sql<string>`(select name from production_lines where id = line_id)`.as('lineName'))
    .select(sql<number | null>`(select shelf_life_days from boms where id = bom_id)`.as('shelfLifeDays'));

export type OrderRecord = Awaited<ReturnType<ReturnType<typeof ordersOf>['executeTakeFirstOrThrow']>>;

export const orderWithId = async (ctx: CompanyCtx, id: string): Promise<OrderRecord> =>
  found(await ordersOf(ctx).where('productionOrders.id', '=', id).executeTakeFirst(), productionOrderLabel);

/** Need against use, for the BOM's components and then for anything else that was issued. */
export async function materialsOf(ctx: CompanyCtx, order: OrderRecord) {
  const [components, issued] = await Promise.all([
    componentsOf(ctx, order),
    order.startedAt ? issuedTo(ctx, order.id) : [],
  ]);
  const itemIds = unique([...components, ...issued].map(({ itemId }) => itemId));
  const items = await ctx.db
    .selectFrom('items')
    .innerJoin('itemStock', 'itemStock.itemId', 'items.id')
    .select([...itemNameColumns, 'tracking', availableSql(ctx).as('available')])
    .where('items.id', '=', anyOf(itemIds))
    .orderBy(sql`array_position(${itemIds}::uuid[], items.id)`)
    .execute();

  const lotsByItem = groupBy(issued, (lot) => lot.itemId);
  return items.map((item, index) => {
    const rates = components[index] ?? { qtyPerUnit: '0', lossPct: '0' };
    const lots = lotsByItem.get(item.itemId) ?? [];
    const usedQty = decimal(totalOf(lots));
    return {
      ...item,
      ...rates,
      lots,
      usedQty,
      needQty: needFor(order.plannedQty, rates),
      allowedQty: needFor(order.goodQty, rates),
      actualLossPct: actualLossPct(usedQty, order.goodQty, rates),
      value: sumMoney(lots.map((lot) => lot.value)),
    };
  });
}

export async function describeOrder(ctx: CompanyCtx, order: OrderRecord) {
  const [materials, vouchers] = await Promise.all([
    materialsOf(ctx, order),
    ctx.db
      .selectFrom('stockVouchers')
      .select(['id', 'number', 'purpose', 'date'])
      .where('sourceId', '=', order.id)
      .where('purpose', 'in', ['materials', 'leftovers'])
      .$narrowType<{ purpose: 'materials' | 'leftovers' }>()
      .orderBy('id')
      .execute(),
  ]);
  const materialCost = sumMoney(materials.map((material) => material.value));
  return {
    ...order,
    scrapPct: scrapPctOf(order),
    allowedLossPct: allowedLossOf(materials),
    materials,
    materialCost,
    vouchers,
  };
}

export const getOrder: UseCase<'productionOrders/get'> = async (ctx, { id }) =>
  describeOrder(ctx, await orderWithId(ctx, id));

export const listOrders: UseCase<'productionOrders/list'> = async (
  ctx,
  { search, cursor, limit, isOpen, ...filters },
) => {
  const { matches } = await indexedSearch(ctx.db, 'productionOrders', search);
  let orders = ordersOf(ctx)
    .where((eb) => eb.and(filters))
    .where(matches);
  if (isOpen !== undefined) orders = orders.where('isOpen', '=', sql.lit(isOpen));
  const page = await pageOfRows(orders, { cursor, limit }, { by: ['seq'], descending: true });
  return { ...page, rows: page.rows.map((order) => ({ ...order, scrapPct: scrapPctOf(order) })) };
};

export const entriesOf = (ctx: CompanyCtx, orderId: string) =>
  ctx.db
    .selectFrom('productionEntries as entry')
    .selectAll('entry')
    .select(sql<string>`(select full_name from users where id = entry.user_id)`.as('userName'))
    .select(sql<boolean>`(select count(*) > 0 from production_entries where reverses_id = entry.id)`.as('isUndone'))
    .where('orderId', '=', orderId)
    .where('reversesId', 'is', null);

export const listEntries: UseCase<'productionOrders/entries'> = (ctx, { orderId, ...page }) =>
  pageOfRows(entriesOf(ctx, orderId), page, { by: ['id'], descending: true });
