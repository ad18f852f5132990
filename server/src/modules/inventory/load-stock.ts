import { groupBy, unique } from '@erp/domain/core/collections';
import { sumDecimals } from '@erp/domain/core/numbers';
import type { LotChoice } from '@erp/domain/inventory/stock';
import Big from 'big.js';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import type { Lot } from './item-lots';
import { itemsOf } from './read-items';

/** Locks in id order, so that documents naming the same items never deadlock. Lock the document's own row first. */
export async function lockItems(ctx: Ctx, itemIds: readonly string[]) {
  if (!itemIds.length) return [];
  return itemsOf(ctx)
    .select(['value', 'reserved', 'totalIn', 'totalInValue', 'firstMoved'])
    .where('items.id', '=', anyOf(itemIds))
    .orderBy('items.id')
    .forNoKeyUpdate()
    .execute();
}

export type NamedStock = LotChoice & { itemId: string };

/** The items' lots that hold stock, that the lines name, or that were counted after `at`. Oldest first. */
export async function loadLots(ctx: Ctx, lines: readonly NamedStock[], at: string): Promise<Lot[]> {
  const named = (key: keyof NamedStock) => anyOf(unique(lines.flatMap((line) => line[key] ?? [])));
  const lots = await ctx.db
    .selectFrom('stockLots')
    .select(['id', 'itemId', 'locationId', 'lotNo', 'serialNo', 'expiry', 'qty', 'countedAt'])
    .where('itemId', '=', named('itemId'))
    .where((eb) =>
      eb.or([
        sql<boolean>`in_stock`,
        eb('lotNo', 'is', null).and('serialNo', 'is', null),
        eb('countedAt', '>', at),
        eb('id', '=', named('lotId')),
        eb('lotNo', '=', named('lotNo')),
        eb('serialNo', '=', named('serialNo')),
      ]),
    )
    .execute();
  return lots.sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Each lot's moves that happened after an instant, in the order they happened. */
export async function movesAfter(ctx: Ctx, lots: readonly Lot[], at: string) {
  const query = ctx.db
    .selectFrom('stockMoves as move')
    .leftJoin('stockVouchers as reversal', 'reversal.reversesId', 'move.voucherId')
    .select(['lotId', 'qty', 'value', 'countedQty', 'move.at', 'reversal.id as reversalId'])
    .where('lotId', '=', anyOf(lots.map((lot) => lot.id)))
    .where('move.at', '>', at)
    .orderBy('move.at')
    .orderBy('seq');
  return groupBy(lots.length ? await query.execute() : [], (move) => move.lotId);
}

/** A posted count that has already seen the document now arriving. */
export interface LaterCount {
  at: string;
  qty: string;
  value: number;
  /** What the book held just before it. */
  before: Big;
}

export async function loadLaterCounts(ctx: Ctx, lots: readonly Lot[], at: string): Promise<Map<Lot, LaterCount>> {
  const counted = lots.filter((lot) => lot.countedAt && lot.countedAt > at);
  const movesByLot = await movesAfter(ctx, counted, at);
  const counts = new Map<Lot, LaterCount>();
  for (const lot of counted) {
    const moves = movesByLot.get(lot.id) ?? [];
    const count = moves.find((move) => move.countedQty !== null && !move.reversalId);
    if (!count) continue;
    const since = sumDecimals(moves.filter((move) => move.at >= count.at).map((move) => move.qty));
    counts.set(lot, { ...count, before: Big(lot.qty).minus(since) });
  }
  return counts;
}
