import { msg } from '@erp/domain/core/text';
import { bomFields } from '@erp/domain/production/boms';
import { activeColumn, type Column } from '../sheet/columns';

export const bomSheet = {
  product: {
    label: msg('Mã thành phẩm', 'Product SKU'),
    type: 'code',
    headings: 'ma san pham, ma tp, ma sp, product code, product internal reference, product, thanh pham, san pham',
    example: 'CF-500',
  },
  name: {
    field: bomFields.name,
    label: bomFields.name.label,
    type: 'text',
    headings: 'phien ban, ma dinh muc, version, reference',
    example: msg('Rang vừa', 'Medium roast'),
  },
  component: {
    field: bomFields.lines,
    label: msg('Mã nguyên vật liệu', 'Component SKU'),
    type: 'code',
    headings: `ma nvl, ma vat tu, ma nguyen lieu, ma thanh phan, bom lines component internal reference,
      bom lines component, component code, component, material code, material, nguyen vat lieu, ma hang, sku`,
    example: 'NL-ROBUSTA',
  },
  qtyPerUnit: {
    label: msg('Định mức', 'Quantity per unit'),
    type: 'quantity',
    headings: 'so luong dinh muc, so luong nvl, bom lines quantity, qty per unit, qtyperunit, so luong, quantity, qty',
    example: msg('0,6', '0.6'),
  },
  lossPct: {
    label: msg('Hao hụt (%)', 'Loss (%)'),
    type: 'percent',
    headings: 'ty le hao hut, hao hut cho phep, allowed loss, loss pct, losspct',
    example: '2',
  },
  shelfLifeDays: {
    field: bomFields.shelfLifeDays,
    label: msg('Thời hạn sử dụng (ngày)', 'Shelf life (days)'),
    type: 'count',
    headings: 'thoi han su dung, shelf life',
    example: '365',
  },
  batchQty: {
    label: msg('Số lượng thành phẩm', 'Quantity made'),
    type: 'quantity',
    headings: 'san luong, product quantity, quantity',
  },
  active: activeColumn,
} satisfies Record<string, Column>;

export type BomKey = keyof typeof bomSheet;
