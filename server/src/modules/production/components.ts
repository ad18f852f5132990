import { groupBy } from '@erp/domain/core/collections';
import { sumDecimals, sumMoney } from '@erp/domain/core/numbers';
import { totalOf } from '@erp/domain/inventory/lots';
import type { Component } from '@erp/domain/production/boms';
import Big from 'big.js';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';

/** Those frozen on an order, or else its BOM's as they are now. */
export const componentsOf = async (
  ctx: CompanyCtx,
  order: { bomId: string; components?: Component[] | null },
): Promise<Component[]> =>
  order.components ??
  ctx.db
    .selectFrom('bomLines')
    .select(['itemId', 'qtyPerUnit', 'lossPct'])
    .where('bomId', '=', order.bomId)
    .orderBy('lineNo')
    .execute();

/** What an order has taken from each lot, less what it has given back. */
export const issuedTo = (ctx: CompanyCtx, orderId: string) =>
  ctx.db
    .selectFrom('stockVouchers as voucher')
    .innerJoin('stockMoves as move', 'move.voucherId', 'voucher.id')
    .innerJoin('stockLots as lot', 'lot.id', 'move.lotId')
    .select(['lot.itemId', 'lot.id as lotId', 'lotNo', 'serialNo'])
    .select([sql<string>`-sum(move.qty)`.as('qty'), sql<number>`-sum(move.value)::bigint`.as('value')])
    .where('voucher.sourceId', '=', orderId)
    .where('purpose', 'in', ['materials', 'leftovers'])
    .where('move.type', '<>', 'count_adjust')
    .groupBy(['lot.itemId', 'lot.id', 'lotNo', 'serialNo'])
    .having(sql<boolean>`sum(move.qty) < 0`)
    .orderBy('lot.id')
    .execute();

export type Issued = Awaited<ReturnType<typeof issuedTo>>;

/**
 * The materials of one unit, at average cost. A component with none in stock has no average,
 * and takes the cost at which it was issued to the order, or else its usual cost.
 */
export async function unitCostOf(ctx: CompanyCtx, components: readonly Component[], orderId?: string): Promise<Big> {
  const stock = await ctx.db
    .selectFrom('items')
    .innerJoin('itemStock', 'itemStock.itemId', 'items.id')
    .select(['id', 'cost', 'onHand', 'value'])
    .where('id', '=', anyOf(components.map(({ itemId }) => itemId)))
    .execute();
  const lacksAverage = orderId && stock.some(({ onHand }) => onHand === '0');
  const issued = groupBy(lacksAverage ? await issuedTo(ctx, orderId) : [], (lot) => lot.itemId);

  function costOf({ id, cost, onHand, value }: (typeof stock)[number]) {
    if (onHand !== '0') return Big(value).div(onHand);
    const lots = issued.get(id);
    return lots ? Big(sumMoney(lots.map((lot) => lot.value))).div(totalOf(lots)) : Big(cost ?? 0);
  }
  const costs = new Map(stock.map((item) => [item.id, costOf(item)]));
  return sumDecimals(components.map(({ itemId, qtyPerUnit }) => Big(qtyPerUnit).times(costs.get(itemId) ?? 0)));
}
