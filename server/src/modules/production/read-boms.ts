import { decimal } from '@erp/domain/core/numbers';
import { found } from '@erp/domain/core/refusal';
import { bomLabel } from '@erp/domain/production/boms';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import { holdsWords, indexedSearch, walkedFor } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { availableSql, itemNameColumns } from '../inventory/read-items';
import { unitCostOf } from './components';

export const bomsOf = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('boms')
    // Looked up for each BOM. A plain join may read every item.
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('items')
        .select(['items.id', 'items.name', 'items.archived', 'sku', 'unit'])
        .whereRef('items.id', '=', 'boms.productItemId')
        .limit(sql.lit(1))
        .as('items'),
    )
    .select([
      'boms.id',
      'productItemId',
      'boms.name',
      'shelfLifeDays',
      'boms.archived',
      'items.name as itemName',
      'sku',
      'unit',
    ])
    .select(sql<number>`(select count(*) from bom_lines where bom_id = boms.id)`.as('componentCount'));

export const listBoms: UseCase<'boms/list'> = async (ctx, { productItemId, archived = false, search, ...page }) => {
  const { ids } = await indexedSearch(ctx.db, 'items', search);
  const boms = bomsOf(ctx)
    .where((eb) => eb.and({ productItemId, 'boms.archived': archived }))
    .where((eb) => (ids ? eb('productItemId', '=', anyOf(ids)) : walkedFor(holdsWords('boms.searchText', search))));
  return pageOfRows(boms, page, { by: ['boms.itemName', 'boms.id'] });
};

export const getBom: UseCase<'boms/get'> = async (ctx, { id }) => {
  const [bom, lines] = await Promise.all([
    bomsOf(ctx).where('boms.id', '=', id).executeTakeFirst(),
    ctx.db
      .selectFrom('bomLines')
      .innerJoin('items', 'items.id', 'bomLines.itemId')
      .innerJoin('itemStock', 'itemStock.itemId', 'items.id')
      .select([...itemNameColumns, 'qtyPerUnit', 'lossPct', availableSql(ctx).as('available')])
      .select(
        sql<string | null>`(select min(id::text) from boms where product_item_id = items.id and not boms.archived)`.as(
          'bomId',
        ),
      )
      .where('bomLines.bomId', '=', id)
      .orderBy('lineNo')
      .execute(),
  ]);
  return { ...found(bom, bomLabel), lines, unitCost: decimal(await unitCostOf(ctx, lines)) };
};
