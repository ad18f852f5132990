import { contract } from '@erp/domain/contract';
import { addDays } from '@erp/domain/core/dates';
import { msg } from '@erp/domain/core/text';
import { partyLabels } from '@erp/domain/parties/entities';
import { appointmentFields as fields } from '@erp/domain/sales/fields';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { ListScreen } from '../../../kit/list-screen';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { Inline } from '../../../ui/layout';
import { useWhose } from '../owner-fields';
import { salesRoutes as routes, salesWords } from '../routes';
import { appointmentStatusOf } from './status';

const m = {
  empty: msg('Chưa có lịch hẹn nào', 'No appointments'),
  detail: msg('Bạn sẽ được nhắc trước mỗi cuộc hẹn.', 'You are reminded before each one.'),
};
const views = { coming: msg('Sắp tới', 'Coming'), past: msg('Đã qua', 'Past') };

export default function AppointmentsScreen({ view = 'coming', whose }: PropsOf<typeof routes.appointments>) {
  const go = useGo();
  const format = useFormat();
  const { ownerId, chips } = useWhose(whose);
  return (
    <ListScreen
      name="appointments/list"
      input={
        view === 'past' ? { ownerId, to: addDays(format.today, -1), descending: true } : { ownerId, from: format.today }
      }
      title={contract['appointments/list'].title}
      action={{ label: salesWords.newAppointment, icon: Plus, ...go.to(routes.newAppointment()) }}
      filters={
        <Inline gap={6}>
          <Chips
            label={fields.startsAt.label}
            options={views}
            value={view}
            onChange={(chosen) => go.setParams({ view: chosen })}
          />
          {chips}
        </Inline>
      }
      pending={['appointments/save']}
      empty={{ icon: CalendarClock, title: m.empty, detail: m.detail }}
      open={({ id }) => routes.appointment({ id })}
      columns={[
        { as: 'detail', label: fields.startsAt.label, width: 1.4, value: (visit) => format.instant(visit.startsAt) },
        { as: 'title', label: partyLabels.customer, value: (visit) => visit.customerName },
        { as: 'detail', label: fields.title.label, width: 2, value: (visit) => visit.title },
        { as: 'text', label: salesWords.owner, width: 1.4, value: (visit) => visit.ownerName },
        { as: 'status', label: words.status, width: 1.5, value: (visit) => appointmentStatusOf(visit, format.now) },
      ]}
    />
  );
}
