import type { SessionCtx } from '../../kernel/context';
import type { Handler, UseCase } from '../../kernel/handlers';

export const canCreateCompany = ({ services: { isFounder }, email, member }: SessionCtx): boolean =>
  !member && isFounder(email);

export const getMe: Handler<'me/get'> = async (session) => ({
  email: session.email,
  monitoring: session.services.appMonitoring,
  canCreateCompany: canCreateCompany(session),
  ...(session.member ?? { user: null, role: null, company: null }),
});

export const saveMe: UseCase<'me/save'> = (ctx, { language }) =>
  ctx.db.updateTable('users').set({ language }).where('id', '=', ctx.user.id).returningAll().executeTakeFirstOrThrow();
