import { screen } from '@testing-library/react-native';

import { openEmergency, setVisibility } from '@/test/openEmergency';
import {
  advanceTime,
  getTab,
  pressButton,
  pressRole,
  restartApp,
} from '@/test/renderApp';

const startLight = () => pressButton(/^Light/);
const startAlarm = () => pressButton(/^Alarm/);
const openSetup = () => pressButton(/without contacting anyone/);

/** Returns the screen and torch states of four consecutive 250 ms phases. */
async function samplePhases({ torch }) {
  const phases = { screen: [] as boolean[], torch: [] as boolean[] };
  for (let index = 0; index < 4; index += 1) {
    const surface = screen.getByTestId('light-surface', {
      includeHiddenElements: true,
    });
    phases.screen.push(surface.props.style[1].backgroundColor === '#FFFFFF');
    phases.torch.push(torch.isOn);
    await advanceTime(250);
  }
  return phases;
}

const FLASHING = [true, false, true, false];

describe('light', () => {
  it('mounts the camera once, and only when the light starts', async () => {
    const { torch } = await openEmergency();
    expect(torch.mountCount).toBe(0);

    await startLight();
    await advanceTime(2000);

    expect(torch.mountCount).toBe(1);
  });

  it('flashes the torch and the screen together at 2 Hz', async () => {
    const services = await openEmergency();

    await startLight();

    expect(await samplePhases(services)).toEqual({
      screen: FLASHING,
      torch: FLASHING,
    });
  });

  it('flashes the screen alone when the camera is denied', async () => {
    const services = await openEmergency('camera-denied');

    await startLight();

    expect((await samplePhases(services)).screen).toEqual(FLASHING);
    expect(services.torch.mountCount).toBe(0);
  });

  it('flashes the screen when the camera module throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const services = await openEmergency('contacts', ({ torch }) =>
      Object.assign(torch, {
        View: () => {
          throw new Error('Simulated camera module failure');
        },
      })
    );

    await startLight();
    consoleError.mockRestore();

    expect((await samplePhases(services)).screen).toEqual(FLASHING);
  });

  it('stays on in steady mode', async () => {
    const services = await openEmergency();
    await startLight();
    await advanceTime(250);

    await pressButton('Steady light');

    expect(await samplePhases(services)).toEqual({
      screen: Array(4).fill(true),
      torch: Array(4).fill(true),
    });
  });

  it('releases the camera in the background and resumes on foreground', async () => {
    const services = await openEmergency();
    await startLight();

    await setVisibility(services, 'background');
    expect(services.torch.isOn).toBe(false);

    await setVisibility(services, 'foreground');
    expect(services.torch.isOn).toBe(true);
  });

  it('leaves the torch off and no timer after Stop', async () => {
    const { keepAwake, torch } = await openEmergency();
    await advanceTime(2000);
    const timerCount = jest.getTimerCount();
    await startLight();

    await pressButton('Stop light');
    await advanceTime(2000);

    expect(torch.isOn).toBe(false);
    expect(keepAwake.activeTags.size).toBe(0);
    expect(jest.getTimerCount()).toBe(timerCount);
  });
});

describe('alarm', () => {
  it('runs with the light, each with its own Stop and keep-awake tag', async () => {
    const { alarm, keepAwake, torch } = await openEmergency();
    await startLight();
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

describe('calls', () => {
  it('shows the number when the device cannot dial', async () => {
    await openEmergency('dialer-error');

    await pressButton(/^Call 110/);

    expect(screen.getByText("If the call didn't start")).toBeOnTheScreen();
  });

  it('shows both key sequences and the practice days beside the 171 button', async () => {
    const { dialer } = await openEmergency();
    await pressButton(/^Disaster message dial/);

    await pressButton('Call 171');

    expect(dialer.calls).toEqual(['tel:171']);
    for (const text of [/1 to record/, /2 to play/, /1st and 15th/])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('dials a # helpline encoded, and shows how to dial it by hand', async () => {
    const { dialer } = await openEmergency();
    await pressButton(/^Helplines/);

    await pressButton(/^Call #8891/);

    expect(dialer.calls).toEqual(['tel:%238891']);
    expect(screen.getByText('#8891')).toBeOnTheScreen();
    expect(screen.getAllByText(/keypad/)).not.toHaveLength(0);
  });

  it('warns about the call history and exits to Home in one tap', async () => {
    await openEmergency();
    await pressButton(/^Helplines/);
    expect(screen.getByText(/call history/)).toBeOnTheScreen();

    await pressButton('Quick exit to Home');

    expect(getTab('Home')).toBeSelected();
    expect(
      screen.queryByText('Helplines', { includeHiddenElements: true })
    ).toBeNull();
  });
});

describe('after-shaking steps', () => {
  const openSteps = () => pressButton(/^After the shaking/);

  async function checkFirstStep() {
    const services = await openEmergency();
    await openSteps();
    await pressRole('checkbox', /Protect yourself first/);
    return services;
  }

  it('keeps the tsunami instruction outside the scrolling list', async () => {
    await checkFirstStep();

    const ancestorTypes: unknown[] = [];
    for (
      let node = screen.getByText(/high ground now/).parent;
      node;
      node = node.parent
    )
      ancestorTypes.push(node.type);

    expect(screen.getAllByRole('checkbox')).toHaveLength(10);
    expect(ancestorTypes).not.toContain('RCTScrollView');
  });

  it('keeps a tick across an app switch and navigation', async () => {
    const services = await checkFirstStep();

    await setVisibility(services, 'background');
    await setVisibility(services, 'foreground');
    await pressButton('Back');
    await openSteps();

    expect(screen.getByText('1 of 10 done')).toBeOnTheScreen();
  });

  it('resets on relaunch', async () => {
    await restartApp(await checkFirstStep());

    await pressButton('Emergency');
    await openSteps();

    expect(screen.getByText('0 of 10 done')).toBeOnTheScreen();
  });

  it('resets by a button, with Undo', async () => {
    await checkFirstStep();

    await pressButton('Clear the ticks');
    expect(screen.getByText('0 of 10 done')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(screen.getByText('1 of 10 done')).toBeOnTheScreen();
  });
});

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
