import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';

const lastAdministrator = msg(
  'Công ty cần ít nhất một quản trị viên. Hãy giao quyền quản trị cho người khác trước.',
  'The company needs at least one administrator. Make someone else one first.',
);

export const activeStaff = (ctx: CompanyCtx) =>
  ctx.db.selectFrom('users').innerJoin('roles', 'roles.id', 'users.roleId').where('users.active', '=', true);

export async function administratorIds(ctx: CompanyCtx): Promise<string[]> {
  const rows = await activeStaff(ctx)
    .select('users.id')
    .where(sql<boolean>`'admin' = any(roles.modules)`)
    .execute();
  return rows.map((row) => row.id);
}

/** Changes of rights take turns, or two administrators could each demote the other at the same moment. */
export async function keepingAnAdministrator<Result>(ctx: CompanyCtx, change: () => Promise<Result>): Promise<Result> {
  await ctx.db.selectFrom('companies').select('id').forNoKeyUpdate().execute();
  const result = await change();
  if (!(await administratorIds(ctx)).length) throw refused('last_administrator', lastAdministrator);
  return result;
}
