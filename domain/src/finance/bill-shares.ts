import Big from 'big.js';
import { shareOf, sumDecimals, sumMoney } from '../core/numbers';

interface Covered {
  qty: string;
  /** What that quantity stands at in the books. */
  value: number;
  amount?: number;
}

/**
 * Gives each receipt line its part of a bill's net amount. Lines with no amount of their own share what the others
 * leave, by value or, if they were received at none, by quantity. A negative `rest` means that they ask for too much.
 */
export function shareBill<Line extends Covered>(net: number, covered: readonly Line[]) {
  const sharing = covered.filter((line) => line.amount === undefined);
  const hasValues = sharing.some((line) => line.value > 0);
  const weightOf = (line: Line) => Big(hasValues ? Math.max(line.value, 0) : line.qty);
  let rest = net - sumMoney(covered.map((line) => line.amount ?? 0));
  let weightLeft = sumDecimals(sharing.map(weightOf));

  const lines = covered.map((line) => {
    if (line.amount !== undefined) return { ...line, amount: line.amount };
    const amount = rest > 0 && weightLeft.gt(0) ? shareOf(rest, weightOf(line), weightLeft) : 0;
    rest -= amount;
    weightLeft = weightLeft.minus(weightOf(line));
    return { ...line, amount };
  });
  return { lines, rest };
}
