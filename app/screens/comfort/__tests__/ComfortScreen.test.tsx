import { act, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { BREATH_DURATIONS_MS } from '@/content/comfort/createClips';
import { createProfile } from '@/dev/scenarios/sampleData';
import {
  advanceTime,
  pressButton,
  pressRole,
  renderApp,
} from '@/test/renderApp';

async function openComfort() {
  const services = await renderApp({ profile: createProfile() });
  await pressButton(/Rest with Yoru/);
  return services;
}

async function strokeMascot(positions = [20, 60]) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('stroke'), [
      { state: State.BEGAN },
      ...positions.map(x => ({ state: State.ACTIVE, x, translationX: x })),
      { state: State.END },
    ])
  );
}

function expectCaption(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

it('purrs, gives a haptic and plays a clip on a stroke', async () => {
  const { clipPlayer, haptics } = await openComfort();

  await strokeMascot();

  expect(clipPlayer).toMatchObject({ isPlaying: true, isEffectPlaying: true });
  expect(haptics.playCount).toBe(1);
  expectCaption('Take a slow breath in.');
});

it('neither restarts nor stacks clips under continued stroking', async () => {
  const { clipPlayer, haptics } = await openComfort();
  await strokeMascot([0, 200, 0, 200]);
  await advanceTime(4000);

  await strokeMascot();

  expect(haptics.playCount).toBeGreaterThan(2);
  expect(clipPlayer.calls).toHaveLength(1);
  expectCaption('And gently let it go.');
});

it('grows the disc on the breath in and shrinks it on the breath out', async () => {
  await openComfort();
  // The native driver does not update styles under Jest, so the test reads the animation's target.
  const timing = jest.spyOn(Animated, 'timing');

  await pressButton('Stroke Yoru');
  expect(timing).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ toValue: 1, duration: BREATH_DURATIONS_MS.in })
  );
  timing.mockClear();
  await advanceTime(BREATH_DURATIONS_MS.in);

  expect(timing).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ toValue: 0, duration: BREATH_DURATIONS_MS.out })
  );
  timing.mockRestore();
});

it('counts in time with the song, then plays the next clip', async () => {
  await openComfort();
  await pressRole('radio', 'Count');
  await pressButton('Stroke Yoru');

  await advanceTime(2199);
  expectCaption('One');
  await advanceTime(1);
  expectCaption('Two');
  for (let cueIndex = 2; cueIndex < 10; cueIndex += 1) await advanceTime(1800);
  expectCaption('Ten');
  await advanceTime(3400);
  expectCaption("Let's count to ten");

  await pressButton('Stroke Yoru');
  expectCaption('Ten');
});

it('runs the captions without audio', async () => {
  const { clipPlayer } = await openComfort();
  clipPlayer.isFailing = true;

  await pressButton('Stroke Yoru');
  await advanceTime(4000);

  expectCaption('And gently let it go.');
  expect(screen.getByText('No sound just now.')).toBeOnTheScreen();
});

it('ends the captions when the audio is interrupted', async () => {
  const { clipPlayer } = await openComfort();
  await pressButton('Stroke Yoru');

  await act(async () => clipPlayer.interrupt());

  expectCaption("Let's breathe together");
});

it('plays in the language of the user', async () => {
  await renderApp({ profile: createProfile(), settings: { language: 'ja' } });
  await pressButton(/ヨルとひとやすみ/);

  await pressButton('ヨルをなでる');

  expectCaption('いきを、すって。');
});

it.each([
  ['button', 'Stop'],
  ['button', 'Close'],
  ['button', 'Family voices'],
  ['radio', 'Hum'],
])('stops all sound on the %s "%s"', async (role, name) => {
  const { clipPlayer } = await openComfort();
  await pressButton('Stroke Yoru');

  await pressRole(role, name);

  expect(clipPlayer).toMatchObject({
    isPlaying: false,
    isEffectPlaying: false,
  });
});
