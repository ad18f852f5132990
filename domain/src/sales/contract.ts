import * as z from 'zod';
import { either, manages, worksIn } from '../core/access';
import { keysOf } from '../core/collections';
import { command, download, query } from '../core/operation';
import {
  byId,
  code,
  date,
  figure,
  happenedAt,
  id,
  listInput,
  MAX_LINES,
  name,
  note,
  nothing,
  pageOf,
  period,
  positiveQuantity,
  runsForward,
  saveOf,
  sortedBy,
} from '../core/schemas';
import { msg } from '../core/text';
import { invoiceStatus } from '../finance/invoices';
import { paymentType } from '../finance/payments';
import { issueLine } from '../inventory/stock';
import { figureOf } from '../ledger/figures';
import { appointment, appointmentDraft, appointmentStatus } from './appointments';
import { appointmentLabel, opportunityLabel, orderLabel, policyLabel } from './fields';
import { boardColumn, opportunity, opportunityDraft, stage } from './opportunities';
import { order, orderInput, orderRow, orderStatus } from './orders';
import { discountPolicy, policyDraft } from './policies';
import { shipmentTypes } from './shares';
import { groupingLabels, lotPlan, salesFigures, shipment, shipmentRow } from './shipments';

const sells = worksIn('sales');
const readsOrders = worksIn('sales', 'inventory');
const readsPolicies = worksIn('sales', 'admin');
const shared = { access: sells, sameForEveryone: true } as const;
const listInPeriod = listInput.extend({ from: date, to: date });

const orders = {
  'orders/list': query({
    title: msg('Đơn hàng', 'Orders'),
    access: readsOrders,
    input: listInput.extend({
      status: orderStatus.optional(),
      delivered: z.boolean().optional(),
      customerId: id.optional(),
      ownerId: id.optional(),
      ...sortedBy('number'),
    }),
    output: pageOf(orderRow),
    sameForEveryone: true,
  }),
  'orders/count': query({
    title: msg('Số đơn đang chờ', 'Orders waiting'),
    access: readsOrders,
    input: nothing,
    output: z.object({ submitted: z.int(), toDeliver: z.int() }),
    sameForEveryone: true,
  }),
  'orders/get': query({ title: orderLabel, access: readsOrders, input: byId, output: order, sameForEveryone: true }),
  'orders/pdf': download({ title: msg('Đơn hàng (PDF)', 'An order as a PDF'), access: readsOrders, input: byId }),
  'orders/submit': command({
    title: msg('Gửi đơn hàng', 'Submit an order'),
    access: sells,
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
  'orders/cancel': command({
    title: msg('Hủy đơn hàng', 'Cancel an order'),
    access: sells,
    input: byId.extend({ reason: note.optional() }),
    output: order,
  }),
  'orders/planLots': query({
    title: msg('Lô gợi ý để giao hoặc nhận trả', 'Lots suggested for a delivery or return'),
    access: readsOrders,
    input: byId.extend({ type: z.enum(shipmentTypes) }),
    output: z.object({ number: code, customerName: name, items: z.array(lotPlan) }),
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
      note: note.optional(),
      at: happenedAt,
    }),
    output: order,
    queued: true,
  }),
  'orders/return': command({
    title: msg('Nhận hàng trả lại', 'Take goods back'),
    access: manages('sales'),
    input: byId.extend({
      /** Without a lot, goods go back to those that the order took, the last delivered first. */
      lines: z
        .array(z.object({ itemId: id, qty: positiveQuantity, lotId: id.optional() }))
        .min(1)
        .max(MAX_LINES),
      note: note.optional(),
    }),
    output: order,
  }),
  'shipments/get': query({
    title: msg('Phiếu giao hoặc trả hàng', 'A delivery or return'),
    access: readsOrders,
    input: byId,
    output: shipment,
    sameForEveryone: true,
  }),
  'shipments/pdf': download({
    title: msg('Phiếu giao hàng (PDF)', 'A delivery note as a PDF'),
    access: readsOrders,
    input: byId,
  }),
};

const policies = {
  'discountPolicies/list': query({
    title: msg('Chính sách chiết khấu', 'Discount policies'),
    access: readsPolicies,
    input: listInput.extend({ archived: z.boolean().optional() }),
    output: pageOf(discountPolicy),
    sameForEveryone: true,
  }),
  'discountPolicies/get': query({
    title: policyLabel,
    access: readsPolicies,
    input: byId,
    output: discountPolicy,
    sameForEveryone: true,
  }),
  'discountPolicies/save': command({
    title: msg('Lưu chính sách chiết khấu', 'Save a discount policy'),
    access: either(manages('sales'), worksIn('admin')),
    input: saveOf(policyDraft),
    output: discountPolicy,
  }),
};

const pipeline = {
  'opportunities/board': query({
    ...shared,
    title: msg('Cơ hội bán hàng', 'Pipeline'),
    input: z.object({ ownerId: id.optional() }),
    output: z.object({ columns: z.array(boardColumn) }),
  }),
  'opportunities/list': query({
    ...shared,
    title: msg('Danh sách cơ hội', 'Opportunities'),
    input: listInput.extend({ stage: stage.optional(), customerId: id.optional(), ownerId: id.optional() }),
    output: pageOf(opportunity),
  }),
  'opportunities/get': query({ ...shared, title: opportunityLabel, input: byId, output: opportunity }),
  'opportunities/save': command({
    title: msg('Lưu cơ hội bán hàng', 'Save an opportunity'),
    access: sells,
    input: saveOf(opportunityDraft),
    output: opportunity,
  }),
  'appointments/list': query({
    ...shared,
    title: msg('Lịch hẹn', 'Appointments'),
    input: listInPeriod
      .partial()
      .extend({
        status: appointmentStatus.optional(),
        customerId: id.optional(),
        ownerId: id.optional(),
        descending: z.boolean().optional(),
      })
      .check(runsForward),
    output: pageOf(appointment),
  }),
  'appointments/get': query({ ...shared, title: appointmentLabel, input: byId, output: appointment }),
  'appointments/save': command({
    title: msg('Lưu lịch hẹn', 'Save an appointment'),
    access: sells,
    input: saveOf(appointmentDraft),
    output: appointment,
    queued: true,
  }),
  'salesPeople/list': query({
    ...shared,
    title: msg('Nhân viên kinh doanh', 'Sales people'),
    input: listInput,
    output: pageOf(z.object({ id, fullName: name })),
  }),
};

const event = { id, number: code, date };

const reports = {
  'customers/history': query({
    title: msg('Lịch sử giao dịch', 'History'),
    access: worksIn('sales', 'finance'),
    input: listInput.extend({ customerId: id }),
    /** Amounts include VAT. */
    output: pageOf(
      z.discriminatedUnion('record', [
        z.object({
          ...event,
          record: z.literal('order'),
          amount: orderRow.shape.grandTotal,
          status: orderStatus,
          delivered: z.boolean(),
        }),
        z.object({
          ...event,
          record: z.literal('invoice'),
          amount: figureOf('receivable'),
          status: invoiceStatus,
          dueDate: z.iso.date(),
          reversed: z.boolean(),
        }),
        z.object({
          ...event,
          record: z.literal('payment'),
          amount: figureOf('receivable', 'paid'),
          type: paymentType,
          reversed: z.boolean(),
        }),
      ]),
    ),
    sameForEveryone: true,
  }),
  'sales/report': query({
    title: msg('Báo cáo bán hàng', 'Sales report'),
    access: manages('sales'),
    input: listInPeriod.extend({ by: z.enum(keysOf(groupingLabels)) }).check(runsForward),
    /** Largest first. Only an item has a quantity and a unit. */
    output: pageOf(salesFigures.extend({ id, name, qty: figure.nullable(), unit: code.nullable() })),
    sameForEveryone: true,
  }),
  'sales/totals': query({
    title: msg('Tổng doanh số', 'Sales totals'),
    access: manages('sales'),
    input: period,
    output: salesFigures,
    sameForEveryone: true,
  }),
  'shipments/list': query({
    title: msg('Giao hàng và trả hàng', 'Deliveries and returns'),
    access: manages('sales'),
    /** With an item, `net` is of that item alone. */
    input: listInPeriod
      .extend({ ownerId: id.optional(), customerId: id.optional(), itemId: id.optional() })
      .check(runsForward),
    output: pageOf(shipmentRow.extend({ customerName: name })),
    sameForEveryone: true,
  }),
};

export const salesContract = { ...orders, ...policies, ...pipeline, ...reports };
