import type { salesContract } from '@erp/domain/sales/contract';
import { withMany } from '../../kernel/documents/many-records';
import type { ServerModule } from '../../kernel/handlers';
import { getAppointment, listAppointments, remindOfAppointment, saveAppointment } from './appointments';
import { cancelOrder } from './cancel-order';
import { confirmOrder } from './confirm-order';
import { customerHistory } from './customer-history';
import { deliverOrder } from './deliver-order';
import { board, getOpportunity, listOpportunities, saveOpportunity } from './opportunities';
import { listSalesPeople } from './own-records';
import { planLots } from './plan-lots';
import { getPolicy, listPolicies, savePolicy } from './policies';
import { orderPdf, shipmentPdf } from './print';
import { countOrders, getOrder, listOrders, ordersWithLines } from './read-orders';
import { getShipment, listShipments, shipmentsWithLines } from './read-shipments';
import { returnGoods } from './return-goods';
import { salesReport, salesTotals } from './sales-report';
import { submitOrder } from './submit-order';

export const sales: ServerModule<typeof salesContract> = {
  handlers: {
    'orders/list': listOrders,
    'orders/count': countOrders,
    'orders/get': withMany<'orders/get'>(getOrder, ordersWithLines),
    'orders/pdf': orderPdf,
    'orders/submit': submitOrder,
    'orders/confirm': confirmOrder,
    'orders/cancel': cancelOrder,
    'orders/planLots': planLots,
    'orders/deliver': deliverOrder,
    'orders/return': returnGoods,
    'shipments/list': listShipments,
    'shipments/get': withMany<'shipments/get'>(getShipment, shipmentsWithLines),
    'shipments/pdf': shipmentPdf,
    'discountPolicies/list': listPolicies,
    'discountPolicies/get': getPolicy,
    'discountPolicies/save': savePolicy,
    'opportunities/board': board,
    'opportunities/list': listOpportunities,
    'opportunities/get': getOpportunity,
    'opportunities/save': saveOpportunity,
    'appointments/list': listAppointments,
    'appointments/get': getAppointment,
    'appointments/save': saveAppointment,
    'salesPeople/list': listSalesPeople,
    'customers/history': customerHistory,
    'sales/report': salesReport,
    'sales/totals': salesTotals,
  },
  jobs: [remindOfAppointment],
};
