import type { inventoryContract } from '@erp/domain/inventory/contract';
import { withMany } from '../../kernel/documents/many-records';
import type { ServerModule } from '../../kernel/handlers';
import { expiryAlert } from './expiry-alert';
import { moveStock, postStockVoucher } from './move-stock';
import { labelsPdf } from './print/labels-pdf';
import { stockReportPdf } from './print/stock-report-pdf';
import { voucherPdf } from './print/voucher-pdf';
import { countLowStock, getItem, listItems } from './read-items';
import { countExpiring, listExpiring, stockByItem, stockByLocation } from './read-lots';
import { stockCard } from './read-moves';
import { getVoucher, listVouchers, vouchersWithLines } from './read-vouchers';
import { resolveScan } from './resolve-scan';
import { returnToSupplier } from './return-to-supplier';
import { reverseVoucher } from './reverse-voucher';
import { saveItem } from './save-items';
import { stockReport, stockReportTotals } from './stock-report';
import { getLocation, getWarehouse, listLocations, listWarehouses, saveLocation, saveWarehouse } from './warehouses';

export const inventory: ServerModule<typeof inventoryContract> = {
  handlers: {
    'items/list': listItems,
    'items/get': getItem,
    'items/save': saveItem,
    'items/lowStockCount': countLowStock,
    'scan/resolve': resolveScan,
    'labels/pdf': labelsPdf,
    'warehouses/list': listWarehouses,
    'warehouses/get': getWarehouse,
    'warehouses/save': saveWarehouse,
    'locations/list': listLocations,
    'locations/get': getLocation,
    'locations/save': saveLocation,
    'stock/byItem': stockByItem,
    'stock/byLocation': stockByLocation,
    'stock/expiring': listExpiring,
    'stock/expiringCount': countExpiring,
    'stock/card': stockCard,
    'stock/report': stockReport,
    'stock/reportTotals': stockReportTotals,
    'stock/reportPdf': stockReportPdf,
    'stock/move': moveStock,
    'vouchers/list': listVouchers,
    'vouchers/get': withMany<'vouchers/get'>(getVoucher, vouchersWithLines),
    'vouchers/pdf': voucherPdf,
    'vouchers/post': postStockVoucher,
    'vouchers/reverse': reverseVoucher,
    'vouchers/returnToSupplier': returnToSupplier,
  },
  jobs: [expiryAlert],
};
