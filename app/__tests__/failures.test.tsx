import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { applyScenario } from '@/dev/scenarios/applyScenario';
import { createProfile } from '@/dev/scenarios/sampleData';
import { getTableKey } from '@/store/persistence/storageKeys';
import exportFixture from '@/test/fixtures/export-v1.json';
import { openEmergency, setVisibility } from '@/test/openEmergency';
import {
  getTab,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '@/test/renderApp';

async function renderScenario(scenario, unreadableTable = undefined) {
  const services = createFakeServices();
  applyScenario(scenario, services);
  if (unreadableTable)
    services.storage.unreadableKeys.add(getTableKey(unreadableTable));
  return renderApp({}, services);
}

describe('the storage notice', () => {
  it('reports an unreadable table until a retry reads it', async () => {
    const services = await renderScenario('usual', 'contacts');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be read/);
    services.storage.unreadableKeys.clear();

    await pressButton('Try again');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports corrupt data until it is dismissed', async () => {
    await renderScenario('corrupt-data');
    expect(screen.getByRole('alert')).toHaveTextContent(/was damaged/);

    await pressButton('OK');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a failed write while another table is unreadable', async () => {
    const services = await renderScenario('usual', 'contacts');
    services.storage.remainingWriteCount = 0;

    await pressButton('Got it');

    expect(screen.getByRole('alert')).toHaveTextContent(/aren't saved yet/);
  });
});

describe('a refused change', () => {
  async function saveExpiry() {
    await renderScenario('usual', 'streak');
    await openTab('Bag');
    await typeText('Search my bag', 'whistle');
    await pressButton(/^Whistle/);
    await pressButton('Add expiry');
    await typeText('Day (optional)', '20');
    await pressButton('Save');
  }

  it('shows a snackbar', async () => {
    await saveExpiry();

    expect(
      screen.getByText(/That change wasn't made/, { hidden: true })
    ).toBeOnTheScreen();
  });

  it('keeps the expiry dialog and its input', async () => {
    await saveExpiry();

    expect(screen.getByLabelText('Day (optional)')).toHaveDisplayValue('20');
  });
});

it('keeps Emergency open when a retry reads an earlier completion', async () => {
  const services = await openEmergency('complete', ({ storage }) =>
    storage.unreadableKeys.add(getTableKey('reviewCycle'))
  );
  services.storage.unreadableKeys.clear();

  await setVisibility(services, 'foreground');

  expect(screen.getByRole('heading', { name: 'Emergency' })).toBeOnTheScreen();
});

describe('restoring without a profile', () => {
  async function pickExportFile(services) {
    services.filePicker.setFileContent(JSON.stringify(exportFixture));
    await pressButton('Restore from an exported file');
  }

  it('warns that it replaces contacts saved before onboarding', async () => {
    const contacts = [{ id: 1, name: 'Mei', phone: '08000000009' }];

    await pickExportFile(await renderApp({ contacts }));

    expect(screen.getByText(/It replaces everything/)).toBeOnTheScreen();
  });

  it('warns that it replaces an unreadable profile', async () => {
    await pickExportFile(await renderScenario('profile-read-error'));

    expect(screen.getByText(/It replaces everything/)).toBeOnTheScreen();
  });

  it('opens Home in place of the unreadable profile', async () => {
    await pickExportFile(await renderScenario('profile-read-error'));

    await pressButton('Replace');

    expect(getTab('Home')).toBeSelected();
  });
});

describe('when Emergency fails to render', () => {
  // React reports the caught error through console.error.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it.each(['110', '119'])('dials %s from the fallback', async phone => {
    const services = await renderApp({ profile: createProfile() });
    Object.defineProperty(services, 'locationProvider', {
      get: () => {
        throw new Error('Simulated locationProvider failure');
      },
    });
    await pressButton('Emergency');
    expect(screen.getByText("This screen didn't open")).toBeOnTheScreen();

    await pressButton(new RegExp(phone));

    expect(services.dialer.calls).toEqual([`tel:${phone}`]);
  });
});
