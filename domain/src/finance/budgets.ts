import * as z from 'zod';
import { approvalStatus } from '../approvals/entities';
import { reveals, writes } from '../core/fields';
import { balance, code, id, instant, money, name, note } from '../core/schemas';
import { msg } from '../core/text';
import { failsWith } from '../core/validation';
import { fieldsBehind, figureOf } from '../ledger/figures';
import { budgetFields } from './fields';

export const budgetWords = {
  month: msg('Tháng', 'Month'),
  spent: msg('Đã chi', 'Spent'),
  left: msg('Còn lại', 'Left'),
};

export const month = z
  .string()
  .refine(
    (value) => /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/.test(value),
    failsWith(msg('Hãy nhập tháng theo dạng YYYY-MM', 'Enter a month as YYYY-MM')),
  );

export const budgetDraft = z.object({
  category: code,
  period: month,
  amount: writes(money, budgetFields.amount),
  note: writes(note, budgetFields.note).optional(),
});

const leftReveals = [budgetFields.amount, ...fieldsBehind.opex];

export const budget = z.object({
  id,
  category: code,
  categoryName: name,
  period: month,
  amount: reveals(money, budgetFields.amount),
  spent: figureOf('opex'),
  left: reveals(balance, ...leftReveals),
  status: approvalStatus,
  /** A later budget for the same category and month has been approved. */
  replaced: z.boolean(),
  note: reveals(z.string().nullable(), budgetFields.note),
  approvalId: id,
  userId: id,
  createdAt: instant,
});
export type Budget = z.infer<typeof budget>;

/** A category's month. `amount` and `left` are null while it has no approved budget. */
export const budgetLine = z.object({
  category: code,
  categoryName: name,
  budgetId: id.nullable(),
  pendingId: id.nullable(),
  amount: reveals(money.nullable(), budgetFields.amount),
  spent: figureOf('opex'),
  left: reveals(balance.nullable(), ...leftReveals),
});
export type BudgetLine = z.infer<typeof budgetLine>;

export const budgetEffect = z.object({
  period: month,
  line: budgetLine.nullable(),
  overBy: reveals(balance, ...leftReveals),
});
