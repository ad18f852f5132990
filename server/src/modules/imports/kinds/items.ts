import type { Input } from '@erp/domain/contract';
import { moneyText, numberText } from '@erp/domain/core/format';
import { decimal, sumDecimals } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import { barcodeKey, itemDraft, itemFields, type Pack } from '@erp/domain/inventory/items';
import type { Ctx } from '../../../kernel/context';
import { anyOf } from '../../../kernel/db/rows';
import { saveItems } from '../../inventory/save-items';
import { forEachInBatches, inBatches, readInBatches, savedInBatches } from '../batches';
import type { Review } from '../review';
import { ifGiven, withoutEmpty } from '../sheet/columns';
import { groupItems, type ItemGroup } from './group-items';
import { claimedTwice, firstRows, type Importer } from './importer';
import { itemSheet, type ItemKey } from './item-columns';

const m = {
  piece: msg('cái', 'piece'),
  noUnit: msg(
    '{count} mặt hàng mới không có đơn vị tính, và sẽ tính theo “cái”.',
    '{count} new items have no unit, and will be counted by the piece.',
    'One new item has no unit, and will be counted by the piece.',
  ),
  barcodeTaken: msg('Mã vạch {barcode} đã dùng cho {name}.', 'The barcode {barcode} is already in use on {name}.'),
  inStock: msg(
    'Mặt hàng còn tồn kho nên không đổi được cách theo dõi.',
    'This item is in stock, so its tracking cannot change.',
  ),
  fraction: msg(
    'Hãy ghi thuế suất theo phần trăm, ví dụ 10 hoặc 10%.',
    'Write the VAT rate as a percentage, such as 10 or 10%.',
  ),
  price: msg('Cộng cột giá bán', 'Sum of prices'),
  cost: msg('Cộng cột giá vốn', 'Sum of costs'),
  hasStock: msg(
    'Số lượng tồn chưa được nhập ở bước này. Sau đó hãy nhập lại chính tệp này vào “Tồn kho đầu kỳ”.',
    'Stock is not imported here. Afterwards, import this same file as “Opening stock”.',
  ),
  checkPrice: msg(
    'Hãy kiểm tra cột giá: “Giá bán” phải là giá bán chưa gồm thuế GTGT.',
    'Check the price column: “Price” must be the selling price before VAT.',
  ),
};

async function checkBarcodes(ctx: Ctx, groups: ItemGroup[], review: Review<ItemKey>) {
  const firstRowOf = firstRows();
  for await (const batch of inBatches(groups)) {
    const claims = batch.flatMap((group) =>
      [
        { row: group.row, name: undefined, barcode: group.values.barcode, barcodeColumn: 'barcode' as const },
        ...group.packs,
      ].flatMap(({ barcode, ...claim }) =>
        barcode ? { ...claim, barcode, code: barcodeKey(barcode), item: group.existing } : [],
      ),
    );
    const inUse = await ctx.db
      .selectFrom('itemCodes')
      .select((eb) => ['code', eb.selectFrom('items').select('name').whereRef('id', '=', 'itemId').as('name')])
      .where('code', '=', anyOf(claims.map(({ code }) => code)))
      .execute();
    const owners = new Map(inUse.map(({ code, name }) => [code, name]));
    for (const { row, barcode, code, barcodeColumn, item, name: packName } of claims) {
      const first = firstRowOf(code, row);
      if (first) review.error(row, barcodeColumn, claimedTwice({ code: barcode, row: first }));
      const held = packName ? item?.packs.find((pack) => pack.name === packName)?.barcode : item?.barcode;
      const name = owners.get(code);
      if (name && barcodeKey(held ?? '') !== code) review.error(row, barcodeColumn, m.barcodeTaken({ barcode, name }));
    }
  }
}

async function checkTracking(ctx: Ctx, groups: ItemGroup[], review: Review<ItemKey>) {
  const changing = groups.filter(
    ({ existing, values }) => existing && values.tracking && values.tracking !== existing.tracking,
  );
  const rowOf = new Map(changing.map(({ existing, row }) => [existing?.id ?? '', row]));
  const stocked = await readInBatches([...rowOf.keys()], (ids) =>
    ctx.db
      .selectFrom('itemStock')
      .select('itemId')
      .where('itemId', '=', anyOf(ids))
      .where('onHand', '>', '0')
      .execute(),
  );
  for (const { itemId } of stocked) review.error(rowOf.get(itemId) ?? 0, 'tracking', m.inStock);
}

/** A file adds to an item's packs and changes them. It removes none. */
function packsOf({ existing, packs }: ItemGroup): Pack[] | undefined {
  if (!packs.length) return undefined;
  const byName = new Map(existing?.packs.map((pack) => [pack.name, pack]));
  for (const { name, qty, barcode = byName.get(name)?.barcode } of packs) byName.set(name, { name, qty, barcode });
  return [...byName.values()];
}

function draftOf(group: ItemGroup): Input<'items/save'> {
  const { sku, name, variant, unit, barcode, price, cost, vatRate, minStock, tracking, lotNo, active } = group.values;
  return withoutEmpty({
    id: group.existing?.id,
    sku: group.existing?.sku ?? sku,
    name: variant && name && !variant.startsWith(name) ? `${name} - ${variant}` : (variant ?? name),
    unit,
    barcode,
    price: ifGiven(price, Number),
    cost: ifGiven(cost, decimal),
    vatRate: vatRate === 'none' ? null : vatRate,
    minStock,
    tracking: itemDraft.shape.tracking.parse(tracking ?? (lotNo && !group.existing ? 'lot' : undefined)),
    packs: packsOf(group),
    archived: ifGiven(active, (given) => given === 'false'),
  });
}

const shown = ({ packs, archived, vatRate, ...item }: Input<'items/save'>, review: Review<ItemKey>) => ({
  ...item,
  vatRate: vatRate === null ? 'none' : vatRate,
  active: ifGiven(archived, (given) => !given),
  packName: packs?.map(({ name, qty }) => `${name} × ${qty}`).join(', '),
  packBarcode:
    review.mapping.has('packBarcode') || review.mapping.has('barcode')
      ? packs?.flatMap(({ barcode }) => barcode ?? []).join(', ') || undefined
      : undefined,
});

export const items: Importer<ItemKey> = {
  columns: itemSheet,
  required: [['sku']],
  notes: [
    { heading: /^(ton kho|so luong|so luong ton|on hand|quantity on hand|quantity)$/, text: m.hasStock },
    { heading: /^(don gia|gia)$|(gia|price).*(sau thue|gom (thue|vat)|incl)/, text: m.checkPrice },
  ],

  async plan(ctx, rows, review) {
    const groups = await groupItems(ctx, rows, review);
    await checkBarcodes(ctx, groups, review);
    await checkTracking(ctx, groups, review);

    const unitless = groups.filter(({ existing, values }) => !existing && !values.unit);
    if (unitless[0]) review.warn(unitless[0].row, 'unit', m.noUnit({ count: unitless.length }));
    for (const { values } of unitless) values.unit = m.piece[ctx.language];

    const drafts: Input<'items/save'>[] = [];
    await forEachInBatches(groups, (group) => {
      const { row, existing } = group;
      const draft = draftOf(group);
      if (draft.vatRate?.startsWith('0.') && draft.vatRate !== existing?.vatRate)
        review.error(row, 'vatRate', m.fraction);
      review.check(row, itemDraft, { ...existing, ...draft }, { packs: 'packName' });
      const title = draft.name ?? existing?.name ?? '';
      if (review.record(row, title, existing && shown(existing, review), shown(draft, review))) drafts.push(draft);
    });

    const packCount = groups.reduce((count, { packs }) => count + packs.length, 0);
    if (packCount) review.total(itemFields.packs.label, numberText(packCount));
    for (const key of ['price', 'cost'] as const) {
      const sum = sumDecimals(groups.map(({ values }) => values[key] ?? 0));
      if (review.mapping.has(key)) review.total(m[key], moneyText(decimal(sum), review.currency));
    }
    return savedInBatches(drafts, (batch) => saveItems(ctx, batch));
  },
};
