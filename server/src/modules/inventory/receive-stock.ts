import { dateText } from '@erp/domain/core/format';
import { roundMoney } from '@erp/domain/core/numbers';
import { found, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { archivedItem } from '@erp/domain/inventory/items';
import type { ReceiptLine } from '@erp/domain/inventory/stock';
import Big from 'big.js';
import { lotLabel, requireOneSerial } from './lot-rules';
import type { DraftMove, Lot, StockBook, StockedItem } from './stock-book';

const m = {
  needsLot: msg('{name} theo dõi theo lô. Hãy nhập số lô.', '{name} is tracked by lot. Enter its lot number.'),
  untracked: msg(
    '{name} không theo dõi lô, hạn dùng hay sê-ri như vậy. Hãy bỏ trống mục này hoặc đổi cách theo dõi.',
    '{name} is not tracked that way. Leave this empty, or change the item’s tracking.',
  ),
  duplicateSerial: msg('Số sê-ri {serialNo} đang có trong kho.', 'Serial {serialNo} is already in stock.'),
  otherExpiry: msg(
    'Lô này đã có hạn dùng: {expiry}. Hãy dùng ngày đó hoặc số lô khác.',
    'This lot already has an expiry: {expiry}. Use that, or another lot number.',
  ),
  none: msg('không có', 'none'),
};

function lotByNumber(book: StockBook, item: StockedItem, line: ReceiptLine): Lot {
  const { lotNo = null, serialNo = null } = line;
  const unused = { none: ['lotNo', 'serialNo', 'expiry'], lot: ['serialNo'], serial: [] } as const;
  const field = unused[item.tracking].find((key) => line[key]);
  if (field) throw refused('not_tracked', m.untracked(item), { field });
  if (item.tracking === 'lot' && !lotNo) throw refused('lot_required', m.needsLot(item), { field: 'lotNo' });

  const known = item.lots.find((lot) => lot.lotNo === lotNo && (lotNo !== null || lot.serialNo === serialNo));
  if (known && line.expiry && line.expiry !== known.expiry) {
    throw refused('other_expiry', m.otherExpiry({ expiry: known.expiry ? dateText(known.expiry) : m.none }), {
      field: 'expiry',
    });
  }
  return book.lotAt(item, {
    locationId: book.location(line.locationId).id,
    lotNo,
    serialNo,
    expiry: line.expiry ?? known?.expiry ?? null,
  });
}

/** Valued at `value` if given, else at the line's unit cost, the item's cost, the current average, or 0. */
export function receiveStock(book: StockBook, line: ReceiptLine, value?: number): DraftMove {
  const item = book.item(line.itemId);
  if (item.archived && value === undefined) throw archivedItem(item);
  const lot = line.lotId
    ? found(
        item.lots.find(({ id }) => id === line.lotId),
        lotLabel,
      )
    : lotByNumber(book, item, line);
  const { serialNo } = lot;
  requireOneSerial(item, serialNo !== null, line.qty);
  if (serialNo && item.lots.some((each) => each.serialNo === serialNo && each.qty !== '0')) {
    throw refused('duplicate_serial', m.duplicateSerial({ serialNo }), { field: 'serialNo' });
  }
  const unitCost = line.unitCost ?? item.cost;
  value ??= unitCost === null ? book.averageValue(item, line.qty) : roundMoney(Big(unitCost).times(line.qty));
  return book.move(item, lot, { type: 'receipt', qty: line.qty, value });
}
