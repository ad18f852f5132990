import { msg } from '@erp/domain/core/text';
import { route } from '../../kit/routes';

export const inboxLabel = msg('Thông báo', 'Notifications');

export const notificationRoutes = { inbox: route('Inbox', 'notifications') };
