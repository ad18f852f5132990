import assert from 'node:assert/strict';
import type { Scenario } from '../scenario';

const BARCODE = '8931234500016';
const CARTON = '18931234500013';

async function enter(app, code) {
  await app.type('Or type the code', code);
  await app.tap('Find code');
}

const lotsOf = async (person, item) =>
  (await person.call('stock/byItem', { itemId: item.id })).lots.map((lot) =>
    [lot.lotNo, lot.locationCode, lot.qty].join(' ').trim(),
  );

export default [
  {
    name: 'warehouse: many scans build one receipt, of which some goes back to the supplier',
    async run(app, world) {
      const { admin, hire, stock } = await world.company();
      const coffee = await stock({ barcode: BARCODE, packs: [{ name: 'carton', qty: '24', barcode: CARTON }] }, 1);
      const tea = await admin.call('items/save', { sku: 'TEA', name: 'Tea', unit: 'box', tracking: 'lot' });
      await admin.call('suppliers/save', { name: 'Ea Kao' });
      await world.signIn(app, await hire('Storekeeper'));

      await app.scan('New receipt', CARTON);
      await app.see('24 kg');
      await enter(app, BARCODE);
      await app.see('25 kg');
      await enter(app, 'TEA');
      await app.type('Quantity', '6');
      await app.type('Lot number', 'T1');
      await app.tap('Add to voucher');
      await app.tap('Supplier');
      await app.tap('Ea Kao');
      await app.tap('Receive 2 items');
      await app.see('PN-00002');
      assert.deepEqual([await lotsOf(admin, coffee), await lotsOf(admin, tea)], [['A1 26'], ['T1 A1 6']]);

      await app.tap('Return to supplier');
      await app.type('Tea · Lot T1', '2');
      await app.tap('Return these goods');
      await app.see('-2 box');
      assert.deepEqual(await lotsOf(admin, tea), ['T1 A1 4']);
      await app.tap('Reverse');
      await app.tap('Reverse PX-00001');
      await app.see('Reversed');
      assert.deepEqual(await lotsOf(admin, tea), ['T1 A1 6']);
    },
  },
  {
    name: 'warehouse: a count shows its variance, and a transfer takes a scanned shelf',
    async run(app, world) {
      const { admin, hire, stock } = await world.company();
      const coffee = await stock({ barcode: BARCODE }, 50);
      const [{ warehouseId }] = (await admin.call('locations/list')).rows;
      await admin.call('locations/save', { warehouseId, code: 'B2' });
      await world.signIn(app, await hire('Storekeeper'));

      await app.scan('Scan', BARCODE);
      await app.tap('Count');
      await app.see('In the system: 50 kg');
      await app.type('Counted quantity', '48');
      await app.see('2 kg short');
      await app.tap('Count as 48 kg');
      await app.notSee('Count as 48 kg');

      await app.tap('Transfer');
      await app.type('Quantity', '8');
      await enter(app, 'B2');
      await app.see('B2 · Main warehouse');
      await app.tap('Transfer 8 kg');
      await app.notSee('Transfer 8 kg');
      assert.deepEqual(await lotsOf(admin, coffee), ['A1 40', 'B2 8']);
    },
  },
  {
    name: 'warehouse: an issue suggests the first expiry, and a manager gives a reason for an expired lot',
    async run(app, world) {
      const { admin, hire } = await world.company();
      const tea = await admin.call('items/save', {
        sku: 'TEA',
        name: 'Tea',
        unit: 'box',
        tracking: 'lot',
        barcode: BARCODE,
      });
      for (const [lotNo, expiry] of Object.entries({ LATE: '2099-01-01', SOON: '2098-01-01', GONE: '2020-01-01' })) {
        await admin.call('stock/move', { type: 'receipt', itemId: tea.id, qty: '5', lotNo, expiry });
      }
      await world.signIn(app, await hire('Warehouse manager'));

      await app.scan('Scan', BARCODE);
      await app.tap('Issue');
      await app.see('Lot SOON');
      await app.notSee('Lot GONE');
      await app.tap('Automatic: first expiry first');
      await app.tap('Lot GONE · Expires 1 Jan 2020');
      await app.type('Quantity', '5');
      await app.type('Reason for issuing expired stock', 'Mouldy');
      await app.tap('Write-off');
      await app.tap('Issue 5 box');
      await app.notSee('Issue 5 box');
      assert.deepEqual(await lotsOf(admin, tea), ['SOON A1 5', 'LATE A1 5']);
    },
  },
  {
    name: 'warehouse: an unknown code becomes an item',
    async run(app, world) {
      const { admin, hire } = await world.company();
      await world.signIn(app, await hire('Storekeeper'));
      await app.scan('Scan', BARCODE);
      await app.tap('Create item');
      await app.type('Item name', 'Cocoa');
      await app.type('SKU', 'CC-1');
      await app.type('Unit', 'tin');
      await app.tap('Add a pack (carton, sack…)');
      await app.type('Pack name', 'carton');
      await app.tap('Save item');
      await app.see('0 tin');
      const [{ item }] = (await admin.call('scan/resolve', { code: BARCODE })).matches;
      assert.deepEqual(item.packs, [{ name: 'carton', qty: '12', barcode: null }]);
    },
  },
] satisfies Scenario[];
