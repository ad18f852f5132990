import { msg } from '@erp/domain/core/text';
import { stageLabels } from '@erp/domain/sales/opportunities';
import Plus from 'lucide-react-native/icons/plus';
import { useRead } from '../../data/use-read';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { joined } from '../../ui/language';
import { Row } from '../../ui/row';
import { appointmentStatusOf } from './appointments/status';
import { salesRoutes, salesWords } from './routes';

const title = msg('Cơ hội và lịch hẹn gần đây', 'Latest opportunities and appointments');

export default function CustomerPlans({ id: customerId }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const opportunities = useRead('opportunities/list', { customerId, limit: 3 }).data?.rows;
  const appointments = useRead('appointments/list', { customerId, limit: 3, descending: true }).data?.rows;
  return (
    <Group title={title}>
      {opportunities?.map(({ id, title, stage, value }) => (
        <Row
          key={id}
          title={title}
          detail={stageLabels[stage]}
          figure={format.money(value)}
          {...go.toRecord('opportunity', id)}
        />
      ))}
      {appointments?.map((each) => (
        <Row
          key={each.id}
          title={each.title}
          detail={joined(format.instant(each.startsAt), each.outcome)}
          status={appointmentStatusOf(each, format.now)}
          {...go.toRecord('appointment', each.id)}
        />
      ))}
      <Row icon={Plus} title={salesWords.newOpportunity} {...go.to(salesRoutes.newOpportunity({ customerId }))} />
    </Group>
  );
}
