import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { applyScenario } from '@/dev/scenarios/applyScenario';
import { createProfile } from '@/dev/scenarios/sampleData';
import { getTableKey } from '@/store/persistence/storageKeys';
import { readStoredTable } from '@/test/createTestStore';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '@/test/renderApp';

async function searchBag(query) {
  const services = await renderApp({ profile: createProfile() });
  await openTab('Bag');
  await typeText('Search my bag', query);
  return services;
}

async function openItemDialog(buttonName) {
  await searchBag('whistle');
  await pressButton(/^Whistle/);
  await pressButton(buttonName);
}

async function openCustomItemDialog() {
  const services = await searchBag('Teddy');
  await pressButton('Add it as my own item');
  return services;
}

async function pressHardwareBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceTime();
}

describe.each([
  ['Note', () => openItemDialog('Add note')],
  ['Day (optional)', () => openItemDialog('Add expiry')],
  ['Quantity (optional)', openCustomItemDialog],
])('Android Back in the dialog with field "%s"', (label, openDialog) => {
  it('closes an unchanged form', async () => {
    await openDialog();

    await pressHardwareBack();

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  it('keeps the input when the discard is cancelled', async () => {
    await openDialog();
    await typeText(label, '12');

    await pressHardwareBack();
    await pressButton('Cancel');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('12');
  });
});

it('adds one custom item on a double tap of Save', async () => {
  const services = await openCustomItemDialog();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(readStoredTable(services, 'customItems')).toHaveLength(1);
});

it('names the limit when a re-read finds the custom items full', async () => {
  const services = createFakeServices();
  applyScenario('many-items', services);
  services.storage.unreadableKeys.add(getTableKey('customItems'));
  await renderApp({}, services);
  await openTab('Bag');
  await typeText('Search my bag', 'Teddy');
  await pressButton('Add it as my own item');
  services.storage.unreadableKeys.clear();

  await pressButton('Save');

  expect(screen.getByText(/up to 100 items/)).toBeOnTheScreen();
});
