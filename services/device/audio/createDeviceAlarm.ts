import type { AudioPlayer } from 'expo-audio';

import alarmAsset from '@/assets/audio/alarm.wav';

import type { Alarm } from '../../Alarm';
import type { Logger } from '../../Logger';
import type { AudioLease, AudioSession } from './createAudioSession';
import { createMediaVolume } from './createMediaVolume';
import type { MediaVolume } from './createMediaVolume';
import { createPlayer, disposePlayer } from './players';

const RESUME_INTERVAL_MS = 1000;
const LOCK_SCREEN_METADATA = { title: 'Sonaneko' };

/** The resources of one start() call. */
interface AlarmRun {
  volume: MediaVolume;
  lease: AudioLease | null;
  player?: AudioPlayer;
  resumeTimer?: ReturnType<typeof setInterval>;
}

export function createDeviceAlarm(
  session: AudioSession,
  logger: Logger
): Alarm {
  let currentRun: AlarmRun | null = null;
  let startResult: ReturnType<Alarm['start']>;

  /** A call, a loss of audio focus or a route change can pause it for good. */
  function resumePlayer(player: AudioPlayer): void {
    try {
      if (!player.playing) player.play();
    } catch (error) {
      // iOS refuses during a call; the next interval retries.
      logger.logError('Resuming the alarm failed', error);
    }
  }

  /** Android ends background playback that has no lock screen controls. */
  function showLockScreenControls(player: AudioPlayer): void {
    try {
      player.setActiveForLockScreen(true, LOCK_SCREEN_METADATA);
    } catch (error) {
      logger.logError('Showing the lock screen controls failed', error);
    }
  }

  async function stopAlarm(): Promise<void> {
    const run = currentRun;
    if (!run) return;
    currentRun = null;
    clearInterval(run.resumeTimer);
    if (run.player) disposePlayer(run.player, logger);
    run.lease?.release();
    await run.volume.restore();
  }

  async function startRun(run: AlarmRun): ReturnType<Alarm['start']> {
    await run.lease?.ready;
    if (run !== currentRun) return { isVolumeRaised: false };
    try {
      const player = createPlayer(alarmAsset);
      run.player = player;
      player.loop = true;
      player.play();
      showLockScreenControls(player);
      run.resumeTimer = setInterval(resumePlayer, RESUME_INTERVAL_MS, player);
    } catch (error) {
      await stopAlarm();
      throw error;
    }
    return { isVolumeRaised: await run.volume.raise() };
  }

  return {
    start: () => {
      if (currentRun) return startResult;
      const volume = createMediaVolume(logger);
      // The session never revokes the alarm's lease.
      currentRun = { volume, lease: session.acquire('alarm', stopAlarm) };
      startResult = startRun(currentRun);
      return startResult;
    },
    stop: stopAlarm,
  };
}
