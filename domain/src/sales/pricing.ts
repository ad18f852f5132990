import Big from 'big.js';
import { groupBy } from '../core/collections';
import { percentOf, roundMoney, spread, sumMoney } from '../core/numbers';

export interface PolicyTerms {
  percent: string;
  minOrderAmount: number;
  validFrom: string;
  validTo: string;
}

interface Line {
  qty: string;
  unitPrice: number;
  vatRate: string | null;
}

/** Why a policy gives no discount, or undefined when it applies. */
export function policyObstacle(policy: Omit<PolicyTerms, 'percent'>, subtotal: number, today: string) {
  if (today < policy.validFrom) return 'notStarted';
  if (today > policy.validTo) return 'ended';
  return subtotal < policy.minOrderAmount ? 'belowMinimum' : undefined;
}

/** Rounds once for each line, once for the discount and once for each VAT rate. The app and the server both call it. */
export function priceOrder<L extends Line>(orderLines: readonly L[], policy: PolicyTerms | undefined, today: string) {
  const amounts = orderLines.map((line) => roundMoney(Big(line.qty).times(line.unitPrice)));
  const subtotal = sumMoney(amounts);
  const discount = policy && !policyObstacle(policy, subtotal, today) ? percentOf(subtotal, policy.percent) : 0;
  const discounts = spread(discount, amounts);
  const lines = orderLines.map((line, index) => ({
    ...line,
    amount: amounts[index] ?? 0,
    discount: discounts[index] ?? 0,
    vat: 0,
  }));

  for (const [rate, taxed] of groupBy(lines, (line) => Big(line.vatRate ?? 0).toFixed())) {
    const nets = taxed.map((line) => line.amount - line.discount);
    const shares = spread(percentOf(sumMoney(nets), rate), nets);
    taxed.forEach((line, index) => (line.vat = shares[index] ?? 0));
  }

  const total = subtotal - discount;
  const vat = sumMoney(lines.map((line) => line.vat));
  return { lines, subtotal, discount, total, vat, grandTotal: total + vat };
}
