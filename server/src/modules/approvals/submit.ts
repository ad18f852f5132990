import { typeOfSubject, type Subject } from '@erp/domain/approvals/entities';
import { DAY, later } from '@erp/domain/core/dates';
import { inEachLanguage, translate, type Text } from '@erp/domain/core/text';
import type { Ctx } from '../../kernel/context';
import { insertRows, newId } from '../../kernel/db/rows';
import { enqueue, type Job } from '../../kernel/jobs';
import { askApprovers } from './notices';

export interface Submission {
  subject: Subject;
  refId: string;
  /** Names the record in lists, so it holds nothing that a field rule can hide. */
  title: Text | string;
  amount?: number | null;
  urgent?: boolean;
}

export const remindApprovers: Job<{ id: string }> = {
  name: 'remind approvers',
  run: (ctx, { id }) => askApprovers(ctx, id, true),
};

/** Asks for a decision on a record in the caller's name, and gives the approval's id. */
export async function submitForApproval(
  ctx: Ctx,
  { subject, refId, title, amount = null, urgent = false }: Submission,
): Promise<string> {
  const id = newId();
  const approval = {
    id,
    type: typeOfSubject(subject),
    subject,
    refId,
    title: inEachLanguage((language) => translate(title, language)),
    requesterId: ctx.user.id,
    amount,
    urgent,
    status: 'pending' as const,
    createdAt: ctx.now,
  };
  await Promise.all([
    insertRows(ctx.db, 'approvals', [approval]),
    enqueue(ctx, remindApprovers, { payload: { id }, runAt: later(ctx.now, DAY) }),
  ]);
  await askApprovers(ctx, id);
  return id;
}
