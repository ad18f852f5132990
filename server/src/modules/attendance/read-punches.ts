import { punchLabel, punchMessage, type Punch } from '@erp/domain/attendance/punches';
import { found } from '@erp/domain/core/refusal';
import { sql } from 'kysely';
import type { CompanyCtx, Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { holdsWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { isOverseen, requireViewer } from './team';

/** Written out, since a prepared statement uses a partial index only for a value that it can see. */
export const isInReview = sql<boolean>`attendance.result = 'review'`;

const withPeople = (ctx: CompanyCtx) =>
  ctx.db.selectFrom('attendance').innerJoin('users', 'users.id', 'attendance.userId');

export const punches = (ctx: CompanyCtx, from = withPeople(ctx)) =>
  from
    .leftJoin('users as reviewer', 'reviewer.id', 'attendance.reviewerId')
    .selectAll('attendance')
    .select([
      'users.fullName as userName',
      'reviewer.fullName as reviewerName',
      sql<string | null>`(select files.id from files where files.ref_id = attendance.id)`.as('photoId'),
    ]);

export const awaitingReview = (ctx: Ctx) =>
  withPeople(ctx).where(isInReview).where(isOverseen(ctx)).where('userId', '<>', ctx.user.id);

export const withMessage = (ctx: Ctx, punch: Omit<Punch, 'message'>): Punch => ({
  ...punch,
  message: punchMessage(punch)[ctx.language],
});

export const punchById = async (ctx: CompanyCtx, id: string) =>
  found(await punches(ctx).where('attendance.id', '=', id).executeTakeFirst(), punchLabel);

export const getPunch: UseCase<'attendance/get'> = async (ctx, { id }) => {
  const punch = await punchById(ctx, id);
  const isReviewer = await requireViewer(ctx, punch.userId, punchLabel);
  return { ...withMessage(ctx, punch), canReview: isReviewer && punch.result === 'review' };
};

export const listPunches: UseCase<'attendance/list'> = async (ctx, { userId = ctx.user.id, ...input }) => {
  const [page] = await Promise.all([
    pageOfRows(punches(ctx).where('userId', '=', userId), input, { by: ['at', 'attendance.id'], descending: true }),
    requireViewer(ctx, userId),
  ]);
  return { ...page, rows: page.rows.map((punch) => withMessage(ctx, punch)) };
};

export const listReviews: UseCase<'attendance/listReviews'> = async (ctx, input) => {
  const waiting = punches(ctx, awaitingReview(ctx)).where(holdsWords('users.searchText', input.search));
  const page = await pageOfRows(waiting, input, { by: ['at', 'attendance.id'] });
  return { ...page, rows: page.rows.map((punch) => withMessage(ctx, punch)) };
};
