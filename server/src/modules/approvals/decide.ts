import { approvalLabel } from '@erp/domain/approvals/entities';
import type { Route } from '@erp/domain/approvals/routing';
import { found, notAllowed } from '@erp/domain/core/refusal';
import { msg, type Text } from '@erp/domain/core/text';
import type { Ctx } from '../../kernel/context';
import type { UseCase } from '../../kernel/handlers';
import type { ApprovalKinds } from './kinds';
import { tellRequester } from './notices';
import { isAmong, loadRouter, maySee, namedApprovals, presented } from './routes';
import type { ApprovalRow } from './tables';
import { requirePending } from './withdraw';

const m = {
  own: msg('Bạn không thể tự duyệt yêu cầu của mình.', 'You cannot decide your own request.'),
  overLimit: msg(
    'Yêu cầu này vượt hạn mức duyệt của bạn và đã được chuyển cho {names}.',
    'This is over your approval limit, and has gone to {names}.',
  ),
  notYours: msg('Yêu cầu này không thuộc quyền duyệt của bạn.', 'This request is not yours to decide.'),
};

function whyNot(ctx: Ctx, { requesterId }: ApprovalRow, { passed, holders }: Route): Text {
  if (requesterId === ctx.user.id) return m.own;
  return isAmong(passed, ctx)
    ? m.overLimit({ names: holders.map((person) => person.fullName).join(', ') })
    : m.notYours;
}

export const decide =
  (kinds: ApprovalKinds): UseCase<'approvals/decide'> =>
  async (ctx, { id, decision, reason }) => {
    const [row, router] = await Promise.all([
      namedApprovals(ctx).where('approvals.id', '=', id).forNoKeyUpdate('approvals').executeTakeFirst(),
      loadRouter(ctx),
    ]);
    const approval = found(row, approvalLabel);
    const route = router(approval);
    if (maySee(ctx, approval, route)) requirePending(approval);
    if (!isAmong(route.deciders, ctx)) throw notAllowed(whyNot(ctx, approval, route));

    const outcome = { status: decision, approverId: ctx.user.id, reason: reason || null, decidedAt: ctx.now };
    const decided = { ...approval, ...outcome, approverName: ctx.user.fullName };
    await ctx.db.updateTable('approvals').set(outcome).where('id', '=', id).execute();
    await kinds[approval.type].decided(ctx, decided);
    await tellRequester(ctx, decided);
    return presented(ctx, decided, route);
  };
