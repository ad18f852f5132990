import { manages, worksIn } from '@erp/domain/core/access';
import { groupBy } from '@erp/domain/core/collections';
import { found } from '@erp/domain/core/refusal';
import { orderLabel } from '@erp/domain/sales/fields';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { itemNameColumns } from '../inventory/read-items';
import { searchDocuments } from '../parties/search-documents';
import { overCreditBy } from './credit';
import { customerName, ownerName } from './own-records';

/** The warehouse sees only what it is to deliver. */
export const visibleOrders = (ctx: Ctx) =>
  ctx.db
    .selectFrom('orders')
    .selectAll()
    .select([customerName, ownerName, sql<boolean>`coalesce(quoted_total <> total, false)`.as('flagged')])
    .$if(!ctx.may(worksIn('sales')), (orders) => orders.where('status', '=', 'confirmed'));

export const listOrders: UseCase<'orders/list'> = async (ctx, { status, delivered, customerId, ownerId, ...page }) => {
  const { matches } = await searchDocuments(ctx, 'orders', page.search);
  const orders = visibleOrders(ctx)
    .where((eb) => eb.and({ status, delivered, customerId, ownerId }))
    .where(matches)
    // Spelled out, so that the index of open orders can serve it.
    .$if(delivered === false || (status !== undefined && status !== 'confirmed'), (all) =>
      all.where(sql<boolean>`not delivered`),
    );
  return pageOfRows(orders, page, { by: ['seq'], descending: page.descending ?? true });
};

export const countOrders: UseCase<'orders/count'> = (ctx) =>
  ctx.db
    .selectFrom('orders')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('status', '=', 'submitted').as('submitted'),
      fn.countAll<number>().filterWhere('status', '=', 'confirmed').as('toDeliver'),
    ])
    .where(sql<boolean>`not delivered and status in ('submitted', 'confirmed')`)
    .executeTakeFirstOrThrow();

const orderLines = (ctx: Ctx) =>
  ctx.db
    .selectFrom('orderLines')
    .innerJoin('items', 'items.id', 'orderLines.itemId')
    .selectAll('orderLines')
    .select(itemNameColumns)
    .orderBy('lineNo');

export const linesOf = (ctx: Ctx, orderId: string) => orderLines(ctx).where('orderId', '=', orderId).execute();

const policyName = sql<string | null>`(select name from discount_policies where id = policy_id)`.as('policyName');

export async function ordersWithLines(ctx: Ctx, ids: string[]) {
  const [orders, allLines] = await Promise.all([
    visibleOrders(ctx).select(policyName).where('id', '=', anyOf(ids)).execute(),
    orderLines(ctx).where('orderId', '=', anyOf(ids)).execute(),
  ]);
  const lines = groupBy(allLines, (line) => line.orderId);
  return orders.map((order) => ({ ...order, lines: lines.get(order.id) ?? [] }));
}

export const getOrder: UseCase<'orders/get'> = async (ctx, { id }) => {
  const [row, lines, shipments] = await Promise.all([
    visibleOrders(ctx)
      .select([
        sql<string | null>`(select address from parties where id = customer_id)`.as('customerAddress'),
        sql<number | null>`(select credit_limit from parties where id = customer_id)`.as('creditLimit'),
        policyName,
      ])
      .where('id', '=', id)
      .executeTakeFirst(),
    linesOf(ctx, id),
    ctx.db.selectFrom('shipments').selectAll().where('orderId', '=', id).orderBy('id').execute(),
  ]);
  const order = found(row, orderLabel);
  const isOpen = order.status !== 'cancelled' && !order.delivered;
  const limit = isOpen && ctx.may(manages('sales')) ? order.creditLimit : null;
  return {
    ...order,
    lines,
    shipments,
    overCreditBy: limit === null ? undefined : await overCreditBy(ctx, order, limit),
  };
};
