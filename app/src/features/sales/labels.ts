import { msg } from '@erp/domain/core/text';
import { orderStatusLabels, type OrderRow } from '@erp/domain/sales/orders';
import { match } from 'ts-pattern';
import type { Status } from '../../ui/badge';

export const salesWords = {
  orders: msg('Đơn hàng', 'Orders'),
  newOrder: msg('Tạo đơn hàng', 'New order'),
  toDeliver: msg('Chờ giao', 'To deliver'),
  delivered: msg('Đã giao', 'Delivered'),
};

export const orderStatusOf = ({ status, delivered }: OrderRow): Status =>
  match<OrderRow['status'], Status>(status)
    .with('submitted', () => ({ tone: 'warning', label: orderStatusLabels.submitted }))
    .with('confirmed', () =>
      delivered
        ? { tone: 'good', label: salesWords.delivered }
        : { tone: 'accent', label: orderStatusLabels.confirmed },
    )
    .with('draft', 'cancelled', () => ({ tone: 'quiet', label: orderStatusLabels[status] }))
    .exhaustive();
