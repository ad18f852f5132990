import { manages } from '@erp/domain/core/access';
import { notAllowed, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { leftOf } from '@erp/domain/sales/shares';
import type { UseCase } from '../../kernel/handlers';
import { StockBook } from '../inventory/stock-book';
import { lockOrder } from './lock-order';
import { requireOwnOrManager } from './own-records';
import { getOrder } from './read-orders';
import { tellOwner } from './tell-owner';

const m = {
  confirmed: msg(
    'Đơn đã được xác nhận, nên chỉ quản lý bán hàng mới hủy được.',
    'This order is confirmed, so only a sales manager may cancel it.',
  ),
  delivered: msg(
    'Đơn này đã giao đủ. Hãy ghi nhận trả hàng.',
    'This order has been delivered in full. Record a return instead.',
  ),
};

/** Frees what was not delivered. What was stays sold, and can still be returned. */
export const cancelOrder: UseCase<'orders/cancel'> = async (ctx, { id, reason }) => {
  const order = await lockOrder(ctx, id, 'submitted', 'confirmed');
  requireOwnOrManager(ctx, order.ownerId);
  if (order.status === 'confirmed') {
    if (!ctx.may(manages('sales'))) throw notAllowed(m.confirmed);
    if (order.delivered) throw refused('nothing_left', m.delivered);
    const book = await StockBook.open(ctx, order.lines);
    for (const line of order.lines) book.reserve(book.item(line.itemId), leftOf(line, 'delivery').qty.neg());
    await book.save();
  }
  await Promise.all([
    ctx.db
      .updateTable('orders')
      .set({ status: 'cancelled', cancelReason: reason || null })
      .where('id', '=', id)
      .execute(),
    tellOwner(ctx, order, 'cancelled'),
  ]);
  return getOrder(ctx, { id });
};
