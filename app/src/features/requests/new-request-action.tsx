import Send from 'lucide-react-native/icons/send';
import { HomeAction } from '../../kit/home-action';
import { newRequest, requestRoutes } from './routes';

export default function NewRequestAction() {
  return <HomeAction label={newRequest} icon={Send} to={requestRoutes.choose()} />;
}
