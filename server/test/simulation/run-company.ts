import { parseArgs } from 'node:util';
import { groupBy } from '@erp/domain/core/collections';
import { databaseNameOf, dropDatabase } from '../../dev/databases';
import { migrate } from '../../src/kernel/db/migrate';
import { newTestDatabase } from '../support/databases';
import { simulateCompany } from './company/simulate';

const option = (value) => ({ type: 'string', default: value });
const { values } = parseArgs({
  options: { seed: option('1'), operations: option('100000'), 'fault-every': option('1000'), minutes: option('600') },
});

const databaseUrl = await newTestDatabase();
await migrate(databaseUrl);
const { problems, figures, commands } = await simulateCompany(databaseUrl, {
  seed: Number(values.seed),
  operations: Number(values.operations),
  faultEvery: Number(values['fault-every']),
  signal: AbortSignal.timeout(Number(values.minutes) * 60_000),
  onProgress: ({ operations }) =>
    operations % 5000 || console.log(`${operations} operations in ${Math.round(process.uptime())} s`),
});

const outcomes = [...groupBy(commands, ({ name }) => name)].sort().map(([name, sent]) => {
  const applied = sent.filter(({ isApplied }) => isApplied).length;
  return [name, { applied, refused: sent.length - applied }];
});
console.table(Object.fromEntries(outcomes));
console.table(figures);

if (problems.length) {
  console.error(
    `${problems.slice(0, 20).join('\n')}\n\nThe database ${databaseNameOf(databaseUrl)} is kept for a look.`,
  );
  process.exitCode = 1;
} else {
  console.log('Every promise held.');
  await dropDatabase(databaseUrl);
}
