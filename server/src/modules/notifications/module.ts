import type { notificationsContract } from '@erp/domain/notifications/contract';
import type { ServerModule } from '../../kernel/handlers';
import { countUnread, listNotifications, markRead } from './inbox';
import { sendPush } from './push';
import { getPushSettings, registerDevice, switchKind } from './push-settings';

export const notifications: ServerModule<typeof notificationsContract> = {
  handlers: {
    'notifications/list': listNotifications,
    'notifications/unread': countUnread,
    'notifications/markRead': markRead,
    'push/settings': getPushSettings,
    'push/switch': switchKind,
    'push/register': registerDevice,
  },
  jobs: [sendPush],
};
