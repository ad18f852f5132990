import { groupBy } from '@erp/domain/core/collections';
import { roundMoney, sumMoney } from '@erp/domain/core/numbers';
import type { RecordType } from '@erp/domain/core/records';
import type { StandardAccount } from '@erp/domain/ledger/accounts';
import Big from 'big.js';
import type { Ctx } from '../../kernel/context';
import { anyOf, upsertRows } from '../../kernel/db/rows';
import { postVoucher } from './post-voucher';
import { StockBook } from './stock-book';

/** Enough places that a chain of many thousand ratios is still exact to the đồng. */
const Share = Big();
Share.DP = 40;
const TRUSTED_PLACES = 15;

export interface CostDifference {
  moveId: string;
  /** What the receipt really cost, less what it stands at. */
  difference: number;
}

export interface Settlement {
  /** Credited with the differences. */
  account: StandardAccount;
  sourceType: RecordType;
  sourceId: string;
  partyId?: string;
}

/**
 * For each move that brought stock in, the product of (1 − qty ÷ on hand) over the outgoing moves since.
 * Between two arrivals that product is the ratio of two balances, so only arrivals need to be read.
 */
async function sharesOnHand(ctx: Ctx, book: StockBook, since: string): Promise<Map<string, Big>> {
  const arrivals = await ctx.db
    .selectFrom('stockMoves')
    .select(['id', 'itemId', 'qty', 'onHandAfter'])
    .where('itemId', '=', anyOf([...book.items.keys()]))
    .where('date', '>=', since)
    .where('qty', '>', '0')
    .where('type', '<>', 'transfer')
    .orderBy('seq', 'desc')
    .execute();
  const shares = new Map<string, Big>();
  for (const [itemId, newestFirst] of groupBy(arrivals, (move) => move.itemId)) {
    let share = Share(1);
    let left = Big(book.item(itemId).onHand);
    for (const { id, qty, onHandAfter } of newestFirst) {
      share = share.times(left).div(onHandAfter);
      shares.set(id, share);
      left = Big(onHandAfter).minus(qty);
    }
  }
  return shares;
}

/** Corrects what receipts cost: the share still on hand goes to stock, and the rest to cost of goods sold. */
export async function settleCost(ctx: Ctx, lines: readonly CostDifference[], settlement: Settlement): Promise<void> {
  if (!lines.length) return;
  const byMove = groupBy(lines, (line) => line.moveId);
  const receipts = await ctx.db
    .selectFrom('stockMoves')
    .select(['id', 'itemId', 'date'])
    .where('id', '=', anyOf([...byMove.keys()]))
    .orderBy('date')
    .execute();
  const book = await StockBook.open(ctx, receipts);
  const settled = [...byMove.keys()].map((moveId) => ({ moveId, sourceId: settlement.sourceId }));
  const [shares] = await Promise.all([
    sharesOnHand(ctx, book, receipts[0]?.date ?? ctx.today),
    upsertRows(ctx.db, 'settledReceipts', settled, ['moveId']),
  ]);

  for (const { id, itemId } of receipts) {
    const difference = sumMoney((byMove.get(id) ?? []).map((line) => line.difference));
    if (!difference) continue;
    const item = book.item(itemId);
    const share = shares.get(id) ?? Share(0);
    const value = Math.max(roundMoney(share.times(difference).round(TRUSTED_PLACES)), -item.value);
    book.move(item, null, { type: 'receipt', qty: 0, value, originId: id, originValue: difference });
  }
  if (book.moves.length) await postVoucher(ctx, book, { purpose: 'revaluation', ...settlement });
}
