import { monthOf } from '@erp/domain/core/dates';
import { found } from '@erp/domain/core/refusal';
import { budgetLabel } from '@erp/domain/finance/fields';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { totalsOf } from '../ledger/totals';

const spent = sql<number>`(
  select coalesce(sum(debit - credit), 0)::bigint from ledger_totals
  where span = 'month' and start = (select to_date(budgets.period, 'YYYY-MM')) and account = 'opex' and category = budgets.category)`;

function budgetsOf(ctx: Ctx) {
  ctx.dependsOn('journalLines');
  return ctx.db
    .selectFrom('budgets')
    .innerJoin('expenseCategories', 'expenseCategories.code', 'budgets.category')
    .selectAll('budgets')
    .select(['expenseCategories.name as categoryName', spent.as('spent'), sql<number>`amount - ${spent}`.as('left')]);
}

export const listBudgets: UseCase<'budgets/list'> = (ctx, { period, category, ...page }) => {
  const budgets = budgetsOf(ctx)
    .where((eb) => eb.and({ period, category }))
    .where(foldsToWords(['category', 'name', 'period'], page.search));
  return pageOfRows(budgets, page, { by: ['period', 'budgets.id'], descending: true });
};

export const getBudget = async (ctx: Ctx, { id }: { id: string }) =>
  found(await budgetsOf(ctx).where('budgets.id', '=', id).executeTakeFirst(), budgetLabel);

export const budgetsOfMonth: UseCase<'budgets/ofMonth'> = async (ctx, { period }) => {
  const [categories, budgets, totals] = await Promise.all([
    ctx.db.selectFrom('expenseCategories').select(['code', 'name', 'archived']).orderBy('id').execute(),
    ctx.db.selectFrom('budgets').selectAll().where('period', '=', period).where('replaced', '=', false).execute(),
    totalsOf(ctx, monthOf(period)),
  ]);
  const lines = categories.flatMap(({ code: category, name, archived }) => {
    const [approved, pending] = ['approved', 'pending'].map((status) =>
      budgets.find((budget) => budget.category === category && budget.status === status),
    );
    const spent = totals.net({ account: 'opex', category });
    if (archived && !approved && !pending && !spent) return [];
    const ids = { budgetId: approved?.id ?? null, pendingId: pending?.id ?? null };
    return {
      category,
      categoryName: name,
      ...ids,
      amount: approved?.amount ?? null,
      spent,
      left: approved ? approved.amount - spent : null,
    };
  });
  return { lines };
};
