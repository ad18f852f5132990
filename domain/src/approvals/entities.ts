import * as z from 'zod';
import { keysOf } from '../core/collections';
import { defineFields, reveals, type Field } from '../core/fields';
import { id, instant, money, name } from '../core/schemas';
import { msg } from '../core/text';
import { storedFile } from '../files/entities';
import { budgetFields } from '../finance/fields';
import { approvalTypes, type ApprovalType } from '../identity/roles';
import { fieldsBehind } from '../ledger/figures';
import { requestFields, requestLabels } from '../requests/fields';

export const approvalLabel = msg('Yêu cầu duyệt', 'Approval');
export const alreadyDecided = msg('Yêu cầu này đã được xử lý', 'Already decided');

export const approvalStatusLabels = {
  pending: msg('Chờ duyệt', 'Pending'),
  approved: msg('Đã duyệt', 'Approved'),
  rejected: msg('Bị từ chối', 'Rejected'),
  cancelled: msg('Đã hủy', 'Cancelled'),
};
export type ApprovalStatus = keyof typeof approvalStatusLabels;
export const approvalStatus = z.enum(keysOf(approvalStatusLabels));

export const approvalFields = defineFields('Approval', approvalLabel, {
  reason: msg('Lý do', 'Reason'),
});

/** What is being approved. It is the type, except that the two kinds of invoice reveal different fields. */
export const subjectLabels = {
  ...requestLabels,
  receivable: msg('Hóa đơn bán ra', 'Sales invoice'),
  payable: msg('Hóa đơn mua vào', 'Supplier’s bill'),
  budget: msg('Ngân sách', 'Budget'),
};
export type Subject = keyof typeof subjectLabels;

export const typeOfSubject = (subject: Subject): ApprovalType =>
  subject === 'receivable' || subject === 'payable' ? 'invoice' : subject;

export const recordTypeOf = (type: ApprovalType) => (type === 'invoice' || type === 'budget' ? type : 'request');

const amountFields: Record<Subject, Field[]> = {
  leave: [],
  overtime: [],
  expense: [requestFields.expense.amount],
  spend: [requestFields.spend.amount],
  receivable: fieldsBehind.receivable,
  payable: fieldsBehind.payable,
  budget: [budgetFields.amount],
};

export const revealedByAmount = (subject: Subject): Field[] => amountFields[subject];

const person = z.object({ id, fullName: name });
const reason = reveals(z.string().nullable(), approvalFields.reason);

function approvalWith<Shape extends z.ZodRawShape>(more: Shape) {
  const of = (subject: Subject) =>
    z.object({
      id,
      type: z.enum(approvalTypes),
      subject: z.literal(subject),
      refId: id,
      title: z.string(),
      requesterId: id,
      requesterName: name,
      amount: reveals(money.nullable(), ...revealedByAmount(subject)),
      urgent: z.boolean(),
      status: approvalStatus,
      /** Who decided it. */
      approverId: id.nullable(),
      approverName: name.nullable(),
      reason,
      decidedAt: instant.nullable(),
      createdAt: instant,
      /** Who has it now. While it is pending, empty means that nobody is eligible. */
      routedTo: z.array(person),
      /** It went past someone whose limit is too low. */
      escalated: z.boolean(),
      canDecide: z.boolean(),
      ...more,
    });
  const [first, ...rest] = keysOf(subjectLabels);
  return z.discriminatedUnion('subject', [of(first), ...rest.map(of)]);
}

export const approval = approvalWith({});
export type Approval = z.infer<typeof approval>;

const fact = z.object({ label: z.string(), value: z.string(), isWarning: z.boolean() });

export const approvalDetail = approvalWith({
  facts: z.array(fact),
  /** What approving it would lead to. */
  consequences: z.array(fact),
  attachments: z.array(storedFile),
  /** Of its record, so earlier rounds are there too. `pending` is a submission. */
  history: z.array(z.object({ status: approvalStatus, at: instant, byName: name, reason })),
});
export type ApprovalDetail = z.infer<typeof approvalDetail>;
