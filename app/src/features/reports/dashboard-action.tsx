import ChartLine from 'lucide-react-native/icons/chart-line';
import { HomeAction } from '../../kit/home-action';
import { reportRoutes, reportWords } from './routes';

export default function DashboardAction() {
  return <HomeAction label={reportWords.dashboard} icon={ChartLine} to={reportRoutes.dashboard()} />;
}
