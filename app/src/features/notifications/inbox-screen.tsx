import { msg } from '@erp/domain/core/text';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useClient } from '../../data/use-client';
import { ListScreen } from '../../kit/list-screen';
import { useCommand } from '../../kit/use-command';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { words } from '../../ui/language';
import { inboxLabel } from './routes';

const m = {
  readAll: msg('Đánh dấu đã đọc hết', 'Mark all as read'),
  detail: msg('Nội dung', 'Detail'),
  time: msg('Thời gian', 'Time'),
  unread: msg('Mới', 'New'),
  empty: msg('Chưa có thông báo', 'No notifications yet'),
  emptyDetail: msg('Cảnh báo và yêu cầu dành cho bạn sẽ hiện ở đây.', 'Alerts and requests for you will show here.'),
};

export default function InboxScreen() {
  const go = useGo();
  const client = useClient();
  const format = useFormat();
  const markRead = useCommand('notifications/markRead');
  return (
    <ListScreen
      name="notifications/list"
      title={inboxLabel}
      hasSearch={false}
      tools={[{ label: m.readAll, icon: CheckCheck, isBusy: markRead.isBusy, onPress: () => void markRead.run({}) }]}
      empty={{ icon: Bell, title: m.empty, detail: m.emptyDetail }}
      open={(row) => go.recordLink(row.refType, row.refId)}
      // Offline it simply stays unread.
      onOpen={({ id, read }) => void (read || client.write('notifications/markRead', { id }).catch(() => {}))}
      columns={[
        { as: 'title', label: inboxLabel, value: (row) => row.title },
        { as: 'detail', label: m.detail, width: 3, value: (row) => row.body },
        { as: 'detail', label: m.time, width: 1.3, value: (row) => format.instant(row.createdAt) },
        {
          as: 'status',
          label: words.status,
          value: (row) => !row.read && { tone: 'accent', icon: Bell, label: m.unread },
        },
      ]}
    />
  );
}
