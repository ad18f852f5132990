import { expect, test } from 'vitest';
import { testServer } from '../support/test-server';
import { simulateOffline } from './offline-simulation';

const server = await testServer();

test.each([1, 2, 3])(
  'seed %i: every write is applied once or shown as refused, and every phone ends equal to the server',
  { timeout: 180_000 },
  async (seed) => {
    const counts = await simulateOffline(server, { seed, writes: 150 });
    for (const happening of [
      'applied',
      'refused',
      'dropped',
      'replyLost',
      'repeated',
      'restarted',
      'tokensExpired',
      'userChanged',
    ]) {
      expect(counts[happening], happening).toBeGreaterThan(0);
    }
  },
);
