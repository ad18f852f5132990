import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { atStart } from '../../kit/code';
import { inSlot, screen, type Feature } from '../../kit/routes';
import { approvalRoutes as routes, approvalsLabel } from './routes';
import { useWaiting } from './use-waiting';
import WaitingTile from './waiting-tile';

const useWaitingCount = () => useWaiting()?.count;

export const approvalsFeature: Feature = {
  screens: [
    screen(routes.pending, 'member', () => import('./approvals-screen')),
    screen(routes.decided, 'member', () => import('./decided-screen')),
    screen(routes.detail, 'member', () => import('./approval-screen')),
  ],
  menu: [
    { group: 'tabs', label: approvalsLabel, icon: ClipboardCheck, to: routes.pending(), useCount: useWaitingCount },
  ],
  slots: [inSlot('homeFigures', 30, 'member', atStart(WaitingTile))],
  records: { approval: routes.detail },
};
