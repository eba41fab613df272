import { act, screen } from '@testing-library/react-native';

import { SAMPLE_POSITION } from '@/dev/fakes/emergency/FakeLocationProvider';
import { createContacts } from '@/dev/scenarios/emergencyScenarios';
import { createProfile } from '@/dev/scenarios/sampleData';
import { getTableKey } from '@/store/persistence/storageKeys';
import { openEmergency, setVisibility } from '@/test/openEmergency';
import { advanceTime, openTab, pressButton, renderApp } from '@/test/renderApp';

const pressHelp = () => pressButton(/^Help$/);
const pressSafe = () => pressButton(/^I'm safe/);
const getBodies = ({ smsComposer }) => smsComposer.calls.map(call => call.body);

async function setLocation({ locationProvider }, result) {
  act(() => locationProvider.setResult(result));
  await advanceTime();
}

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

describe('location', () => {
  it('shows a recent fix and uses it at once', async () => {
    const services = await openEmergency();

    await pressSafe();

    expect(screen.getByText('35.68124')).toBeOnTheScreen();
    expect(getBodies(services)[0]).toMatch(
      /^Aoi: I'm safe.\nLocation: 35.68124,139.76712 /
    );
  });

  it('watches only while Emergency is focused', async () => {
    const { locationProvider } = await openEmergency();
    expect(locationProvider.listeners.size).toBe(1);

    await pressButton(/^Helplines/);

    expect(locationProvider.listeners.size).toBe(0);
  });

  it('counts down and opens the composer by 10 s', async () => {
    const services = await openEmergency('location-pending');
    await pressHelp();

    await advanceTime(7000);
    expect(screen.getByLabelText('3 seconds left')).toBeOnTheScreen();
    expect(getBodies(services)).toEqual([]);

    await advanceTime(3000);
    expect(getBodies(services)).toEqual([
      expect.stringContaining('location unavailable'),
    ]);
  });

  it('adds the last known fix after the timeout', async () => {
    const services = await openEmergency('location-stale');

    await pressHelp();
    await advanceTime(10_000);

    expect(getBodies(services)[0]).toContain(
      '(location unavailable)\nLast known at 09:45'
    );
  });

  it('ends the countdown when a fix arrives', async () => {
    const services = await openEmergency('location-pending');
    await pressHelp();

    await setLocation(services, SAMPLE_POSITION);

    expect(getBodies(services)).toEqual([expect.stringContaining('35.68124')]);
  });

  it('ends the countdown when the watch fails', async () => {
    const services = await openEmergency('location-pending');
    await pressHelp();

    await setLocation(services, 'error');

    expect(getBodies(services)).toEqual([
      expect.stringContaining('location unavailable'),
    ]);
  });

  it('opens no second composer for a fix after "Send now"', async () => {
    const services = await openEmergency('location-pending');
    await pressHelp();

    await pressButton('Send now without location');
    await advanceTime(2000);
    await setLocation(services, SAMPLE_POSITION);
    await advanceTime(10_000);

    expect(getBodies(services)).toEqual([
      expect.stringContaining('location unavailable'),
    ]);
  });

  it.each([/^Close/, /^Back/, /^Call 110/])(
    'opens no composer after %s during the countdown',
    async buttonName => {
      const services = await openEmergency('location-pending');
      await pressHelp();

      await pressButton(buttonName);
      await advanceTime(11_000);

      expect(getBodies(services)).toEqual([]);
    }
  );

  it('starts the timeout after the permission prompt', async () => {
    const services = await openEmergency(
      'location-pending',
      ({ locationProvider }) => {
        locationProvider.permission = 'undetermined';
        locationProvider.requestPermission = () =>
          new Promise(resolve => setTimeout(resolve, 20_000, 'granted'));
      }
    );

    await pressHelp();
    await advanceTime(20_000);

    expect(screen.getByLabelText('10 seconds left')).toBeOnTheScreen();
    expect(getBodies(services)).toEqual([]);
  });

  it('locates on return from the system settings', async () => {
    const services = await openEmergency('location-disabled');
    await pressButton('Open Settings');
    expect(services.locationProvider.settingsOpenCount).toBe(1);

    services.locationProvider.permission = 'granted';
    await setVisibility(services, 'foreground');

    expect(screen.getByText('35.68124')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  it('opens once for a double tap', async () => {
    const services = await openEmergency();

    await pressHelp();
    await pressHelp();

    expect(getBodies(services)).toHaveLength(1);
  });

  it('uses the status that was tapped last during the countdown', async () => {
    const services = await openEmergency('location-pending');

    await pressSafe();
    await advanceTime(5000);
    await pressHelp();
    await advanceTime(5000);

    expect(getBodies(services)).toEqual([
      expect.stringContaining('I need help'),
    ]);
  });

  it('opens again on foreground after one that never closed', async () => {
    const services = await openEmergency();
    services.smsComposer.openDurationMs = 3_600_000;
    await pressHelp();

    await setVisibility(services, 'foreground');
    await pressHelp();

    expect(getBodies(services)).toHaveLength(2);
  });

  it('offers one button per contact and never says "sent"', async () => {
    const services = await openEmergency();
    await pressHelp();
    await advanceTime(1000);

    await pressButton(/^Text Haruto/);

    expect(services.smsComposer.calls[1]).toEqual({
      recipients: ['09000000002'],
      body: getBodies(services)[0],
    });
    expect(screen.queryByText(/\bsent\b/i)).toBeNull();
  });

  it('shows and shares the text without SMS capability', async () => {
    const { textSharer } = await openEmergency('sms-unavailable');
    await pressHelp();

    await pressButton('Share another way');

    expect(screen.getByText("This device can't send texts")).toBeOnTheScreen();
    expect(screen.getByText(/^Aoi: I need help/)).toBeOnTheScreen();
    expect(textSharer.calls).toEqual([
      expect.stringMatching(/^Aoi: I need help/),
    ]);
  });

  it('can be retried after a failure', async () => {
    const { smsComposer } = await openEmergency('sms-error');
    await pressHelp();
    smsComposer.isFailing = false;

    await pressButton('Try again');

    expect(smsComposer.calls[0]?.recipients).toHaveLength(3);
  });

  it("writes in the app's language", async () => {
    const services = await renderApp({
      profile: createProfile(),
      contacts: createContacts(1),
      settings: { language: 'ja' },
    });
    await pressButton('緊急のとき');

    await pressButton(/^助けて/);

    expect(getBodies(services)[0]).toMatch(/^Aoi: 助けてください。/);
  });
});
