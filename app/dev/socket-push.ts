import type { PushService, ShownPush } from '@erp/domain/notifications/push';
import type { Device } from '../src/device';

/** A device that takes its pushes from the dev server's WebSocket, and shows them as local notifications. */
export function withSocketPush(
  device: Device,
  service: PushService,
  show: (push: ShownPush) => void,
  pushToken = device.newId(),
): Device {
  return {
    ...device,
    push: { ...device.push, canUse: () => true, address: async () => ({ service, pushToken }) },
    openSocket(url) {
      const socket = device.openSocket(`${url}?pushToken=${pushToken}`);
      socket.addEventListener('message', ({ data }) => {
        const { push } = JSON.parse(String(data)) as { push?: ShownPush };
        if (push) show(push);
      });
      return socket;
    },
  };
}
