import { decimal } from '@erp/domain/core/numbers';
import { found } from '@erp/domain/core/refusal';
import { itemLabel } from '@erp/domain/inventory/items';
import { availableOf, byFirstExpiry, nearExpiryUntil } from '@erp/domain/inventory/lots';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { indexedSearch } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { itemNameColumns, showsStockOf } from './read-items';

const inStock = sql<boolean>`in_stock`;

/** The balances that hold stock, with their places. */
export const lotsOf = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('stockLots')
    .innerJoin('locations', 'locations.id', 'stockLots.locationId')
    .innerJoin('warehouses', 'warehouses.id', 'locations.warehouseId')
    .select(['stockLots.id', 'stockLots.itemId', 'locationId', 'lotNo', 'serialNo', 'expiry', 'qty'])
    .select(['locations.code as locationCode', 'locations.warehouseId', 'warehouses.name as warehouseName'])
    .where(inStock);

export const namedLotsOf = (ctx: CompanyCtx) =>
  lotsOf(ctx).innerJoin('items', 'items.id', 'stockLots.itemId').select(itemNameColumns);

export const stockByItem: UseCase<'stock/byItem'> = async (ctx, { itemId }) => {
  showsStockOf(ctx, [itemId]);
  const [row, lots] = await Promise.all([
    ctx.db
      .selectFrom('itemStock')
      .select(['onHand', 'reserved', 'value'])
      .where('itemId', '=', itemId)
      .executeTakeFirst(),
    lotsOf(ctx).where('itemId', '=', itemId).orderBy('stockLots.id').execute(),
  ]);
  const stock = found(row, itemLabel);
  return { ...stock, available: decimal(availableOf(lots, stock.reserved, ctx.today)), lots: byFirstExpiry(lots) };
};

export const stockByLocation: UseCase<'stock/byLocation'> = async (ctx, { locationId, search, ...page }) => {
  const { matches } = await indexedSearch(ctx.db, 'items', search);
  const lots = namedLotsOf(ctx).where('locationId', '=', locationId).where(matches);
  return pageOfRows(lots, page, { by: ['stockLots.itemId', 'stockLots.id'] });
};

export const listExpiring: UseCase<'stock/expiring'> = async (ctx, { search, ...page }) => {
  const { matches } = await indexedSearch(ctx.db, 'items', search);
  const lots = namedLotsOf(ctx).where('expiry', '<=', nearExpiryUntil(ctx.today)).where(matches);
  return pageOfRows(lots, page, { by: ['expiry', 'stockLots.id'] });
};

export const countExpiring = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('stockLots')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('expiry', '<', ctx.today).as('expired'),
      fn.countAll<number>().filterWhere('expiry', '>=', ctx.today).as('near'),
    ])
    .where(inStock)
    .where('expiry', '<=', nearExpiryUntil(ctx.today))
    .executeTakeFirstOrThrow();
