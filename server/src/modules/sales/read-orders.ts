import { worksIn } from '@erp/domain/core/access';
import { found } from '@erp/domain/core/refusal';
import { orderLabel } from '@erp/domain/sales/orders';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';

/** The warehouse sees only what it is to deliver. */
const visibleOrders = (ctx: Ctx) =>
  ctx.db
    .selectFrom('orders')
    .innerJoin('parties', 'parties.id', 'orders.customerId')
    .innerJoin('users', 'users.id', 'orders.ownerId')
    .selectAll('orders')
    .select([
      'parties.name as customerName',
      'users.fullName as ownerName',
      sql<boolean>`coalesce(quoted_total <> total, false)`.as('flagged'),
    ])
    .$if(!ctx.may(worksIn('sales')), (orders) => orders.where('orders.status', '=', 'confirmed'));

export const listOrders: UseCase<'orders/list'> = (ctx, { status, delivered, customerId, ...input }) => {
  const orders = visibleOrders(ctx)
    .where((eb) => eb.and({ status, delivered, customerId }))
    .where(foldsToWords(['orders.number', 'parties.searchText'], input.search));
  return pageOfRows(orders, input, { by: ['orders.seq'], descending: true });
};

export const getOrder: UseCase<'orders/get'> = async (ctx, { id }) => {
  const [order, lines] = await Promise.all([
    visibleOrders(ctx).where('orders.id', '=', id).executeTakeFirst(),
    ctx.db
      .selectFrom('orderLines')
      .innerJoin('items', 'items.id', 'orderLines.itemId')
      .selectAll('orderLines')
      .select(['items.sku', 'items.name as itemName', 'items.unit'])
      .where('orderId', '=', id)
      .orderBy('lineNo')
      .execute(),
  ]);
  return { ...found(order, orderLabel), lines };
};
