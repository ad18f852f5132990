import type { Input } from '@erp/domain/contract';
import { indexById } from '@erp/domain/core/collections';
import { numberText } from '@erp/domain/core/format';
import { email as emailSchema } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { userDraft } from '@erp/domain/identity/entities';
import { standardName } from '@erp/domain/setup/standard-names';
import { sql } from 'kysely';
import type { Ctx } from '../../../kernel/context';
import { newId } from '../../../kernel/db/rows';
import { saveUsers, type OnLeaving } from '../../identity/save-users';
import { forEachInBatches, inBatches, readInBatches, savedInBatches } from '../batches';
import { ifGiven, withoutEmpty, type Row } from '../sheet/columns';
import { claimedTwice, finderOf, firstRows, type Importer } from './importer';
import { staffSheet, type StaffKey } from './staff-columns';

type Draft = Input<'users/save'>;

const m = {
  unknown: msg(
    'Không có “{name}” trong công ty. Hãy thêm trước, sửa tên, hoặc chọn không nhập cột này.',
    'The company has no “{name}”. Add it first, correct the name, or leave this column out.',
  ),
  several: msg(
    'Có nhiều “{name}”. Với người quản lý, hãy ghi e-mail.',
    'There is more than one “{name}”. For a manager, give the e-mail.',
  ),
  ownManager: msg('Một người không thể tự quản lý mình.', 'A person cannot be their own manager.'),
  ownRights: msg(
    'Không thể tự đổi vai trò hay khóa tài khoản của mình bằng tệp. Hãy xóa dòng này.',
    'A file cannot change your own role or deactivate you. Remove this row.',
  ),
  taken: msg('E-mail này đã có người dùng. Hãy nhập e-mail khác.', 'This e-mail is already in use. Enter another.'),
  noRole: msg('Không ghi vai trò, nên sẽ là “{name}”.', 'No role is given, so it will be “{name}”.'),
  invited: msg('Thư mời sẽ gửi', 'Invitations to be e-mailed'),
};

const personal = userDraft.pick({ email: true, fullName: true });

/** The company's people, roles and sites, with the file's people among them, since a manager may be new too. */
async function loadCompany(ctx: Ctx, rows: Row<StaffKey>[]) {
  const emails = rows.flatMap(({ values }) => emailSchema.safeParse(values.email).data ?? []);
  const [users, roles, sites, elsewhere] = await Promise.all([
    ctx.db.selectFrom('users').select(['id', 'email', 'fullName', 'roleId', 'siteId', 'managerId', 'active']).execute(),
    ctx.db.selectFrom('roles').select(['id', 'name', 'modules', 'approves']).orderBy('rank').execute(),
    ctx.db.selectFrom('workSites').select(['id', 'name']).execute(),
    readInBatches(
      emails,
      async (some) =>
        (await sql<{ email: string }>`select emails_active_elsewhere(${some}) as email`.execute(ctx.db)).rows,
    ),
  ]);
  const existing = new Map(users.map((user) => [user.email, user]));
  const people = new Map(users.map(({ id, email, fullName }) => [email, { id, name: fullName }]));
  for (const { values } of rows) {
    const email = values.email?.toLowerCase();
    if (email && !people.has(email)) people.set(email, { id: newId(), name: values.fullName ?? email });
  }
  const byName = finderOf([...people.values()], (person) => person.name);
  const rolesIn = (language: 'vi' | 'en') => finderOf(roles, (role) => standardName(role.name)[language]);
  const [inEnglish, inVietnamese] = [rolesIn('en'), rolesIn('vi')];
  const shownRoles = roles.map(({ id, name }) => ({ id, name: standardName(name)[ctx.language] }));
  return {
    existing,
    people,
    elsewhere: new Set(elsewhere.map(({ email }) => email)),
    plainRole: roles.find((role) => !role.modules.length && !role.approves.length),
    named: indexById([...people.values(), ...sites, ...shownRoles]),
    find: {
      role: (name: string) => (inEnglish(name).length ? inEnglish(name) : inVietnamese(name)),
      site: finderOf(sites, (site) => site.name),
      manager: (name: string) => ifGiven(people.get(name.toLowerCase()), (person) => [person]) ?? byName(name),
    },
  };
}

export const staff = (onLeaving: OnLeaving): Importer<StaffKey> => ({
  columns: staffSheet,
  required: [['email']],

  async plan(ctx, rows, review) {
    const company = await loadCompany(ctx, rows);
    const firstRowOf = firstRows();
    const nameOf = (id?: string | null) => id && company.named.get(id)?.name;
    const shown = (user: Draft) => ({
      ...user,
      role: nameOf(user.roleId),
      site: nameOf(user.siteId),
      manager: nameOf(user.managerId),
    });

    function idOf({ row, values }: Row<StaffKey>, key: keyof typeof company.find, current?: string | null) {
      const name = values[key];
      if (!name) return undefined;
      if (current && nameOf(current) === name) return current;
      const found = company.find[key](name);
      return found.length === 1
        ? found[0]?.id
        : review.error(row, key, (found.length ? m.several : m.unknown)({ name }));
    }

    const drafts: Draft[] = [];
    let invited = 0;
    await forEachInBatches(rows, (each) => {
      const { row, values } = each;
      const email = values.email?.toLowerCase();
      if (!email) return review.missing(row, 'email');
      const first = firstRowOf(email, row);
      if (first) return review.error(row, 'email', claimedTwice({ code: email, row: first }));

      const before = company.existing.get(email);
      const draft: Draft = withoutEmpty({
        id: company.people.get(email)?.id,
        email,
        fullName: values.fullName,
        roleId: idOf(each, 'role', before?.roleId) ?? before?.roleId ?? company.plainRole?.id,
        siteId: idOf(each, 'site', before?.siteId),
        managerId: idOf(each, 'manager', before?.managerId),
        active: ifGiven(values.active, (given) => given === 'true'),
      });
      const isActive = draft.active ?? before?.active ?? true;
      review.check(row, personal, { ...before, ...draft });
      if (!draft.roleId) review.missing(row, 'role');
      else if (!before && !values.role) review.warn(row, 'role', m.noRole({ name: nameOf(draft.roleId) ?? '' }));
      if (draft.managerId === draft.id) review.error(row, 'manager', m.ownManager);
      if (isActive && company.elsewhere.has(email)) review.error(row, 'email', m.taken);
      // This also keeps the company its last administrator.
      if (draft.id === ctx.user.id && (!isActive || draft.roleId !== ctx.role.id))
        review.error(row, isActive ? 'role' : 'active', m.ownRights);

      // A new manager may have the old one's name.
      const after = { ...shown(draft), ...(draft.managerId !== before?.managerId && { manager: values.manager }) };
      if (!review.record(row, draft.fullName ?? email, before && shown(before), after)) return;
      drafts.push(draft);
      if (isActive && !before?.active) invited += 1;
    });
    review.total(m.invited, numberText(invited));

    // Managers are set once everyone is there.
    const people = drafts.map(({ managerId: _managerId, ...draft }) => draft);
    const managers = drafts.flatMap(({ id, managerId }) => (managerId ? { id, managerId } : []));
    return (async function* () {
      yield* savedInBatches(people, (batch) => saveUsers(ctx, batch, onLeaving));
      for await (const batch of inBatches(managers)) await saveUsers(ctx, batch, onLeaving);
    })();
  },
});
