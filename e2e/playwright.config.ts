import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  globalSetup: './browser/support/start-stage.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // Installing the whole app is most of a short test's work, so only those that go offline allow it.
    serviceWorkers: 'block',
    locale: 'en-GB',
    permissions: ['camera'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
