import type { Output } from '@erp/domain/contract';
import { collectionNames } from '@erp/domain/offline/contract';
import { readJson, type ClientDevice } from '../client-device';
import { SHARDS } from './collection';
import { emptyRecords, type Records } from './records';

const SYNC_EVERY_MS = 30_000;
/** Work for at most this long before the screen gets a turn. */
const SLICE_MS = 10;
/** Reading a large stored copy would hold up the first screen, so it waits this long unless it is needed sooner. */
const HEAD_START_MS = 2000;

interface Position {
  cursor: string;
  syncedAt: number;
}

function breather() {
  let since = Date.now();
  return async () => {
    if (Date.now() - since < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    since = Date.now();
  };
}

/** One person's copy of the records that they need offline, kept current by asking for changes. */
export class LocalCopy {
  /** Undefined until a whole copy is here. */
  records?: Records;
  private position?: Position;
  private readonly loaded: Promise<void>;
  private isNeeded = false;
  private stopWaiting?: () => void;
  private isClosed = false;
  private queued?: Promise<void>;
  private readonly timer = setInterval(() => void this.sync(), SYNC_EVERY_MS);

  constructor(
    private readonly device: ClientDevice,
    private readonly prefix: string,
    private readonly fetchChanges: (cursor?: string) => Promise<Output<'offline/changes'>>,
    private readonly onStored: (syncedAt?: number) => void,
  ) {
    // A copy that cannot be read is simply fetched again.
    this.loaded = this.load().catch(() => {});
  }

  ready(): Promise<void> {
    this.isNeeded = true;
    this.stopWaiting?.();
    return this.loaded;
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.timer);
  }

  /** Tabs take turns for the whole of it, so that an older copy is never stored over a newer one. */
  sync(): Promise<void> {
    this.queued ??= this.device
      .exclusively('local copy', async () => {
        await this.loaded;
        this.queued = undefined;
        await this.pull();
        await this.save();
      })
      .catch(() => {});
    return this.queued;
  }

  private async load() {
    const store = this.device.storage.cache;
    const position = await readJson<Position>(store, `${this.prefix}/position`);
    if (!position) return;
    await new Promise<void>((resolve) => {
      this.stopWaiting = resolve;
      setTimeout(resolve, this.isNeeded ? 0 : HEAD_START_MS);
    });
    const records = emptyRecords();
    const stored = new Set(await store.keys());
    const breathe = breather();
    for (const name of collectionNames) {
      for (let shard = 0; shard < SHARDS; shard += 1) {
        const key = `${this.prefix}/${name}/${shard}`;
        for (const row of (stored.has(key) && (await readJson<never[]>(store, key))) || []) records[name].put(row);
        await breathe();
      }
      records[name].unsavedShards.clear();
    }
    await this.adopt(records, position);
    if (!this.isClosed) this.onStored(position.syncedAt);
  }

  private async pull() {
    let records = this.records ?? emptyRecords();
    let cursor = this.position?.cursor;
    while (!this.isClosed) {
      const changes = await this.fetchChanges(cursor);
      if (changes.startsOver) records = emptyRecords();
      for (const name of collectionNames) for (const row of changes[name]) records[name].put(row as never);
      cursor = changes.cursor;
      if (changes.hasMore) continue;
      if (records !== this.records) await this.forgetStored();
      return this.adopt(records, { cursor, syncedAt: Date.now() });
    }
  }

  private async adopt(records: Records, position: Position) {
    await records.items.sortAhead(breather());
    this.records = records;
    this.position = position;
  }

  private async forgetStored() {
    const store = this.device.storage.cache;
    await store.remove(`${this.prefix}/position`);
    for (const key of await store.keys())
      if (collectionNames.some((name) => key.startsWith(`${this.prefix}/${name}/`))) await store.remove(key);
  }

  /** The position goes last. If the app dies before it, the same changes are fetched again. */
  private async save() {
    const write = async (key: string, value: unknown) => {
      if (!this.isClosed) await this.device.storage.cache.set(`${this.prefix}/${key}`, JSON.stringify(value));
    };
    const breathe = breather();
    for (const name of collectionNames) {
      const collection = this.records?.[name];
      for (const shard of collection?.unsavedShards ?? []) {
        await write(`${name}/${shard}`, collection?.rowsOfShard(shard));
        collection?.unsavedShards.delete(shard);
        await breathe();
      }
    }
    await write('position', this.position);
    if (!this.isClosed) this.onStored(this.position?.syncedAt);
  }
}
