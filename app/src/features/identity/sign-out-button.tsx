import { msg } from '@erp/domain/core/text';
import LogOut from 'lucide-react-native/icons/log-out';
import { useClient, useOutboxEntries } from '../../data/use-client';
import { Button, type Action } from '../../ui/button';
import { usePrompts } from '../../ui/prompts';

const m = {
  signOut: msg('Đăng xuất', 'Sign out'),
  unsent: msg('Còn {count} việc chưa gửi', '{count} things have not been sent', 'One thing has not been sent'),
  kept: msg(
    'Chúng vẫn nằm trên máy này và chỉ được gửi khi bạn đăng nhập lại ở đây.',
    'Your unsent work stays on this device, and is sent only when you sign in here again.',
  ),
  anyway: msg('Vẫn đăng xuất', 'Sign out anyway'),
};

export function SignOutButton({ kind }: Pick<Action, 'kind'>) {
  const { session } = useClient();
  const { confirm } = usePrompts();
  const count = useOutboxEntries().length;

  async function signOut() {
    if (!count || (await confirm({ title: m.unsent({ count }), detail: m.kept, yes: m.anyway, isDangerous: true })))
      await session.signOut();
  }

  return <Button kind={kind} icon={LogOut} label={m.signOut} onPress={() => void signOut()} />;
}
