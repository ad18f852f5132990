import { createDecipheriv, createECDH, generateKeyPairSync, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { importJWK, jwtVerify } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { apnsPush } from '../../adapters/push/apns';
import { fcmPush } from '../../adapters/push/fcm';
import { pushSender } from '../../adapters/push/push-sender';
import { isBrowserPushOrigin, webPush } from '../../adapters/push/web-push';

const shown = {
  title: 'Khẩn: Đề nghị chi',
  body: 'Mở để duyệt.',
  data: { id: randomUUID(), refType: 'approval', refId: randomUUID() },
};
const push = { ...shown, to: 'abc123', urgent: true };
const pem = (key) => key.export({ type: 'pkcs8', format: 'pem' });

/** A push service on loopback. It answers from `replies`, and with success when there are none. */
async function loopback(protocol = http) {
  const service = { origin: '', requests: [], grants: [], replies: [], sockets: [] };
  const server = protocol.createServer(async (request, response) => {
    const seen = { url: request.url, method: request.method, headers: request.headers, body: await buffer(request) };
    if (request.url === '/token')
      return response.end(JSON.stringify({ access_token: `access-${service.grants.push(seen)}` }));
    service.requests.push(seen);
    const [status, body = {}] = service.replies.shift() ?? [200];
    if (!status) return service.sockets.forEach((socket) => socket.destroy());
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  server.on('connection', (socket) => service.sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of service.sockets) socket.destroy();
    server.close();
  });
  return Object.assign(service, { origin: `http://127.0.0.1:${server.address().port}` });
}

const outcomeOf = ({ send, replies }, ...reply) => {
  replies.push(reply);
  return send().catch(() => 'retry');
};

describe('FCM', () => {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const fcmError = (errorCode) => ({ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode });
  const badRequest = {
    '@type': 'type.googleapis.com/google.rpc.BadRequest',
    fieldViolations: [{ field: 'message.data' }],
  };

  async function fcm() {
    const service = await loopback();
    const account = {
      project_id: 'erp',
      client_email: 'a@erp.example',
      private_key: pem(privateKey),
      token_uri: `${service.origin}/token`,
    };
    const send = fcmPush(service.origin, JSON.stringify(account));
    return { ...service, send: () => send(push) };
  }

  test('signs in once as the service account, and sends on the high-importance channel', async () => {
    const { send, grants, requests, origin } = await fcm();
    expect(await Promise.all([send(), send()])).toEqual(['sent', 'sent']);

    expect(grants).toHaveLength(1);
    const form = new URLSearchParams(String(grants[0].body));
    expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
    const { payload } = await jwtVerify(form.get('assertion'), publicKey, {
      issuer: 'a@erp.example',
      audience: `${origin}/token`,
    });
    expect(payload.scope).toBe('https://www.googleapis.com/auth/firebase.messaging');

    expect(requests[0]).toMatchObject({
      url: '/v1/projects/erp/messages:send',
      headers: { authorization: 'Bearer access-1' },
    });
    expect(JSON.parse(requests[0].body).message).toMatchObject({
      token: push.to,
      notification: { title: push.title, body: push.body },
      data: { body: JSON.stringify(push.data) },
      android: { priority: 'HIGH', notification: { channel_id: 'alerts', visibility: 'PUBLIC' } },
    });
  });

  test.each([
    [404, [fcmError('UNREGISTERED')], 'invalidToken'],
    [400, [fcmError('INVALID_ARGUMENT')], 'invalidToken'],
    [400, [fcmError('INVALID_ARGUMENT'), badRequest], 'retry'],
    [404, undefined, 'retry'],
    [403, [fcmError('SENDER_ID_MISMATCH')], 'retry'],
    [429, [fcmError('QUOTA_EXCEEDED')], 'retry'],
    [503, [fcmError('UNAVAILABLE')], 'retry'],
  ])('%i with %j means %s', async (code, details, outcome) => {
    expect(await outcomeOf(await fcm(), code, { error: { code, details } })).toBe(outcome);
  });

  test('a refused access token is replaced', async () => {
    const service = await fcm();
    expect([await outcomeOf(service, 401), await service.send()]).toEqual(['retry', 'sent']);
    expect(service.requests[1].headers.authorization).toBe('Bearer access-2');
  });
});

describe('APNs', () => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  async function apns() {
    const service = await loopback(http2);
    const send = apnsPush(service.origin, { key: pem(privateKey), keyId: 'KEY', teamId: 'TEAM', bundleId: 'vn.erp' });
    return { ...service, send: () => send(push) };
  }

  test('sends alerts over one connection, with one signed provider token', async () => {
    const { send, requests, sockets } = await apns();
    expect([await send(), await send()]).toEqual(['sent', 'sent']);
    const { authorization } = requests[1].headers;
    expect(sockets).toHaveLength(1);
    expect(requests[0]).toMatchObject({
      method: 'POST',
      url: '/3/device/abc123',
      headers: { authorization, 'apns-topic': 'vn.erp', 'apns-push-type': 'alert', 'apns-priority': '10' },
    });
    const { protectedHeader } = await jwtVerify(authorization.replace('bearer ', ''), publicKey, {
      issuer: 'TEAM',
      maxTokenAge: '1h',
    });
    expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY' });
    expect(JSON.parse(requests[0].body)).toMatchObject({
      aps: { alert: { title: push.title, body: push.body }, 'interruption-level': 'time-sensitive' },
      body: push.data,
    });
  });

  test.each([
    [410, 'Unregistered', 'invalidToken'],
    [400, 'BadDeviceToken', 'invalidToken'],
    [400, 'BadTopic', 'retry'],
    [429, 'TooManyRequests', 'retry'],
    [503, 'ServiceUnavailable', 'retry'],
  ])('%i %s means %s', async (status, reason, outcome) => {
    expect(await outcomeOf(await apns(), status, { reason })).toBe(outcome);
  });

  test('recovers from an expired provider token and from a dropped connection', async () => {
    const service = await apns();
    expect(await outcomeOf(service, 403, { reason: 'ExpiredProviderToken' })).toBe('retry');
    expect([await outcomeOf(service, undefined), await service.send()]).toEqual(['retry', 'sent']);
    expect(service.requests[2].headers.authorization).not.toBe(service.requests[0].headers.authorization);
  });
});

describe('Web Push', () => {
  const vapid = { subject: 'mailto:it@test.example', ...generateVAPIDKeys() };
  const browser = createECDH('prime256v1');
  const auth = randomBytes(16);
  const keys = { p256dh: browser.generateKeys('base64url'), auth: auth.toString('base64url') };

  async function web() {
    const service = await loopback();
    const to = JSON.stringify({ endpoint: `${service.origin}/send/1`, keys });
    const send = webPush((origin) => origin === service.origin, vapid);
    return { ...service, to, send: (token = to) => send({ ...push, to: token }) };
  }

  /** As a browser does it, by RFC 8291. */
  function decrypt(message) {
    const [salt, sender, record] = [message.subarray(0, 16), message.subarray(21, 86), message.subarray(86)];
    const info = Buffer.concat([Buffer.from('WebPush: info\0'), browser.getPublicKey(), sender]);
    const secret = hkdfSync('sha256', browser.computeSecret(sender), auth, info, 32);
    const derive = (name, length) =>
      Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${name}\0`, length));
    const decipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12)).setAuthTag(
      record.subarray(-16),
    );
    const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
    return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)));
  }

  test('encrypts for the browser and signs as the server', async () => {
    const service = await web();
    expect(await outcomeOf(service, 201)).toBe('sent');
    const [{ url, headers, body }] = service.requests;
    expect({ url, ...headers }).toMatchObject({
      url: '/send/1',
      'content-encoding': 'aes128gcm',
      ttl: '86400',
      urgency: 'high',
    });
    expect(decrypt(body)).toEqual(shown);

    const [, token, key] = /^vapid t=(.+), k=(.+)$/.exec(headers.authorization);
    const [x, y] = [1, 33].map((start) => Buffer.from(key, 'base64url').toString('base64url', start, start + 32));
    expect(key).toBe(vapid.publicKey);
    const { payload } = await jwtVerify(token, await importJWK({ kty: 'EC', crv: 'P-256', x, y }, 'ES256'));
    expect(payload).toMatchObject({ aud: service.origin, sub: vapid.subject });
  });

  test.each([
    [404, 'invalidToken'],
    [410, 'invalidToken'],
    [403, 'retry'],
    [429, 'retry'],
    [500, 'retry'],
  ])('%i means %s', async (status, outcome) => expect(await outcomeOf(await web(), status)).toBe(outcome));

  test('a broken subscription, or one at an unknown host, is invalid and nothing is sent', async () => {
    const { send, to, requests } = await web();
    expect([await send('{'), await send(to.replace(keys.p256dh, 'AAAA'))]).toEqual(['invalidToken', 'invalidToken']);
    expect(await webPush(isBrowserPushOrigin, vapid)({ ...push, to })).toBe('invalidToken');
    expect(requests).toEqual([]);
  });

  test('the browsers’ own origins are known, and lookalikes are not', () => {
    const known = [
      'fcm.googleapis.com',
      'updates.push.services.mozilla.com',
      'web.push.apple.com',
      'wns2-sg2p.notify.windows.com',
    ];
    for (const host of known) {
      const origins = [`https://${host}`, `http://${host}`, `https://${host}:8443`, `https://${host}.test.example`];
      expect(origins.map(isBrowserPushOrigin)).toEqual([true, false, false, false]);
    }
  });
});

test('settings switch a service on, and half of them stop the server with advice', () => {
  const { publicKey, privateKey } = generateVAPIDKeys();
  const half = { WEB_PUSH_PUBLIC_KEY: publicKey, WEB_PUSH_PRIVATE_KEY: privateKey };
  expect(pushSender({}).services).toEqual([]);
  expect(pushSender({ ...half, WEB_PUSH_CONTACT: 'mailto:it@test.example' })).toMatchObject({
    services: ['web'],
    webKey: publicKey,
  });
  expect(() => pushSender(half)).toThrow('Set WEB_PUSH_CONTACT');
  expect(() => pushSender({ FCM_KEY_FILE: import.meta.filename })).toThrow('Set FCM_KEY_FILE');
});
