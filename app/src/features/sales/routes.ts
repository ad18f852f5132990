import { route } from '../../kit/routes';

export const salesRoutes = {
  orders: route<{ view?: 'all' | 'submitted' | 'toDeliver' }>('Orders', 'orders'),
  newOrder: route<{ customerId?: string }>('NewOrder', 'orders/new'),
  order: route<{ id: string }>('Order', 'orders/:id'),
};
