import type { ApprovalStatus } from '@erp/domain/approvals/entities';
import { moneyText, monthText } from '@erp/domain/core/format';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { budgetWords } from '@erp/domain/finance/budgets';
import { budgetFields } from '@erp/domain/finance/fields';
import { categoryLabel } from '@erp/domain/ledger/categories';
import { standardName } from '@erp/domain/setup/standard-names';
import type { Ctx } from '../../kernel/context';
import { insertRows, newId } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import type { ApprovalKind } from '../approvals/kinds';
import { submitForApproval } from '../approvals/submit';
import { withdrawApproval } from '../approvals/withdraw';
import { requireCategory } from '../ledger/categories';
import { getBudget } from './read-budgets';

const m = {
  title: msg('{category} · {month}', '{category} · {month}'),
  waiting: msg(
    'Khoản mục này đã có ngân sách chờ duyệt cho tháng đó. Hãy chờ kết quả hoặc rút lại.',
    'A budget for this category and month is waiting for approval. Wait for it, or withdraw it.',
  ),
  replaces: msg('Thay cho ngân sách hiện tại', 'Replaces the current budget of'),
};

const setStatus = (ctx: Ctx, id: string, status: ApprovalStatus) =>
  ctx.db.updateTable('budgets').set({ status }).where('id', '=', id).execute();

export const submitBudget: UseCase<'budgets/submit'> = async (ctx, draft) => {
  const { name } = await requireCategory(ctx, draft.category);
  const id = newId();
  const title = m.title({ category: standardName(name), month: monthText(draft.period) });
  const approvalId = await submitForApproval(ctx, { subject: 'budget', refId: id, title, amount: draft.amount });
  ctx.db.refuseViolations({ budgets_one_a_month: () => refused('budget_pending', m.waiting, { field: 'category' }) });
  await insertRows(ctx.db, 'budgets', [
    { ...draft, id, status: 'pending', approvalId, userId: ctx.user.id, createdAt: ctx.now },
  ]);
  return getBudget(ctx, { id });
};

export const withdrawBudget: UseCase<'budgets/withdraw'> = async (ctx, { id }) => {
  await withdrawApproval(ctx, id);
  await setStatus(ctx, id, 'cancelled');
  return getBudget(ctx, { id });
};

const inForce = (ctx: Ctx, { category, period }: { category: string; period: string }) =>
  ctx.db
    .selectFrom('budgets')
    .select(['id', 'amount'])
    .where((eb) => eb.and({ category, period, status: 'approved', replaced: false }))
    .executeTakeFirst();

export const budgetApproval: ApprovalKind = {
  async decided(ctx, { refId: id, status }) {
    const earlier = status === 'approved' && (await inForce(ctx, await getBudget(ctx, { id })));
    if (earlier) await ctx.db.updateTable('budgets').set({ replaced: true }).where('id', '=', earlier.id).execute();
    await setStatus(ctx, id, status);
  },

  async describe(ctx, { refId: id }) {
    const budget = await getBudget(ctx, { id });
    const earlier = budget.status === 'pending' ? await inForce(ctx, budget) : undefined;
    return {
      facts: [
        { label: categoryLabel, value: standardName(budget.categoryName) },
        { label: budgetWords.month, value: monthText(budget.period) },
        {
          label: m.replaces,
          value: earlier && moneyText(earlier.amount, ctx.company.currency),
          reveals: [budgetFields.amount],
        },
        { label: budgetFields.note.label, value: budget.note, reveals: [budgetFields.note] },
      ],
    };
  },
};
