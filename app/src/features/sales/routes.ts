import type { Period } from '@erp/domain/core/dates';
import { msg } from '@erp/domain/core/text';
import type { Stage } from '@erp/domain/sales/opportunities';
import type { Grouping } from '@erp/domain/sales/shipments';
import { route } from '../../kit/routes';

type OfCustomer = { customerId?: string };

export const salesRoutes = {
  orders: route<{ view?: 'all' | 'mine' | 'submitted' | 'toDeliver' }>('Orders', 'orders'),
  newOrder: route<OfCustomer & { copyOf?: string; draft?: string; retry?: string }>('NewOrder', 'orders/new'),
  order: route<{ id: string }>('Order', 'orders/:id'),
  deliver: route<{ id: string; retry?: string }>('DeliverOrder', 'orders/:id/deliver'),
  takeBack: route<{ id: string }>('ReturnOrder', 'orders/:id/return'),
  shipments: route<Partial<Period> & OfCustomer & { ownerId?: string; itemId?: string }>('Shipments', 'shipments'),
  shipment: route<{ id: string }>('Shipment', 'shipments/:id'),
  policies: route('DiscountPolicies', 'discount-policies'),
  newPolicy: route('NewDiscountPolicy', 'discount-policies/new'),
  policy: route<{ id: string }>('DiscountPolicy', 'discount-policies/:id'),
  pipeline: route<{ whose?: string }>('Pipeline', 'pipeline'),
  opportunities: route<{ stage?: Stage; ownerId?: string }>('Opportunities', 'opportunities'),
  newOpportunity: route<OfCustomer>('NewOpportunity', 'opportunities/new'),
  opportunity: route<{ id: string }>('Opportunity', 'opportunities/:id'),
  editOpportunity: route<{ id: string }>('EditOpportunity', 'opportunities/:id/edit'),
  appointments: route<{ view?: 'coming' | 'past'; whose?: string }>('Appointments', 'appointments'),
  newAppointment: route<OfCustomer>('NewAppointment', 'appointments/new'),
  appointment: route<{ id: string; retry?: string }>('Appointment', 'appointments/:id'),
  editAppointment: route<{ id: string }>('EditAppointment', 'appointments/:id/edit'),
  report: route<Partial<Period> & { by?: Grouping }>('SalesReport', 'sales-report'),
};

export const salesWords = {
  orders: msg('Đơn hàng', 'Orders'),
  newOrder: msg('Tạo đơn hàng', 'New order'),
  toDeliver: msg('Chờ giao', 'To deliver'),
  newOpportunity: msg('Thêm cơ hội', 'Add opportunity'),
  newAppointment: msg('Thêm lịch hẹn', 'Add appointment'),
  owner: msg('Người phụ trách', 'Owner'),
  mine: msg('Của tôi', 'Mine'),
  share: msg('Chia sẻ PDF', 'Share PDF'),
  net: msg('Doanh số', 'Sales'),
};
