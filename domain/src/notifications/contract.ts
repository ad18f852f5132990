import * as z from 'zod';
import { command, query } from '../core/operation';
import { recordTypes } from '../core/records';
import { id, instant, listInput, nothing, pageOf } from '../core/schemas';
import { msg } from '../core/text';

const notification = z.object({
  id,
  userId: id,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  refType: z.enum(recordTypes),
  refId: id,
  read: z.boolean(),
  createdAt: instant,
});

export const notificationsContract = {
  'notifications/list': query({
    title: msg('Thông báo', 'Notifications'),
    access: 'member',
    input: listInput,
    output: pageOf(notification),
  }),
  'notifications/unread': query({
    title: msg('Số thông báo chưa đọc', 'Unread notifications'),
    access: 'member',
    input: nothing,
    output: z.object({ count: z.int() }),
  }),
  'notifications/markRead': command({
    title: msg('Đánh dấu đã đọc', 'Mark as read'),
    access: 'member',
    /** Without an id, all of them. */
    input: z.object({ id: id.optional() }),
    output: nothing,
  }),
};
