import { manages } from '@erp/domain/core/access';
import { dateText } from '@erp/domain/core/format';
import { decimal } from '@erp/domain/core/numbers';
import { found, notFound, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import {
  inIssueOrder,
  inOneWarehouse,
  isExpired,
  lotLabel,
  nameOfLot,
  takeFrom,
  totalOf,
  usableLots,
} from '@erp/domain/inventory/lots';
import type { IssueLine, LotChoice } from '@erp/domain/inventory/stock';
import type { Ctx } from '../../kernel/context';
import type { Lot } from './item-lots';
import { requireOneSerial, tooLittle } from './lot-rules';
import type { DraftMove, StockBook, StockedItem } from './stock-book';

const lotExpired = msg(
  '{name} đã hết hạn ngày {expiry}. Chỉ quản lý kho mới được xuất, và phải ghi lý do.',
  '{name} expired on {expiry}. Only an inventory manager may issue it, with a reason.',
);

/** Each lot with what the document may take from it. */
const sourcesOf = (book: StockBook, lots: readonly Lot[]) =>
  lots.map((balance) => ({
    balance,
    expiry: balance.expiry,
    qty: book.held(balance),
    warehouseId: book.location(balance.locationId).warehouseId,
  }));

/** What a line may draw on: in its location or, if it names none, in the first warehouse that can fill it. */
export function sourcesFor(ctx: Ctx, book: StockBook, item: StockedItem, line: LotChoice & { qty: string }) {
  const { lotId, lotNo, serialNo, locationId } = line;
  requireOneSerial(item, Boolean(lotId ?? serialNo), line.qty);
  if (lotId) return sourcesOf(book, [found(item.lots.withId(lotId), lotLabel)]);

  const named = (serialNo ? item.lots.withSerial(serialNo) : item.lots.all).filter(
    (lot) => !lotNo || lot.lotNo === lotNo,
  );
  const name = nameOfLot(line);
  if (name && !named.length) throw notFound(name);
  const place = book.location(locationId);
  const sources = sourcesOf(book, named);
  if (locationId) return sources.filter(({ balance }) => balance.locationId === locationId);
  return inOneWarehouse(sources, line.qty, ctx.today, place.warehouseId);
}

/** Takes a quantity at the moving average, from the lot named or else first expiry first. */
export function issueStock(ctx: Ctx, book: StockBook, line: IssueLine): DraftMove[] {
  const item = book.item(line.itemId);
  const sources = sourcesFor(ctx, book, item, line);
  const usable = usableLots(sources, ctx.today);
  const inOrder = inIssueOrder(sources, ctx.today);
  const overrides = Boolean(line.overrideReason) && ctx.may(manages('inventory'));

  if (totalOf(sources).lt(line.qty)) {
    const most = totalOf(overrides || !usable.length ? sources : usable);
    throw tooLittle(item, most, line.lotId ? sources[0]?.balance : line);
  }
  if (totalOf(usable).lt(line.qty) && !overrides) {
    const expiry = dateText(inOrder[usable.length]?.expiry ?? ctx.today);
    throw refused('lot_expired', lotExpired({ name: item.name, expiry }), { field: 'overrideReason' });
  }
  return takeFrom(inOrder, line.qty).map(({ lot, qty }) =>
    book.move(item, lot.balance, {
      type: 'issue',
      qty: qty.neg(),
      value: -book.averageValue(item, qty, lot.balance),
      overrideReason: isExpired(lot, ctx.today) ? line.overrideReason : null,
    }),
  );
}

/** The lots that would fill a quantity, first expiry first in any warehouse, as lines to issue. */
export function suggestLots(ctx: Ctx, book: StockBook, itemId: string, quantity: string): IssueLine[] {
  const item = book.item(itemId);
  const sources = sourcesOf(book, item.lots.all);
  if (totalOf(sources).lt(quantity)) throw tooLittle(item, totalOf(usableLots(sources, ctx.today)));
  return takeFrom(inIssueOrder(sources, ctx.today), quantity).map(({ lot, qty }) => ({
    itemId,
    lotId: lot.balance.id,
    qty: decimal(qty),
  }));
}
