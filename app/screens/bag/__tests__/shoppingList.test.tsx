import { fireEvent, screen } from '@testing-library/react-native';

import { openBag } from '@/test/openBag';
import { advanceTime, pressButton, pressRole } from '@/test/renderApp';

async function openShoppingList() {
  const services = await openBag();
  await pressRole('radio', /Shopping list/);
  return services;
}

it('removes a checked item, with Undo', async () => {
  await openShoppingList();

  await pressRole('checkbox', /Sanitary pads/);
  await advanceTime(600);
  expect(screen.queryByRole('checkbox', { name: /Sanitary pads/ })).toBeNull();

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
