import { shiftLabel } from '@erp/domain/attendance/shifts';
import { siteLabel } from '@erp/domain/attendance/sites';
import { presenceLabels } from '@erp/domain/attendance/timesheet';
import { keysOf } from '@erp/domain/core/collections';
import { msg } from '@erp/domain/core/text';
import { userLabel } from '@erp/domain/identity/entities';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useRead } from '../../data/use-read';
import { ListScreen } from '../../kit/list-screen';
import type { PropsOf } from '../../kit/routes';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Chips } from '../../ui/inputs/choices';
import { joined, words } from '../../ui/language';
import { dayText, useTimesText } from './labels';
import { attendanceRoutes as routes, attendanceWords } from './routes';

const empty = {
  icon: UserCheck,
  title: msg('Chưa có nhân viên nào của bạn được gán nơi làm việc', 'None of your people has a work site yet'),
};
const tones = { in: 'good', out: 'quiet', leave: 'accent', absent: 'warning' } as const;

export default function PresenceScreen({ presence }: PropsOf<typeof routes.presence>) {
  const go = useGo();
  const timesText = useTimesText();
  const team = useRead('attendance/teamCounts', {}).data;
  const counted = keysOf(presenceLabels).map(
    (key) => [key, joined(presenceLabels[key], team && String(team.people[key]))] as const,
  );
  return (
    <ListScreen
      name="attendance/listPresence"
      input={{ presence }}
      title={attendanceWords.presence}
      subtitle={dayText(useFormat().today)}
      tools={[{ label: attendanceWords.reviews, icon: ScanFace, count: team?.toReview, ...go.to(routes.reviews()) }]}
      filters={
        <Chips<string>
          label={words.status}
          options={{ all: words.all, ...Object.fromEntries(counted) }}
          value={presence ?? 'all'}
          onChange={(chosen) => go.setParams({ presence: chosen === 'all' ? undefined : chosen })}
        />
      }
      isFiltered={presence !== undefined}
      empty={empty}
      open={({ id }) => routes.person({ userId: id })}
      columns={[
        { as: 'title', label: userLabel, value: (row) => row.fullName },
        { as: 'text', label: siteLabel, width: 2, value: (row) => row.siteName },
        { as: 'detail', label: shiftLabel, value: timesText },
        {
          as: 'status',
          label: words.status,
          value: (row) => ({ tone: tones[row.presence], label: presenceLabels[row.presence] }),
        },
      ]}
    />
  );
}
