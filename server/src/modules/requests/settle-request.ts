import type { ApprovalStatus } from '@erp/domain/approvals/entities';
import { found } from '@erp/domain/core/refusal';
import { requestLabel } from '@erp/domain/requests/entities';
import { match, P } from 'ts-pattern';
import type { Ctx } from '../../kernel/context';
import type { UseCase } from '../../kernel/handlers';
import { withdrawApproval } from '../approvals/withdraw';
import { oweToStaff } from '../finance/owe-to-staff';
import { requestById } from './read-requests';

/** Gives a request the status that its approval has taken, with all that follows from it. */
export async function settleRequest(
  ctx: Ctx,
  { refId, status }: { refId: string; status: ApprovalStatus },
): Promise<void> {
  const request = await ctx.db
    .updateTable('requests')
    .set({ status })
    .where('id', '=', refId)
    .returningAll()
    .executeTakeFirst();
  await match(found(request, requestLabel))
    .with({ type: P.union('spend', 'expense'), status: 'approved', amount: P.number }, (owed) => oweToStaff(ctx, owed))
    .with({ type: 'leave', status: P.union('rejected', 'cancelled') }, () =>
      ctx.db.deleteFrom('leaveHalves').where('requestId', '=', refId).execute(),
    )
    .otherwise(() => undefined);
}

export const cancelRequest: UseCase<'requests/cancel'> = async (ctx, { id }) => {
  await withdrawApproval(ctx, id);
  await settleRequest(ctx, { refId: id, status: 'cancelled' });
  return requestById(ctx, id);
};
