import { found, parse, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { policyLabel } from '@erp/domain/sales/fields';
import { policyDraft } from '@erp/domain/sales/policies';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { newId, upsertRows } from '../../kernel/db/rows';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';

const backwards = msg('Ngày kết thúc không được trước ngày bắt đầu.', 'A policy cannot end before it begins.');

export const policiesOf = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('discountPolicies')
    .select(['id', 'name', 'percent', 'minOrderAmount', 'validFrom', 'validTo', 'archived']);

/** Those that end last come first, so the first page holds the ones that can still apply. */
export const listPolicies: UseCase<'discountPolicies/list'> = (ctx, { archived = false, ...page }) =>
  pageOfRows(
    policiesOf(ctx)
      .where('archived', '=', archived)
      .where(foldsToWords(['name'], page.search)),
    page,
    { by: ['validTo', 'id'], descending: true },
  );

export const getPolicy = async (ctx: CompanyCtx, { id }: { id: string }) =>
  found(await policiesOf(ctx).where('id', '=', id).executeTakeFirst(), policyLabel);

export const savePolicy: UseCase<'discountPolicies/save'> = async (ctx, { id = newId(), ...changes }) => {
  const before = await policiesOf(ctx).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
  const policy = { id, archived: false, ...parse(policyDraft, { ...before, ...changes }) };
  if (policy.validTo < policy.validFrom) throw refused('ends_before_start', backwards, { field: 'validTo' });
  await upsertRows(ctx.db, 'discountPolicies', [policy]);
  return policy;
};
