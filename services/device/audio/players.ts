import { createAudioPlayer } from 'expo-audio';
import type { AudioPlayer, AudioSource } from 'expo-audio';

import type { Logger } from '../../Logger';

const STATUS_INTERVAL_MS = 100;

export function createPlayer(source: AudioSource): AudioPlayer {
  // Without keepAudioSessionActive, iOS deactivates the audio session 100 ms
  // after pause(), which ends a recording that started in between.
  return createAudioPlayer(source, {
    keepAudioSessionActive: true,
    updateInterval: STATUS_INTERVAL_MS,
  });
}

/** Silences and frees `player`; remove() alone only unregisters it. Never throws. */
export function disposePlayer(player: AudioPlayer, logger: Logger): void {
  try {
    player.pause();
    player.remove();
    player.release();
  } catch (error) {
    logger.logError('Disposing of the audio player failed', error);
  }
}
