import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Factory from 'lucide-react-native/icons/factory';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useMember } from '../../../data/use-client';
import { HomeAction } from '../../../kit/home-action';
import { productionRoutes as routes } from '../routes';
import { titleOf } from '../title-of';

export default function HomeActions() {
  const isMainJob = useMember().role.modules.length === 1;
  if (!isMainJob) return null;
  return (
    <>
      <HomeAction label={titleOf('productionLines/list')} icon={Factory} to={routes.board()} leads />
      <HomeAction label={titleOf('productionOrders/list')} icon={ClipboardPen} to={routes.orders()} />
      <HomeAction label={titleOf('lots/trace')} icon={Waypoints} to={routes.trace()} />
    </>
  );
}
