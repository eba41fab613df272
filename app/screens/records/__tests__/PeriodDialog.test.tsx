import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { createPeriods } from '@/dev/scenarios/recordScenarios';
import { ENTRY, getStoredPeriods, openRecords } from '@/test/openRecords';
import { advanceTime, pressButton } from '@/test/renderApp';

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
  expect(within(dialogModal).UNSAFE_getAllByType(Modal)).toContain(pickerModal);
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

it('asks before it discards a changed date', async () => {
  await openRecords([ENTRY]);
  await pressButton(/2–5 Jan/);
  await pressButton('Clear the last day');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
