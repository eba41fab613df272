import { Platform } from 'react-native';

import { audioState, requestRecordingPermissionsAsync } from './mockExpoAudio';
import { files } from './mockFileSystem';
import { advanceTime, setUpAudioServices } from './setUpAudioServices';

let services;
beforeEach(() => {
  services = setUpAudioServices();
});

async function recordFor(durationMs, onProgress = jest.fn()) {
  const recording = services.voiceRecorder.record(10_000, onProgress);
  await advanceTime(durationMs);
  return { ...recording, recorder: audioState.recorders[0] };
}

it.each([true, false])('reports a permission of %s', async granted => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted });

  expect(await services.voiceRecorder.requestPermission()).toBe(granted);
});

it('prepares a mono .m4a take after setting the recording mode', async () => {
  const { recorder } = await recordFor(0);

  expect(recorder.modeAtPrepare.allowsRecording).toBe(true);
  expect(recorder.options).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    isMeteringEnabled: true,
  });
  expect(recorder.constructorOptions.outputFormat).toBe(
    Platform.OS === 'ios' ? 'aac ' : 'mpeg4'
  );
});

it('reports the elapsed time and the input level', async () => {
  const onProgress = jest.fn();

  await recordFor(1500, onProgress);

  expect(onProgress).toHaveBeenLastCalledWith({ elapsedMs: 1500, level: 0.75 });
});

it('stops at the limit and moves the take to the voice directory', async () => {
  const { result } = await recordFor(10_000);

  const { take } = await result;
  expect(take.durationMs).toBe(10_000);
  expect([...files.keys()]).toEqual([
    `/container-1/Documents/voices/${take.fileName}`,
  ]);
});

it('measures a take that is finished early', async () => {
  const { result, finish } = await recordFor(3000);

  finish();

  expect((await result).take.durationMs).toBe(3000);
});

it('restores the playback mode afterwards', async () => {
  const { result } = await recordFor(10_000);

  await result;
  await advanceTime();

  expect(audioState.mode.allowsRecording).toBe(false);
});

it('ends a playing clip first', async () => {
  void services.clipPlayer.play({ assetId: 7 });
  await advanceTime();

  await recordFor(0);

  expect(audioState.players).toEqual([]);
});

it.each([
  ['cancelled', 'cancel', ({ cancel }) => cancel()],
  ['interrupted', 'backgrounding', () => services.setAppState('background')],
  ['interrupted', 'a call', ({ recorder }) => (recorder.isRecording = false)],
  [
    'interrupted',
    'a media services reset',
    ({ recorder }) =>
      recorder.emit({ isFinished: true, mediaServicesDidReset: true }),
  ],
  [
    'failed',
    'an encoder error',
    ({ recorder }) => recorder.emit({ isFinished: true, hasError: true }),
  ],
])('resolves to %s and leaves no file after %s', async (status, _, end) => {
  const recording = await recordFor(2000);

  end(recording);
  await advanceTime(1000);

  expect(await recording.result).toEqual({ status });
  expect(files.size).toBe(0);
  expect(audioState.recorders).toEqual([]);
});

it('fails when a full disk left the file without audio', async () => {
  audioState.recordedByteCount = 28;

  const { result } = await recordFor(10_000);

  expect(await result).toEqual({ status: 'failed' });
  expect(files.size).toBe(0);
});

it('leaves no player, recorder, timer or file after 100 rounds', async () => {
  const { clipPlayer, voiceFileStore } = services;
  for (let round = 0; round < 100; round += 1) {
    void clipPlayer.play({ assetId: 7 });
    clipPlayer.playEffect(9);
    const recording = await recordFor(round * 110);
    if (round % 2 === 0) recording.cancel();
    else recording.finish();
    const { take } = await recording.result;
    if (!take) continue;
    void clipPlayer.play({ fileName: take.fileName });
    await advanceTime();
    clipPlayer.stop();
    await voiceFileStore.deleteFile(take.fileName);
  }

  expect(audioState).toMatchObject({ players: [], recorders: [] });
  expect(jest.getTimerCount()).toBe(0);
  expect(files.size).toBe(0);
  expect(services.logger.logError).not.toHaveBeenCalled();
});
