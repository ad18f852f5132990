import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';
import { useClient, useIsOnline } from '../data/use-client';
import type { DeviceFile } from '../device';

export const uriOf = ({ contentType, bytes }: Omit<DeviceFile, 'name'>) =>
  `data:${contentType};base64,${fromByteArray(bytes)}`;

/** A stored photo, to show. It stays in memory alone: faces and receipts are not kept on the device. */
export function usePhoto(id: string | undefined): { uri?: string; hasFailed?: boolean } {
  const client = useClient();
  const isOnline = useIsOnline();
  const [loaded, setLoaded] = useState<{ id: string; uri?: string; hasFailed?: boolean }>();
  const current = loaded?.id === id ? loaded : undefined;
  const isShown = current?.uri !== undefined;

  useEffect(() => {
    if (!id || isShown) return;
    let isWanted = true;
    client.download('files/download', { id }).then(
      (file) => isWanted && setLoaded({ id, uri: uriOf(file) }),
      () => isWanted && setLoaded({ id, hasFailed: true }),
    );
    return () => void (isWanted = false);
  }, [client, id, isShown, isOnline]);

  return current ?? {};
}
