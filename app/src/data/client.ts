import {
  operationOf,
  type CommandName,
  type DownloadName,
  type Input,
  type Output,
  type QueryName,
  type QueuedName,
} from '@erp/domain/contract';
import { dateIn } from '@erp/domain/core/dates';
import { Refusal } from '@erp/domain/core/refusal';
import { createStore } from 'zustand/vanilla';
import { readJson, type ClientDevice } from './client-device';
import { LocalCopy } from './local/local-copy';
import { isLocalCursor, localAnswers } from './local/local-answers';
import { Live } from './live';
import type { Monitor } from './monitor';
import { Outbox, type Queueing, type Written } from './outbox';
import { ReadCache } from './read-cache';
import { Session, type Me } from './session';
import { ApiError, isPassing, PATIENT_TIMEOUT_MS, type ArrivingFile, type Sending } from './transport';

/** How long a read waits for the server when the local copy could answer it. */
const PATIENCE_MS = 1500;

/** Cached reads belong to one person with one set of rights. */
const ownerOf = (me?: Me) => (me?.user && me.role ? JSON.stringify([me.user.id, me.role]) : undefined);

/** Everything that the app knows and sends, without any screen. */
export class Client {
  /** The person whose cache and queue are open. Screens follow this, so they never show one person another's data. */
  readonly state = createStore<{ isStarted: boolean; me?: Me }>(() => ({ isStarted: false }));
  readonly session: Session;
  readonly live: Live;
  readonly outbox: Outbox;
  readonly cache: ReadCache;
  /** When the local copy was last whole and stored. */
  readonly copyState = createStore<{ syncedAt?: number }>(() => ({}));
  /** How many features have yet to read what they keep for working offline. */
  readonly readingAhead = createStore(() => 0);
  copy?: LocalCopy;
  private cleanups: ((() => void) | undefined)[] = [];
  private following: Promise<void> = Promise.resolve();
  private owner?: string | null = null;

  constructor(
    private readonly device: ClientDevice,
    readonly monitor?: Monitor,
  ) {
    this.session = new Session(device);
    this.session.transport.onAnswered = monitor?.trace;
    this.cache = new ReadCache(device.storage.cache);
    this.live = new Live(device, this.session, () => void this.refreshMe().catch(() => {}));
    this.outbox = new Outbox(device, this.session, () => this.readAgain());
  }

  async start(): Promise<void> {
    const { device, session, live, outbox } = this;
    await session.load();
    this.cleanups = [
      session.state.subscribe((now, before) => {
        if (now.me !== before.me) void this.follow();
        if (now.language !== before.language) this.readAgain();
        if (now.language !== before.language || now.me?.email !== before.me?.email) live.connect();
      }),
      session.transport.state.subscribe(({ isOnline }) => isOnline && this.catchUp()),
      live.subscribe({ name: 'me/get', input: {}, onData: (me) => void this.accept(me as Me) }),
      device.tabs?.listen((topic) => void (topic === 'session' ? session.load() : outbox.load())),
      // Offline, the local answers include unsent work, so they change with it.
      outbox.state.subscribe((now, before) => {
        if (now.entries.length !== before.entries.length && !session.transport.state.getState().isOnline)
          void this.cache.queries.invalidateQueries();
      }),
      device.onWake(() => {
        live.connect();
        this.catchUp();
      }),
    ];
    await this.follow();
    live.connect();
    session.settleSignOut().catch(() => {});
  }

  stop(): void {
    for (const cleanup of this.cleanups) cleanup?.();
    this.live.disconnect();
    this.outbox.stop();
    this.copy?.close();
    this.cache.queries.clear();
    this.cache.close();
  }

  /** Asks the server. When that is away or slow, the local copy answers if it can. */
  async read<Name extends QueryName>(name: Name, input: Input<Name>): Promise<Output<Name>> {
    const prefersLocal = !this.session.transport.state.getState().isOnline || isLocalCursor(input);
    const local = prefersLocal ? await this.readLocally(name, input) : undefined;
    if (local) return local;

    const remote = this.session.post(name, input) as Promise<Output<Name>>;
    const hasAnswered = await new Promise((resolve) => {
      const timer = setTimeout(resolve, PATIENCE_MS, false);
      remote
        .then(
          () => resolve(true),
          (error) => resolve(!isPassing(error)),
        )
        .finally(() => clearTimeout(timer));
    });
    return (hasAnswered ? undefined : await this.readLocally(name, input)) ?? remote;
  }

  async readLocally<Name extends QueryName>(name: Name, input: Input<Name>): Promise<Output<Name> | undefined> {
    const { copy, session } = this;
    await copy?.ready();
    const { me, language } = session.state.getState();
    if (!copy?.records || copy !== this.copy || !me?.company) return undefined;
    const today = dateIn(new Date(Date.now() + session.transport.clockError).toISOString(), me.company.timeZone);
    try {
      return await localAnswers(copy.records, this.outbox.state.getState().entries, today)[name]?.(input);
    } catch (error) {
      throw error instanceof Refusal
        ? new ApiError(error.status, { code: error.code, message: error.text[language] })
        : error;
    }
  }

  /** Commands that may be queued go through the outbox even when online, so that there is one path. */
  async write<Name extends CommandName>(
    name: Name,
    input: Input<Name> & { clientId?: string },
    queueing: Queueing = {},
  ): Promise<Written<Output<Name>>> {
    if (operationOf(name).queued)
      return (await this.outbox.add(name as QueuedName, input, queueing)) as Written<Output<Name>>;
    const result = await this.session.post(name, input, { upload: queueing.upload, timeoutMs: PATIENT_TIMEOUT_MS });
    this.readAgain();
    return { id: (result as { id?: string }).id, result: result as Output<Name> };
  }

  async download<Name extends DownloadName>(name: Name, input: Input<Name>) {
    return (await this.session.post(name, input as object, { timeoutMs: PATIENT_TIMEOUT_MS })) as NonNullable<
      Sending['upload']
    > & { name: string };
  }

  /** The same for a file of any size, which is never held whole. */
  async startDownload<Name extends DownloadName>(name: Name, input: Input<Name>) {
    const sending = { timeoutMs: PATIENT_TIMEOUT_MS, inPieces: true };
    return (await this.session.post(name, input as object, sending)) as ArrivingFile;
  }

  async refreshMe(): Promise<void> {
    await this.accept(await this.read('me/get', {}));
  }

  /** Resolves once the cache and queue of whoever is signed in are open. */
  settled(): Promise<void> {
    return this.following;
  }

  private async accept(me: Me) {
    if (me.email === this.session.me?.email) await this.session.update({ me });
  }

  private readAgain() {
    void this.cache.queries.invalidateQueries();
    void this.copy?.sync();
  }

  private catchUp() {
    this.readAgain();
    void this.outbox.send();
    this.session.settleSignOut().catch(() => {});
  }

  private follow(): Promise<void> {
    const step = async () => {
      const { me } = this.session;
      if (me?.monitoring) this.monitor?.start({ ...me.monitoring, companyId: me.company?.id });
      if (ownerOf(me) !== this.owner) {
        if (me?.email !== this.state.getState().me?.email) this.state.setState({ me: undefined });
        await this.openStorage((this.owner = ownerOf(me)));
        void this.outbox.send();
      }
      this.state.setState({ isStarted: true, me });
    };
    return (this.following = this.following.then(step, step));
  }

  private async openStorage(owner?: string) {
    const store = this.device.storage.cache;
    const email = this.session.me?.email;
    this.copy?.close();
    this.copy = undefined;
    this.copyState.setState({ syncedAt: undefined });
    this.cache.close();
    // Keys carry a prefix that dies with its owner, so a tab that saves late leaves nothing that is read again.
    const prefix = await this.device.exclusively('cache owner', async () => {
      const stored = await readJson<{ owner: string; prefix: string }>(store, 'owner');
      if (stored && stored.owner === owner) return stored.prefix;
      await store.clear();
      const fresh = owner && this.device.newId();
      if (fresh) await store.set('owner', JSON.stringify({ owner, prefix: fresh }));
      return fresh;
    });
    if (prefix) {
      await this.cache.open(prefix);
      this.copy = new LocalCopy(
        this.device,
        prefix,
        async (cursor) =>
          (await this.session.post('offline/changes', { cursor }, {}, email)) as Output<'offline/changes'>,
        (syncedAt) => void Promise.resolve(this.device.installed).then(() => this.copyState.setState({ syncedAt })),
      );
      void this.copy.sync();
    }
    await this.outbox.load();
  }
}
