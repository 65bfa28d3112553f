import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from '../../scripts/lib/browser.ts';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/global-setup.ts',
  // Playwright empties this folder first, so each run has its own. Workers inherit the variable.
  outputDir: (process.env.BROWSER_RESULTS_DIR ??= `test-results/${process.pid}`),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.APP_URL,
    launchOptions: launchOptions(),
    ...PHONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
