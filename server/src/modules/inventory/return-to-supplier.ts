import { indexById } from '@erp/domain/core/collections';
import { quantityText } from '@erp/domain/core/format';
import { decimal, shareOf } from '@erp/domain/core/numbers';
import { found, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { byFirstExpiry, lotLabel, takeFrom, totalOf } from '@erp/domain/inventory/lots';
import { isStandingPurchase } from '@erp/domain/inventory/vouchers';
import Big from 'big.js';
import type { UseCase } from '../../kernel/handlers';
import type { Lot } from './item-lots';
import { requireOneSerial, tooLittle } from './lot-rules';
import { openVoucher } from './open-voucher';
import { postVoucher } from './post-voucher';
import { receiptLineLabel, receiptsOf } from './receipts';
import { mindingReserved } from './reserved-stock';
import type { StockedItem } from './stock-book';

const m = {
  notPurchase: msg(
    'Chỉ trả được hàng của phiếu nhập mua chưa bị đảo.',
    'Only a purchase that has not been reversed can go back to the supplier.',
  ),
  tooMany: msg('Phiếu này chỉ còn {left} {name} chưa trả.', 'Only {left} of {name} is left to return on this receipt.'),
};

/** The lot where it was received, and then wherever it has been moved to. */
function balancesOf(item: StockedItem, received: Lot): Lot[] {
  const isSameLot = (lot: Lot) => lot.lotNo === received.lotNo && lot.serialNo === received.serialNo;
  return byFirstExpiry([received, ...item.lots.all.filter((lot) => lot !== received && isSameLot(lot))]);
}

/** The goods leave at average cost, and the supplier is debited with what they stood at on the receipt. */
export const returnToSupplier: UseCase<'vouchers/returnToSupplier'> = async (ctx, { id, lines, note, useReserved }) => {
  const { voucher, moves, book } = await openVoucher(ctx, id);
  if (!isStandingPurchase(voucher)) throw refused('not_a_purchase', m.notPurchase);
  const receipts = indexById(await receiptsOf(ctx).where('receipt.voucherId', '=', id).execute());
  const movesById = indexById(moves);

  function sendBack(line: (typeof lines)[number]) {
    const receipt = found(receipts.get(line.moveId), receiptLineLabel);
    const item = book.item(receipt.itemId);
    const received = found(item.lots.withId(movesById.get(receipt.id)?.lotId ?? ''), lotLabel);
    if (Big(line.qty).gt(receipt.netQty)) {
      const left = quantityText(receipt.netQty, item.unit);
      throw refused('more_than_received', m.tooMany({ name: item.name, left }), { field: 'qty' });
    }
    requireOneSerial(item, true, line.qty);
    const balances = balancesOf(item, received);
    if (totalOf(balances).lt(line.qty)) throw tooLittle(item, totalOf(balances), received);

    for (const { lot, qty } of takeFrom(balances, line.qty)) {
      const originValue = -shareOf(receipt.netValue, qty, receipt.netQty);
      receipt.netValue += originValue;
      receipt.netQty = decimal(Big(receipt.netQty).minus(qty));
      const value = -book.averageValue(item, qty);
      book.move(item, lot, { type: 'issue', qty: qty.neg(), value, originId: receipt.id, originValue });
    }
  }

  mindingReserved(book, useReserved, () => lines.forEach(sendBack));
  return postVoucher(ctx, book, {
    purpose: 'supplierReturn',
    partyId: voucher.partyId,
    sourceType: 'voucher',
    sourceId: id,
    note,
  });
};
