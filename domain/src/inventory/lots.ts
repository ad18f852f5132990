import Big from 'big.js';
import { groupBy } from '../core/collections';
import { addDays } from '../core/dates';
import { sumDecimals } from '../core/numbers';
import { msg, type Text } from '../core/text';

/** A lot is near its expiry for this many days before it. */
export const NEAR_EXPIRY_DAYS = 30;

const m = {
  lot: msg('Lô {lotNo}', 'Lot {lotNo}'),
  serial: msg('Số sê-ri {serialNo}', 'Serial {serialNo}'),
};

export const lotLabel = msg('Lô', 'Lot');
export const expiresOn = msg('HSD {date}', 'Expires {date}');

export interface LotName {
  lotNo?: string | null;
  serialNo?: string | null;
}

export const nameOfLot = ({ lotNo, serialNo }: LotName = {}): Text | undefined =>
  serialNo ? m.serial({ serialNo }) : lotNo ? m.lot({ lotNo }) : undefined;

export const nearExpiryUntil = (today: string): string => addDays(today, NEAR_EXPIRY_DAYS);

interface Lot {
  expiry: string | null;
  qty: string;
}

/** A lot is good through its expiry date. */
export const isExpired = (lot: Pick<Lot, 'expiry'>, today: string): boolean =>
  lot.expiry !== null && lot.expiry < today;

/** The lots that may be issued, first expiry first and undated ones last. */
export const usableLots = <L extends Lot>(lots: readonly L[], today: string): L[] =>
  byFirstExpiry(lots.filter((lot) => !isExpired(lot, today)));

/** Expired lots come last, so that they are reached only when the others fall short. */
export const inIssueOrder = <L extends Lot>(lots: readonly L[], today: string): L[] => [
  ...usableLots(lots, today),
  ...byFirstExpiry(lots.filter((lot) => isExpired(lot, today))),
];

/** An issue stays within one warehouse: the company's first if that can fill it, and else the first that can. */
export function inOneWarehouse<L extends Lot & { warehouseId: string }>(
  lots: readonly L[],
  quantity: Big.BigSource,
  today: string,
  firstWarehouseId = '',
): L[] {
  const byWarehouse = groupBy(byFirstExpiry(lots), (lot) => lot.warehouseId);
  const warehouses = [byWarehouse.get(firstWarehouseId) ?? [], ...byWarehouse.values()];
  return (
    warehouses.find((each) => totalOf(usableLots(each, today)).gte(quantity)) ??
    warehouses.find((each) => each.length) ??
    []
  );
}

export const totalOf = (lots: readonly Pick<Lot, 'qty'>[]): Big => sumDecimals(lots.map((lot) => lot.qty));

export const byFirstExpiry = <L extends Lot>(lots: readonly L[]): L[] =>
  lots.filter((lot) => Big(lot.qty).gt(0)).sort((a, b) => (a.expiry ?? '9999').localeCompare(b.expiry ?? '9999'));

/** On hand, less expired, less what confirmed orders wait for. Backorders make it negative. */
export const availableOf = (lots: readonly Lot[], reserved: Big.BigSource, today: string): Big =>
  sumDecimals(lots.filter((lot) => !isExpired(lot, today)).map((lot) => lot.qty)).minus(reserved);

/** Takes a quantity from the lots in their order, or as much of it as they hold. */
export function takeFrom<L extends Lot>(lots: readonly L[], quantity: Big.BigSource): { lot: L; qty: Big }[] {
  const taken = [];
  let left = Big(quantity);
  for (const lot of lots) {
    if (left.eq(0)) break;
    const qty = left.lt(lot.qty) ? left : Big(lot.qty);
    taken.push({ lot, qty });
    left = left.minus(qty);
  }
  return taken;
}
