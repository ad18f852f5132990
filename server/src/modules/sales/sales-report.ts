import type { Input } from '@erp/domain/contract';
import type { Period } from '@erp/domain/core/dates';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import type { UseCase } from '../../kernel/handlers';
import { requireFigures } from '../finance/locks';

const net = sql<number>`coalesce(sum(net), 0)::bigint`.as('net');
const cost = sql<number>`coalesce(sum(cost), 0)::bigint`.as('cost');
const margin = sql<number>`coalesce(sum(net) - sum(cost), 0)::bigint`.as('margin');
const figures = [net, cost, margin];

const shippedIn = (ctx: Ctx, table: 'shipments' | 'shipmentItems', { from, to }: Period) =>
  ctx.db.selectFrom(table).where('date', '>=', from).where('date', '<=', to);

const bestFirst = { by: ['net', 'id'], descending: true } as const;

const names = {
  rep: sql<string>`(select full_name from users where id = sold.id)`,
  customer: sql<string>`(select name from parties where id = sold.id)`,
};

function salesByPerson(ctx: Ctx, by: keyof typeof names, input: Input<'sales/report'>) {
  const key = sql.ref<string>(by === 'rep' ? 'ownerId' : 'customerId');
  const sold = shippedIn(ctx, 'shipments', input)
    .select([key.as('id'), ...figures])
    .groupBy(key);
  const rows = ctx.db
    .selectFrom(sold.as('sold'))
    .selectAll()
    .select([names[by].as('name'), sql<null>`null`.as('qty'), sql<null>`null`.as('unit')]);
  return pageOfRows(rows, input, bestFirst);
}

/** Items are many, so only what ranks them is added up for all of them, and the rest for those of the page. */
function salesByItem(ctx: Ctx, input: Input<'sales/report'>) {
  const shipped = shippedIn(ctx, 'shipmentItems', input);
  const itemId = sql.ref<string>('itemId');
  const sold = shipped.select([itemId.as('id'), net]).groupBy(itemId);
  const ofRow = shipped.where(sql<boolean>`item_id = sold.id`);
  const rows = ctx.db
    .selectFrom(sold.as('sold'))
    .selectAll()
    .select([
      sql<string>`(select name from items where id = sold.id)`.as('name'),
      sql<string>`(select unit from items where id = sold.id)`.as('unit'),
      sql<string>`${ofRow.select(sql`sum(qty)`.as('qty'))}`.as('qty'),
      sql<number>`${ofRow.select(cost)}`.as('cost'),
      sql<number>`${ofRow.select(margin)}`.as('margin'),
    ]);
  return pageOfRows(rows, input, bestFirst);
}

/** Refused where prices are hidden, since the order of its rows follows from them. */
export const salesReport: UseCase<'sales/report'> = (ctx, input) => {
  requireFigures(ctx, 'revenue');
  return input.by === 'item' ? salesByItem(ctx, input) : salesByPerson(ctx, input.by, input);
};

export const salesTotals: UseCase<'sales/totals'> = (ctx, period) =>
  shippedIn(ctx, 'shipments', period).select(figures).executeTakeFirstOrThrow();
