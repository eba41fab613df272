import type { Driver, ScreenState } from './ScreenState';

function createBagSteps(
  open?: (driver: Driver) => Promise<unknown>
): ScreenState['open'] {
  return async driver => {
    await driver.clickTestId('tab-bag');
    await open?.(driver);
  };
}

const searchBag = ({ page, t }: Driver, query: string): Promise<void> =>
  page.getByLabel(t('bag.search')).fill(query);

async function expandWater(driver: Driver): Promise<void> {
  await searchBag(driver, 'drinking water');
  await driver.page
    .getByTestId('item-row-drinking-water')
    .getByRole('button')
    .click();
}

const openShoppingList = ({ page }: Driver): Promise<void> =>
  page.getByRole('radio').nth(1).click();

export const BAG_STATES: ScreenState[] = [
  { name: 'bag', scenario: 'usual', open: createBagSteps() },
  {
    name: 'bag-flags',
    scenario: 'expiring',
    open: createBagSteps(({ page }) =>
      page.getByTestId('expiring-flag-body-wipes').scrollIntoViewIfNeeded()
    ),
  },
  {
    name: 'bag-end',
    scenario: 'first-day',
    open: createBagSteps(({ scrollToEnd }) => scrollToEnd()),
  },
  {
    name: 'bag-overweight',
    scenario: 'family',
    open: createBagSteps(({ scrollToEnd }) => scrollToEnd()),
  },
  { name: 'bag-item', scenario: 'usual', open: createBagSteps(expandWater) },
  {
    name: 'bag-no-match',
    scenario: 'usual',
    open: createBagSteps(driver => searchBag(driver, 'earplugs')),
  },
  {
    name: 'bag-expiry-dialog',
    scenario: 'usual',
    open: createBagSteps(async driver => {
      await expandWater(driver);
      await driver.click(driver.t('expiry.add'));
    }),
  },
  {
    name: 'bag-note-dialog',
    scenario: 'usual',
    open: createBagSteps(async driver => {
      await expandWater(driver);
      await driver.click(driver.t('item.addNote'));
    }),
  },
  {
    name: 'bag-own-item-dialog',
    scenario: 'usual',
    open: createBagSteps(({ t, click }) => click(t('customItem.addTitle'))),
  },
  {
    name: 'shopping',
    scenario: 'usual',
    open: createBagSteps(openShoppingList),
  },
  {
    name: 'shopping-undo',
    scenario: 'usual',
    open: createBagSteps(async driver => {
      await openShoppingList(driver);
      await driver.clickTestId('item-row-common-medicine');
    }),
  },
  {
    name: 'shopping-empty',
    scenario: 'complete',
    open: createBagSteps(openShoppingList),
  },
];
