import { clear, del, get, keys, promisifyRequest, set, type UseStore } from 'idb-keyval';
import type { Store } from '../../src/data/client-device';

/** `strict` waits for the disk. The browser's default only waits for the operating system. */
export function browserStore(name: string, durability: IDBTransactionDurability): Store {
  let database: Promise<IDBDatabase> | undefined;

  async function open() {
    const request = indexedDB.open(`erp-${name}`);
    request.onupgradeneeded = () => request.result.createObjectStore('values');
    const opened = await promisifyRequest(request);
    // Safari closes idle connections.
    opened.onclose = () => (database = undefined);
    return opened;
  }

  // Opened now, while the rest of the app loads. A failure is met by the first read.
  (database = open()).catch(() => {});

  const store: UseStore = async (mode, work) =>
    work((await (database ??= open())).transaction('values', mode, { durability }).objectStore('values'));
  return {
    get: (key) => get<string>(key, store),
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    keys: () => keys<string>(store),
    clear: () => clear(store),
  };
}
