import type { Input } from '@erp/domain/contract';
import { addDays } from '@erp/domain/core/dates';
import { spread } from '@erp/domain/core/numbers';
import { refused } from '@erp/domain/core/refusal';
import { MAX_LINES } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import type { ReceiptLine } from '@erp/domain/inventory/stock';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { postVoucher } from '../inventory/post-voucher';
import { receiveStock } from '../inventory/receive-stock';
import { StockBook } from '../inventory/stock-book';
import type { OrderRecord } from './read-orders';

type Entry = Input<'productionOrders/record'> & { goodQty: string };

const oneEach = msg(
  '{name} theo dõi theo số sê-ri. Hãy nhập số nguyên đến 1.000, mỗi sản phẩm một số sê-ri.',
  '{name} is tracked by serial. Enter a whole number up to 1,000, with one serial for each.',
);

async function serialsFor(ctx: Ctx, order: OrderRecord, { goodQty, serialNos }: Entry): Promise<string[]> {
  const length = Number(goodQty);
  if (!Number.isInteger(length) || length > MAX_LINES || (serialNos && serialNos.length !== length)) {
    throw refused('serial_quantity', oneEach({ name: order.itemName }), { field: 'goodQty' });
  }
  if (serialNos) return serialNos;
  // Undone entries count too, so that no number is given out twice.
  const { made } = await ctx.db
    .selectFrom('productionEntries')
    .select(sql<number>`coalesce(sum(greatest(good_qty, 0)), 0)::bigint`.as('made'))
    .where('orderId', '=', order.id)
    .executeTakeFirstOrThrow();
  return Array.from({ length }, (_, index) => `${order.number}-${made + index + 1}`);
}

/** Puts an entry's good output into stock, as the order's own lot unless it names another. */
export async function receiveOutput(ctx: Ctx, order: OrderRecord, entry: Entry, value: number) {
  const { productItemId: itemId, tracking, shelfLifeDays } = order;
  const { locationId, at, lotNo = tracking === 'none' ? undefined : order.number } = entry;
  const whole = { itemId, locationId, lotNo, qty: entry.goodQty };
  const serials = tracking === 'serial' ? await serialsFor(ctx, order, entry) : undefined;
  const lines: ReceiptLine[] = serials?.map((serialNo) => ({ ...whole, serialNo, qty: '1' })) ?? [whole];

  const book = await StockBook.open(ctx, lines, at);
  const isNewLot = lotNo && !book.item(itemId).lots.withName({ lotNo, serialNo: null }).length;
  const expiry = entry.expiry ?? (isNewLot && shelfLifeDays ? addDays(ctx.today, shelfLifeDays) : undefined);
  const values = spread(
    value,
    lines.map(() => 1),
  );
  lines.forEach((line, index) => receiveStock(book, { ...line, expiry }, values[index]));
  const voucher = await postVoucher(ctx, book, {
    purpose: 'output',
    sourceType: 'productionOrder',
    sourceId: order.id,
  });
  return { voucherId: voucher.id, lotNo };
}
