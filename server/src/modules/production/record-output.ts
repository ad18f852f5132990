import { manages } from '@erp/domain/core/access';
import { dateIn } from '@erp/domain/core/dates';
import { percentText } from '@erp/domain/core/format';
import { decimal, MAX_MONEY, roundMoney } from '@erp/domain/core/numbers';
import { found, notAllowed, overLimit, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { allowedLossOf, isOverLoss, scrapPctOf } from '@erp/domain/production/loss';
import Big from 'big.js';
import type { Insertable } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { insertRows, newId } from '../../kernel/db/rows';
import type { Tables } from '../../kernel/db/tables';
import type { UseCase } from '../../kernel/handlers';
import { openVoucher } from '../inventory/open-voucher';
import { postReversal } from '../inventory/reverse-voucher';
import { raiseAlert } from '../notifications/notify';
import { unitCostOf } from './components';
import { startedOrder, type StartedOrder } from './open-order';
import { describeOrder, entriesOf } from './read-orders';
import { receiveOutput } from './receive-output';

const m = {
  overLoss: msg('Hao hụt vượt định mức: {number}', 'Loss over allowance: {number}'),
  rates: msg(
    '{name}: phế phẩm {actual}, định mức cho phép {allowed}.',
    '{name}: scrap is {actual}, and the BOM allows {allowed}.',
  ),
  entry: msg('Lần ghi sản lượng', 'Output entry'),
  notYours: msg(
    'Chỉ người ghi hoặc quản đốc mới được hủy lần ghi này.',
    'Only its author or a production manager may undo this entry.',
  ),
  undone: msg('Lần ghi này đã được hủy rồi.', 'This entry has been undone already.'),
};

type NewEntry = Omit<Insertable<Tables['productionEntries']>, 'id' | 'orderId' | 'productItemId' | 'userId'>;

/** Adds an entry to the order's totals, and alerts if that takes its scrap rate over the allowance. */
async function addEntry(ctx: Ctx, order: StartedOrder, entry: NewEntry) {
  const { id, number, productItemId } = order;
  const sum = (key: 'goodQty' | 'scrapQty') => decimal(Big(order[key]).plus(entry[key]));
  const totals = { goodQty: sum('goodQty'), scrapQty: sum('scrapQty') };
  const allowed = allowedLossOf(order.components);
  const overLoss = isOverLoss(totals, allowed);
  await Promise.all([
    insertRows(ctx.db, 'productionEntries', [
      { ...entry, id: newId(), orderId: id, productItemId, userId: ctx.user.id },
    ]),
    ctx.db
      .updateTable('productionOrders')
      .set({ ...totals, overLoss })
      .where('id', '=', id)
      .execute(),
  ]);
  if (overLoss && !order.overLoss) {
    const body = m.rates({
      name: order.itemName,
      actual: percentText(scrapPctOf(totals) ?? 0),
      allowed: percentText(allowed),
    });
    await raiseAlert(ctx, 'scrap', { title: m.overLoss({ number }), body, refType: 'productionOrder', refId: id });
  }
  return describeOrder(ctx, { ...order, ...totals, overLoss });
}

export const recordOutput: UseCase<'productionOrders/record'> = async (ctx, input) => {
  const { goodQty = '0', scrapQty = '0', reason } = input;
  const order = await startedOrder(ctx, input.id);
  const made = Big(goodQty).plus(scrapQty);
  if (made.eq(0)) return describeOrder(ctx, order);

  const unitCost = await unitCostOf(ctx, order.components, order.id);
  if (unitCost.times(made).gt(MAX_MONEY)) throw overLimit();
  const received =
    Big(goodQty).gt(0) && (await receiveOutput(ctx, order, { ...input, goodQty }, roundMoney(unitCost.times(goodQty))));
  const at = input.at && input.at < ctx.now ? input.at : ctx.now;
  return addEntry(ctx, order, {
    ...{ goodQty, scrapQty, reason, at, ...received },
    scrapValue: roundMoney(unitCost.times(scrapQty)),
    lineId: order.lineId,
    date: dateIn(at, ctx.company.timeZone),
  });
};

/** It keeps the entry's date, so that the scrap report of that day is mended too. */
export const undoEntry: UseCase<'productionOrders/undoEntry'> = async (ctx, { id, entryId, despiteCount }) => {
  const order = await startedOrder(ctx, id);
  const entry = found(await entriesOf(ctx, id).where('id', '=', entryId).executeTakeFirst(), m.entry);
  if (entry.userId !== ctx.user.id && !ctx.may(manages('production'))) throw notAllowed(m.notYours);
  if (entry.isUndone) throw refused('already_undone', m.undone);

  const reversal = entry.voucherId
    ? await postReversal(ctx, await openVoucher(ctx, entry.voucherId), { useReserved: true, despiteCount })
    : undefined;
  return addEntry(ctx, order, {
    goodQty: decimal(Big(0).minus(entry.goodQty)),
    scrapQty: decimal(Big(0).minus(entry.scrapQty)),
    scrapValue: -entry.scrapValue,
    reason: entry.reason,
    lineId: entry.lineId,
    date: entry.date,
    at: ctx.now,
    voucherId: reversal?.id,
    reversesId: entryId,
  });
};
