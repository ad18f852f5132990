import { found } from '@erp/domain/core/refusal';
import { voucherLabel } from '@erp/domain/inventory/vouchers';
import type { Ctx } from '../../kernel/context';
import { StockBook } from './stock-book';

/** A posted voucher with its moves, and a book of their items. Their locks make rival undoings of it take turns. */
export async function openVoucher(ctx: Ctx, id: string) {
  const moves = await ctx.db
    .selectFrom('stockMoves')
    .select(['id', 'type', 'itemId', 'lotId', 'qty', 'value', 'originId', 'originValue'])
    .where('voucherId', '=', id)
    .orderBy('seq')
    .execute();
  const book = await StockBook.open(
    ctx,
    moves.map(({ itemId, lotId }) => ({ itemId, lotId: lotId ?? undefined })),
  );
  const voucher = await ctx.db
    .selectFrom('stockVouchers as voucher')
    .leftJoin('stockVouchers as reversal', 'reversal.reversesId', 'voucher.id')
    .selectAll('voucher')
    .select('reversal.id as reversedById')
    .where('voucher.id', '=', id)
    .executeTakeFirst();
  return { voucher: found(voucher, voucherLabel), moves, book };
}

export type OpenedVoucher = Awaited<ReturnType<typeof openVoucher>>;
