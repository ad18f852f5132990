import { MAX_LINES } from '@erp/domain/core/schemas';
import type { ReceiptLine } from '@erp/domain/inventory/stock';
import type { Ctx } from '../../kernel/context';
import { eachLine } from './each-line';
import { postVoucher } from './post-voucher';
import { receiveStock } from './receive-stock';
import { StockBook } from './stock-book';

/** Receives any number of lines against opening equity, in vouchers of the usual length. It raises no alert. */
export async function receiveOpeningStock(ctx: Ctx, lines: readonly ReceiptLine[], note?: string): Promise<void> {
  const book = await StockBook.open(ctx, lines);
  const moves = eachLine(lines, (line) => receiveStock(book, line));
  for (let start = 0; start < moves.length; start += MAX_LINES) {
    book.moves = moves.slice(start, start + MAX_LINES);
    await postVoucher(ctx, book, { purpose: 'opening', note });
  }
}
