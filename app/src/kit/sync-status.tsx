import { msg } from '@erp/domain/core/text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState } from 'react';
import { useClient, useIsOnline, useOutboxEntries } from '../data/use-client';
import { useFreshness, type Read } from '../data/use-read';
import { Badge } from '../ui/badge';
import { joined } from '../ui/language';
import { Inline } from '../ui/layout';
import { size, space } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { outboxLabels } from './pending-writes';
import { outboxRoute } from './shared-routes';
import { useFormat } from './use-format';
import { useGo } from './use-go';

/** A quick answer needs no badge, which would only flicker. */
const SLOW_MS = 1000;

const m = {
  offline: msg('Ngoại tuyến', 'Offline'),
  lastUpdated: msg('Cập nhật lần cuối {time}', 'Last updated {time}'),
  syncing: msg('Đang đồng bộ', 'Syncing'),
};

function useHasLasted(isSo: boolean): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasLasted(isSo), isSo ? SLOW_MS : 0);
    return () => clearTimeout(timer);
  }, [isSo]);
  return isSo && hasLasted;
}

/** How fresh a screen is, and what the outbox holds. It shows nothing when all is well. */
export function SyncStatus({ read, showsOutbox }: { read?: Read<unknown>; showsOutbox: boolean }) {
  const go = useGo();
  const { syncedAt = Infinity } = useClient().copyState.getState();
  const format = useFormat();
  const isOnline = useIsOnline();
  const entries = useOutboxEntries();
  const refused = showsOutbox ? entries.filter((entry) => entry.refusal).length : 0;
  const waiting = entries.filter((entry) => !entry.refusal).length;
  const isWaiting = useHasLasted(waiting > 0) && showsOutbox;
  const freshness = useFreshness(read);
  const isSyncing = useHasLasted(freshness.isFetching && isOnline);
  const isStale = !isOnline || Boolean(read?.error && read.data);
  if (!isStale && !isSyncing && !isWaiting && !refused) return null;

  // An answer from the local copy is as old as the copy, however lately it was read.
  const updatedAt = Math.min(freshness.updatedAt, syncedAt);
  const lastUpdated =
    Boolean(read?.data && freshness.updatedAt) &&
    m.lastUpdated({ time: format.instant(new Date(updatedAt).toISOString()) });
  return (
    <Inline wrap gap={0} style={{ columnGap: space(2), paddingHorizontal: space(4), paddingBottom: space(2) }}>
      {isStale && <Badge tone="warning" icon={CloudOff} label={joined(!isOnline && m.offline, lastUpdated)} />}
      {isSyncing && <Badge tone="accent" icon={RefreshCw} label={m.syncing} />}
      {(isWaiting || refused > 0) && (
        <Touchable fades {...go.to(outboxRoute())} style={{ minHeight: size.target, justifyContent: 'center' }}>
          {refused ? (
            <Badge tone="bad" label={joined(outboxLabels.refused, String(refused))} />
          ) : (
            <Badge tone="accent" label={joined(outboxLabels.waiting, String(waiting))} />
          )}
        </Touchable>
      )}
    </Inline>
  );
}
