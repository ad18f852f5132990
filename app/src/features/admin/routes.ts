import { route } from '../../kit/routes';

export const adminRoutes = {
  company: route('Company', 'admin/company'),
  users: route('Users', 'admin/users'),
  newUser: route('NewUser', 'admin/users/new'),
  user: route<{ id: string }>('User', 'admin/users/:id'),
  editUser: route<{ id: string }>('EditUser', 'admin/users/:id/edit'),
  roles: route('Roles', 'admin/roles'),
  newRole: route('NewRole', 'admin/roles/new'),
  role: route<{ id: string }>('Role', 'admin/roles/:id'),
  fieldRules: route<{ roleId?: string }>('FieldRules', 'admin/field-permissions'),
  thresholds: route('Thresholds', 'admin/approval-thresholds'),
  audit: route<{ userId?: string; recordId?: string }>('Audit', 'admin/audit'),
  auditEntry: route<{ id: string }>('AuditEntry', 'admin/audit/:id'),
};
