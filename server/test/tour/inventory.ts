import { addDays } from '@erp/domain/core/dates';

export async function tourInventory(tour) {
  const { admin, vary, text, month } = tour;
  const warehouse = await admin.call('warehouses/save', { name: 'Kho lạnh Ban Mai' });
  const location = await admin.call('locations/save', { warehouseId: warehouse.id, code: 'B1' });
  const item = await admin.call('items/save', {
    sku: 'CF-1',
    name: 'Cà phê Ban Mai',
    unit: 'kg',
    tracking: 'lot',
    barcode: vary('Item.barcode', '8931234500016', '8931234500023'),
    minStock: vary('Item.minStock', '64.2753', '63.1642'),
    price: vary(['Item.price', 'SalesOrder.total'], 7_654_321, 8_765_432),
    cost: vary('Item.cost', '3141592', '2718281'),
    vatRate: vary('Item.vatRate', '10', '8'),
  });
  const itemId = item.id;
  const lot = { itemId, lotNo: 'L1' };

  const receipt = await admin.call('vouchers/post', {
    type: 'receipt',
    supplierId: tour.supplier.id,
    note: text('StockVoucher.note'),
    person: text('StockVoucher.person'),
    lines: [{ ...lot, qty: '100', expiry: addDays(tour.today, 20), unitCost: vary('Item.cost', '3246813', '2975318') }],
  });
  const issue = await admin.call('stock/move', { type: 'issue', ...lot, qty: '40' });
  await admin.call('vouchers/reverse', { id: issue.id });
  await admin.call('stock/move', { type: 'issue', ...lot, qty: '1' });
  await admin.call('stock/move', { type: 'transfer', ...lot, qty: '5', toLocationId: location.id });
  await admin.call('stock/move', { type: 'count_adjust', ...lot, locationId: location.id, countedQty: '4' });
  await admin.call('vouchers/returnToSupplier', { id: receipt.id, lines: [{ moveId: receipt.moves[0].id, qty: '2' }] });
  await admin.call('stock/move', { type: 'receipt', ...lot, qty: '3', supplierId: tour.supplier.id });
  await tour.refused('stock/move', { type: 'issue', ...lot, qty: '9000' });
  Object.assign(tour, { item, receipt });

  await tour.read({ 'items/list': { search: '8931234500016' }, 'scan/resolve': { code: '8931234500016' } });
  await tour.read({ 'stock/report': { ...month, warehouseId: warehouse.id } });
  await tour.read({
    'items/list': {},
    'items/get': { id: itemId },
    'items/lowStockCount': {},
    'scan/resolve': { code: 'L1' },
    'labels/pdf': { of: 'item', id: itemId },
    'warehouses/list': {},
    'warehouses/get': { id: warehouse.id },
    'locations/list': {},
    'locations/get': { id: location.id },
    'stock/byItem': { itemId },
    'stock/byLocation': { locationId: location.id },
    'stock/expiring': {},
    'stock/expiringCount': {},
    'stock/card': { itemId },
    'stock/report': month,
    'stock/reportTotals': month,
    'stock/reportPdf': month,
    'vouchers/list': {},
    'vouchers/get': { id: receipt.id },
    'vouchers/pdf': { id: receipt.id },
  });
}
