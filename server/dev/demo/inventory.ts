import { groupBy } from '@erp/domain/core/collections';
import { addDays, weekday } from '@erp/domain/core/dates';
import type { Item } from '@erp/domain/inventory/items';
import type { ReceiptLine } from '@erp/domain/inventory/stock';
import { catalog, suppliers } from './catalog';
import type { Demo, DemoPart } from './demo';

/** By code. */
const locationIds = new Map<string, string>();
const shelves: Record<string, string> = { NL: 'B1', BTP: 'B2', BB: 'C1', HH: 'A2' };

export const shelfOf = ({ sku }: Item) => locationIds.get(shelves[sku.split('-')[0] ?? ''] ?? '');
export const itemOf = (demo: Demo, sku: string) => demo.items.get(sku) as Item;

const supplierOf = (item: Item) => catalog.find((entry) => entry.item.sku === item.sku)?.supplier;

/** About what goes in ten days. */
const coverOf = (item: Item) => (item.tracking === 'serial' ? 2 : Math.max(220, Number(item.minStock) * 0.5));

function linesToRestock({ date, random }: Demo, item: Item): ReceiptLine[] {
  const missing = Number(item.minStock) + coverOf(item) * 2.5 - Number(item.available);
  const stamp = date.slice(2).replaceAll('-', '');
  const unitCost = String(Math.round((Number(item.cost) * random.between(96, 105)) / 1000) * 10);
  const line = { itemId: item.id, locationId: shelfOf(item), unitCost, qty: String(Math.ceil(missing / 60) * 60) };
  if (item.tracking === 'serial')
    return Array.from({ length: missing }, (_, unit) => ({ ...line, qty: '1', serialNo: `BM${stamp}-${unit + 1}` }));
  return [
    item.tracking === 'lot' ? { ...line, lotNo: item.sku.slice(3, 6) + stamp, expiry: addDays(date, 365) } : line,
  ];
}

async function buy(demo: Demo) {
  const { accountant } = demo.staff;
  const { rows } = await accountant.call('items/list');
  const short = rows.filter((item) => Number(item.available) < Number(item.minStock) + coverOf(item));
  for (const [code = '', items] of groupBy(short, supplierOf)) {
    const supplierId = demo.suppliers.get(code)?.id;
    if (supplierId)
      await accountant.call('vouchers/post', {
        type: 'receipt',
        supplierId,
        lines: items.flatMap((item) => linesToRestock(demo, item)),
      });
  }
}

async function countPackaging({ staff: { storekeeper }, random }: Demo) {
  const { rows } = await storekeeper.call('stock/byLocation', { locationId: locationIds.get('C1') ?? '' });
  const lines = rows.map(({ id: lotId, itemId, qty }) => ({
    itemId,
    lotId,
    countedQty: String(Math.max(Math.floor(Number(qty)) + random.pick([0, 0, 0, -4, -11, 3]), 0)),
  }));
  await storekeeper.call('vouchers/post', { type: 'count_adjust', note: 'Kiểm kê bao bì hằng tháng', lines });
}

async function arrangeWarehouses({ staff: { warehouseManager: manager } }: Demo) {
  const [main] = (await manager.call('warehouses/list')).rows;
  const showroom = await manager.call('warehouses/save', { name: 'Cửa hàng Lê Thánh Tông' });
  const places = [
    ...Object.values(shelves)
      .sort()
      .map((code) => ({ warehouseId: main?.id, code })),
    { warehouseId: showroom.id, code: 'QUAY' },
  ];
  for (const place of places) locationIds.set(place.code, (await manager.call('locations/save', place)).id);
}

export const inventoryDemo: DemoPart = {
  async setUp(demo) {
    const { chiefAccountant, storekeeper } = demo.staff;
    await arrangeWarehouses(demo);
    for (const supplier of suppliers)
      demo.suppliers.set(supplier.code, await chiefAccountant.call('suppliers/save', supplier));
    for (const { item } of catalog) demo.items.set(item.sku, await chiefAccountant.call('items/save', item));

    // Two lots that nobody uses, so that one has expired by today and the other is about to.
    const butter = itemOf(demo, 'NL-BO');
    const slowLots = [-3, 12].map((days, index) => ({
      itemId: butter.id,
      locationId: shelfOf(butter),
      qty: '12',
      lotNo: `BO-0${index + 1}`,
      expiry: addDays(demo.date, demo.daysAgo + days),
    }));
    const bought = [...demo.items.values()].filter(supplierOf).flatMap((item) => linesToRestock(demo, item));
    await chiefAccountant.call('vouchers/post', {
      type: 'receipt',
      purpose: 'opening',
      lines: [...bought, ...slowLots],
    });
    const toLocationId = locationIds.get('QUAY') ?? '';
    await storekeeper.call('stock/move', {
      type: 'transfer',
      itemId: itemOf(demo, 'HH-PHIN').id,
      qty: '40',
      toLocationId,
    });
  },

  async workDay(demo) {
    const { date, daysAgo, staff } = demo;
    demo.at('06:40');
    if ([1, 4].includes(weekday(date))) await buy(demo);
    if (weekday(date) === 6 && date.slice(8) > '21' && date.slice(8) <= '28') await countPackaging(demo);
    if (!daysAgo) {
      const trial = { note: 'Rang thử công thức mới', person: 'Hoàng Đức Thắng' };
      await staff.storekeeper.call('stock/move', {
        type: 'issue',
        itemId: itemOf(demo, 'NL-BO').id,
        qty: '6',
        ...trial,
      });
    }
  },
};
