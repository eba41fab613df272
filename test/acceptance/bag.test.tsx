import { screen, within } from '@testing-library/react-native';

import { createCheckedStates, createProfile } from '@/dev/scenarios/sampleData';
import {
  layOutLists,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  typeText,
} from '@/test/renderApp';

async function completeOnboarding(householdAnswers) {
  for (const answer of householdAnswers) await pressRole('checkbox', answer);
  await pressButton('Next');
  await pressRole('radio', /My safety/);
  await pressButton('Next');
  await pressButton('Next');
  await typeText('Your name', 'Aoi');
  await pressButton('Next');
  await pressButton('Build my bag');
  await pressButton("See today's item");
}

it('check 1: pets and pregnancy put pet food and the handbook in the top 5', async () => {
  await renderApp();
  await completeOnboarding(['Pets', "I'm pregnant"]);

  await openTab('Bag');

  const topTitles = screen
    .getAllByRole('checkbox')
    .slice(0, 5)
    .map(checkbox => checkbox.props.accessibilityLabel);
  expect(topTitles).toEqual(
    expect.arrayContaining(['Pet food', 'Maternal health handbook'])
  );
});

it('check 2: without pets, pet items are not applicable and not counted', async () => {
  await renderApp();
  await completeOnboarding(['Just me']);

  await openTab('Bag');
  await typeText('Search my bag', 'pet food');

  expect(screen.getByRole('button', { name: /Pet food/ })).toHaveTextContent(
    /Not applicable/
  );
  expect(screen.getByText('0 of 36 packed')).toBeOnTheScreen();
});

it("check 3: today's item extends a streak that ended yesterday", async () => {
  await renderApp({
    profile: createProfile(),
    streak: { current: 3, best: 3, lastCompletedDate: '2027-01-09' },
  });

  await pressButton('Got it');

  expect(screen.getByTestId('streak-count')).toHaveTextContent('4');
});

it("check 4: today's item restarts a streak that ended 3 days ago", async () => {
  await renderApp({
    profile: createProfile(),
    streak: { current: 3, best: 3, lastCompletedDate: '2027-01-07' },
  });

  await pressButton('Got it');

  expect(screen.getByTestId('streak-count')).toHaveTextContent('1');
});

it('check 5: the last item sets the review 3 months ahead', async () => {
  const profile = createProfile();
  await renderApp({
    profile,
    itemStates: createCheckedStates(profile, -1, '2027-01-09'),
  });

  await pressButton('Got it');
  await pressButton('Done');

  expect(screen.getByText('Next review: 10 Apr 2027')).toBeOnTheScreen();
});

describe('check 6', () => {
  const tables = {
    profile: createProfile({ household: ['alone'] }),
    itemStates: [
      { itemId: 'sanitary-pads', checked: true, expiry: '2027-01-09' },
    ],
  };

  it('flags an item that expired yesterday', async () => {
    await renderApp(tables);

    await openTab('Bag');
    await layOutLists();

    const row = screen.getByTestId('item-row-sanitary-pads');
    expect(within(row).getByText('Expired 9 Jan')).toBeOnTheScreen();
  });

  it('lists unchecked items only in the shopping list', async () => {
    await renderApp(tables);

    await openTab('Bag');
    await pressRole('radio', /Shopping list/);

    expect(
      screen.getByRole('checkbox', { name: /Panty liners/ })
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('checkbox', { name: /Sanitary pads/ })
    ).toBeNull();
  });
});
