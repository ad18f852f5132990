import { msg } from '@erp/domain/core/text';
import type { Ctx } from '../../kernel/context';
import { notify } from '../notifications/notify';

const titles = {
  confirmed: msg('Đơn {number} đã được xác nhận', 'Order {number} is confirmed'),
  cancelled: msg('Đơn {number} đã bị hủy', 'Order {number} was cancelled'),
};
const by = msg('Người xử lý: {fullName}.', 'By {fullName}.');

export async function tellOwner(
  ctx: Ctx,
  order: { id: string; number: string; ownerId: string },
  outcome: keyof typeof titles,
): Promise<void> {
  if (order.ownerId === ctx.user.id) return;
  await notify(ctx, [order.ownerId], 'decision', {
    title: titles[outcome](order),
    body: by(ctx.user),
    refType: 'order',
    refId: order.id,
  });
}
