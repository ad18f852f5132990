import Bell from 'lucide-react-native/icons/bell';
import { useRead } from '../../data/use-read';
import { atStart } from '../../kit/code';
import { inSlot, screen, type Feature } from '../../kit/routes';
import PushBackground from './push-background';
import PushInvitation from './push-invitation';
import { inboxLabel, notificationRoutes as routes } from './routes';

const useUnreadCount = () => useRead('notifications/unread', {}).data?.count;

export const notificationsFeature: Feature = {
  screens: [screen(routes.inbox, 'member', () => import('./inbox-screen'))],
  menu: [{ group: 'mine', label: inboxLabel, icon: Bell, to: routes.inbox(), useCount: useUnreadCount }],
  slots: [
    inSlot('background', 10, 'member', atStart(PushBackground)),
    inSlot('homeSections', 0, 'member', atStart(PushInvitation)),
    inSlot('profile', 10, 'member', () => import('./push-switches')),
  ],
};
