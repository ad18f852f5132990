import { numberText } from '@erp/domain/core/format';
import { decimal } from '@erp/domain/core/numbers';
import { positiveQuantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { bomDraft } from '@erp/domain/production/boms';
import Big from 'big.js';
import type { Ctx } from '../../../kernel/context';
import type { ItemRecord } from '../../inventory/tables';
import { forEachInBatches } from '../batches';
import type { Review } from '../review';
import type { Row } from '../sheet/columns';
import type { BomKey } from './bom-columns';
import { itemFinder, unknownItem } from './find-items';
import { claimedTwice, disagrees, firstRows } from './importer';

export interface BomGroup extends Row<BomKey> {
  product: ItemRecord;
  lines: { row: number; item: ItemRecord; qtyPerUnit: string; lossPct?: string }[];
}

const divided = msg(
  'Định mức này tính cho {batch} thành phẩm, nên các số lượng được chia cho {batch}.',
  'This BOM makes {batch}, so its quantities are divided by {batch}.',
);

const lineDraft = bomDraft.shape.lines.element.omit({ itemId: true }).extend({ batchQty: positiveQuantity });

/** One group for each product and version. A row that names no product goes on with the one above it. */
export async function groupBoms(ctx: Ctx, rows: Row<BomKey>[], review: Review<BomKey>): Promise<BomGroup[]> {
  const findItem = await itemFinder(
    ctx,
    rows.flatMap(({ values }) => [values.product, values.component]),
  );
  const groups = new Map<string, BomGroup>();
  const firstRowOf = firstRows();
  let above: BomGroup | undefined;
  let hasBegun = false;

  function itemOf({ row, values }: Row<BomKey>, key: 'product' | 'component') {
    const sku = values[key];
    return sku ? (findItem(sku) ?? review.error(row, key, unknownItem({ sku }))) : review.missing(row, key);
  }

  function groupOf(each: Row<BomKey>) {
    const { row, values } = each;
    if (hasBegun && !values.product && !review.isFaulty(row, 'product')) return above;
    hasBegun = true;
    const product = itemOf(each, 'product');
    if (!product) return undefined;
    const key = [product.id, values.name, values.active === 'false'].join('\0');
    if (!groups.has(key)) groups.set(key, { ...each, product, lines: [] });
    return groups.get(key);
  }

  await forEachInBatches(rows, (each) => {
    const { row, values } = each;
    const group = (above = groupOf(each));
    // A product may have a row to itself, above its components.
    if (values.product && !values.component && !values.qtyPerUnit) return;
    const item = itemOf(each, 'component');
    const batchQty = group?.values.batchQty ?? '1';
    review.check(row, lineDraft, { ...values, batchQty });
    if (!group || !item || !values.qtyPerUnit || review.isFaulty(row)) return;

    for (const key of ['shelfLifeDays', 'batchQty'] as const)
      if (values[key] && values[key] !== group.values[key]) review.error(row, key, disagrees({ row: group.row }));
    const first = firstRowOf(`${group.row} ${item.id}`, row);
    if (first) return review.error(row, 'component', claimedTwice({ code: item.sku, row: first }));
    if (batchQty !== '1' && !group.lines.length)
      review.warn(group.row, 'batchQty', divided({ batch: numberText(batchQty) }));
    group.lines.push({ row, item, qtyPerUnit: decimal(Big(values.qtyPerUnit).div(batchQty)), lossPct: values.lossPct });
  });
  return [...groups.values()];
}
