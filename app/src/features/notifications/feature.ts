import Bell from 'lucide-react-native/icons/bell';
import { useRead } from '../../data/use-read';
import { inSlot, screen, type Feature } from '../../kit/routes';
import { inboxLabel, notificationRoutes as routes } from './routes';

const useUnreadCount = () => useRead('notifications/unread', {}).data?.count;

export const notificationsFeature: Feature = {
  screens: [screen(routes.inbox, 'member', () => import('./inbox-screen'))],
  menu: [{ group: 'mine', label: inboxLabel, icon: Bell, to: routes.inbox(), useCount: useUnreadCount }],
  slots: [
    inSlot('background', 10, 'member', () => import('./push-background')),
    inSlot('homeSections', 0, 'member', () => import('./push-invitation')),
    inSlot('profile', 10, 'member', () => import('./push-switches')),
  ],
};
