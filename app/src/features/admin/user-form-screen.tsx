import { msg } from '@erp/domain/core/text';
import { userDraft, userLabel, type User } from '@erp/domain/identity/entities';
import { roleLabel } from '@erp/domain/identity/roles';
import Plus from 'lucide-react-native/icons/plus';
import { useRead } from '../../data/use-read';
import { TextField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { Loaded } from '../../kit/loaded';
import { PickField } from '../../kit/pick-field';
import { useCommandForm } from '../../kit/use-command-form';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { words } from '../../ui/language';
import { attendanceRoutes, attendanceWords } from '../attendance/routes';
import { siteSource } from '../attendance/site-source';
import { adminWords, roleSource, userSource } from './labels';
import { adminRoutes } from './routes';

const m = {
  invite: msg('Lưu và gửi thư mời', 'Save and invite'),
  emailHint: msg('Mã đăng nhập được gửi đến đây.', 'Sign-in codes are sent here.'),
  managerHint: msg('Được ưu tiên nhận yêu cầu của người này.', 'First in line for this person’s requests.'),
};

function UserForm({ user }: { user?: User }) {
  const go = useGo();
  const form = useCommandForm('users/save', {
    schema: userDraft,
    initial: user,
    onDone: ({ id }) => (id && !user ? go.replace(adminRoutes.user({ id })) : go.back()),
  });
  return (
    <FormScreen form={form} title={user?.fullName ?? adminWords.addUser} action={user ? words.save : m.invite}>
      <Group padded>
        <TextField form={form} name="fullName" label={adminWords.fullName} autoFocus={!user} autoCapitalize="words" />
        <TextField
          form={form}
          name="email"
          label={adminWords.email}
          hint={m.emailHint}
          inputMode="email"
          autoCapitalize="none"
        />
        <PickField form={form} name="roleId" label={roleLabel} source={roleSource} />
        <PickField
          form={form}
          name="managerId"
          label={adminWords.manager}
          hint={m.managerHint}
          source={userSource}
          placeholder={adminWords.none}
        />
        <PickField
          form={form}
          name="siteId"
          label={adminWords.site}
          source={siteSource}
          extra={{ label: attendanceWords.addSite, icon: Plus, ...go.to(attendanceRoutes.newSite()) }}
          placeholder={adminWords.none}
        />
      </Group>
    </FormScreen>
  );
}

export default function UserFormScreen({ id }: { id?: string }) {
  const read = useRead('users/get', id ? { id } : undefined);
  if (!id) return <UserForm />;
  return (
    <Loaded read={read} title={userLabel} width="form">
      {(user) => <UserForm user={user} />}
    </Loaded>
  );
}
