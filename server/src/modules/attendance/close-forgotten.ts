import { LONGEST_SHIFT } from '@erp/domain/attendance/shifts';
import { later } from '@erp/domain/core/dates';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { newId } from '../../kernel/db/rows';
import type { Job } from '../../kernel/jobs';
import { recordPunch } from './record-punch';
import { takeTurn } from './team';

const isOpen = sql<boolean>`shifts.state = 'open'`;
const isOverdue = ({ now }: CompanyCtx) => sql<boolean>`shifts.started_at <= ${later(now, -LONGEST_SHIFT)}`;

/** Open and not yet overdue, so that nothing depends on when the job below last ran. */
export const isRunning = (ctx: CompanyCtx) => sql<boolean>`(${isOpen} and not ${isOverdue(ctx)})`;

export const openShiftOf = (ctx: CompanyCtx, userId: string) =>
  ctx.db
    .selectFrom('shifts')
    .select(['id', 'startedAt', isRunning(ctx).as('isRunning')])
    .where('userId', '=', userId)
    .where(isOpen)
    .executeTakeFirst();

/** Takes the person's turn, and closes their shift if it has been open too long. */
export async function closeIfForgotten(ctx: CompanyCtx, userId: string): Promise<void> {
  await takeTurn(ctx, userId);
  await closeOverdueShift(ctx, userId);
}

/** For a caller that has taken the person's turn. */
export async function closeOverdueShift(ctx: CompanyCtx, userId: string): Promise<void> {
  const shift = await ctx
    .dbAbout([userId])
    .updateTable('shifts')
    .set({ state: 'forgotten' })
    .where('userId', '=', userId)
    .where(isOpen)
    .where(isOverdue(ctx))
    .returningAll()
    .executeTakeFirst();
  if (!shift) return;

  const opening = await ctx.db
    .selectFrom('attendance')
    .select('method')
    .where('shiftId', '=', shift.id)
    .executeTakeFirst();
  await recordPunch(ctx, {
    id: newId(),
    userId,
    shiftId: shift.id,
    kind: 'out',
    at: later(shift.startedAt, LONGEST_SHIFT),
    method: opening?.method ?? 'gps',
    doubt: 'forgotten',
  });
}

export const closeForgottenShifts: Job = {
  name: 'close forgotten shifts',
  everyMinutes: 5,
  async run(ctx) {
    const overdue = ctx.db.selectFrom('shifts').select('userId').where(isOpen).where(isOverdue(ctx));
    for (const { userId } of await overdue.orderBy('userId').execute()) await closeIfForgotten(ctx, userId);
  },
};
