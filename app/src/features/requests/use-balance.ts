import { monthOf } from '@erp/domain/core/dates';
import { date as dateSchema } from '@erp/domain/core/schemas';
import type { Used } from '@erp/domain/requests/entities';
import Big from 'big.js';
import { useRead } from '../../data/use-read';
import { useFormat } from '../../kit/use-format';

/** For the month of a date as it is typed, or else this month, whose answer is the one that is there offline. */
export function useBalance(typed?: string) {
  const { today } = useFormat();
  const { from } = monthOf(dateSchema.safeParse(typed).data ?? today);
  return useRead('requests/balance', from === monthOf(today).from ? {} : { date: from }).data;
}

export const takenOf = ({ approved, pending }: Used) => Big(approved).plus(pending);
export const leftOf = (used: Used) => Big(used.allowed).minus(takenOf(used));
