import { sumMoney } from '@erp/domain/core/numbers';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { debtOf } from '../finance/debt-of';

/** How far what a customer owes, with what confirmed orders and this one will add, passes their limit. */
export async function overCreditBy(
  ctx: Ctx,
  { id, customerId }: { id: string; customerId: string },
  limit: number,
): Promise<number> {
  const [debt, orders] = await Promise.all([
    debtOf(ctx, customerId),
    ctx.db
      .selectFrom('orders')
      .select(
        sql<number>`grand_total - (select sum(delivered_net + delivered_vat)::bigint from order_lines where order_id = orders.id)`.as(
          'toCome',
        ),
      )
      .where('customerId', '=', customerId)
      .where(sql<boolean>`not delivered and status <> 'cancelled' and (status = 'confirmed' or id = ${id})`)
      .execute(),
  ]);
  return Math.max(sumMoney([debt.unpaid, -debt.credits, -limit, ...orders.map((order) => order.toCome)]), 0);
}
