import type { ApprovalStatus } from '@erp/domain/approvals/entities';
import type { RequestType } from '@erp/domain/requests/fields';
import type { HalfDay, LeaveType } from '@erp/domain/requests/leave';

export interface RequestRow {
  id: string;
  number: string;
  type: RequestType;
  userId: string;
  approvalId: string;
  status: ApprovalStatus;
  from: string;
  to: string;
  note: string | null;
  amount: number | null;
  category: string | null;
  trip: string | null;
  leaveType: LeaveType | null;
  startsAtNoon: boolean;
  endsAtNoon: boolean;
  days: string | null;
  hours: string | null;
  createdAt: string;
}

declare module '../../kernel/db/tables' {
  interface Tables {
    requests: RequestRow;
    leaveHalves: HalfDay & { userId: string; requestId: string };
  }
}
