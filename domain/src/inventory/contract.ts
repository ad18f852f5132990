import * as z from 'zod';
import { either, manages, worksIn } from '../core/access';
import { reveals } from '../core/fields';
import { command, download, query } from '../core/operation';
import {
  balance,
  byId,
  date,
  figure,
  id,
  listInput,
  nothing,
  pageOf,
  period,
  runsForward,
  saveOf,
  sortedBy,
  text,
} from '../core/schemas';
import { msg } from '../core/text';
import { item, itemDraft, itemFields, itemLabel, itemNames } from './items';
import { resolution } from './scan';
import {
  location,
  locationDraft,
  locationLabel,
  moveType,
  stockLot,
  warehouse,
  warehouseDraft,
  warehouseLabel,
} from './stock';
import { stockReportLabel, stockReportRow, stockReportScope, stockTotals } from './stock-report';
import {
  cardLine,
  moveInput,
  postedVoucher,
  reversalInput,
  supplierReturnInput,
  voucher,
  voucherInput,
  voucherLabel,
  voucherRow,
} from './vouchers';

export const readsStock = worksIn('inventory', 'sales', 'production');
export const movesStock = worksIn('inventory');
const auditsStock = worksIn('inventory', 'finance');
const readsVouchers = either(readsStock, auditsStock);
const arrangesWarehouses = either(manages('inventory'), worksIn('admin'));
const readsWarehouses = either(readsVouchers, worksIn('admin'));

const anyPeriod = { from: date.optional(), to: date.optional() };

const itemOperations = {
  'items/list': query({
    title: msg('Hàng hóa', 'Items'),
    access: readsStock,
    input: listInput.extend({
      lowStock: reveals(z.boolean(), itemFields.minStock),
      archived: z.boolean().optional(),
      ...sortedBy('name', 'sku', 'onHand', 'price'),
    }),
    output: pageOf(item),
    sameForEveryone: true,
  }),
  'items/get': query({ title: itemLabel, access: readsStock, input: byId, output: item, sameForEveryone: true }),
  'items/save': command({
    title: msg('Lưu mặt hàng', 'Save an item'),
    access: either(movesStock, manages('sales', 'production')),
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
  'scan/resolve': query({
    title: msg('Tra mã vạch', 'Look up a scanned code'),
    access: readsStock,
    input: z.object({ code: text(2000).min(1) }),
    output: resolution,
  }),
  'labels/pdf': download({
    title: msg('In tem QR', 'Print QR labels'),
    access: readsWarehouses,
    input: z.object({
      /** What `id` names: an item, an item whose lots in stock get one each, a voucher's lots, or places. */
      of: z.enum(['item', 'lots', 'voucher', 'location', 'warehouse']),
      id,
      /** Narrows `lots` to one. */
      lotId: id.optional(),
      copies: z.int().min(1).max(240).optional(),
      paper: z.enum(['sheet', 'roll']).optional(),
    }),
  }),
};

const placeOperations = {
  'warehouses/list': query({
    title: msg('Kho và vị trí', 'Warehouses'),
    access: readsWarehouses,
    input: listInput,
    output: pageOf(warehouse.extend({ locationCount: z.int() })),
    sameForEveryone: true,
  }),
  'warehouses/get': query({
    title: warehouseLabel,
    access: readsWarehouses,
    input: byId,
    output: warehouse,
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
  'locations/get': query({
    title: locationLabel,
    access: readsWarehouses,
    input: byId,
    output: location,
    sameForEveryone: true,
  }),
  'locations/save': command({
    title: msg('Lưu vị trí', 'Save a location'),
    access: arrangesWarehouses,
    input: saveOf(locationDraft),
    output: location,
  }),
};

const stockOperations = {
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
  'stock/byLocation': query({
    title: msg('Hàng tại một vị trí', 'Stock in a location'),
    access: readsStock,
    input: listInput.extend({ locationId: id }),
    output: pageOf(stockLot.extend(itemNames.shape)),
    sameForEveryone: true,
  }),
  'stock/expiring': query({
    title: msg('Hàng cận hạn', 'Expiring lots'),
    access: readsStock,
    input: listInput,
    output: pageOf(stockLot.extend(itemNames.shape)),
    sameForEveryone: true,
  }),
  'stock/expiringCount': query({
    title: msg('Số lô cận hạn', 'Number of expiring lots'),
    access: readsStock,
    input: nothing,
    output: z.object({ expired: z.int(), near: z.int() }),
    sameForEveryone: true,
  }),
  'stock/card': query({
    title: msg('Thẻ kho', 'Stock card'),
    access: readsVouchers,
    input: listInput.extend({ itemId: id, ...anyPeriod }).check(runsForward),
    output: pageOf(cardLine),
    sameForEveryone: true,
  }),
  'stock/report': query({
    title: stockReportLabel,
    access: auditsStock,
    input: listInput.extend(stockReportScope).check(runsForward),
    output: pageOf(stockReportRow),
    sameForEveryone: true,
  }),
  'stock/reportTotals': query({
    title: msg('Tổng giá trị nhập – xuất – tồn', 'Totals of the stock report'),
    access: auditsStock,
    input: period,
    output: stockTotals,
    sameForEveryone: true,
  }),
  'stock/reportPdf': download({
    title: msg('In báo cáo nhập – xuất – tồn', 'Print the stock report'),
    access: auditsStock,
    input: listInput.pick({ search: true }).extend(stockReportScope).check(runsForward),
  }),
  'stock/move': command({
    title: msg('Nhập, xuất kho', 'Move stock'),
    access: movesStock,
    input: moveInput,
    output: postedVoucher.extend({ onHand: figure }),
    queued: true,
  }),
};

const voucherOperations = {
  'vouchers/list': query({
    title: msg('Phiếu kho', 'Stock vouchers'),
    access: auditsStock,
    input: listInput.extend({ type: moveType.optional(), partyId: id.optional(), ...anyPeriod }).check(runsForward),
    output: pageOf(voucherRow),
    sameForEveryone: true,
  }),
  'vouchers/get': query({
    title: voucherLabel,
    access: readsVouchers,
    input: byId,
    output: voucher,
    sameForEveryone: true,
  }),
  'vouchers/pdf': download({ title: msg('In phiếu kho', 'Print a stock voucher'), access: readsVouchers, input: byId }),
  'vouchers/post': command({
    title: msg('Lập phiếu kho', 'Post a stock voucher'),
    access: movesStock,
    input: voucherInput,
    output: postedVoucher,
    queued: true,
  }),
  'vouchers/reverse': command({
    title: msg('Đảo phiếu kho', 'Reverse a stock voucher'),
    access: movesStock,
    input: reversalInput,
    output: postedVoucher,
  }),
  'vouchers/returnToSupplier': command({
    title: msg('Trả hàng nhà cung cấp', 'Return goods to the supplier'),
    access: movesStock,
    input: supplierReturnInput,
    output: postedVoucher,
  }),
};

export const inventoryContract = { ...itemOperations, ...placeOperations, ...stockOperations, ...voucherOperations };
