import { unique } from '@erp/domain/core/collections';
import type { LotChoice } from '@erp/domain/inventory/stock';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import type { Lot } from './item-lots';
import { stockedItemsOf } from './read-items';

/** Locks in id order, so that documents naming the same items never deadlock. Lock the document's own row first. */
export async function lockItems(ctx: Ctx, itemIds: readonly string[]) {
  if (!itemIds.length) return [];
  return stockedItemsOf(ctx)
    .select(['value', 'reserved', 'totalIn', 'totalInValue', 'firstMoved', 'lastMoved'])
    .where('items.id', '=', anyOf(itemIds))
    .orderBy('items.id')
    .forNoKeyUpdate()
    .execute();
}

export type NamedStock = LotChoice & { itemId: string };

/**
 * The items' lots that hold stock, that the lines name, or that were counted after `at`, oldest first.
 * An item may have thousands of serials, so lines that name theirs load only the expired ones besides.
 */
export async function loadLots(ctx: Ctx, lines: readonly NamedStock[], at: string): Promise<Lot[]> {
  const named = (key: keyof NamedStock) => anyOf(unique(lines.flatMap((line) => line[key] ?? [])));
  const wantedWhole = anyOf(unique(lines.flatMap((line) => (line.serialNo ? [] : line.itemId))));
  const lots = await ctx.db
    .selectFrom('stockLots')
    .select(['id', 'itemId', 'locationId', 'lotNo', 'serialNo', 'expiry', 'qty', 'countedAt'])
    .where('itemId', '=', named('itemId'))
    .where((eb) =>
      eb.or([
        eb.and([sql<boolean>`in_stock`, eb('itemId', '=', wantedWhole).or('expiry', '<', ctx.today)]),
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
