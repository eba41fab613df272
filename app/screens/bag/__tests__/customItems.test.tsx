import { screen } from '@testing-library/react-native';

import { readStoredTable } from '@/test/createTestStore';
import { confirmDialog, openBag } from '@/test/openBag';
import { pressButton, typeText } from '@/test/renderApp';

const CUSTOM_ITEM = {
  id: 'custom-1',
  name: 'Earplugs',
  category: 'basics',
  quantity: '2 pairs',
};

it('adds the search text as an item', async () => {
  await openBag({}, 'Earplugs');

  await pressButton('Add it as my own item');
  await confirmDialog();

  expect(screen.getByRole('checkbox', { name: 'Earplugs' })).not.toBeChecked();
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
