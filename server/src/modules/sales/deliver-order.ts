import { groupBy } from '@erp/domain/core/collections';
import { quantityText } from '@erp/domain/core/format';
import { decimal, shareOf, sumDecimals, sumMoney } from '@erp/domain/core/numbers';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import Big from 'big.js';
import { upsertRows } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { invoiceDelivery } from '../finance/invoice-delivery';
import { issueStock, suggestLots } from '../inventory/issue-stock';
import { postVoucher } from '../inventory/post-voucher';
import { StockBook } from '../inventory/stock-book';
import { lockOrder } from './lock-order';
import { getOrder } from './read-orders';

const m = {
  nothingLeft: msg('Đơn này đã giao đủ.', 'This order has been delivered in full.'),
  tooMuch: msg('Đơn này chỉ còn {left} {name} chưa giao.', 'This order has only {left} of {name} left to deliver.'),
};

type OrderLine = Awaited<ReturnType<typeof lockOrder>>['lines'][number];

const leftOf = (line: OrderLine) => Big(line.qty).minus(line.deliveredQty);
const deliveredSum = (lines: OrderLine[], column: 'deliveredNet' | 'deliveredVat') =>
  sumMoney(lines.map((line) => line[column]));

/** Each part takes its share of what is left, so the last one makes the parts add up to the order. */
function markDelivered(lines: OrderLine[], quantity: Big, cost: number) {
  for (const line of lines) {
    const left = leftOf(line);
    const qty = quantity.lt(left) ? quantity : left;
    if (qty.eq(0)) continue;
    const lineCost = shareOf(cost, qty, quantity);
    line.deliveredNet += shareOf(line.amount - line.discount - line.deliveredNet, qty, left);
    line.deliveredVat += shareOf(line.vat - line.deliveredVat, qty, left);
    line.deliveredCost += lineCost;
    line.deliveredQty = decimal(qty.plus(line.deliveredQty));
    quantity = quantity.minus(qty);
    cost -= lineCost;
  }
}

export const deliverOrder: UseCase<'orders/deliver'> = async (ctx, { id, overrideReason, at, ...input }) => {
  const order = await lockOrder(ctx, id, 'confirmed');
  if (order.delivered) throw refused('nothing_left', m.nothingLeft);
  const open = groupBy(
    order.lines.filter((line) => leftOf(line).gt(0)),
    (line) => line.itemId,
  );
  const leftFor = (itemId: string) => sumDecimals((open.get(itemId) ?? []).map(leftOf));
  const before = { net: deliveredSum(order.lines, 'deliveredNet'), vat: deliveredSum(order.lines, 'deliveredVat') };

  const book = await StockBook.open(ctx, input.lines ?? order.lines);
  const picks =
    input.lines ?? [...open.keys()].flatMap((itemId) => suggestLots(ctx, book, itemId, decimal(leftFor(itemId))));
  for (const [itemId, itemPicks] of groupBy(picks, (pick) => pick.itemId)) {
    const item = book.item(itemId);
    const quantity = sumDecimals(itemPicks.map((pick) => pick.qty));
    if (quantity.gt(leftFor(itemId)))
      throw refused('more_than_left', m.tooMuch({ name: item.name, left: quantityText(leftFor(itemId), item.unit) }));
    const moves = itemPicks.flatMap((pick) => issueStock(ctx, book, { ...pick, overrideReason }));
    book.reserve(item, quantity.neg());
    markDelivered(open.get(itemId) ?? [], quantity, -sumMoney(moves.map((move) => move.value)));
  }

  const { customerId, lines } = order;
  await Promise.all([
    postVoucher(ctx, book, { purpose: 'sale', at, partyId: customerId, sourceType: 'order', sourceId: id }),
    invoiceDelivery(ctx, {
      orderId: id,
      customerId,
      net: deliveredSum(lines, 'deliveredNet') - before.net,
      vat: deliveredSum(lines, 'deliveredVat') - before.vat,
    }),
    upsertRows(ctx.db, 'orderLines', lines, ['orderId', 'lineNo']),
    ctx.db
      .updateTable('orders')
      .set({ delivered: lines.every((line) => leftOf(line).eq(0)) })
      .where('id', '=', id)
      .execute(),
  ]);
  return getOrder(ctx, { id });
};
