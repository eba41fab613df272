import { screen } from '@testing-library/react-native';

import { readStoredTable } from '@/test/createTestStore';
import { openEmergency } from '@/test/openEmergency';
import { pressButton, typeText } from '@/test/renderApp';

async function openContacts(scenario) {
  const services = await openEmergency(scenario);
  await pressButton('Family contacts');
  return services;
}

async function submitForm(name, phone) {
  await typeText('Name', name);
  await typeText('Phone number', phone);
  await pressButton('Save');
}

it('saves a first contact from Help, asks for location and then texts the contact', async () => {
  const { locationProvider, smsComposer } = await openEmergency(
    'permissions-undetermined'
  );
  await pressButton(/^Help$/);
  await pressButton('Add a contact');

  await submitForm('Mum', '０９０−１２３４−５６７８');
  expect(locationProvider.promptCount).toBe(1);
  await pressButton('Back');
  await pressButton(/^Help$/);

  expect(smsComposer.calls).toEqual([
    { recipients: ['09012345678'], body: expect.stringContaining('35.68124') },
  ]);
});

it.each([
  [' ', '09012345678', 'Enter a name.'],
  ['あ'.repeat(31), '09012345678', 'Keep it to 30 characters or fewer.'],
  ['Ken', '090-12', /at least 6 digits/],
  ['Ken', 'ken@example.com', /digits only/],
  ['Ken', '+81 90 0000 0001', 'Mum already has this number.'],
])('names the problem with "%s" and "%s"', async (name, phone, expected) => {
  const services = await openContacts('contacts');
  await pressButton('Add a contact');

  await submitForm(name, phone);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(readStoredTable(services, 'contacts')).toHaveLength(3);
});

it('renames a contact without treating its own number as a duplicate', async () => {
  await openContacts('contacts');
  await pressButton(/^Edit Mum/);

  await typeText('Name', 'Mother');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Edit Mother, 090-0000-0001' })
  ).toBeOnTheScreen();
});

it('asks before discarding typed text, and keeps it on Cancel', async () => {
  await openContacts('contacts');
  await pressButton('Add a contact');
  await typeText('Name', 'Ken');

  await pressButton('Cancel');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

  await pressButton('Cancel');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ken');
});

it('offers no eleventh contact until one is deleted', async () => {
  const services = await openContacts('contacts-full');
  expect(screen.getByText(/The list is full/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a contact' })).toBeNull();

  await pressButton('Delete Mum');
  await pressButton('Delete');

  expect(readStoredTable(services, 'contacts')).toHaveLength(9);
  expect(
    screen.getByRole('button', { name: 'Add a contact' })
  ).toBeOnTheScreen();
});

it('does not show unreadable contacts as an empty list', async () => {
  await openContacts('contacts-read-error');

  expect(screen.getByText(/can't open your contacts/)).toBeOnTheScreen();
});
