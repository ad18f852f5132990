import { addDays } from '@erp/domain/core/dates';

async function tourOrders({ admin, customer, item, vary, text, read, refused, month }) {
  const percent = vary(['DiscountPolicy.percent', 'SalesOrder.discount'], '5.1357', '6.2468');
  const policy = await admin.call('discountPolicies/save', {
    name: 'Tết Ban Mai',
    percent,
    minOrderAmount: 0,
    validFrom: month.from,
    validTo: month.to,
  });
  const linesOf = (qty) => [{ itemId: item.id, qty }];
  const submit = (qty, more) =>
    admin.call('orders/submit', { customerId: customer.id, policyId: policy.id, lines: linesOf(qty), ...more });

  const { id } = await submit('9', { note: text('SalesOrder.note') });
  await admin.call('orders/confirm', { id });
  await admin.call('orders/deliver', { id, lines: linesOf('8') });
  await admin.call('orders/return', { id, lines: linesOf('1') });
  await refused('orders/return', { id, lines: linesOf('99') });

  const huge = await submit('5000');
  await refused('orders/confirm', { id: huge.id });
  await admin.call('orders/cancel', { id: (await submit('1')).id, reason: 'Khách đổi ý' });

  const [shipment] = (await admin.call('shipments/list', month)).rows;
  await read({
    'shipments/get': { id: shipment.id },
    'shipments/pdf': { id: shipment.id },
    'customers/history': { customerId: customer.id },
  });
  for (const by of ['rep', 'customer', 'item']) await read({ 'sales/report': { ...month, by } });
  await read({ 'orders/get': { id: huge.id }, 'orders/planLots': { id, type: 'return' } });
  await read({
    'orders/list': {},
    'orders/count': {},
    'orders/get': { id },
    'orders/pdf': { id },
    'orders/planLots': { id, type: 'delivery' },
    'discountPolicies/list': {},
    'discountPolicies/get': { id: policy.id },
    'sales/totals': month,
  });
}

async function tourPipeline({ admin, customer, vary, text, read, today }) {
  const about = { customerId: customer.id, title: 'Chi nhánh mới của Ban Mai' };
  const opportunity = await admin.call('opportunities/save', {
    ...about,
    value: vary('Opportunity.value', 719_283_645, 728_394_756),
    note: text('Opportunity.note'),
  });
  const appointment = await admin.call('appointments/save', {
    ...about,
    startsAt: `${addDays(today, 1)}T02:00:00Z`,
    outcome: text('Appointment.outcome'),
  });
  await read({
    'opportunities/board': {},
    'opportunities/list': {},
    'opportunities/get': { id: opportunity.id },
    'appointments/list': {},
    'appointments/get': { id: appointment.id },
    'salesPeople/list': {},
  });
}

export async function tourSales(tour) {
  await tourOrders(tour);
  await tourPipeline(tour);
}
