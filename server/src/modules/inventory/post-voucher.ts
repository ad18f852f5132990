import { quantityText } from '@erp/domain/core/format';
import { sumMoney } from '@erp/domain/core/numbers';
import type { RecordType } from '@erp/domain/core/records';
import { msg } from '@erp/domain/core/text';
import { isLow, itemFields } from '@erp/domain/inventory/items';
import { purposes, type Purpose } from '@erp/domain/inventory/stock';
import type { Ctx } from '../../kernel/context';
import { nextNumber } from '../../kernel/db/numbers';
import { insertRows, newId } from '../../kernel/db/rows';
import { credit, debit, postEntries } from '../ledger/post-entries';
import { raiseAlert, type Notice } from '../notifications/notify';
import type { StockBook, StockedItem } from './stock-book';

const m = {
  title: msg('Sắp hết hàng: {name}', 'Low stock: {name}'),
  body: msg('Còn {onHand}.', '{onHand} left.'),
  detail: msg('Còn {onHand}, dưới mức tối thiểu {minimum}.', '{onHand} left, below the minimum of {minimum}.'),
};

export interface VoucherHeader {
  purpose: Purpose;
  /** When the goods moved, if not now. */
  at?: string;
  note?: string;
  partyId?: string;
  sourceType?: RecordType;
  sourceId?: string;
}

function lowStockNotice(item: StockedItem): Notice {
  const onHand = quantityText(item.onHand, item.unit);
  const detail = {
    text: m.detail({ onHand, minimum: quantityText(item.minStock, item.unit) }),
    reveals: [itemFields.minStock],
  };
  return { title: m.title(item), body: m.body({ onHand }), detail, refType: 'item', refId: item.id };
}

/** Posts the book's moves as one voucher, with its journal entry and any low-stock alerts. */
export async function postVoucher(ctx: Ctx, book: StockBook, header: VoucherHeader) {
  const { type, account } = purposes[header.purpose];
  const stamp = { userId: ctx.user.id, at: header.at && header.at < ctx.now ? header.at : ctx.now, date: ctx.today };
  const voucher = { id: newId(), number: await nextNumber(ctx.db, type), type, ...header, ...stamp };
  const moves = book.moves
    .splice(0)
    .map((move) => ({ ...move, ...stamp, voucherId: voucher.id, clientId: ctx.clientId }));

  const value = sumMoney(moves.map((move) => move.value));
  const lines = [
    debit('stock', value),
    credit(account, value, { category: account === 'opex' ? 'supplies' : undefined }),
  ];
  const crossed = [...book.items.values()].filter(
    (item) => isLow(item, item.onHand) && !isLow(item, item.openingOnHand),
  );

  await Promise.all([
    book.save(),
    insertRows(ctx.db, 'stockVouchers', [voucher]),
    insertRows(ctx.db, 'stockMoves', moves),
    postEntries(ctx, [
      { sourceType: 'voucher', sourceId: voucher.id, reference: voucher.number, memo: header.note, lines },
    ]),
    raiseAlert(ctx, 'lowStock', ...crossed.map(lowStockNotice)),
  ]);
  return { ...voucher, moves };
}
