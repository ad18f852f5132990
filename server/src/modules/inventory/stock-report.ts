import { addDays } from '@erp/domain/core/dates';
import { sumMoney } from '@erp/domain/core/numbers';
import { sql } from 'kysely';
import { pageOfRows } from '../../kernel/db/page';
import { indexedSearch } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { totalsOf } from '../ledger/totals';
import { itemNameColumns } from './read-items';
import { itemsOfWarehouse, warehouseFlows } from './warehouse-flows';
import { getWarehouse } from './warehouses';

const FIRST_DAY = '1899-12-01';

const lastMoveBy = (date: string) =>
  sql`(select * from stock_moves where item_id = items.id and date <= ${date} order by date desc, seq desc limit 1)`;

/** The four figures of a period, from the running balance and running intake on the moves at its two ends. */
function stages(balance: string, intake: string) {
  const opening = sql`coalesce(${sql.ref(`opening.${balance}`)}, 0)`;
  const closing = sql.ref(`closing.${balance}`);
  const cameIn = sql`(${sql.ref(`closing.${intake}`)} - coalesce(${sql.ref(`opening.${intake}`)}, 0))`;
  return { opening, cameIn, wentOut: sql`(${opening} + ${cameIn} - ${closing})`, closing };
}

/** Reads two moves for each item on the page, however many lie between them. */
export const stockReport: UseCase<'stock/report'> = async (ctx, { from, to, warehouseId, search, ...page }) => {
  const { matches } = await indexedSearch(ctx.db, 'items', search);
  if (warehouseId) {
    const [held] = await Promise.all([itemsOfWarehouse(ctx, warehouseId), getWarehouse(ctx, { id: warehouseId })]);
    const flows = warehouseFlows(ctx, warehouseId, { from, to });
    return pageOfRows(flows.where(held.matches).where(matches), page, { by: ['items.sku'] });
  }
  const qty = stages('onHandAfter', 'totalIn');
  const value = stages('valueAfter', 'totalInValue');
  const rows = ctx.db
    .selectFrom('items')
    .innerJoin('itemStock', 'itemStock.itemId', 'items.id')
    .innerJoinLateral(lastMoveBy(to).as('closing'), (join) => join.onTrue())
    .leftJoinLateral(lastMoveBy(addDays(from, -1)).as('opening'), (join) => join.onTrue())
    .select([
      ...itemNameColumns,
      sql<string>`${qty.opening}`.as('openingQty'),
      sql<string>`${qty.cameIn}`.as('inQty'),
      sql<string>`${qty.wentOut}`.as('outQty'),
      sql<string>`${qty.closing}`.as('closingQty'),
      sql<number>`${value.opening}::bigint`.as('openingValue'),
      sql<number>`${value.cameIn}::bigint`.as('inValue'),
      sql<number>`${value.wentOut}::bigint`.as('outValue'),
      sql<number>`${value.closing}::bigint`.as('closingValue'),
    ])
    .where(matches)
    .where('firstMoved', '<=', to)
    .where((eb) => eb('lastMoved', '>=', from).or('onHand', '>', '0'))
    .where(sql<boolean>`(closing.date >= ${from} or closing.on_hand_after > 0)`);
  return pageOfRows(rows, page, { by: ['items.sku'] });
};

/** Over all items. The stock account holds the same sums, already added up by day and month. */
export const stockReportTotals: UseCase<'stock/reportTotals'> = async (ctx, period) => {
  const [before, during] = await Promise.all([
    totalsOf(ctx, { from: FIRST_DAY, to: addDays(period.from, -1) }),
    totalsOf(ctx, period),
  ]);
  const stock = { account: 'stock' };
  const openingValue = before.net(stock);
  const [inValue, outValue] = [during.side('debit', stock), during.side('credit', stock)];
  return { openingValue, inValue, outValue, closingValue: sumMoney([openingValue, inValue, -outValue]) };
};
