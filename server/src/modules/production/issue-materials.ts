import { groupBy } from '@erp/domain/core/collections';
import { quantityText } from '@erp/domain/core/format';
import { decimal } from '@erp/domain/core/numbers';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { placeOf } from '@erp/domain/inventory/draft-lines';
import { takeFrom, totalOf, usableLots } from '@erp/domain/inventory/lots';
import Big from 'big.js';
import type { Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { issueStock, suggestLots } from '../inventory/issue-stock';
import { postVoucher } from '../inventory/post-voucher';
import { lotsOf } from '../inventory/read-lots';
import { mindingReserved } from '../inventory/reserved-stock';
import { StockBook } from '../inventory/stock-book';
import { startedOrder } from './open-order';
import { describeOrder, materialsOf, orderWithId, type OrderRecord } from './read-orders';

const m = {
  allIssued: msg(
    'Vật tư đã xuất đủ. Muốn xuất thêm, hãy chọn mặt hàng và số lượng.',
    'All materials have been issued. To issue more, name them.',
  ),
  short: msg(
    'Cần {needed} {name} nhưng chỉ còn {left} dùng được. Hãy nhập thêm, hoặc xuất phần đang có.',
    '{needed} of {name} is needed, and only {left} can be used. Receive more, or issue what there is.',
  ),
};

async function stillNeeded(ctx: Ctx, order: OrderRecord) {
  return (await materialsOf(ctx, order)).flatMap(({ itemId, tracking, needQty, usedQty }) => {
    const left = Big(needQty).minus(usedQty);
    return left.gt(0) ? { itemId, qty: decimal(tracking === 'serial' ? left.round(0, Big.roundUp) : left) } : [];
  });
}

/** First expiry first, and no more than there is. */
export const suggestMaterials: UseCase<'productionOrders/suggestMaterials'> = async (ctx, { id }) => {
  const needed = await stillNeeded(ctx, await orderWithId(ctx, id));
  const lots = await lotsOf(ctx)
    .where('itemId', '=', anyOf(needed.map(({ itemId }) => itemId)))
    .orderBy('stockLots.id')
    .execute();
  const usable = groupBy(usableLots(lots, ctx.today), (lot) => lot.itemId);
  const picks = needed.flatMap(({ itemId, qty }) => takeFrom(usable.get(itemId) ?? [], qty));
  return { lines: picks.map(({ lot, qty }) => ({ itemId: lot.itemId, qty: decimal(qty), ...placeOf(lot) })) };
};

function lotsToFill(ctx: Ctx, book: StockBook, { itemId, qty }: { itemId: string; qty: string }) {
  const { name, unit, lots } = book.item(itemId);
  const usable = totalOf(usableLots(lots.all, ctx.today));
  if (usable.lt(qty))
    throw refused(
      'insufficient_stock',
      m.short({ name, needed: quantityText(qty, unit), left: quantityText(usable, unit) }),
    );
  return suggestLots(ctx, book, itemId, qty);
}

export const issueMaterials: UseCase<'productionOrders/issueMaterials'> = async (
  ctx,
  { id, lines, at, useReserved },
) => {
  const order = await startedOrder(ctx, id);
  const wanted = lines ?? (await stillNeeded(ctx, order));
  if (!wanted.length) throw refused('nothing_left', m.allIssued);

  const book = await StockBook.open(ctx, wanted, at);
  const picks = lines ?? wanted.flatMap((need) => lotsToFill(ctx, book, need));
  mindingReserved(book, useReserved, () => picks.map((pick) => issueStock(ctx, book, pick)));
  await postVoucher(ctx, book, { purpose: 'materials', sourceType: 'productionOrder', sourceId: id });
  return describeOrder(ctx, order);
};
