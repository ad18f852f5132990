import {
  approvalFields,
  approvalStatusLabels,
  recordTypeOf,
  revealedByAmount,
  subjectLabels,
} from '@erp/domain/approvals/entities';
import { moneyText } from '@erp/domain/core/format';
import { msg, type Text } from '@erp/domain/core/text';
import type { CompanyCtx, Ctx } from '../../kernel/context';
import { administratorIds } from '../identity/administrators';
import { notify } from '../notifications/notify';
import { loadRouter, namedApprovals } from './routes';
import type { ApprovalRow } from './tables';

const m = {
  asks: msg('{subject} của {name}', '{subject} from {name}'),
  urgent: msg('Khẩn: {title}', 'Urgent: {title}'),
  reminder: msg('Vẫn chờ duyệt: {title}', 'Still waiting: {title}'),
  open: msg('Mở để duyệt hoặc từ chối.', 'Open it to approve or reject.'),
  stuck: msg('Chưa có người duyệt: {title}', 'No approver: {title}'),
  mendRoles: msg(
    'Không ai đủ quyền duyệt yêu cầu này. Hãy cấp quyền duyệt hoặc nâng hạn mức cho một vai trò.',
    'Nobody may approve this. Give a role this kind of approval, or a higher limit.',
  ),
  outcome: msg('{status}: {subject}', '{status}: {subject}'),
  decidedBy: msg('Người xử lý: {name}', 'Decided by {name}'),
  both: msg('{first} · {second}', '{first} · {second}'),
};

/** Tells those who have a pending approval or, when nobody is eligible, the administrators. */
export async function askApprovers(ctx: CompanyCtx, id: string, isReminder = false): Promise<void> {
  const [approval, router] = await Promise.all([
    namedApprovals(ctx).where('approvals.id', '=', id).executeTakeFirstOrThrow(),
    loadRouter(ctx),
  ]);
  if (approval.status !== 'pending') return;

  const { subject, amount } = approval;
  const { holders } = router(approval);
  const asks = m.asks({ subject: subjectLabels[subject], name: approval.requesterName });
  const about = (title: Text) => ({
    title: approval.urgent ? m.urgent({ title }) : title,
    urgent: approval.urgent,
    refType: 'approval' as const,
    refId: id,
  });
  if (!holders.length)
    return notify(ctx, await administratorIds(ctx), 'approval', {
      ...about(m.stuck({ title: asks })),
      body: m.mendRoles,
    });

  const text =
    amount === null
      ? approval.title
      : m.both({ first: approval.title, second: moneyText(amount, ctx.company.currency) });
  await notify(
    ctx,
    holders.map((holder) => holder.id),
    'approval',
    {
      ...about(isReminder ? m.reminder({ title: asks }) : asks),
      body: m.open,
      detail: { text, reveals: revealedByAmount(subject) },
    },
  );
}

export function tellRequester(ctx: Ctx, { type, subject, refId, title, status, reason, requesterId }: ApprovalRow) {
  const decidedBy = m.decidedBy({ name: ctx.user.fullName });
  return notify(ctx, [requesterId], 'decision', {
    title: m.outcome({ status: approvalStatusLabels[status], subject: subjectLabels[subject] }),
    body: decidedBy,
    detail: { text: m.both({ first: title, second: reason ?? decidedBy }), reveals: [approvalFields.reason] },
    refType: recordTypeOf(type),
    refId,
  });
}
