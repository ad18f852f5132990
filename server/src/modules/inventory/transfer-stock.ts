import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { inIssueOrder, takeFrom, totalOf } from '@erp/domain/inventory/lots';
import type { TransferLine } from '@erp/domain/inventory/stock';
import type { Ctx } from '../../kernel/context';
import { sourcesFor } from './issue-stock';
import { refuseDuplicateSerial, requireTracking, tooLittle } from './lot-rules';
import type { StockBook } from './stock-book';

const samePlace = msg(
  'Hàng đang ở vị trí đó rồi. Hãy chọn vị trí khác.',
  'The stock is in that location already. Choose another.',
);

/** Each lot keeps its number and expiry, and the item its quantity and value. Expired lots may move too. */
export function transferStock(ctx: Ctx, book: StockBook, line: TransferLine): void {
  const item = book.item(line.itemId);
  const locationId = book.location(line.toLocationId).id;
  const named = sourcesFor(ctx, book, item, line);
  const sources = named.filter(({ balance }) => balance.locationId !== locationId);
  if (totalOf(sources).eq(0) && totalOf(named).gt(0))
    throw refused('same_location', samePlace, { field: 'toLocationId' });
  if (totalOf(sources).lt(line.qty)) throw tooLittle(item, totalOf(sources), line.lotId ? named[0]?.balance : line);

  for (const { lot, qty } of takeFrom(inIssueOrder(sources, ctx.today), line.qty)) {
    requireTracking(item, lot.balance);
    const value = book.averageValue(item, qty, lot.balance);
    const destination = item.lots.at({ ...lot.balance, locationId });
    book.move(item, lot.balance, { type: 'transfer', qty: qty.neg(), value: -value });
    book.move(item, destination, { type: 'transfer', qty, value });
    refuseDuplicateSerial(item, destination);
  }
}
