import { match } from 'ts-pattern';
import type { Ctx } from '../../kernel/context';
import type { UseCase } from '../../kernel/handlers';
import type { ApprovalRow } from '../approvals/tables';
import { postingDate } from '../ledger/post-entries';
import { budgetsOfMonth, getBudget } from './read-budgets';
import { describedInvoice } from './read-invoices';

interface Spending {
  category: string | null | undefined;
  date: string;
  expense: number;
}

async function spendingOfBill(ctx: Ctx, id: string): Promise<Spending> {
  const { category, date, amount, vat, requestId } = await describedInvoice(ctx, id);
  const request = requestId
    ? await ctx.db.selectFrom('staffDebts').selectAll().where('id', '=', requestId).executeTakeFirst()
    : undefined;
  const replaced = request ? Math.min(amount, request.amount - request.billed - request.closed) : 0;
  return { category: category ?? request?.category, date: postingDate(ctx, date), expense: amount - vat - replaced };
}

const spendingOf = (ctx: Ctx, { subject, refId: id, amount }: ApprovalRow) =>
  match<typeof subject, Promise<Spending> | undefined>(subject)
    .with('spend', 'expense', async () => {
      const { category } = await ctx.db
        .selectFrom('requests')
        .select('category')
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      return { category, date: ctx.today, expense: amount ?? 0 };
    })
    .with('payable', () => spendingOfBill(ctx, id))
    .with('budget', () =>
      getBudget(ctx, { id }).then(({ category, period }) => ({ category, date: period, expense: 0 })),
    )
    .with('receivable', 'leave', 'overtime', () => undefined)
    .exhaustive();

export const budgetEffect: UseCase<'budgets/effectOf'> = async (ctx, { approvalId }) => {
  const approval = await ctx.db.selectFrom('approvals').selectAll().where('id', '=', approvalId).executeTakeFirst();
  const spending = approval?.status === 'pending' && (await spendingOf(ctx, approval));
  if (!spending) return { effect: null };
  const period = spending.date.slice(0, 7);
  const line =
    (await budgetsOfMonth(ctx, { period })).lines.find(({ category }) => category === spending.category) ?? null;
  const overBy = spending.expense > 0 ? Math.max(spending.expense - (line?.left ?? Infinity), 0) : 0;
  return { effect: { period, line, overBy } };
};
