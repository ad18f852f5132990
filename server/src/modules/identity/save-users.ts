import type { Input } from '@erp/domain/contract';
import { indexById } from '@erp/domain/core/collections';
import { notFound, parse, refused } from '@erp/domain/core/refusal';
import { fold, msg } from '@erp/domain/core/text';
import { userDraft, type User } from '@erp/domain/identity/entities';
import { roleLabel } from '@erp/domain/identity/roles';
import type { Ctx } from '../../kernel/context';
import { anyOf, newId, upsertRows } from '../../kernel/db/rows';
import { enqueue } from '../../kernel/jobs';
import { sendInvitation } from './send-invitation';
import { keepingAnAdministrator } from './administrators';

const m = {
  manager: msg('Người quản lý', 'Manager'),
  ownManager: msg(
    'Một người không thể tự quản lý mình. Hãy chọn người khác.',
    'A person cannot be their own manager. Choose someone else.',
  ),
  emailTaken: msg(
    'E-mail này đã có người dùng. Hãy nhập e-mail khác.',
    'This e-mail is already in use. Enter another.',
  ),
};

/** Erases what other modules keep about people who have left. */
export type OnLeaving = (ctx: Ctx, userIds: string[]) => Promise<void>;

export const userSearchText = ({ fullName, email }: Pick<User, 'fullName' | 'email'>) => fold(`${fullName} ${email}`);

const emailTaken = () => refused('email_taken', m.emailTaken, { field: 'email' });

export const saveUsers = (ctx: Ctx, drafts: Input<'users/save'>[], onLeaving: OnLeaving): Promise<User[]> =>
  keepingAnAdministrator(ctx, async () => {
    const ids = drafts.flatMap((draft) => draft.id ?? []);
    const before = indexById(await ctx.db.selectFrom('users').selectAll().where('id', '=', anyOf(ids)).execute());
    const fresh = {
      companyId: ctx.company.id,
      siteId: null,
      managerId: null,
      language: ctx.user.language,
      active: true,
    };
    const users = drafts.map(({ id = newId(), ...changes }): User => {
      const existing = before.get(id);
      return existing ? { ...existing, ...changes } : { id, ...fresh, ...parse(userDraft, changes) };
    });
    if (users.some((user) => user.managerId === user.id))
      throw refused('own_manager', m.ownManager, { field: 'managerId' });

    const wereActive = users.filter((user) => before.get(user.id)?.active);
    const lostAddresses = wereActive.flatMap((user) => {
      const address = before.get(user.id)?.email ?? '';
      return user.active && user.email === address ? [] : address;
    });
    // First, since a company can reach only the sessions of its active people.
    if (lostAddresses.length) await ctx.db.deleteFrom('sessions').where('email', '=', anyOf(lostAddresses)).execute();

    ctx.db.refuseViolations({
      users_email: emailTaken,
      users_active_email: emailTaken,
      users_role: () => notFound(roleLabel),
      users_manager: () => notFound(m.manager),
    });
    await upsertRows(
      ctx.db,
      'users',
      users.map((user) => ({ ...user, searchText: userSearchText(user) })),
    );
    const leavers = wereActive.filter((user) => !user.active).map((user) => user.id);
    if (leavers.length) await onLeaving(ctx, leavers);
    const newcomers = users.filter(
      ({ id, email, active }) => active && !(before.get(id)?.active && before.get(id)?.email === email),
    );
    await enqueue(
      ctx,
      sendInvitation,
      ...newcomers.map(({ id }) => ({ key: id, payload: { userId: id, invitedBy: ctx.user.fullName } })),
    );
    return users;
  });
