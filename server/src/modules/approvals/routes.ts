import type { Approval } from '@erp/domain/approvals/entities';
import { routeOf, type Approver, type Asked, type Route } from '@erp/domain/approvals/routing';
import { manages, worksIn } from '@erp/domain/core/access';
import { unique } from '@erp/domain/core/collections';
import type { ApprovalType } from '@erp/domain/identity/roles';
import { sql } from 'kysely';
import { match } from 'ts-pattern';
import type { CompanyCtx, Ctx } from '../../kernel/context';
import { activeStaff } from '../identity/administrators';
import type { ApprovalRow } from './tables';

export type Router = (asked: Asked) => Route;

/** Routes are never stored: they follow from the roles as they are now. */
export async function loadRouter(ctx: CompanyCtx): Promise<Router> {
  const approvers = await activeStaff(ctx)
    .select(['users.id', 'users.fullName', 'roles.rank', 'roles.approves', 'roles.approvalLimit'])
    .where(sql<boolean>`cardinality(roles.approves) > 0`)
    .orderBy('users.fullName')
    .execute();
  const ids = new Set(approvers.map((person) => person.id));
  const limits = unique(approvers.flatMap((person) => person.approvalLimit ?? []));

  // A long queue has few different routes, so each is worked out once.
  const known = new Map<string, Route>();
  return (asked) => {
    const { type, amount, requesterId, requesterRank, managerId } = asked;
    const limitsPassed = limits.filter((limit) => limit < (amount ?? 0)).length;
    const key = `${type} ${limitsPassed} ${requesterRank} ${managerId} ${ids.has(requesterId) && requesterId}`;
    const route = known.get(key) ?? routeOf(asked, approvers);
    known.set(key, route);
    return route;
  };
}

/** Approvals with what routing needs. */
export const askedApprovals = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('approvals')
    .innerJoin('users as requester', 'requester.id', 'approvals.requesterId')
    .innerJoin('roles', 'roles.id', 'requester.roleId')
    .select(['roles.rank as requesterRank', 'requester.managerId']);

export const namedApprovals = (ctx: CompanyCtx) =>
  askedApprovals(ctx)
    .leftJoin('users as approver', 'approver.id', 'approvals.approverId')
    .selectAll('approvals')
    .select(['requester.fullName as requesterName', 'approver.fullName as approverName']);

export type NamedApproval = ApprovalRow & Asked & Pick<Approval, 'requesterName' | 'approverName'>;

export const isAmong = (people: readonly Approver[], { user }: Ctx) => people.some((person) => person.id === user.id);

/** Managers of finance oversee money, and those of hr time. */
export const oversees = (ctx: Ctx, type: ApprovalType): boolean =>
  ctx.may(
    match(type)
      .with('leave', 'overtime', () => manages('hr'))
      .with('spend', 'expense', 'invoice', 'budget', () => manages('finance'))
      .exhaustive(),
  );

/** Whether it belongs in the caller's queue. Administrators get those that nobody can decide, to mend the roles. */
export const concerns = (ctx: Ctx, { holders, deciders, passed }: Route): boolean =>
  isAmong(deciders, ctx) || isAmong(passed, ctx) || (!holders.length && ctx.may(worksIn('admin')));

export const maySee = (ctx: Ctx, approval: NamedApproval, route: Route): boolean =>
  [approval.requesterId, approval.managerId, approval.approverId].includes(ctx.user.id) ||
  oversees(ctx, approval.type) ||
  concerns(ctx, route);

export function presented(ctx: Ctx, approval: NamedApproval, route: Route): Approval {
  const isPending = approval.status === 'pending';
  return {
    ...approval,
    title: approval.title[ctx.language],
    routedTo: isPending ? route.holders : [],
    escalated: isPending && route.passed.length > 0,
    canDecide: isPending && isAmong(route.deciders, ctx),
  };
}
