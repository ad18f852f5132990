import { quantityText } from '@erp/domain/core/format';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import type { UseCase } from '../../kernel/handlers';
import { issueStock } from './issue-stock';
import { postVoucher } from './post-voucher';
import { receiveStock } from './receive-stock';
import { StockBook } from './stock-book';

const usesReserved = msg(
  'Các đơn đã xác nhận đang chờ {reserved} {name}. Xuất lần này sẽ không còn đủ hàng để giao.',
  'Confirmed orders are waiting for {reserved} of {name}. This issue leaves too little for them.',
);

export const moveStock: UseCase<'stock/move'> = async (ctx, input) => {
  const book = await StockBook.open(ctx, [input]);
  const item = book.item(input.itemId);

  if (input.type === 'receipt') receiveStock(book, input);
  else {
    const before = book.available(item);
    issueStock(ctx, book, input);
    const after = book.available(item);
    if (after.lt(0) && after.lt(before) && !input.useReserved) {
      throw refused(
        'uses_reserved',
        usesReserved({ name: item.name, reserved: quantityText(item.reserved, item.unit) }),
        { confirm: 'useReserved' },
      );
    }
  }

  const voucher = await postVoucher(ctx, book, {
    purpose: input.type === 'receipt' ? 'purchase' : 'ownUse',
    at: input.at,
    note: input.note,
  });
  return { ...voucher, onHand: item.onHand };
};
