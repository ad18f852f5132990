import { groupBy, unique } from '@erp/domain/core/collections';
import { dateText, moneyText, numberText } from '@erp/domain/core/format';
import { decimal, MAX_MONEY, MAX_QUANTITY, roundMoney, sumDecimals } from '@erp/domain/core/numbers';
import { overLimit } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { archivedItem, itemFields } from '@erp/domain/inventory/items';
import Big from 'big.js';
import { sql } from 'kysely';
import type { Ctx } from '../../../kernel/context';
import { anyOf } from '../../../kernel/db/rows';
import { receiveOpeningStock } from '../../inventory/opening-stock';
import { forEachInBatches, readInBatches, savedInBatches } from '../batches';
import type { Review } from '../review';
import { ifGiven } from '../sheet/columns';
import { firstRows, type Importer } from './importer';
import { stockSheet, type StockKey } from './stock-columns';
import { stockLines, type StockLine } from './stock-lines';

const m = {
  twice: msg(
    '{sku} với cùng lô và vị trí đã có ở dòng {row}. Hãy gộp thành một dòng.',
    '{sku} is on row {row} too, with the same lot and location. Join them into one row.',
  ),
  held: msg(
    '{sku} đã có tồn {qty} ở đây. Muốn sửa, hãy kiểm kê hoặc đảo phiếu tồn đầu kỳ.',
    '{sku} already has stock of {qty} here. To correct it, count it or reverse its opening voucher.',
  ),
  otherValue: msg(
    'Tồn đầu kỳ này đã nhập với giá trị khác. Muốn sửa, hãy đảo phiếu tồn đầu kỳ trước.',
    'This opening stock was imported at another value. To correct it, first reverse its opening voucher.',
  ),
  serial: msg(
    'Số sê-ri {serialNo} đã có trong kho hoặc ở dòng trên.',
    'Serial {serialNo} is already in stock, or on a row above.',
  ),
  expiry: msg('Lô này đã có hạn dùng khác: {expiry}.', 'This lot already has another expiry: {expiry}.'),
  none: msg('không có', 'none'),
  noCost: msg(
    '{sku} không có giá vốn, nên số tồn này có thể có giá trị 0.',
    '{sku} has no cost, so this stock may be valued at 0.',
  ),
  closing: msg(
    'Tệp này là báo cáo nhập – xuất – tồn. Hãy kiểm tra rằng số lượng lấy từ cột cuối kỳ.',
    'This file is a stock report. Check that the quantity is read from its closing column.',
  ),
  discount: msg('Chiết khấu trong tệp không được trừ vào giá vốn.', 'The file’s discounts are not taken off the cost.'),
  qty: msg('Tổng số lượng sẽ nhập', 'Total quantity to add'),
  value: msg('Tổng giá trị sẽ nhập', 'Total value to add'),
};

type Placed = { itemId: string; locationId?: string; lotNo?: string | null; serialNo?: string | null };
const placeKey = ({ itemId, locationId, lotNo, serialNo }: Placed) => [itemId, locationId, lotNo, serialNo].join('\0');
const lotKey = ({ itemId, lotNo, serialNo }: Placed) => [itemId, lotNo, lotNo ? '' : serialNo].join('\0');

/** The items' balances, each with what unreversed opening vouchers put in it. */
async function loadLots(ctx: Ctx, lines: StockLine[]) {
  const { rows } = await sql<{ lotId: string; qty: string; value: number }>`
    select lot_id, sum(qty) as qty, sum(coalesce(origin_value, value))::bigint as value
    from stock_vouchers, lateral (select * from stock_moves where voucher_id = stock_vouchers.id offset 0) moves
    where purpose = 'opening' group by lot_id having sum(qty) > 0`.execute(ctx.db);
  const openings = new Map(rows.map((opening) => [opening.lotId, opening]));
  const lots = await readInBatches(unique(lines.map((line) => line.itemId)), (ids) =>
    ctx.db
      .selectFrom('stockLots')
      .select(['id', 'itemId', 'locationId', 'lotNo', 'serialNo', 'expiry', 'qty'])
      .where('itemId', '=', anyOf(ids))
      .execute(),
  );
  return lots.map((lot) => ({ ...lot, opening: openings.get(lot.id) })).filter((lot) => lot.opening ?? lot.qty !== '0');
}

/** What a receipt refuses across its lines: a second expiry for a lot, a serial twice, and too much of an item. */
function receiptRules(held: Awaited<ReturnType<typeof loadLots>>, review: Review<StockKey>) {
  const inStock = held.filter((lot) => lot.qty !== '0');
  const expiries = new Map(inStock.map((lot) => [lotKey(lot), lot.expiry]));
  const serials = new Set(inStock.map(({ itemId, serialNo }) => itemId + serialNo));
  const onHand = new Map<string, Big>();
  const add = ({ itemId, qty }: { itemId: string; qty: string }) =>
    onHand.set(itemId, Big(qty).plus(onHand.get(itemId) ?? 0));
  inStock.forEach(add);

  return (line: StockLine) => {
    const { row, item, itemId, serialNo } = line;
    const expiry = expiries.get(lotKey(line));
    if (expiry === undefined) expiries.set(lotKey(line), line.expiry ?? null);
    else if (line.expiry && line.expiry !== expiry)
      review.error(row, 'expiry', m.expiry({ expiry: expiry ? dateText(expiry) : m.none }));
    if (serialNo && serials.has(itemId + serialNo)) review.error(row, 'serialNo', m.serial({ serialNo }));
    if (serialNo) serials.add(itemId + serialNo);
    if (item.archived) review.error(row, 'sku', archivedItem(item).text);
    if (add(line).get(itemId)?.gt(MAX_QUANTITY)) review.error(row, 'qty', overLimit().text);
  };
}

/** Checks the lines against the stock that there is, and gives those that are not in it yet. */
async function newLines(ctx: Ctx, lines: StockLine[], review: Review<StockKey>) {
  const held = await loadLots(ctx, lines);
  const heldAt = new Map(held.map((lot) => [placeKey(lot), lot]));
  const checkReceipt = receiptRules(held, review);
  const firstRowOf = firstRows();
  const seesCost = ctx.sees(itemFields.cost);
  const fresh: StockLine[] = [];
  let total = 0;

  // Several of the file's warehouses may share one location, and their rows then add up.
  await forEachInBatches([...groupBy(lines, placeKey)], ([key, together]) => {
    const lot = heldAt.get(key);
    const qty = decimal(sumDecimals(together.map((line) => line.qty)));
    for (const line of together) {
      const { row, item, lotNo, serialNo, expiry } = line;
      const { sku } = item;
      const first = firstRowOf(`${key}\0${line.section}`, row);
      if (first) review.error(row, 'sku', m.twice({ sku, row: first }));
      if (!lot) checkReceipt(line);
      else if (qty !== lot.qty && qty !== lot.opening?.qty)
        review.error(row, 'qty', m.held({ sku, qty: numberText(lot.opening?.qty ?? lot.qty) }));
      else if (line.qty === lot.opening?.qty && Math.abs((line.value ?? lot.opening.value) - lot.opening.value) > 1)
        review.warn(row, null, m.otherValue);

      const value =
        line.value ??
        (seesCost ? ifGiven(item.cost ?? undefined, (cost) => roundMoney(Big(cost).times(line.qty))) : undefined);
      const values = { sku, qty: line.qty, lotNo, serialNo, expiry, value };
      if (!lot && total + (value ?? 0) > MAX_MONEY) review.error(row, 'qty', overLimit().text);
      if (!review.record(row, item.name, lot && values, values)) continue;
      if (seesCost && value === undefined) review.warn(row, 'unitCost', m.noCost({ sku }));
      total += value ?? 0;
      fresh.push(line);
    }
  });

  review.total(m.qty, numberText(sumDecimals(fresh.map((line) => line.qty))));
  if (seesCost) review.total(m.value, moneyText(total, review.currency));
  return fresh;
}

export const openingStock: Importer<StockKey> = {
  columns: stockSheet,
  required: [['sku'], ['qty']],
  notes: [
    { heading: /cuoi ky|^closing/, text: m.closing },
    { heading: /chiet khau|discount/, text: m.discount },
  ],

  async plan(ctx, rows, review) {
    const fresh = await newLines(ctx, await stockLines(ctx, rows, review), review);
    return savedInBatches(fresh, (batch) => receiveOpeningStock(ctx, batch));
  },
};
