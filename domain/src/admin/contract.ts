import * as z from 'zod';
import { worksIn } from '../core/access';
import { query } from '../core/operation';
import { recordTypes } from '../core/records';
import { byId, id, instant, listInput, money, name, nothing, pageOf } from '../core/schemas';
import { msg } from '../core/text';
import { approvalTypes } from '../identity/roles';

const auditEntry = z.object({
  id,
  at: instant,
  userId: id,
  userName: name,
  operation: z.string(),
  title: z.string(),
  recordType: z.enum(recordTypes).nullable(),
  recordId: id.nullable(),
  recordName: z.string().nullable(),
  refused: z.boolean(),
  /** What was sent, worded for the reader and without the fields that their role may not see. */
  values: z.array(z.object({ label: z.string(), value: z.string() })),
});

export const auditLabel = msg('Nhật ký thao tác', 'Audit trail');

export const routePreviewInput = z.object({ requesterId: id, type: z.enum(approvalTypes), amount: money.nullish() });
const people = z.array(z.object({ id, fullName: name }));

export const adminContract = {
  'approvals/previewRoute': query({
    title: msg('Ai sẽ nhận một yêu cầu', 'Who would get a request'),
    access: worksIn('admin'),
    input: routePreviewInput,
    output: z.object({ holders: people, passed: people }),
  }),
  'audit/list': query({
    title: auditLabel,
    access: worksIn('admin'),
    input: listInput.extend({ userId: id.optional(), recordId: id.optional() }),
    output: pageOf(auditEntry),
  }),
  'audit/get': query({ title: auditLabel, access: worksIn('admin'), input: byId, output: auditEntry }),
  'company/firstSteps': query({
    title: msg('Những bước đầu tiên', 'First steps'),
    access: worksIn('admin'),
    input: nothing,
    output: z.object({
      details: z.boolean(),
      people: z.boolean(),
      items: z.boolean(),
      stock: z.boolean(),
      customers: z.boolean(),
    }),
  }),
};
