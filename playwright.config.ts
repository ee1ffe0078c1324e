import { defineConfig } from '@playwright/test';
import { STANDARD_PHONE } from './e2e/fixtures';
import { findChromiumPath } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./e2e/globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: STANDARD_PHONE.viewport,
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
});
