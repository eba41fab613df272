import type { Driver, ScreenState } from './ScreenState';

const openRecords = ({ clickTestId }: Driver): Promise<void> =>
  clickTestId('tab-records');

async function openForm(driver: Driver): Promise<void> {
  await openRecords(driver);
  await driver.click(driver.t('records.add'));
}

const OVERVIEW_SCENARIOS = {
  records: 'usual,six-periods',
  'records-empty': 'usual',
  'records-one': 'usual,one-period',
  'records-no-valid-cycle': 'usual,no-valid-cycle',
  'records-ongoing': 'usual,ongoing-period',
  'records-overdue': 'usual,overdue-period',
  'records-off': 'tracking-off,six-periods',
  'records-pregnant': 'pregnant,six-periods',
  'records-read-error': 'usual,periods-read-error',
};

const LOG_SCENARIOS = {
  'records-missed': 'usual,missed-period',
  'records-ten-years': 'usual,ten-years',
};

export const RECORD_STATES: ScreenState[] = [
  ...Object.entries(OVERVIEW_SCENARIOS).map(([name, scenario]) => ({
    name,
    scenario,
    open: openRecords,
  })),
  ...Object.entries(LOG_SCENARIOS).map(([name, scenario]) => ({
    name,
    scenario,
    open: async (driver: Driver) => {
      await openRecords(driver);
      await driver.scrollToEnd();
    },
  })),
  { name: 'records-add', scenario: 'usual,six-periods', open: openForm },
  {
    name: 'records-edit',
    scenario: 'usual,six-periods',
    open: async driver => {
      await openRecords(driver);
      await driver.click(driver.t('records.log.cycleLength', { count: 29 }));
    },
  },
  {
    name: 'records-form-error',
    scenario: 'usual,ongoing-period',
    open: async driver => {
      await openRecords(driver);
      await driver.click(driver.t('records.today.end'));
      await driver.click(driver.t('records.add'));
      await driver.clickTestId('dialog-confirm-button');
    },
  },
  {
    name: 'records-date-picker',
    scenario: 'usual,missed-period',
    open: async driver => {
      await openForm(driver);
      await driver.click(driver.t('records.form.startDate'));
    },
  },
  {
    name: 'records-banner',
    scenario: 'usual,six-periods',
    open: ({ page }) =>
      page.getByTestId('period-banner').scrollIntoViewIfNeeded(),
  },
];
