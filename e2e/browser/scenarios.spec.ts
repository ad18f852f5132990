import { readdirSync } from 'node:fs';
import { test } from './support/fixtures';

for (const file of readdirSync(new URL('../scenarios', import.meta.url))) {
  const { default: scenarios } = await import(`../scenarios/${file}`);
  for (const { name, run } of scenarios) {
    test.describe(() => {
      if (String(run).includes('setOffline')) test.use({ serviceWorkers: 'allow' });
      test(name, ({ app, world }) => run(app, world));
    });
  }
}
