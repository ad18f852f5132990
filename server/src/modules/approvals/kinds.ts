import type { Field } from '@erp/domain/core/fields';
import type { Text } from '@erp/domain/core/text';
import type { ApprovalType } from '@erp/domain/identity/roles';
import type { Ctx } from '../../kernel/context';
import type { ApprovalRow } from './tables';

/** A line of the detail. It is left out when it has no value, or reveals a field that the reader may not see. */
export interface ApprovalFact {
  label: Text | string;
  value: Text | string | null | undefined;
  reveals?: Field[];
  isWarning?: boolean;
}

export interface ApprovalDescription {
  facts: ApprovalFact[];
  consequences?: ApprovalFact[];
  /** What the record's attachments give away. */
  filesReveal?: Field[];
}

export type Decided = ApprovalRow & { status: 'approved' | 'rejected' };

/** The part of an approval that belongs to the module whose record it is about. */
export interface ApprovalKind {
  /** Runs in the decision's transaction, so a refusal undoes the decision. */
  decided(ctx: Ctx, approval: Decided): Promise<void>;
  describe(ctx: Ctx, approval: ApprovalRow): Promise<ApprovalDescription>;
}

export type ApprovalKinds = Record<ApprovalType, ApprovalKind>;
