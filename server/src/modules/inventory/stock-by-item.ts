import { decimal } from '@erp/domain/core/numbers';
import { found } from '@erp/domain/core/refusal';
import { itemLabel } from '@erp/domain/inventory/items';
import { availableOf, byFirstExpiry } from '@erp/domain/inventory/lots';
import type { UseCase } from '../../kernel/handlers';

export const stockByItem: UseCase<'stock/byItem'> = async (ctx, { itemId }) => {
  const [row, lots] = await Promise.all([
    ctx.db
      .selectFrom('itemStock')
      .select(['onHand', 'reserved', 'value'])
      .where('itemId', '=', itemId)
      .executeTakeFirst(),
    ctx.db
      .selectFrom('stockLots')
      .innerJoin('locations', 'locations.id', 'stockLots.locationId')
      .innerJoin('warehouses', 'warehouses.id', 'locations.warehouseId')
      .selectAll('stockLots')
      .select(['locations.code as locationCode', 'locations.warehouseId', 'warehouses.name as warehouseName'])
      .where('itemId', '=', itemId)
      .where('qty', '>', '0')
      .orderBy('locations.seq')
      .orderBy('stockLots.id')
      .execute(),
  ]);
  const stock = found(row, itemLabel);
  return { ...stock, available: decimal(availableOf(lots, stock.reserved, ctx.today)), lots: byFirstExpiry(lots) };
};
