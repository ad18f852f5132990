import { by, device, element, waitFor } from 'detox';
import type { Driver } from '../driver';

const PATIENCE_MS = 20_000;

const containing = (text: string) =>
  element(by.text(new RegExp(`.*${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}.*`, 's'))).atIndex(0);

async function last(matcher: Detox.NativeMatcher) {
  await waitFor(element(matcher).atIndex(0)).toExist().withTimeout(PATIENCE_MS);
  const found = await element(matcher).getAttributes();
  const target = element(matcher).atIndex('elements' in found ? found.elements.length - 1 : 0);
  const scroller = by
    .type(device.getPlatform() === 'ios' ? 'UIScrollView' : 'android.widget.ScrollView')
    .withDescendant(matcher);
  await waitFor(target).toBeVisible().whileElement(scroller).scroll(200, 'down');
  return target;
}

export async function launch(options: Detox.DeviceLaunchAppConfig = {}) {
  await device.launchApp({
    newInstance: true,
    permissions: { camera: 'YES', location: 'inuse', notifications: 'YES' },
    // The app's socket and timers never rest, so the driver waits for what it wants to see instead.
    launchArgs: { detoxEnableSynchronization: 0 },
    ...options,
  });
}

export function detoxDriver(network: { setOffline(isOffline: boolean): void }): Driver {
  const tap = async (label: string) => (await last(by.label(label))).tap();
  const input = by.type(device.getPlatform() === 'ios' ? 'UIView' : 'android.widget.EditText');
  const type = async (label: string, text: string) => (await last(by.label(label).and(input))).replaceText(text);
  return {
    tap,
    type,
    see: (text) => waitFor(containing(text)).toExist().withTimeout(PATIENCE_MS),
    notSee: (text) => waitFor(containing(text)).not.toExist().withTimeout(PATIENCE_MS),
    // A simulator has no camera to hold a code before.
    async scan(opener, code) {
      await tap(opener);
      await type('Or type the code', code);
      await tap('Find code');
    },
    standAt: ({ lat, lng }) => device.setLocation(lat, lng),
    chooseFile: () => Promise.reject(new Error('Detox cannot reach the system’s file chooser')),
    setOffline: async (isOffline) => network.setOffline(isOffline),
    restart: () => launch(),
  };
}
