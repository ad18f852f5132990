import { msg } from '@erp/domain/core/text';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useStore } from 'zustand';
import { useClient } from '../../data/use-client';
import { outboxRoute } from '../../kit/shared-routes';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';

const m = {
  ready: msg('Sẵn sàng làm việc khi mất mạng', 'Ready to work offline'),
  synced: msg('Dữ liệu tính đến {time}', 'Data as of {time}'),
  fetching: msg('Đang tải dữ liệu để dùng khi mất mạng', 'Fetching data for working offline'),
};

/** Lets someone check before they leave the signal behind. */
export default function OfflineReadiness() {
  const format = useFormat();
  const syncedAt = useStore(useClient().copyState, (state) => state.syncedAt);
  const isReadingAhead = useStore(useClient().readingAhead) > 0;
  const ready =
    !isReadingAhead &&
    syncedAt &&
    ({
      title: m.ready,
      iconTone: 'good',
      detail: m.synced({ time: format.instant(new Date(syncedAt).toISOString()) }),
    } as const);
  return (
    <Group>
      <Row icon={CloudDownload} title={m.fetching} {...ready} {...useGo().to(outboxRoute())} />
    </Group>
  );
}
