import Big from 'big.js';
import { decimal } from '../core/numbers';
import type { Component } from './boms';

type Rates = Omit<Component, 'itemId'>;

interface Output {
  goodQty: string;
  scrapQty: string;
}

const toOneDecimal = (part: Big, whole: Big): string | null =>
  whole.eq(0) ? null : decimal(part.times(100).div(whole).round(1, Big.roundHalfUp).plus(0));

/** quantity × qtyPerUnit × (1 + lossPct/100) */
export const needFor = (quantity: string, { qtyPerUnit, lossPct }: Rates): string =>
  decimal(Big(quantity).times(qtyPerUnit).times(Big(lossPct).plus(100)).div(100));

/** Null until something has been made. */
export const scrapPctOf = ({ goodQty, scrapQty }: Output): string | null =>
  toOneDecimal(Big(scrapQty), Big(goodQty).plus(scrapQty));

export const allowedLossOf = (components: readonly Rates[]): string =>
  components.reduce((highest, { lossPct }) => (Big(lossPct).gt(highest) ? lossPct : highest), '0');

/** Compares the unrounded rate. */
export const isOverLoss = ({ goodQty, scrapQty }: Output, allowedPct: string): boolean =>
  Big(scrapQty).times(100).gt(Big(goodQty).plus(scrapQty).times(allowedPct));

/** How much more of a component was used than the good output holds, in percent. */
export function actualLossPct(usedQty: string, goodQty: string, { qtyPerUnit }: Rates): string | null {
  const held = Big(goodQty).times(qtyPerUnit);
  return toOneDecimal(Big(usedQty).minus(held), held);
}
