import { contract } from '@erp/domain/contract';
import { worksIn } from '@erp/domain/core/access';
import { readsStock } from '@erp/domain/inventory/contract';
import Package from 'lucide-react-native/icons/package';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { inSlot, screen, type Feature } from '../../kit/routes';
import { stockWords } from './labels';
import { inventoryRoutes as routes } from './routes';

const editsItems = contract['items/save'].access;
const movesStock = worksIn('inventory');

export const inventoryFeature: Feature = {
  screens: [
    screen(routes.items, readsStock, () => import('./items-screen')),
    screen(routes.newItem, editsItems, () => import('./item-form-screen')),
    screen(routes.item, readsStock, () => import('./item-screen')),
    screen(routes.editItem, editsItems, () => import('./item-form-screen')),
    screen(routes.move, movesStock, () => import('./move-screen')),
    screen(routes.scan, readsStock, () => import('./scan-screen')),
  ],
  menu: [
    { group: 'inventory', label: stockWords.scan, icon: ScanBarcode, to: routes.scan() },
    { group: 'inventory', label: stockWords.items, icon: Package, to: routes.items() },
  ],
  slots: [
    inSlot('homeActions', 10, movesStock, () => import('./scan-action')),
    inSlot('homeFigures', 40, movesStock, () => import('./low-stock-tile')),
  ],
  records: { item: routes.item },
};
