import * as z from 'zod';
import { either, manages, worksIn } from '../core/access';
import { command, query } from '../core/operation';
import { byId, happenedAt, id, listInput, MAX_LINES, pageOf } from '../core/schemas';
import { msg } from '../core/text';
import { issueLine } from '../inventory/stock';
import { order, orderInput, orderLabel, orderRow, orderStatus } from './orders';

const readsOrders = worksIn('sales', 'inventory');

export const salesContract = {
  'orders/list': query({
    title: msg('Đơn hàng', 'Orders'),
    access: readsOrders,
    input: listInput.extend({
      status: orderStatus.optional(),
      delivered: z.boolean().optional(),
      customerId: id.optional(),
    }),
    output: pageOf(orderRow),
  }),
  'orders/get': query({ title: orderLabel, access: readsOrders, input: byId, output: order }),
  'orders/submit': command({
    title: msg('Gửi đơn hàng', 'Submit an order'),
    access: worksIn('sales'),
    input: orderInput,
    output: order,
    queued: true,
  }),
  'orders/confirm': command({
    title: msg('Xác nhận đơn hàng', 'Confirm an order'),
    access: manages('sales'),
    input: byId.extend({ backorder: z.boolean().optional() }),
    output: order,
  }),
  'orders/deliver': command({
    title: msg('Giao hàng', 'Deliver an order'),
    access: either(worksIn('inventory'), manages('sales')),
    input: byId.extend({
      /** By default, all that is left. */
      lines: z
        .array(issueLine.omit({ overrideReason: true }))
        .min(1)
        .max(MAX_LINES)
        .optional(),
      overrideReason: issueLine.shape.overrideReason,
      at: happenedAt,
    }),
    output: order,
    queued: true,
  }),
};
