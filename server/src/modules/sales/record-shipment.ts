import { groupBy } from '@erp/domain/core/collections';
import { quantityText } from '@erp/domain/core/format';
import { decimal, sumDecimals, sumMoney } from '@erp/domain/core/numbers';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { addShare, leftOf, sharesOf, type Share, type ShipmentType } from '@erp/domain/sales/shares';
import type Big from 'big.js';
import type { Ctx } from '../../kernel/context';
import { insertRows, upsertRows } from '../../kernel/db/rows';
import { creditReturn } from '../finance/credit-notes';
import { invoiceDelivery } from '../finance/invoice-delivery';
import { postVoucher } from '../inventory/post-voucher';
import type { StockBook, StockedItem } from '../inventory/stock-book';
import type { LockedOrder } from './lock-order';
import type { OrderLine } from './tables';

const kinds = {
  delivery: {
    purpose: 'sale',
    sign: 1,
    account: invoiceDelivery,
    tooMuch: msg('Đơn này chỉ còn {left} {name} chưa giao.', 'This order has only {left} of {name} left to deliver.'),
  },
  return: {
    purpose: 'customerReturn',
    sign: -1,
    account: creditReturn,
    tooMuch: msg(
      'Đơn này chỉ còn {left} {name} có thể trả lại.',
      'This order has only {left} of {name} left to return.',
    ),
  },
} as const;

/** What a quantity of an item takes from the order's lines, if they have that much left. */
export function sharesOfItem(order: LockedOrder, type: ShipmentType, item: StockedItem, quantity: Big) {
  const lines = order.lines.filter((line) => line.itemId === item.id);
  const left = sumDecimals(lines.map((line) => leftOf(line, type).qty));
  if (quantity.gt(left))
    throw refused('more_than_left', kinds[type].tooMuch({ name: item.name, left: quantityText(left, item.unit) }));
  return sharesOf(lines, type, quantity);
}

interface Shipment {
  type: ShipmentType;
  shares: (Share & { line: OrderLine })[];
  note?: string;
}

/** Posts the book's moves, the invoice or credit note, and what the sales report reads. */
export async function recordShipment(
  ctx: Ctx,
  order: LockedOrder,
  book: StockBook,
  { type, shares, note }: Shipment,
): Promise<void> {
  const { purpose, sign, account } = kinds[type];
  const { id: orderId, customerId, ownerId } = order;
  const sumOf = (some: Share[], key: 'net' | 'vat' | 'cost') => sumMoney(some.map((share) => share[key]));
  const signed = (some: Share[]) => ({
    date: book.date,
    net: sign * sumOf(some, 'net'),
    cost: sign * sumOf(some, 'cost'),
  });
  for (const share of shares) addShare(share.line, type, share);

  const { id, number } = await postVoucher(ctx, book, {
    purpose,
    note,
    partyId: customerId,
    sourceType: 'order',
    sourceId: orderId,
  });
  const items = [...groupBy(shares, (share) => share.line.itemId)].map(([itemId, some]) => ({
    shipmentId: id,
    itemId,
    qty: decimal(sumDecimals(some.map((share) => share.qty)).times(sign)),
    ...signed(some),
  }));
  await Promise.all([
    account(
      { ...ctx, today: book.date },
      { orderId, customerId, voucherId: id, net: sumOf(shares, 'net'), vat: sumOf(shares, 'vat') },
    ),
    insertRows(ctx.db, 'shipments', [{ id, type, number, orderId, customerId, ownerId, ...signed(shares) }]),
    insertRows(ctx.db, 'shipmentItems', items),
    upsertRows(
      ctx.db,
      'orderLines',
      shares.map((share) => share.line),
      ['orderId', 'lineNo'],
    ),
  ]);
}
