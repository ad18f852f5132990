import { manages, worksIn } from '@erp/domain/core/access';
import { notAllowed, notFound } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { userLabel } from '@erp/domain/identity/entities';
import { sql } from 'kysely';
import type { CompanyCtx, Ctx } from '../../kernel/context';
import { activeStaff, administratorIds } from '../identity/administrators';

const m = {
  own: msg(
    'Bạn không thể tự xem xét hay sửa công của mình. Hãy nhờ người quản lý.',
    'You cannot review or correct your own attendance. Ask your manager.',
  ),
  notYours: msg('Bạn không phụ trách chấm công của người này.', 'This person’s attendance is not yours to manage.'),
};

/** True for the rows of `users` whose punches the caller oversees. It follows `reviewersOf`, with managers of hr besides. */
export function isOverseen(ctx: Ctx) {
  if (ctx.may(manages('hr'))) return sql<boolean>`true`;
  const isReport = sql<boolean>`users.manager_id = ${ctx.user.id}`;
  const isUnmanaged = sql`not exists (select from users manager where manager.id = users.manager_id and manager.active)`;
  const coversUnmanaged = ctx.role.alerts.includes('attendance') || ctx.may(worksIn('admin'));
  return coversUnmanaged ? sql<boolean>`(${isReport} or ${isUnmanaged})` : isReport;
}

/** True for those whom `requireViewer` lets the caller see. */
export const isViewable = (ctx: Ctx) => sql<boolean>`(users.id = ${ctx.user.id} or ${isOverseen(ctx)})`;

export const team = (ctx: Ctx) => ctx.db.selectFrom('users').where(isOverseen(ctx));

/** Someone with no work site cannot punch, and so is never missing. */
export const punchingTeam = (ctx: Ctx) =>
  team(ctx).where('users.active', '=', true).where('users.siteId', 'is not', null);

export const mayReview = async (ctx: Ctx, userId: string): Promise<boolean> =>
  userId !== ctx.user.id && (await team(ctx).select('id').where('id', '=', userId).executeTakeFirst()) !== undefined;

export async function requireReviewer(ctx: Ctx, userId: string): Promise<void> {
  if (!(await mayReview(ctx, userId))) throw notAllowed(userId === ctx.user.id ? m.own : m.notYours);
}

/** Refuses unless the caller is that person or oversees them, and says whether they may review and correct. */
export async function requireViewer(ctx: Ctx, userId: string, what = userLabel): Promise<boolean> {
  const isReviewer = await mayReview(ctx, userId);
  if (!isReviewer && userId !== ctx.user.id) throw notFound(what);
  return isReviewer;
}

/** The person's manager, else those who hold the attendance alert, else the administrators. Never the person. */
export async function reviewersOf(ctx: CompanyCtx, userId: string): Promise<string[]> {
  const others = activeStaff(ctx).select('users.id').where('users.id', '<>', userId);
  const tiers = await Promise.all([
    others.where('users.id', '=', ctx.db.selectFrom('users').select('managerId').where('id', '=', userId)).execute(),
    others.where(sql<boolean>`'attendance' = any(roles.alerts)`).execute(),
  ]);
  const nearest = tiers.find((people) => people.length)?.map(({ id }) => id);
  return nearest ?? (await administratorIds(ctx)).filter((id) => id !== userId);
}

/** Whatever changes a person's shifts or face data takes turns. There may be no row to lock. */
export async function takeTurn(ctx: CompanyCtx, userId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`attendance ${userId}`}, 0))`.execute(ctx.db);
}
