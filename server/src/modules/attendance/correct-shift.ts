import { LONGEST_SHIFT, shiftLabel } from '@erp/domain/attendance/shifts';
import type { Input } from '@erp/domain/contract';
import { addDays, instantAt, later } from '@erp/domain/core/dates';
import { dateText, instantText } from '@erp/domain/core/format';
import { notFound, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { insertRows, newId } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { notify } from '../notifications/notify';
import { closeIfForgotten } from './close-forgotten';
import { shiftById } from './read-shifts';
import { saveShift, settleReviews, voidShift } from './save-shift';
import { requireReviewer, takeTurn } from './team';

const m = {
  future: msg('Chưa đến giờ này. Hãy nhập giờ đã qua.', 'This time has not come yet. Enter one in the past.'),
  tooLong: msg(
    'Một ca dài tối đa 16 giờ. Hãy kiểm tra giờ ra.',
    'A shift lasts at most 16 hours. Check the clock-out time.',
  ),
  needsEnd: msg('Ca này đã kết thúc. Hãy nhập giờ ra.', 'This shift is over. Enter its clock-out time.'),
  overlaps: msg(
    'Trùng với ca bắt đầu lúc {time}. Hãy sửa ca đó trước.',
    'This overlaps the shift that began on {time}. Correct that one first.',
  ),
  corrected: msg('Ca ngày {date} của bạn đã được điều chỉnh', 'Your shift of {date} was corrected'),
  by: msg('Người điều chỉnh: {name}', 'Corrected by {name}'),
};

type Times = { startedAt: string; endedAt: string | null };

function timesOf({ company: { timeZone }, now }: Ctx, { date, start, end }: Input<'shifts/correct'>): Times {
  const startedAt = instantAt(date, start, timeZone);
  const endedAt = end ? instantAt(end > start ? date : addDays(date, 1), end, timeZone) : null;
  if (startedAt > now) throw refused('in_future', m.future, { field: 'start' });
  if ((endedAt ?? now) > later(startedAt, LONGEST_SHIFT)) throw refused('shift_too_long', m.tooLong, { field: 'end' });
  if (endedAt && endedAt > now) throw refused('in_future', m.future, { field: 'end' });
  return { startedAt, endedAt };
}

async function refuseOverlap(
  ctx: Ctx,
  id: string,
  { userId, date }: Input<'shifts/correct'>,
  { startedAt, endedAt }: Times,
) {
  const itsEnd = sql`case when state = 'open' then 'infinity' else coalesce(date_trunc('minute', ended_at), started_at) end`;
  const other = await ctx.db
    .selectFrom('shifts')
    .select('startedAt')
    .where('userId', '=', userId)
    .where('date', '>=', addDays(date, -1))
    .where('id', '<>', id)
    .where('state', '<>', 'void')
    .where('startedAt', '<', endedAt ?? 'infinity')
    .where(itsEnd, '>', startedAt)
    .executeTakeFirst();
  if (other) throw refused('shift_overlaps', m.overlaps({ time: instantText(other.startedAt, ctx.company.timeZone) }));
}

async function logCorrection(ctx: Ctx, shiftId: string, reason: string, times?: Times) {
  const shift = await shiftById(ctx, shiftId);
  await Promise.all([
    insertRows(ctx.db, 'shiftCorrections', [
      { id: newId(), shiftId, byId: ctx.user.id, at: ctx.now, reason, ...times },
    ]),
    notify(ctx, [shift.userId], 'decision', {
      title: m.corrected({ date: dateText(shift.date) }),
      body: m.by({ name: ctx.user.fullName }),
      refType: 'shift',
      refId: shiftId,
    }),
  ]);
  return shift;
}

export const correctShift: UseCase<'shifts/correct'> = async (ctx, input) => {
  const { id = newId(), userId, reason } = input;
  await requireReviewer(ctx, userId);
  await closeIfForgotten(ctx, userId);
  const before = input.id ? await shiftById(ctx, id) : undefined;
  if (before && before.userId !== userId) throw notFound(shiftLabel);
  if (before && before.state !== 'open' && !input.end) throw refused('needs_end', m.needsEnd, { field: 'end' });

  const times = timesOf(ctx, input);
  await refuseOverlap(ctx, id, input, times);
  await saveShift(ctx, { id, userId, ...times });
  // The right time answers a missing clock-out. It says nothing about a doubtful face or position.
  await settleReviews(ctx, { shiftId: id, doubt: 'forgotten' }, 'accepted', reason);
  return logCorrection(ctx, id, reason, times);
};

export const strikeShift: UseCase<'shifts/void'> = async (ctx, { id, reason }) => {
  const { userId } = await shiftById(ctx, id);
  await requireReviewer(ctx, userId);
  await takeTurn(ctx, userId);
  await voidShift(ctx, id, reason);
  return logCorrection(ctx, id, reason);
};
