import { unique } from '@erp/domain/core/collections';
import type { LotChoice } from '@erp/domain/inventory/stock';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { prebuilt, type Blanks } from '../../kernel/db/prebuilt';
import { anyOf } from '../../kernel/db/rows';
import type { Lot } from './item-lots';
import { stockedItemsOf } from './read-items';

const lockedItems = prebuilt((ctx, { itemIds }: Blanks<{ itemIds: readonly string[] }>) =>
  stockedItemsOf(ctx)
    .select(['value', 'reserved', 'totalIn', 'totalInValue', 'firstMoved', 'lastMoved'])
    .where('items.id', '=', anyOf(itemIds))
    .orderBy('items.id')
    .forNoKeyUpdate(),
);

/** Locks in id order, so that documents naming the same items never deadlock. Lock the document's own row first. */
export const lockItems = async (ctx: Ctx, itemIds: readonly string[]) =>
  itemIds.length ? lockedItems(ctx, { itemIds }) : [];

export type NamedStock = LotChoice & { itemId: string; toLocationId?: string };

const named = (lines: readonly NamedStock[], key: keyof NamedStock) => unique(lines.flatMap((line) => line[key] ?? []));

type Wanted = Record<'itemIds' | 'wholeItemIds' | 'lotIds' | 'lotNos' | 'serialNos', string[]> &
  Record<'today' | 'at', string>;

const wantedLots = prebuilt(({ db }, wanted: Blanks<Wanted>) =>
  db
    .selectFrom('stockLots')
    .select(['id', 'itemId', 'locationId', 'lotNo', 'serialNo', 'expiry', 'qty', 'countedAt'])
    .where('itemId', '=', anyOf(wanted.itemIds))
    .where((eb) =>
      eb.or([
        eb.and([sql<boolean>`in_stock`, eb('itemId', '=', anyOf(wanted.wholeItemIds)).or('expiry', '<', wanted.today)]),
        eb('lotNo', 'is', null).and('serialNo', 'is', null),
        eb('countedAt', '>', wanted.at),
        eb('id', '=', anyOf(wanted.lotIds)),
        eb('lotNo', '=', anyOf(wanted.lotNos)),
        eb('serialNo', '=', anyOf(wanted.serialNos)),
      ]),
    ),
);

/**
 * The items' lots that hold stock, that the lines name, or that were counted after `at`, oldest first.
 * An item may have thousands of serials, so lines that name theirs load only the expired ones besides.
 */
export async function loadLots(ctx: Ctx, lines: readonly NamedStock[], at: string): Promise<Lot[]> {
  const lots = await wantedLots(ctx, {
    itemIds: named(lines, 'itemId'),
    wholeItemIds: unique(lines.flatMap((line) => (line.serialNo ? [] : line.itemId))),
    lotIds: named(lines, 'lotId'),
    lotNos: named(lines, 'lotNo'),
    serialNos: named(lines, 'serialNo'),
    today: ctx.today,
    at,
  });
  return lots.sort((a, b) => (a.id < b.id ? -1 : 1));
}
