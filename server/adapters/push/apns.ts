import { createPrivateKey } from 'node:crypto';
import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import { sharedToken, TIME_TO_LIVE_SECONDS, TIMEOUT_MS, type SendPush } from './service';

interface Credentials {
  /** The text of the .p8 file. */
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
}

/** Apple asks for one lasting connection. After any failure the next call opens a new one. */
function lastingConnection(origin: string) {
  let open: ClientHttp2Session | undefined;
  return async function post(headers: OutgoingHttpHeaders, body: string) {
    if (!open || open.closed || open.destroyed) {
      // Its errors reach the streams that are using it.
      open = connect(origin).on('error', () => {});
      open.unref();
    }
    const session = open;
    try {
      let status: number | undefined;
      const stream = session.request({ ':method': 'POST', ...headers }, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      const reply = await text(stream.on('response', (response) => (status = response[':status'])).end(body));
      return { status, reason: /"reason"\s*:\s*"(\w+)"/.exec(reply)?.[1] };
    } catch (error) {
      session.destroy();
      throw error;
    }
  };
}

export function apnsPush(origin: string, { key, keyId, teamId, bundleId }: Credentials): SendPush {
  const privateKey = createPrivateKey(key);
  const post = lastingConnection(origin);
  const provider = sharedToken(() =>
    new SignJWT().setProtectedHeader({ alg: 'ES256', kid: keyId }).setIssuer(teamId).setIssuedAt().sign(privateKey),
  );

  return async ({ to, title, body, data, urgent }) => {
    const headers = {
      ':path': `/3/device/${encodeURIComponent(to)}`,
      authorization: `bearer ${await provider.get()}`,
      'apns-topic': bundleId,
      'apns-push-type': 'alert',
      'apns-priority': 10,
      'apns-expiration': Math.floor(Date.now() / 1000) + TIME_TO_LIVE_SECONDS,
      'apns-collapse-id': data.id,
    };
    const aps = {
      alert: { title, body },
      sound: 'default',
      'interruption-level': urgent ? 'time-sensitive' : 'active',
    };
    // expo-notifications reads the app's data from `body`.
    const { status, reason } = await post(headers, JSON.stringify({ aps, body: data }));
    if (status === 200) return 'sent';
    if (status === 410 || reason === 'BadDeviceToken') return 'invalidToken';
    if (reason === 'ExpiredProviderToken') provider.forget();
    throw new Error(`APNs answered ${status} ${reason ?? ''}`);
  };
}
