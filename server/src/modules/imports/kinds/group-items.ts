import { msg } from '@erp/domain/core/text';
import { itemDraft, type Pack } from '@erp/domain/inventory/items';
import type { Ctx } from '../../../kernel/context';
import type { ItemRecord } from '../../inventory/tables';
import { forEachInBatches } from '../batches';
import type { Review } from '../review';
import type { Row } from '../sheet/columns';
import { itemFinder, unknownItem } from './find-items';
import { claimedTwice, disagrees } from './importer';
import type { ItemKey } from './item-columns';

const m = {
  onlyLot: msg('Một lô khác của mặt hàng ở dòng trên.', 'Another lot of the item above.'),
  packTwice: msg('Quy cách “{name}” đã có ở dòng {row}.', 'The pack “{name}” is on row {row} too.'),
  asPack: msg(
    'Dòng này thành quy cách của {sku}. Mã, giá và tồn kho riêng của nó không được nhập.',
    'This row becomes a pack of {sku}. Its own code, prices and stock are not imported.',
  ),
};

export interface ItemGroup extends Row<ItemKey> {
  existing?: ItemRecord;
  packs: (Pack & { row: number; barcodeColumn: ItemKey })[];
}

const packDraft = itemDraft.shape.packs.unwrap().element;
const ownKeys = ['name', 'unit', 'barcode', 'price', 'cost', 'vatRate', 'minStock', 'tracking', 'active'] as const;

/** One group for each item. Its packs may stand beside it, on more rows with its code, or on rows that name it as base. */
export async function groupItems(ctx: Ctx, rows: Row<ItemKey>[], review: Review<ItemKey>): Promise<ItemGroup[]> {
  const findItem = await itemFinder(
    ctx,
    rows.map(({ values }) => values.baseSku ?? values.sku),
  );
  const groups = new Map<string, ItemGroup>();
  const keyOf = (sku: string) => findItem(sku)?.id ?? sku.toLowerCase();
  const isPackRow = ({ values }: Row<ItemKey>) => values.baseSku !== undefined && values.baseSku !== values.sku;

  function open(sku: string, { row, values }: Row<ItemKey>): ItemGroup {
    const group = { row, values, existing: findItem(sku), packs: [] };
    groups.set(keyOf(sku), group);
    return group;
  }

  function addPack(group: ItemGroup, { row, values }: Row<ItemKey>, nameColumn: ItemKey, barcodeColumn: ItemKey) {
    const { [nameColumn]: name, packQty: qty, [barcodeColumn]: barcode } = values;
    review.check(row, packDraft, { name, qty, barcode }, { name: nameColumn, qty: 'packQty', barcode: barcodeColumn });
    const twin = group.packs.find((pack) => pack.name === name);
    if (twin) review.error(row, nameColumn, m.packTwice({ name: twin.name, row: twin.row }));
    else if (name && qty && !review.isFaulty(row)) group.packs.push({ name, qty, barcode, row, barcodeColumn });
  }

  await forEachInBatches(rows, (each) => {
    if (isPackRow(each)) return;
    const { row, values } = each;
    const { sku, packName, packQty = '1' } = values;
    if (values.lotNo && !sku && !values.name) return review.skip(row, m.onlyLot);
    if (!sku) return review.missing(row, 'sku');
    const first = groups.get(keyOf(sku));
    if (first && !packName && packQty === '1')
      return review.error(row, 'sku', claimedTwice({ code: sku, row: first.row }));
    if (first && !packName) return addPack(first, each, 'unit', 'barcode');

    const differing = first && ownKeys.find((key) => values[key] !== undefined && values[key] !== first.values[key]);
    if (differing) review.error(row, differing, disagrees({ row: first.row }));
    const group = first ?? open(sku, each);
    if (packName || !['0', '1'].includes(packQty)) addPack(group, each, 'packName', 'packBarcode');
  });

  await forEachInBatches(rows.filter(isPackRow), (each) => {
    const { row, values } = each;
    const sku = values.baseSku ?? '';
    const base = groups.get(keyOf(sku)) ?? (findItem(sku) && open(sku, { row, values: { sku } }));
    if (!base) return review.error(row, 'baseSku', unknownItem({ sku }));
    review.warn(row, 'baseSku', m.asPack({ sku }));
    addPack(base, each, 'unit', 'barcode');
  });
  return [...groups.values()];
}
