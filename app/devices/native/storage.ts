import { fromByteArray } from 'base64-js';
import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { ClientDevice, Store } from '../../src/data/client-device';

const KEY_NAME = 'storageKey';
/** Readable when a push wakes the app on a locked phone, and never copied to another phone. */
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function storageKey(): string {
  let key = SecureStore.getItem(KEY_NAME, keychain);
  // 24 bytes are the 32 characters that MMKV takes at most.
  if (!key) SecureStore.setItem(KEY_NAME, (key = fromByteArray(getRandomValues(new Uint8Array(24)))), keychain);
  return key;
}

export function encryptedStore(id: string): Store {
  const storage = createMMKV({
    id,
    encryptionKey: storageKey(),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    get: async (key) => storage.getString(key),
    set: async (key, value) => storage.set(key, value),
    remove: async (key) => void storage.remove(key),
    keys: async () => storage.getAllKeys(),
    clear: async () => storage.clearAll(),
  };
}

export const secrets: ClientDevice['secrets'] = {
  get: async (key) => (await SecureStore.getItemAsync(key, keychain)) ?? undefined,
  set: (key, value) => SecureStore.setItemAsync(key, value, keychain),
  remove: (key) => SecureStore.deleteItemAsync(key, keychain),
};
