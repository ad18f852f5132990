import { timesheetLabel } from '@erp/domain/attendance/timesheet';
import type { Output } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useRead } from '../../data/use-read';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { attendanceRoutes as routes, attendanceWords as words } from './routes';

const title = msg('Nhân viên của tôi', 'My team');

export const headCount = ({ people }: Output<'attendance/teamCounts'>) =>
  `${people.in}/${Object.values(people).reduce((total, count) => total + count)}`;

export function TeamLinks() {
  const go = useGo();
  const team = useRead('attendance/teamCounts', {}).data;
  return (
    <Group title={title}>
      <Row icon={UserCheck} title={words.presence} figure={team && headCount(team)} {...go.to(routes.presence())} />
      <Row
        icon={ScanFace}
        iconTone={team?.toReview ? 'warning' : undefined}
        title={words.reviews}
        figure={team && String(team.toReview)}
        {...go.to(routes.reviews())}
      />
      <Row icon={CalendarCheck} title={timesheetLabel} {...go.to(routes.timesheet())} />
    </Group>
  );
}
