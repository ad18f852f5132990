import { msg } from '@erp/domain/core/text';
import { partyFields, type PartyKind } from '@erp/domain/parties/entities';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMember } from '../../data/use-client';
import { ListScreen } from '../../kit/list-screen';
import { useGo } from '../../kit/use-go';
import { Chips } from '../../ui/inputs/choices';
import { joined, words } from '../../ui/language';
import { archivedParty, partyKinds } from './party-kinds';
import { partyRoutes } from './routes';

const views = { active: msg('Đang giao dịch', 'Active'), archived: archivedParty };

export default function PartiesScreen({ kind }: { kind: PartyKind }) {
  const go = useGo();
  const { mayCall, sees } = useMember();
  const [view, setView] = useState<keyof typeof views>('active');
  const { icon, plural, add, empty } = partyKinds[kind];
  const fields = partyFields[kind];
  return (
    <ListScreen
      name={`${kind}s/list`}
      input={{ archived: view === 'archived' || undefined }}
      title={plural}
      action={mayCall(`${kind}s/save`) && { label: add, icon: Plus, ...go.to(partyRoutes[kind].create()) }}
      empty={{ icon, title: empty }}
      filters={<Chips label={words.status} options={views} value={view} onChange={setView} />}
      isFiltered={view !== 'active'}
      pending={kind === 'customer' ? ['customers/save'] : []}
      open={({ id }) => partyRoutes[kind].detail({ id })}
      columns={[
        { as: 'title', label: fields.name.label, sort: 'name', value: (party) => party.name },
        { as: 'detail', label: fields.code.label, sort: 'code', value: (party) => party.code },
        sees(fields.address) && {
          as: 'detail',
          label: fields.address.label,
          width: 2,
          value: (party) => party.address,
        },
        sees(fields.contacts) && {
          as: 'text',
          label: fields.contacts.label,
          width: 1.6,
          value: ({ contacts }) => joined(contacts?.[0]?.name, contacts?.[0]?.phone),
        },
        sees(fields.taxCode) && { as: 'text', label: fields.taxCode.label, value: (party) => party.taxCode },
      ]}
    />
  );
}
