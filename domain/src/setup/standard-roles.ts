import { modules, type Module } from '../core/access';
import type { Field, FieldAccess, FieldRule } from '../core/fields';
import { msg, type Text } from '../core/text';
import { approvalTypes, type Role } from '../identity/roles';
import { itemFields } from '../inventory/items';
import { customerFields } from '../parties/entities';

type Standard = Omit<Role, 'id' | 'name'> & { name: Text };

const rulesFor = (access: FieldAccess, ...fields: Field[]): FieldRule[] =>
  fields.map(({ entity, field }) => ({ entity, field, access }));

function standard(name: Text, rank: number, rights: Partial<Standard> = {}): Standard {
  const manages = rights.manages ?? [];
  const worksIn = [...manages, ...(rights.modules ?? [])];
  const setsTerms = manages.includes('sales') || manages.includes('finance');
  const fieldRules = [
    ...(worksIn.includes('finance') ? [] : rulesFor('hidden', itemFields.cost)),
    ...(setsTerms
      ? []
      : rulesFor(
          'read',
          itemFields.price,
          itemFields.vatRate,
          customerFields.creditLimit,
          customerFields.paymentTermsDays,
        )),
  ];
  return { name, rank, approves: [], alerts: [], approvalLimit: 0, ...rights, modules: worksIn, manages, fieldRules };
}

const headOf = (name: Text, module: Module, alerts: Role['alerts']) =>
  standard(name, 50, {
    manages: [module],
    approves: ['leave', 'overtime', 'expense'],
    approvalLimit: 10_000_000,
    alerts,
  });

const decidesAll = { approves: approvalTypes, approvalLimit: null };

/** The roles that a new company starts with. */
export const standardRoles = {
  administrator: standard(msg('Quản trị viên', 'Administrator'), 100, { manages: [...modules], ...decidesAll }),
  executive: standard(msg('Giám đốc', 'Executive'), 90, {
    manages: modules.filter((module) => module !== 'admin'),
    alerts: ['scrap', 'production'],
    ...decidesAll,
  }),
  chiefAccountant: standard(msg('Kế toán trưởng', 'Chief accountant'), 70, {
    manages: ['finance', 'hr'],
    modules: ['inventory', 'sales'],
    approves: ['spend', 'invoice', 'budget', 'expense'],
    approvalLimit: 50_000_000,
  }),
  salesHead: headOf(msg('Trưởng phòng kinh doanh', 'Sales head'), 'sales', ['order', 'attendance']),
  warehouseManager: headOf(msg('Quản lý kho', 'Warehouse manager'), 'inventory', [
    'lowStock',
    'expiry',
    'shortage',
    'attendance',
  ]),
  foreman: headOf(msg('Quản đốc xưởng', 'Workshop foreman'), 'production', ['scrap', 'production', 'attendance']),
  accountant: standard(msg('Kế toán viên', 'Accountant'), 30, { modules: ['finance', 'inventory'] }),
  salesRep: standard(msg('Nhân viên kinh doanh', 'Sales rep'), 20, { modules: ['sales'] }),
  storekeeper: standard(msg('Thủ kho', 'Storekeeper'), 20, { modules: ['inventory'] }),
  employee: standard(msg('Nhân viên', 'Employee'), 10),
};
export type StandardRole = keyof typeof standardRoles;
