import type { UseCase } from '../../kernel/handlers';
import { loadRouter } from '../approvals/routes';
import { getUser } from '../identity/read-users';
import { getRole } from '../identity/roles';

export const previewRoute: UseCase<'approvals/previewRoute'> = async (ctx, { requesterId, type, amount = null }) => {
  const [{ roleId, managerId }, routeOf] = await Promise.all([getUser(ctx, { id: requesterId }), loadRouter(ctx)]);
  return routeOf({ type, amount, requesterId, managerId, requesterRank: (await getRole(ctx, { id: roleId })).rank });
};
