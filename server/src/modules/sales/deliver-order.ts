import { groupBy } from '@erp/domain/core/collections';
import { decimal, sumMoney } from '@erp/domain/core/numbers';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { totalOf } from '@erp/domain/inventory/lots';
import type { IssueLine } from '@erp/domain/inventory/stock';
import { leftOf, withCosts } from '@erp/domain/sales/shares';
import type { UseCase } from '../../kernel/handlers';
import { issueStock, suggestLots } from '../inventory/issue-stock';
import { StockBook } from '../inventory/stock-book';
import { lockOrder, type LockedOrder } from './lock-order';
import { getOrder } from './read-orders';
import { recordShipment, sharesOfItem } from './record-shipment';

const nothingLeft = msg('Đơn này đã giao đủ.', 'This order has been delivered in full.');

const undelivered = ({ lines }: LockedOrder): IssueLine[] =>
  lines
    .map((line) => ({ itemId: line.itemId, qty: decimal(leftOf(line, 'delivery').qty) }))
    .filter(({ qty }) => qty !== '0');

const namesSource = (pick: IssueLine) => Boolean(pick.lotId ?? pick.lotNo ?? pick.serialNo ?? pick.locationId);

export const deliverOrder: UseCase<'orders/deliver'> = async (ctx, { id, lines, overrideReason, note, at }) => {
  const order = await lockOrder(ctx, id, 'confirmed');
  if (order.delivered) throw refused('nothing_left', nothingLeft);
  const wanted = lines ?? undelivered(order);
  const book = await StockBook.open(ctx, wanted, at);

  const issue = (pick: IssueLine) =>
    (namesSource(pick) ? [pick] : suggestLots(ctx, book, pick.itemId, pick.qty)).flatMap((line) =>
      issueStock(ctx, book, { ...line, overrideReason }),
    );
  const shares = [...groupBy(wanted, (pick) => pick.itemId)].flatMap(([itemId, picks]) => {
    const [item, quantity] = [book.item(itemId), totalOf(picks)];
    const uncosted = sharesOfItem(order, 'delivery', item, quantity);
    book.reserve(item, quantity.neg());
    return withCosts(uncosted, -sumMoney(picks.flatMap(issue).map((move) => move.value)), quantity);
  });

  await recordShipment(ctx, order, book, { type: 'delivery', shares, note });
  if (!undelivered(order).length)
    await ctx.db.updateTable('orders').set({ delivered: true }).where('id', '=', id).execute();
  return getOrder(ctx, { id });
};
