import type { Input } from '@erp/domain/contract';
import { groupBy, indexById } from '@erp/domain/core/collections';
import { moneyText } from '@erp/domain/core/format';
import { sumMoney } from '@erp/domain/core/numbers';
import { found, malformed, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { asDebit } from '@erp/domain/finance/debts';
import { invoiceLabel } from '@erp/domain/finance/fields';
import type { Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { credit } from '../ledger/post-entries';
import { lockDebtsOf, lockInvoice, partyOfInvoice, POSTED, requireFigures, requireStatus } from './locks';
import { postCashFlow } from './post-payment';
import { getInvoice } from './read-invoices';
import { getPayment } from './read-payments';
import { settle, settlementOf, takeCredits } from './settle';

const m = {
  nothingNamed: msg('Hãy chọn hóa đơn, khách hàng hoặc nhà cung cấp', 'Name an invoice, a customer or a supplier'),
  bothNamed: msg('Chỉ gửi một trong hai: invoiceId hoặc allocations', 'Send either invoiceId or allocations'),
  otherParty: msg('Hóa đơn {number} là của đối tác khác.', 'Invoice {number} belongs to another party.'),
  overpays: msg(
    'Hóa đơn {number} chỉ còn {left} chưa thanh toán. Hãy nhập số tiền không lớn hơn.',
    'Invoice {number} has only {left} left to pay. Enter that or less.',
  ),
  paid: msg('Hóa đơn {number} đã được thanh toán đủ.', 'Invoice {number} has been paid in full.'),
  overAllocated: msg(
    'Các hóa đơn đã chọn cộng lại là {total}, nhiều hơn số tiền thanh toán.',
    'The invoices chosen add up to {total}, which is more than the payment.',
  ),
  noCredit: msg(
    'Đối tác này không còn khoản trả trước hay giảm trừ nào.',
    'This party has no deposit or credit note left.',
  ),
};

async function payableParts(ctx: Ctx, partyId: string, allocations: Input<'payments/record'>['allocations'] = []) {
  const byInvoice = groupBy(allocations, (allocation) => allocation.invoiceId);
  const invoices = indexById(
    await ctx.db
      .selectFrom('invoices')
      .selectAll()
      .where('id', '=', anyOf([...byInvoice.keys()]))
      .execute(),
  );
  return [...byInvoice].map(([invoiceId, parts]) => {
    const invoice = found(invoices.get(invoiceId), invoiceLabel);
    const { number } = invoice;
    if (invoice.partyId !== partyId) throw refused('other_party', m.otherParty({ number }));
    requireStatus(invoice, ...POSTED);
    const amount = sumMoney(parts.map((part) => part.amount));
    const left = invoice.amount - invoice.paidAmount;
    if (amount > left)
      throw refused(
        'overpayment',
        left ? m.overpays({ number, left: moneyText(left, ctx.company.currency) }) : m.paid({ number }),
        { field: 'amount' },
      );
    return { invoice, amount };
  });
}

export const recordPayment: UseCase<'payments/record'> = async (ctx, { invoiceId, allocations, ...input }) => {
  if (invoiceId && allocations) throw malformed('allocations', m.bothNamed);
  const partyId = input.partyId ?? (invoiceId && (await partyOfInvoice(ctx, invoiceId)));
  if (!partyId) throw malformed('partyId', m.nothingNamed);
  const kind = await lockDebtsOf(ctx, partyId);
  requireFigures(ctx, kind);

  const parts = await payableParts(ctx, partyId, invoiceId ? [{ invoiceId, amount: input.amount }] : allocations);
  const total = sumMoney(parts.map((part) => part.amount));
  if (total > input.amount)
    throw refused('over_allocated', m.overAllocated({ total: moneyText(total, ctx.company.currency) }), {
      field: 'amount',
    });

  const payment = await postCashFlow(
    ctx,
    input,
    { kind, type: 'payment', partyId },
    credit(kind, asDebit(kind, input.amount), { partyId }),
  );
  await settle(
    ctx,
    parts.map(({ invoice, amount }) => settlementOf(ctx, payment, invoice, amount)),
  );
  return getPayment(ctx, payment);
};

export const payFromCredit: UseCase<'invoices/useCredit'> = async (ctx, { id }) => {
  await lockDebtsOf(ctx, await partyOfInvoice(ctx, id));
  const invoice = await lockInvoice(ctx, id, 'approved', 'partial');
  const credits = await takeCredits(ctx, invoice.partyId, invoice.amount - invoice.paidAmount);
  if (!credits.length) throw refused('no_credit', m.noCredit);
  await settle(
    ctx,
    credits.map(({ source, amount }) => settlementOf(ctx, source, invoice, amount)),
  );
  return getInvoice(ctx, { id });
};
