import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createPeriods } from '@/dev/scenarios/recordScenarios';
import { getTableKey } from '@/store/persistence/storageKeys';
import { ENTRY, getStoredPeriods, openRecords } from '@/test/openRecords';
import { advanceTime, pressButton } from '@/test/renderApp';

describe('states', () => {
  it.each([
    ['one record', [ENTRY], /With two start dates/],
    [
      'no valid cycle',
      createPeriods('2027-01-02', [70]),
      /15 to 60 days apart/,
    ],
  ])('asks for another record with %s', async (_name, periods, reason) => {
    await openRecords(periods);

    expect(screen.getByText('Add another record.')).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('shows the average without a date once the forecast has passed', async () => {
    await openRecords(createPeriods('2026-06-29', [28]));

    expect(screen.getByTestId('average-cycle-length')).toHaveTextContent('28');
    expect(screen.getByText('No date')).toBeOnTheScreen();
    expect(screen.getByText(/expected days have passed/)).toBeOnTheScreen();
  });

  it('keeps the log, without a forecast, during pregnancy', async () => {
    await openRecords(createPeriods('2027-01-02', [28]), {
      household: ['pregnant'],
    });

    expect(screen.getByText('Paused during pregnancy')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /2–6 Jan/ })).toBeOnTheScreen();
    expect(screen.queryByText('next, roughly')).toBeNull();
  });

  it('turns tracking back on with the records intact', async () => {
    await openRecords(createPeriods('2027-01-02', [28]), {
      periodTracking: false,
    });

    await pressButton('Turn on records');

    expect(screen.getByText('27 Jan – 2 Feb')).toBeOnTheScreen();
  });

  it('retries an unreadable table', async () => {
    const services = createFakeServices();
    services.storage.unreadableKeys.add(getTableKey('periods'));
    await openRecords([ENTRY], {}, services);
    expect(screen.getByText("I can't open your records")).toBeOnTheScreen();

    services.storage.unreadableKeys.clear();
    fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);
    await advanceTime();

    expect(screen.getByRole('button', { name: /2–5 Jan/ })).toBeOnTheScreen();
  });

  it('renders only the first rows of ten years', async () => {
    await openRecords(createPeriods('2027-01-02', Array(130).fill(28)));

    expect(
      screen.getAllByRole('button', { name: /28 days/ }).length
    ).toBeLessThan(10);
  });
});

describe('one-tap entries', () => {
  it('leaves the new period open on a double tap', async () => {
    const services = await openRecords([ENTRY]);

    await pressButton('Started today');
    await pressButton('Ended today');

    expect(
      getStoredPeriods(services).filter(entry => !entry.endDate)
    ).toHaveLength(1);
  });

  it('records the first start from the empty state', async () => {
    const services = await openRecords([]);

    await pressButton('Started today');

    expect(screen.getByText('Day 1 of your period')).toBeOnTheScreen();
    expect(getStoredPeriods(services)).toEqual([
      { id: 1, startDate: '2027-01-10', endDate: null },
    ]);
  });

  it('undoes a start', async () => {
    await openRecords([]);

    await pressButton('Started today');
    await pressButton('Undo');

    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });

  it('ends an ongoing period, and then offers no start', async () => {
    await openRecords([{ id: 1, startDate: '2027-01-06' }]);

    await pressButton('Ended today');

    expect(screen.getByRole('button', { name: /6–10 Jan/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Started today' })).toBeNull();
  });

  it('undoes an end', async () => {
    await openRecords([{ id: 1, startDate: '2027-01-06' }]);

    await pressButton('Ended today');
    await pressButton('Undo');

    expect(screen.getByText('Day 5 of your period')).toBeOnTheScreen();
  });

  it('offers a start when the last record was left open a cycle ago', async () => {
    await openRecords([{ id: 1, startDate: '2026-12-13' }]);

    await pressButton('Started today');

    expect(screen.getByTestId('average-cycle-length')).toHaveTextContent('28');
  });
});
