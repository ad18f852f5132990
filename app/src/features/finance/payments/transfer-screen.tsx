import { msg } from '@erp/domain/core/text';
import { useRead } from '../../../data/use-read';
import { MoneyField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { PickField } from '../../../kit/pick-field';
import { useCommandForm } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { moneyAccountSource } from '../../ledger/sources';
import { financeWords } from '../routes';
import { paymentWords, TermsFields, useLabelWithAmount, useUsualTerms } from './payment-fields';

const move = msg('Chuyển tiền', 'Transfer');

export default function TransferScreen() {
  const { money } = useFormat();
  const form = useCommandForm('payments/transfer', {
    initial: { ...useUsualTerms(), toAccount: 'cash' },
    onDone: useGo().back,
  });
  const accounts = useRead('finance/cash', {}).data?.accounts;
  const balanceOf = (name: 'account' | 'toAccount') =>
    money(accounts?.find(({ key }) => key === form.watch(name))?.balance);
  return (
    <FormScreen form={form} title={financeWords.transfer} action={useLabelWithAmount(move, form.watch('amount'))}>
      <Group padded>
        <PickField
          form={form}
          name="account"
          label={paymentWords.out}
          hint={balanceOf('account')}
          source={moneyAccountSource}
        />
        <PickField
          form={form}
          name="toAccount"
          label={paymentWords.in}
          hint={balanceOf('toAccount')}
          source={moneyAccountSource}
        />
        <MoneyField form={form} name="amount" />
        <TermsFields form={form} />
      </Group>
    </FormScreen>
  );
}
