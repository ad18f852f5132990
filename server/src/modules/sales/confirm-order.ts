import { quantityText } from '@erp/domain/core/format';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import type { UseCase } from '../../kernel/handlers';
import { StockBook } from '../inventory/stock-book';
import { lockOrder } from './lock-order';
import { getOrder } from './read-orders';
import { tellOwner } from './tell-owner';

const short = msg(
  '{name} còn thiếu {missing}. Bạn có thể xác nhận để giao sau khi có hàng.',
  '{name} is {missing} short. You can confirm it as a backorder.',
);

export const confirmOrder: UseCase<'orders/confirm'> = async (ctx, { id, backorder }) => {
  const order = await lockOrder(ctx, id, 'submitted');
  const book = await StockBook.open(ctx, order.lines);
  for (const line of order.lines) book.reserve(book.item(line.itemId), line.qty);

  const lacking = [...book.items.values()].find((item) => book.available(item).lt(0));
  if (lacking && !backorder) {
    const missing = quantityText(book.available(lacking).neg(), lacking.unit);
    throw refused('insufficient_stock', short({ name: lacking.name, missing }), { confirm: 'backorder' });
  }

  await Promise.all([
    book.save(),
    tellOwner(ctx, order, 'confirmed'),
    ctx.db.updateTable('orders').set({ status: 'confirmed' }).where('id', '=', id).execute(),
  ]);
  return getOrder(ctx, { id });
};
