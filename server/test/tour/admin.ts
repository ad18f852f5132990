export async function tourSetup(tour) {
  const { admin, text, vary } = tour;
  await admin.call('company/save', { taxCode: '6001234562', address: 'Buôn Ma Thuột' });
  tour.manager = await tour.hire('salesHead', { fullName: 'Lan Ban Mai' });
  tour.accountant = await tour.hire('accountant', { fullName: 'Trang Ban Mai' });
  tour.employee = await tour.hire('employee', { fullName: 'Khoa Ban Mai', managerId: tour.manager.id });

  const party = (entity, taxCodes) => ({
    name: `${entity} of Ban Mai`,
    taxCode: vary(`${entity}.taxCode`, ...taxCodes),
    address: text(`${entity}.address`),
    contacts: [{ name: text(`${entity}.contacts`), phone: '0900000100' }],
    paymentTermsDays: 20,
  });
  const creditLimit = vary('Customer.creditLimit', 913_572_468, 924_683_579);
  tour.customer = await admin.call('customers/save', {
    ...party('Customer', ['0100109106', '0300588569']),
    creditLimit,
  });
  tour.supplier = await admin.call('suppliers/save', party('Supplier', ['0101248141', '0100112437']));
  await tour.read({
    'customers/list': { search: '0100109106' },
    'customers/get': { id: tour.customer.id },
    'suppliers/list': { search: '0101248141' },
    'suppliers/get': { id: tour.supplier.id },
  });
}

export async function tourAdmin(tour) {
  const { admin, employee, manager } = tour;
  const role = await admin.call('roles/save', { name: 'Driver of Ban Mai', rank: 10, modules: [] });
  const driver = await tour.hire(role, { fullName: 'Hải Ban Mai' });
  const [device] = (await admin.call('devices/list', { userId: driver.id })).rows;
  await admin.call('devices/signOut', { id: device.id });
  await employee.call('me/save', { language: 'en' });
  await employee.call('push/switch', { kind: 'decision', on: false });
  await manager.call('push/register', { service: 'fcm', pushToken: manager.id });
  await employee.call('notifications/markRead');

  const [entry] = (await admin.call('audit/list', { limit: 200 })).rows;
  await tour.read({
    'roles/get': { id: role.id },
    'users/list': {},
    'users/get': { id: employee.id },
    'audit/get': { id: entry.id },
    'company/firstSteps': {},
    'approvals/previewRoute': { requesterId: employee.id, type: 'spend', amount: 1000 },
  });
  for (const person of [admin, manager, employee]) {
    await tour.read(
      { 'notifications/list': {}, 'notifications/unread': {}, 'push/settings': {}, 'offline/changes': {} },
      person,
    );
  }
}
