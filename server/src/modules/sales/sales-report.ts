import type { Input } from '@erp/domain/contract';
import type { Period } from '@erp/domain/core/dates';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import type { UseCase } from '../../kernel/handlers';
import { requireFigures } from '../finance/locks';

const figures = [
  sql<number>`coalesce(sum(net), 0)::bigint`.as('net'),
  sql<number>`coalesce(sum(cost), 0)::bigint`.as('cost'),
  sql<number>`coalesce(sum(net) - sum(cost), 0)::bigint`.as('margin'),
] as const;

const names = {
  rep: sql<string>`(select full_name from users where id = sold.id)`,
  customer: sql<string>`(select name from parties where id = sold.id)`,
  item: sql<string>`(select name from items where id = sold.id)`,
};

const shippedIn = (ctx: Ctx, table: 'shipments' | 'shipmentItems', { from, to }: Period) =>
  ctx.db.selectFrom(table).select(figures).where('date', '>=', from).where('date', '<=', to);

function sumsBy(ctx: Ctx, { by, ...period }: Input<'sales/report'>) {
  const key = sql.ref<string>(by === 'rep' ? 'ownerId' : `${by}Id`);
  const qty = by === 'item' ? sql<string | null>`sum(qty)` : sql<string | null>`null`;
  return shippedIn(ctx, by === 'item' ? 'shipmentItems' : 'shipments', period)
    .select([key.as('id'), qty.as('qty')])
    .groupBy(key);
}

/** Refused where prices are hidden, since the order of its rows follows from them. */
export const salesReport: UseCase<'sales/report'> = (ctx, input) => {
  requireFigures(ctx, 'revenue');
  const rows = ctx.db
    .selectFrom(sumsBy(ctx, input).as('sold'))
    .selectAll()
    .select([names[input.by].as('name'), sql<string | null>`(select unit from items where id = sold.id)`.as('unit')]);
  return pageOfRows(rows, input, { by: ['net', 'id'], descending: true });
};

export const salesTotals: UseCase<'sales/totals'> = (ctx, period) =>
  shippedIn(ctx, 'shipments', period).executeTakeFirstOrThrow();
