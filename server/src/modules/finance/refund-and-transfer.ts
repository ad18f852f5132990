import { moneyText } from '@erp/domain/core/format';
import { sumMoney } from '@erp/domain/core/numbers';
import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { asDebit } from '@erp/domain/finance/debts';
import type { UseCase } from '../../kernel/handlers';
import { requireMoneyAccount } from '../ledger/accounts';
import { credit, debit } from '../ledger/post-entries';
import { lockDebtsOf, requireFigures } from './locks';
import { postCashFlow, postPayment } from './post-payment';
import { getPayment } from './read-payments';
import { settle, takeCredits } from './settle';

const m = {
  overRefund: msg(
    'Tiền trả trước và giảm trừ chỉ còn {left}. Hãy nhập số tiền không lớn hơn.',
    'Deposits and credit notes come to only {left}. Enter that or less.',
  ),
  sameAccount: msg('Hãy chọn hai tài khoản khác nhau.', 'Choose two different accounts.'),
};

export const refund: UseCase<'payments/refund'> = async (ctx, { partyId, ...terms }) => {
  const kind = await lockDebtsOf(ctx, partyId);
  requireFigures(ctx, kind);
  const credits = await takeCredits(ctx, partyId, terms.amount);
  const left = sumMoney(credits.map(({ amount }) => amount));
  if (left < terms.amount)
    throw refused('over_refund', m.overRefund({ left: moneyText(left, ctx.company.currency) }), { field: 'amount' });

  const { id, postedOn: date } = await postCashFlow(
    ctx,
    terms,
    { kind, type: 'refund', partyId },
    debit(kind, asDebit(kind, terms.amount), { partyId }),
  );
  await settle(
    ctx,
    credits.map(({ source, amount }) => ({ paymentId: source.id, refundId: id, amount, date })),
  );
  return getPayment(ctx, { id });
};

export const transfer: UseCase<'payments/transfer'> = async (ctx, input) => {
  const { account, toAccount, amount } = input;
  if (account === toAccount) throw refused('same_account', m.sameAccount, { field: 'toAccount' });
  await Promise.all([requireMoneyAccount(ctx, account), requireMoneyAccount(ctx, toAccount)]);
  const lines = [debit(toAccount, amount), credit(account, amount)];
  return getPayment(ctx, await postPayment(ctx, { ...input, kind: 'transfer', type: 'payment' }, lines));
};
