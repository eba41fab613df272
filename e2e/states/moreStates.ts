import type { Driver, ScreenState } from './ScreenState';

type Step = (driver: Driver) => Promise<unknown>;

/** Opens the More tab, then runs `steps` in order. */
function openMore(...steps: Step[]): Step {
  return async driver => {
    await driver.clickTestId('tab-more');
    for (const step of steps) await step(driver);
  };
}

const scrollToEnd: Step = driver => driver.scrollToEnd();
const clickExport: Step = ({ clickTestId }) => clickTestId('export-button');
const scrollToExport: Step = ({ page }) =>
  page
    .getByTestId('export-button')
    .evaluate(element => element.scrollIntoView());
const clickImport: Step = ({ clickTestId }) => clickTestId('import-button');
const clickConfirm: Step = ({ clickTestId }) =>
  clickTestId('dialog-confirm-button');
const openDeletion: Step = ({ t, click }) => click(t('deleteProfile.title'));
const openDonations: Step = ({ t, click }) => click(t('donations.title'));
const openReceipt: Step = ({ t, click }) => click(t('donations.viewReceipt'));
const openAbout: Step = ({ t, click }) => click(t('about.title'));

export const MORE_STATES: ScreenState[] = [
  { name: 'more', scenario: 'usual', open: openMore() },
  { name: 'more-end', scenario: 'usual', open: openMore(scrollToEnd) },
  ...['pending', 'error', 'missing-voice'].map(outcome => ({
    name: `export-${outcome}`,
    scenario: `usual,export-${outcome}`,
    open: openMore(clickExport, scrollToExport),
  })),
  ...['valid', 'damaged', 'foreign', 'newer', 'too-large'].map(kind => ({
    name: `import-${kind}`,
    scenario: `usual,import-${kind}`,
    open: openMore(clickImport),
  })),
  {
    name: 'import-write-error',
    scenario: 'write-error,import-valid',
    open: openMore(clickImport, clickConfirm),
  },
  { name: 'restore', scenario: 'import-valid', open: clickImport },
  {
    name: 'restore-done',
    scenario: 'import-valid',
    open: async driver => {
      await clickImport(driver);
      await clickConfirm(driver);
    },
  },
  { name: 'delete-profile', scenario: 'usual', open: openMore(openDeletion) },
  {
    name: 'delete-profile-done',
    scenario: 'usual',
    open: openMore(openDeletion, clickConfirm, scrollToEnd),
  },
  { name: 'donations-empty', scenario: 'usual', open: openMore(openDonations) },
  {
    name: 'donations',
    scenario: 'usual,donations',
    open: openMore(openDonations),
  },
  {
    name: 'donations-receipt',
    scenario: 'usual,donations',
    open: openMore(openDonations, openReceipt),
  },
  {
    name: 'donations-receipt-zoomed',
    scenario: 'usual,donations',
    open: openMore(openDonations, openReceipt, ({ t, click }) =>
      click(t('donations.scale', { scale: 2 }), 'radio')
    ),
  },
  { name: 'about', scenario: 'usual', open: openMore(openAbout) },
  {
    name: 'about-end',
    scenario: 'usual',
    open: openMore(openAbout, scrollToEnd),
  },
  {
    name: 'about-sources',
    scenario: 'usual',
    open: openMore(openAbout, ({ t, click }) =>
      click(t('about.sources.description'))
    ),
  },
  {
    name: 'about-libraries',
    scenario: 'usual',
    open: openMore(openAbout, ({ t, click }) =>
      click(t('about.libraries.title'))
    ),
  },
  {
    name: 'about-license',
    scenario: 'usual',
    open: openMore(openAbout, ({ t, click }) =>
      click(t('about.credits.englishVoice.title'))
    ),
  },
];
