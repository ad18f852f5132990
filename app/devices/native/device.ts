import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Platform, Vibration } from 'react-native';
import { inTurns } from '../../src/data/client-device';
import type { ArrivingFile } from '../../src/data/transport';
import type { Device } from '../../src/device';
import { camera, ScannerView } from './camera';
import { DatePicker } from './date-picker';
import { locator } from './location';
import { pickDocument, pickPhoto } from './pick-files';
import { push } from './push';
import { SelfieView } from './selfie-view';
import { encryptedStore, secrets } from './storage';

async function share({ name, contentType, pourInto }: ArrivingFile) {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  const handle = file.open();
  try {
    await pourInto((piece) => handle.writeBytes(piece)).finally(() => handle.close());
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType: contentType, dialogTitle: name });
}

function onWake(listener: () => void) {
  // NetInfo reports at once, and again for every change of signal strength. Only another network is news.
  let network: string | undefined;
  const stopNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const before = network;
    network = `${type} ${isConnected}`;
    if (before && before !== network) listener();
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopNetwork();
    appState.remove();
  };
}

export const nativeDevice: Device = {
  name: Platform.OS === 'android' ? `Android, ${Platform.constants.Model}` : `iOS ${Platform.Version}`,
  language: getLocales()[0].languageCode === 'vi' ? 'vi' : 'en',
  server: { suggestedAddress: '', allowsPlainHttp: false },
  storage: { settings: encryptedStore('settings'), cache: encryptedStore('cache'), outbox: encryptedStore('outbox') },
  secrets,
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  newId: randomUUID,
  exclusively: inTurns(),
  onWake,
  push,
  locator,
  camera,
  SelfieView,
  ScannerView,
  signal: (outcome) => Vibration.vibrate(outcome === 'good' ? 40 : [0, 120, 80, 120]),
  DatePicker,
  pickPhoto,
  hasCameraApp: true,
  pickDocument,
  share,
  openSettings: () => void Linking.openSettings(),
};
