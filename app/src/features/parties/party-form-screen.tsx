import { msg } from '@erp/domain/core/text';
import { customerDraft, partyFields, supplierDraft, type Customer, type PartyKind } from '@erp/domain/parties/entities';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { useMember } from '../../data/use-client';
import { MoneyField, NumberField, TextField, TickField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { NewOrExisting } from '../../kit/new-or-existing';
import { useCommandForm } from '../../kit/use-command-form';
import { useGo } from '../../kit/use-go';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { words } from '../../ui/language';
import { Columns } from '../../ui/layout';
import { archivedParty, partyKinds, phoneLabel } from './party-kinds';
import { partyRoutes } from './routes';
import { TaxCodeWarning } from './tax-code-warning';

/** Anything shorter is still being typed. */
const SHORTEST_TAX_CODE = 10;

const m = {
  automatic: msg('Tự đánh số', 'Automatic'),
  days: msg('ngày', 'days'),
  noLimit: msg('Không giới hạn', 'No limit'),
  contact: msg('Người liên hệ', 'Contact'),
  addContact: msg('Thêm người liên hệ', 'Add contact'),
  contactName: msg('Tên người liên hệ', 'Contact name'),
  role: msg('Chức vụ', 'Position'),
};

function PartyForm({ kind, party }: { kind: PartyKind; party?: Customer }) {
  const go = useGo();
  const { mayWrite } = useMember();
  // A supplier is a customer without a credit limit, so one form serves both.
  const form = useCommandForm(`${kind}s/save` as 'customers/save', {
    schema: kind === 'customer' ? customerDraft : supplierDraft,
    initial: party ?? { paymentTermsDays: 30 },
    summary: (input) => input.name ?? '',
    onDone: ({ result }) => (result && !party ? go.replace(partyRoutes[kind].detail({ id: result.id })) : go.back()),
  });
  const taxCode = form.watch('taxCode') ?? '';
  const contacts = useFieldArray({ control: form.control, name: 'contacts' });

  return (
    <FormScreen form={form} title={party?.name ?? partyKinds[kind].add} action={partyKinds[kind].save}>
      <Group padded>
        <TextField form={form} name="name" autoFocus={!party} autoCapitalize="words" />
        <TextField form={form} name="address" />
        <Columns>
          <TextField form={form} name="code" placeholder={m.automatic} autoCapitalize="characters" />
          <TextField form={form} name="taxCode" />
        </Columns>
        {taxCode.length >= SHORTEST_TAX_CODE && <TaxCodeWarning taxCode={taxCode} />}
        <Columns least={200}>
          <NumberField form={form} name="paymentTermsDays" unit={m.days} />
          {kind === 'customer' && <MoneyField form={form} name="creditLimit" placeholder={m.noLimit} />}
        </Columns>
        {party && <TickField form={form} name="archived" label={archivedParty} />}
      </Group>
      {mayWrite(partyFields[kind].contacts) && (
        <>
          {contacts.fields.map(({ id }, index) => (
            <Group
              key={id}
              padded
              title={m.contact}
              action={{ label: words.remove, onPress: () => contacts.remove(index) }}
            >
              <TextField form={form} name={`contacts.${index}.name`} label={m.contactName} autoCapitalize="words" />
              <Columns>
                <TextField form={form} name={`contacts.${index}.phone`} label={phoneLabel} inputMode="tel" />
                <TextField form={form} name={`contacts.${index}.role`} label={m.role} />
              </Columns>
            </Group>
          ))}
          <Button icon={Plus} label={m.addContact} onPress={() => contacts.append({ name: '' })} />
        </>
      )}
    </FormScreen>
  );
}

export default function PartyFormScreen({ kind, id }: { kind: PartyKind; id?: string }) {
  return (
    <NewOrExisting name={`${kind}s/get`} id={id}>
      {(party) => <PartyForm kind={kind} party={party} />}
    </NewOrExisting>
  );
}
