import { MINUTE } from '@erp/domain/core/dates';
import { useEffect, useState } from 'react';
import { useClient, useIsOnline } from './use-client';
import { useSteady, type Asked } from './use-read';

const FRESH_FOR = 15 * MINUTE;

/**
 * Reads these into the cache, one at a time and again as they age, so that their screens open without a network.
 * `undefined` means that it is not yet known what to read.
 */
export function useKeptForOffline(given: Required<Asked>[] | undefined): void {
  const client = useClient();
  const isOnline = useIsOnline();
  const reads = useSteady(given);
  const [hasRead, setHasRead] = useState(false);

  useEffect(() => {
    if (!isOnline || !reads) return;
    let isStopped = false;
    const readAll = async () => {
      for (const { name, input } of reads) {
        if (isStopped) return;
        const queryFn = () => client.read(name, input);
        await client.cache.queries.prefetchQuery({ queryKey: [name, input], queryFn, staleTime: FRESH_FOR });
      }
      setHasRead(true);
    };
    void readAll();
    const timer = setInterval(() => void readAll(), FRESH_FOR / 3);
    return () => {
      isStopped = true;
      clearInterval(timer);
    };
  }, [client, isOnline, reads]);

  useEffect(() => {
    if (!isOnline || hasRead) return;
    client.readingAhead.setState((count) => count + 1);
    return () => client.readingAhead.setState((count) => count - 1);
  }, [client, isOnline, hasRead]);
}
