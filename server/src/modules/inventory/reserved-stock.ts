import { quantityText } from '@erp/domain/core/format';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import type { StockBook } from './stock-book';

const usesReserved = msg(
  'Các đơn đã xác nhận đang chờ {reserved} {name}. Xuất lần này sẽ không còn đủ hàng để giao.',
  'Confirmed orders are waiting for {reserved} of {name}. This issue leaves too little for them.',
);

/** Does the work, and warns if it took stock that confirmed orders wait for, unless told to go ahead. */
export function mindingReserved<Result>(book: StockBook, useReserved: boolean | undefined, work: () => Result): Result {
  const watched = useReserved ? [] : [...book.items.values()].filter((item) => item.reserved !== '0');
  const before = watched.map((item) => ({ item, available: book.available(item) }));
  const result = work();
  for (const { item, available } of before) {
    const after = book.available(item);
    if (after.gte(0) || after.gte(available)) continue;
    const reserved = quantityText(item.reserved, item.unit);
    throw refused('uses_reserved', usesReserved({ name: item.name, reserved }), { confirm: 'useReserved' });
  }
  return result;
}
