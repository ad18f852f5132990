import { positiveMoney } from '@erp/domain/core/schemas';
import { msg, type Text } from '@erp/domain/core/text';
import type { PaymentRow, PaymentTerms } from '@erp/domain/finance/payments';
import { DateField, TextField } from '../../../kit/fields';
import type { Form } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import type { Status } from '../../../ui/badge';
import { joined, words, type Label } from '../../../ui/language';
import { ledgerWords } from '../../ledger/routes';
import { useLockHint } from '../../ledger/use-lock-hint';
import { AccountField, accountLabels, type Direction } from './account-field';

export const paymentWords = {
  ...accountLabels,
  unused: msg('Chưa dùng', 'Unused'),
};

export const paymentStatusOf = ({ reversedOn, unused }: PaymentRow): Status | false =>
  reversedOn
    ? { tone: 'quiet', label: ledgerWords.reversed }
    : Boolean(unused) && { tone: 'accent', label: paymentWords.unused };

export const useUsualTerms = () => ({ account: 'bank', date: useFormat().today });

export const amountIn = (typed: number | undefined) => positiveMoney.safeParse(typed).data;

/** A button that moves money says how much. */
export function useLabelWithAmount(label: Text, typed: number | undefined): Label {
  return joined(label, useFormat().money(amountIn(typed)));
}

/** The account, date and note that every payment has. Without a `direction` no money moves. */
export function TermsFields<Values extends Omit<PaymentTerms, 'account'>>({
  direction,
  ...props
}: {
  form: Form<Values>;
  direction?: Direction;
}) {
  const form = props.form as unknown as Form<PaymentTerms & { amount?: number }>;
  return (
    <>
      {direction && (
        <AccountField form={form} name="account" direction={direction} amount={amountIn(form.watch('amount'))} />
      )}
      <DateField form={form} name="date" label={words.date} hint={useLockHint(form.watch('date'))} />
      <TextField form={form} name="note" />
    </>
  );
}
