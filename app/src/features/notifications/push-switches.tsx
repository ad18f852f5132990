import { keysOf } from '@erp/domain/core/collections';
import { msg } from '@erp/domain/core/text';
import { notificationKindLabels } from '@erp/domain/notifications/kinds';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useRead } from '../../data/use-read';
import { NotLoaded } from '../../kit/loaded';
import { PermissionGate } from '../../kit/permission-gate';
import { useCommand } from '../../kit/use-command';
import { Group } from '../../ui/group';
import { SwitchRow } from '../../ui/switch-row';
import { pushWords } from './push-words';
import { usePushPermission } from './use-push';

const m = {
  title: msg('Thông báo đẩy', 'Push notifications'),
  inboxKeepsAll: msg('Loại đã tắt vẫn có trong mục Thông báo.', 'Kinds that are off still reach your inbox.'),
  unavailable: msg(
    'Thiết bị này chưa nhận được thông báo đẩy từ máy chủ. Mọi thông báo vẫn có trong mục Thông báo.',
    'The server cannot push to this device yet. Everything still reaches your inbox.',
  ),
};

export default function PushSwitches() {
  const read = useRead('push/settings', {});
  const permission = usePushPermission();
  const change = useCommand('push/switch');
  if (!read.data) return <NotLoaded read={read} />;
  const { muted } = read.data;
  return (
    <>
      {permission && <PermissionGate of={permission} icon={BellRing} {...pushWords} />}
      <Group title={m.title} footnote={permission ? m.inboxKeepsAll : m.unavailable}>
        {keysOf(notificationKindLabels).map((kind) => (
          <SwitchRow
            key={kind}
            label={notificationKindLabels[kind]}
            isOn={!muted.includes(kind)}
            onChange={(on) => void change.run({ kind, on })}
          />
        ))}
      </Group>
    </>
  );
}
