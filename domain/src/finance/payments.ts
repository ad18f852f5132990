import { match } from 'ts-pattern';
import * as z from 'zod';
import { reveals, writes } from '../core/fields';
import { code, date, id, MAX_LINES, name, note, positiveMoney } from '../core/schemas';
import { msg, type Text } from '../core/text';
import { figureOf, type FigureKind } from '../ledger/figures';
import { paymentFields } from './fields';

/** An `advance` is a bill paid by a member of staff, out of the money given to them for its spend request. */
export const paymentType = z.enum(['payment', 'refund', 'creditNote', 'advance']);
export const paymentKind = z.enum(['receivable', 'payable', 'staff', 'transfer']);
export const direction = z.enum(['in', 'out']);

function anyPayment<Shape extends z.ZodRawShape>(moreOf: (amount: ReturnType<typeof figureOf>) => Shape) {
  const of = <Kind extends z.infer<typeof paymentKind>>(kind: Kind, ...behind: FigureKind[]) => {
    const amount = figureOf('paid', ...behind);
    return z.object({
      id,
      number: code,
      type: paymentType,
      direction: direction.nullable(),
      partyId: id.nullable(),
      /** Of the customer, the supplier or the member of staff. */
      partyName: name.nullable(),
      requestId: id.nullable(),
      orderId: id.nullable(),
      account: code.nullable(),
      accountName: name.nullable(),
      toAccountName: name.nullable(),
      amount,
      /** What is left of it as a deposit or credit. */
      unused: amount,
      date,
      note: reveals(z.string().nullable(), paymentFields.note),
      reversedOn: z.iso.date().nullable(),
      ...moreOf(amount),
      kind: z.literal(kind),
    });
  };
  return z.discriminatedUnion('kind', [
    of('receivable', 'receivable'),
    of('payable', 'payable'),
    of('staff', 'staff'),
    of('transfer'),
  ]);
}

export const paymentRow = anyPayment(() => ({}));
export type PaymentRow = z.infer<typeof paymentRow>;

export const payment = anyPayment((amount) => ({
  vat: amount,
  userId: id,
  userName: name,
  /** False once reversed, and for what a return or an invoice made. */
  reversible: z.boolean(),
  reversalReason: z.string().nullable(),
  /** The first of `allocations`. */
  invoiceId: id.nullable(),
  allocations: z.array(z.object({ invoiceId: id, number: code, amount })),
}));

export const paymentTitle = (named: Pick<PaymentRow, 'kind' | 'type'>): Text =>
  match(named)
    .with({ type: 'creditNote' }, () => msg('Giảm trừ công nợ', 'Credit note'))
    .with({ type: 'refund' }, () => msg('Hoàn tiền', 'Refund'))
    .with({ type: 'advance' }, () => msg('Trả bằng tiền tạm ứng', 'Paid from an advance'))
    .with({ kind: 'receivable' }, () => msg('Thu tiền khách hàng', 'Payment received'))
    .with({ kind: 'payable' }, () => msg('Trả nhà cung cấp', 'Payment to supplier'))
    .with({ kind: 'staff' }, () => msg('Chi cho nhân viên', 'Payment to staff'))
    .with({ kind: 'transfer' }, () => msg('Chuyển tiền nội bộ', 'Transfer'))
    .exhaustive();

export const paymentAmount = writes(positiveMoney, paymentFields.amount);

export const paymentTerms = z.object({
  amount: paymentAmount,
  /** The key of a cash or bank account. By default, `bank`. */
  account: code.optional(),
  date: date.optional(),
  note: writes(note, paymentFields.note).optional(),
});
export type PaymentTerms = z.infer<typeof paymentTerms>;

/** Names one invoice, or else a party and any of its invoices. What the allocations leave is a deposit. */
export const paymentInput = paymentTerms.extend({
  invoiceId: id.optional(),
  partyId: id.optional(),
  allocations: z
    .array(z.object({ invoiceId: id, amount: paymentAmount }))
    .max(MAX_LINES)
    .optional(),
});

const owed = figureOf('staff', 'payable', 'paid');

export const staffDebtLabel = msg('Đề nghị đã duyệt', 'Approved request');

export const staffDebt = z.object({
  /** The request's. */
  id,
  type: z.enum(['spend', 'expense']),
  number: code,
  userId: id,
  userName: name,
  category: code,
  categoryName: name,
  date,
  amount: figureOf('staff'),
  paid: figureOf('staff', 'paid'),
  billed: figureOf('staff', 'payable'),
  closed: owed,
  unpaid: owed,
});
export type StaffDebt = z.infer<typeof staffDebt>;
