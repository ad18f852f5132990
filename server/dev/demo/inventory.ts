import { addDays, weekday } from '@erp/domain/core/dates';
import type { Item } from '@erp/domain/inventory/items';
import { catalog, suppliers } from './catalog';
import type { Demo, DemoPart } from './demo';

async function restock({ staff, date }: Demo, item: Item) {
  const missing = Number(item.minStock) * 4 - Math.floor(Number(item.onHand));
  const stamp = date.slice(2).replaceAll('-', '');
  const receipt = { type: 'receipt', itemId: item.id } as const;
  if (item.tracking === 'serial') {
    for (let unit = 1; unit <= missing; unit += 1)
      await staff.storekeeper.call('stock/move', { ...receipt, qty: '1', serialNo: `BM${stamp}-${unit}` });
    return;
  }
  const lot = item.tracking === 'lot' ? { lotNo: `L${stamp}`, expiry: addDays(date, 270) } : {};
  await staff.storekeeper.call('stock/move', { ...receipt, qty: String(missing), ...lot });
}

export const inventoryDemo: DemoPart = {
  async setUp(demo) {
    const { chiefAccountant } = demo.staff;
    for (const supplier of suppliers)
      demo.suppliers.set(supplier.code, await chiefAccountant.call('suppliers/save', supplier));
    for (const { item } of catalog) demo.items.set(item.sku, await chiefAccountant.call('items/save', item));
    for (const item of demo.items.values()) if (item.lowStock) await restock(demo, item);
  },

  async workDay(demo) {
    if (weekday(demo.date) !== 1 || demo.daysAgo < 7) return;
    demo.at('08:15');
    const { rows } = await demo.staff.storekeeper.call('items/list');
    for (const item of rows) if (Number(item.onHand) < Number(item.minStock) * 2.5) await restock(demo, item);
  },
};
