import type { Scenario } from '../scenario';

const name = '<b>Mộc</b> &amp; <img src=x> {name} 70%';

export default [
  {
    name: 'markup in a name is shown as it was typed',
    async run(app, world) {
      const { hire, stock } = await world.company();
      await stock({ name }, 1);
      await world.signIn(app, await hire('Sales rep'));
      for (const label of ['More', 'Items']) await app.tap(label);
      await app.see(name);
    },
  },
] satisfies Scenario[];
