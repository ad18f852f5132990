import { punchMessage, resultOf } from '@erp/domain/attendance/punches';
import { msg } from '@erp/domain/core/text';
import type { CompanyCtx } from '../../kernel/context';
import { insertRows } from '../../kernel/db/rows';
import { notify } from '../notifications/notify';
import { punchById } from './read-punches';
import type { PunchRow } from './tables';
import { reviewersOf } from './team';

const toReview = msg('Cần xem xét chấm công của {name}', 'Review a punch by {name}');

type NewPunch = Pick<PunchRow, 'id' | 'userId' | 'shiftId' | 'kind' | 'at' | 'method' | 'doubt'> & Partial<PunchRow>;

/** Stores a punch and, if it is in doubt, asks for a review. */
export async function recordPunch(ctx: CompanyCtx, made: NewPunch) {
  await insertRows(ctx.dbAbout([made.userId]), 'attendance', [{ ...made, result: resultOf(made.doubt) }]);
  const punch = await punchById(ctx, made.id);
  if (punch.result === 'review') {
    await notify(ctx, await reviewersOf(ctx, punch.userId), 'attendance', {
      title: toReview({ name: punch.userName }),
      body: punchMessage(punch),
      refType: 'attendance',
      refId: punch.id,
    });
  }
  return punch;
}
