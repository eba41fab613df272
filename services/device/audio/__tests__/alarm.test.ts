import { NativeModules } from 'react-native';

import { audioState } from './mockExpoAudio';
import { files } from './mockFileSystem';
import {
  advanceTime,
  setUpAudioServices,
  volumeManager,
} from './setUpAudioServices';

let services;
beforeEach(() => {
  services = setUpAudioServices();
});

async function startAlarm() {
  const result = services.alarm.start();
  await advanceTime(600);
  return result;
}

it('loops through the silent switch and behind the lock screen', async () => {
  await startAlarm();
  services.setAppState('background');

  const [player] = audioState.players;
  expect(player).toMatchObject({ playing: true, loop: true });
  expect(player.modeAtPlay).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
  });
  expect(player.setActiveForLockScreen.mock.lastCall[0]).toBe(true);
});

it('raises the media volume', async () => {
  expect(await startAlarm()).toEqual({ isVolumeRaised: true });
  expect(services.system.volume).toBe(1);
});

it('reports a volume that is already full as raised', async () => {
  services.system.volume = 1;

  expect(await startAlarm()).toEqual({ isVolumeRaised: true });
});

it('restores the volume and frees every resource on stop', async () => {
  await startAlarm();

  await services.alarm.stop();

  expect(services.system.volume).toBe(0.25);
  expect(audioState.players).toEqual([]);
  expect(services.system.listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

it('keeps one player and the original volume after a second start', async () => {
  await startAlarm();
  await startAlarm();
  expect(audioState.players).toHaveLength(1);

  await services.alarm.stop();

  expect(services.system.volume).toBe(0.25);
});

it.each([0, 1, 2, 3, 4, 5, 6])(
  'leaves no player or raised volume when stopped %i microtasks into start',
  async microtaskCount => {
    void services.alarm.start();
    for (let index = 0; index < microtaskCount; index += 1) await null;

    await services.alarm.stop();
    await advanceTime(600);

    expect(audioState.players).toEqual([]);
    expect(services.system.volume).toBe(0.25);
  }
);

it.each([
  ['is not linked', () => (NativeModules.VolumeManager = undefined)],
  ['rejects', () => volumeManager.getVolume.mockRejectedValue(new Error())],
  ['has no effect', () => (services.system.isVolumeFixed = true)],
])('still plays when the volume module %s', async (_, breakModule) => {
  breakModule();

  expect(await startAlarm()).toEqual({ isVolumeRaised: false });
  expect(audioState.players[0].playing).toBe(true);
});

it('resumes once an interruption is over', async () => {
  await startAlarm();
  const [player] = audioState.players;
  player.pause();
  audioState.isPlayFailing = true;
  await advanceTime(3000);
  expect(player.playing).toBe(false);

  audioState.isPlayFailing = false;
  await advanceTime(1000);

  expect(player.playing).toBe(true);
});

it('rejects when playback cannot start, and can start later', async () => {
  audioState.isPlayFailing = true;
  await expect(services.alarm.start()).rejects.toThrow('Session activation');
  expect(audioState.players).toEqual([]);

  audioState.isPlayFailing = false;

  expect(await startAlarm()).toEqual({ isVolumeRaised: true });
});

it('ends a playing clip', async () => {
  const result = services.clipPlayer.play({ assetId: 7 });
  await advanceTime();

  await startAlarm();

  expect(await result).toBe('ended');
  expect(audioState.players).toMatchObject([{ loop: true }]);
});

it('interrupts a recording and keeps the alarm mode', async () => {
  const { result } = services.voiceRecorder.record(10_000, jest.fn());
  await advanceTime(1000);

  await startAlarm();

  expect(await result).toEqual({ status: 'interrupted' });
  expect(files.size).toBe(0);
  expect(audioState.mode.shouldPlayInBackground).toBe(true);
});

it('blocks clips and recordings, and survives clipPlayer.stop', async () => {
  await startAlarm();

  const clipResult = await services.clipPlayer.play({ assetId: 7 });
  const recording = services.voiceRecorder.record(10_000, jest.fn());
  services.clipPlayer.stop();

  expect(clipResult).toBe('blocked');
  expect(await recording.result).toEqual({ status: 'blocked' });
  expect(audioState.players).toMatchObject([{ playing: true, loop: true }]);
});
