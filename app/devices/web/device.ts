import { lazy } from 'react';
import type { ArrivingFile } from '../../src/data/transport';
import type { Device } from '../../src/device';
import { camera } from './camera';
import { DatePicker } from './date-picker';
import { locator } from './location';
import { pickDocument, pickPhoto } from './pick-files';
import { push } from './push';
import { SelfieView } from './selfie-view';
import { signal } from './signal';
import { browserStore } from './storage';

const channel = new BroadcastChannel('erp');

function listening(target: EventTarget, type: string, listener: (event: Event) => void) {
  target.addEventListener(type, listener);
  return () => target.removeEventListener(type, listener);
}

async function download({ name, contentType, pourInto }: ArrivingFile) {
  // A browser may move blobs to its disk, unlike bytes that the page holds.
  const pieces: Blob[] = [];
  await pourInto((piece) => pieces.push(new Blob([piece])));
  const href = URL.createObjectURL(new Blob(pieces, { type: contentType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const webDevice: Device = {
  name: [
    'Web',
    ['Android', 'iPhone', 'iPad', 'Windows', 'Mac', 'Linux'].find((system) => navigator.userAgent.includes(system)),
  ]
    .filter(Boolean)
    .join(', '),
  language: navigator.language.startsWith('vi') ? 'vi' : 'en',
  server: { fixedAddress: location.origin },
  storage: {
    settings: browserStore('settings', 'strict'),
    cache: browserStore('cache', 'relaxed'),
    outbox: browserStore('outbox', 'strict'),
  },
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  newId: () => crypto.randomUUID(),
  exclusively: async (name, work) => await navigator.locks.request(name, work),
  tabs: {
    tell: (topic) => channel.postMessage(topic),
    listen: (listener) => listening(channel, 'message', (event) => listener((event as MessageEvent<string>).data)),
  },
  onWake(listener) {
    const stops = [
      listening(window, 'online', listener),
      listening(window, 'offline', listener),
      listening(document, 'visibilitychange', () => document.hidden || listener()),
    ];
    return () => stops.forEach((stop) => stop());
  },
  push,
  locator,
  camera,
  SelfieView,
  ScannerView: lazy(() => import('./scanner-view')),
  signal,
  DatePicker,
  pickPhoto,
  hasCameraApp: false,
  pickDocument,
  share: download,
  showTitle: (title) => void (document.title = [title, 'Erp System'].filter(Boolean).join(' · ')),
};
