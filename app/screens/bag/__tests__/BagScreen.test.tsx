import { fireEvent, screen, within } from '@testing-library/react-native';

import { BUNDLED_ITEMS } from '@/content/items/bagItems';
import { createProfile } from '@/dev/scenarios/sampleData';
import { readStoredTable } from '@/test/createTestStore';
import {
  advanceTime,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  typeText,
} from '@/test/renderApp';

const EXPIRED_WATER = {
  itemId: 'drinking-water',
  checked: true,
  checkedAt: null,
  expiry: '2027-01-09',
};
const CUSTOM_ITEM = {
  id: 'custom-1',
  name: 'Earplugs',
  category: 'basics',
  quantity: '2 pairs',
};

async function openBag(tables = {}, query = '') {
  const services = await renderApp({ profile: createProfile(), ...tables });
  await openTab('Bag');
  await typeText('Search my bag', query);
  return services;
}

async function expandWater(tables) {
  const services = await openBag(tables, 'drinking water');
  await pressButton(/Drinking water/);
  return services;
}

async function confirmDialog() {
  fireEvent.press(screen.getByTestId('dialog-confirm-button'));
  await advanceTime();
}

const getCheckbox = itemId =>
  within(screen.getByTestId(`item-row-${itemId}`)).getByRole('checkbox');

describe('checklist', () => {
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

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(
      'Pet ID tag'
    );
  });

  it('shows the home amount for the household in an expanded row', async () => {
    await expandWater();

    expect(
      screen.getByRole('button', { name: /Drinking water/ })
    ).toBeExpanded();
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
});

describe('expiry', () => {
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
});

describe('custom items', () => {
  it('adds the search text as an item', async () => {
    await openBag({}, 'Earplugs');

    await pressButton('Add it as my own item');
    await confirmDialog();

    expect(
      screen.getByRole('checkbox', { name: 'Earplugs' })
    ).not.toBeChecked();
  });

  it('refuses an empty name', async () => {
    await openBag({}, 'whistle');
    await pressButton('Add my own item');

    await typeText('Name', ' ');
    await confirmDialog();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a name for the item.'
    );
  });

  it('refuses a 101st item', async () => {
    const customItems = Array.from({ length: 100 }, (_, index) => ({
      ...CUSTOM_ITEM,
      id: `custom-${index}`,
    }));
    await openBag({ customItems }, 'whistle');

    await pressButton('Add my own item');

    expect(screen.getByText(/up to 100 items of your own/)).toBeOnTheScreen();
  });

  it('edits the quantity', async () => {
    await openBag({ customItems: [CUSTOM_ITEM] }, 'Earplugs');
    await pressButton(/Earplugs/);

    await pressButton('Edit');
    await typeText('Quantity (optional)', '5 pairs');
    await confirmDialog();

    expect(screen.getByText('5 pairs')).toBeOnTheScreen();
  });

  it('deletes an item after confirmation', async () => {
    const services = await openBag({ customItems: [CUSTOM_ITEM] }, 'Earplugs');
    await pressButton(/Earplugs/);

    await pressButton('Delete');
    await confirmDialog();

    expect(readStoredTable(services, 'customItems')).toEqual([]);
  });
});

describe('shopping list', () => {
  async function openShoppingList() {
    const services = await openBag();
    await pressRole('radio', /Shopping list/);
    return services;
  }

  it('removes a checked item, with Undo', async () => {
    await openShoppingList();

    await pressRole('checkbox', /Sanitary pads/);
    await advanceTime(600);
    expect(
      screen.queryByRole('checkbox', { name: /Sanitary pads/ })
    ).toBeNull();

    await pressButton('Undo');
    await advanceTime(600);
    expect(
      screen.getByRole('checkbox', { name: /Sanitary pads/ })
    ).toBeOnTheScreen();
  });

  it('packs one item on a double tap', async () => {
    await openShoppingList();

    for (let tapCount = 0; tapCount < 2; tapCount += 1) {
      fireEvent.press(screen.getAllByRole('checkbox')[0]);
      await advanceTime(150);
    }

    expect(screen.getByText(/^1 of 40 packed/)).toBeOnTheScreen();
  });

  it('shares the items by shop, with quantities', async () => {
    const services = await openShoppingList();

    await pressButton('Share list');

    expect(services.textSharer.calls[0]).toContain(
      'Home centre\n□ Portable toilets (30 uses)'
    );
  });
});
