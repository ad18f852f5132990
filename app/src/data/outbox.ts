import type { QueuedName } from '@erp/domain/contract';
import { Backoff } from './backoff';
import type { ClientDevice } from './client-device';
import { heldAmong, takesOwnId, takesTime, type OutboxEntry } from './outbox-entry';
import { OutboxStorage } from './outbox-storage';
import type { Session } from './session';
import { ApiError, PATIENT_TIMEOUT_MS, type Sending } from './transport';

/** How long a form waits for the server before it says that the write is saved and will be sent. */
const FORM_PATIENCE_MS = 4000;

export interface Queueing extends Pick<OutboxEntry, 'summary' | 'origin'>, Pick<Sending, 'upload'> {
  /** The `clientId` of a refused entry, whose place in the queue this one takes. */
  replaces?: string;
  /** While this is true, a refusal is thrown back to the form and not kept. */
  isFormOpen?: () => boolean;
}

/** `result` is absent while the write waits to be sent. `id` is known either way, where the caller may choose it. */
export interface Written<Result> {
  id?: string;
  result?: Result;
}

interface Waiter extends Pick<Queueing, 'isFormOpen'> {
  resolve(result?: unknown): void;
  reject(error: ApiError): void;
}

/** The signed-in person's queue of writes. Each ends applied once, or shown to them as refused. */
export class Outbox {
  readonly state;
  private readonly waiters = new Map<string, Waiter>();
  private readonly backoff = new Backoff();
  private readonly storage;
  private isStopped = false;

  constructor(
    private readonly device: ClientDevice,
    private readonly session: Session,
    private readonly onApplied: () => void,
  ) {
    this.storage = new OutboxStorage(device, () => session.me?.user?.id);
    this.state = this.storage.state;
  }

  /** Resolves only after storage has the write. */
  async add(name: QueuedName, input: object, { isFormOpen, ...queueing }: Queueing = {}): Promise<Written<unknown>> {
    const entry = await this.storage.changing((entries) => this.put(entries, name, { ...input }, queueing));
    const result = await new Promise((resolve, reject) => {
      const timer = setTimeout(
        resolve,
        this.session.transport.state.getState().isOnline ? FORM_PATIENCE_MS : 0,
        undefined,
      );
      this.waiters.set(entry.clientId, { resolve, reject, isFormOpen });
      void this.send().then(() => {
        clearTimeout(timer);
        resolve(undefined);
      });
    }).finally(() => this.waiters.delete(entry.clientId));
    return { id: entry.input.id as string | undefined, result };
  }

  /** Only a refused entry can be discarded: one that is waiting may already have been applied. */
  async discard(clientId: string): Promise<void> {
    await this.storage.changing(async (entries) => {
      const entry = entries.find((each) => each.clientId === clientId && each.refusal);
      if (entry) await this.storage.erase(entry);
    });
    // What it held back now goes out, to be refused in its own words.
    void this.send();
  }

  /** Reads the queue again, after another tab changed it or another person signed in. */
  load(): Promise<void> {
    return this.storage.load();
  }

  /** Sends all that can be sent, in order. A passing fault stops it, and it tries again later by itself. */
  async send(): Promise<void> {
    let hasSent = false;
    try {
      await this.device.exclusively('outbox sender', async () => {
        await this.load();
        for (let entry = this.next(); entry; entry = this.next()) {
          await this.deliver(entry);
          hasSent = true;
        }
      });
      this.backoff.reset();
    } catch {
      if (!this.isStopped) this.backoff.retry(() => void this.send());
    }
    if (hasSent && !this.isStopped) this.onApplied();
  }

  stop(): void {
    this.isStopped = true;
    this.backoff.reset();
  }

  private next(): OutboxEntry | undefined {
    const { entries } = this.state.getState();
    const held = heldAmong(entries);
    return this.isStopped
      ? undefined
      : entries.find((entry) => !entry.refusal && !held.has(entry) && this.isOwn(entry.key));
  }

  private isOwn(key: string): boolean {
    return key.startsWith(`${this.session.me?.user?.id}/`);
  }

  private async deliver(entry: OutboxEntry) {
    const { name, clientId, contentType } = entry;
    const author = this.session.me?.email;
    // Getting a token first also brings the server's time, when the app has just started.
    await this.session.tokenOf(author);
    const at = takesTime(name) && { at: new Date(entry.createdAt + this.session.transport.clockError).toISOString() };
    const bytes = contentType && (await this.storage.bytesOf(entry));
    const sending = bytes ? { upload: { contentType, bytes }, timeoutMs: PATIENT_TIMEOUT_MS } : {};
    try {
      const result = await this.session.post(name, { ...at, ...entry.input, clientId }, sending, author);
      await this.storage.changing(() => this.storage.erase(entry));
      this.waiters.get(clientId)?.resolve(result);
    } catch (error) {
      if (!(error instanceof ApiError) || error.isPassing || error.failure.code === 'no_membership') throw error;
      await this.storage.changing(async (entries) => {
        const waiter = this.waiters.get(clientId);
        const returnsToForm = waiter?.isFormOpen?.();
        if (returnsToForm) waiter?.reject(error);
        const refused = { ...entry, refusal: error.failure };
        const holdsOthers =
          heldAmong([refused, ...entries.filter((each) => each.key > entry.key && !each.refusal)]).size > 0;
        await (returnsToForm && !holdsOthers ? this.storage.erase(entry) : this.storage.save(refused));
      });
    }
  }

  private async put(
    entries: OutboxEntry[],
    name: QueuedName,
    input: Record<string, unknown>,
    { replaces, upload, ...labels }: Queueing,
  ) {
    const userId = this.session.me?.user?.id;
    if (!userId) throw new Error('Nobody is signed in to own this write');
    const replaced = entries.find((entry) => entry.clientId === replaces && entry.refusal);
    const position = Number(entries.at(-1)?.key.split('/')[1] ?? 0) + 1;
    // Choosing the id here lets the next write name a record that the server has not seen yet.
    const creates = replaced?.creates ?? (input.id === undefined && takesOwnId(name) ? this.device.newId() : undefined);
    const entry: OutboxEntry = {
      ...labels,
      key: replaced?.key ?? `${userId}/${String(position).padStart(9, '0')}`,
      clientId: this.device.newId(),
      name,
      input: creates ? { ...input, id: creates } : input,
      createdAt: replaced?.createdAt ?? Date.now(),
      creates,
      contentType: upload?.contentType,
    };
    await this.storage.save(entry, upload?.bytes);
    return entry;
  }
}
