import { screen } from '@testing-library/react-native';

import { createProfile } from '@/dev/scenarios/sampleData';
import { openTab, pressRole, renderApp, typeText } from '@/test/renderApp';

async function openBag(household) {
  await renderApp({ profile: createProfile({ household }) });
  await openTab('Bag');
}

it('adds the weight to the header once an item is packed', async () => {
  await openBag(['alone']);
  expect(screen.getByText(/^0 of \d+ packed$/)).toBeOnTheScreen();
  await typeText('Search my bag', 'drinking water');

  await pressRole('checkbox', 'Drinking water');

  expect(screen.getByText(/^1 of \d+ packed · about 1 kg$/)).toBeOnTheScreen();
});

it('shows the full weight without a warning when it is within the guide', async () => {
  await openBag(['alone']);

  expect(screen.getByText(/^About [\d.]+ kg when full$/)).toBeOnTheScreen();
  expect(screen.getByText('Aim for 10 kg or less')).toBeOnTheScreen();
  expect(screen.queryByText(/Share the load/)).toBeNull();
});

it('suggests sharing the load above the pregnancy guide', async () => {
  await openBag(['partner', 'pregnant']);

  expect(
    screen.getByText('In pregnancy, aim for 5 kg or less')
  ).toBeOnTheScreen();
  expect(screen.getByText(/Share the load/)).toBeOnTheScreen();
});
