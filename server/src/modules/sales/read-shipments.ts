import { groupBy } from '@erp/domain/core/collections';
import { found } from '@erp/domain/core/refusal';
import { shipmentLabels } from '@erp/domain/sales/shipments';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { itemNameColumns } from '../inventory/read-items';
import { customerName } from './own-records';
import { shippedMoves } from './plan-lots';

export const listShipments: UseCase<'shipments/list'> = (ctx, { from, to, ownerId, customerId, itemId, ...page }) => {
  const shipments = ctx.db
    .selectFrom('shipments')
    .select(['id', 'type', 'number', 'shipments.date', 'orderId', customerName])
    .where((eb) => eb.and({ ownerId, customerId }));
  if (!itemId)
    return pageOfRows(
      shipments.select('net').where((eb) => eb.between('date', from, to)),
      page,
      { by: ['date', 'id'], descending: true },
    );

  const ofItem = shipments
    .innerJoin('shipmentItems as item', 'item.shipmentId', 'shipments.id')
    .select('item.net')
    .where('itemId', '=', itemId)
    .where((eb) => eb.between('item.date', from, to));
  return pageOfRows(ofItem, page, { by: ['item.date', 'shipmentId'], descending: true });
};

const paperIn = (table: 'invoices' | 'payments') => sql`(
  select json_build_object('id', id, 'number', number) from ${sql.table(table)}
  where order_id = shipments.order_id and voucher_id = shipments.id)`;

const namedShipments = (ctx: Ctx) =>
  ctx.db
    .selectFrom('shipments')
    .innerJoin('orders', 'orders.id', 'shipments.orderId')
    .innerJoin('parties', 'parties.id', 'shipments.customerId')
    .innerJoin('stockVouchers', 'stockVouchers.id', 'shipments.id')
    .innerJoin('users', 'users.id', 'stockVouchers.userId')
    .selectAll('shipments')
    .select(['orders.number as orderNumber', 'parties.name as customerName', 'parties.address as customerAddress'])
    .select(['users.fullName as userName', 'stockVouchers.note']);

const shipmentLines = (ctx: Ctx) =>
  shippedMoves(ctx)
    .innerJoin('items', 'items.id', 'move.itemId')
    .select([...itemNameColumns, sql<string>`abs(move.qty)`.as('qty')])
    .orderBy('move.seq');

export const getShipment: UseCase<'shipments/get'> = async (ctx, { id }) => {
  const paper = sql<{ id: string; number: string } | null>`coalesce(${paperIn('invoices')}, ${paperIn('payments')})`;
  const [shipment, lines] = await Promise.all([
    namedShipments(ctx).select(paper.as('paper')).where('shipments.id', '=', id).executeTakeFirst(),
    shipmentLines(ctx).where('shipments.id', '=', id).execute(),
  ]);
  return { ...found(shipment, shipmentLabels.delivery), lines };
};

export async function shipmentsWithLines(ctx: Ctx, ids: string[]) {
  const [shipments, allLines] = await Promise.all([
    namedShipments(ctx).where('shipments.id', '=', anyOf(ids)).execute(),
    shipmentLines(ctx).select('move.voucherId').where('shipments.id', '=', anyOf(ids)).execute(),
  ]);
  const lines = groupBy(allLines, (line) => line.voucherId);
  return shipments.map((shipment) => ({ ...shipment, lines: lines.get(shipment.id) ?? [] }));
}
