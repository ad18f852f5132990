import * as z from 'zod';
import { writes } from '../core/fields';
import { command, query } from '../core/operation';
import { byId, listInput, note, nothing, pageOf } from '../core/schemas';
import { msg } from '../core/text';
import { failsWith } from '../core/validation';
import { approvalTypes } from '../identity/roles';
import { approval, approvalDetail, approvalFields, approvalLabel } from './entities';

const needsReason = msg('Hãy cho biết lý do từ chối', 'Give a reason for rejecting');
const ofType = listInput.extend({ type: z.enum(approvalTypes).optional() });

export const approvalsContract = {
  'approvals/listPending': query({
    title: msg('Yêu cầu chờ duyệt', 'Pending approvals'),
    access: 'member',
    input: ofType,
    output: pageOf(approval),
  }),
  'approvals/listDecided': query({
    title: msg('Yêu cầu đã xử lý', 'Decided approvals'),
    access: 'member',
    input: ofType,
    output: pageOf(approval),
  }),
  'approvals/count': query({
    title: msg('Số yêu cầu chờ duyệt', 'Approvals waiting'),
    access: 'member',
    input: nothing,
    /** How many the caller may decide, and how many of those are urgent. */
    output: z.object({ count: z.int(), urgent: z.int() }),
  }),
  'approvals/get': query({ title: approvalLabel, access: 'member', input: byId, output: approvalDetail }),
  'approvals/forRecord': query({
    title: msg('Yêu cầu duyệt mới nhất của một bản ghi', 'The latest approval of a record'),
    access: 'member',
    input: byId,
    output: approvalDetail,
  }),
  'approvals/decide': command({
    title: msg('Duyệt hoặc từ chối', 'Approve or reject'),
    access: 'member',
    input: byId
      .extend({ decision: z.enum(['approved', 'rejected']), reason: writes(note, approvalFields.reason).nullish() })
      .refine(({ decision, reason }) => decision === 'approved' || Boolean(reason), failsWith(needsReason, 'reason')),
    output: approval,
  }),
};
