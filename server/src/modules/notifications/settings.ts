import * as z from 'zod';

const matching = (pattern: RegExp, error: string) => z.string().regex(pattern, { error }).optional();

/** Each push service is off without its settings. docs/push.md says where to get them. */
export const pushSettings = z.object({
  FCM_KEY_FILE: z.string().optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: matching(/^\w{10}$/, 'the 10-character id of the APNs key'),
  APNS_TEAM_ID: matching(/^\w{10}$/, 'the 10-character id of the Apple developer team'),
  APNS_BUNDLE_ID: matching(/^[\w.-]+$/, 'the bundle identifier of the iOS app'),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox'], { error: 'production or sandbox' }).default('production'),
  WEB_PUSH_PUBLIC_KEY: matching(/^[\w-]{87}$/, 'the public key that "npx web-push generate-vapid-keys" prints'),
  WEB_PUSH_PRIVATE_KEY: matching(/^[\w-]{43}$/, 'the private key that "npx web-push generate-vapid-keys" prints'),
  WEB_PUSH_CONTACT: matching(/^(mailto:\S+@|https:\/\/)\S+$/, 'an address like mailto:it@company.vn'),
});
export type PushSettings = z.infer<typeof pushSettings>;
