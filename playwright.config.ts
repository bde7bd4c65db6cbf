import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './e2e/support/chromium';
import { isStackExternal, stack } from './e2e/support/stack';

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.ts', timeout: 300_000 },
  ],
  outputDir: '.artifacts/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: stack.appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: chromiumLaunchOptions,
    screenshot: 'only-on-failure',
  },
  webServer: isStackExternal
    ? undefined
    : {
        command: 'tsx dev/scripts/start-e2e.ts',
        url: stack.appUrl,
        // A cold export takes minutes.
        timeout: 900_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      },
});
