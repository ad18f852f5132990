import { found, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { orderLabel } from '@erp/domain/sales/fields';
import { orderStatusLabels, type OrderStatus } from '@erp/domain/sales/orders';
import type { Ctx } from '../../kernel/context';

const wrongStatus = msg(
  'Không làm được việc này: đơn {number} đang ở trạng thái “{status}”.',
  'This cannot be done: order {number} is “{status}”.',
);

/** Locks an order that is in one of these statuses, and reads its lines. */
export async function lockOrder(ctx: Ctx, id: string, ...statuses: OrderStatus[]) {
  const order = found(
    await ctx.db.selectFrom('orders').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
    orderLabel,
  );
  if (!statuses.includes(order.status))
    throw refused('wrong_status', wrongStatus({ number: order.number, status: orderStatusLabels[order.status] }));
  const lines = await ctx.db.selectFrom('orderLines').selectAll().where('orderId', '=', id).orderBy('lineNo').execute();
  return { ...order, lines };
}

export type LockedOrder = Awaited<ReturnType<typeof lockOrder>>;
