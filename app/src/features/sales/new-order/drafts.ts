import type { OrderInput } from '@erp/domain/sales/orders';
import { useEffect, useMemo, useState } from 'react';
import { readJson } from '../../../data/client-device';
import { useMember } from '../../../data/use-client';
import { useIsInView } from '../../../data/in-view';
import { useDevice } from '../../../device';
import type { Form } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';

/** Stored on the device, where it outlives upgrades: fields may be added but never changed. */
export interface OrderDraft {
  id: string;
  savedAt: string;
  order: Partial<OrderInput>;
}

/** Drafts live apart from the cache, which signing out erases, and under their user's id. */
function useDraftStore() {
  const { storage, exclusively } = useDevice();
  const prefix = `order drafts/${useMember().user.id}/`;
  return useMemo(() => {
    const store = storage.settings;
    const inTurn = <Result>(work: () => Promise<Result>) => exclusively('order drafts', work);
    return {
      save: (draft: OrderDraft) => inTurn(() => store.set(prefix + draft.id, JSON.stringify(draft))),
      remove: (id: string) => inTurn(() => store.remove(prefix + id)),
      list: () =>
        inTurn(async () => {
          const keys = (await store.keys()).filter((key) => key.startsWith(prefix));
          const drafts = await Promise.all(keys.map((key) => readJson<OrderDraft>(store, key)));
          return drafts.flatMap((draft) => draft ?? []).sort((a, b) => b.savedAt.localeCompare(a.savedAt));
        }),
    };
  }, [storage, exclusively, prefix]);
}

/** The person's drafts, newest first, as they were when the screen last came into view. */
export function useDrafts(): OrderDraft[] | undefined {
  const store = useDraftStore();
  const isInView = useIsInView();
  const [drafts, setDrafts] = useState<OrderDraft[]>();
  useEffect(() => {
    if (isInView) store.list().then(setDrafts, () => setDrafts([]));
  }, [store, isInView]);
  return drafts;
}

/** Saves a form at every change once it has a line. `isKept` turns false if the device cannot. */
export function useKeptDraft({ watch, isSaved }: Form<OrderInput>, givenId: string | undefined, isWanted: boolean) {
  const store = useDraftStore();
  const { newId } = useDevice();
  const { setParams } = useGo();
  const [{ id, putInAddress }] = useState(() => ({ id: givenId ?? newId(), putInAddress: setParams }));
  const [hasFailed, setFailed] = useState(false);
  const order = watch();
  const text = order.lines.length > 0 && JSON.stringify(order);
  const exists = isWanted && text !== false;

  useEffect(() => {
    if (!isWanted || isSaved.current) return;
    const writing = text
      ? store.save({ id, savedAt: new Date().toISOString(), order: JSON.parse(text) as OrderInput })
      : store.remove(id);
    writing.catch(() => setFailed(true));
  }, [store, id, text, isWanted, isSaved]);
  useEffect(() => void (exists && putInAddress({ draft: id })), [exists, id, putInAddress]);

  return { isKept: isWanted && !hasFailed, discard: () => void store.remove(id) };
}
