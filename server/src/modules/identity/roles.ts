import { unique } from '@erp/domain/core/collections';
import type { FieldRule } from '@erp/domain/core/fields';
import { found, malformed, parse } from '@erp/domain/core/refusal';
import { fold, msg, searchWords } from '@erp/domain/core/text';
import { fieldCatalog } from '@erp/domain/field-catalog';
import { roleDraft, roleLabel, type Role } from '@erp/domain/identity/roles';
import { standardName } from '@erp/domain/setup/standard-names';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf, newId, upsertRows } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { keepingAnAdministrator } from './administrators';

const m = {
  unknownField: msg('Không có trường {name} để phân quyền', '{name} is not a field that takes rules'),
  essential: msg(
    'Không ẩn được {name}, vì cần nó để làm việc với bản ghi',
    '{name} cannot be hidden: the record cannot be used without it',
  ),
  twice: msg('{name} có hai quy tắc', '{name} has two rules'),
};

/** A rule that protected nothing would be worse than a refusal. */
function checkFieldRules(rules: readonly FieldRule[]) {
  const nameOf = ({ entity, field }: Omit<FieldRule, 'access'>) => `${entity}.${field}`;
  const catalog = new Map(fieldCatalog().map((field) => [nameOf(field), field]));
  const names = rules.map(nameOf);
  rules.forEach((rule, index) => {
    const name = nameOf(rule);
    const accesses = catalog.get(name)?.accesses;
    const problem = !accesses
      ? m.unknownField
      : !accesses.includes(rule.access)
        ? m.essential
        : names.indexOf(name) < index && m.twice;
    if (problem) throw malformed(`fieldRules.${index}`, problem({ name }));
  });
}

export const listRoles: UseCase<'roles/list'> = async (ctx, input) => {
  const roles = ctx.db.selectFrom('roles').selectAll();
  // A standard role answers to its name in either language, which the database does not know.
  const isMatch = ({ name }: Role) =>
    searchWords(input.search).every((word) => fold(Object.values(standardName(name)).join(' ')).includes(word));
  const matching = input.search
    ? roles.where('id', '=', anyOf((await roles.execute()).filter(isMatch).map((role) => role.id)))
    : roles;
  return pageOfRows(matching, input, { by: ['rank', 'id'], descending: true });
};

export const getRole: UseCase<'roles/get'> = async (ctx, { id }) =>
  found(await ctx.db.selectFrom('roles').selectAll().where('id', '=', id).executeTakeFirst(), roleLabel);

export const saveRole: UseCase<'roles/save'> = (ctx, { id = newId(), ...changes }) =>
  keepingAnAdministrator(ctx, async () => {
    checkFieldRules(changes.fieldRules ?? []);
    const existing = await ctx.db.selectFrom('roles').selectAll().where('id', '=', id).executeTakeFirst();
    const role: Role = existing
      ? { ...existing, ...changes }
      : { id, manages: [], approves: [], alerts: [], approvalLimit: 0, fieldRules: [], ...parse(roleDraft, changes) };
    // Managing a module includes working in it, and losing a module includes managing it.
    role.modules = unique([...role.modules, ...(changes.manages ?? [])]);
    role.manages = unique(role.manages).filter((module) => role.modules.includes(module));
    await upsertRows(ctx.db, 'roles', [role]);
    return role;
  });
