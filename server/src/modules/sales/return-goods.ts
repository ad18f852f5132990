import { groupBy } from '@erp/domain/core/collections';
import { decimal, sumDecimals, sumMoney } from '@erp/domain/core/numbers';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { takeFrom, totalOf } from '@erp/domain/inventory/lots';
import { withCosts } from '@erp/domain/sales/shares';
import Big from 'big.js';
import type { UseCase } from '../../kernel/handlers';
import { receiveStock } from '../inventory/receive-stock';
import { StockBook } from '../inventory/stock-book';
import { lockOrder } from './lock-order';
import { lotsWithCustomer } from './plan-lots';
import { getOrder } from './read-orders';
import { recordShipment, sharesOfItem } from './record-shipment';

const otherLot = msg(
  'Đơn này không giao nhiều {name} đến thế từ lô đó. Hãy chọn lô khác.',
  'This order did not deliver that much {name} from that lot. Choose another.',
);

/** Goods come back at the price, discount, VAT and cost at which they left. */
export const returnGoods: UseCase<'orders/return'> = async (ctx, { id, lines, note }) => {
  const order = await lockOrder(ctx, id, 'confirmed', 'cancelled');
  const delivered = await lotsWithCustomer(ctx, id);
  const book = await StockBook.open(ctx, [...lines, ...delivered]);

  function lotsFor({ itemId, lotId, qty }: (typeof lines)[number]) {
    const parts = takeFrom(
      delivered.filter((lot) => lot.itemId === itemId && lot.qty !== '0' && lot.lotId === (lotId ?? lot.lotId)),
      qty,
    );
    if (sumDecimals(parts.map((part) => part.qty)).lt(qty))
      throw refused('more_than_left', otherLot(book.item(itemId)));
    for (const part of parts) part.lot.qty = decimal(Big(part.lot.qty).minus(part.qty));
    return parts;
  }

  const namedFirst = [...lines].sort((a, b) => Number(!a.lotId) - Number(!b.lotId));
  const shares = [...groupBy(namedFirst, (line) => line.itemId)].flatMap(([itemId, picks]) => {
    const quantity = totalOf(picks);
    const ofItem = sharesOfItem(order, 'return', book.item(itemId), quantity);
    for (const { lot, qty, cost } of withCosts(
      picks.flatMap(lotsFor),
      sumMoney(ofItem.map((share) => share.cost)),
      quantity,
    ))
      receiveStock(book, { itemId, lotId: lot.lotId, qty: decimal(qty) }, cost);
    return ofItem;
  });

  await recordShipment(ctx, order, book, { type: 'return', shares, note });
  return getOrder(ctx, { id });
};
