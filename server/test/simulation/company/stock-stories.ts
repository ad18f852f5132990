import { sumDecimals } from '@erp/domain/core/numbers';
import { PALLETS } from './found-company';

async function postAndMaybeReverse({ storekeeper, warehouseManager, random, goods, at, sometimes }, header, lineOf) {
  const lines = random.some(goods, random.between(1, 3)).map(lineOf);
  const voucher = await random.pick([storekeeper, warehouseManager])('vouchers/post', (note) => ({
    ...header,
    note,
    at: at(),
    lines,
  }));
  const reverse = () => warehouseManager('vouchers/reverse', (note) => ({ id: voucher.id, note, useReserved: true }));
  if (voucher) await sometimes(0.15, () => Promise.all([reverse(), sometimes(0.3, reverse)]));
}

export const issue = (scene) =>
  postAndMaybeReverse(
    scene,
    { type: 'issue', purpose: scene.random.pick(['ownUse', 'writeOff']), useReserved: true },
    (item) => ({
      itemId: item.id,
      qty: scene.qty(20),
      overrideReason: 'Still good',
    }),
  );

export const count = (scene) =>
  postAndMaybeReverse(scene, { type: 'count_adjust' }, (item) => ({
    ...scene.placeFor(item),
    countedQty: scene.random.chance(0.2) ? '0' : scene.qty(50),
  }));

export const transfer = (scene) =>
  postAndMaybeReverse(scene, { type: 'transfer' }, (item) => ({
    itemId: item.id,
    qty: scene.qty(5),
    toLocationId: scene.random.pick(scene.locations).id,
  }));

export function moveSerial({ storekeeper, random, grinder, locations, at }) {
  const locationId = random.pick(locations).id;
  const move = random.pick([
    { type: 'receipt', qty: '1', locationId },
    { type: 'issue', qty: '1' },
    { type: 'transfer', qty: '1', toLocationId: locationId },
    { type: 'count_adjust', countedQty: random.pick(['0', '1']), locationId },
  ]);
  return storekeeper('stock/move', (note) => ({
    ...move,
    note,
    itemId: grinder.id,
    serialNo: `SN${random.between(1, 4)}`,
    at: at(),
  }));
}

export function checkPallets({ onHand, lots }, problems) {
  const inLots = sumDecimals(lots.map((lot) => lot.qty));
  if (!inLots.eq(PALLETS) || !inLots.eq(onHand))
    problems.push(`A read found ${onHand} pallets, and ${inLots} in their lots`);
}

export async function movePallets({ storekeeper, random, pallet, locations, qty, problems }) {
  const [from, to] = random.some(locations, 2);
  const move = { type: 'transfer', itemId: pallet.id, qty: qty(40), locationId: from.id, toLocationId: to.id };
  const [stock] = await Promise.all([
    storekeeper('stock/byItem', { itemId: pallet.id }),
    storekeeper('stock/move', (note) => ({ ...move, note })),
  ]);
  checkPallets(stock, problems);
}

export async function make({ foreman, random, boms, line, qty, at, sometimes }) {
  const { id } = await foreman('productionOrders/save', (note) => ({
    lineId: line.id,
    bomId: random.pick(boms).id,
    plannedQty: qty(20),
    note,
  }));
  const record = () =>
    foreman('productionOrders/record', (reason) => ({
      id,
      goodQty: qty(15),
      scrapQty: random.pick(['0', '0', '1']),
      reason,
      at: at(),
    }));
  const [drawn] = (await foreman('productionOrders/suggestMaterials', { id })).lines;
  await Promise.all([foreman('productionOrders/issueMaterials', { id, at: at(), useReserved: true }), record()]);

  async function undo() {
    const [entry] = (await foreman('productionOrders/entries', { orderId: id })).rows;
    if (entry) await foreman('productionOrders/undoEntry', { id, entryId: entry.id });
  }
  async function giveBack() {
    const { lots } = await foreman('stock/byItem', { itemId: drawn.itemId });
    const lot = lots.find(({ locationId }) => locationId === drawn.locationId);
    if (lot)
      await foreman('productionOrders/returnMaterials', { id, lines: [{ lotId: lot.id, qty: '0.07' }], at: at() });
  }
  await Promise.all([sometimes(0.25, undo), drawn && sometimes(0.4, giveBack)]);
  await Promise.all([
    sometimes(0.5, record),
    sometimes(0.1, () => foreman('productionOrders/cancel', { id, acceptMaterials: true })),
    foreman('productionOrders/finish', { id, acceptMaterials: true }),
  ]);
}
