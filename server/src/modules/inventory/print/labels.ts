import type { Input } from '@erp/domain/contract';
import { dateText } from '@erp/domain/core/format';
import type { Text } from '@erp/domain/core/text';
import { itemLabelCode, locationLabelCode } from '@erp/domain/inventory/label-codes';
import { expiresOn, nameOfLot, type LotName } from '@erp/domain/inventory/lots';
import type { Location } from '@erp/domain/inventory/stock';
import { match } from 'ts-pattern';
import type { Reader } from '../../../kernel/handlers';
import { allRows } from './all-rows';

export interface Label {
  code: string;
  title: string;
  details: (Text | string | null | undefined)[];
}

const goodsLabel = (
  item: { id: string; name: string; sku: string },
  lot: LotName & { expiry?: string | null } = {},
): Label => ({
  code: itemLabelCode(item.id, lot),
  title: item.name,
  details: [item.sku, nameOfLot(lot), lot.expiry && expiresOn({ date: dateText(lot.expiry) })],
});

const placeLabel = ({ id, code, warehouseName }: Location): Label => ({
  code: locationLabelCode(id),
  title: code,
  details: [warehouseName],
});

/** One label for each thing, however many locations or lines it is on. */
export async function labelsFor({ read }: Reader, { of, id, lotId }: Input<'labels/pdf'>): Promise<Label[]> {
  const labels = await match(of)
    .with('item', async () => [goodsLabel(await read('items/get', { id }))])
    .with('lots', async () => {
      const [item, { lots }] = await Promise.all([read('items/get', { id }), read('stock/byItem', { itemId: id })]);
      return lots.filter((lot) => !lotId || lot.id === lotId).map((lot) => goodsLabel(item, lot));
    })
    .with('voucher', async () => {
      const { lines } = await read('vouchers/get', { id });
      return lines.map((line) => goodsLabel({ id: line.itemId, name: line.itemName, sku: line.sku }, line));
    })
    .with('location', async () => [placeLabel(await read('locations/get', { id }))])
    .with('warehouse', async () =>
      (await allRows((page) => read('locations/list', { warehouseId: id, ...page }))).map(placeLabel),
    )
    .exhaustive();
  return [...new Map(labels.map((label) => [label.code, label])).values()];
}
