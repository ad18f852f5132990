import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useMember } from '../../data/use-client';
import { ListScreen } from '../../kit/list-screen';
import { useGo } from '../../kit/use-go';
import { words } from '../../ui/language';
import { adminWords, userSource } from './labels';
import { adminRoutes as routes } from './routes';

export default function UsersScreen() {
  const go = useGo();
  return (
    <ListScreen
      name="users/list"
      title={adminWords.users}
      action={
        useMember().mayCall('users/save') && { label: adminWords.addUser, icon: Plus, ...go.to(routes.newUser()) }
      }
      empty={{ icon: Users, title: adminWords.none }}
      open={({ id }) => routes.user({ id })}
      columns={[
        ...userSource.columns,
        { as: 'text', label: adminWords.email, width: 2, value: (user) => user.email },
        {
          as: 'status',
          label: words.status,
          value: (user) => !user.active && { tone: 'quiet', label: adminWords.deactivated },
        },
      ]}
    />
  );
}
