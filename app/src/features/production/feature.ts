import { manages } from '@erp/domain/core/access';
import { readsStock } from '@erp/domain/inventory/contract';
import { makesGoods } from '@erp/domain/production/contract';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Factory from 'lucide-react-native/icons/factory';
import ListTree from 'lucide-react-native/icons/list-tree';
import Recycle from 'lucide-react-native/icons/recycle';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { atStart } from '../../kit/code';
import { inSlot, screen, type Feature } from '../../kit/routes';
import HomeActions from './home/home-actions';
import OrdersInHand from './home/orders-in-hand';
import StoppedTile from './home/stopped-tile';
import { productionRoutes as routes } from './routes';
import { titleOf } from './title-of';

const runs = manages('production');

export const productionFeature: Feature = {
  screens: [
    screen(routes.board, makesGoods, () => import('./lines/board-screen')),
    screen(routes.line, makesGoods, () => import('./lines/line-screen')),
    screen(routes.lineHistory, makesGoods, () => import('./lines/history-screen')),
    screen(routes.boms, makesGoods, () => import('./boms/boms-screen')),
    screen(routes.newBom, runs, () => import('./boms/bom-form-screen')),
    screen(routes.bom, makesGoods, () => import('./boms/bom-screen')),
    screen(routes.editBom, runs, () => import('./boms/bom-form-screen')),
    screen(routes.orders, makesGoods, () => import('./orders/orders-screen')),
    screen(routes.newOrder, makesGoods, () => import('./orders/order-form-screen')),
    screen(routes.order, makesGoods, () => import('./orders/order-screen')),
    screen(routes.editOrder, makesGoods, () => import('./orders/order-form-screen')),
    screen(routes.record, makesGoods, () => import('./orders/record-screen')),
    screen(routes.issueMaterials, makesGoods, () => import('./orders/issue-materials-screen')),
    screen(routes.returnMaterials, makesGoods, () => import('./orders/return-materials-screen')),
    screen(routes.downtime, makesGoods, () => import('./reports/downtime-screen')),
    screen(routes.scrap, makesGoods, () => import('./reports/scrap-screen')),
    screen(routes.trace, readsStock, () => import('./trace/trace-screen')),
  ],
  menu: [
    { group: 'production', label: titleOf('productionLines/list'), icon: Factory, to: routes.board() },
    { group: 'production', label: titleOf('productionOrders/list'), icon: ClipboardPen, to: routes.orders() },
    { group: 'production', label: titleOf('boms/list'), icon: ListTree, to: routes.boms() },
    { group: 'production', label: titleOf('production/scrap'), icon: Recycle, to: routes.scrap() },
    { group: 'production', label: titleOf('productionLines/downtime'), icon: TimerOff, to: routes.downtime() },
    { group: 'inventory', label: titleOf('lots/trace'), icon: Waypoints, to: routes.trace() },
  ],
  slots: [
    inSlot('homeActions', 30, makesGoods, atStart(HomeActions)),
    inSlot('homeFigures', 45, makesGoods, atStart(StoppedTile)),
    inSlot('homeSections', 45, makesGoods, atStart(OrdersInHand)),
  ],
  records: { productionLine: routes.line, productionOrder: routes.order },
};
