import {
  operationOf,
  type CommandName,
  type DownloadName,
  type Input,
  type Output,
  type QueryName,
  type QueuedName,
} from '@erp/domain/contract';
import { createStore } from 'zustand/vanilla';
import { readJson, type ClientDevice } from './client-device';
import { Live } from './live';
import type { Monitor } from './monitor';
import { Outbox, type Queueing, type Written } from './outbox';
import { ReadCache } from './read-cache';
import { Session, type Me } from './session';
import { PATIENT_TIMEOUT_MS, type Sending } from './transport';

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
    this.cache.queries.clear();
    this.cache.close();
  }

  async read<Name extends QueryName>(name: Name, input: Input<Name>): Promise<Output<Name>> {
    return (await this.session.post(name, input)) as Output<Name>;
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
    if (prefix) await this.cache.open(prefix);
    await this.outbox.load();
  }
}
