import { msg } from '../core/text';
import { alertLabels } from '../identity/roles';

export const notificationKindLabels = {
  approval: msg('Yêu cầu cần duyệt', 'Requests to decide'),
  decision: msg('Kết quả yêu cầu của tôi', 'Decisions on my requests'),
  appointment: msg('Nhắc lịch hẹn', 'Appointment reminders'),
  ...alertLabels,
};
export type NotificationKind = keyof typeof notificationKindLabels;
