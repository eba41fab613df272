import { screen } from '@testing-library/react-native';

import { readStoredTable } from '@/test/createTestStore';
import { confirmDialog, expandWater, openBag } from '@/test/openBag';
import { pressButton, pressRole, typeText } from '@/test/renderApp';

const EXPIRED_WATER = {
  itemId: 'drinking-water',
  checked: true,
  checkedAt: null,
  expiry: '2027-01-09',
};

it('offers a date after a check, and stores a month as its last day', async () => {
  await openBag({}, 'drinking water');
  await pressRole('checkbox', 'Drinking water');

  await pressButton('Add expiry');
  await pressRole('radio', '2032');
  await pressRole('radio', 'Feb');
  await confirmDialog();

  expect(screen.getByText('Until 29 Feb 2032')).toBeOnTheScreen();
});

it('refuses a day that the month lacks', async () => {
  await expandWater();
  await pressButton('Add expiry');

  await typeText('Day (optional)', '32');
  await confirmDialog();

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Enter a day in that month/
  );
});

it('unchecks and clears an expired item for the shopping list', async () => {
  const services = await openBag(
    { itemStates: [EXPIRED_WATER] },
    'drinking water'
  );

  await pressButton('Add to shopping list');

  expect(readStoredTable(services, 'itemStates')).toMatchObject([
    { checked: false, expiry: null },
  ]);
});

it('restores the check and the date on Undo', async () => {
  const services = await openBag(
    { itemStates: [EXPIRED_WATER] },
    'drinking water'
  );
  await pressButton('Add to shopping list');

  await pressButton('Undo');

  expect(readStoredTable(services, 'itemStates')).toEqual([EXPIRED_WATER]);
});
