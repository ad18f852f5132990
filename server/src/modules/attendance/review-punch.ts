import { alreadyDecided } from '@erp/domain/approvals/entities';
import { instantText } from '@erp/domain/core/format';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import type { UseCase } from '../../kernel/handlers';
import { notify } from '../notifications/notify';
import { punchById, withMessage } from './read-punches';
import { settleReviews, voidShift } from './save-shift';
import { requireReviewer, takeTurn } from './team';

const m = {
  rejected: msg('Lượt chấm công {time} bị từ chối', 'Your punch of {time} was rejected'),
  voided: msg(
    'Ca này không được tính. Nếu có nhầm lẫn, hãy báo {name}.',
    'The shift does not count. If that is a mistake, tell {name}.',
  ),
};

export const reviewPunch: UseCase<'attendance/review'> = async (ctx, { id, decision, note }) => {
  const { userId } = await punchById(ctx, id);
  await requireReviewer(ctx, userId);
  await takeTurn(ctx, userId);
  const { result, shiftId, at } = await punchById(ctx, id);
  if (result !== 'review' || !shiftId) throw refused('already_decided', alreadyDecided);

  if (decision === 'accepted') {
    await settleReviews(ctx, { id }, decision, note || null);
  } else {
    await voidShift(ctx, shiftId, note || null);
    await notify(ctx, [userId], 'decision', {
      title: m.rejected({ time: instantText(at, ctx.company.timeZone) }),
      body: m.voided({ name: ctx.user.fullName }),
      refType: 'attendance',
      refId: id,
    });
  }
  return withMessage(ctx, await punchById(ctx, id));
};
