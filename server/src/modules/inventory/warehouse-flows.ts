import type { Period } from '@erp/domain/core/dates';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { isOneOf } from '../../kernel/db/search';
import { itemNameColumns } from './read-items';

/** Up to so many lots, sorting their items is sooner than walking all items for a page of them. */
const FEW_LOTS = 500;

const isIn = (warehouseId: string) =>
  sql<boolean>`lot.location_id in (select id from locations where warehouse_id = ${warehouseId})`;

/** Matches the items that a warehouse has ever held. */
export async function itemsOfWarehouse(ctx: Ctx, warehouseId: string) {
  const lots = ctx.db.selectFrom('stockLots as lot').select('lot.itemId').where(isIn(warehouseId));
  const itemIds = (await lots.limit(sql.lit(FEW_LOTS + 1)).execute()).map((lot) => lot.itemId);
  if (itemIds.length <= FEW_LOTS) return { matches: isOneOf('items.id', itemIds) };
  return { matches: sql<boolean>`exists ${lots.where(sql<boolean>`lot.item_id = items.id`)}` };
}

/** Each item's quantities in one warehouse over a period, worked back from what it holds now. */
export function warehouseFlows(ctx: Ctx, warehouseId: string, { from, to }: Period) {
  const isHere = isIn(warehouseId);
  const held = sql`(select sum(qty) as qty from stock_lots lot where lot.item_id = items.id and (${isHere}) is true)`;
  // Both ends of a transfer fall in one group, so that one within the warehouse comes to nothing.
  const moved = sql`(
    select coalesce(sum(qty) filter (where date <= ${to} and qty > 0), 0) as came_in,
      coalesce(-sum(qty) filter (where date <= ${to} and qty < 0), 0) as went_out,
      held.qty - coalesce(sum(qty), 0) as opening
    from (
      select move.date, sum(move.qty) as qty
      from stock_moves move join stock_lots lot on lot.id = move.lot_id
      where held.qty is not null and move.item_id = items.id and move.date >= ${from} and (${isHere}) is true
      group by move.date, case move.type when 'transfer' then move.voucher_id else move.id end
    ) net)`;
  return ctx.db
    .selectFrom('items')
    .innerJoinLateral(held.as('held'), (join) => join.onTrue())
    .innerJoinLateral(moved.as('moved'), (join) => join.onTrue())
    .select([
      ...itemNameColumns,
      sql<string>`opening`.as('openingQty'),
      sql<string>`came_in`.as('inQty'),
      sql<string>`went_out`.as('outQty'),
      sql<string>`opening + came_in - went_out`.as('closingQty'),
    ])
    .where(sql<boolean>`opening + came_in > 0`);
}
