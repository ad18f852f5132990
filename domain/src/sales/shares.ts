import Big from 'big.js';
import { decimal, shareOf } from '../core/numbers';

export const shipmentTypes = ['delivery', 'return'] as const;
export type ShipmentType = (typeof shipmentTypes)[number];

/** An order line, with the running sums of what has left and come back. */
export interface ShippedLine {
  qty: string;
  amount: number;
  discount: number;
  vat: number;
  deliveredQty: string;
  deliveredNet: number;
  deliveredVat: number;
  deliveredCost: number;
  returnedQty: string;
  returnedNet: number;
  returnedVat: number;
  returnedCost: number;
}

export interface Share {
  qty: Big;
  net: number;
  vat: number;
  /** Of a return only. A delivery's cost is that of the stock that it takes. */
  cost: number;
}

export const leftOf = (line: ShippedLine, type: ShipmentType): Share =>
  type === 'delivery'
    ? {
        qty: Big(line.qty).minus(line.deliveredQty),
        net: line.amount - line.discount - line.deliveredNet,
        vat: line.vat - line.deliveredVat,
        cost: 0,
      }
    : {
        qty: Big(line.deliveredQty).minus(line.returnedQty),
        net: line.deliveredNet - line.returnedNet,
        vat: line.deliveredVat - line.returnedVat,
        cost: line.deliveredCost - line.returnedCost,
      };

/** Takes a quantity from the lines in turn. Each part is its share of what is left, so the parts add up to the order. */
export function sharesOf<Line extends ShippedLine>(lines: readonly Line[], type: ShipmentType, quantity: Big) {
  return lines.flatMap((line): (Share & { line: Line })[] => {
    const left = leftOf(line, type);
    const qty = quantity.lt(left.qty) ? quantity : left.qty;
    if (qty.eq(0)) return [];
    quantity = quantity.minus(qty);
    const part = (amount: number) => shareOf(amount, qty, left.qty);
    return [{ line, qty, net: part(left.net), vat: part(left.vat), cost: part(left.cost) }];
  });
}

export function addShare(line: ShippedLine, type: ShipmentType, { qty, net, vat, cost }: Share): void {
  const sum = type === 'delivery' ? 'delivered' : 'returned';
  line[`${sum}Qty`] = decimal(qty.plus(line[`${sum}Qty`]));
  line[`${sum}Net`] += net;
  line[`${sum}Vat`] += vat;
  line[`${sum}Cost`] += cost;
}

/** Gives each part its share of a cost, by quantity, with nothing lost to rounding. */
export function withCosts<Part extends { qty: Big.BigSource }>(parts: readonly Part[], cost: number, quantity: Big) {
  return parts.map((part) => {
    const share = shareOf(cost, part.qty, quantity);
    cost -= share;
    quantity = quantity.minus(part.qty);
    return { ...part, cost: share };
  });
}
