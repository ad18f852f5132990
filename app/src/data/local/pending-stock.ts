import { decimal, sumDecimals } from '@erp/domain/core/numbers';
import { isLow } from '@erp/domain/inventory/items';
import { availableOf, byFirstExpiry, takeFrom, usableLots } from '@erp/domain/inventory/lots';
import type { CountLine, Location, MoveType, StockLot, TransferLine } from '@erp/domain/inventory/stock';
import Big from 'big.js';
import type { OutboxEntry } from '../outbox-entry';
import type { Local } from './records';

type Line = Partial<TransferLine & CountLine> & { itemId: string; type: MoveType };
type Lot = Local<'items'>['lots'][number];

export function pendingLines(entries: readonly OutboxEntry[]): Line[] {
  return entries.flatMap(({ name, input, refusal }) => {
    if (refusal || !['stock/move', 'vouchers/post', 'orders/deliver'].includes(name)) return [];
    const { type = 'issue', lines = name === 'stock/move' ? [input] : [] } = input as {
      type?: MoveType;
      lines?: object[];
    };
    return lines.map((line) => ({ ...line, type }) as Line);
  });
}

function apply(lots: Lot[], line: Line, firstLocationId: string, today: string) {
  const lotAt = (locationId: string, { lotNo = null, serialNo = null, expiry = null }: Partial<Lot>) => {
    const same = lots.filter((lot) => lot.lotNo === lotNo && lot.serialNo === serialNo);
    const fresh = {
      id: `unsent ${lots.length}`,
      locationId,
      lotNo,
      serialNo,
      expiry: same[0]?.expiry ?? expiry,
      qty: '0',
    };
    const lot = same.find((each) => each.locationId === locationId) ?? fresh;
    if (lot === fresh) lots.push(lot);
    return lot;
  };
  const add = (lot: Lot, qty: Big.BigSource) => (lot.qty = decimal(Big(lot.qty).plus(qty)));
  const byId = lots.find((lot) => lot.id === line.lotId);

  if (line.type === 'receipt' || line.type === 'count_adjust') {
    const lot = byId ?? lotAt(line.locationId ?? firstLocationId, line);
    add(lot, line.qty ?? Big(line.countedQty ?? 0).minus(lot.qty));
    return;
  }
  const named = byId
    ? [byId]
    : lots.filter((lot) =>
        (['locationId', 'lotNo', 'serialNo'] as const).every((key) => !line[key] || line[key] === lot[key]),
      );
  for (const { lot, qty } of takeFrom(
    [...new Set([...usableLots(named, today), ...byFirstExpiry(named)])],
    line.qty ?? 0,
  )) {
    add(lot, qty.neg());
    if (line.toLocationId) add(lotAt(line.toLocationId, lot), qty);
  }
}

/** An item's stock as it should stand once this device's unsent moves are in. The server has the last word. */
export function stockWithPending(
  stored: Local<'items'>,
  lines: readonly Line[],
  locations: readonly Location[],
  today: string,
) {
  const balances = stored.lots.map((lot) => ({ ...lot })).sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const line of lines) if (line.itemId === stored.id) apply(balances, line, locations[0]?.id ?? '', today);

  const lots = byFirstExpiry(balances).flatMap((lot): StockLot[] => {
    const place = locations.find(({ id }) => id === lot.locationId);
    return place
      ? [
          {
            ...lot,
            itemId: stored.id,
            locationCode: place.code,
            warehouseId: place.warehouseId,
            warehouseName: place.warehouseName,
          },
        ]
      : [];
  });
  const { reserved, value, lots: _stored, ...item } = stored;
  const { minStock, archived } = item;
  const onHand = decimal(sumDecimals(lots.map((lot) => lot.qty)));
  const available = decimal(availableOf(lots, reserved, today));
  return {
    item: {
      ...item,
      onHand,
      available,
      lowStock: minStock === undefined ? undefined : isLow({ minStock, archived }, onHand),
    },
    stock: { onHand, reserved, available, value, lots },
  };
}
