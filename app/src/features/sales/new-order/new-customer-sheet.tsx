import { msg } from '@erp/domain/core/text';
import { customerDraft, customerFields } from '@erp/domain/parties/entities';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { TextField } from '../../../kit/fields';
import { FormSheet } from '../../../kit/form-screen';
import { useCommandForm } from '../../../kit/use-command-form';
import { HereContext } from '../../../kit/use-go';
import { TextBox } from '../../../ui/inputs/field';
import { partyKinds } from '../../parties/party-kinds';
import { partyRoutes } from '../../parties/routes';

const phoneLabel = msg('Điện thoại', 'Phone');

/** If the server refuses the customer later, Edit opens their own form and not a blank order. */
const asCustomerForm = { link: partyRoutes.customer.create() };

interface Props {
  onAdded(id: string): void;
  onClose(): void;
}

function QuickForm({ onAdded, onClose }: Props) {
  const [phone, setPhone] = useState<string | null>(null);
  const form = useCommandForm('customers/save', {
    schema: customerDraft,
    prepare: (customer) => (phone ? { ...customer, contacts: [{ name: customer.name ?? '', phone }] } : customer),
    summary: (customer) => customer.name ?? '',
    onDone({ id }) {
      if (id) onAdded(id);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={partyKinds.customer.add} action={partyKinds.customer.save} onClose={onClose}>
      <TextField form={form} name="name" autoCapitalize="words" autoFocus />
      {useMember().mayWrite(customerFields.contacts) && (
        <TextBox label={phoneLabel} inputMode="tel" maxLength={100} value={phone} onChange={setPhone} />
      )}
      <TextField form={form} name="address" />
    </FormSheet>
  );
}

export const NewCustomerSheet = (props: Props) => (
  <HereContext value={asCustomerForm}>
    <QuickForm {...props} />
  </HereContext>
);
