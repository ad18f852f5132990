import { createPrivateKey } from 'node:crypto';
import { ANDROID_CHANNEL } from '@erp/domain/notifications/push';
import { SignJWT } from 'jose';
import * as z from 'zod';
import type { Push } from '../../src/ports';
import { sharedToken, TIME_TO_LIVE_SECONDS, TIMEOUT_MS, type SendPush } from './service';

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

const failure = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({ '@type': z.string(), errorCode: z.string().optional() })).default([]),
  }),
});

/** A `BadRequest` detail means that the message was at fault, whatever the code beside it. */
function blamesToken(status: number, details: z.infer<typeof failure>['error']['details'] = []): boolean {
  const detail = (type: string) => details.find((each) => each['@type'].endsWith(`.${type}`));
  const code = detail('FcmError')?.errorCode;
  return (
    (status === 404 && code === 'UNREGISTERED') ||
    (status === 400 && code === 'INVALID_ARGUMENT' && !detail('BadRequest'))
  );
}

const messageOf = ({ to, title, body, data }: Push) => ({
  token: to,
  notification: { title, body },
  // expo-notifications reads the app's data from here.
  data: { body: JSON.stringify(data) },
  android: {
    priority: 'HIGH',
    ttl: `${TIME_TO_LIVE_SECONDS}s`,
    notification: { channel_id: ANDROID_CHANNEL, visibility: 'PUBLIC', tag: data.id },
  },
});

/** Firebase Cloud Messaging's HTTP v1 API. `accountJson` is a service account's key file. */
export function fcmPush(origin: string, accountJson: string): SendPush {
  const account = serviceAccount.parse(JSON.parse(accountJson));
  const key = createPrivateKey(account.private_key);

  const access = sharedToken(async () => {
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/firebase.messaging' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime('30m')
      .sign(key);
    const response = await fetch(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Google refused the FCM key: ${response.status} ${await response.text()}`);
    return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
  });

  return async (push) => {
    const response = await fetch(`${origin}/v1/projects/${account.project_id}/messages:send`, {
      method: 'POST',
      headers: { authorization: `Bearer ${await access.get()}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message: messageOf(push) }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const error = failure.safeParse(await response.json().catch(() => undefined)).data?.error;
    if (response.ok) return 'sent';
    if (blamesToken(response.status, error?.details)) return 'invalidToken';
    if (response.status === 401) access.forget();
    throw new Error(`FCM answered ${response.status} ${error?.status ?? ''}`);
  };
}
