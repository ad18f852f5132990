import type { MoveType } from '@erp/domain/inventory/stock';
import { route } from '../../kit/routes';

type AnyPeriod = { from?: string; to?: string };

export const inventoryRoutes = {
  items: route<{ view?: 'all' | 'low' | 'archived' }>('Items', 'items'),
  newItem: route<{ barcode?: string }>('NewItem', 'items/new'),
  item: route<{ id: string }>('Item', 'items/:id'),
  editItem: route<{ id: string }>('EditItem', 'items/:id/edit'),
  stockCard: route<{ id: string } & AnyPeriod>('StockCard', 'items/:id/moves'),
  move: route<{ itemId: string; type: MoveType; lotId?: string }>('Move', 'items/:itemId/move/:type'),
  lot: route<{ itemId: string; id: string }>('Lot', 'items/:itemId/lots/:id'),
  scan: route('Scan', 'scan'),
  vouchers: route<{ type?: MoveType | 'all'; partyId?: string }>('Vouchers', 'vouchers'),
  newVoucher: route<{ type: MoveType; supplierId?: string; purpose?: 'opening' }>('NewVoucher', 'vouchers/new/:type'),
  voucher: route<{ id: string }>('Voucher', 'vouchers/:id'),
  returnToSupplier: route<{ id: string }>('ReturnToSupplier', 'vouchers/:id/return'),
  expiring: route('ExpiringLots', 'expiring'),
  report: route<AnyPeriod & { warehouseId?: string }>('StockReport', 'stock-report'),
  warehouses: route('Warehouses', 'warehouses'),
  warehouse: route<{ id: string }>('Warehouse', 'warehouses/:id'),
  location: route<{ id: string }>('Location', 'locations/:id'),
};
