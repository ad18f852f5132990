import { msg } from '@erp/domain/core/text';
import type { ApprovalType } from '@erp/domain/identity/roles';
import { route } from '../../kit/routes';

export const approvalsLabel = msg('Phê duyệt', 'Approvals');

export const approvalRoutes = {
  pending: route<{ type?: ApprovalType }>('Approvals', 'approvals'),
  decided: route<{ type?: ApprovalType }>('DecidedApprovals', 'approvals/decided'),
  detail: route<{ id: string }>('Approval', 'approvals/:id'),
};
