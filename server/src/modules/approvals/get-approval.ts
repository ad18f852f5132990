import { approvalLabel, type ApprovalDetail } from '@erp/domain/approvals/entities';
import { notFound } from '@erp/domain/core/refusal';
import { translate } from '@erp/domain/core/text';
import type { Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import { filesOf } from '../files/attach';
import type { ApprovalFact, ApprovalKinds } from './kinds';
import { loadRouter, maySee, namedApprovals, presented, type NamedApproval } from './routes';

/** An approval by its own id, or the latest of the record with that id. */
type By = 'id' | 'refId';

/** Undefined when there is none, or the caller may not see it. */
export async function visibleApproval(ctx: Ctx, by: By, id: string) {
  const [approval, router] = await Promise.all([
    namedApprovals(ctx).where(`approvals.${by}`, '=', id).orderBy('approvals.id', 'desc').limit(1).executeTakeFirst(),
    loadRouter(ctx),
  ]);
  return approval && maySee(ctx, approval, router(approval)) ? { approval, route: router(approval) } : undefined;
}

/** The same for many, as lists show them. */
export async function visibleApprovals(ctx: Ctx, ids: string[], by: By = 'id') {
  const [rounds, router] = await Promise.all([
    namedApprovals(ctx).where(`approvals.${by}`, '=', anyOf(ids)).orderBy('approvals.id').execute(),
    loadRouter(ctx),
  ]);
  const latest = new Map(rounds.map((round) => [round[by], round]));
  return [...latest.values()]
    .filter((approval) => maySee(ctx, approval, router(approval)))
    .map((approval) => presented(ctx, approval, router(approval)));
}

function stepsOf(round: NamedApproval): ApprovalDetail['history'] {
  const { status, reason, decidedAt, requesterName } = round;
  const sent = { status: 'pending' as const, at: round.createdAt, byName: requesterName, reason: null };
  return decidedAt ? [sent, { status, at: decidedAt, byName: round.approverName ?? requesterName, reason }] : [sent];
}

const shownFacts = ({ sees, language }: Ctx, facts: ApprovalFact[] = []) =>
  facts.flatMap(({ label, value, reveals = [], isWarning = false }) =>
    value && reveals.every(sees)
      ? { label: translate(label, language), value: translate(value, language), isWarning }
      : [],
  );

export const getApproval =
  (kinds: ApprovalKinds, by: By) =>
  async (ctx: Ctx, { id }: { id: string }): Promise<ApprovalDetail> => {
    const visible = await visibleApproval(ctx, by, id);
    if (!visible) throw notFound(approvalLabel);
    const { approval, route } = visible;
    const [description, files, rounds] = await Promise.all([
      kinds[approval.type].describe(ctx, approval),
      filesOf(ctx, approval.refId),
      namedApprovals(ctx).where('refId', '=', approval.refId).orderBy('approvals.id').execute(),
    ]);
    return {
      ...presented(ctx, approval, route),
      facts: shownFacts(ctx, description.facts),
      consequences: shownFacts(ctx, description.consequences),
      attachments: (description.filesReveal ?? []).every(ctx.sees) ? files : [],
      history: rounds.flatMap(stepsOf),
    };
  };
