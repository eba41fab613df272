import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import { LIMITS } from '@/domain/limits';
import { MIN_TAKE_DURATION_MS } from '@/domain/voices';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import type {
  Recording,
  RecordingProgress,
  Take,
} from '@/services/VoiceRecorder';

/** About -42 dBFS; speech near the phone peaks well above it. */
const QUIET_LEVEL = 0.3;

export type RecordingProblem =
  'interrupted' | 'blocked' | 'failed' | 'tooShort';

type RecordingState =
  | { phase: 'ready'; problem?: RecordingProblem }
  | { phase: 'denied' }
  | { phase: 'recording'; progress: RecordingProgress }
  | { phase: 'review'; take: Take; isQuiet: boolean };

interface VoiceRecording {
  state: RecordingState;
  startRecording: () => Promise<void>;
  finishRecording: () => void;
  /** Discards the take under review. */
  resetRecording: () => void;
}

/** Runs one recording at a time, and deletes every take that was not saved. */
export function useVoiceRecording(): VoiceRecording {
  const { haptics, logger, voiceRecorder } = useServices();
  const discardTake = useAppStore(store => store.discardTake);
  const [state, setState] = useState<RecordingState>({ phase: 'ready' });
  const recording = useRef<Recording | null>(null);
  const isMounted = useRef(false);
  const take = state.phase === 'review' ? state.take : null;

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      recording.current?.cancel();
    };
  }, []);

  useEffect(
    () => (take ? () => void discardTake(take) : undefined),
    [discardTake, take]
  );

  async function recordTake(): Promise<RecordingState> {
    if (!(await voiceRecorder.requestPermission())) return { phase: 'denied' };
    if (!isMounted.current) return { phase: 'ready' };

    let peakLevel = 0;
    setState({ phase: 'recording', progress: { elapsedMs: 0, level: 0 } });
    recording.current = voiceRecorder.record(
      LIMITS.voiceDurationMs,
      progress => {
        peakLevel = Math.max(peakLevel, progress.level);
        setState({ phase: 'recording', progress });
      }
    );
    const result = await recording.current.result;
    recording.current = null;

    if (result.status === 'cancelled') return { phase: 'ready' };
    if (result.status !== 'recorded')
      return { phase: 'ready', problem: result.status };
    if (!isMounted.current || result.take.durationMs < MIN_TAKE_DURATION_MS) {
      await discardTake(result.take);
      return { phase: 'ready', problem: 'tooShort' };
    }
    haptics.playSuccess();
    const isQuiet = peakLevel < QUIET_LEVEL;
    return { phase: 'review', take: result.take, isQuiet };
  }

  const { runTask: startRecording } = useExclusiveTask(async () => {
    try {
      setState(await recordTake());
    } catch (error) {
      logger.logError('Requesting the microphone permission failed', error);
      setState({ phase: 'ready', problem: 'failed' });
    }
  });

  return {
    state,
    startRecording,
    finishRecording: () => recording.current?.finish(),
    resetRecording: () => setState({ phase: 'ready' }),
  };
}
