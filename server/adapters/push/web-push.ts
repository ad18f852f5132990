import * as z from 'zod';
import { TIME_TO_LIVE_SECONDS, TIMEOUT_MS, type SendPush } from './service';

const BROWSER_PUSH_ORIGINS =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|([\w-]+\.)+(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))$/;

/** The address comes from the browser, so anything else could point this server at its own network. */
export const isBrowserPushOrigin = (origin: string) => BROWSER_PUSH_ORIGINS.test(origin);

const subscription = z.object({ endpoint: z.url(), keys: z.object({ p256dh: z.string(), auth: z.string() }) });

interface Vapid {
  subject: string;
  publicKey: string;
  privateKey: string;
}

export const webPush =
  (isAllowed: (origin: string) => boolean, vapidDetails: Vapid): SendPush =>
  async ({ to, title, body, data, urgent }) => {
    const { encrypt, getVapidHeaders } = await import('web-push');
    let endpoint: URL;
    let encrypted: Buffer;
    try {
      const { keys, ...address } = subscription.parse(JSON.parse(to));
      endpoint = new URL(address.endpoint);
      encrypted = encrypt(keys.p256dh, keys.auth, JSON.stringify({ title, body, data }), 'aes128gcm').cipherText;
    } catch {
      return 'invalidToken';
    }
    if (!isAllowed(endpoint.origin)) return 'invalidToken';

    const { subject, publicKey, privateKey } = vapidDetails;
    const response = await fetch(endpoint.origin + endpoint.pathname + endpoint.search, {
      method: 'POST',
      headers: {
        ...getVapidHeaders(endpoint.origin, subject, publicKey, privateKey, 'aes128gcm'),
        'content-type': 'application/octet-stream',
        'content-encoding': 'aes128gcm',
        ttl: String(TIME_TO_LIVE_SECONDS),
        urgency: urgent ? 'high' : 'normal',
      },
      body: new Uint8Array(encrypted),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (response.ok) return 'sent';
    if (response.status === 404 || response.status === 410) return 'invalidToken';
    throw new Error(`${endpoint.host} answered ${response.status}`);
  };
