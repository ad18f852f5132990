import { itemFields } from '@erp/domain/inventory/items';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import type { UseCase } from '../../kernel/handlers';

/** Moves with their lots and places spelled out. */
export const movesOf = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('stockMoves as move')
    .leftJoin('stockLots as lot', 'lot.id', 'move.lotId')
    .leftJoin('locations', 'locations.id', 'lot.locationId')
    .leftJoin('warehouses', 'warehouses.id', 'locations.warehouseId')
    .select(['move.id', 'move.voucherId', 'move.type', 'move.itemId', 'move.lotId', 'move.qty', 'move.value'])
    .select(['move.userId', 'move.clientId', 'move.at', 'move.countedQty'])
    .select([
      'lot.lotNo',
      'lot.serialNo',
      'lot.expiry',
      'locations.code as locationCode',
      'warehouses.name as warehouseName',
    ]);

/** Between the two legs of a transfer the goods are still on hand. */
const isInTransit = sql`(move.type = 'transfer' and move.qty < 0)::int`;

/** An item's moves, newest first, each with the balance after it. The search is for one lot or serial number. */
export const stockCard: UseCase<'stock/card'> = (ctx, { itemId, from, to, search, ...page }) => {
  let moves = movesOf(ctx)
    .innerJoin('stockVouchers as voucher', 'voucher.id', 'move.voucherId')
    .select(['voucher.number', 'voucher.purpose', 'voucher.reversesId', 'move.date'])
    .select(sql<string>`move.on_hand_after - move.qty * ${isInTransit}`.as('onHandAfter'))
    .select(sql<number>`move.value_after - move.value * ${isInTransit}`.as('valueAfter'))
    .where('move.itemId', '=', itemId);
  if (!ctx.sees(itemFields.cost)) moves = moves.where('move.lotId', 'is not', null);
  if (from) moves = moves.where('move.date', '>=', from);
  if (to) moves = moves.where('move.date', '<=', to);
  if (search) moves = moves.where((eb) => eb.or({ 'lot.lotNo': search, 'lot.serialNo': search }));
  return pageOfRows(moves, page, { by: ['move.date', 'move.seq'], descending: true });
};
