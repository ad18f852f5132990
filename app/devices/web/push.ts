import { fromByteArray } from 'base64-js';
import type { Permission, PushReceiver } from '../../src/device';
import { TAP_PREFIX } from '../../web/push-address';

/** Safari on an iPhone has none of this until the app is added to the home screen. */
const isSupported = 'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

const permissionOf = (state: NotificationPermission): Permission => (state === 'default' ? 'undecided' : state);

const base64Url = (bytes: ArrayBuffer) =>
  fromByteArray(new Uint8Array(bytes)).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');

let launchedBy: unknown;
if (location.hash.startsWith(TAP_PREFIX)) {
  launchedBy = Object.fromEntries(new URLSearchParams(location.hash.slice(TAP_PREFIX.length)));
  history.replaceState(null, '', '/');
}

export const push: PushReceiver = {
  permission: async () => (isSupported ? permissionOf(Notification.permission) : 'denied'),
  requestPermission: async () => permissionOf(await Notification.requestPermission()),
  canUse: ({ webKey }) => isSupported && webKey !== null,

  async address(webKey) {
    const { pushManager } = await navigator.serviceWorker.ready;
    const held = await pushManager.getSubscription();
    const heldKey = held?.options.applicationServerKey;
    if (heldKey && base64Url(heldKey) !== webKey) await held.unsubscribe();
    const { endpoint, keys } = (
      await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: webKey })
    ).toJSON();
    return { service: 'web', pushToken: JSON.stringify({ endpoint, keys }) };
  },

  onTap(listener) {
    if (launchedBy) listener(launchedBy);
    launchedBy = undefined;
    if (!isSupported) return () => {};
    const onMessage = ({ data }: MessageEvent<{ tappedPush?: unknown } | null>) => listener(data?.tappedPush);
    navigator.serviceWorker.addEventListener('message', onMessage);
    return () => navigator.serviceWorker.removeEventListener('message', onMessage);
  },
};
