import Big from 'big.js';

export const MAX_MONEY = 1e15;
export const MAX_QUANTITY = 1e12;
export const DECIMAL_PLACES = 6;

/** Divides straight to a whole number, so that a quotient is rounded once and not twice. */
const Whole = Big();
Whole.DP = 0;
Whole.RM = Big.roundHalfUp;

export const roundMoney = (amount: Big): number => Number(amount.toFixed(0, Big.roundHalfUp)) || 0;

/** half-up(amount × part ÷ whole) */
export const shareOf = (amount: number, part: Big.BigSource, whole: Big.BigSource): number =>
  roundMoney(new Whole(amount).times(part).div(whole));

export const percentOf = (amount: number, percent: Big.BigSource): number => shareOf(amount, percent, 100);

/** The wire form of an exact decimal: no exponent and no trailing zeros. */
export const decimal = (value: Big.BigSource): string => Big(value).round(DECIMAL_PLACES, Big.roundHalfUp).toFixed();

/** Adds as bigint: a running total of large debits and credits may pass 2^53 on its way to a small result. */
export const sumMoney = (amounts: readonly number[]): number =>
  Number(amounts.reduce((total, amount) => total + BigInt(amount), BigInt(0)));

export const sumDecimals = (values: readonly Big.BigSource[]): Big =>
  values.reduce<Big>((total, value) => total.plus(value), Big(0));

/** Splits a whole amount in proportion to the weights, by largest remainder, so that the parts add up to it. */
export function spread(amount: number, weights: readonly number[]): number[] {
  const total = BigInt(sumMoney(weights));
  if (!total) return weights.map(() => 0);
  const parts = weights.map((weight, index) => {
    const exact = BigInt(amount) * BigInt(weight);
    return { index, amount: Number(exact / total), remainder: exact % total };
  });
  const leftOver = amount - sumMoney(parts.map((part) => part.amount));
  const byRemainder = [...parts].sort((a, b) => Number(b.remainder - a.remainder) || a.index - b.index);
  for (const part of byRemainder.slice(0, leftOver)) part.amount += 1;
  return parts.map((part) => part.amount);
}
