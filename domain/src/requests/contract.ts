import * as z from 'zod';
import { approvalStatus } from '../approvals/entities';
import { command, query } from '../core/operation';
import { byId, date, listInput, pageOf } from '../core/schemas';
import { msg } from '../core/text';
import { request, requestDraft, requestLabel, timeBalance } from './entities';
import { requestTypes } from './fields';

export const requestsContract = {
  'requests/submit': command({
    title: msg('Gửi yêu cầu', 'Send a request'),
    access: 'member',
    input: requestDraft,
    output: request,
    queued: true,
  }),
  'requests/cancel': command({
    title: msg('Hủy yêu cầu', 'Cancel a request'),
    access: 'member',
    input: byId,
    output: request,
  }),
  'requests/list': query({
    title: msg('Yêu cầu của tôi', 'My requests'),
    access: 'member',
    input: listInput.extend({ type: z.enum(requestTypes).optional(), status: approvalStatus.optional() }),
    output: pageOf(request),
  }),
  'requests/get': query({ title: requestLabel, access: 'member', input: byId, output: request }),
  'requests/balance': query({
    title: msg('Phép năm và giờ tăng ca của tôi', 'My leave and overtime'),
    access: 'member',
    input: z.object({ date: date.optional() }),
    output: timeBalance,
  }),
};
