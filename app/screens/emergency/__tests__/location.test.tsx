import { act, screen } from '@testing-library/react-native';

import { SAMPLE_POSITION } from '@/dev/fakes/emergency/FakeLocationProvider';
import {
  getBodies,
  openEmergency,
  pressHelp,
  pressSafe,
  setVisibility,
} from '@/test/openEmergency';
import { advanceTime, pressButton } from '@/test/renderApp';

async function setLocation({ locationProvider }, result) {
  act(() => locationProvider.setResult(result));
  await advanceTime();
}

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
