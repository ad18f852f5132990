import { msg } from '@erp/domain/core/text';
import { opportunityLabel } from '@erp/domain/sales/fields';
import { opportunityDraft, stageLabels, type Opportunity } from '@erp/domain/sales/opportunities';
import { useMember } from '../../../data/use-client';
import { ChoiceField, MoneyField, TextField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { NewOrExisting } from '../../../kit/new-or-existing';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { PartyField } from '../../parties/party-field';
import { OwnerField } from '../owner-fields';
import { salesWords } from '../routes';

const save = msg('Lưu cơ hội', 'Save opportunity');

function OpportunityForm({ opportunity, customerId }: { opportunity?: Opportunity; customerId?: string }) {
  const ownerId = useMember().user.id;
  const form = useCommandForm('opportunities/save', {
    schema: opportunityDraft,
    initial: opportunity ?? { customerId, ownerId, stage: 'lead' },
    onDone: useGo().back,
  });
  return (
    <FormScreen form={form} title={opportunity ? opportunityLabel : salesWords.newOpportunity} action={save}>
      <Group padded>
        <PartyField form={form} name="customerId" kind="customer" />
        <TextField form={form} name="title" />
        <MoneyField form={form} name="value" />
        {!opportunity && <ChoiceField form={form} name="stage" options={stageLabels} />}
        <OwnerField form={form} />
        <TextField form={form} name="note" multiline />
      </Group>
    </FormScreen>
  );
}

export default function OpportunityFormScreen({ id, customerId }: { id?: string; customerId?: string }) {
  return (
    <NewOrExisting name="opportunities/get" id={id}>
      {(opportunity) => <OpportunityForm opportunity={opportunity} customerId={customerId} />}
    </NewOrExisting>
  );
}
