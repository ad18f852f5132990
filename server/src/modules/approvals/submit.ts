import { typeOfSubject, type Subject } from '@erp/domain/approvals/entities';
import { DAY, later } from '@erp/domain/core/dates';
import { refused } from '@erp/domain/core/refusal';
import { inEachLanguage, msg, translate, type Text } from '@erp/domain/core/text';
import type { Ctx } from '../../kernel/context';
import { insertRows, newId } from '../../kernel/db/rows';
import { enqueue, type Job } from '../../kernel/jobs';
import { askApprovers } from './notices';

const otherRecord = msg(
  'Một bản ghi khác đã có id này. Hãy dùng id khác.',
  'Another record has this id. Use a different one.',
);

export const idTaken = () => refused('duplicate', otherRecord, { field: 'id' });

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
  const [namesake] = await Promise.all([
    ctx.db
      .selectFrom('approvals')
      .select('id')
      .where('refId', '=', refId)
      .where('type', '<>', approval.type)
      .executeTakeFirst(),
    insertRows(ctx.db, 'approvals', [approval]),
    enqueue(ctx, remindApprovers, { payload: { id }, runAt: later(ctx.now, DAY) }),
  ]);
  // Callers may choose a record's id, and taking another record's would open that one's history and files to them.
  if (namesake) throw idTaken();
  await askApprovers(ctx, id);
  return id;
}
