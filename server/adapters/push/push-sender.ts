import { readFileSync } from 'node:fs';
import { pushServices, type PushService } from '@erp/domain/notifications/push';
import type { PushSettings } from '../../src/modules/notifications/settings';
import type { PushSender } from '../../src/ports';
import { StartError } from '../../src/start-error';
import { apnsPush } from './apns';
import { fcmPush } from './fcm';
import type { SendPush } from './service';
import { isBrowserPushOrigin, webPush } from './web-push';

const FCM_ORIGIN = 'https://fcm.googleapis.com';
const APNS_ORIGINS = { production: 'https://api.push.apple.com', sandbox: 'https://api.sandbox.push.apple.com' };

/** A service with half of its settings would fail unseen, so the server does not start. */
function allOrNone<Name extends keyof PushSettings>(settings: PushSettings, ...names: Name[]) {
  const given = names.find((name) => settings[name]);
  const missing = names.find((name) => !settings[name]);
  if (given && missing) throw new StartError(`Set ${missing} too, since ${given} is set. See docs/push.md.`);
  return given && (settings as Record<Name, string>);
}

function fromKeyFile(path: string, advice: string, build: (text: string) => SendPush): SendPush {
  try {
    return build(readFileSync(path, 'utf8'));
  } catch {
    throw new StartError(`${path} cannot be read as a key. ${advice}`);
  }
}

export function pushSender(settings: PushSettings): PushSender {
  const fcm = allOrNone(settings, 'FCM_KEY_FILE');
  const apns = allOrNone(settings, 'APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID');
  const web = allOrNone(settings, 'WEB_PUSH_PUBLIC_KEY', 'WEB_PUSH_PRIVATE_KEY', 'WEB_PUSH_CONTACT');

  const senders: Record<PushService, SendPush | undefined> = {
    fcm:
      fcm &&
      fromKeyFile(fcm.FCM_KEY_FILE, 'Set FCM_KEY_FILE to the JSON key of a Firebase service account.', (account) =>
        fcmPush(FCM_ORIGIN, account),
      ),
    apns:
      apns &&
      fromKeyFile(apns.APNS_KEY_FILE, 'Set APNS_KEY_FILE to the .p8 key from Apple.', (key) =>
        apnsPush(APNS_ORIGINS[settings.APNS_ENVIRONMENT], {
          key,
          keyId: apns.APNS_KEY_ID,
          teamId: apns.APNS_TEAM_ID,
          bundleId: apns.APNS_BUNDLE_ID,
        }),
      ),
    web:
      web &&
      webPush(isBrowserPushOrigin, {
        subject: web.WEB_PUSH_CONTACT,
        publicKey: web.WEB_PUSH_PUBLIC_KEY,
        privateKey: web.WEB_PUSH_PRIVATE_KEY,
      }),
  };

  return {
    services: pushServices.filter((service) => senders[service]),
    webKey: web?.WEB_PUSH_PUBLIC_KEY,
    send: (push) => senders[push.service]?.(push) ?? Promise.reject(new Error(`${push.service} is not set up`)),
  };
}
