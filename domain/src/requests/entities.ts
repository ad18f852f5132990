import Big from 'big.js';
import * as z from 'zod';
import { approvalStatus } from '../approvals/entities';
import { keysOf } from '../core/collections';
import { daysBetween } from '../core/dates';
import { reveals, writes } from '../core/fields';
import {
  code,
  date,
  figure,
  id,
  instant,
  name,
  note,
  positiveMoney,
  positiveQuantity,
  runsForward,
} from '../core/schemas';
import { msg } from '../core/text';
import { failsWith } from '../core/validation';
import { fileIds } from '../files/entities';
import { requestFields, type RequestType } from './fields';
import { leaveTypeLabels, MAX_LEAVE_DAYS } from './leave';

const m = {
  tooLong: msg('Mỗi đơn nghỉ tối đa một năm', 'One request covers at most a year'),
  tooManyHours: msg('Một ngày chỉ có 24 giờ', 'A day has only 24 hours'),
};

export const requestLabel = msg('Yêu cầu', 'Request');

const { leave, overtime, expense, spend } = requestFields;
const leaveType = z.enum(keysOf(leaveTypeLabels));

const draftOf = <Type extends RequestType>(type: Type) =>
  z.object({
    type: z.literal(type),
    urgent: z.boolean().optional(),
    note: writes(note, requestFields[type].note).nullish(),
    photoIds: writes(fileIds, requestFields[type].photoIds).optional(),
  });

export const requestDrafts = {
  leave: draftOf('leave')
    .extend({
      from: writes(date, leave.from),
      to: writes(date, leave.to),
      leaveType: writes(leaveType, leave.leaveType),
      startsAtNoon: z.boolean().optional(),
      endsAtNoon: z.boolean().optional(),
    })
    .check(runsForward)
    .refine(({ from, to }) => daysBetween(from, to) < MAX_LEAVE_DAYS, failsWith(m.tooLong, 'to')),
  overtime: draftOf('overtime').extend({
    date: writes(date, overtime.date),
    hours: writes(
      positiveQuantity.refine((hours) => Big(hours).lte(24), failsWith(m.tooManyHours)),
      overtime.hours,
    ),
  }),
  expense: draftOf('expense')
    .extend({
      amount: writes(positiveMoney, expense.amount),
      trip: writes(name, expense.trip),
      from: date.optional(),
      to: date.optional(),
    })
    .check(runsForward),
  spend: draftOf('spend').extend({
    amount: writes(positiveMoney, spend.amount),
    category: writes(code, spend.category),
  }),
};

export const requestDraft = z.discriminatedUnion('type', [
  requestDrafts.leave,
  requestDrafts.overtime,
  requestDrafts.expense,
  requestDrafts.spend,
]);
export type RequestDraft = z.infer<typeof requestDraft>;

const requestOf = <Type extends RequestType>(type: Type) =>
  z.object({
    type: z.literal(type),
    id,
    number: code,
    title: z.string(),
    userId: id,
    approvalId: id,
    status: approvalStatus,
    urgent: z.boolean(),
    from: date,
    to: date,
    note: reveals(z.string().nullable(), requestFields[type].note),
    photoIds: reveals(z.array(id), requestFields[type].photoIds),
    createdAt: instant,
  });

/** A receipt shows its amount. */
const moneyOf = ({ amount, photoIds }: typeof spend | typeof expense) => ({
  amount: reveals(positiveMoney.nullable(), amount),
  photoIds: reveals(z.array(id), photoIds, amount),
});

export const request = z.discriminatedUnion('type', [
  requestOf('leave').extend({
    leaveType: leaveType.nullable(),
    startsAtNoon: z.boolean(),
    endsAtNoon: z.boolean(),
    days: figure.nullable(),
  }),
  requestOf('overtime').extend({ date, hours: figure.nullable() }),
  requestOf('expense').extend({ ...moneyOf(expense), trip: name.nullable() }),
  requestOf('spend').extend({ ...moneyOf(spend), category: code.nullable() }),
]);
export type Request = z.infer<typeof request>;

const used = z.object({ allowed: figure, approved: figure, pending: figure });
export type Used = z.infer<typeof used>;

/** Days of annual leave in a year, and hours of overtime in a month and its year. */
export const timeBalance = z.object({ annualLeave: used, monthOvertime: used, yearOvertime: used });
export type TimeBalance = z.infer<typeof timeBalance>;
