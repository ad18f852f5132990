import type { Input } from '@erp/domain/contract';
import { notAllowed, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { standardRoles } from '@erp/domain/setup/standard-roles';
import type { Ctx, SessionCtx } from '../../kernel/context';
import { createNumberSequences } from '../../kernel/db/numbers';
import { insertRows, newId } from '../../kernel/db/rows';
import { noMembership } from '../../kernel/failures';
import { enterCompany, enterSession } from '../../kernel/enter';
import { memberCtx } from '../../kernel/scopes';
import { canCreateCompany } from './me';
import { userSearchText } from './save-users';

const hasCompany = () => refused('has_company', msg('Bạn đã thuộc một công ty.', 'You already belong to a company.'));

/** Makes the company, its roles and its first administrator, and enters it as that person. */
export async function foundCompany(session: SessionCtx, input: Input<'company/create'>): Promise<Ctx> {
  if (session.member) throw hasCompany();
  if (!canCreateCompany(session)) throw notAllowed(noMembership().text);
  const { tx, email, language } = session;

  const id = newId();
  const createdAt = session.services.ports.clock.now().toISOString();
  await insertRows(tx.db, 'companies', [{ id, name: input.name, currency: input.currency ?? 'VND', createdAt }]);
  await createNumberSequences(tx.db, id);
  await enterCompany(tx, id);

  const roleId = newId();
  const roles = Object.values(standardRoles).map((role) => ({
    ...role,
    id: role === standardRoles.administrator ? roleId : newId(),
    name: role.name.en,
  }));
  await insertRows(tx.db, 'roles', roles);
  const founder = {
    id: newId(),
    email,
    fullName: input.fullName ?? email.replace(/@.*/, ''),
    roleId,
    language,
    active: true,
  };
  tx.db.refuseViolations({ users_active_email: hasCompany });
  await insertRows(tx.db, 'users', [{ ...founder, searchText: userSearchText(founder) }]);

  session.member = (await enterSession(tx, session.sessionId)).member;
  return memberCtx(session);
}
