import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '@/domain/tables';

export interface Driver {
  page: Page;
  /** Translates into the language that the page is shown in. */
  t: TFunction;
  language: Language;
  /** Clicks the first visible element with `role` whose name contains `name`. */
  click: (
    name: string,
    role?: Parameters<Page['getByRole']>[0]
  ) => Promise<void>;
  clickTestId: (testId: string) => Promise<void>;
  /** Scrolls the visible screen, or the open dialog, to its end. */
  scrollToEnd: () => Promise<void>;
}

/** One screen, dialog or state; used for screenshots and accessibility checks. */
export interface ScreenState {
  name: string;
  /** One scenario name, or several separated by commas. */
  scenario: string;
  /** Navigates from the launch screen to the state. */
  open?: (driver: Driver) => Promise<unknown>;
}
