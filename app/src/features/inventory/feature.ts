import { contract, type OperationName } from '@erp/domain/contract';
import { movesStock, readsStock } from '@erp/domain/inventory/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Package from 'lucide-react-native/icons/package';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Sheet from 'lucide-react-native/icons/sheet';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { atStart } from '../../kit/code';
import { inSlot, screen, type Feature } from '../../kit/routes';
import HomeActions from './home-actions';
import HomeTiles from './home-tiles';
import { stockWords } from './labels';
import { inventoryRoutes as routes } from './routes';

const toCall = (name: OperationName) => contract[name].access;
const titleOf = (name: OperationName) => contract[name].title;

export const inventoryFeature: Feature = {
  screens: [
    screen(routes.items, readsStock, () => import('./items/items-screen')),
    screen(routes.newItem, toCall('items/save'), () => import('./items/item-form-screen')),
    screen(routes.item, readsStock, () => import('./items/item-screen')),
    screen(routes.editItem, toCall('items/save'), () => import('./items/item-form-screen')),
    screen(routes.lot, readsStock, () => import('./items/lot-screen')),
    screen(routes.move, movesStock, () => import('./moves/move-screen')),
    screen(routes.scan, readsStock, () => import('./moves/scan-screen')),
    screen(routes.vouchers, toCall('vouchers/list'), () => import('./vouchers/vouchers-screen')),
    screen(routes.newVoucher, movesStock, () => import('./vouchers/new-voucher-screen')),
    screen(routes.voucher, toCall('vouchers/get'), () => import('./vouchers/voucher-screen')),
    screen(routes.returnToSupplier, movesStock, () => import('./vouchers/return-screen')),
    screen(routes.stockCard, toCall('stock/card'), () => import('./reports/stock-card-screen')),
    screen(routes.expiring, readsStock, () => import('./reports/expiring-screen')),
    screen(routes.report, toCall('stock/report'), () => import('./reports/stock-report-screen')),
    screen(routes.warehouses, toCall('warehouses/list'), () => import('./places/warehouses-screen')),
    screen(routes.warehouse, toCall('warehouses/get'), () => import('./places/warehouse-screen')),
    screen(routes.location, readsStock, () => import('./places/location-screen')),
  ],
  menu: [
    { group: 'inventory', label: stockWords.scan, icon: ScanBarcode, to: routes.scan() },
    { group: 'inventory', label: stockWords.items, icon: Package, to: routes.items() },
    { group: 'inventory', label: titleOf('vouchers/list'), icon: ClipboardList, to: routes.vouchers() },
    { group: 'inventory', label: titleOf('stock/expiring'), icon: CalendarClock, to: routes.expiring() },
    { group: 'inventory', label: titleOf('stock/report'), icon: Sheet, to: routes.report() },
    { group: 'inventory', label: titleOf('warehouses/list'), icon: Warehouse, to: routes.warehouses() },
  ],
  slots: [
    inSlot('homeActions', 10, movesStock, atStart(HomeActions)),
    inSlot('homeFigures', 40, movesStock, atStart(HomeTiles)),
    inSlot('supplier', 50, toCall('vouchers/list'), () => import('./vouchers/supplier-vouchers')),
  ],
  records: { item: routes.item, voucher: routes.voucher, expiringLots: () => routes.expiring() },
};
