import type { PushData, ShownPush } from '@erp/domain/notifications/push';
import { tapAddress } from './push-address';

interface Extendable {
  waitUntil(work: Promise<unknown>): void;
}

interface WorkerEvents {
  push: Extendable & { data: { json(): ShownPush } | null };
  notificationclick: Extendable & { notification: Notification };
}

/** The part of a service worker that is used here. TypeScript's own types for it cannot share a project with the DOM's. */
declare const self: {
  registration: ServiceWorkerRegistration;
  clients: {
    matchAll(options: object): Promise<{ focus(): Promise<unknown>; postMessage(message: unknown): void }[]>;
    openWindow(address: string): Promise<unknown>;
  };
  addEventListener<Type extends keyof WorkerEvents>(type: Type, listener: (event: WorkerEvents[Type]) => void): void;
};

self.addEventListener('push', (event) => {
  if (!event.data) return;
  const { title, body, data } = event.data.json();
  // With the tag, a push that is sent twice shows once.
  event.waitUntil(self.registration.showNotification(title, { body, data, tag: data.id, icon: '/icon-512.png' }));
});

async function open(data: PushData) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(tapAddress(data));
  // A message, since loading an address would lose a form that is half filled in.
  tab.postMessage({ tappedPush: data });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data as PushData));
});
