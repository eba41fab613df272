import { screen } from '@testing-library/react-native';

import { openEmergency, setVisibility } from '@/test/openEmergency';
import { advanceTime, pressButton } from '@/test/renderApp';

const startLight = () => pressButton(/^Light/);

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
