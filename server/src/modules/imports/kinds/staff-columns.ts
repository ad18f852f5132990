import { msg } from '@erp/domain/core/text';
import { roleLabel } from '@erp/domain/identity/roles';
import { standardRoles } from '@erp/domain/setup/standard-roles';
import { activeColumn, type Column } from '../sheet/columns';

export const staffSheet = {
  email: {
    label: msg('E-mail', 'E-mail'),
    type: 'text',
    headings: 'email cong viec, email co quan, work email, email, dia chi email, thu dien tu, login',
    example: 'lan@congty.example',
  },
  fullName: {
    label: msg('Họ và tên', 'Full name'),
    type: 'text',
    headings: 'ho ten, ten nhan vien, ho ten nhan vien, employee name, fullname, name, ten',
    example: 'Nguyễn Thị Lan',
  },
  role: {
    label: roleLabel,
    type: 'text',
    headings: 'chuc vu, chuc danh, vi tri cong viec, job position, job title',
    example: standardRoles.storekeeper.name,
  },
  manager: {
    label: msg('Người quản lý', 'Manager'),
    type: 'text',
    headings: 'quan ly truc tiep, quan ly, email quan ly, manager email',
    example: 'minh@congty.example',
  },
  site: {
    label: msg('Nơi làm việc', 'Work site'),
    type: 'text',
    headings: 'dia diem lam viec, chi nhanh lam viec, work location, site',
    example: msg('Xưởng 1', 'Workshop 1'),
  },
  active: activeColumn,
} satisfies Record<string, Column>;

export type StaffKey = keyof typeof staffSheet;
