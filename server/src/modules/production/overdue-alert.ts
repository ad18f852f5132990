import { dateText, numberText, quantityText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { sql } from 'kysely';
import type { Job } from '../../kernel/jobs';
import { isDaytime } from '../inventory/expiry-alert';
import { raiseAlert, type Notice } from '../notifications/notify';

const m = {
  title: msg('Lệnh sản xuất trễ hạn: {number}', 'Production order overdue: {number}'),
  body: msg(
    '{name}: hạn {due}, mới xong {good} trên {planned}.',
    '{name} was due on {due}, and {good} of {planned} is made.',
  ),
};

/** Once for each due date that an open order passes. */
export const overdueAlert: Job = {
  name: 'productionOverdue',
  everyMinutes: 60,
  async run(ctx) {
    if (!isDaytime(ctx)) return;
    const orders = await ctx.db
      .updateTable('productionOrders')
      .from('items')
      .set((eb) => ({ overdueSince: eb.ref('dueDate') }))
      .whereRef('items.id', '=', 'productItemId')
      .where(sql<boolean>`is_open and overdue_since is distinct from due_date`)
      .where('dueDate', '<', ctx.today)
      .returning(['productionOrders.id', 'number', 'name', 'unit', 'dueDate', 'goodQty', 'plannedQty'])
      .execute();
    const notices = orders.map(({ id, number, name, unit, dueDate, goodQty, plannedQty }): Notice => ({
      title: m.title({ number }),
      body: m.body({
        name,
        due: dateText(dueDate ?? ctx.today),
        good: numberText(goodQty),
        planned: quantityText(plannedQty, unit),
      }),
      refType: 'productionOrder',
      refId: id,
    }));
    await raiseAlert(ctx, 'production', ...notices);
  },
};
