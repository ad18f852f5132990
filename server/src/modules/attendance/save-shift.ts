import { workedMinutes } from '@erp/domain/attendance/shifts';
import { dateIn } from '@erp/domain/core/dates';
import type { Ctx } from '../../kernel/context';
import { upsertRows } from '../../kernel/db/rows';
import { isInReview } from './read-punches';
import type { PunchRow, ShiftRow } from './tables';

/** Writes a shift with these times, and the day, state and length that follow from them. */
export async function saveShift(
  ctx: Ctx,
  shift: Pick<ShiftRow, 'id' | 'userId' | 'startedAt' | 'endedAt'>,
): Promise<void> {
  const { startedAt, endedAt } = shift;
  const { timeZone } = ctx.company;
  const worked = workedMinutes(startedAt, endedAt ?? startedAt, timeZone);
  await upsertRows(ctx.dbAbout([shift.userId]), 'shifts', [
    { ...shift, ...worked, date: dateIn(startedAt, timeZone), state: endedAt ? 'closed' : 'open' },
  ]);
}

export const settleReviews = (
  ctx: Ctx,
  which: Partial<PunchRow>,
  result: 'accepted' | 'rejected',
  note: string | null,
) =>
  ctx.db
    .updateTable('attendance')
    .set({ result, reviewerId: ctx.user.id, reviewNote: note })
    .where((eb) => eb.and(which))
    .where(isInReview)
    .execute();

/** Its punches in review are rejected with it, since nothing is left to review them for. */
export async function voidShift(ctx: Ctx, shiftId: string, note: string | null): Promise<void> {
  await Promise.all([
    ctx.db
      .updateTable('shifts')
      .set({ state: 'void', minutes: 0, nightMinutes: 0 })
      .where('id', '=', shiftId)
      .execute(),
    settleReviews(ctx, { shiftId }, 'rejected', note),
  ]);
}
