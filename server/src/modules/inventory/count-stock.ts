import { groupBy } from '@erp/domain/core/collections';
import { later } from '@erp/domain/core/dates';
import { quantityText } from '@erp/domain/core/format';
import { roundMoney } from '@erp/domain/core/numbers';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { totalOf } from '@erp/domain/inventory/lots';
import type { CountLine } from '@erp/domain/inventory/stock';
import Big from 'big.js';
import type { Ctx } from '../../kernel/context';
import { raiseAlert } from '../notifications/notify';
import type { ForEachLine } from './each-line';
import type { Lot } from './item-lots';
import { lotNamedBy, refuseDuplicateSerial } from './lot-rules';
import { postVoucher, type VoucherHeader } from './post-voucher';
import { StockBook, type DraftMove } from './stock-book';

const m = {
  oneOrNone: msg(
    'Một số sê-ri chỉ có hoặc không. Hãy nhập 1 hoặc 0.',
    'A serial is either there or not. Enter 1 or 0.',
  ),
  overtaken: msg(
    'Từ lúc đếm, {name} đã xuất nhiều hơn số đếm được. Hãy đếm lại.',
    'More {name} has left since this count than it found. Count it again.',
  ),
  shortage: msg('Kiểm kê thiếu hàng: {number}', 'Shortage in count {number}'),
  oneShort: msg('{name} thiếu {quantity}.', '{name} is short by {quantity}.'),
  manyShort: msg('{count} mặt hàng thiếu so với sổ.', '{count} items are short of the book.'),
};

/** The variance is against the book as it stood at `at`, so what has moved since survives the count. */
function countLot(book: StockBook, lot: Lot, countedQty: string, at: string): DraftMove {
  const item = book.item(lot.itemId);
  const field = 'countedQty';
  if (lot.serialNo && ![0, 1].includes(Number(countedQty))) throw refused('serial_quantity', m.oneOrNone, { field });
  const qty = Big(countedQty).minus(book.history.balanceAt(lot, at));
  if (!book.history.countAfter(lot, at) && qty.plus(lot.qty).lt(0)) {
    throw refused('count_overtaken', m.overtaken({ name: item.name }), { field });
  }

  const value = item.onHand === '0' ? roundMoney(qty.times(item.cost ?? 0)) : book.averageValue(item, qty);
  if (!lot.countedAt || lot.countedAt < at) lot.countedAt = at;
  return book.move(item, lot, { type: 'count_adjust', qty, value, countedQty, at });
}

function shortageText(book: StockBook, moves: DraftMove[]) {
  const short = moves.filter((move) => Big(move.qty).lt(0));
  const [first, ...others] = groupBy(short, (move) => book.item(move.itemId)).keys();
  if (others.length) return m.manyShort({ count: others.length + 1 });
  return first && m.oneShort({ name: first.name, quantity: quantityText(totalOf(short).neg(), first.unit) });
}

export async function postCount(
  ctx: Ctx,
  lines: CountLine[],
  header: Omit<VoucherHeader, 'purpose'>,
  forEach: ForEachLine,
) {
  const end = header.at && header.at < ctx.now ? header.at : ctx.now;
  const timeOf = ({ earlierByMs = 0 }: CountLine) => later(end, -earlierByMs);
  const book = await StockBook.open(ctx, lines, lines.map(timeOf).sort()[0]);
  const counts = forEach(lines, (line) => ({ line, lot: lotNamedBy(book, book.item(line.itemId), line) }));
  await book.history.load(counts.map(({ lot }) => lot));
  const moves = forEach(counts, ({ line, lot }) => countLot(book, lot, line.countedQty, timeOf(line)));
  // Only now, since one count may find a serial on this shelf and miss it on that one.
  forEach(counts, ({ lot }) => refuseDuplicateSerial(book.item(lot.itemId), lot));

  const voucher = await postVoucher(ctx, book, { ...header, purpose: 'count', at: end });
  const body = shortageText(book, moves);
  const title = m.shortage({ number: voucher.number });
  if (body) await raiseAlert(ctx, 'shortage', { title, body, refType: 'voucher', refId: voucher.id });
  return voucher;
}
