import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import { locationLabel, warehouseLabel } from '@erp/domain/inventory/stock';
import type { Column } from '../sheet/columns';
import { skuHeadings } from './find-items';
import { itemSheet } from './item-columns';

export const stockSheet = {
  sku: { label: itemFields.sku.label, type: 'code', headings: `${skuHeadings}, product`, example: 'CF-500' },
  qty: {
    label: msg('Số lượng tồn', 'Quantity in stock'),
    type: 'quantity',
    headings: `cuoi ky so luong, ton cuoi ky so luong, ton cuoi so luong, cuoi ky sl, ton cuoi ky sl, so luong cuoi ky,
      ton cuoi ky, ton cuoi, closing quantity, closing qty, ton kho, on hand, quantity on hand, counted quantity, so luong, sl,
      quantity, qty, ton dau ky, ton, stock`,
    example: '120',
  },
  unitCost: {
    reveals: [itemFields.cost],
    label: msg('Giá vốn', 'Unit cost'),
    type: 'cost',
    headings: 'cuoi ky don gia, ton cuoi ky don gia, don gia von, gia nhap, don gia nhap, cost, unitcost, don gia',
    example: '80000',
  },
  value: {
    reveals: [itemFields.cost],
    label: msg('Giá trị tồn', 'Stock value'),
    type: 'cost',
    headings: `cuoi ky gia tri, ton cuoi ky gia tri, ton cuoi gia tri, cuoi ky thanh tien, ton cuoi ky thanh tien,
      gia tri cuoi ky, closing value, gia tri, thanh tien, total value, value`,
  },
  lotNo: { ...itemSheet.lotNo, type: 'code', example: 'L2701' },
  expiry: {
    label: msg('Hạn sử dụng', 'Expiry'),
    type: 'date',
    headings: 'han dung, hsd, ngay het han, expiry date, expiration date, best before',
    example: '31/12/2027',
  },
  serialNo: {
    label: msg('Số sê-ri', 'Serial number'),
    type: 'code',
    headings: 'so seri, so serial, serial, serial no, serialno, serial imei, imei',
    example: 'SN-77',
  },
  warehouse: {
    label: warehouseLabel,
    type: 'text',
    headings: 'ten kho, kho hang',
    example: msg('Kho chính', 'Main warehouse'),
  },
  location: { label: locationLabel, type: 'code', headings: 'ma vi tri, location code', example: 'A1' },
  unit: { label: itemSheet.unit.label, type: 'text', headings: itemSheet.unit.headings },
  baseSku: itemSheet.baseSku,
} satisfies Record<string, Column>;

export type StockKey = keyof typeof stockSheet;
