import type { Purpose } from '@erp/domain/inventory/stock';
import type { TracedLot } from '@erp/domain/production/reports';
import { sql, type RawBuilder } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';

/** What one document did with one lot, net of its returns and reversals. */
export interface Flow extends TracedLot {
  kind: 'received' | 'made' | 'used' | 'delivered';
  /** The production or sales order, or else the voucher. */
  documentId: string;
  number: string;
  purpose: Purpose;
  partyId: string | null;
  partyName: string | null;
  date: string;
  qty: string;
}

const kindOfFlow = sql`case
  when purpose = 'output' then 'made'
  when purpose in ('materials', 'leftovers') then 'used'
  when purpose in ('sale', 'customerReturn') then 'delivered'
  when purpose in ('purchase', 'opening') then 'received' end`;

/** `offset 0` keeps each step a look-up by index, however many rows the planner expects. */
async function flowsOf(ctx: CompanyCtx, movesWithVouchers: RawBuilder<unknown>): Promise<Flow[]> {
  const { rows } = await sql<Flow>`
    with flows as (
      select ${kindOfFlow} as kind, coalesce(voucher.source_id, voucher.reverses_id, voucher.id) as document_id,
        voucher.party_id, lot.item_id, lot.lot_no, lot.serial_no,
        min(purpose) as purpose, min(voucher.number) as voucher_number, min(voucher.date) as date, abs(sum(move.qty)) as qty
      from ${movesWithVouchers}, lateral (select item_id, lot_no, serial_no from stock_lots where id = move.lot_id offset 0) lot
      where move.type in ('receipt', 'issue')
      group by 1, 2, 3, 4, 5, 6 having sum(move.qty) <> 0
    )
    select flows.*, item.*, (select name from parties where id = party_id) as party_name,
      case kind
        when 'received' then voucher_number
        when 'delivered' then (select number from orders where id = document_id)
        else (select number from production_orders where id = document_id) end as number
    from flows, lateral (select name as item_name, sku, unit from items where id = item_id offset 0) item
    where kind is not null order by date, number, sku, lot_no, serial_no`.execute(ctx.db);
  return rows;
}

export const flowsOfLots = (ctx: CompanyCtx, lotIds: string[]) =>
  flowsOf(
    ctx,
    sql`unnest(${lotIds}::uuid[]) wanted (id),
      lateral (select * from stock_moves where lot_id = wanted.id offset 0) move,
      lateral (select * from stock_vouchers where id = move.voucher_id offset 0) voucher`,
  );

export const flowsOfOrders = (ctx: CompanyCtx, orderIds: string[], kind: 'made' | 'used') =>
  flowsOf(
    ctx,
    sql`unnest(${orderIds}::uuid[]) wanted (id),
      lateral (select * from stock_vouchers where source_id = wanted.id and ${kindOfFlow} = ${kind} offset 0) voucher,
      lateral (select * from stock_moves where voucher_id = voucher.id offset 0) move`,
  );

export type LotKey = Pick<TracedLot, 'itemId' | 'lotNo' | 'serialNo'>;

/** The balances, in every location, of these lots or serials. Stock that has neither number has none. */
export async function balancesOf(ctx: CompanyCtx, lots: readonly LotKey[]) {
  const column = (key: keyof LotKey) => lots.map((lot) => lot[key]);
  const { rows } = await sql<{ id: string; lotNo: string | null; expiry: string | null }>`
    select distinct balance.id, balance.lot_no, balance.expiry
    from unnest(${column('itemId')}::uuid[], ${column('lotNo')}::text[], ${column('serialNo')}::text[]) wanted (item_id, lot_no, serial_no),
    lateral (
      select * from stock_lots where item_id = wanted.item_id and serial_no = wanted.serial_no
      union all
      select * from stock_lots where item_id = wanted.item_id and lot_no = wanted.lot_no and wanted.serial_no is null
    ) balance`.execute(ctx.db);
  return rows;
}
