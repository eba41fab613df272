import type { Page } from '@playwright/test';

import { I18N_INSTANCES } from '@/content/i18n';
import type { Language } from '@/domain/tables';

import type { Driver, ScreenState } from './states/ScreenState';

const SETTLE_MS = 350;
/** Longer than a batch of a virtualised list takes to render. */
const SCROLL_SETTLE_MS = 500;

/** Scrolls every scroll view to its end, and returns whether any of them moved. */
function scrollViewsToEnd(): boolean {
  let hasMoved = false;
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY !== 'auto') continue;
    const previousTop = element.scrollTop;
    element.scrollTop = element.scrollHeight;
    hasMoved ||= element.scrollTop !== previousTop;
  }
  return hasMoved;
}

export function createDriver(page: Page, language: Language): Driver {
  return {
    page,
    language,
    t: I18N_INSTANCES[language].t,
    click: (name, role = 'button') =>
      page.getByRole(role, { name }).first().click(),
    clickTestId: testId =>
      page.getByTestId(testId).filter({ visible: true }).last().click(),
    scrollToEnd: async () => {
      // A virtualised list grows as it scrolls, so one pass does not reach its end.
      do await page.waitForTimeout(SCROLL_SETTLE_MS);
      while (await page.evaluate(scrollViewsToEnd));
    },
  };
}

export async function loadScenario(
  page: Page,
  baseUrl: string,
  scenario: string
): Promise<void> {
  await page.goto(`${baseUrl}/?scenario=${scenario}`);
  await page.getByRole('heading').first().waitFor();
}

export async function openState(
  page: Page,
  baseUrl: string,
  state: ScreenState,
  language: Language
): Promise<void> {
  await loadScenario(page, baseUrl, state.scenario);
  await page.addStyleTag({
    content: '[data-testid="preview-activity"] { display: none !important }',
  });
  await state.open?.(createDriver(page, language));
  await page.waitForTimeout(SETTLE_MS);
}
