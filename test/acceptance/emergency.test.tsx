import { screen } from '@testing-library/react-native';

import { createContacts } from '@/dev/scenarios/emergencyScenarios';
import { createProfile } from '@/dev/scenarios/sampleData';
import { getTableKey } from '@/store/persistence/storageKeys';
import { getBodies, openEmergency, pressHelp } from '@/test/openEmergency';
import { advanceTime, openTab, pressButton, renderApp } from '@/test/renderApp';

it('check 7: with location denied, Help opens the composer for both contacts', async () => {
  const services = await renderApp({
    profile: createProfile(),
    contacts: createContacts(2),
  });
  services.locationProvider.setResult('denied');
  await pressButton('Emergency');

  await pressHelp();

  expect(services.smsComposer.calls).toEqual([
    {
      recipients: ['09000000001', '09000000002'],
      body: 'Aoi: I need help.\n(location unavailable)\n10 Jan 10:00',
    },
  ]);
  expect(screen.getByText(/doesn't say where you are/)).toBeOnTheScreen();
});

describe('access', () => {
  it.each(['Bag', 'Articles', 'Records', 'More'])(
    'reaches Help in two taps from %s',
    async tabName => {
      const services = await renderApp({
        profile: createProfile(),
        contacts: createContacts(1),
      });
      await openTab(tabName);

      await pressButton('SOS, open Emergency');
      await pressHelp();

      expect(services.smsComposer.calls).toHaveLength(1);
    }
  );

  it('composes without a name or recipients before onboarding', async () => {
    const services = await openEmergency('fresh');
    await pressHelp();
    expect(screen.getByText('No family contacts yet')).toBeOnTheScreen();

    await pressButton('Choose who to text');

    expect(services.smsComposer.calls).toEqual([
      { recipients: [], body: expect.stringMatching(/^I need help/) },
    ]);
  });

  it('texts the contacts when the profile is unreadable', async () => {
    const services = await openEmergency('contacts', ({ storage }) =>
      storage.unreadableKeys.add(getTableKey('profile'))
    );

    await pressHelp();

    expect(services.smsComposer.calls[0]?.recipients).toHaveLength(3);
  });

  it('texts the contacts after another screen has failed', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const services = await openEmergency('contacts', ({ notifier }) => {
      notifier.subscribeToTaps = () => {
        throw new Error('Simulated screen failure');
      };
    });
    consoleError.mockRestore();

    await pressHelp();

    expect(services.logger.messages).toContain('Rendering a screen failed');
    expect(services.smsComposer.calls).toHaveLength(1);
  });

  it('composes after a retry when the contacts were unreadable', async () => {
    const services = await openEmergency('contacts-read-error');
    await pressHelp();
    expect(
      screen.getByText("Your contacts couldn't be read")
    ).toBeOnTheScreen();
    services.storage.unreadableKeys.clear();

    await pressButton('Read my contacts again');

    expect(services.smsComposer.calls[0]?.recipients).toHaveLength(3);
  });

  it('makes only the message wait for stored data', async () => {
    const services = await openEmergency('contacts', ({ storage }) => {
      const readyPromise = new Promise(resolve => setTimeout(resolve, 5000));
      storage.getItem = key =>
        readyPromise.then(() => storage.backend.getItem(key));
    });

    await pressButton(/^Call 119/);
    await pressHelp();
    expect(services.dialer.calls).toEqual(['tel:119']);
    expect(getBodies(services)).toEqual([]);

    await advanceTime(5000);
    expect(getBodies(services)).toEqual([expect.stringMatching(/^Aoi: /)]);
  });
});
