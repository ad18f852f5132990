import Big from 'big.js';
import * as z from 'zod';
import { reveals, writes } from '../core/fields';
import { date, figure, id, money, name, percent } from '../core/schemas';
import { policyFields as fields } from './fields';
import { policyObstacle, type PolicyTerms } from './pricing';

export const discountPolicy = z.object({
  id,
  name,
  percent: reveals(figure, fields.percent),
  minOrderAmount: money,
  validFrom: date,
  validTo: date,
  archived: z.boolean(),
});
export type DiscountPolicy = z.infer<typeof discountPolicy>;

export const policyDraft = z.object({
  name: writes(name, fields.name),
  percent: writes(percent, fields.percent),
  minOrderAmount: writes(money, fields.minOrderAmount),
  validFrom: writes(date, fields.validFrom),
  validTo: writes(date, fields.validTo),
  archived: z.boolean().optional(),
});

/** Of the policies that apply, the one that takes most off. */
export const bestPolicy = <Policy extends PolicyTerms>(
  policies: readonly Policy[],
  subtotal: number,
  today: string,
): Policy | undefined =>
  policies
    .filter((policy) => !policyObstacle(policy, subtotal, today))
    .sort((a, b) => Big(b.percent).cmp(a.percent))[0];
