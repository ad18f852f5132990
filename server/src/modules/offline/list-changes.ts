import { contract } from '@erp/domain/contract';
import { groupBy } from '@erp/domain/core/collections';
import type { CollectionName } from '@erp/domain/offline/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { blamingCursor } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { stockedItemsOf } from '../inventory/read-items';
import { locationsOf } from '../inventory/warehouses';
import { partiesOf } from '../parties/read-parties';
import { readCursor, writeCursor } from './sync-cursor';

/** Small enough for a slow phone to read between two frames. */
const PAGE = 500;

export const listChanges: UseCase<'offline/changes'> = async (ctx, input) => {
  const { db } = ctx;
  const { epoch, since, began, after, startsOver } = await readCursor(db, input.cursor);
  const unfinished: Record<string, [string, string]> = {};

  async function changed<DB, Table extends keyof DB, Row extends { id: string }>(
    name: CollectionName,
    all: SelectQueryBuilder<DB, Table, Row>,
    xid: RawBuilder<unknown> = sql`changed`,
    id: RawBuilder<unknown> = sql`id`,
  ): Promise<Row[]> {
    const position = after?.[name];
    if (!ctx.may(contract[`${name}/list`].access) || (after && !position)) return [];
    let query = all.orderBy(xid).orderBy(id).limit(PAGE);
    if (position) query = query.where(sql<boolean>`(${xid}, ${id}) > (${position[0]}, ${position[1]})`);
    // The upper bound leaves out rows restored from another server, whose numbers lie in our future.
    if (since)
      query = query.where(
        sql<boolean>`${xid} >= pg_snapshot_xmin(${since}) and ${xid} < pg_snapshot_xmax(${began}) and not pg_visible_in_snapshot(${xid}, ${since})`,
      );
    const rows = (await blamingCursor(
      input.cursor,
      query.select(sql`${xid}::text`.as('changedIn')).execute(),
    )) as (Row & { changedIn: string })[];
    const last = rows[PAGE - 1];
    if (last) unfinished[name] = [last.changedIn, last.id];
    return rows;
  }

  const [items, locations, customers, suppliers, discountPolicies, expenseCategories] = await Promise.all([
    // Saving an item and moving any of its lots both touch its stock row.
    changed(
      'items',
      stockedItemsOf(ctx).select(['reserved', 'value']),
      sql`item_stock.changed`,
      sql`item_stock.item_id`,
    ),
    changed(
      'locations',
      locationsOf(ctx).select(
        sql<number>`(select count(*) from locations earlier where earlier.seq < locations.seq)`.as('seq'),
      ),
      sql`greatest(locations.changed, warehouses.changed)`,
      sql`locations.id`,
    ),
    changed('customers', partiesOf(ctx, 'customer')),
    changed('suppliers', partiesOf(ctx, 'supplier')),
    changed('discountPolicies', db.selectFrom('discountPolicies').selectAll()),
    changed('expenseCategories', db.selectFrom('expenseCategories').selectAll()),
  ]);

  const inStock = items.filter((item) => item.onHand !== '0').map((item) => item.id);
  const lots = inStock.length
    ? await db
        .selectFrom('stockLots')
        .selectAll()
        .where('itemId', '=', anyOf(inStock))
        .where(sql<boolean>`in_stock`)
        .execute()
    : [];
  const lotsByItem = groupBy(lots, (lot) => lot.itemId);
  const hasMore = Object.keys(unfinished).length > 0;

  return {
    items: items.map((item) => ({ ...item, lots: lotsByItem.get(item.id) ?? [] })),
    ...{ locations, customers, suppliers, discountPolicies, expenseCategories, hasMore, startsOver },
    cursor: writeCursor(hasMore ? { epoch, since, round: { began, after: unfinished } } : { epoch, since: began }),
  };
};
