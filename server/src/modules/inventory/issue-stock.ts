import { manages } from '@erp/domain/core/access';
import { dateText, numberText, quantityText } from '@erp/domain/core/format';
import { decimal, sumDecimals } from '@erp/domain/core/numbers';
import { notFound, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { byFirstExpiry, isExpired, takeFrom, usableLots } from '@erp/domain/inventory/lots';
import type { IssueLine } from '@erp/domain/inventory/stock';
import type Big from 'big.js';
import type { Ctx } from '../../kernel/context';
import { lotLabel, requireOneSerial } from './lot-rules';
import type { DraftMove, Lot, StockBook, StockedItem } from './stock-book';

const m = {
  lot: msg('Lô {lotNo}', 'Lot {lotNo}'),
  tooLittle: msg(
    '{what} còn {quantity}. Hãy nhập từ {most} trở xuống.',
    '{what} has {quantity}. Enter {most} or fewer.',
  ),
  nothing: msg('{what} đã hết hàng ở đây.', '{what} has no stock here.'),
  expired: msg(
    '{name} đã hết hạn ngày {expiry}. Chỉ quản lý kho mới được xuất, và phải ghi lý do.',
    '{name} expired on {expiry}. Only an inventory manager may issue it, with a reason.',
  ),
};

const totalOf = (lots: Lot[]) => sumDecimals(lots.map((lot) => lot.qty));

function tooLittle(item: StockedItem, most: Big, lotNo?: string | null) {
  const what = lotNo ? m.lot({ lotNo }) : item.name;
  const text = most.eq(0)
    ? m.nothing({ what })
    : m.tooLittle({ what, quantity: quantityText(most, item.unit), most: numberText(most) });
  return refused('insufficient_stock', text, { field: 'qty' });
}

/** The balances that a line may draw on: in its location or, if it names none, in the first location's warehouse. */
function lotsNamedBy(book: StockBook, item: StockedItem, { lotId, lotNo, serialNo, locationId }: IssueLine): Lot[] {
  const place = book.location(locationId);
  const isThere = (lot: Lot) =>
    locationId
      ? lot.locationId === locationId
      : serialNo || book.location(lot.locationId).warehouseId === place.warehouseId;
  const isNamed = (lot: Lot) => (!lotNo || lot.lotNo === lotNo) && (!serialNo || lot.serialNo === serialNo);
  const named = item.lots.filter((lot) => (lotId ? lot.id === lotId : isNamed(lot)));
  if (!named.length && (lotId ?? lotNo ?? serialNo)) throw notFound(lotLabel);
  return lotId ? named : named.filter(isThere);
}

/** Takes a quantity at the moving average, from the lot named or else first expiry first. */
export function issueStock(ctx: Ctx, book: StockBook, line: IssueLine): DraftMove[] {
  const item = book.item(line.itemId);
  requireOneSerial(item, Boolean(line.lotId ?? line.serialNo), line.qty);
  const lots = lotsNamedBy(book, item, line);
  const usable = usableLots(lots, ctx.today);
  const expired = byFirstExpiry(lots).filter((lot) => isExpired(lot, ctx.today));
  const overrides = Boolean(line.overrideReason) && ctx.may(manages('inventory'));

  if (totalOf(lots).lt(line.qty)) {
    throw tooLittle(
      item,
      totalOf(overrides || !usable.length ? lots : usable),
      line.lotId || line.lotNo ? lots[0]?.lotNo : null,
    );
  }
  if (totalOf(usable).lt(line.qty) && !overrides) {
    throw refused('lot_expired', m.expired({ name: item.name, expiry: dateText(expired[0]?.expiry ?? ctx.today) }), {
      field: 'overrideReason',
    });
  }
  return takeFrom([...usable, ...expired], line.qty).map(({ lot, qty }) =>
    book.move(item, lot, {
      type: 'issue',
      qty: qty.neg(),
      value: -book.averageValue(item, qty),
      overrideReason: expired.includes(lot) ? line.overrideReason : null,
    }),
  );
}

/** The lots that would fill a quantity, first expiry first in any warehouse, as lines to issue. */
export function suggestLots(ctx: Ctx, book: StockBook, itemId: string, quantity: string): IssueLine[] {
  const item = book.item(itemId);
  const usable = usableLots(item.lots, ctx.today);
  const lots = [...usable, ...byFirstExpiry(item.lots).filter((lot) => !usable.includes(lot))];
  if (totalOf(lots).lt(quantity)) throw tooLittle(item, totalOf(usable));
  return takeFrom(lots, quantity).map(({ lot, qty }) => ({ itemId, lotId: lot.id, qty: decimal(qty) }));
}
