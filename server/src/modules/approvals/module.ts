import type { approvalsContract } from '@erp/domain/approvals/contract';
import type { ServerModule } from '../../kernel/handlers';
import { decide } from './decide';
import { getApproval } from './get-approval';
import type { ApprovalKinds } from './kinds';
import { countPending, listDecided, listPending } from './list-approvals';
import { remindApprovers } from './submit';

export const approvals = (kinds: ApprovalKinds): ServerModule<typeof approvalsContract> => ({
  handlers: {
    'approvals/listPending': listPending,
    'approvals/listDecided': listDecided,
    'approvals/count': countPending,
    'approvals/get': getApproval(kinds, 'id'),
    'approvals/forRecord': getApproval(kinds, 'refId'),
    'approvals/decide': decide(kinds),
  },
  jobs: [remindApprovers],
});
