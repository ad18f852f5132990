import type { inventoryContract } from '@erp/domain/inventory/contract';
import { batchOfOne, type ServerModule } from '../../kernel/handlers';
import { moveStock } from './move-stock';
import { countLowStock, getItem, listItems } from './read-items';
import { resolveScan } from './resolve-scan';
import { saveItems } from './save-items';
import { stockByItem } from './stock-by-item';
import { listLocations, listWarehouses, saveLocation, saveWarehouse } from './warehouses';

export const inventory: ServerModule<typeof inventoryContract> = {
  handlers: {
    'items/list': listItems,
    'items/get': getItem,
    'items/save': batchOfOne<'items/save'>(saveItems),
    'items/lowStockCount': countLowStock,
    'warehouses/list': listWarehouses,
    'warehouses/save': saveWarehouse,
    'locations/list': listLocations,
    'locations/save': saveLocation,
    'scan/resolve': resolveScan,
    'stock/byItem': stockByItem,
    'stock/move': moveStock,
  },
};
