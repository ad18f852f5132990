import { roundMoney } from '@erp/domain/core/numbers';
import { archivedItem } from '@erp/domain/inventory/items';
import type { ReceiptLine } from '@erp/domain/inventory/stock';
import Big from 'big.js';
import { lotNamedBy, refuseDuplicateSerial, requireOneSerial } from './lot-rules';
import type { DraftMove, StockBook } from './stock-book';

/** Valued at `value` if given, else at the line's unit cost, the item's cost, the current average, or 0. */
export function receiveStock(book: StockBook, line: ReceiptLine, value?: number): DraftMove {
  const item = book.item(line.itemId);
  if (item.archived && value === undefined) throw archivedItem(item);
  const lot = lotNamedBy(book, item, line);
  requireOneSerial(item, true, line.qty);
  const unitCost = line.unitCost ?? item.cost;
  value ??= unitCost === null ? book.averageValue(item, line.qty) : roundMoney(Big(unitCost).times(line.qty));
  const move = book.move(item, lot, { type: 'receipt', qty: line.qty, value });
  refuseDuplicateSerial(item, lot);
  return move;
}
