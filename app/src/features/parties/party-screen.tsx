import { customerFields as fields, partyLabels, type Customer, type PartyKind } from '@erp/domain/parties/entities';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { Loaded } from '../../kit/loaded';
import { PendingWrites } from '../../kit/pending-writes';
import { Screen } from '../../kit/screen';
import { Slot } from '../../kit/screen-at';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Banner } from '../../ui/banner';
import { Group } from '../../ui/group';
import { words } from '../../ui/language';
import { Fact } from '../../ui/row';
import { ContactRows } from './contact-rows';
import { TaxCodeWarning } from './tax-code-warning';
import { archivedParty, days } from './party-kinds';
import { partyRoutes } from './routes';

export default function PartyScreen({ kind, id }: { kind: PartyKind; id: string }) {
  const go = useGo();
  const format = useFormat();
  const { mayCall } = useMember();
  return (
    <Loaded read={useRead(`${kind}s/get`, { id })} title={partyLabels[kind]}>
      {(party: Customer) => (
        <Screen
          title={party.name}
          subtitle={partyLabels[kind]}
          tools={[
            mayCall(`${kind}s/save`) && { label: words.edit, icon: Pencil, ...go.to(partyRoutes[kind].edit({ id })) },
          ]}
        >
          {party.archived && <Banner tone="quiet" label={archivedParty} />}
          <TaxCodeWarning taxCode={party.taxCode} />
          <PendingWrites names={['customers/save', 'orders/submit']} about={id} />
          <Group>
            <Fact label={fields.code.label} value={party.code} />
            <Fact label={fields.address.label} value={party.address} />
            <Fact label={fields.taxCode.label} value={party.taxCode} />
            <Fact
              label={fields.paymentTermsDays.label}
              value={party.paymentTermsDays === undefined ? undefined : days({ count: party.paymentTermsDays })}
            />
            <Fact label={fields.creditLimit.label} value={format.money(party.creditLimit)} />
            <ContactRows contacts={party.contacts} />
          </Group>
          <Slot name={kind} id={id} />
        </Screen>
      )}
    </Loaded>
  );
}
