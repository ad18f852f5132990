import { msg } from '@erp/domain/core/text';
import { statementLabels } from '@erp/domain/reports/statements';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import type { Link } from '../../kit/routes';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Fact, Row } from '../../ui/row';
import { financeRoutes, financeWords, payLabels } from '../finance/routes';
import { reportRoutes } from './routes';

const m = {
  title: msg('Công nợ', 'Debt'),
  receivable: msg('Khách còn nợ', 'Owes us'),
  payable: msg('Còn phải trả', 'We owe'),
};

export default function PartyDebt({ id: partyId }: { id: string }) {
  const go = useGo();
  const { money } = useFormat();
  const { mayCall } = useMember();
  const debt = useRead('finance/debt', { partyId }).data;
  if (debt?.unpaid === undefined) return null;
  const { kind, unpaid, overdue, credits } = debt;
  const statement = reportRoutes.statement({ partyId });
  const open = (link: Link) => go.to(go.mayOpen(link) ? link : statement);
  return (
    <Group
      title={m.title}
      action={
        mayCall('payments/record') && { label: payLabels[kind], ...go.to(financeRoutes.newPayment({ kind, partyId })) }
      }
    >
      <Fact
        isStrong
        label={m[kind]}
        value={money(unpaid)}
        {...open(financeRoutes.invoices({ kind, partyId, view: 'unpaid' }))}
      />
      <Fact
        label={financeWords.overdue}
        tone={overdue ? 'bad' : undefined}
        value={money(overdue)}
        {...open(financeRoutes.invoices({ kind, partyId, view: 'overdue' }))}
      />
      <Fact
        label={financeWords.credits}
        value={money(credits || undefined)}
        {...open(financeRoutes.payments({ partyId, view: 'unused' }))}
      />
      <Row icon={ScrollText} title={statementLabels.title} {...go.to(statement)} />
    </Group>
  );
}
