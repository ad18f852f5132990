import * as z from 'zod';
import { reveals } from '../core/fields';
import { balance, figure, id, period } from '../core/schemas';
import { msg } from '../core/text';
import { itemFields, itemNames } from './items';

export const stockReportLabel = msg('Nhập – xuất – tồn', 'Stock report');

/** Opening + in − out = closing. */
export const stageLabels = {
  opening: msg('Đầu kỳ', 'Opening'),
  in: msg('Nhập', 'In'),
  out: msg('Xuất', 'Out'),
  closing: msg('Cuối kỳ', 'Closing'),
};

export const stageValueLabels = {
  opening: msg('Giá trị đầu kỳ', 'Opening value'),
  in: msg('Giá trị nhập', 'Value in'),
  out: msg('Giá trị xuất', 'Value out'),
  closing: msg('Giá trị cuối kỳ', 'Closing value'),
};

/** One warehouse's report has no values, since an item has one value for the whole company. */
export const stockReportScope = { ...period.shape, warehouseId: id.optional() };

const value = reveals(balance, itemFields.cost);

export const stockTotals = z.object({ openingValue: value, inValue: value, outValue: value, closingValue: value });

export const stockReportRow = stockTotals.extend({
  ...itemNames.shape,
  openingQty: figure,
  inQty: figure,
  outQty: figure,
  closingQty: figure,
});
export type StockReportRow = z.infer<typeof stockReportRow>;
