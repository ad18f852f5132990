import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 500;

/** Between batches, other requests get their turn. */
export async function* inBatches<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await setImmediate();
  }
}

export async function forEachInBatches<Item>(items: readonly Item[], work: (item: Item) => unknown): Promise<void> {
  for await (const batch of inBatches(items)) for (const item of batch) work(item);
}

export async function readInBatches<Key, Row>(keys: readonly Key[], read: (some: Key[]) => Promise<Row[]>) {
  const rows: Row[] = [];
  for await (const batch of inBatches(keys)) for (const row of await read(batch)) rows.push(row);
  return rows;
}

/** Saves what a plan holds, and yields the share done after each batch. */
export async function* savedInBatches<Draft>(drafts: readonly Draft[], save: (some: Draft[]) => Promise<unknown>) {
  let done = 0;
  for await (const batch of inBatches(drafts)) {
    await save(batch);
    yield (done += batch.length) / drafts.length;
  }
}
