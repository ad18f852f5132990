import { useMemo } from 'react';
import type { Client } from '../../data/client';
import { useClient } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { useDevice, type Permissioned, type PushReceiver } from '../../device';

/** Tells the server where this device takes pushes, which also takes the device from whoever had it before. */
export async function registerDevice(client: Client, push: PushReceiver): Promise<void> {
  if ((await push.permission()) !== 'granted') return;
  const settings = await client.read('push/settings', {});
  if (!push.canUse(settings)) return;
  const address = await push.address(settings.webKey);
  if (address.pushToken !== settings.pushToken) await client.write('push/register', address);
}

/** The permission to push, which registers the device once given. Undefined where the server cannot push to it. */
export function usePushPermission(): Permissioned | undefined {
  const client = useClient();
  const { push } = useDevice();
  const settings = useRead('push/settings', {}).data;
  const permission = useMemo<Permissioned>(
    () => ({
      permission: () => push.permission(),
      async requestPermission() {
        const answer = await push.requestPermission();
        // If this fails, the background task tries again.
        registerDevice(client, push).catch(() => {});
        return answer;
      },
    }),
    [client, push],
  );
  return settings && push.canUse(settings) ? permission : undefined;
}
