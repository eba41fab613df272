import type { AudioPlayer, AudioStatus } from 'expo-audio';

import type { ClipPlayer, ClipSource, PlaybackResult } from '../../ClipPlayer';
import type { Logger } from '../../Logger';
import type { AudioSession } from './createAudioSession';
import { createPlayer, disposePlayer } from './players';
import { getVoiceFileUri } from './voiceFiles';

const EFFECT_VOLUME = 0.45;

interface Playback {
  result: Promise<PlaybackResult>;
  cancel(): void;
}

export function createDeviceClipPlayer(
  session: AudioSession,
  logger: Logger
): ClipPlayer {
  let clip: Playback | null = null;
  let effect: Playback | null = null;

  /** Plays `source` once, on a player of its own that it disposes of. */
  function startPlayback(
    source: ClipSource,
    volume: number,
    onStart?: () => void
  ): Playback {
    let player: AudioPlayer | undefined;
    let subscription: { remove(): void } | undefined;
    let hasStarted = false;
    let isSettled = false;
    let resolveResult: (result: PlaybackResult) => void;
    const result = new Promise<PlaybackResult>(resolve => {
      resolveResult = resolve;
    });
    const lease = session.acquire('playback', () => settlePlayback('ended'));

    function settlePlayback(playbackResult: PlaybackResult): void {
      if (isSettled) return;
      isSettled = true;
      subscription?.remove();
      if (player) disposePlayer(player, logger);
      lease?.release();
      resolveResult(playbackResult);
    }

    function failPlayback(error: unknown): void {
      logger.logError(`Playing ${JSON.stringify(source)} failed`, error);
      settlePlayback('failed');
    }

    function handleStatus(status: AudioStatus): void {
      if (status.error) return failPlayback(status.error);
      // A call or the removal of earphones pauses the player.
      const isInterrupted = hasStarted && status.timeControlStatus === 'paused';
      if (status.didJustFinish || isInterrupted) return settlePlayback('ended');
      if (!hasStarted && status.playing && status.isLoaded) {
        hasStarted = true;
        onStart?.();
      }
    }

    async function openPlayer(): Promise<void> {
      if (!lease) return settlePlayback('blocked');
      const audioSource =
        'assetId' in source
          ? source.assetId
          : await getVoiceFileUri(source.fileName);
      if (audioSource === null) return settlePlayback('missing');
      await lease.ready;
      if (isSettled) return;
      player = createPlayer(audioSource);
      subscription = player.addListener('playbackStatusUpdate', handleStatus);
      player.volume = volume;
      player.play();
    }

    openPlayer().catch(failPlayback);
    return { result, cancel: () => settlePlayback('cancelled') };
  }

  return {
    play: (source, onStart) => {
      clip?.cancel();
      clip = startPlayback(source, 1, onStart);
      return clip.result;
    },
    playEffect: assetId => {
      if (effect) return;
      const playback = startPlayback({ assetId }, EFFECT_VOLUME);
      effect = playback;
      void playback.result.then(() => {
        if (effect === playback) effect = null;
      });
    },
    stop: () => {
      clip?.cancel();
      effect?.cancel();
      effect = null;
    },
  };
}
