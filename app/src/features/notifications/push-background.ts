import { pushData } from '@erp/domain/notifications/push';
import { useEffect, useRef } from 'react';
import { useClient, useIsOnline } from '../../data/use-client';
import { useDevice } from '../../device';
import { useGo } from '../../kit/use-go';
import { notificationRoutes } from './routes';
import { registerDevice } from './use-push';

const LAST_OPENED = 'last opened push';

function useRegistration() {
  const client = useClient();
  const device = useDevice();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    // A build without Firebase has no token, and the inbox works all the same.
    const register = () => void registerDevice(client, device.push).catch(() => {});
    register();
    return device.onWake(register);
  }, [client, device, isOnline]);
}

function useTaps() {
  const client = useClient();
  const device = useDevice();
  const go = useGo();
  const latest = useRef(go);
  useEffect(() => void (latest.current = go));

  useEffect(() => {
    const { settings } = device.storage;
    async function open(tapped: unknown) {
      const data = pushData.safeParse(tapped).data;
      // Android hands over the same tap again when the app is reopened from its recent apps.
      if (!data || data.id === (await settings.get(LAST_OPENED))) return;
      const { recordLink, mayOpen, push } = latest.current;
      const link = recordLink(data.refType, data.refId);
      push(link && mayOpen(link) ? link : notificationRoutes.inbox());
      // Offline it simply stays unread.
      client.write('notifications/markRead', { id: data.id }).catch(() => {});
      await settings.set(LAST_OPENED, data.id);
    }
    return device.push.onTap((tapped) => void device.exclusively('push tap', () => open(tapped)));
  }, [client, device]);
}

/** Keeps this device registered for push, and opens the record of a push that is tapped. */
export default function PushBackground() {
  useRegistration();
  useTaps();
  return null;
}
