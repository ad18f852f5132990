import { found } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { pageOfRows } from '../../kernel/db/page';
import type { UseCase } from '../../kernel/handlers';
import { getUser } from './read-users';

export const listDevices: UseCase<'devices/list'> = async (ctx, { userId, ...page }) => {
  const { email } = await getUser(ctx, { id: userId });
  const sessions = ctx.db
    .selectFrom('sessions')
    .selectAll()
    .select((eb) => eb('id', '=', ctx.sessionId).$castTo<boolean>().as('isCurrent'))
    .where('email', '=', email);
  return pageOfRows(sessions, page, { by: ['lastSeenAt', 'id'], descending: true });
};

export const signOutDevice: UseCase<'devices/signOut'> = async (ctx, { id }) =>
  found(
    await ctx.db.deleteFrom('sessions').where('id', '=', id).returning('id').executeTakeFirst(),
    msg('Thiết bị', 'Device'),
  );
