import type { notificationsContract } from '@erp/domain/notifications/contract';
import type { ServerModule } from '../../kernel/handlers';
import { countUnread, listNotifications, markRead } from './inbox';

export const notifications: ServerModule<typeof notificationsContract> = {
  handlers: {
    'notifications/list': listNotifications,
    'notifications/unread': countUnread,
    'notifications/markRead': markRead,
  },
};
