import { msg } from '@erp/domain/core/text';
import Plus from 'lucide-react-native/icons/plus';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { Row } from '../../../ui/row';
import { salesRoutes, salesWords } from '../routes';
import { appointmentStatusOf } from './status';

const m = {
  title: msg('Lịch hẹn hôm nay', 'Today’s appointments'),
  all: msg('Xem tất cả', 'See all'),
  none: msg('Hôm nay bạn chưa có hẹn nào', 'You have none today'),
};

export default function TodaysAppointments() {
  const go = useGo();
  const { today, now, time } = useFormat();
  const { user, role } = useMember();
  const read = useRead('appointments/list', { from: today, to: today, ownerId: user.id });
  const visits = read.data?.rows.filter(({ status }) => status !== 'cancelled');
  // An empty diary is news only to someone whose whole job is selling.
  if (!visits || (!visits.length && role.modules.length > 1)) return null;
  return (
    <Group title={m.title} action={{ label: m.all, ...go.to(salesRoutes.appointments()) }}>
      {visits.map((visit) => (
        <Row
          key={visit.id}
          title={joined(time(visit.startsAt), visit.customerName)}
          detail={visit.title}
          status={appointmentStatusOf(visit, now)}
          {...go.toRecord('appointment', visit.id)}
        />
      ))}
      {!visits.length && (
        <Row icon={Plus} title={salesWords.newAppointment} detail={m.none} {...go.to(salesRoutes.newAppointment())} />
      )}
    </Group>
  );
}
