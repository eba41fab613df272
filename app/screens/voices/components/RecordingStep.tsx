import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { LIMITS } from '@/domain/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';
import type { RecordingProgress } from '@/services/VoiceRecorder';

import type { RecordingProblem } from '../hooks/useVoiceRecording';
import { CountdownRing } from './CountdownRing';

const PROBLEM_KEYS = {
  blocked: 'voices.blocked',
  failed: 'recording.problems.failed',
  interrupted: 'recording.problems.interrupted',
  tooShort: 'recording.problems.tooShort',
} as const satisfies Record<RecordingProblem, string>;

interface RecordingStepProps {
  slot: number;
  /** The label of the clip that this recording would replace. */
  previousLabel: string | undefined;
  /** Null before the recording starts. */
  progress: RecordingProgress | null;
  problem: RecordingProblem | undefined;
  onStart: () => void;
  onFinish: () => void;
}

export function RecordingStep({
  slot,
  previousLabel,
  progress,
  problem,
  onStart,
  onFinish,
}: RecordingStepProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const problemText = problem && t(PROBLEM_KEYS[problem]);
  useAnnouncement(problemText);
  // A compact screen has no room for both the problem and the prompt.
  const isPromptShown = !(problem && isCompact);
  const seconds = LIMITS.voiceDurationMs / 1000;
  const readyHint = previousLabel
    ? t('recording.keepsPrevious', { label: previousLabel })
    : t('recording.readyHint');
  return (
    <Screen
      header={<ScreenHeader title={t('recording.title')} />}
      footer={
        <Button
          label={t(progress ? 'recording.stop' : 'recording.start')}
          icon={progress ? 'stop' : 'microphone'}
          variant={progress ? 'tonal' : 'filled'}
          onPress={progress ? onFinish : onStart}
        />
      }
    >
      <ScrollContent contentContainerStyle={styles.content}>
        {problemText && (
          <Notice text={problemText} icon="alert-circle-outline" tone="error" />
        )}
        {isPromptShown && (
          <Card tone="accent" style={styles.prompt}>
            <AppText
              variant="captionBold"
              color="onAccentContainer"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t('recording.promptTitle')}
            </AppText>
            <AppText
              variant="subheading"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t('recording.prompt')}
            </AppText>
          </Card>
        )}
        <View style={styles.stage}>
          <CountdownRing slot={slot} progress={progress} />
          <AppText variant="heading" isCentered style={styles.status}>
            {progress
              ? t('recording.active')
              : t('recording.ready', { seconds })}
          </AppText>
          <AppText color="onSurfaceVariant" isCentered>
            {progress ? t('recording.activeHint') : readyHint}
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  prompt: { gap: 4 },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  status: { marginTop: 14 },
});
