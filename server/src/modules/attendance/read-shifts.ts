import { shiftLabel } from '@erp/domain/attendance/shifts';
import { groupBy } from '@erp/domain/core/collections';
import { addDays } from '@erp/domain/core/dates';
import { found } from '@erp/domain/core/refusal';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { isRunning } from './close-forgotten';
import { isInReview, punches, withMessage } from './read-punches';
import { ownSite } from './sites';
import { isViewable, punchingTeam, requireViewer } from './team';

export const hasPunchInReview = sql<boolean>`shifts.id in (select shift_id from attendance where ${isInReview})`;

export const shifts = (ctx: Ctx) =>
  ctx.db.selectFrom('shifts').selectAll('shifts').select(hasPunchInReview.as('inReview'));

/** A shift that is running, or began today and is finished. */
export const isOfToday = (ctx: Ctx) =>
  sql<boolean>`shifts.date >= ${addDays(ctx.today, -1)} and (${isRunning(ctx)} or shifts.date = ${ctx.today} and shifts.state = 'closed')`;

const namedShifts = (ctx: Ctx) => shifts(ctx).innerJoin('users', 'users.id', 'userId').select('fullName as userName');

export const shiftById = async (ctx: Ctx, id: string) =>
  found(await namedShifts(ctx).where('shifts.id', '=', id).executeTakeFirst(), shiftLabel);

const correctionsOf = (ctx: Ctx) =>
  ctx.db
    .selectFrom('shiftCorrections')
    .innerJoin('users', 'users.id', 'byId')
    .select(['shiftId', 'at', 'reason', 'startedAt', 'endedAt', 'fullName as byName'])
    .orderBy('shiftCorrections.id');

export async function shiftsWithCorrections(ctx: Ctx, ids: string[]) {
  const [viewable, allCorrections] = await Promise.all([
    namedShifts(ctx).where('shifts.id', '=', anyOf(ids)).where(isViewable(ctx)).execute(),
    correctionsOf(ctx).where('shiftId', '=', anyOf(ids)).execute(),
  ]);
  const corrections = groupBy(allCorrections, (correction) => correction.shiftId);
  return viewable.map((shift) => ({ ...shift, corrections: corrections.get(shift.id) ?? [] }));
}

export const getShift: UseCase<'shifts/get'> = async (ctx, { id }) => {
  const shift = await shiftById(ctx, id);
  const [canCorrect, made, corrections] = await Promise.all([
    requireViewer(ctx, shift.userId, shiftLabel),
    punches(ctx).where('shiftId', '=', id).orderBy('kind').execute(),
    correctionsOf(ctx).where('shiftId', '=', id).execute(),
  ]);
  return { ...shift, canCorrect, corrections, punches: made.map((punch) => withMessage(ctx, punch)) };
};

export const getToday: UseCase<'attendance/today'> = async (ctx) => {
  // Everyone's Home follows this while everyone else clocks in.
  ctx.dependsOnlyOn(['shifts', 'attendance'], [ctx.user.id]);
  const [site, enrolment, today, teamMember] = await Promise.all([
    ownSite(ctx),
    ctx.db.selectFrom('faceEnrolments').select('userId').where('userId', '=', ctx.user.id).executeTakeFirst(),
    shifts(ctx).where('userId', '=', ctx.user.id).where(isOfToday(ctx)).orderBy('startedAt').execute(),
    punchingTeam(ctx).select('id').where('id', '<>', ctx.user.id).limit(1).executeTakeFirst(),
  ]);
  return {
    site: site ?? null,
    isEnrolled: enrolment !== undefined,
    nextKind: today.some((shift) => shift.state === 'open') ? 'out' : 'in',
    shifts: today,
    hasTeam: teamMember !== undefined,
  };
};
