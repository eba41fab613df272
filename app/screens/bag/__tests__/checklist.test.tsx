import { fireEvent, screen, within } from '@testing-library/react-native';

import { BUNDLED_ITEMS } from '@/content/items/bagItems';
import { readStoredTable } from '@/test/createTestStore';
import { confirmDialog, expandWater, openBag } from '@/test/openBag';
import { advanceTime, openTab, pressButton, typeText } from '@/test/renderApp';

const getCheckbox = itemId =>
  within(screen.getByTestId(`item-row-${itemId}`)).getByRole('checkbox');

it('keeps a checked item in "Next up" while the screen is focused', async () => {
  await openBag();

  fireEvent.press(getCheckbox('pet-food'));
  await advanceTime();

  expect(screen.getAllByRole('checkbox')[0]).toBe(getCheckbox('pet-food'));
  expect(getCheckbox('pet-food')).toBeChecked();
});

it('does not render another row after a check', async () => {
  await openBag();
  // A row reads its item's text on every render.
  const otherItem = BUNDLED_ITEMS.find(item => item.id === 'pet-id-tag');
  const { text } = otherItem;
  const getText = jest.fn(() => text);
  Object.defineProperty(otherItem, 'text', { get: getText });

  fireEvent.press(getCheckbox('pet-carrier'));
  await advanceTime();

  Object.defineProperty(otherItem, 'text', { value: text });

  expect(getText).not.toHaveBeenCalled();
});

it('refreshes "Next up" on the next visit', async () => {
  await openBag();
  fireEvent.press(getCheckbox('pet-food'));

  await openTab('Home');
  await openTab('Bag');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Pet ID tag');
});

it('shows the home amount for the household in an expanded row', async () => {
  await expandWater();

  expect(screen.getByRole('button', { name: /Drinking water/ })).toBeExpanded();
  expect(screen.getByText('42 L')).toBeOnTheScreen();
});

it('finds a kanji title by its reading', async () => {
  await openBag({}, 'ボウハン');

  expect(
    screen.getByRole('checkbox', { name: 'Personal alarm' })
  ).toBeOnTheScreen();
});

it('takes a skipped item out of the progress, with Undo', async () => {
  await expandWater();

  await pressButton("I don't need this");
  expect(screen.getByText('0 of 39 packed')).toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.getByText('0 of 40 packed')).toBeOnTheScreen();
});

it('stores a note', async () => {
  const services = await expandWater();

  await pressButton('Add note');
  await typeText('Note', ' Side pocket ');
  await confirmDialog();

  expect(readStoredTable(services, 'itemStates')[0].note).toBe('Side pocket');
});
