import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export type PlaybackStatus =
  'idle' | 'playing' | 'blocked' | 'missing' | 'failed';

interface VoicePlayback {
  /** The status of the latest playFile call. */
  status: PlaybackStatus;
  /** Starts `fileName` from its beginning, replacing any other clip. */
  playFile: (fileName: string) => Promise<void>;
  stopPlayback: () => void;
}

/** Plays voice files until the screen loses focus. */
export function useVoicePlayback(): VoicePlayback {
  const { clipPlayer } = useServices();
  const [status, setStatus] = useState<PlaybackStatus>('idle');

  const stopPlayback = useCallback(() => {
    clipPlayer.stop();
    setStatus('idle');
  }, [clipPlayer]);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  async function playFile(fileName: string): Promise<void> {
    setStatus('playing');
    const result = await clipPlayer.play({ fileName });
    if (result !== 'cancelled') setStatus(result === 'ended' ? 'idle' : result);
  }

  return { status, playFile, stopPlayback };
}
