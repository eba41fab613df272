import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { applyScenario } from '@/dev/scenarios/applyScenario';
import { readStoredTable } from '@/test/createTestStore';
import {
  advanceTime,
  pressButton,
  pressRole,
  renderApp,
  typeText,
} from '@/test/renderApp';

let services;

async function openVoices(scenario) {
  services = createFakeServices();
  applyScenario(scenario, services);
  await renderApp({}, services);
  await pressButton(/Rest with Yoru/);
  await pressButton('Family voices');
}

async function recordTake(durationMs = 2000) {
  await pressButton('Start recording');
  await advanceTime(durationMs);
  await pressButton('Finish now');
}

async function openRerecording(label) {
  await pressButton('Edit');
  await pressButton(`Record again: ${label}`);
}

const readVoices = () => readStoredTable(services, 'voices');
const listFileNames = () => Object.keys(services.voiceFileStore.getFiles());
const SAMPLE_FILE_NAMES = ['sample-1.m4a', 'sample-2.m4a', 'sample-3.m4a'];

it('check 8: a sixth clip is blocked with a message', async () => {
  await openVoices('usual,five-voices');

  await pressButton('Record');

  expect(screen.getByText('All 5 places are full')).toBeOnTheScreen();
  expect(screen.queryByText('Start recording')).toBeNull();
});

it('check 8: a recording stops by itself at 10 s', async () => {
  await openVoices('usual');
  await pressButton('Record the first voice');
  await pressButton('Start recording');

  await advanceTime(9900);
  expect(
    screen.getByRole('timer', { name: '1 second left' })
  ).toBeOnTheScreen();
  await advanceTime(100);
  expect(services.voiceRecorder.isRecording).toBe(false);
});

it('stores a kept take in its slot', async () => {
  await openVoices('usual');
  await pressButton('Record the first voice');
  await pressButton('Start recording');
  await advanceTime(10_000);

  await pressRole('radio', 'Grandma');
  await pressButton('Keep this voice');

  expect(
    screen.getByRole('button', { name: 'Play Grandma' })
  ).toBeOnTheScreen();
  expect(readVoices()).toMatchObject([
    { slot: 1, durationMs: 10_000, filePath: listFileNames()[0] },
  ]);
});

it('asks before it discards an edited label', async () => {
  await openVoices('usual,three-voices');
  await pressButton('Edit');
  await pressButton(/^Rename.*Dad/);
  await typeText('Whose voice is it?', 'Haru');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('playback', () => {
  it('plays a slot at once, and replays it with the large button', async () => {
    await openVoices('usual,three-voices');

    await pressRole('radio', 'Dad, penguin');
    await pressButton('Play Dad');
    await pressButton('Play Dad');

    expect(services.clipPlayer.calls).toEqual(
      Array(3).fill({ fileName: 'sample-2.m4a' })
    );
    expect(screen.getByText('Playing…')).toBeOnTheScreen();
  });

  it('offers to record a missing file again', async () => {
    await openVoices('usual,three-voices,voice-files-missing');
    await pressButton('Play Mum');
    expect(screen.getByText(/is missing from the phone/)).toBeOnTheScreen();

    await pressButton('Record again');
    await recordTake();
    await pressButton('Keep this voice');
    await pressButton('Play Mum');

    expect(services.clipPlayer.isPlaying).toBe(true);
  });

  it('says so when the alarm is on', async () => {
    await openVoices('usual,three-voices');
    await services.alarm.start();

    await pressButton('Play Mum');

    expect(screen.getByText(/The alarm is on/)).toBeOnTheScreen();
  });

  it('offers no recording until an unreadable table is read', async () => {
    await openVoices('usual,three-voices,voices-read-error');
    expect(screen.queryByText(/^Record/)).toBeNull();

    services.storage.unreadableKeys.clear();
    await pressButton('Back');
    await act(async () => services.appLifecycle.setVisibility('foreground'));
    await pressButton('Family voices');

    expect(screen.getByRole('button', { name: 'Play Mum' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('replaces a clip although every slot is in use', async () => {
    await openVoices('usual,five-voices');
    await openRerecording('Dad');

    await recordTake();
    await pressButton('Keep this voice');

    expect(readVoices()[1]).toMatchObject({ label: 'Dad', durationMs: 2000 });
    expect(listFileNames()).toHaveLength(5);
    expect(listFileNames()).not.toContain('sample-2.m4a');
  });

  it('renames a voice, counting the length by code point', async () => {
    await openVoices('usual,three-voices');
    await pressButton('Edit');
    await pressButton('Rename Mum');
    await typeText('Whose voice is it?', '𠮷'.repeat(21));
    await pressButton('Save');
    expect(screen.getByText(/20 characters or fewer/)).toBeOnTheScreen();

    await typeText('Whose voice is it?', ` ${'𠮷'.repeat(20)}　`);
    await pressButton('Save');

    expect(readVoices()[0].label).toBe('𠮷'.repeat(20));
  });

  it('deletes a voice and its file after confirmation', async () => {
    await openVoices('usual,three-voices');
    await pressButton('Edit');
    await pressButton('Delete Dad');
    expect(readVoices()).toHaveLength(3);

    await pressButton('Delete');

    expect(readVoices().map(voice => voice.slot)).toEqual([1, 3]);
    expect(listFileNames()).toEqual(['sample-1.m4a', 'sample-3.m4a']);
  });
});

describe('recording', () => {
  it('explains a refused microphone and links to Settings', async () => {
    await openVoices('usual,microphone-denied');
    await pressButton('Record the first voice');
    await pressButton('Start recording');

    await pressButton('Open Settings');

    expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
    expect(services.systemSettings.openCount).toBe(1);
  });

  it('keeps the old clip after an interruption', async () => {
    await openVoices('usual,three-voices');
    await openRerecording('Mum');
    await pressButton('Start recording');

    await act(async () => services.voiceRecorder.interrupt());

    expect(screen.getByText(/was interrupted/)).toBeOnTheScreen();
    expect(listFileNames()).toEqual(SAMPLE_FILE_NAMES);
  });

  it('keeps the old clip on a full disk', async () => {
    await openVoices('usual,three-voices,voice-disk-full');
    await openRerecording('Mum');

    await recordTake();

    expect(screen.getByText(/has free space/)).toBeOnTheScreen();
    expect(readVoices()[0].filePath).toBe('sample-1.m4a');
  });

  it('rejects the take of a double tap', async () => {
    await openVoices('usual');
    await pressButton('Record the first voice');

    await recordTake(200);

    expect(screen.getByText(/too short/)).toBeOnTheScreen();
    expect(listFileNames()).toEqual([]);
  });

  it('warns about a silent take', async () => {
    await openVoices('usual,microphone-silent');
    await pressButton('Record the first voice');

    await recordTake();

    expect(screen.getByText(/very quiet/)).toBeOnTheScreen();
  });

  it('rejects an empty label', async () => {
    await openVoices('usual');
    await pressButton('Record the first voice');
    await recordTake();

    await pressButton('Keep this voice');

    expect(screen.getByText(/Enter a name/)).toBeOnTheScreen();
  });

  it('stops and deletes a take on retry, and keeps the typed name', async () => {
    await openVoices('usual');
    await pressButton('Record the first voice');
    await recordTake();
    await typeText('Whose voice is it?', 'Haru');
    await pressButton('Listen');

    await pressButton('Record again');
    expect(services.clipPlayer.isPlaying).toBe(false);
    expect(listFileNames()).toEqual([]);

    await recordTake();
    expect(screen.getByDisplayValue('Haru')).toBeOnTheScreen();
  });
});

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
  await openVoices('usual,three-voices');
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
  expect(listFileNames().sort()).toEqual(
    readVoices()
      .map(voice => voice.filePath)
      .sort()
  );
});
