import { msg } from '@erp/domain/core/text';
import { MoneyField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { financeWords } from '../routes';
import { AccountField } from './account-field';
import { amountIn, TermsFields, useLabelWithAmount, useUsualTerms } from './payment-fields';

const move = msg('Chuyển tiền', 'Transfer');

export default function TransferScreen() {
  const form = useCommandForm('payments/transfer', {
    initial: { ...useUsualTerms(), toAccount: 'cash' },
    onDone: useGo().back,
  });
  return (
    <FormScreen form={form} title={financeWords.transfer} action={useLabelWithAmount(move, form.watch('amount'))}>
      <Group padded>
        <MoneyField form={form} name="amount" />
        <AccountField form={form} name="account" direction="out" amount={amountIn(form.watch('amount'))} />
        <AccountField form={form} name="toAccount" direction="in" />
        <TermsFields form={form} />
      </Group>
    </FormScreen>
  );
}
