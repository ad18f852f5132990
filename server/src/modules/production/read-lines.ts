import { found } from '@erp/domain/core/refusal';
import { lineLabel } from '@erp/domain/production/lines';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { decimalText } from '../../kernel/db/rows';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';

const linesOf = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('productionLines as line')
    .selectAll('line')
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('productionOrders')
          .innerJoin('items', 'items.id', 'productItemId')
          .select(['productionOrders.id', 'number', 'items.name as itemName', 'unit'])
          .select([decimalText('plannedQty').as('plannedQty'), decimalText('goodQty').as('goodQty')])
          .whereRef('lineId', '=', 'line.id')
          .where(sql<boolean>`is_open and started_at is not null`)
          .orderBy('startedAt', 'desc')
          .limit(sql.lit(1)),
      ).as('order'),
    );

export const getLine: UseCase<'productionLines/get'> = async (ctx, { id }) =>
  found(await linesOf(ctx).where('line.id', '=', id).executeTakeFirst(), lineLabel);

export const listLines: UseCase<'productionLines/list'> = (ctx, { archived = false, search, ...page }) => {
  const lines = linesOf(ctx)
    .where('archived', '=', archived)
    .where(foldsToWords(['name', 'workshop'], search));
  return pageOfRows(lines, page, { by: ['workshop', 'name', 'id'] });
};

export const countStopped: UseCase<'productionLines/stoppedCount'> = (ctx) =>
  ctx.db
    .selectFrom('productionLines')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('status', '=', 'stopped').as('stopped'),
      fn.countAll<number>().as('total'),
    ])
    .where('archived', '=', false)
    .executeTakeFirstOrThrow();

export const lineHistory: UseCase<'productionLines/history'> = (ctx, { lineId, ...page }) => {
  const spells = ctx.db
    .selectFrom('lineSpells as spell')
    .innerJoin('users', 'users.id', 'spell.userId')
    .select(['spell.id', 'status', 'reason', 'startedAt', 'endedAt', 'users.fullName as userName'])
    .where('lineId', '=', lineId);
  return pageOfRows(spells, page, { by: ['startedAt', 'spell.id'], descending: true });
};
