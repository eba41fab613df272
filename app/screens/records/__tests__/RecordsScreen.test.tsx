import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { createPeriods } from '@/dev/scenarios/recordScenarios';
import { createProfile } from '@/dev/scenarios/sampleData';
import { getTableKey } from '@/store/persistence/storageKeys';
import { readStoredTable } from '@/test/createTestStore';
import { advanceTime, openTab, pressButton, renderApp } from '@/test/renderApp';

const ENTRY = { id: 1, startDate: '2027-01-02', endDate: '2027-01-05' };

async function openRecords(periods, profileFields = {}, services = undefined) {
  const result = await renderApp(
    { profile: createProfile(profileFields), periods },
    services
  );
  await openTab('Records');
  return result;
}

/** Selects `day` of January 2027 for the form field named `fieldName`. */
async function selectDay(fieldName, day) {
  await pressButton(fieldName);
  // The calendar renders its days only after a layout event.
  const [sizer] = screen
    .UNSAFE_getByType(Calendar.type)
    .findAll(node => node.props.onLayout);
  fireEvent(sizer, 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  fireEvent.press(
    screen.getByTestId(`react-native-paper-dates-day-2027-0-${day}`)
  );
  await advanceTime();
}

const getStoredPeriods = services => readStoredTable(services, 'periods');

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

it('asks before it discards a changed date', async () => {
  await openRecords([ENTRY]);
  await pressButton(/2–5 Jan/);
  await pressButton('Clear the last day');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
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

describe('form', () => {
  it('adds a record with the selected dates', async () => {
    await openRecords([]);

    await pressButton('Add an earlier period');
    await selectDay(/^First day/, 3);
    await selectDay(/^Last day/, 7);
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /3–7 Jan/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it("presents the picker from inside the dialog's Modal, as iOS requires", async () => {
    await openRecords([ENTRY]);

    await pressButton('Add record');
    await pressButton(/^First day/);

    const [dialogModal, pickerModal] = screen.UNSAFE_getAllByType(Modal);
    expect(within(dialogModal).UNSAFE_getAllByType(Modal)).toContain(
      pickerModal
    );
  });

  it.each([
    [11, 12, "The first day can't be in the future."],
    [8, 12, /The last day can't be in the future/],
    [8, 7, "The last day can't be before the first day."],
    [2, 3, 'You already have a record that starts on 2 Jan.'],
    [4, 7, 'These days overlap another record (2–5 Jan).'],
  ])(
    'rejects %i to %i January and keeps both dates',
    async (startDay, endDay, message) => {
      const services = await openRecords([ENTRY]);

      await pressButton('Add record');
      await selectDay(/^First day/, startDay);
      await selectDay(/^Last day/, endDay);
      await pressButton('Save');

      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(screen.getByText(`${startDay} Jan 2027`)).toBeOnTheScreen();
      expect(screen.getByText(`${endDay} Jan 2027`)).toBeOnTheScreen();
      expect(getStoredPeriods(services)).toEqual([ENTRY]);
    }
  );

  it('clears the end date of an edited record', async () => {
    const services = await openRecords([ENTRY]);

    await pressButton(/2–5 Jan/);
    await pressButton('Clear the last day');
    await pressButton('Save');

    expect(getStoredPeriods(services)).toEqual([{ ...ENTRY, endDate: null }]);
  });

  it('deletes a record, and restores it on Undo', async () => {
    const services = await openRecords([ENTRY]);

    await pressButton(/2–5 Jan/);
    await pressButton('Delete this record');
    expect(getStoredPeriods(services)).toEqual([]);
    await pressButton('Undo');

    expect(getStoredPeriods(services)).toEqual([ENTRY]);
  });

  it('fills in a missed record from its row', async () => {
    await openRecords(createPeriods('2027-01-02', [28, 28, 56, 28]));
    expect(screen.getByTestId('average-cycle-length')).toHaveTextContent('35');

    await pressButton('Missed a record?');
    await pressButton('Save');

    expect(screen.getByTestId('average-cycle-length')).toHaveTextContent('28');
  });
});
