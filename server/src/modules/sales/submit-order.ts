import { manages } from '@erp/domain/core/access';
import { indexById } from '@erp/domain/core/collections';
import { moneyText } from '@erp/domain/core/format';
import { MAX_MONEY } from '@erp/domain/core/numbers';
import { found, notAllowed, overLimit } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { archivedItem, itemLabel } from '@erp/domain/inventory/items';
import { fieldsBehind } from '@erp/domain/ledger/figures';
import { priceOrder } from '@erp/domain/sales/pricing';
import { nextNumber } from '../../kernel/db/numbers';
import { anyOf, insertRows, newId } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { raiseAlert } from '../notifications/notify';
import { activeCustomer } from './own-records';
import { getPolicy } from './policies';
import { getOrder } from './read-orders';

const m = {
  ownPrice: msg('Chỉ quản lý bán hàng mới được đặt đơn giá khác.', 'Only a sales manager may set another unit price.'),
  title: msg('Đơn {number} chờ xác nhận', 'Order {number} is waiting'),
  body: msg('{owner} đã gửi đơn cho {customer}.', '{owner} submitted an order for {customer}.'),
  detail: msg('{owner} đã gửi đơn {total} cho {customer}.', '{owner} submitted an order of {total} for {customer}.'),
};

/** Looks at neither stock nor credit: a rep's order is never lost. Confirming does. */
export const submitOrder: UseCase<'orders/submit'> = async (
  ctx,
  { id = newId(), customerId, policyId = null, quotedTotal = null, note = null, ...input },
) => {
  const [customer, itemRows] = await Promise.all([
    activeCustomer(ctx, customerId),
    ctx.db
      .selectFrom('items')
      .select(['id', 'name', 'price', 'vatRate', 'archived'])
      .where('id', '=', anyOf(input.lines.map((line) => line.itemId)))
      .execute(),
  ]);
  const policy = policyId ? await getPolicy(ctx, { id: policyId }) : undefined;

  const items = indexById(itemRows);
  const wanted = input.lines.map(({ itemId, qty, unitPrice }, index) => {
    const item = found(items.get(itemId), itemLabel);
    if (item.archived) throw archivedItem(item);
    if ((unitPrice ?? item.price) !== item.price && !ctx.may(manages('sales'))) throw notAllowed(m.ownPrice);
    return { orderId: id, lineNo: index + 1, itemId, qty, unitPrice: unitPrice ?? item.price, vatRate: item.vatRate };
  });
  const { lines, ...totals } = priceOrder(wanted, policy?.archived ? undefined : policy, ctx.today);
  if (Math.max(totals.subtotal, totals.grandTotal) > MAX_MONEY) throw overLimit();

  const number = await nextNumber(ctx.db, 'order');
  const stamp = { ownerId: ctx.user.id, clientId: ctx.clientId, date: ctx.today, createdAt: ctx.now };
  const people = { owner: ctx.user.fullName, customer: customer.name };
  const detail = {
    text: m.detail({ ...people, total: moneyText(totals.total, ctx.company.currency) }),
    reveals: fieldsBehind.sales,
  };
  await Promise.all([
    insertRows(ctx.db, 'orders', [
      {
        id,
        number,
        customerId,
        policyId,
        quotedTotal,
        note,
        status: 'submitted',
        delivered: false,
        ...totals,
        ...stamp,
      },
    ]),
    insertRows(ctx.db, 'orderLines', lines),
    raiseAlert(ctx, 'order', { title: m.title({ number }), body: m.body(people), detail, refType: 'order', refId: id }),
  ]);
  return getOrder(ctx, { id });
};
