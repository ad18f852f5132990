import { dateText, numberText, quantityText } from '@erp/domain/core/format';
import { sumDecimals } from '@erp/domain/core/numbers';
import { found, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { lotLabel, nameOfLot, type LotName } from '@erp/domain/inventory/lots';
import type { LotChoice } from '@erp/domain/inventory/stock';
import Big from 'big.js';
import type { Lot } from './item-lots';
import type { StockBook, StockedItem } from './stock-book';

const m = {
  needsLot: msg('{name} theo dõi theo lô. Hãy nhập số lô.', '{name} is tracked by lot. Enter its lot number.'),
  needsSerial: msg(
    '{name} theo dõi theo số sê-ri. Hãy nhập số sê-ri.',
    '{name} is tracked by serial. Enter its serial number.',
  ),
  oneAtATime: msg(
    'Mỗi số sê-ri là một đơn vị. Hãy nhập số lượng 1.',
    'A serial number is one unit. Enter a quantity of 1.',
  ),
  duplicateSerial: msg('Số sê-ri {serialNo} đang có trong kho.', 'Serial {serialNo} is already in stock.'),
  untracked: msg(
    '{name} không theo dõi lô, hạn dùng hay sê-ri như vậy. Hãy bỏ trống mục này hoặc đổi cách theo dõi.',
    '{name} is not tracked that way. Leave this empty, or change the item’s tracking.',
  ),
  otherExpiry: msg(
    '{lot} đã có hạn dùng: {expiry}. Hãy dùng ngày đó hoặc số lô khác.',
    '{lot} already has an expiry: {expiry}. Use that, or another lot number.',
  ),
  none: msg('không có', 'none'),
  tooLittle: msg(
    '{what} còn {quantity}. Hãy nhập từ {most} trở xuống.',
    '{what} has {quantity}. Enter {most} or fewer.',
  ),
  nothing: msg('{what} đã hết hàng ở đây.', '{what} has no stock here.'),
};

export function tooLittle(item: StockedItem, most: Big, lot?: LotName) {
  const what = nameOfLot(lot) ?? item.name;
  const text = most.lte(0)
    ? m.nothing({ what })
    : m.tooLittle({ what, quantity: quantityText(most, item.unit), most: numberText(most) });
  return refused('insufficient_stock', text, { field: 'qty' });
}

type TrackedItem = Pick<StockedItem, 'name' | 'tracking'>;

export function requireOneSerial(item: TrackedItem, isNamed: boolean, qty: string): void {
  if (item.tracking !== 'serial') return;
  if (!isNamed) throw refused('serial_required', m.needsSerial(item), { field: 'serialNo' });
  if (!Big(qty).eq(1)) throw refused('serial_quantity', m.oneAtATime, { field: 'qty' });
}

/** Called once stock has come in: a serial is unique while it is in stock. */
export function refuseDuplicateSerial(item: StockedItem, { serialNo }: Lot): void {
  if (serialNo && sumDecimals(item.lots.withSerial(serialNo).map((lot) => lot.qty)).gt(1)) {
    throw refused('duplicate_serial', m.duplicateSerial({ serialNo }), { field: 'serialNo' });
  }
}

/** A lot from before the item's tracking was changed takes no more stock. */
export function requireTracking(item: TrackedItem, lot: LotName & { expiry?: string | null }): void {
  const unused = { none: ['lotNo', 'serialNo', 'expiry'], lot: ['serialNo'], serial: [] } as const;
  const field = unused[item.tracking].find((key) => lot[key]);
  if (field) throw refused('not_tracked', m.untracked(item), { field });
  if (item.tracking === 'lot' && !lot.lotNo) throw refused('lot_required', m.needsLot(item), { field: 'lotNo' });
  requireOneSerial(item, Boolean(lot.serialNo), '1');
}

/** Only an empty lot takes a new expiry, which lets a mistyped receipt be reversed and entered again. */
function correctExpiry(book: StockBook, balances: Lot[], corrected: string) {
  const held = balances.find((lot) => lot.qty !== '0');
  if (held) {
    const expiry = held.expiry ? dateText(held.expiry) : m.none;
    throw refused('other_expiry', m.otherExpiry({ lot: nameOfLot(held) ?? lotLabel, expiry }), { field: 'expiry' });
  }
  for (const lot of balances) book.setExpiry(lot, corrected);
}

/** The one balance that a receipt or a count names, which may be new. */
export function lotNamedBy(book: StockBook, item: StockedItem, line: LotChoice & { expiry?: string }): Lot {
  const chosen = line.lotId ? found(item.lots.withId(line.lotId), lotLabel) : undefined;
  requireTracking(item, chosen ?? line);
  const { lotNo = null, serialNo = null } = line;
  const balances = item.lots.withName(chosen ?? { lotNo, serialNo });
  const [known] = balances;
  if (known && line.expiry && line.expiry !== known.expiry) correctExpiry(book, balances, line.expiry);
  const expiry = line.expiry ?? known?.expiry ?? null;
  return chosen ?? item.lots.at({ locationId: book.location(line.locationId).id, lotNo, serialNo, expiry });
}
