import { inEachLanguage, msg, type Text } from '@erp/domain/core/text';
import { userLabel } from '@erp/domain/identity/entities';
import { moduleLabels, roleLabel, roleLabels } from '@erp/domain/identity/roles';
import { standardName } from '@erp/domain/setup/standard-names';
import type { Source } from '../../kit/picker';

export const adminWords = {
  company: msg('Thông tin công ty', 'Company settings'),
  users: msg('Người dùng', 'Users'),
  addUser: msg('Thêm người dùng', 'Add user'),
  roles: msg('Vai trò', 'Roles'),
  addRole: msg('Thêm vai trò', 'Add role'),
  thresholds: msg('Hạn mức duyệt', 'Approval thresholds'),
  fullName: msg('Họ tên', 'Full name'),
  email: msg('E-mail công việc', 'Work e-mail'),
  manager: msg('Người quản lý', 'Manager'),
  site: msg('Nơi làm việc', 'Work site'),
  deactivated: msg('Đã khóa', 'Deactivated'),
  noLimit: msg('Không giới hạn', 'No limit'),
  none: msg('Không có', 'None'),
};

export const labelsOf = <Key extends string>(keys: readonly Key[], labels: Record<Key, Text>): Text =>
  inEachLanguage((language) => keys.map((key) => labels[key][language]).join(', '));

export const roleSource: Source<'roles/list'> = {
  list: 'roles/list',
  columns: [
    { as: 'title', label: roleLabel, value: (role) => standardName(role.name) },
    { as: 'detail', label: roleLabels.modules, width: 3, value: (role) => labelsOf(role.modules, moduleLabels) },
  ],
};

export const userSource: Source<'users/list'> = {
  list: 'users/list',
  input: { active: true },
  columns: [
    { as: 'title', label: userLabel, value: (user) => user.fullName },
    { as: 'detail', label: roleLabel, width: 2, value: (user) => standardName(user.roleName) },
  ],
};
