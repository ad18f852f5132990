import type { StaffDebt } from '@erp/domain/finance/payments';
import { useRead } from '../../../data/use-read';
import { MoneyField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { Loaded } from '../../../kit/loaded';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { TermsFields, useLabelWithAmount, useUsualTerms } from '../payments/payment-fields';
import { payOut } from './request-payment';

function PayForm({ debt }: { debt: StaffDebt }) {
  const form = useCommandForm('staffDebts/pay', {
    initial: { ...useUsualTerms(), id: debt.id, amount: debt.unpaid },
    onDone: useGo().back,
  });
  return (
    <FormScreen
      form={form}
      title={payOut}
      subtitle={joined(debt.userName, debt.number)}
      action={useLabelWithAmount(payOut, form.watch('amount'))}
    >
      <Group padded>
        <MoneyField form={form} name="amount" />
        <TermsFields form={form} direction="out" />
      </Group>
    </FormScreen>
  );
}

export default function PayStaffScreen({ id }: { id: string }) {
  return (
    <Loaded read={useRead('staffDebts/get', { id })} title={payOut} width="form">
      {(debt) => <PayForm debt={debt} />}
    </Loaded>
  );
}
