import type { Item } from '@erp/domain/inventory/items';
import { useCallback, useEffect, useState } from 'react';
import { useClient } from '../../../data/use-client';

/** The items of a document's lines. Those not met on this screen, as when a refused one is reopened, are read in turn. */
export function useKnownItems(ids: readonly string[]) {
  const client = useClient();
  const [items, setItems] = useState<Record<string, Item | undefined>>({});
  const settle = useCallback((id: string, item?: Item) => setItems((known) => ({ ...known, [id]: item })), []);
  const missing = ids.find((id) => !(id in items));

  useEffect(() => {
    if (!missing) return;
    client.read('items/get', { id: missing }).then(
      (item) => settle(missing, item),
      () => settle(missing),
    );
  }, [client, missing, settle]);

  return { items, remember: (item: Item) => settle(item.id, item) };
}
