import type { Input, ListName, Output, QueryName, RowOf } from '@erp/domain/contract';
import {
  hashKey,
  keepPreviousData,
  notifyManager,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type RefetchOptions,
} from '@tanstack/react-query';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { InViewContext, useWhileInView } from './in-view';
import { PagedList } from './paged-list';
import { isPassing } from './transport';
import { useClient } from './use-client';

export interface Asked {
  name: QueryName;
  input?: object;
}

/** It changes only with the answer, so a read that finds nothing new draws nothing. `useFreshness` tells the rest. */
export interface Read<Data> {
  asked: Asked;
  queryKey: QueryKey;
  data?: Data;
  error: Error | null;
  retry(): void;
}

interface Query {
  error: Error | null;
  refetch: (options?: RefetchOptions) => unknown;
}

/** The same object for as long as its content is the same. */
export function useSteady<Value extends object>(value: Value | undefined) {
  const hash = hashKey([value]);
  return useMemo(() => (JSON.parse(hash) as [Value | null])[0] ?? undefined, [hash]);
}

/** Only screens in view ask. */
const useEnabled = (input: unknown) => input !== undefined && use(InViewContext).getState;

function useLive({ refetch }: Query, input: unknown, follow: () => () => void) {
  const isAsked = input !== undefined;
  useWhileInView(
    useCallback(
      (isReturning) => {
        if (!isAsked) return;
        if (isReturning) refetch({ cancelRefetch: false });
        return follow();
      },
      [isAsked, refetch, follow],
    ),
  );
}

function answerOf<Data>({ error, refetch }: Query, data?: Data) {
  const isRefused = error !== null && !isPassing(error);
  return { data: isRefused ? undefined : data, error, retry: () => void refetch() };
}

/** A query's answer: cached, then fetched, then live. An input of `undefined` asks nothing. */
export function useRead<Name extends QueryName>(name: Name, given: Input<Name> | undefined): Read<Output<Name>> {
  const client = useClient();
  const input = useSteady(given);
  const queryKey = useMemo(() => [name, input], [name, input]);
  const query = useQuery({
    queryKey,
    enabled: useEnabled(input),
    queryFn: () => client.read(name, input as Input<Name>),
  });
  const follow = useCallback(
    () =>
      client.live.subscribe({
        name,
        input,
        onData: (data) => client.cache.replace(queryKey, data),
        onRefused: () => client.cache.readAgain(queryKey),
      }),
    [client, name, input, queryKey],
  );
  useLive(query, input, follow);
  return { ...answerOf(query, query.data), asked: { name, input }, queryKey };
}

export interface ListRead<Row> extends Read<Row[]> {
  hasMore: boolean;
  loadMore: () => void;
  /** A list that can grow long says which rows are in view, and only those are kept live. */
  showRows: (first: number, last: number) => void;
}

/** A list's rows, a page at a time. The last rows stay in view while a new search or filter loads. */
export function useList<Name extends ListName>(name: Name, given: Input<Name> | undefined): ListRead<RowOf<Name>> {
  const client = useClient();
  const input = useSteady(given);
  const list = useMemo(() => new PagedList(client, name, input), [client, name, input]);
  const query = useInfiniteQuery({ ...list.options(), enabled: useEnabled(input), placeholderData: keepPreviousData });
  const follow = useCallback(() => list.follow(), [list]);
  useLive(query, input, follow);

  const pages = query.data?.pages;
  // Several times as fast as flatMap, which matters at hundreds of pages.
  const rows = useMemo(() => pages && ([] as RowOf<Name>[]).concat(...pages.map((page) => page.rows)), [pages]);
  const hasMore = !query.isPlaceholderData && Boolean(pages?.at(-1)?.nextCursor);
  return {
    ...answerOf(query, rows),
    asked: { name, input },
    queryKey: list.queryKey,
    hasMore,
    showRows: (first, last) => list.showRows(first, last),
    loadMore() {
      if (hasMore && !list.isLoadingMore) void list.loadMore(query);
    },
  };
}

/** Whether a read is being fetched, and when it was last answered. */
export function useFreshness(read: Read<unknown> | undefined) {
  const { queries } = useClient().cache;
  const state = useSyncExternalStore(
    useCallback((notify) => queries.getQueryCache().subscribe(notifyManager.batchCalls(notify)), [queries]),
    () => read && queries.getQueryState(read.queryKey),
  );
  return { isFetching: state?.fetchStatus === 'fetching', updatedAt: state?.dataUpdatedAt ?? 0 };
}
