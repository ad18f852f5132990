import { quantityText } from '@erp/domain/core/format';
import { decimal, shareOf } from '@erp/domain/core/numbers';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import Big from 'big.js';
import type { UseCase } from '../../kernel/handlers';
import { postVoucher } from '../inventory/post-voucher';
import { receiveStock } from '../inventory/receive-stock';
import { StockBook } from '../inventory/stock-book';
import { issuedTo } from './components';
import { openOrder } from './open-order';
import { describeOrder } from './read-orders';

const m = {
  notIssued: msg('Lệnh này không giữ vật tư nào của lô đó.', 'This order holds nothing from that lot.'),
  tooMany: msg('Lệnh này chỉ giữ {held} {name} của lô đó.', 'This order holds only {held} of {name} from that lot.'),
};

/** Leftovers go back to the lot and location that they came from, at the cost that they left with. */
export const returnMaterials: UseCase<'productionOrders/returnMaterials'> = async (ctx, { id, lines, at }) => {
  const order = await openOrder(ctx, id);
  const issued = await issuedTo(ctx, id);
  const book = await StockBook.open(
    ctx,
    issued.map(({ itemId, lotId }) => ({ itemId, lotId })),
    at,
  );
  const byLot = new Map(issued.map((lot) => [lot.lotId, lot]));

  for (const { lotId, qty } of lines) {
    const held = byLot.get(lotId);
    if (!held) throw refused('more_than_issued', m.notIssued);
    const { name, unit } = book.item(held.itemId);
    if (Big(qty).gt(held.qty))
      throw refused('more_than_issued', m.tooMany({ name, held: quantityText(held.qty, unit) }));
    const { value } = receiveStock(book, { itemId: held.itemId, lotId, qty }, shareOf(held.value, qty, held.qty));
    held.value -= value;
    held.qty = decimal(Big(held.qty).minus(qty));
  }
  await postVoucher(ctx, book, { purpose: 'leftovers', sourceType: 'productionOrder', sourceId: id });
  return describeOrder(ctx, order);
};
