import { test as baseTest } from '@playwright/test';

import { createDriver } from './openState';
import { startPreviewServer } from './previewServer';
import type { Driver } from './states/ScreenState';

export { expect } from '@playwright/test';

export const test = baseTest.extend<{ driver: Driver }, { previewUrl: string }>(
  {
    previewUrl: [
      // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
      async ({}, provide) => {
        const server = await startPreviewServer();
        await provide(server.url);
        server.close();
      },
      { scope: 'worker' },
    ],
    driver: ({ page }, provide) => provide(createDriver(page, 'en')),
  }
);
