import type { Scenario } from '../scenario';

export default [
  {
    name: 'a first sale, from a new customer to the profit',
    async run(app, world) {
      const { admin, stock } = await world.company();
      await stock({ price: 35_000, cost: '20000', minStock: '10' }, 12);
      await world.signIn(app, admin);
      for (const label of ['More', 'Customers', 'Add customer']) await app.tap(label);
      await app.type('Name', 'Quán Mộc');
      await app.tap('Save customer');
      await app.see('KH-00001');

      await app.restart();
      for (const label of ['New order', 'Customer', 'Quán Mộc', 'Add item', 'Coffee']) await app.tap(label);
      await app.type('Quantity', '3');
      await app.see('115,500');
      for (const label of ['Submit order', 'Confirm order', 'Deliver all']) await app.tap(label);
      await app.see('Delivered');

      await app.restart();
      await app.tap('Notifications');
      await app.see('9 kg left');
      for (const label of ['Back', 'More', 'Profit and loss']) await app.tap(label);
      for (const figure of ['105,000', '60,000', '45,000']) await app.see(figure);
    },
  },
] satisfies Scenario[];
