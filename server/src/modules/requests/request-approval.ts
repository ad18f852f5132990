import { dayKindLabels, dayKindOf } from '@erp/domain/calendar/work-calendar';
import { dateText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { requestFields } from '@erp/domain/requests/fields';
import { datesText, leaveTypeLabels } from '@erp/domain/requests/leave';
import { match } from 'ts-pattern';
import type { Ctx } from '../../kernel/context';
import type { ApprovalDescription, ApprovalKind } from '../approvals/kinds';
import { calendarOf } from '../calendar/work-calendar';
import { leaveConsequences, overtimeConsequences } from './consequences';
import { settleRequest } from './settle-request';
import type { RequestRow } from './tables';

const m = {
  number: msg('Số', 'Number'),
  afternoonOnly: msg('Chỉ nghỉ buổi chiều', 'Afternoon only'),
  morningOnly: msg('Chỉ nghỉ buổi sáng', 'Morning only'),
  dayKind: msg('Loại ngày', 'Kind of day'),
  dates: msg('Thời gian', 'Dates'),
};

function describeByType(ctx: Ctx, request: RequestRow): Promise<ApprovalDescription> {
  const { from, to, leaveType } = request;
  const isPending = request.status === 'pending';
  return match(request.type)
    .with('leave', async () => ({
      facts: [
        { label: requestFields.leave.leaveType.label, value: leaveType && leaveTypeLabels[leaveType] },
        { label: m.afternoonOnly, value: request.startsAtNoon ? dateText(from) : null },
        { label: m.morningOnly, value: request.endsAtNoon ? dateText(to) : null },
      ],
      consequences: isPending ? await leaveConsequences(ctx, request) : [],
    }))
    .with('overtime', async () => ({
      facts: [{ label: m.dayKind, value: dayKindLabels[dayKindOf(await calendarOf(ctx), from)] }],
      consequences: isPending ? await overtimeConsequences(ctx, request) : [],
    }))
    .with('expense', 'spend', async (type) => ({
      facts: [{ label: m.dates, value: type === 'expense' ? datesText(request) : null }],
      filesReveal: [requestFields[type].amount],
    }))
    .exhaustive();
}

export const requestApproval: ApprovalKind = {
  decided: settleRequest,
  async describe(ctx, { refId }) {
    const request = await ctx.db.selectFrom('requests').selectAll().where('id', '=', refId).executeTakeFirstOrThrow();
    const { note, photoIds } = requestFields[request.type];
    const { facts, consequences, filesReveal = [] } = await describeByType(ctx, request);
    return {
      facts: [
        { label: m.number, value: request.number },
        ...facts,
        { label: note.label, value: request.note, reveals: [note] },
      ],
      consequences,
      filesReveal: [photoIds, ...filesReveal],
    };
  },
};
