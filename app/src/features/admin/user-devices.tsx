import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useRead } from '../../data/use-read';
import { useCommand } from '../../kit/use-command';
import { useFormat } from '../../kit/use-format';
import { IconButton } from '../../ui/button';
import { Group } from '../../ui/group';
import { usePrompts } from '../../ui/prompts';
import { Row } from '../../ui/row';

const m = {
  none: msg('Chưa đăng nhập ở đâu', 'Not signed in anywhere'),
  unnamed: msg('Chương trình khác', 'Another program'),
  current: msg('Thiết bị này', 'This device'),
  lastSeen: msg('Dùng lần cuối {time}', 'Last used {time}'),
  signOut: msg('Đăng xuất thiết bị', 'Sign this device out'),
  effect: msg(
    'Người dùng sẽ cần mã mới để vào lại. Việc chưa gửi vẫn được giữ trên thiết bị.',
    'It takes a new code to get in again. Unsent work stays on the device.',
  ),
};

export function UserDevices({ userId }: { userId: string }) {
  const format = useFormat();
  const { confirm } = usePrompts();
  const signOut = useCommand('devices/signOut');
  const devices = useRead('devices/list', { userId }).data?.rows;

  async function end(id: string) {
    if (await confirm({ title: m.signOut, detail: m.effect, yes: m.signOut, isDangerous: true }))
      await signOut.run({ id });
  }

  return (
    <Group title={contract['devices/list'].title}>
      {devices?.length === 0 && <Row title={m.none} />}
      {devices?.map(({ id, deviceName, lastSeenAt, isCurrent }) => (
        <Row
          key={id}
          icon={Smartphone}
          title={deviceName ?? m.unnamed}
          detail={isCurrent ? m.current : m.lastSeen({ time: format.instant(lastSeenAt) })}
          end={!isCurrent && <IconButton kind="danger" icon={LogOut} label={m.signOut} onPress={() => void end(id)} />}
        />
      ))}
    </Group>
  );
}
