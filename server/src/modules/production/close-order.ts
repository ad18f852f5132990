import { percentText } from '@erp/domain/core/format';
import { shareOf, sumMoney } from '@erp/domain/core/numbers';
import { refused } from '@erp/domain/core/refusal';
import { inEachLanguage, msg } from '@erp/domain/core/text';
import type { Material } from '@erp/domain/production/orders';
import Big from 'big.js';
import type { Ctx } from '../../kernel/context';
import type { UseCase } from '../../kernel/handlers';
import { receiptsOf } from '../inventory/receipts';
import { settleCost } from '../inventory/settle-cost';
import { credit, debit, postEntries } from '../ledger/post-entries';
import { raiseAlert } from '../notifications/notify';
import { openOrder } from './open-order';
import { describeOrder, materialsOf, type OrderRecord } from './read-orders';

const m = {
  notStarted: msg(
    'Lệnh này chưa bắt đầu. Nếu không làm nữa, hãy hủy lệnh.',
    'This order has not started. Cancel it if it is not to be made.',
  ),
  hasOutput: msg(
    'Lệnh này đã có thành phẩm nhập kho. Hãy hoàn thành thay vì hủy.',
    'This order has put output into stock. Finish it instead.',
  ),
  notIssued: msg(
    'Lệnh này chưa xuất {names}. Hoàn thành bây giờ thì giá thành sẽ thiếu phần đó.',
    'No {names} has been issued to this order. If it finishes now, its cost leaves that out.',
  ),
  lost: msg(
    'Lệnh này không có thành phẩm nhưng còn giữ {names}. Phần không trả lại kho sẽ tính là hao hụt.',
    'This order made nothing, and still holds {names}. What is not returned first is written off.',
  ),
  overUse: msg('Dùng vật tư vượt định mức: {number}', 'Materials over allowance: {number}'),
  rates: msg('{name}: hao hụt {actual}, cho phép {allowed}.', '{name}: {actual} lost, {allowed} allowed.'),
};

const MAX_NAMED = 3;

function warnOf(materials: Material[], code: string, warning: typeof m.lost) {
  const names = materials
    .slice(0, MAX_NAMED)
    .map((material) => material.itemName)
    .join(', ');
  if (names) throw refused(code, warning({ names }), { confirm: 'acceptMaterials' });
}

/** Spreads what the materials really cost over the good output, which leaves nothing in work in progress. */
async function settle(ctx: Ctx, { id, number, goodQty }: OrderRecord, cost: number) {
  const source = { sourceType: 'productionOrder', sourceId: id } as const;
  if (goodQty === '0')
    return postEntries(ctx, [{ ...source, reference: number, lines: [debit('cogs', cost), credit('wip', cost)] }]);

  const outputs = await receiptsOf(ctx)
    .innerJoin('stockVouchers as voucher', 'voucher.id', 'receipt.voucherId')
    .where('voucher.sourceId', '=', id)
    .where('purpose', '=', 'output')
    .where('netQty', '>', '0')
    .orderBy('receipt.seq')
    .execute();
  let [costLeft, qtyLeft] = [cost, Big(goodQty)];
  const differences = outputs.map(({ id: moveId, netQty, netValue }) => {
    const share = shareOf(costLeft, netQty, qtyLeft);
    [costLeft, qtyLeft] = [costLeft - share, qtyLeft.minus(netQty)];
    return { moveId, difference: share - netValue };
  });
  return settleCost(ctx, differences, { ...source, account: 'wip' });
}

async function alertOverUse(ctx: Ctx, { id, number }: OrderRecord, materials: Material[]) {
  const texts = materials.flatMap(({ itemName: name, usedQty, allowedQty, actualLossPct, lossPct }) =>
    actualLossPct && Big(usedQty).gt(allowedQty)
      ? m.rates({ name, actual: percentText(actualLossPct), allowed: percentText(lossPct) })
      : [],
  );
  const body = inEachLanguage((language) =>
    texts
      .slice(0, MAX_NAMED)
      .map((text) => text[language])
      .join(' '),
  );
  if (texts.length)
    await raiseAlert(ctx, 'scrap', { title: m.overUse({ number }), body, refType: 'productionOrder', refId: id });
}

async function close(ctx: Ctx, order: OrderRecord, status: 'done' | 'cancelled', acceptMaterials?: boolean) {
  const materials = await materialsOf(ctx, order);
  if (!acceptMaterials) {
    if (order.goodQty === '0')
      warnOf(
        materials.filter(({ usedQty }) => usedQty !== '0'),
        'materials_lost',
        m.lost,
      );
    else
      warnOf(
        materials.filter(({ usedQty }) => usedQty === '0'),
        'materials_not_issued',
        m.notIssued,
      );
  }
  await Promise.all([
    settle(ctx, order, sumMoney(materials.map((material) => material.value))),
    alertOverUse(ctx, order, materials),
    ctx.db.updateTable('productionOrders').set({ status }).where('id', '=', order.id).execute(),
  ]);
  return describeOrder(ctx, { ...order, status });
}

export const finishOrder: UseCase<'productionOrders/finish'> = async (ctx, { id, acceptMaterials }) => {
  const order = await openOrder(ctx, id);
  if (!order.startedAt) throw refused('not_started', m.notStarted);
  return close(ctx, order, 'done', acceptMaterials);
};

export const cancelOrder: UseCase<'productionOrders/cancel'> = async (ctx, { id, acceptMaterials }) => {
  const order = await openOrder(ctx, id);
  if (order.goodQty !== '0') throw refused('has_output', m.hasOutput);
  return close(ctx, order, 'cancelled', acceptMaterials);
};
