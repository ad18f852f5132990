import { daysText, hoursText } from '@erp/domain/calendar/work-calendar';
import { dateText } from '@erp/domain/core/format';
import { refused } from '@erp/domain/core/refusal';
import { msg, type Text } from '@erp/domain/core/text';
import type { RequestDraft } from '@erp/domain/requests/entities';
import { datesText, halfDaysOf, type HalfDay } from '@erp/domain/requests/leave';
import { standardName } from '@erp/domain/setup/standard-names';
import { match } from 'ts-pattern';
import type { Ctx } from '../../kernel/context';
import { nextNumber } from '../../kernel/db/numbers';
import { insertRows, newId } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { submitForApproval } from '../approvals/submit';
import { calendarOf } from '../calendar/work-calendar';
import { attachFiles } from '../files/attach';
import { requireCategory } from '../ledger/categories';
import { requestById } from './read-requests';
import type { RequestRow } from './tables';

const m = {
  length: msg('{length}, {dates}', '{length}, {dates}'),
  noWorkingTime: msg(
    'Khoảng này không có buổi làm việc nào nên không cần xin nghỉ. Hãy kiểm tra lại ngày.',
    'These dates hold no working time, so they need no leave. Check the dates.',
  ),
  overlaps: msg(
    'Bạn đã có đơn nghỉ trùng những ngày này. Hãy chọn ngày khác hoặc hủy đơn đang chờ.',
    'You already have leave on some of these days. Choose other days, or cancel the pending request.',
  ),
};

interface Particulars {
  title: Text | string;
  columns: Partial<RequestRow>;
  halves?: HalfDay[];
}

const particularsOf = (ctx: Ctx, draft: RequestDraft) =>
  match<RequestDraft, Particulars | Promise<Particulars>>(draft)
    .with({ type: 'spend' }, async ({ amount, category }) => ({
      title: standardName((await requireCategory(ctx, category)).name),
      columns: { amount, category },
    }))
    .with({ type: 'expense' }, ({ amount, trip, to, from = to ?? ctx.today }) => ({
      title: trip,
      columns: { amount, trip, category: 'travel', from, to: to ?? from },
    }))
    .with({ type: 'overtime' }, ({ date, hours }) => ({
      title: m.length({ length: hoursText(hours), dates: dateText(date) }),
      columns: { hours, from: date, to: date },
    }))
    .with({ type: 'leave' }, async ({ from, to, leaveType, startsAtNoon = false, endsAtNoon = false }) => {
      const period = { from, to, startsAtNoon, endsAtNoon };
      const halves = halfDaysOf(await calendarOf(ctx), period);
      if (!halves.length) throw refused('no_working_time', m.noWorkingTime, { field: 'to' });
      const days = String(halves.length / 2);
      return {
        title: m.length({ length: daysText(days), dates: datesText(period) }),
        columns: { ...period, leaveType, days },
        halves,
      };
    })
    .exhaustive();

export const submitRequest: UseCase<'requests/submit'> = async (ctx, draft) => {
  const { type, urgent, photoIds = [] } = draft;
  const [id, userId] = [newId(), ctx.user.id];
  const { title, columns, halves = [] } = await particularsOf(ctx, draft);
  const [number, approvalId] = await Promise.all([
    nextNumber(ctx.db, 'request'),
    submitForApproval(ctx, { subject: type, refId: id, title, amount: columns.amount, urgent }),
    photoIds.length &&
      attachFiles(ctx, { refType: 'request', refId: id }, photoIds, { field: 'photoIds', photosOnly: true }),
  ]);

  const defaults = { from: ctx.today, to: ctx.today, startsAtNoon: false, endsAtNoon: false };
  const common = { id, number, type, userId, approvalId, note: draft.note || null, createdAt: ctx.now };
  await insertRows(ctx.db, 'requests', [{ ...defaults, ...common, ...columns, status: 'pending' }]);
  ctx.db.refuseViolations({ leave_halves_once: () => refused('leave_overlaps', m.overlaps, { field: 'from' }) });
  await insertRows(
    ctx.db,
    'leaveHalves',
    halves.map((half) => ({ ...half, userId, requestId: id })),
  );
  return requestById(ctx, id);
};
