import { groupBy, indexById } from '@erp/domain/core/collections';
import { found } from '@erp/domain/core/refusal';
import { itemFields } from '@erp/domain/inventory/items';
import { isStandingPurchase, voucherLabel, type VoucherLine } from '@erp/domain/inventory/vouchers';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { searchDocuments } from '../parties/search-documents';
import { itemNameColumns } from './read-items';
import { movesOf } from './read-moves';
import { receiptsOf } from './receipts';

const ownMoves = sql`stock_moves where voucher_id = voucher.id`;

/** Names and sums are subqueries, which run only for the rows of the page. */
export const vouchersOf = (ctx: CompanyCtx) =>
  ctx.db
    .selectFrom('stockVouchers as voucher')
    .selectAll('voucher')
    .select([
      sql<string>`(select full_name from users where id = voucher.user_id)`.as('userName'),
      sql<string | null>`(select name from parties where id = voucher.party_id)`.as('partyName'),
      sql<string | null>`(select id from stock_vouchers where reverses_id = voucher.id)`.as('reversedById'),
      sql<string | null>`(select name from items where id = (select item_id from ${ownMoves} order by seq limit 1))`.as(
        'firstItemName',
      ),
      sql<number>`(select count(distinct item_id) from ${ownMoves})`.as('itemCount'),
      sql<number>`(select coalesce(sum(value), 0)::bigint from ${ownMoves})`.as('value'),
    ]);

/** The search is for a number, with or without its letters and zeros, or else for a supplier or customer. */
export const listVouchers: UseCase<'vouchers/list'> = async (ctx, { type, partyId, from, to, search, ...page }) => {
  let vouchers = vouchersOf(ctx).where((eb) => eb.and({ type, partyId }));
  // A cost correction holds nothing but cost.
  if (!ctx.sees(itemFields.cost)) vouchers = vouchers.where('purpose', '<>', 'revaluation');
  if (from) vouchers = vouchers.where('date', '>=', from);
  if (to) vouchers = vouchers.where('date', '<=', to);

  const [, letters = '', digits] = /^([a-z]{2})?[- ]?0*(\d+)$/i.exec(search ?? '') ?? [];
  if (digits) {
    vouchers = vouchers.where('shortNumber', '=', digits).where('number', 'ilike', `${letters}%`);
  } else if (search) {
    vouchers = vouchers.where((await searchDocuments(ctx, 'stockVouchers', search)).matches);
  }
  return pageOfRows(vouchers, page, { by: ['date', 'seq'], descending: true });
};

/** Shows a transfer's two legs as one line that names both places. */
function withLegsJoined(lines: VoucherLine[]): VoucherLine[] {
  const isArrival = (line: VoucherLine) => line.type === 'transfer' && !line.qty.startsWith('-');
  const arrivals = lines.filter(isArrival).values();
  return lines
    .filter((line) => !isArrival(line))
    .map((line) => {
      const to = line.type === 'transfer' ? arrivals.next().value : undefined;
      return to ? { ...line, to, qty: to.qty, value: to.value } : line;
    });
}

const voucherLines = (ctx: CompanyCtx) =>
  movesOf(ctx)
    .innerJoin('items', 'items.id', 'move.itemId')
    .select([...itemNameColumns, 'move.overrideReason'])
    .orderBy('move.seq');

export async function vouchersWithLines(ctx: CompanyCtx, ids: string[]) {
  const [vouchers, moves] = await Promise.all([
    ctx.db
      .selectFrom('stockVouchers')
      .select(['id', 'number', 'date', 'purpose', 'note', 'person'])
      .where('id', '=', anyOf(ids))
      .execute(),
    voucherLines(ctx).where('move.voucherId', '=', anyOf(ids)).execute(),
  ]);
  const lines = groupBy(moves, (move) => move.voucherId);
  return vouchers.map((voucher) => ({ ...voucher, lines: withLegsJoined(lines.get(voucher.id) ?? []) }));
}

export const getVoucher: UseCase<'vouchers/get'> = async (ctx, { id }) => {
  const [row, moves] = await Promise.all([
    vouchersOf(ctx).where('id', '=', id).executeTakeFirst(),
    voucherLines(ctx).where('move.voucherId', '=', id).execute(),
  ]);
  const voucher = found(row, voucherLabel);
  const earlierIds = [voucher.reversesId, voucher.sourceId].flatMap((each) => each ?? []);
  const [related, receipts] = await Promise.all([
    ctx.db
      .selectFrom('stockVouchers')
      .select(['id', 'number', 'purpose', 'date', 'reversesId'])
      .where((eb) => eb.or([eb('id', '=', anyOf(earlierIds)), eb('reversesId', '=', id), eb('sourceId', '=', id)]))
      .orderBy('at')
      .execute(),
    isStandingPurchase(voucher) ? receiptsOf(ctx).where('receipt.voucherId', '=', id).execute() : [],
  ]);
  const kept = indexById(receipts);
  const lines = moves.map((move) => ({ ...move, keptQty: kept.get(move.id)?.netQty }));
  return { ...voucher, related, lines: withLegsJoined(lines) };
};
