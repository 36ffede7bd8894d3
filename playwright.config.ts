import { defineConfig } from '@playwright/test';
import { PHONE, chromiumLaunchOptions } from './tests/support/browser';

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    // Only the offline tests need it, and each new browser would fetch the whole website.
    serviceWorkers: 'block',
    locale: 'ru-RU',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
});
