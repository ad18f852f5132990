import type { Field } from '@erp/domain/core/fields';
import { msg } from '@erp/domain/core/text';
import { itemFields, trackingLabels } from '@erp/domain/inventory/items';
import { activeColumn, type Column } from '../sheet/columns';
import { lotHeadings, skuHeadings } from './find-items';

const writing = (field: Field) => ({ field, label: field.label });

export const notTaxable = msg('Không chịu thuế', 'Not taxable');

export const itemSheet = {
  sku: { ...writing(itemFields.sku), type: 'code', headings: skuHeadings, example: 'CF-500' },
  name: {
    ...writing(itemFields.name),
    type: 'text',
    headings: 'ten hang hoa, ten san pham, ten vthh, ten vat tu, ten sp, product name, ten, name, mat hang, san pham',
    example: msg('Cà phê rang 500 g', 'Roast coffee, 500 g'),
  },
  variant: { label: msg('Tên phiên bản', 'Variant'), type: 'text', headings: 'ten phien ban san pham, variant values' },
  unit: {
    ...writing(itemFields.unit),
    type: 'text',
    headings: 'dvt, dvt chinh, don vi tinh chinh, don vi, unit of measure, uom, uom id',
    example: msg('gói', 'bag'),
  },
  barcode: {
    ...writing(itemFields.barcode),
    type: 'code',
    headings: 'ma barcode, ean, ean13, gtin',
    example: '8931234500016',
  },
  price: {
    ...writing(itemFields.price),
    type: 'money',
    headings: `gia ban truoc thue, gia ban le, pl gia ban le, don gia ban, don gia ban 1, sales price, sale price,
      selling price, list price, unit price, don gia, gia`,
    example: '125000',
  },
  cost: {
    ...writing(itemFields.cost),
    type: 'cost',
    headings:
      'gia nhap, pl gia nhap, gia mua, don gia mua, don gia mua gan nhat, unit cost, cost price, standard price',
    example: '80000',
  },
  vatRate: {
    ...writing(itemFields.vatRate),
    type: 'percent',
    headings: 'thue suat gtgt, thue suat, thue vat, vat, vatrate, tax rate',
    choices: { none: { label: notTaxable, words: 'kct, kkknt, none, exempt' } },
    example: '10',
  },
  minStock: {
    ...writing(itemFields.minStock),
    type: 'quantity',
    headings: 'ton nho nhat, so luong ton toi thieu, ton kho toi thieu, min stock, minstock, min quantity',
    example: '20',
  },
  tracking: {
    ...writing(itemFields.tracking),
    type: 'choice',
    headings: 'theo doi, truy vet',
    choices: {
      none: { label: trackingLabels.none, words: 'none, no tracking, by quantity, khong, khong theo doi' },
      lot: { label: trackingLabels.lot, words: 'lot, by lots, lo' },
      serial: { label: trackingLabels.serial, words: 'serial, by unique serial number, se ri, imei' },
    },
    example: trackingLabels.lot,
  },
  packName: {
    field: itemFields.packs,
    label: msg('Quy cách', 'Pack'),
    type: 'text',
    headings: 'don vi chuyen doi, don vi quy doi, dvt quy doi, pack name, packaging',
    example: msg('thùng', 'carton'),
  },
  packQty: {
    label: msg('Quy đổi', 'Units in a pack'),
    type: 'quantity',
    headings: 'ty le chuyen doi, ty le quy doi, gia tri quy doi, so luong quy doi, pack size, pack qty',
    example: '24',
  },
  packBarcode: {
    field: itemFields.barcode,
    label: msg('Mã vạch quy cách', 'Pack barcode'),
    type: 'code',
    headings: 'ma vach thung',
    example: '18931234500013',
  },
  baseSku: { label: msg('Mã ĐVT cơ bản', 'SKU of the base unit'), type: 'code', headings: 'base sku' },
  lotNo: { label: msg('Số lô', 'Lot number'), type: 'text', headings: lotHeadings },
  active: activeColumn,
} satisfies Record<string, Column>;

export type ItemKey = keyof typeof itemSheet;
