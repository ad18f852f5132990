import { Person } from '../../../dev/people';

export const SITE = { lat: 12.6667, lng: 108.05 };
/** Pallets are only ever transferred, so every read of them must add up to this. */
export const PALLETS = 500;

const headcount = {
  executive: 2,
  chiefAccountant: 1,
  salesHead: 1,
  warehouseManager: 1,
  foreman: 2,
  accountant: 2,
  salesRep: 3,
  storekeeper: 3,
  employee: 4,
};

async function inTurn(values, work) {
  const results = [];
  for (const value of values) results.push(await work(value));
  return results;
}

/** A small roastery. It has few items and parties, so that its people keep getting in each other's way. */
export async function foundCompany(server) {
  const founder = await Person.signIn(server, 'admin@test.example');
  const admin = await founder.found({ name: 'Ban Mai', warehouseName: 'Kho chính' });
  const saveAll = (name, drafts) => inTurn(drafts, (draft) => admin.call(name, draft));
  const item = (sku, tracking) => ({
    sku,
    name: sku,
    unit: 'kg',
    tracking,
    minStock: '60',
    price: 33_335,
    cost: '7001.5',
  });

  const site = await admin.call('sites/save', { name: 'Xưởng', ...SITE, radiusM: 200, method: 'gps' });
  const staff = { administrator: [admin] };
  for (const [role, length] of Object.entries(headcount)) {
    const hire = (index) =>
      admin.hire(role, { email: `${role}${index}@test.example`.toLowerCase(), fullName: role, siteId: site.id });
    staff[role] = await inTurn(Array(length).keys(), hire);
  }
  const everyone = Object.values(staff).flat();
  await inTurn(everyone, (person) => person.call('push/register', { service: 'fcm', pushToken: person.id }));

  const [first] = (await admin.call('locations/list')).rows;
  const cold = await admin.call('warehouses/save', { name: 'Kho lạnh' });
  const others = await saveAll('locations/save', [
    { warehouseId: first.warehouseId, code: 'B' },
    { warehouseId: cold.id, code: 'C' },
  ]);
  const materials = await saveAll('items/save', [
    item('Robusta', 'lot'),
    item('Arabica', 'lot'),
    item('Bag', 'none'),
    item('Sugar', 'none'),
  ]);
  const products = await saveAll('items/save', [item('Roast', 'lot'), item('Blend', 'none')]);
  const [grinder, pallet] = await saveAll('items/save', [item('Grinder', 'serial'), item('Pallet', 'none')]);
  const opening = [...materials, ...products].map(({ id, tracking }) => ({
    itemId: id,
    qty: '80',
    lotNo: tracking === 'lot' ? 'L0' : undefined,
  }));
  await admin.call('vouchers/post', {
    type: 'receipt',
    purpose: 'opening',
    lines: [...opening, { itemId: pallet.id, qty: String(PALLETS) }],
  });
  const bomOf = (product, parts) => ({
    productItemId: product.id,
    lines: parts.map(({ id }) => ({ itemId: id, qtyPerUnit: '0.613', lossPct: '2' })),
  });

  const company = {
    id: (await admin.call('me/get')).company.id,
    locations: [first, ...others],
    materials,
    goods: [...materials, ...products],
    grinder,
    pallet,
    boms: await saveAll('boms/save', [
      bomOf(products[0], materials.slice(0, 3)),
      bomOf(products[1], [products[0], materials[3]]),
    ]),
    line: await admin.call('productionLines/save', { name: 'Roaster', workshop: 'Xưởng' }),
    customers: await saveAll('customers/save', [{ name: 'Mộc' }, { name: 'Sương' }]),
    suppliers: await saveAll('suppliers/save', [{ name: 'Ea Kao' }, { name: 'Cư Êbur' }]),
    policy: await admin.call('discountPolicies/save', {
      name: 'Regulars',
      percent: '5.5',
      minOrderAmount: 200_000,
      validFrom: '2000-01-01',
      validTo: '2100-01-01',
    }),
  };

  // Tokens made in the far future outlast the simulated weeks. The offline simulation is the one that lets them expire.
  server.clock.set('2100-01-01T00:00:00Z');
  for (const [role, people] of Object.entries(staff))
    staff[role] = await Promise.all(
      people.map(async (person) => ({ id: person.id, roleId: person.roleId, token: await person.token() })),
    );
  return { ...company, staff };
}
