import { indexById, unique } from '@erp/domain/core/collections';
import { quantityText } from '@erp/domain/core/format';
import { decimal, shareOf } from '@erp/domain/core/numbers';
import { found, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { shareBill } from '@erp/domain/finance/bill-shares';
import type { ReceiptChoice } from '@erp/domain/finance/invoices';
import Big from 'big.js';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { anyOf, insertRows, newId, upsertRows } from '../../kernel/db/rows';
import type { Tables } from '../../kernel/db/tables';
import { lockReceipts } from '../inventory/receipts';
import { settleCost } from '../inventory/settle-cost';
import { leftToBill } from './unbilled-receipts';

const m = {
  line: msg('Dòng phiếu nhập mua hàng', 'Purchase receipt line'),
  twice: msg('Một dòng phiếu nhập được chọn hai lần. Hãy bỏ bớt.', 'A receipt line is named twice. Remove one.'),
  otherSupplier: msg(
    'Phiếu {voucherNumber} là của nhà cung cấp khác.',
    'Receipt {voucherNumber} is from another supplier.',
  ),
  nothingLeft: msg(
    '{itemName} trên phiếu {voucherNumber} đã có đủ chứng từ. Hãy bỏ dòng này.',
    '{itemName} on receipt {voucherNumber} has nothing left to cover. Remove that line.',
  ),
  tooMany: msg(
    '{itemName} trên phiếu {voucherNumber} chỉ còn {left} chưa có hóa đơn.',
    '{itemName} on receipt {voucherNumber} has only {left} left to bill.',
  ),
  overBill: msg(
    'Các dòng phiếu nhập cộng lại lớn hơn tiền hàng trước thuế của hóa đơn.',
    'The receipt lines add up to more than the bill before VAT.',
  ),
};

const refusedLine = (code: string, text: typeof m.twice) => refused(code, text, { field: 'receipts' });

/** The purchase receipt lines among these moves, by id. */
export const describeReceipts = async (ctx: Ctx, moveIds: string[]) =>
  indexById(
    moveIds.length
      ? await ctx.db
          .selectFrom('stockMoves as move')
          .innerJoin('stockVouchers as voucher', 'voucher.id', 'move.voucherId')
          .innerJoin('items', 'items.id', 'move.itemId')
          .select(['move.id', 'move.voucherId', 'voucher.number as voucherNumber', 'voucher.date', 'voucher.partyId'])
          .select(['items.name as itemName', 'items.unit'])
          .where('move.id', '=', anyOf(moveIds))
          .where('voucher.purpose', '=', 'purchase')
          .execute()
      : [],
  );

export async function requireReceipts(ctx: Ctx, choices: ReceiptChoice[]): Promise<void> {
  const moveIds = choices.map((choice) => choice.moveId);
  const described = await describeReceipts(ctx, moveIds);
  for (const moveId of moveIds) found(described.get(moveId), m.line);
}

/** Locks a supplier's receipt lines, each of which must await a bill or, if `returned`, a credit note. */
export async function lockUnbilled<Choice extends { moveId: string }>(
  ctx: Ctx,
  partyId: string,
  choices: Choice[],
  returned: boolean,
) {
  const moveIds = choices.map((choice) => choice.moveId);
  if (!moveIds.length) return [];
  if (unique(moveIds).length < moveIds.length) throw refusedLine('named_twice', m.twice);
  await lockReceipts(ctx, moveIds);
  const [described, unbilled] = await Promise.all([
    describeReceipts(ctx, moveIds),
    leftToBill(ctx).where('receipt.id', '=', anyOf(moveIds)).execute().then(indexById),
  ]);
  return choices.map((choice) => {
    const line = found(described.get(choice.moveId), m.line);
    const left = unbilled.get(choice.moveId);
    if ((line.partyId ?? partyId) !== partyId) throw refusedLine('other_party', m.otherSupplier(line));
    if (left?.returned !== returned) throw refusedLine('already_billed', m.nothingLeft(line));
    return { choice, line, left };
  });
}

/** Works out what a bill's net amount makes of the receipts that it names, and what is left over. */
export async function priceReceipts(ctx: Ctx, partyId: string, net: number, choices: ReceiptChoice[]) {
  const covered = (await lockUnbilled(ctx, partyId, choices, false)).map(({ choice, line, left }) => {
    const { moveId, amount, qty = left.qty } = choice;
    if (Big(qty).gt(left.qty))
      throw refusedLine('already_billed', m.tooMany({ ...line, left: quantityText(left.qty, line.unit) }));
    return { moveId, amount, qty, value: Big(qty).eq(left.qty) ? left.value : shareOf(left.value, qty, left.qty) };
  });
  const { lines, rest } = shareBill(net, covered);
  if (rest < 0) throw refusedLine('over_bill', m.overBill);
  return { rest, lines: lines.map(({ value, ...line }) => ({ ...line, difference: line.amount - value })) };
}

type Billed = Omit<Tables['billedReceipts'], 'id' | 'sourceId'>;
type Source = { id: string; partyId: string | null };

/** Deleting first waits for any return that is reopening one of them. */
async function refreshOpenPurchases(ctx: Ctx, moveIds: string[]) {
  const receipts = [...(await describeReceipts(ctx, moveIds)).values()];
  const voucherIds = anyOf(receipts.map((receipt) => receipt.voucherId));
  // Rows that come and go cannot be locked in one order, so bills take turns on the vouchers themselves.
  await ctx.db
    .selectFrom('stockVouchers')
    .select('id')
    .where('id', '=', voucherIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await ctx.db.deleteFrom('openPurchases').where('voucherId', '=', voucherIds).execute();
  const open = await ctx.db
    .selectFrom('stockVouchers')
    .select(['id as voucherId', 'partyId', 'date'])
    .where('id', '=', voucherIds)
    .where((eb) =>
      eb.exists(
        leftToBill(ctx)
          .where(sql<boolean>`receipt.voucher_id = stock_vouchers.id`)
          .offset(sql.lit(0)),
      ),
    )
    .execute();
  await upsertRows(ctx.db, 'openPurchases', open, ['voucherId']);
}

/** Records what a bill or credit note covers, and corrects the cost of those goods. */
export async function billReceipts(ctx: Ctx, { id: sourceId, partyId }: Source, lines: Billed[]): Promise<void> {
  if (!lines.length) return;
  await settleCost(ctx, lines, { account: 'unbilled', sourceType: 'invoice', sourceId, partyId: partyId ?? undefined });
  await insertRows(
    ctx.db,
    'billedReceipts',
    lines.map((line) => ({ ...line, id: newId(), sourceId })),
  );
  await refreshOpenPurchases(
    ctx,
    lines.map((line) => line.moveId),
  );
}

export const billedBy = (ctx: Ctx, sourceIds: string[]) =>
  ctx.db
    .selectFrom('billedReceipts')
    .select(['sourceId', 'moveId', 'qty', 'amount', 'difference'])
    .where('sourceId', '=', anyOf(sourceIds))
    .execute();

export async function unbillReceipts(ctx: Ctx, source: Source): Promise<void> {
  const undone = (await billedBy(ctx, [source.id])).map(({ moveId, qty, amount, difference }) => ({
    moveId,
    qty: decimal(Big(0).minus(qty)),
    amount: -amount,
    difference: -difference,
  }));
  await billReceipts(ctx, source, undone);
}
