import { act, screen } from '@testing-library/react-native';

import {
  listFileNames,
  openRerecording,
  openVoices,
  readVoices,
  recordTake,
} from '@/test/openVoices';
import {
  advanceTime,
  pressButton,
  pressRole,
  typeText,
} from '@/test/renderApp';

const SAMPLE_FILE_NAMES = ['sample-1.m4a', 'sample-2.m4a', 'sample-3.m4a'];

describe('recording', () => {
  it('names each empty slot by its picture', async () => {
    await openVoices('usual,three-voices');

    for (const name of ['Record, tortoise', 'Record, elephant'])
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('records into the empty slot that was pressed', async () => {
    const services = await openVoices('usual,three-voices');
    await pressButton('Record, elephant');
    await recordTake();

    await pressRole('radio', 'Grandpa');
    await pressButton('Keep this voice');

    expect(readVoices(services).map(voice => voice.slot)).toEqual([1, 2, 3, 5]);
  });

  it('stores a kept take in its slot', async () => {
    const services = await openVoices('usual');
    await pressButton('Record the first voice');
    await pressButton('Start recording');
    await advanceTime(10_000);

    await pressRole('radio', 'Grandma');
    await pressButton('Keep this voice');

    expect(
      screen.getByRole('button', { name: 'Play Grandma' })
    ).toBeOnTheScreen();
    expect(readVoices(services)).toMatchObject([
      { slot: 1, durationMs: 10_000, filePath: listFileNames(services)[0] },
    ]);
  });

  it('explains a refused microphone and links to Settings', async () => {
    const services = await openVoices('usual,microphone-denied');
    await pressButton('Record the first voice');
    await pressButton('Start recording');

    await pressButton('Open Settings');

    expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
    expect(services.systemSettings.openCount).toBe(1);
  });

  it('keeps the old clip after an interruption', async () => {
    const services = await openVoices('usual,three-voices');
    await openRerecording('Mum');
    await pressButton('Start recording');

    await act(async () => services.voiceRecorder.interrupt());

    expect(screen.getByText(/was interrupted/)).toBeOnTheScreen();
    expect(listFileNames(services)).toEqual(SAMPLE_FILE_NAMES);
  });

  it('keeps the old clip on a full disk', async () => {
    const services = await openVoices('usual,three-voices,voice-disk-full');
    await openRerecording('Mum');

    await recordTake();

    expect(screen.getByText(/has free space/)).toBeOnTheScreen();
    expect(readVoices(services)[0].filePath).toBe('sample-1.m4a');
  });

  it('rejects the take of a double tap', async () => {
    const services = await openVoices('usual');
    await pressButton('Record the first voice');

    await recordTake(200);

    expect(screen.getByText(/too short/)).toBeOnTheScreen();
    expect(listFileNames(services)).toEqual([]);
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
    const services = await openVoices('usual');
    await pressButton('Record the first voice');
    await recordTake();
    await typeText('Whose voice is it?', 'Haru');
    await pressButton('Listen');

    await pressButton('Record again');
    expect(services.clipPlayer.isPlaying).toBe(false);
    expect(listFileNames(services)).toEqual([]);

    await recordTake();
    expect(screen.getByDisplayValue('Haru')).toBeOnTheScreen();
  });
});
