import { fromByteArray, toByteArray } from 'base64-js';
import { createStore } from 'zustand/vanilla';
import { readJson, type ClientDevice, type Store } from './client-device';
import type { OutboxEntry } from './outbox-entry';

/** Changes with every write, so a tab knows without reading the whole queue whether another has touched it. */
const VERSION = 'version';

const bytesKey = (entry: OutboxEntry) => `bytes/${entry.clientId}`;

/** The stored queue of whoever is signed in. `save` and `erase` are called inside `changing`. */
export class OutboxStorage {
  readonly state = createStore(() => ({ entries: [] as OutboxEntry[] }));
  private readonly store: Store;
  private entries: OutboxEntry[] = [];
  private held?: { version?: string; userId?: string };

  constructor(
    private readonly device: ClientDevice,
    private readonly userId: () => string | undefined,
  ) {
    this.store = device.storage.outbox;
  }

  load(): Promise<void> {
    return this.device.exclusively('outbox', () => this.refresh());
  }

  changing<Result>(change: (entries: OutboxEntry[]) => Promise<Result>): Promise<Result> {
    return this.device.exclusively('outbox', async () => {
      await this.refresh();
      const version = this.device.newId();
      await this.store.set(VERSION, version);
      const result = await change(this.entries);
      this.held = { ...this.held, version };
      await this.refresh();
      this.device.tabs?.tell('outbox');
      return result;
    });
  }

  async save(entry: OutboxEntry, bytes?: Uint8Array): Promise<void> {
    if (bytes) await this.store.set(bytesKey(entry), fromByteArray(bytes));
    const text = JSON.stringify(entry);
    await this.store.set(entry.key, text);
    if (!entry.key.startsWith(`${this.held?.userId}/`)) return;
    const others = this.entries.filter(({ key }) => key !== entry.key);
    this.entries = [...others, JSON.parse(text) as OutboxEntry].sort((a, b) => (a.key < b.key ? -1 : 1));
  }

  async erase(entry: OutboxEntry): Promise<void> {
    await this.store.remove(entry.key);
    if (entry.contentType) await this.store.remove(bytesKey(entry));
    this.entries = this.entries.filter(({ key }) => key !== entry.key);
  }

  async bytesOf(entry: OutboxEntry) {
    return toByteArray((await this.store.get(bytesKey(entry))) ?? '') as Uint8Array<ArrayBuffer>;
  }

  private async refresh() {
    const version = await this.store.get(VERSION);
    const userId = this.userId();
    if (!this.held || this.held.version !== version || this.held.userId !== userId) {
      const keys = (await this.store.keys()).filter((key) => key.startsWith(`${userId}/`)).sort();
      this.entries = (await Promise.all(keys.map((key) => readJson<OutboxEntry>(this.store, key)))).flatMap(
        (entry) => entry ?? [],
      );
      this.held = { version, userId };
    }
    if (this.entries !== this.state.getState().entries) this.state.setState({ entries: this.entries });
  }
}
