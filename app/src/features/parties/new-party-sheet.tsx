import { customerDraft, partyFields, supplierDraft, type PartyKind } from '@erp/domain/parties/entities';
import { useState } from 'react';
import { useMember } from '../../data/use-client';
import { TextField } from '../../kit/fields';
import { FormSheet } from '../../kit/form-screen';
import { useCommandForm } from '../../kit/use-command-form';
import { HereContext } from '../../kit/use-go';
import { TextBox } from '../../ui/inputs/field';
import { partyKinds, phoneLabel } from './party-kinds';
import { partyRoutes } from './routes';

/** If the server refuses a queued party, Edit opens their own form and not the one under this sheet. */
const asOwnForm = {
  customer: { link: partyRoutes.customer.create() },
  supplier: { link: partyRoutes.supplier.create() },
};

interface Props {
  kind: PartyKind;
  onAdded(id: string): void;
  onClose(): void;
}

function QuickForm({ kind, onAdded, onClose }: Props) {
  const [phone, setPhone] = useState<string | null>(null);
  const form = useCommandForm(`${kind}s/save` as 'customers/save', {
    schema: kind === 'customer' ? customerDraft : supplierDraft,
    prepare: (party) => (phone ? { ...party, contacts: [{ name: party.name ?? '', phone }] } : party),
    summary: (party) => party.name ?? '',
    onDone({ id }) {
      if (id) onAdded(id);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={partyKinds[kind].add} action={partyKinds[kind].save} onClose={onClose}>
      <TextField form={form} name="name" autoCapitalize="words" autoFocus />
      {useMember().mayWrite(partyFields[kind].contacts) && (
        <TextBox label={phoneLabel} inputMode="tel" maxLength={100} value={phone} onChange={setPhone} />
      )}
      <TextField form={form} name="address" />
    </FormSheet>
  );
}

export const NewPartySheet = (props: Props) => (
  <HereContext value={asOwnForm[props.kind]}>
    <QuickForm {...props} />
  </HereContext>
);
