import { msg } from '@erp/domain/core/text';
import { userLabel, type User } from '@erp/domain/identity/entities';
import { roleLabel } from '@erp/domain/identity/roles';
import { standardName } from '@erp/domain/setup/standard-names';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { Loaded } from '../../kit/loaded';
import { Screen } from '../../kit/screen';
import { Slot } from '../../kit/screen-at';
import { useCommand } from '../../kit/use-command';
import { useGo } from '../../kit/use-go';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { words } from '../../ui/language';
import { usePrompts } from '../../ui/prompts';
import { Fact, Row } from '../../ui/row';
import { adminWords } from './labels';
import { adminRoutes as routes } from './routes';
import { UserDevices } from './user-devices';

const m = {
  activity: msg('Những gì người này đã làm', 'What this person has done'),
  deactivate: msg('Khóa tài khoản', 'Deactivate'),
  reactivate: msg('Mở lại tài khoản', 'Reactivate'),
  question: msg('Khóa tài khoản của {fullName}?', 'Deactivate {fullName}?'),
  effect: msg(
    'Người này bị đăng xuất ngay trên mọi thiết bị, và dữ liệu khuôn mặt bị xóa. Chứng từ của họ được giữ nguyên.',
    'They are signed out everywhere at once, and their face data is erased. Their records stay.',
  ),
};

function ActiveSwitch({ user }: { user: User }) {
  const { confirm } = usePrompts();
  const save = useCommand('users/save');

  async function toggle() {
    if (
      user.active &&
      !(await confirm({ title: m.question(user), detail: m.effect, yes: m.deactivate, isDangerous: true }))
    )
      return;
    await save.run({ id: user.id, active: !user.active });
  }

  return (
    <Button
      kind={user.active ? 'danger' : 'soft'}
      label={user.active ? m.deactivate : m.reactivate}
      isBusy={save.isBusy}
      onPress={() => void toggle()}
    />
  );
}

export default function UserScreen({ id }: { id: string }) {
  const go = useGo();
  const isAdmin = useMember().mayCall('users/save');
  return (
    <Loaded read={useRead('users/get', { id })} title={userLabel}>
      {(user) => (
        <Screen
          title={user.fullName}
          subtitle={user.email}
          tools={[isAdmin && { label: words.edit, icon: Pencil, ...go.to(routes.editUser({ id })) }]}
        >
          {!user.active && <Banner tone="quiet" label={adminWords.deactivated} />}
          <Group>
            <Fact label={roleLabel} value={standardName(user.roleName)} {...go.to(routes.role({ id: user.roleId }))} />
            <Fact label={adminWords.manager} value={user.managerName ?? adminWords.none} />
            <Fact label={adminWords.site} value={user.siteName ?? adminWords.none} />
            {isAdmin && <Row icon={ScrollText} title={m.activity} {...go.to(routes.audit({ userId: id }))} />}
          </Group>
          {isAdmin && user.active && <UserDevices userId={id} />}
          <Slot name="user" id={id} />
          {isAdmin && <ActiveSwitch user={user} />}
        </Screen>
      )}
    </Loaded>
  );
}
