import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './e2e/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'line',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    viewport: { width: 390, height: 844 },
  },
});
