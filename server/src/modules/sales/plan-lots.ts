import { groupBy } from '@erp/domain/core/collections';
import { decimal, sumDecimals } from '@erp/domain/core/numbers';
import { found } from '@erp/domain/core/refusal';
import { byFirstExpiry, isExpired, takeFrom, usableLots } from '@erp/domain/inventory/lots';
import { orderLabel } from '@erp/domain/sales/fields';
import { leftOf } from '@erp/domain/sales/shares';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { lotsOf } from '../inventory/read-lots';
import { linesOf, visibleOrders } from './read-orders';

/** Lots offered beyond those suggested. An item may have thousands of serials. */
const SPARE_LOTS = 30;

/** The moves of deliveries and returns, without the count corrections that a late one carries. */
export const shippedMoves = (ctx: Ctx) =>
  ctx.db
    .selectFrom('shipments')
    .innerJoin('stockMoves as move', 'move.voucherId', 'shipments.id')
    .innerJoin('stockLots as lot', 'lot.id', 'move.lotId')
    .innerJoin('locations', 'locations.id', 'lot.locationId')
    .select(['lot.id as lotId', 'lot.itemId', 'lotNo', 'serialNo', 'expiry', 'locations.code as locationCode'])
    .where('move.type', '<>', 'count_adjust');

/** What an order delivered from each lot and has not had back, the last delivered first. */
export const lotsWithCustomer = (ctx: Ctx, orderId: string) =>
  shippedMoves(ctx)
    .select(sql<string>`-sum(move.qty)`.as('qty'))
    .where('orderId', '=', orderId)
    .groupBy(['lot.id', 'lot.itemId', 'lotNo', 'serialNo', 'expiry', 'locations.code'])
    .having(sql<boolean>`sum(move.qty) < 0`)
    .orderBy(sql`max(move.seq) filter (where move.qty < 0)`, 'desc')
    .execute();

const lotsInStock = async (ctx: Ctx, itemIds: string[]) =>
  (await lotsOf(ctx).where('itemId', '=', anyOf(itemIds)).execute())
    .sort((a, b) => a.id.localeCompare(b.id))
    .map((lot) => ({ ...lot, lotId: lot.id }));

export const planLots: UseCase<'orders/planLots'> = async (ctx, { id, type }) => {
  const [order, lines] = await Promise.all([
    visibleOrders(ctx).where('id', '=', id).executeTakeFirst(),
    linesOf(ctx, id),
  ]);
  const open = groupBy(
    lines.filter((line) => leftOf(line, type).qty.gt(0)),
    (line) => line.itemId,
  );
  const isDelivery = type === 'delivery';
  const lotsByItem = groupBy(
    await (isDelivery ? lotsInStock(ctx, [...open.keys()]) : lotsWithCustomer(ctx, id)),
    (lot) => lot.itemId,
  );

  const items = [...open.values()].flatMap(([first, ...others]) => {
    if (!first) return [];
    const left = sumDecimals([first, ...others].map((line) => leftOf(line, type).qty));
    const all = lotsByItem.get(first.itemId) ?? [];
    const usable = isDelivery ? usableLots(all, ctx.today) : [];
    const suggested = takeFrom(usable, left);
    const offered = isDelivery
      ? [...usable, ...byFirstExpiry(all).filter((lot) => isExpired(lot, ctx.today))].slice(
          0,
          suggested.length + SPARE_LOTS,
        )
      : all;
    const lots = offered.map((lot, index) => ({
      ...lot,
      expired: isExpired(lot, ctx.today),
      suggested: decimal(suggested[index]?.qty ?? 0),
    }));
    return { ...first, left: decimal(left), lots };
  });
  return { ...found(order, orderLabel), items };
};
