import { setAudioModeAsync } from 'expo-audio';
import type { AudioMode } from 'expo-audio';

import type { AppLifecycle } from '../../AppLifecycle';
import type { Logger } from '../../Logger';

type AudioUsage = 'playback' | 'recording' | 'alarm';

export interface AudioLease {
  /** Resolves after the audio mode is set. Never rejects. */
  ready: Promise<void>;
  release(): void;
}

export interface AudioSession {
  /**
   * Revokes the leases of every other usage and sets the mode for `usage`.
   * Returns null while the alarm holds a lease. `onRevoke` must stop the
   * holder's player or recorder and release its lease.
   */
  acquire(usage: AudioUsage, onRevoke: () => void): AudioLease | null;
}

// setAudioModeAsync resets omitted fields, so every mode is complete.
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};
const MODES: Record<AudioUsage, AudioMode> = {
  playback: PLAYBACK_MODE,
  recording: { ...PLAYBACK_MODE, allowsRecording: true },
  alarm: { ...PLAYBACK_MODE, shouldPlayInBackground: true },
};

interface Holder {
  usage: AudioUsage;
  onRevoke: () => void;
}

/** Returns the sole owner of the audio mode. Only the alarm outlives the foreground. */
export function createAudioSession(
  appLifecycle: AppLifecycle,
  logger: Logger
): AudioSession {
  const holders = new Set<Holder>();

  async function setMode(usage: AudioUsage): Promise<void> {
    try {
      await setAudioModeAsync(MODES[usage]);
    } catch (error) {
      logger.logError(`Setting the audio mode for "${usage}" failed`, error);
    }
  }

  function revokeOtherUsages(usage: AudioUsage): void {
    for (const holder of [...holders]) {
      if (holder.usage !== usage) holder.onRevoke();
    }
  }

  appLifecycle.subscribe(visibility => {
    if (visibility === 'background') revokeOtherUsages('alarm');
  });

  return {
    acquire: (usage, onRevoke) => {
      if ([...holders].some(holder => holder.usage === 'alarm')) return null;
      const holder = { usage, onRevoke };
      holders.add(holder);
      revokeOtherUsages(usage);
      return {
        ready: setMode(usage),
        release: () => {
          holders.delete(holder);
          if (holders.size === 0 && usage !== 'playback')
            void setMode('playback');
        },
      };
    },
  };
}
