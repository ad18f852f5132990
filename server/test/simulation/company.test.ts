import { describe, expect, inject, onTestFinished, test } from 'vitest';
import { dropDatabase, runSql } from '../../dev/databases';
import { newTestDatabase } from '../support/databases';
import { simulateCompany } from './company/simulate';

const patient = { timeout: 180_000 };

async function emptyDatabase() {
  const databaseUrl = await newTestDatabase(inject('template'));
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

test('a company keeps every promise through races and each kind of fault', patient, async () => {
  const { problems, figures } = await simulateCompany(await emptyDatabase(), {
    seed: 1,
    operations: 1000,
    faultEvery: 100,
  });
  expect(problems).toEqual([]);
  expect(figures.applied).toBeGreaterThan(2 * figures.refused);
  const faults = ['serverKilled', 'databaseCut', 'mailAway', 'pushAway', 'filesAway'];
  for (const happening of [...faults, 'sentTwice', 'unavailable', 'liveFrames', 'pushes', 'invitations', 'files'])
    expect(figures[happening], happening).toBeGreaterThan(0);
});

describe('the simulation fails', patient, () => {
  test('without the item lock', async () => {
    const { problems } = await simulateCompany(await emptyDatabase(), {
      seed: 1,
      operations: 300,
      withoutItemLock: true,
    });
    expect(problems.join('\n')).toMatch(/equals its (moves|lots|account)|running balances/);
  });

  test('without the clientId constraint', async () => {
    const databaseUrl = await emptyDatabase();
    await runSql(databaseUrl, 'drop index commands_client_id');
    const { problems } = await simulateCompany(databaseUrl, { seed: 1, operations: 300 });
    expect(problems.join('\n')).toContain('a clientId has one outcome');
  });
});
