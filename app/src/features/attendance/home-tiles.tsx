import { msg } from '@erp/domain/core/text';
import Clock from 'lucide-react-native/icons/clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useRead } from '../../data/use-read';
import { useGo } from '../../kit/use-go';
import { Tile } from '../../ui/tile';
import { attendanceRoutes as routes, attendanceWords } from './routes';
import { headCount } from './team-links';
import { useStanding } from './use-standing';

const m = { atWork: msg('Đang làm việc', 'At work'), toReview: msg('{count} cần xem xét', '{count} to review') };

export default function HomeTiles() {
  const go = useGo();
  const today = useRead('attendance/today', {}).data;
  const team = useRead('attendance/teamCounts', today?.hasTeam ? {} : undefined).data;
  const { headline, worked, isIn } = useStanding(today?.shifts);
  return (
    <>
      <Tile
        label={attendanceWords.attendance}
        icon={Clock}
        figure={today && headline}
        detail={worked}
        tone={isIn ? 'good' : undefined}
        {...go.to(routes.tab())}
      />
      {team && (
        <Tile
          label={m.atWork}
          icon={UserCheck}
          figure={headCount(team)}
          detail={team.toReview ? m.toReview({ count: team.toReview }) : undefined}
          {...go.to(routes.presence())}
        />
      )}
    </>
  );
}
