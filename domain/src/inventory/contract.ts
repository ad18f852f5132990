import * as z from 'zod';
import { either, manages, worksIn } from '../core/access';
import { reveals } from '../core/fields';
import { command, query } from '../core/operation';
import {
  balance,
  byId,
  code,
  date,
  figure,
  id,
  listInput,
  nothing,
  pageOf,
  saveOf,
  sortedBy,
  text,
} from '../core/schemas';
import { msg } from '../core/text';
import { item, itemDraft, itemFields, itemLabel } from './items';
import { location, locationDraft, moveInput, stockLot, stockMove, warehouse, warehouseDraft } from './stock';

export const readsStock = worksIn('inventory', 'sales', 'production');
const arrangesWarehouses = either(manages('inventory'), worksIn('admin'));
const readsWarehouses = either(readsStock, worksIn('admin'));

export const inventoryContract = {
  'items/list': query({
    title: msg('Hàng hóa', 'Items'),
    access: readsStock,
    input: listInput.extend({
      lowStock: reveals(z.boolean(), itemFields.minStock),
      archived: z.boolean().optional(),
      ...sortedBy('name', 'sku', 'onHand', 'price'),
    }),
    output: pageOf(item),
  }),
  'items/get': query({ title: itemLabel, access: readsStock, input: byId, output: item, sameForEveryone: true }),
  'items/save': command({
    title: msg('Lưu mặt hàng', 'Save an item'),
    access: either(worksIn('inventory'), manages('sales', 'production')),
    input: saveOf(itemDraft),
    output: item,
  }),
  'items/lowStockCount': query({
    title: msg('Số mặt hàng sắp hết', 'Number of items low on stock'),
    access: readsStock,
    input: nothing,
    output: z.object({ count: reveals(z.int(), itemFields.minStock) }),
    sameForEveryone: true,
  }),
  'warehouses/list': query({
    title: msg('Kho hàng', 'Warehouses'),
    access: readsWarehouses,
    input: listInput,
    output: pageOf(warehouse),
    sameForEveryone: true,
  }),
  'warehouses/save': command({
    title: msg('Lưu kho', 'Save a warehouse'),
    access: arrangesWarehouses,
    input: saveOf(warehouseDraft),
    output: warehouse,
  }),
  'locations/list': query({
    title: msg('Vị trí', 'Locations'),
    access: readsWarehouses,
    input: listInput.extend({ warehouseId: id.optional() }),
    output: pageOf(location),
    sameForEveryone: true,
  }),
  'locations/save': command({
    title: msg('Lưu vị trí', 'Save a location'),
    access: arrangesWarehouses,
    input: saveOf(locationDraft),
    output: location,
  }),
  'scan/resolve': query({
    title: msg('Tra mã vạch', 'Look up a scanned code'),
    access: readsStock,
    input: z.object({ code: text(2000).min(1) }),
    output: z.object({
      matches: z.array(z.object({ item, lotNo: code.optional(), expiry: date.optional(), serialNo: code.optional() })),
    }),
  }),
  'stock/byItem': query({
    title: msg('Tồn kho của mặt hàng', 'Stock of an item'),
    access: readsStock,
    input: z.object({ itemId: id }),
    output: z.object({
      onHand: figure,
      reserved: figure,
      available: figure,
      value: reveals(balance, itemFields.cost),
      lots: z.array(stockLot),
    }),
    sameForEveryone: true,
  }),
  'stock/move': command({
    title: msg('Nhập, xuất kho', 'Move stock'),
    access: worksIn('inventory'),
    input: moveInput,
    output: z.object({ id, number: code, moves: z.array(stockMove), onHand: figure }),
    queued: true,
  }),
};
