import type { Punch } from '@erp/domain/attendance/punches';
import type { Shift } from '@erp/domain/attendance/shifts';
import type { Site } from '@erp/domain/attendance/sites';

export type PunchRow = Required<Omit<Punch, 'userName' | 'reviewerName' | 'message' | 'photoId'>> & {
  reviewerId: string | null;
};
export type ShiftRow = Omit<Shift, 'inReview'>;

declare module '../../kernel/db/tables' {
  interface Tables {
    workSites: Site;
    attendance: PunchRow;
    shifts: ShiftRow;
    shiftCorrections: {
      id: string;
      shiftId: string;
      byId: string;
      at: string;
      reason: string;
      startedAt: string | null;
      endedAt: string | null;
    };
    faceEnrolments: { userId: string; templates: Buffer[]; consentAt: string; recordedBy: string };
  }
}
