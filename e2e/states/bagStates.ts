import type { Driver, ScreenState } from './ScreenState';

function inBag(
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
  { name: 'bag', scenario: 'usual', open: inBag() },
  {
    name: 'bag-flags',
    scenario: 'expiring',
    open: inBag(({ page }) =>
      page.getByTestId('expiring-flag-body-wipes').scrollIntoViewIfNeeded()
    ),
  },
  {
    name: 'bag-end',
    scenario: 'first-day',
    open: inBag(({ scrollToEnd }) => scrollToEnd()),
  },
  {
    name: 'bag-overweight',
    scenario: 'family',
    open: inBag(({ scrollToEnd }) => scrollToEnd()),
  },
  { name: 'bag-item', scenario: 'usual', open: inBag(expandWater) },
  {
    name: 'bag-no-match',
    scenario: 'usual',
    open: inBag(driver => searchBag(driver, 'earplugs')),
  },
  {
    name: 'bag-expiry-dialog',
    scenario: 'usual',
    open: inBag(async driver => {
      await expandWater(driver);
      await driver.click(driver.t('expiry.add'));
    }),
  },
  {
    name: 'bag-note-dialog',
    scenario: 'usual',
    open: inBag(async driver => {
      await expandWater(driver);
      await driver.click(driver.t('item.addNote'));
    }),
  },
  {
    name: 'bag-own-item-dialog',
    scenario: 'usual',
    open: inBag(({ t, click }) => click(t('customItem.addTitle'))),
  },
  { name: 'shopping', scenario: 'usual', open: inBag(openShoppingList) },
  {
    name: 'shopping-undo',
    scenario: 'usual',
    open: inBag(async driver => {
      await openShoppingList(driver);
      await driver.clickTestId('item-row-common-medicine');
    }),
  },
  {
    name: 'shopping-empty',
    scenario: 'complete',
    open: inBag(openShoppingList),
  },
];
