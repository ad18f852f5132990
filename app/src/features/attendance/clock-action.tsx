import { msg } from '@erp/domain/core/text';
import Clock from 'lucide-react-native/icons/clock';
import { useMember } from '../../data/use-client';
import { HomeAction } from '../../kit/home-action';
import { attendanceRoutes } from './routes';

const label = msg('Chấm công vào, ra', 'Clock in or out');

/** Leads Home for those who work in no module, since it is what they open the app for. */
export default function ClockAction() {
  const { role } = useMember();
  return role.modules.length === 0 && <HomeAction leads label={label} icon={Clock} to={attendanceRoutes.tab()} />;
}
