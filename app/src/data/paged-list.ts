import type { Input, ListName, RowOf } from '@erp/domain/contract';
import type { Page } from '@erp/domain/core/schemas';
import { hashKey, type InfiniteData } from '@tanstack/react-query';
import type { Client } from './client';
import { isLocalCursor } from './local/local-answers';

type Cursor = string | null;

/** While the view is within this many pages of the top, the list is read again from its start. */
const NEAR_TOP = 4;
const MOST_FOLLOWED = 4;
/** Pages that are scrolled past sooner than this are not subscribed to. */
const SETTLE_MS = 300;

/**
 * How a list's pages are read and kept live. Only the pages in view are followed, and only those around them are read
 * again, so a change costs the same at any depth. The others catch up when they come back into view.
 */
export class PagedList<Name extends ListName> {
  readonly queryKey;
  private readonly hash;
  private readonly latest = new Map<Cursor, unknown>();
  private inView = { first: 0, last: Infinity };
  private onMoved?: () => void;

  constructor(
    private readonly client: Client,
    private readonly name: Name,
    private readonly input: Input<Name> | undefined,
  ) {
    this.queryKey = [name, input, 'pages'] as const;
    this.hash = hashKey(this.queryKey);
  }

  /** For an infinite query, which goes through every page whenever it is read again. */
  options() {
    return {
      queryKey: this.queryKey,
      initialPageParam: null as Cursor,
      queryFn: async ({ pageParam: cursor }: { pageParam: Cursor }) => {
        const index = this.held.pageParams.indexOf(cursor);
        const kept =
          this.isNearView(index) || (index === 0 && this.hasChangedSource) ? undefined : this.held.pages[index];
        const input = { ...this.input, cursor } as Input<Name>;
        return kept ?? ((await this.client.read(this.name, input)) as Page<RowOf<Name>>);
      },
      // Pages below the view that no longer join up are dropped, and scrolling reads them anew.
      getNextPageParam: ({ nextCursor }: Page<RowOf<Name>>, { length }: unknown[]) =>
        length <= this.inView.last + 1 || this.held.pageParams[length] === nextCursor ? nextCursor : null,
    };
  }

  showRows(firstRow: number, lastRow: number): void {
    const [first, last] = [this.pageOf(firstRow), this.pageOf(lastRow)];
    if (first !== this.inView.first || last !== this.inView.last) this.onMoved?.();
    this.inView = { first, last };
  }

  async loadMore(query: Record<'fetchNextPage' | 'refetch', () => Promise<{ isError: boolean }>>): Promise<void> {
    this.inView.last = Math.max(this.inView.last, this.held.pages.length - 1);
    const { isError } = await query.fetchNextPage();
    if (isError && this.hasChangedSource && !(await query.refetch()).isError) await query.fetchNextPage();
  }

  /** Keeps the pages in view live, until the function that it returns is called. */
  follow(): () => void {
    const followed = new Map<Cursor, () => void>();
    const followOnly = (cursors: Cursor[]) => {
      for (const [cursor, stop] of followed) if (!cursors.includes(cursor) && followed.delete(cursor)) stop();
      for (const cursor of cursors) if (!followed.has(cursor)) followed.set(cursor, this.subscribe(cursor));
    };

    let timer: ReturnType<typeof setTimeout> | undefined;
    this.onMoved = () => {
      clearTimeout(timer);
      timer = setTimeout(() => followOnly(this.cursorsInView()), SETTLE_MS);
    };
    const stopWatching = this.queries.getQueryCache().subscribe((event) => {
      if (event.query.queryHash === this.hash && event.type === 'updated') this.onMoved?.();
    });
    followOnly(this.cursorsInView());

    return () => {
      stopWatching();
      clearTimeout(timer);
      this.onMoved = undefined;
      followOnly([]);
    };
  }

  private get queries() {
    return this.client.cache.queries;
  }

  private get query() {
    return this.queries.getQueryCache().get<InfiniteData<Page<RowOf<Name>>, Cursor>>(this.hash);
  }

  private get held() {
    return this.query?.state.data ?? { pages: [], pageParams: [null] };
  }

  /** The server and the local copy cannot go on from each other's pages, so the list is then read from its start. */
  private get hasChangedSource() {
    const { isOnline } = this.client.session.transport.state.getState();
    return isLocalCursor({ cursor: this.held.pages[0]?.nextCursor }) === isOnline;
  }

  get isLoadingMore(): boolean {
    const state = this.query?.state;
    return state?.fetchStatus === 'fetching' && state.fetchMeta?.fetchMore !== undefined;
  }

  private pageOf(row: number) {
    let rowsSoFar = 0;
    const index = this.held.pages.findIndex(({ rows }) => (rowsSoFar += rows.length) > row);
    return index < 0 ? this.held.pageParams.length - 1 : index;
  }

  private isNearView(index: number) {
    const { first, last } = this.inView;
    return index <= last + 1 && (first < NEAR_TOP || index >= first - 1);
  }

  private cursorsInView() {
    const cursors = this.held.pageParams.slice(this.inView.first, this.inView.last + 1);
    return cursors.filter((cursor) => !isLocalCursor({ cursor })).slice(0, MOST_FOLLOWED);
  }

  private subscribe(cursor: Cursor) {
    return this.client.live.subscribe({
      name: this.name,
      input: { ...this.input, cursor: cursor ?? undefined },
      onData: (page) => void this.accept(cursor, page as Page<RowOf<Name>>),
      onRefused: () => this.client.cache.readAgain(this.queryKey),
    });
  }

  private async accept(cursor: Cursor, page: Page<RowOf<Name>>) {
    if (cursor === null && this.held.pages.length <= 1 && !this.isLoadingMore)
      return this.client.cache.replace(this.queryKey, { pages: [page], pageParams: [null] });

    this.latest.set(cursor, page);
    // A read that is under way would put back the pages that it started with.
    while (this.query?.state.fetchStatus === 'fetching') await this.nextChange();
    if (this.latest.get(cursor) !== page) return;
    this.latest.delete(cursor);

    const { pages, pageParams } = this.held;
    const old = pages[pageParams.indexOf(cursor)];
    if (old?.nextCursor === page.nextCursor)
      this.queries.setQueryData(this.queryKey, {
        pageParams,
        pages: pages.map((each) => (each === old ? page : each)),
      });
    // Rows have moved from one page to the next.
    else if (old) this.client.cache.readAgain(this.queryKey);
  }

  private nextChange() {
    return new Promise<void>((resolve) => {
      const stop = this.queries.getQueryCache().subscribe(() => resolve(stop()));
    });
  }
}
