import { unique } from '@erp/domain/core/collections';
import { quantityText } from '@erp/domain/core/format';
import { sumMoney } from '@erp/domain/core/numbers';
import type { RecordType } from '@erp/domain/core/records';
import { msg } from '@erp/domain/core/text';
import { isLow, itemFields } from '@erp/domain/inventory/items';
import { purposes, type MoveType, type Purpose } from '@erp/domain/inventory/stock';
import type { StandardAccount } from '@erp/domain/ledger/accounts';
import type { Ctx } from '../../kernel/context';
import { nextNumber } from '../../kernel/db/numbers';
import { insertRows, newId } from '../../kernel/db/rows';
import { credit, debit, postEntries, type Line } from '../ledger/post-entries';
import { raiseAlert, type Notice } from '../notifications/notify';
import type { DraftMove, StockBook, StockedItem } from './stock-book';

const m = {
  title: msg('Sắp hết hàng: {name}', 'Low stock: {name}'),
  body: msg('Còn {onHand}.', '{onHand} left.'),
  detail: msg('Còn {onHand}, dưới mức tối thiểu {minimum}.', '{onHand} left, below the minimum of {minimum}.'),
};

export interface VoucherHeader {
  purpose: Purpose;
  id?: string;
  /** When the goods moved, if not at the time that the book was opened for. */
  at?: string;
  note?: string;
  person?: string;
  partyId?: string | null;
  sourceType?: RecordType | null;
  sourceId?: string | null;
  reversesId?: string;
  /** These two follow from the purpose, except on a reversal or a cost correction. */
  type?: MoveType;
  account?: StandardAccount;
}

function lowStockNotice(item: StockedItem): Notice {
  const onHand = quantityText(item.onHand, item.unit);
  const detail = {
    text: m.detail({ onHand, minimum: quantityText(item.minStock, item.unit) }),
    reveals: [itemFields.minStock],
  };
  return { title: m.title(item), body: m.body({ onHand }), detail, refType: 'item', refId: item.id };
}

/** What came in and what went out stand on separate lines, so the stock account's totals are the stock report's. */
function journalLines(moves: DraftMove[], account: StandardAccount, partyId?: string | null): Line[] {
  const values = moves.filter((move) => move.type !== 'transfer').map((move) => move.value);
  const traded = moves.filter((move) => move.type === 'receipt' || move.type === 'issue');
  const onAccount = sumMoney(traded.map((move) => move.originValue ?? move.value));
  return [
    debit('stock', sumMoney(values.filter((value) => value > 0))),
    debit('stock', sumMoney(values.filter((value) => value < 0))),
    credit(account, onAccount, {
      category: account === 'opex' ? 'supplies' : undefined,
      partyId: account === 'unbilled' ? partyId : undefined,
    }),
    credit('cogs', sumMoney(values) - onAccount),
  ];
}

/** Posts the book's moves as one voucher, with its journal entry and any low-stock alerts. */
export async function postVoucher(ctx: Ctx, book: StockBook, header: VoucherHeader) {
  const usual = purposes[header.purpose];
  const { id = newId(), type = usual.type, account = usual.account, at = book.at, ...rest } = header;
  const stamp = { userId: ctx.user.id, date: book.date };
  const number = await nextNumber(ctx.db, type);
  const voucher = { id, type, number, at: at < ctx.now ? at : ctx.now, ...rest, ...stamp };
  const moves = book.moves.splice(0).map((move) => ({ voucherId: id, clientId: ctx.clientId, ...move, ...stamp }));
  const lines = journalLines(moves, account, header.partyId);
  const crossed = unique(moves.map((move) => book.item(move.itemId))).filter(
    (item) => isLow(item, item.onHand) && !isLow(item, item.openingOnHand),
  );

  await Promise.all([
    book.save(),
    insertRows(ctx.db, 'stockVouchers', [voucher]),
    insertRows(ctx.db, 'stockMoves', moves),
    postEntries(ctx, [{ sourceType: 'voucher', sourceId: id, reference: number, date: book.date, lines }]),
    raiseAlert(ctx, 'lowStock', ...crossed.map(lowStockNotice)),
  ]);
  return { moves, ...voucher };
}
