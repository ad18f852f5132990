import { contract } from '@erp/domain/contract';
import { worksIn } from '@erp/domain/core/access';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { inSlot, screen, type Feature } from '../../kit/routes';
import { salesWords } from './labels';
import { salesRoutes as routes } from './routes';

const readsOrders = contract['orders/list'].access;

export const salesFeature: Feature = {
  screens: [
    screen(routes.orders, readsOrders, () => import('./orders-screen')),
    screen(routes.newOrder, worksIn('sales'), () => import('./new-order-screen')),
    screen(routes.order, readsOrders, () => import('./order-screen')),
  ],
  menu: [{ group: 'sales', label: salesWords.orders, icon: ShoppingCart, to: routes.orders() }],
  slots: [inSlot('homeActions', 20, worksIn('sales'), () => import('./new-order-action'))],
  records: { order: routes.order },
};
