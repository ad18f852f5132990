import type { approvalsContract } from '@erp/domain/approvals/contract';
import { withMany } from '../../kernel/documents/many-records';
import type { ServerModule } from '../../kernel/handlers';
import { decide } from './decide';
import { getApproval, visibleApprovals } from './get-approval';
import type { ApprovalKinds } from './kinds';
import { countPending, listDecided, listPending } from './list-approvals';
import { remindApprovers } from './submit';

export const approvals = (kinds: ApprovalKinds): ServerModule<typeof approvalsContract> => ({
  handlers: {
    'approvals/listPending': listPending,
    'approvals/listDecided': listDecided,
    'approvals/count': countPending,
    'approvals/get': withMany<'approvals/get'>(getApproval(kinds, 'id'), visibleApprovals),
    'approvals/forRecord': getApproval(kinds, 'refId'),
    'approvals/decide': decide(kinds),
  },
  jobs: [remindApprovers],
});
