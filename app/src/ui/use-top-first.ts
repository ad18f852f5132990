import { useDeferredValue } from 'react';

/** Only the first `count` when a screen opens, so that it shows sooner. The rest, below the fold, follow at once. */
export function useTopFirst<Item>(items: readonly Item[], count: number): readonly Item[] {
  return useDeferredValue(true, items.length <= count) ? items : items.slice(0, count);
}
