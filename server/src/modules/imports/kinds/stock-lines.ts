import { decimal, roundMoney } from '@erp/domain/core/numbers';
import { Refusal } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { receiptLine, type ReceiptLine } from '@erp/domain/inventory/stock';
import Big from 'big.js';
import type { Ctx } from '../../../kernel/context';
import { requireOneSerial, requireTracking } from '../../inventory/lot-rules';
import type { ItemRecord } from '../../inventory/tables';
import { locationsOf } from '../../inventory/warehouses';
import { forEachInBatches } from '../batches';
import type { Review } from '../review';
import { ifGiven, type Row } from '../sheet/columns';
import { itemFinder, unknownItem } from './find-items';
import { finderOf, firstRows } from './importer';
import type { StockKey } from './stock-columns';

export interface StockLine extends ReceiptLine {
  row: number;
  section?: string;
  item: ItemRecord;
  /** As the file gives it. */
  value?: number;
}

const m = {
  noQuantity: msg('{sku} không ghi số lượng, nên không được nhập.', '{sku} has no quantity, so it is not imported.'),
  pack: msg('Quy cách của {sku}: tồn kho đã tính ở dòng của mã đó.', 'A pack of {sku}, whose own row holds the stock.'),
  nothing: msg('{sku} không có tồn.', '{sku} has no stock.'),
  noPlace: msg(
    'Chưa có “{name}”. Hãy thêm trong mục Kho, hoặc chọn không nhập cột này để dùng vị trí đầu tiên.',
    'There is no “{name}”. Add it under Warehouses, or leave this column out to use the first location.',
  ),
  whichPlace: msg(
    'Nhiều kho có vị trí “{name}”. Hãy thêm cột Kho.',
    'Several warehouses have a location “{name}”. Add a Warehouse column.',
  ),
  noSection: msg(
    'Chưa có kho “{name}”, nên hàng của kho này sẽ vào vị trí đầu tiên. Muốn để riêng, hãy thêm kho trước.',
    'There is no warehouse “{name}”, so its stock goes to the first location. To keep it apart, add that warehouse first.',
  ),
  otherUnit: msg(
    '{sku} tính theo “{own}”, và không có quy cách “{unit}”. Hãy quy đổi, hoặc thêm quy cách đó.',
    '{sku} is counted in “{own}”, and has no pack “{unit}”. Convert the row, or add that pack.',
  ),
};

async function locator(ctx: Ctx, review: Review<StockKey>) {
  const locations = await locationsOf(ctx).orderBy('locations.seq').execute();
  const inWarehouse = finderOf(locations, (location) => location.warehouseName);
  const withCode = finderOf(locations, (location) => location.code);
  const firstRowOf = firstRows();

  return ({ row, section, values }: Row<StockKey>): string | undefined => {
    const { warehouse = inWarehouse(section)[0]?.warehouseName, location } = values;
    if (section && !warehouse && !firstRowOf(section, row)) review.warn(row, null, m.noSection({ name: section }));
    const [first] = warehouse ? inWarehouse(warehouse) : locations;
    if (!first) return review.error(row, 'warehouse', m.noPlace({ name: warehouse ?? '' }));
    if (!location) return first.id;
    const found = withCode(location).filter(({ warehouseId }) => !warehouse || warehouseId === first.warehouseId);
    if (found.length === 1) return found[0]?.id;
    return review.error(row, 'location', (found.length ? m.whichPlace : m.noPlace)({ name: location }));
  };
}

function checkTracking(line: StockLine, review: Review<StockKey>) {
  try {
    requireTracking(line.item, line);
    requireOneSerial(line.item, true, line.qty);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    review.error(line.row, error.details?.field as StockKey, error.text);
  }
}

/** Each row that holds stock, as a line of a receipt in the item's own unit. */
export async function stockLines(ctx: Ctx, rows: Row<StockKey>[], review: Review<StockKey>): Promise<StockLine[]> {
  const findItem = await itemFinder(
    ctx,
    rows.map(({ values }) => values.sku),
  );
  const locate = await locator(ctx, review);
  const lines: StockLine[] = [];
  let above: Row<StockKey>['values'] = {};

  await forEachInBatches(rows, ({ row, section, values: own }) => {
    // More lots of an item may follow it on rows that name nothing else.
    const goesOn = !own.sku && !review.isFaulty(row, 'sku') && (own.lotNo ?? own.serialNo);
    const values = goesOn ? { ...above, ...own } : own;
    const { sku, unit, unitCost, warehouse, location, baseSku, qty = '0', value = '0', expiry } = values;
    above = { sku, unit, unitCost, warehouse, location };

    if (!sku) return review.missing(row, 'sku');
    if (baseSku && baseSku !== sku) return review.skip(row, m.pack({ sku: baseSku }));
    if (!values.qty && value === '0' && !review.isFaulty(row)) return review.warn(row, 'qty', m.noQuantity({ sku }));
    if (qty === '0' && value === '0' && !review.isFaulty(row)) return review.skip(row, m.nothing({ sku }));
    const item = findItem(sku);
    const locationId = locate({ row, section, values });
    if (!item) return review.error(row, 'sku', unknownItem({ sku }));

    const units = [{ name: item.unit, qty: '1' }, ...item.packs];
    const factor = unit ? units.find(({ name }) => name.toLowerCase() === unit.toLowerCase())?.qty : '1';
    if (!factor) return review.error(row, 'unit', m.otherUnit({ sku, own: item.unit, unit: unit ?? '' }));

    // Odoo has one column for lots and serials.
    const isSerial = item.tracking === 'serial' && !review.mapping.has('serialNo');
    const names = isSerial ? { serialNo: values.lotNo } : { lotNo: values.lotNo, serialNo: values.serialNo };
    const line: StockLine = {
      row,
      section,
      item,
      itemId: item.id,
      locationId,
      expiry,
      ...names,
      qty: Big(qty).times(factor).toFixed(),
    };
    const worth = ifGiven(values.value, (given) => Big(given)) ?? ifGiven(unitCost, (cost) => Big(cost).times(qty));
    const costColumn = values.value ? 'value' : 'unitCost';
    review.check(
      row,
      receiptLine,
      { unitCost: ifGiven(values[costColumn], decimal), ...line },
      { unitCost: costColumn },
    );
    checkTracking(line, review);
    // The cost keeps all its decimals, so that the stock is worth exactly what the file says.
    if (!review.isFaulty(row))
      lines.push(Object.assign(line, { unitCost: worth?.div(line.qty).toFixed(), value: ifGiven(worth, roundMoney) }));
  });
  return lines;
}
