import { auditLabel } from '@erp/domain/admin/contract';
import { worksIn } from '@erp/domain/core/access';
import { roleLabels } from '@erp/domain/identity/roles';
import Building from 'lucide-react-native/icons/building';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { atStart } from '../../kit/code';
import { inSlot, screen, type Feature } from '../../kit/routes';
import FirstSteps from './first-steps';
import FirstStepsOnTop from './first-steps-on-top';
import { adminWords } from './labels';
import { adminRoutes as routes } from './routes';

const admin = worksIn('admin');
const readsPeople = worksIn('admin', 'hr');

export const adminFeature: Feature = {
  screens: [
    screen(routes.company, admin, () => import('./company-screen')),
    screen(routes.users, readsPeople, () => import('./users-screen')),
    screen(routes.newUser, admin, () => import('./user-form-screen')),
    screen(routes.user, readsPeople, () => import('./user-screen')),
    screen(routes.editUser, admin, () => import('./user-form-screen')),
    screen(routes.roles, admin, () => import('./roles-screen')),
    screen(routes.newRole, admin, () => import('./role-screen')),
    screen(routes.role, admin, () => import('./role-screen')),
    screen(routes.thresholds, admin, () => import('./thresholds-screen')),
    screen(routes.fieldRules, admin, () => import('./field-rules-screen')),
  ],
  menu: [
    { group: 'admin', label: adminWords.company, icon: Building, to: routes.company() },
    { group: 'admin', label: adminWords.users, icon: Users, to: routes.users() },
    { group: 'admin', label: adminWords.roles, icon: ShieldCheck, to: routes.roles() },
    { group: 'admin', label: roleLabels.fieldRules, icon: EyeOff, to: routes.fieldRules() },
    { group: 'admin', label: adminWords.thresholds, icon: Gauge, to: routes.thresholds() },
  ],
  slots: [inSlot('homeTop', 0, admin, atStart(FirstStepsOnTop)), inSlot('homeSections', 0, admin, atStart(FirstSteps))],
  records: { user: routes.user },
};

export const auditFeature: Feature = {
  screens: [
    screen(routes.audit, admin, () => import('./audit-screen')),
    screen(routes.auditEntry, admin, () => import('./audit-entry-screen')),
  ],
  menu: [{ group: 'admin', label: auditLabel, icon: ScrollText, to: routes.audit() }],
  slots: (['item', 'customer', 'supplier', 'user'] as const).map((slot) =>
    inSlot(slot, 100, admin, () => import('./record-history')),
  ),
};
