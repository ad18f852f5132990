import type { Output } from '@erp/domain/contract';
import { useRead } from '../../../data/use-read';
import { MoneyField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { Loaded } from '../../../kit/loaded';
import { useCommandForm } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { financeWords } from '../routes';
import { TermsFields, useLabelWithAmount, useUsualTerms } from './payment-fields';

function RefundForm({ partyId, debt }: { partyId: string; debt: Output<'finance/debt'> }) {
  const { money } = useFormat();
  const form = useCommandForm('payments/refund', {
    initial: { ...useUsualTerms(), partyId, amount: debt.credits },
    onDone: useGo().back,
  });
  return (
    <FormScreen
      form={form}
      title={financeWords.refund}
      action={useLabelWithAmount(financeWords.refund, form.watch('amount'))}
    >
      <Group padded>
        <MoneyField form={form} name="amount" hint={joined(financeWords.credits, money(debt.credits))} />
        <TermsFields form={form} direction={debt.kind === 'receivable' ? 'out' : 'in'} />
      </Group>
    </FormScreen>
  );
}

export default function RefundScreen({ partyId }: { partyId: string }) {
  return (
    <Loaded read={useRead('finance/debt', { partyId })} title={financeWords.refund} width="form">
      {(debt) => <RefundForm partyId={partyId} debt={debt} />}
    </Loaded>
  );
}
