import { positiveMoney } from '@erp/domain/core/schemas';
import { msg, type Text } from '@erp/domain/core/text';
import type { PaymentRow, PaymentTerms } from '@erp/domain/finance/payments';
import { DateField, TextField } from '../../../kit/fields';
import { PickField } from '../../../kit/pick-field';
import type { Form } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import type { Status } from '../../../ui/badge';
import { joined, words, type Label } from '../../../ui/language';
import { ledgerWords } from '../../ledger/routes';
import { moneyAccountSource } from '../../ledger/sources';
import { useLockHint } from '../../ledger/use-lock-hint';

export const paymentWords = {
  in: msg('Vào tài khoản', 'Into account'),
  out: msg('Từ tài khoản', 'From account'),
  unused: msg('Chưa dùng', 'Unused'),
};

export const paymentStatusOf = ({ reversedOn, unused }: PaymentRow): Status | false =>
  reversedOn
    ? { tone: 'quiet', label: ledgerWords.reversed }
    : Boolean(unused) && { tone: 'accent', label: paymentWords.unused };

export const useUsualTerms = () => ({ account: 'bank', date: useFormat().today });

/** A button that moves money says how much. */
export function useLabelWithAmount(label: Text, typed: number | undefined): Label {
  return joined(label, useFormat().money(positiveMoney.safeParse(typed).data));
}

/** The account, date and note that every payment has. Without an `accountLabel` no money moves. */
export function TermsFields<Values extends Omit<PaymentTerms, 'account'>>({
  accountLabel,
  ...props
}: {
  form: Form<Values>;
  accountLabel?: Label;
}) {
  const form = props.form as unknown as Form<PaymentTerms>;
  return (
    <>
      {accountLabel !== undefined && (
        <PickField form={form} name="account" label={accountLabel} source={moneyAccountSource} />
      )}
      <DateField form={form} name="date" label={words.date} hint={useLockHint(form.watch('date'))} />
      <TextField form={form} name="note" />
    </>
  );
}
