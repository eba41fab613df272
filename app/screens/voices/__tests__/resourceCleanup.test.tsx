import { act } from '@testing-library/react-native';

import {
  listFileNames,
  openRerecording,
  openVoices,
  readVoices,
  recordTake,
} from '@/test/openVoices';
import { advanceTime, pressButton } from '@/test/renderApp';

/** getTimerCount includes pending microtasks, so they are flushed first. */
function countTimers() {
  act(() => jest.runAllTicks());
  return jest.getTimerCount();
}

// The recorder adapter's test runs 100 rounds against the native modules' mocks.
it('leaves no player, timer or orphaned file after repeated rounds', async () => {
  const leaveRecorder = [
    async function keepTake() {
      await recordTake(800);
      await pressButton('Keep this voice');
    },
    async function discardTake() {
      await recordTake(800);
      await pressButton('Listen');
      await pressButton('Back');
      await pressButton('Discard');
    },
    async function abandonRecording() {
      await pressButton('Start recording');
      await pressButton('Back');
    },
  ];
  const services = await openVoices('usual,three-voices');
  await advanceTime(5000);
  const idleTimerCount = countTimers();

  for (let round = 0; round < 9; round += 1) {
    await pressButton('Play Mum');
    await openRerecording('Mum');
    await leaveRecorder[round % leaveRecorder.length]();
    await pressButton('Done');
    await pressButton('Play Mum');
    await pressButton('Back');
    expect(services.clipPlayer.isPlaying).toBe(false);
    expect(services.voiceRecorder.isRecording).toBe(false);
    await pressButton('Family voices');
  }
  await advanceTime(10_000);

  expect(countTimers()).toBe(idleTimerCount);
  expect(listFileNames(services).sort()).toEqual(
    readVoices(services)
      .map(voice => voice.filePath)
      .sort()
  );
});
