import Big from 'big.js';
import { match } from 'ts-pattern';
import { decimal } from '../core/numbers';
import type { Item } from './items';
import type { ScanMatch } from './scan';
import type { CountLine, IssueLine, MoveType, ReceiptLine, StockLot, TransferLine } from './stock';

/** A line of any voucher, while it is being entered. */
export type DraftLine = { itemId: string } & Partial<ReceiptLine & IssueLine & TransferLine & CountLine>;

export const quantityKey = (type: MoveType) => (type === 'count_adjust' ? 'countedQty' : 'qty');

/** Keeps of a scan only what the item is tracked by. */
export function lineFrom(type: MoveType, { item, qty, lotNo, serialNo, expiry }: ScanMatch): DraftLine {
  const dated = type === 'receipt' || type === 'count_adjust' ? { expiry } : {};
  return match(item.tracking)
    .with('none', () => ({ itemId: item.id, [quantityKey(type)]: qty }))
    .with('lot', () => ({ itemId: item.id, [quantityKey(type)]: qty, lotNo, ...dated }))
    .with('serial', () => ({ itemId: item.id, [quantityKey(type)]: '1', lotNo, serialNo, ...dated }))
    .exhaustive();
}

/** The balances that agree with as much as the line says. */
export const lotsNamedBy = (line: Omit<DraftLine, 'itemId'>, lots: readonly StockLot[]): StockLot[] =>
  lots.filter((lot) =>
    (['lotNo', 'serialNo', 'locationId'] as const).every((key) => !line[key] || line[key] === lot[key]),
  );

export const placeOf = ({ locationId, lotNo, serialNo }: StockLot) => ({
  locationId,
  lotNo: lotNo ?? undefined,
  serialNo: serialNo ?? undefined,
});

/** Where a line most likely means, given where its item lies. An issue is left open, to go first expiry first. */
export function likelyPlace(type: MoveType, line: DraftLine, lots: readonly StockLot[], firstLocationId?: string) {
  const [lot] = lotsNamedBy(line, lots);
  if (type === 'issue') return { locationId: line.locationId, lotNo: line.lotNo };
  const locationId = line.locationId ?? (lot ?? lots[0])?.locationId ?? firstLocationId;
  const suggestsLot = type !== 'receipt' && !lot?.serialNo;
  return { locationId, lotNo: line.lotNo ?? ((suggestsLot && lot?.lotNo) || undefined) };
}

/** Whether a scan says enough to add a line without asking anything. */
export function needsNoQuestion(type: MoveType, { tracking }: Item, line: DraftLine): boolean {
  if (type === 'transfer' && !line.toLocationId) return false;
  if (tracking === 'serial') return Boolean(line.serialNo);
  if (type === 'count_adjust') return false;
  return tracking === 'none' || type === 'issue' || Boolean(line.lotNo);
}

export const isSameStock = (a: DraftLine, b: DraftLine): boolean =>
  (['itemId', 'lotNo', 'serialNo', 'locationId', 'toLocationId'] as const).every(
    (key) => (a[key] ?? '') === (b[key] ?? ''),
  );

/** Puts a line on top. The same stock again adds to its line, except that a count or a serial replaces it. */
export function withLine<Line extends DraftLine>(lines: readonly Line[], line: Line): Line[] {
  const agrees = (other: Line, key: 'unitCost' | 'expiry') => !line[key] || line[key] === other[key];
  const same = lines.find(
    (other) => isSameStock(other, line) && (!line.qty || (agrees(other, 'unitCost') && agrees(other, 'expiry'))),
  );
  const adds = same?.qty && line.qty && !line.serialNo && { ...same, qty: decimal(Big(same.qty).plus(line.qty)) };
  const merged = adds ? { ...adds, overrideReason: line.overrideReason ?? adds.overrideReason } : line;
  return [merged, ...lines.filter((other) => other !== same)];
}
