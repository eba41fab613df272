import type { Driver, ScreenState } from './ScreenState';

/** Answers the first `stepCount` onboarding questions. */
export async function answerQuestions(
  { page, t, click }: Driver,
  stepCount: number
): Promise<void> {
  const answers = [
    async () => {
      await click(t('profile.household.pets'), 'checkbox');
      await click(t('profile.household.pregnant'), 'checkbox');
    },
    () => click(t('profile.worries.safety.title'), 'radio'),
    undefined,
    () => page.getByLabel(t('profile.nameLabel')).fill('Aoi'),
    undefined,
  ];
  for (const [index, answer] of answers.slice(0, stepCount).entries()) {
    await answer?.();
    await click(
      t(index === answers.length - 1 ? 'onboarding.finish' : 'onboarding.next')
    );
  }
}

async function openSettings({ t, click, clickTestId }: Driver): Promise<void> {
  await clickTestId('tab-more');
  await click(t('settings.description'));
}

export const PROFILE_STATES: ScreenState[] = [
  { name: 'onboarding-1', scenario: 'fresh' },
  {
    name: 'onboarding-1-counts',
    scenario: 'fresh',
    open: async ({ t, click, scrollToEnd }) => {
      await click(t('profile.household.children'), 'checkbox');
      await click(t('profile.household.pets'), 'checkbox');
      await scrollToEnd();
    },
  },
  {
    name: 'onboarding-1-error',
    scenario: 'fresh',
    open: ({ t, click }) => click(t('onboarding.next')),
  },
  ...[1, 2, 3, 4].map(stepCount => ({
    name: `onboarding-${stepCount + 1}`,
    scenario: 'fresh',
    open: (driver: Driver) => answerQuestions(driver, stepCount),
  })),
  {
    name: 'onboarding-reveal',
    scenario: 'fresh',
    open: driver => answerQuestions(driver, 5),
  },
  { name: 'settings', scenario: 'family', open: openSettings },
  {
    name: 'settings-name-error',
    scenario: 'usual',
    open: async driver => {
      const { page, t, click } = driver;
      await openSettings(driver);
      await click(t('profile.questions.displayName.label'));
      await page.getByLabel(t('profile.nameLabel')).fill(' ');
      await click(t('common.save'));
    },
  },
];
