import * as z from 'zod';
import { keysOf } from '../core/collections';
import { secret } from '../core/fields';
import { command, query } from '../core/operation';
import { recordTypes } from '../core/records';
import { id, instant, listInput, nothing, pageOf } from '../core/schemas';
import { msg } from '../core/text';
import { notificationKindLabels } from './kinds';
import { pushAddress, pushServices } from './push';

const kind = z.enum(keysOf(notificationKindLabels));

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
  'push/settings': query({
    title: msg('Cài đặt thông báo đẩy', 'Push settings'),
    access: 'member',
    input: nothing,
    output: z.object({
      /** Those that this server can send through. */
      services: z.array(z.enum(pushServices)),
      /** The public key that a browser subscribes with. */
      webKey: z.string().nullable(),
      /** The one that the calling device has registered. */
      pushToken: z.string().nullable(),
      muted: z.array(kind),
    }),
  }),
  'push/switch': command({
    title: msg('Bật hoặc tắt một loại thông báo', 'Turn a kind of push on or off'),
    access: 'member',
    input: z.object({ kind, on: z.boolean() }),
    output: nothing,
  }),
  'push/register': command({
    title: msg('Đăng ký thiết bị nhận thông báo', 'Register a device for push'),
    access: 'member',
    input: pushAddress.extend({ pushToken: secret(pushAddress.shape.pushToken) }),
    output: nothing,
  }),
};
