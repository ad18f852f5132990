import type { Input } from '@erp/domain/contract';
import { manages } from '@erp/domain/core/access';
import { quantityText } from '@erp/domain/core/format';
import { sumDecimals } from '@erp/domain/core/numbers';
import { found, notAllowed, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { lotLabel, totalOf } from '@erp/domain/inventory/lots';
import type { MoveType } from '@erp/domain/inventory/stock';
import { belongsToDocument } from '@erp/domain/inventory/vouchers';
import Big from 'big.js';
import type { Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { refuseDuplicateSerial, requireTracking } from './lot-rules';
import { openVoucher, type OpenedVoucher } from './open-voucher';
import { postVoucher } from './post-voucher';
import { receiptsOf } from './receipts';
import { mindingReserved } from './reserved-stock';
import type { StockBook } from './stock-book';

const m = {
  notYours: msg(
    'Chỉ người lập phiếu hoặc quản lý kho mới được đảo phiếu.',
    'Only its author or an inventory manager may reverse a voucher.',
  ),
  reversed: msg('Phiếu này đã được đảo rồi.', 'This voucher has been reversed already.'),
  isReversal: msg(
    'Không đảo được một phiếu đảo. Hãy lập phiếu mới.',
    'A reversal cannot be reversed. Post a new voucher.',
  ),
  ofDocument: msg(
    'Phiếu này thuộc một đơn hàng, lệnh sản xuất hoặc hóa đơn. Hãy điều chỉnh ở chứng từ đó.',
    'This voucher belongs to an order or a bill. Correct it there.',
  ),
  billed: msg(
    'Phiếu nhập này đã có hóa đơn. Hãy dùng Trả nhà cung cấp.',
    'This receipt has been billed. Return the goods to the supplier instead.',
  ),
  returned: msg(
    'Một phần hàng đã trả nhà cung cấp. Hãy đảo phiếu trả trước, hoặc trả nốt phần còn lại.',
    'Some of this has gone back to the supplier. Reverse that return first, or return the rest.',
  ),
  reliedOn: msg(
    'Có phiếu gửi muộn đã được bù trừ với lần kiểm kê này. Hãy kiểm kê lại thay vì đảo phiếu.',
    'A move that arrived late has been set against this count. Count again instead of reversing it.',
  ),
  countedSince: msg(
    'Phiếu kiểm kê {number} đã điều chỉnh số hàng này, nên đảo phiếu sẽ sửa hai lần. Chỉ tiếp tục nếu bạn sẽ lập lại phiếu với đúng số lượng cũ.',
    'Count {number} has corrected this stock since, so reversing would correct it twice. Go ahead only if you will enter the same quantities again.',
  ),
  gone: msg(
    'Cần lấy lại {needed} {name}, nhưng ở vị trí đó chỉ còn {left}. Hãy đảo các phiếu sau nó trước.',
    'This would take back {needed} of {name}, but only {left} is still there. Reverse the later vouchers first.',
  ),
};

const opposites: Record<MoveType, MoveType> = {
  receipt: 'issue',
  issue: 'receipt',
  count_adjust: 'count_adjust',
  transfer: 'transfer',
};

/** The offsets of late moves would outlive the count, and undo moves that really happened. */
async function refuseIfOffset(ctx: Ctx, countId: string) {
  const offset = await ctx.db
    .selectFrom('stockMoves as counted')
    .innerJoin('stockMoves as late', (join) =>
      join.onRef('late.lotId', '=', 'counted.lotId').onRef('late.at', '=', 'counted.at'),
    )
    .select('late.id')
    .where('counted.voucherId', '=', countId)
    .where('counted.countedQty', 'is not', null)
    .where('late.voucherId', '<>', countId)
    .where('late.type', '=', 'count_adjust')
    .where('late.countedQty', 'is', null)
    .where('late.originId', 'is', null)
    .executeTakeFirst();
  if (offset) throw refused('count_relied_on', m.reliedOn);
}

async function refuseIfCountedSince(ctx: Ctx, { voucher, moves }: OpenedVoucher) {
  const count = await ctx.db
    .selectFrom('stockMoves as move')
    .innerJoin('stockMoves as counted', (join) =>
      join.onRef('counted.lotId', '=', 'move.lotId').onRef('counted.at', '>=', 'move.at'),
    )
    .innerJoin('stockVouchers as count', 'count.id', 'counted.voucherId')
    .leftJoin('stockVouchers as reversal', 'reversal.reversesId', 'count.id')
    .select('count.number')
    .where('move.id', '=', anyOf(moves.map((move) => move.id)))
    .whereRef('counted.seq', '>', 'move.seq')
    .where('counted.countedQty', 'is not', null)
    .where('counted.qty', '<>', '0')
    .where('count.id', '<>', voucher.id)
    .where('reversal.id', 'is', null)
    .executeTakeFirst();
  if (count) throw refused('counted_since', m.countedSince(count), { confirm: 'despiteCount' });
}

async function requireReversible(ctx: Ctx, { voucher, moves }: OpenedVoucher) {
  if (belongsToDocument(voucher)) throw refused('belongs_to_document', m.ofDocument);
  if (voucher.userId !== ctx.user.id && !ctx.may(manages('inventory'))) throw notAllowed(m.notYours);
  if (voucher.reversedById) throw refused('already_reversed', m.reversed);
  if (voucher.reversesId) throw refused('is_reversal', m.isReversal);
  if (voucher.purpose === 'count') await refuseIfOffset(ctx, voucher.id);
  if (voucher.purpose !== 'purchase') return;

  const received = moves.filter((move) => move.type === 'receipt');
  const moveIds = anyOf(received.map((move) => move.id));
  const [settled, receipts] = await Promise.all([
    ctx.db.selectFrom('settledReceipts').select('moveId').where('moveId', '=', moveIds).execute(),
    receiptsOf(ctx).where('receipt.id', '=', moveIds).execute(),
  ]);
  if (settled.length) throw refused('already_billed', m.billed);
  if (sumDecimals(receipts.map((receipt) => receipt.netQty)).lt(totalOf(received)))
    throw refused('partly_returned', m.returned);
}

/** What left comes back at the value that it left with. What came in leaves at today's average, as all stock does. */
function undo(book: StockBook, move: OpenedVoucher['moves'][number]) {
  const item = book.item(move.itemId);
  const lot = found(item.lots.withId(move.lotId ?? ''), lotLabel);
  const qty = Big(move.qty).neg();
  if (qty.plus(lot.qty).lt(0)) {
    const [needed, left] = [quantityText(move.qty, item.unit), quantityText(lot.qty, item.unit)];
    throw refused('insufficient_stock', m.gone({ name: item.name, needed, left }));
  }
  requireTracking(item, lot);
  // A transfer's legs come in pairs, and the second brings back what the first took.
  const lastLeg =
    move.type === 'transfer' && qty.gt(0) ? book.moves.findLast(({ type }) => type === 'transfer') : undefined;
  book.move(item, lot, {
    type: opposites[move.type],
    qty,
    value: qty.lt(0) ? book.averageValue(item, qty) : -(lastLeg ?? move).value,
    originId: move.originId ?? move.id,
    originValue: -(move.originValue ?? move.value),
  });
  return { item, lot };
}

/** A reversal stays with the order that its voucher belongs to. */
export async function postReversal(
  ctx: Ctx,
  opened: OpenedVoucher,
  { note, useReserved, despiteCount }: Omit<Input<'vouchers/reverse'>, 'id'>,
) {
  if (!despiteCount) await refuseIfCountedSince(ctx, opened);
  const { voucher, moves, book } = opened;
  const undone = mindingReserved(book, useReserved, () => [...moves].reverse().map((move) => undo(book, move)));
  for (const { item, lot } of undone) refuseDuplicateSerial(item, lot);
  const { id, purpose, partyId, sourceType, sourceId } = voucher;
  const source = belongsToDocument(voucher) && { sourceType, sourceId };
  return postVoucher(ctx, book, { purpose, partyId, note, ...source, type: opposites[voucher.type], reversesId: id });
}

export const reverseVoucher: UseCase<'vouchers/reverse'> = async (ctx, { id, ...options }) => {
  const opened = await openVoucher(ctx, id);
  await requireReversible(ctx, opened);
  return postReversal(ctx, opened, options);
};
