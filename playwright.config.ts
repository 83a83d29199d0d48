import { defineConfig } from '@playwright/test';

import { BROWSER, WEB_ORIGIN } from './tools/web/settings';

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT ?? 'test-results',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: WEB_ORIGIN,
    viewport: { width: 390, height: 844 },
    launchOptions: BROWSER,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: 'npx tsx tools/web/serve.ts', url: WEB_ORIGIN },
});
