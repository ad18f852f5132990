import { sql } from 'kysely';
import { pageOfRows } from '../../../kernel/db/page';
import type { UseCase } from '../../../kernel/handlers';
import { namedLotsOf } from '../../inventory/read-lots';

const averageCost = sql<string>`(select round(value / on_hand, 6) from item_stock where item_id = items.id)`;

export const listStockLots: UseCase<'exports/stockLots'> = (ctx, page) =>
  pageOfRows(namedLotsOf(ctx).select(averageCost.as('unitCost')), page, { by: ['stockLots.id'] });

export const listRecordIds: UseCase<'exports/recordIds'> = (ctx, { of, ...page }) =>
  pageOfRows(ctx.db.selectFrom(of).select('id'), page, { by: ['id'] });
