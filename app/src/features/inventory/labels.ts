import { quantityText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import { locationLabel } from '@erp/domain/inventory/stock';
import type { Source } from '../../kit/picker';

export const stockWords = {
  items: msg('Hàng hóa', 'Items'),
  addItem: msg('Thêm mặt hàng', 'Add item'),
  saveItem: msg('Lưu mặt hàng', 'Save item'),
  scan: msg('Quét mã', 'Scan'),
  onHand: msg('Tồn kho', 'On hand'),
  available: msg('Có thể bán', 'Available'),
  lowStock: msg('Sắp hết', 'Low stock'),
  archived: msg('Ngừng dùng', 'Archived'),
  vouchers: msg('Phiếu kho', 'Stock vouchers'),
  expiring: msg('Hàng cận hạn', 'Expiring lots'),
  value: msg('Giá trị', 'Value'),
  seeAll: msg('Xem tất cả', 'See all'),
  showMore: msg('Xem thêm', 'Show more'),
  rename: msg('Đổi tên', 'Rename'),
  lotNo: msg('Số lô', 'Lot number'),
  expiry: msg('Hạn dùng', 'Expiry'),
  serialNo: msg('Số sê-ri', 'Serial number'),
};

export const itemCount = msg('{count} mặt hàng', '{count} items', '1 item');

export const itemSource: Source<'items/list'> = {
  list: 'items/list',
  columns: [
    { as: 'title', label: itemFields.name.label, value: (item) => item.name },
    { as: 'detail', label: itemFields.sku.label, value: (item) => item.sku },
    { as: 'figure', label: stockWords.onHand, value: (item) => quantityText(item.onHand, item.unit) },
  ],
};

export const locationSource: Source<'locations/list'> = {
  list: 'locations/list',
  columns: [{ as: 'title', label: locationLabel, value: (location) => `${location.code} · ${location.warehouseName}` }],
};
