export async function tourProduction({ admin, item, text, read, refused, month, today }) {
  const product = await admin.call('items/save', {
    sku: 'CF-2',
    name: 'Cà phê rang Ban Mai',
    unit: 'kg',
    tracking: 'lot',
  });
  const { id: lineId } = await admin.call('productionLines/save', { name: 'Máy rang Ban Mai', workshop: 'Xưởng rang' });
  await admin.call('productionLines/setStatus', { id: lineId, status: 'stopped', reason: 'Mất điện' });
  const bom = await admin.call('boms/save', {
    productItemId: product.id,
    lines: [{ itemId: item.id, qtyPerUnit: '1.2', lossPct: '2' }],
  });
  const plan = () =>
    admin.call('productionOrders/save', {
      lineId,
      bomId: bom.id,
      plannedQty: '5',
      dueDate: today,
      note: text('ProductionOrder.note'),
    });

  const [{ id }, waiting, mistaken] = [await plan(), await plan(), await plan()];
  await admin.call('productionOrders/start', { id });
  await admin.call('productionOrders/issueMaterials', { id });
  const [lot] = (await admin.call('stock/byItem', { itemId: item.id })).lots;
  await admin.call('productionOrders/returnMaterials', { id, lines: [{ lotId: lot.id, qty: '0.1' }] });
  await admin.call('productionOrders/record', { id, goodQty: '2', scrapQty: '0' });
  const [entry] = (await admin.call('productionOrders/entries', { orderId: id })).rows;
  await admin.call('productionOrders/undoEntry', { id, entryId: entry.id });
  await admin.call('productionOrders/record', { id, goodQty: '4', scrapQty: '1', reason: 'Cháy' });
  await admin.call('productionOrders/finish', { id, acceptMaterials: true });
  await refused('productionOrders/record', { id, goodQty: '1', scrapQty: '0' });
  await admin.call('productionOrders/cancel', { id: mistaken.id });

  await read({
    'productionLines/list': {},
    'productionLines/get': { id: lineId },
    'productionLines/stoppedCount': {},
    'productionLines/history': { lineId },
    'productionLines/downtime': month,
    'boms/list': {},
    'boms/get': { id: bom.id },
    'productionOrders/list': {},
    'productionOrders/get': { id },
    'productionOrders/suggestMaterials': { id: waiting.id },
    'production/scrap': month,
    'lots/trace': { itemId: item.id, lotNo: 'L1' },
  });
}
