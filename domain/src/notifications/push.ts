import * as z from 'zod';
import { recordTypes } from '../core/records';
import { id } from '../core/schemas';

export const pushServices = ['fcm', 'apns', 'web'] as const;
export type PushService = (typeof pushServices)[number];

/** The app makes this Android channel, and the server names it in each push. */
export const ANDROID_CHANNEL = 'alerts';

/** What a push carries for the app to act on when it is tapped. `id` is the notification's. */
export const pushData = z.object({ id, refType: z.enum(recordTypes), refId: id });
export type PushData = z.infer<typeof pushData>;

/** A browser's token is its subscription, as JSON. */
export const pushAddress = z.object({ service: z.enum(pushServices), pushToken: z.string().regex(/^[!-~]{1,2000}$/) });
export type PushAddress = z.infer<typeof pushAddress>;

export interface ShownPush {
  title: string;
  body: string;
  data: PushData;
}
