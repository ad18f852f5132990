import { found, parse } from '@erp/domain/core/refusal';
import { fold } from '@erp/domain/core/text';
import { opportunityLabel } from '@erp/domain/sales/fields';
import { opportunityDraft, stages } from '@erp/domain/sales/opportunities';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { newId, upsertRows } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { searchDocuments } from '../parties/search-documents';
import { checkOwned, customerName, ownerName } from './own-records';

const CARDS_IN_A_COLUMN = 30;

const opportunitiesOf = (ctx: Ctx) => ctx.db.selectFrom('opportunities').selectAll().select([customerName, ownerName]);

export const listOpportunities: UseCase<'opportunities/list'> = async (
  ctx,
  { stage, customerId, ownerId, ...page },
) => {
  const { matches } = await searchDocuments(ctx, 'opportunities', page.search);
  const rows = opportunitiesOf(ctx)
    .where((eb) => eb.and({ stage, customerId, ownerId }))
    .where(matches);
  return pageOfRows(rows, page, { by: ['movedAt', 'id'], descending: true });
};

export const getOpportunity: UseCase<'opportunities/get'> = async (ctx, { id }) =>
  found(await opportunitiesOf(ctx).where('id', '=', id).executeTakeFirst(), opportunityLabel);

export const board: UseCase<'opportunities/board'> = async (ctx, { ownerId }) => {
  const [sums, pages] = await Promise.all([
    ctx.db
      .selectFrom('opportunities')
      .select(['stage', sql<number>`count(*)`.as('count'), sql<number>`sum(value)::bigint`.as('value')])
      .where((eb) => eb.and({ ownerId }))
      .groupBy('stage')
      .execute(),
    Promise.all(stages.map((stage) => listOpportunities(ctx, { stage, ownerId, limit: CARDS_IN_A_COLUMN }))),
  ]);
  const columns = stages.map((stage, index) => ({
    stage,
    count: 0,
    value: 0,
    ...sums.find((sum) => sum.stage === stage),
    cards: pages[index]?.rows ?? [],
  }));
  return { columns };
};

export const saveOpportunity: UseCase<'opportunities/save'> = async (ctx, { id = newId(), ...changes }) => {
  const before = await ctx.db
    .selectFrom('opportunities')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const opportunity = {
    id,
    value: 0,
    stage: 'lead' as const,
    ownerId: ctx.user.id,
    ...parse(opportunityDraft, { ...before, ...changes }),
  };
  await checkOwned(ctx, before, opportunity);
  const movedAt = before?.stage === opportunity.stage ? before.movedAt : ctx.now;
  await upsertRows(ctx.db, 'opportunities', [{ ...opportunity, movedAt, searchText: fold(opportunity.title) }]);
  return getOpportunity(ctx, { id });
};
