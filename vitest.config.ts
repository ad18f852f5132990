import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['domain/test/**/*.test.ts', 'server/test/**/*.test.ts', 'app/test/data/**/*.test.ts'],
    globalSetup: 'server/test/support/template-database.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    maxWorkers: 3,
  },
});
