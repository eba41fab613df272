// Usage: npm run screenshots -- [--states <regex>] [--variants <regex>]
import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';
import type { Browser } from '@playwright/test';

import { LANGUAGES } from '@/domain/tables';
import { LAUNCH_OPTIONS } from '@/e2e/browser';
import { openState } from '@/e2e/openState';
import { startPreviewServer } from '@/e2e/previewServer';
import { SCREEN_STATES } from '@/e2e/states';
import type { ScreenState } from '@/e2e/states/ScreenState';

const OUTPUT_DIRECTORY = 'screenshots';
const ACTION_TIMEOUT_MS = 20_000;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const VARIANTS = LANGUAGES.flatMap(language =>
  (['light', 'dark'] as const).flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      language,
      colorScheme,
      viewport,
    }))
  )
);

async function captureVariant(
  browser: Browser,
  baseUrl: string,
  { name, language, colorScheme, viewport }: (typeof VARIANTS)[number],
  states: readonly ScreenState[]
): Promise<void> {
  const directory = `${OUTPUT_DIRECTORY}/${name}`;
  await mkdir(directory, { recursive: true });
  const page = await browser.newPage({
    locale: language,
    colorScheme,
    viewport,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => console.error(`${name}: ${error.message}`));
  for (const state of states) {
    try {
      await openState(page, baseUrl, state, language);
    } catch (error) {
      console.error(`${name}: opening state "${state.name}" failed`, error);
      process.exitCode = 1;
    }
    await page.screenshot({ path: `${directory}/${state.name}.png` });
  }
  await page.close();
  console.log(`${directory}: ${states.length} screenshots`);
}

async function takeScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: {
      states: { type: 'string', default: '' },
      variants: { type: 'string', default: '' },
    },
  });
  const states = SCREEN_STATES.filter(({ name }) => name.match(values.states));
  const server = await startPreviewServer();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  await Promise.all(
    VARIANTS.filter(({ name }) => name.match(values.variants)).map(variant =>
      captureVariant(browser, server.url, variant, states)
    )
  );
  await browser.close();
  server.close();
}

void takeScreenshots();
