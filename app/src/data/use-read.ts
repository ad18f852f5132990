import type { Input, ListName, Output, QueryName, RowOf } from '@erp/domain/contract';
import type { Page } from '@erp/domain/core/schemas';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo } from 'react';
import type { Client } from './client';
import { isPassing } from './transport';
import { useClient } from './use-client';

/** False while another screen covers this one. Only screens in view subscribe. */
export const InViewContext = createContext(true);

export interface Asked {
  name: QueryName;
  input?: object;
}

export interface Read<Data> {
  asked?: Asked;
  data?: Data;
  error: Error | null;
  isFetching: boolean;
  updatedAt: number;
  retry(): void;
}

type OnFrame = (client: Client, key: QueryKey, data: unknown) => void;

function useLive(name: QueryName, queryKey: QueryKey, input: unknown, onFrame: OnFrame) {
  const client = useClient();
  const isWanted = use(InViewContext) && input !== undefined;
  const hash = hashKey(queryKey);
  useEffect(() => {
    if (!isWanted) return;
    const key = JSON.parse(hash) as QueryKey;
    return client.live.subscribe({
      name,
      input: key[1],
      onData: (data) => onFrame(client, key, data),
      onRefused: () => void client.cache.queries.invalidateQueries({ queryKey: key, exact: true }),
    });
  }, [client, name, hash, isWanted, onFrame]);
  return isWanted;
}

const replaceData: OnFrame = ({ cache: { queries } }, queryKey, data) => {
  // A reply that is still on its way may be older than this frame.
  void queries.cancelQueries({ queryKey, exact: true }).then(() => queries.setQueryData(queryKey, data));
};

const replaceFirstPage: OnFrame = (client, queryKey, page) => {
  const pages = client.cache.queries.getQueryData<InfiniteData<unknown>>(queryKey)?.pages ?? [];
  if (pages.length <= 1) replaceData(client, queryKey, { pages: [page], pageParams: [null] });
  // Rows may have moved from one page to the next, so they are all read again.
  else if (hashKey([page]) !== hashKey([pages[0]]))
    void client.cache.queries.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
};

function readOf<Data>(
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'dataUpdatedAt'> & { refetch(): unknown },
  data?: Data,
): Read<Data> {
  const isRefused = query.error !== null && !isPassing(query.error);
  return {
    data: isRefused ? undefined : data,
    error: query.error,
    isFetching: query.isFetching,
    updatedAt: query.dataUpdatedAt,
    retry: () => void query.refetch(),
  };
}

/** A query's answer: cached, then fetched, then live. An input of `undefined` asks nothing. */
export function useRead<Name extends QueryName>(name: Name, input: Input<Name> | undefined): Read<Output<Name>> {
  const client = useClient();
  const queryKey = [name, input];
  const enabled = useLive(name, queryKey, input, replaceData);
  const query = useQuery({ queryKey, enabled, queryFn: () => client.read(name, input as Input<Name>) });
  return { ...readOf(query, query.data), asked: { name, input } };
}

export interface ListRead<Row> extends Read<Row[]> {
  hasMore: boolean;
  loadMore(): void;
}

/** A list's rows, a page at a time. The last rows stay in view while a new search or filter loads. */
export function useList<Name extends ListName>(name: Name, input: Input<Name> | undefined): ListRead<RowOf<Name>> {
  const client = useClient();
  const queryKey = [name, input, 'pages'];
  const query = useInfiniteQuery({
    queryKey,
    enabled: useLive(name, queryKey, input, replaceFirstPage),
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam }) =>
      (await client.read(name, { ...input, cursor: pageParam } as Input<Name>)) as Page<RowOf<Name>>,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => query.data?.pages.flatMap((page) => page.rows), [query.data]);
  const loadMore = () => void (query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage());
  return { ...readOf(query, rows), asked: { name, input }, hasMore: query.hasNextPage, loadMore };
}
