import { found } from '@erp/domain/core/refusal';
import { userLabel } from '@erp/domain/identity/entities';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { holdsWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';

const users = (ctx: Ctx) =>
  ctx.db
    .selectFrom('users')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .leftJoin('users as manager', 'manager.id', 'users.managerId')
    .leftJoin('workSites', 'workSites.id', 'users.siteId')
    .selectAll('users')
    .select(['manager.fullName as managerName', 'workSites.name as siteName'])
    .select('roles.name as roleName');

export const listUsers: UseCase<'users/list'> = (ctx, { active, ...input }) => {
  const matching = users(ctx).where(holdsWords('users.searchText', input.search));
  return pageOfRows(active === undefined ? matching : matching.where('users.active', '=', active), input, {
    by: ['users.fullName', 'users.id'],
  });
};

export const getUser: UseCase<'users/get'> = async (ctx, { id }) =>
  found(await users(ctx).where('users.id', '=', id).executeTakeFirst(), userLabel);
