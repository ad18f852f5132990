import assert from 'node:assert/strict';
import { eInvoiceXml } from '../../server/test/imports/e-invoice';
import type { Scenario } from '../scenario';

export default [
  {
    name: 'an empty list offers Import, which asks, takes a corrected column, and saves what it previewed',
    choosesFiles: true,
    async run(app, world) {
      const { admin } = await world.company();
      await world.signIn(app, admin);
      await app.tap('Add your items');
      await app.see('No items yet');
      await app.tap('Import');
      await app.chooseFile('Choose a file', 'hang.csv', 'Mã hàng;Gọi là;Tồn tối thiểu\n00731;Cà phê;1.250');
      await app.tap('1.25 (it marks decimals)');
      await app.see('“Item name” is required');
      await app.tap('Gọi là');
      await app.tap('Item name');
      await app.tap('Import 1 record');
      await app.tap('Done');
      await app.see('Cà phê');
      const [{ sku, minStock }] = (await admin.call('items/list')).rows;
      assert.deepEqual([sku, minStock], ['00731', '1.25']);
    },
  },
  {
    name: 'a supplier’s e-invoice is imported as a draft bill',
    choosesFiles: true,
    async run(app, world) {
      const { admin } = await world.company();
      await admin.call('company/save', { taxCode: '0300588569' });
      await world.signIn(app, admin);
      await app.tap('More');
      await app.tap('Import and export');
      await app.tap('E-invoice XML');
      await app.chooseFile('Choose a file', 'hoa-don.xml', eInvoiceXml());
      await app.see('another company');
      await app.tap('Create a draft bill');
      await app.see('Discard draft');
      await app.see('hoa-don.xml');
    },
  },
] satisfies Scenario[];
