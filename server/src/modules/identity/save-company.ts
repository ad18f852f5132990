import { parse } from '@erp/domain/core/refusal';
import { companyDraft } from '@erp/domain/identity/entities';
import type { UseCase } from '../../kernel/handlers';

export const saveCompany: UseCase<'company/save'> = async (ctx, changes) => {
  const current = await ctx.db.selectFrom('companies').selectAll().forNoKeyUpdate().executeTakeFirstOrThrow();
  return ctx.db
    .updateTable('companies')
    .set(parse(companyDraft, { ...current, ...changes }))
    .where('id', '=', current.id)
    .returningAll()
    .executeTakeFirstOrThrow();
};
