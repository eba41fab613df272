import type { ReactElement } from 'react';

import { useAppStore } from '@/contexts/StoreContext';

import { MicrophoneDeniedStep } from './components/MicrophoneDeniedStep';
import { RecordingStep } from './components/RecordingStep';
import { TakeReviewStep } from './components/TakeReviewStep';
import { useVoiceLabel } from './hooks/useVoiceLabel';
import { useVoiceRecording } from './hooks/useVoiceRecording';

interface RecordVoiceScreenProps {
  route: { params: { slot: number } };
}

export function RecordVoiceScreen({
  route,
}: RecordVoiceScreenProps): ReactElement {
  const { slot } = route.params;
  const previousLabel = useAppStore(
    store => store.tables.voices.find(voice => voice.slot === slot)?.label
  );
  // The label lives here so that it survives a retry.
  const label = useVoiceLabel(previousLabel ?? '');
  const { state, startRecording, finishRecording, resetRecording } =
    useVoiceRecording();

  if (state.phase === 'denied')
    return <MicrophoneDeniedStep onRetry={resetRecording} />;
  if (state.phase === 'review') {
    return (
      <TakeReviewStep
        slot={slot}
        take={state.take}
        isQuiet={state.isQuiet}
        label={label}
        onRetry={resetRecording}
      />
    );
  }
  return (
    <RecordingStep
      slot={slot}
      previousLabel={previousLabel}
      progress={state.phase === 'recording' ? state.progress : null}
      problem={state.phase === 'ready' ? state.problem : undefined}
      onStart={startRecording}
      onFinish={finishRecording}
    />
  );
}
