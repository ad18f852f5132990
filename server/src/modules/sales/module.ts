import type { salesContract } from '@erp/domain/sales/contract';
import type { ServerModule } from '../../kernel/handlers';
import { confirmOrder } from './confirm-order';
import { deliverOrder } from './deliver-order';
import { getOrder, listOrders } from './read-orders';
import { submitOrder } from './submit-order';

export const sales: ServerModule<typeof salesContract> = {
  handlers: {
    'orders/list': listOrders,
    'orders/get': getOrder,
    'orders/submit': submitOrder,
    'orders/confirm': confirmOrder,
    'orders/deliver': deliverOrder,
  },
};
