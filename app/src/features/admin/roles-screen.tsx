import { roleLabels } from '@erp/domain/identity/roles';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ListScreen } from '../../kit/list-screen';
import { useGo } from '../../kit/use-go';
import { adminWords, roleSource } from './labels';
import { adminRoutes as routes } from './routes';

export default function RolesScreen() {
  return (
    <ListScreen
      name="roles/list"
      title={adminWords.roles}
      action={{ label: adminWords.addRole, icon: Plus, ...useGo().to(routes.newRole()) }}
      empty={{ icon: ShieldCheck, title: adminWords.none }}
      open={({ id }) => routes.role({ id })}
      columns={[...roleSource.columns, { as: 'number', label: roleLabels.rank, value: (role) => String(role.rank) }]}
    />
  );
}
