import { screen } from '@testing-library/react-native';

import { createPeriods } from '@/dev/scenarios/recordScenarios';
import { createProfile } from '@/dev/scenarios/sampleData';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '@/test/renderApp';

/** The expected start is 13 January, 3 days after today. */
const DUE_TABLES = {
  profile: createProfile(),
  periods: createPeriods('2026-12-16', [28, 28]),
  itemStates: [{ itemId: 'sanitary-pads', checked: true }],
};

const getSupplyNotifications = ({ notifier }) =>
  notifier.scheduledNotifications.filter(({ id }) => id.startsWith('supplies'));

describe('check 9: three starts 28 days apart', () => {
  it('show an average of 28, the window and the medical note', async () => {
    await renderApp(DUE_TABLES);

    await openTab('Records');

    expect(screen.getByTestId('average-cycle-length')).toHaveTextContent('28');
    expect(screen.getByText('10–16 Jan')).toBeOnTheScreen();
    expect(screen.getByText(/Not a medical prediction/)).toBeOnTheScreen();
  });

  it('show the banner 3 days before the expected start', async () => {
    await renderApp(DUE_TABLES);

    expect(screen.getByTestId('period-banner')).toHaveTextContent(
      /Enough pads in your bag\?/
    );
  });

  it('show no banner 4 days before the expected start', async () => {
    await renderApp({
      ...DUE_TABLES,
      periods: createPeriods('2026-12-17', [28, 28]),
    });

    expect(screen.queryByTestId('period-banner')).toBeNull();
  });

  it('schedule one neutral notification for the first day of the banner', async () => {
    const services = await renderApp(DUE_TABLES);

    expect(getSupplyNotifications(services)).toEqual([
      {
        id: 'supplies:2027-01-10',
        date: new Date('2027-01-10T20:00'),
        title: 'A note from Yoru',
        body: 'I have a quick question about your bag.',
      },
    ]);
  });
});

describe('the banner', () => {
  it('stays dismissed after Enough and a restart', async () => {
    const services = await renderApp(DUE_TABLES);

    await pressButton('Enough');
    await restartApp(services);

    expect(screen.queryByTestId('period-banner')).toBeNull();
  });

  it('cancels the notification once answered', async () => {
    const services = await renderApp(DUE_TABLES);

    await pressButton('Enough');
    await advanceTime(2000);

    expect(getSupplyNotifications(services)).toEqual([]);
  });

  it('puts pads on the shopping list after Need more', async () => {
    await renderApp(DUE_TABLES);

    await pressButton('Need more');
    await pressButton('View list');

    expect(screen.getByRole('radio', { name: /Shopping list/ })).toBeChecked();
    expect(
      screen.getByRole('checkbox', { name: /Sanitary pads/ })
    ).not.toBeChecked();
  });

  it.each([
    ['tracking is off', { profile: createProfile({ periodTracking: false }) }],
    [
      'the user is pregnant',
      { profile: createProfile({ household: ['pregnant'] }) },
    ],
    [
      'the forecast is months old',
      { periods: createPeriods('2026-06-29', [28]) },
    ],
  ])('and the notification are absent when %s', async (_name, tables) => {
    const services = await renderApp({ ...DUE_TABLES, ...tables });

    expect(screen.queryByTestId('period-banner')).toBeNull();
    expect(getSupplyNotifications(services)).toEqual([]);
  });
});
