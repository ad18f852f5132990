import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { receiptsOf } from '../inventory/receipts';

/** Receipt lines with the quantity and value that no bill has covered. */
export const leftToBill = (ctx: CompanyCtx) =>
  receiptsOf(ctx)
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('billedReceipts as billed')
          .select([
            sql<string>`net.net_qty - coalesce(sum(billed.qty), 0)`.as('qty'),
            sql<number>`(net.net_value - coalesce(sum(billed.amount), 0))::bigint`.as('value'),
          ])
          .whereRef('billed.moveId', '=', 'receipt.id')
          .as('rest'),
      (join) => join.onTrue(),
    )
    .select(['rest.qty', 'rest.value', sql<boolean>`(rest.qty, rest.value) < (0, 0)`.as('returned')])
    .where(sql<boolean>`(rest.qty, rest.value) <> (0, 0)`);

/** The `offset` keeps the planner starting from the few open purchases, and not from every move. */
export const unbilledLines = (ctx: CompanyCtx) =>
  ctx.db.selectFrom('openPurchases').innerJoinLateral(
    leftToBill(ctx)
      .where(sql<boolean>`receipt.voucher_id = open_purchases.voucher_id`)
      .offset(sql.lit(0))
      .as('line'),
    (join) => join.onTrue(),
  );

export const listUnbilledReceipts: UseCase<'unbilledReceipts/list'> = (
  ctx,
  { partyId, voucherId, returned, ...page },
) => {
  const described = unbilledLines(ctx)
    .select([
      'line.id as moveId',
      'line.qty',
      'line.value',
      'line.returned',
      'openPurchases.voucherId',
      'openPurchases.partyId',
      'openPurchases.date',
      sql<string>`(select number from stock_vouchers where id = open_purchases.voucher_id)`.as('voucherNumber'),
      sql<string | null>`(select name from parties where id = open_purchases.party_id)`.as('partyName'),
      sql<string>`(select name from items where id = line.item_id)`.as('itemName'),
      sql<string>`(select unit from items where id = line.item_id)`.as('unit'),
    ])
    .where((eb) => eb.and({ 'openPurchases.voucherId': voucherId, 'line.returned': returned }))
    .$if(Boolean(partyId), (all) => all.where((eb) => eb('partyId', '=', partyId ?? null).or('partyId', 'is', null)));
  const lines = ctx.db
    .selectFrom(described.as('described'))
    .selectAll()
    .where(foldsToWords(['voucherNumber', 'partyName', 'itemName'], page.search));
  return pageOfRows(lines, page, { by: ['date', 'voucherId', 'moveId'] });
};
