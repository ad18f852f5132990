import type { ApprovalStatus, Subject } from '@erp/domain/approvals/entities';
import type { Text } from '@erp/domain/core/text';
import type { ApprovalType } from '@erp/domain/identity/roles';

export interface ApprovalRow {
  id: string;
  type: ApprovalType;
  subject: Subject;
  refId: string;
  title: Text;
  requesterId: string;
  amount: number | null;
  urgent: boolean;
  status: ApprovalStatus;
  approverId: string | null;
  reason: string | null;
  /** Null exactly while it is pending. */
  decidedAt: string | null;
  createdAt: string;
}

declare module '../../kernel/db/tables' {
  interface Tables {
    approvals: ApprovalRow;
  }
}
