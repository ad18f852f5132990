import { alreadyDecided, approvalLabel } from '@erp/domain/approvals/entities';
import { found, notAllowed, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import type { Ctx } from '../../kernel/context';
import type { ApprovalRow } from './tables';

const m = {
  cancelled: msg('Yêu cầu này đã được người gửi hủy.', 'This request has been cancelled by its sender.'),
  notOwn: msg('Chỉ người gửi mới hủy được yêu cầu này.', 'Only the person who sent this can cancel it.'),
};

export function requirePending({ status }: Pick<ApprovalRow, 'status'>): void {
  if (status === 'cancelled') throw refused('already_cancelled', m.cancelled);
  if (status !== 'pending') throw refused('already_decided', alreadyDecided);
}

/** Cancels the caller's pending approval of a record. Call it before locking the record, as a decision does. */
export async function withdrawApproval(ctx: Ctx, refId: string): Promise<void> {
  const latest = ctx.db.selectFrom('approvals').selectAll().where('refId', '=', refId).orderBy('id', 'desc').limit(1);
  const approval = found(await latest.forNoKeyUpdate().executeTakeFirst(), approvalLabel);
  if (approval.requesterId !== ctx.user.id) throw notAllowed(m.notOwn);
  requirePending(approval);
  await ctx.db
    .updateTable('approvals')
    .set({ status: 'cancelled', decidedAt: ctx.now })
    .where('id', '=', approval.id)
    .execute();
}
