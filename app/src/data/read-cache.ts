import { DAY } from '@erp/domain/core/dates';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { readJson, type Store } from './client-device';

const KEPT_FOR = 14 * DAY;
const MOST_KEPT = 200;
/** All of it is read at every start. */
const MOST_CHARACTERS = 2_000_000;
const SAVE_DELAY_MS = 400;

type SavedAnswer = [queryKey: QueryKey, updatedAt: number, data: unknown];

/** The answers that screens have shown, kept on the device so that they show again without a network. */
export class ReadCache {
  // The browser's idea of being online is often wrong, so a read is always tried.
  readonly queries = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: KEPT_FOR, refetchOnWindowFocus: false } },
  });
  private readonly texts = new WeakMap<object, string>();
  private key?: string;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly store: Store) {
    this.queries.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success' && this.key)
        this.timer ??= setTimeout(() => this.save(), SAVE_DELAY_MS);
      // A list opens at its top, so the pages of a long scroll go when it is closed.
      if (event.type === 'observerRemoved' && !event.query.getObserversCount()) {
        const data = firstPages(event.query.state.data);
        if (data !== event.query.state.data) event.query.setState({ data });
      }
    });
  }

  /** Takes an answer from the live socket. A reply that is still on its way may be older, so it is dropped. */
  replace(queryKey: QueryKey, data: unknown): void {
    void this.queries.cancelQueries({ queryKey, exact: true }).then(() => this.queries.setQueryData(queryKey, data));
  }

  readAgain(queryKey: QueryKey): void {
    void this.queries.invalidateQueries({ queryKey, exact: true });
  }

  async open(prefix: string): Promise<void> {
    this.key = `${prefix}/answers`;
    for (const [queryKey, updatedAt, data] of (await readJson<SavedAnswer[]>(this.store, this.key)) ?? [])
      this.queries.setQueryData(queryKey, (newer) => (newer === undefined ? data : undefined), { updatedAt });
  }

  /** Forgets what is in memory, also on screens that are open. */
  close(): void {
    clearTimeout(this.timer);
    this.timer = this.key = undefined;
    this.queries.removeQueries({ predicate: (query) => !query.getObserversCount() });
    void this.queries.resetQueries();
  }

  private save() {
    this.timer = undefined;
    // A read that has just failed offline still holds its last answer, which is the one worth keeping.
    const newest = this.queries
      .getQueryCache()
      .findAll({ predicate: ({ state }) => Boolean(state.data) })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, MOST_KEPT);
    const answers = [];
    let room = MOST_CHARACTERS;
    for (const { queryKey, state } of newest) {
      const data = this.textOf(state.data as object);
      if (data.length > room) continue;
      room -= data.length;
      answers.push(`[${JSON.stringify(queryKey)},${state.dataUpdatedAt},${data}]`);
    }
    // A full disk must not break reading.
    if (this.key) this.store.set(this.key, `[${answers.join()}]`).catch(() => {});
  }

  /** Most answers are the same objects as at the last save, and need not be written out again. */
  private textOf(data: object) {
    const text = this.texts.get(data) ?? JSON.stringify(firstPages(data));
    this.texts.set(data, text);
    return text;
  }
}

const PAGES_KEPT = 4;

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams && pages.length > PAGES_KEPT
    ? { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) }
    : data;
}
