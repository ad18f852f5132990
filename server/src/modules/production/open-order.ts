import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { match } from 'ts-pattern';
import type { Ctx } from '../../kernel/context';
import { json } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { componentsOf } from './components';
import { describeOrder, orderWithId, type OrderRecord } from './read-orders';

const m = {
  done: msg(
    '{number} đã hoàn thành nên không thể thay đổi. Hãy lập lệnh mới.',
    '{number} is finished and takes no more changes. Make a new order.',
  ),
  cancelled: msg('{number} đã bị hủy. Hãy lập lệnh mới.', '{number} was cancelled. Make a new order.'),
};

export const lockOrderRow = (ctx: Ctx, id: string) =>
  ctx.db.selectFrom('productionOrders').select('id').where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

/** Locks an order that is neither finished nor cancelled. */
export async function openOrder(ctx: Ctx, id: string): Promise<OrderRecord> {
  await lockOrderRow(ctx, id);
  const order = await orderWithId(ctx, id);
  return match(order.status)
    .with('planned', 'in_progress', () => order)
    .with('done', 'cancelled', (status) => {
      throw refused('order_closed', m[status]({ number: order.number }));
    })
    .exhaustive();
}

/** The same, for work on it. A planned order starts, which freezes its BOM. */
export async function startedOrder(ctx: Ctx, id: string) {
  const order = await openOrder(ctx, id);
  const components = await componentsOf(ctx, order);
  if (order.startedAt) return { ...order, components };
  const start = { status: 'in_progress', startedAt: ctx.now } as const;
  await ctx.db
    .updateTable('productionOrders')
    .set({ ...start, components: json(components) })
    .where('id', '=', id)
    .execute();
  return { ...order, ...start, components };
}

export type StartedOrder = Awaited<ReturnType<typeof startedOrder>>;

export const startOrder: UseCase<'productionOrders/start'> = async (ctx, { id }) =>
  describeOrder(ctx, await startedOrder(ctx, id));
