import { screen } from '@testing-library/react-native';

import { openEmergency, setVisibility } from '@/test/openEmergency';
import { pressButton } from '@/test/renderApp';

const openSetup = () => pressButton(/without contacting anyone/);

describe('set-up check', () => {
  it('grants each permission in one tap', async () => {
    await openEmergency('permissions-undetermined');
    await openSetup();
    expect(screen.getByText('0 of 3 ready')).toBeOnTheScreen();

    await pressButton('Allow location');
    await pressButton('Allow camera');

    expect(screen.getByText('2 of 3 ready')).toBeOnTheScreen();
  });

  it('opens Settings for a denied permission and reads it again on return', async () => {
    const services = await openEmergency('camera-denied');
    await openSetup();

    await pressButton('Open Settings');
    services.torch.permission = 'granted';
    await setVisibility(services, 'foreground');

    expect(services.systemSettings.openCount).toBe(1);
    expect(screen.getByText('3 of 3 ready')).toBeOnTheScreen();
  });

  it('sounds the alarm only after the warning, and contacts nobody', async () => {
    const { alarm, dialer, smsComposer } = await openEmergency();
    await openSetup();

    await pressButton(/^Try the alarm/);
    expect(alarm.isPlaying).toBe(false);
    await pressButton('Sound it');

    expect(alarm.isPlaying).toBe(true);
    expect([...dialer.calls, ...smsComposer.calls]).toEqual([]);
  });

  it('tries the light without a way around the alarm warning', async () => {
    const { torch } = await openEmergency();
    await openSetup();

    await pressButton(/^Try the light/);

    expect(torch.isOn).toBe(true);
    expect(screen.queryByRole('button', { name: 'Sound alarm' })).toBeNull();
  });
});
