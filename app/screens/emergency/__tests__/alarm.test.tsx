import { screen } from '@testing-library/react-native';

import { openEmergency, setVisibility } from '@/test/openEmergency';
import { pressButton } from '@/test/renderApp';

const startAlarm = () => pressButton(/^Alarm/);

describe('alarm', () => {
  it('runs with the light, each with its own Stop and keep-awake tag', async () => {
    const { alarm, keepAwake, torch } = await openEmergency();
    await pressButton(/^Light/);
    await pressButton('Sound alarm');
    expect([...keepAwake.activeTags]).toEqual(['light', 'alarm']);
    expect([torch.isOn, alarm.isPlaying]).toEqual([true, true]);

    await pressButton('Stop light');
    expect([torch.isOn, alarm.isPlaying]).toEqual([false, true]);

    await pressButton('Stop alarm');
    expect([keepAwake.activeTags.size, alarm.isPlaying]).toEqual([0, false]);
  });

  it('keeps sounding after a double tap and with the screen locked', async () => {
    const services = await openEmergency();

    await startAlarm();
    await startAlarm();
    await setVisibility(services, 'background');

    expect(services.alarm.isPlaying).toBe(true);
  });

  it.each([/^Back/, /^Helplines/, /^Call 110/, /^Help$/])(
    'stops when %s hides its Stop button',
    async buttonName => {
      const { alarm } = await openEmergency();
      await startAlarm();

      await pressButton(buttonName);

      expect(alarm.isPlaying).toBe(false);
    }
  );

  it('plays and asks for more volume when it cannot raise it', async () => {
    const { alarm } = await openEmergency('alarm-volume-fixed');

    await startAlarm();

    expect(alarm.isPlaying).toBe(true);
    expect(screen.getByText(/Turn the volume up/)).toBeOnTheScreen();
  });

  it('reports a failure to start', async () => {
    const { alarm } = await openEmergency();
    alarm.isStartFailing = true;

    await startAlarm();

    expect(screen.getByText(/The alarm didn't start/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Stop alarm' })).toBeNull();
  });
});
