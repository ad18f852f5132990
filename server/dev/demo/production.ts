import type { Input } from '@erp/domain/contract';
import { addDays, weekday } from '@erp/domain/core/dates';
import type { LineStatus } from '@erp/domain/production/lines';
import type { ProductionOrder } from '@erp/domain/production/orders';
import { usualReasons } from '@erp/domain/production/reasons';
import { recipes } from './catalog';
import type { Demo, DemoPart } from './demo';
import { itemOf, shelfOf } from './inventory';

const roasters = ['Máy rang 60 kg', 'Máy rang 120 kg'];
const packers = ['Đóng gói A', 'Đóng gói B', 'Đóng gói C'];

/** By line name and by the product's SKU. */
const lineIds = new Map<string, string>();
const bomIds = new Map<string, string>();

const setStatus = ({ staff }: Demo, line: string, status: LineStatus, reason?: string) =>
  staff.foreman.call('productionLines/setStatus', { id: lineIds.get(line) ?? '', status, reason });

function plan({ staff, random, date }: Demo, sku: string, qty: number, more: Input<'productionOrders/save'> = {}) {
  const lineId = lineIds.get(random.pick(sku.startsWith('BTP') ? roasters : packers));
  const plannedQty = String(Math.ceil(qty / 100) * 100);
  return staff.foreman.call('productionOrders/save', {
    lineId,
    bomId: bomIds.get(sku),
    plannedQty,
    dueDate: addDays(date, 2),
    ...more,
  });
}

/** Roasts first whatever the order is short of. */
async function issueMaterials(demo: Demo, { id, materials }: ProductionOrder) {
  const { foreman } = demo.staff;
  for (const { sku, needQty, available } of materials) {
    const missing = Number(needQty) - Number(available);
    if (missing > 0 && bomIds.has(sku)) await make(demo, sku, missing + 150);
  }
  const { lines } = await foreman.call('productionOrders/suggestMaterials', { id });
  await foreman.call('productionOrders/issueMaterials', { id, lines });
}

function record(demo: Demo, sku: string, { id }: ProductionOrder, good: number, scrap: number) {
  const reason = scrap ? demo.random.pick(usualReasons.scrap).vi : undefined;
  const locationId = shelfOf(itemOf(demo, sku));
  return demo.staff.foreman.call('productionOrders/record', {
    id,
    goodQty: String(good),
    scrapQty: String(scrap),
    reason,
    locationId,
  });
}

async function make(demo: Demo, sku: string, qty: number) {
  const order = await plan(demo, sku, qty);
  const planned = Number(order.plannedQty);
  const goesBadly = demo.random.chance(0.1);
  const scrap = Math.round((planned * (goesBadly ? 42 : demo.random.between(3, 18))) / 1000);
  await issueMaterials(demo, order);
  await record(demo, sku, order, goesBadly ? planned * 0.98 : planned, scrap);
  await demo.staff.foreman.call('productionOrders/finish', { id: order.id, acceptMaterials: true });
}

async function replenish(demo: Demo) {
  const { rows } = await demo.staff.foreman.call('items/list', { search: 'CF-' });
  for (const { sku, minStock, available } of rows) {
    const spare = Number(available) - Number(minStock);
    if (spare < 160) await make(demo, sku, 560 - spare);
  }
}

async function interrupt(demo: Demo) {
  const { random } = demo;
  const line = random.pick([...roasters, ...packers]);
  const status = random.pick(['stopped', 'maintenance'] as const);
  demo.at('07:20');
  await setStatus(demo, line, status, random.pick(usualReasons[status]).vi);
  demo.at(random.pick(['07:45', '08:05', '08:30', '09:10']));
  await setStatus(demo, line, 'running');
}

/** Leaves the board with every status on it, and an order in each state. */
async function beginToday(demo: Demo) {
  const inHand = [
    { line: 'Máy rang 120 kg', sku: 'BTP-ROBUSTA', qty: 500, good: 320, scrap: 4, dueIn: 1 },
    { line: 'Đóng gói A', sku: 'CF-PHIN-500', qty: 600, good: 240, scrap: 2, dueIn: 2 },
    { line: 'Đóng gói B', sku: 'CF-ESP-1K', qty: 200, good: 100, scrap: 5, dueIn: -1 },
  ];
  for (const { line, sku, qty, good, scrap, dueIn } of inHand) {
    const order = await plan(demo, sku, qty, { lineId: lineIds.get(line), dueDate: addDays(demo.date, dueIn) });
    await setStatus(demo, line, 'running');
    await issueMaterials(demo, order);
    await record(demo, sku, order, good, scrap);
  }
  await plan(demo, 'CF-ARA-250', 2000, { dueDate: addDays(demo.date, 9), note: 'Hàng cho giỏ quà' });
  await setStatus(demo, 'Đóng gói C', 'idle');
  await setStatus(demo, 'Máy rang 60 kg', 'maintenance', 'Bảo trì định kỳ');
  demo.at('07:50');
  await setStatus(demo, 'Đóng gói B', 'stopped', 'Hỏng máy');
}

export const productionDemo: DemoPart = {
  async setUp(demo) {
    const { foreman } = demo.staff;
    for (const [workshop, names] of Object.entries({ 'Xưởng rang': roasters, 'Xưởng đóng gói': packers })) {
      for (const name of names) lineIds.set(name, (await foreman.call('productionLines/save', { name, workshop })).id);
    }
    for (const [sku, parts] of Object.entries(recipes)) {
      const lines = Object.entries(parts).map(([part, qty]) => ({
        itemId: itemOf(demo, part).id,
        qtyPerUnit: String(qty),
        lossPct: part.startsWith('NL') ? '3' : '2',
      }));
      const shelfLifeDays = sku.startsWith('BTP') ? 120 : 365;
      bomIds.set(
        sku,
        (await foreman.call('boms/save', { productItemId: itemOf(demo, sku).id, lines, shelfLifeDays })).id,
      );
    }
    await replenish(demo);
  },

  async workDay(demo) {
    demo.at('07:00');
    if (!demo.daysAgo) return beginToday(demo);
    if ([2, 5].includes(weekday(demo.date))) await replenish(demo);
    if (demo.random.chance(demo.daysAgo < 30 ? 0.8 : 0.1)) await interrupt(demo);
  },
};
