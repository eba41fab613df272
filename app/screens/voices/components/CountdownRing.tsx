import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconBadge } from '@/components/IconBadge';
import { ProgressRing } from '@/components/ProgressRing';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useWindow } from '@/contexts/WindowContext';
import { LIMITS } from '@/domain/limits';
import { useTranslation } from '@/hooks/useTranslation';
import type { RecordingProgress } from '@/services/VoiceRecorder';

import { getSlotPicture } from '../slotPictures';

const MIN_SIZE = 168;
const MAX_SIZE = 260;
const HEIGHT_RATIO = 0.3;
const BAR_WEIGHTS = [0.35, 0.6, 0.85, 1, 0.8, 0.55, 0.3];
const BAR_WIDTH = 6;
const MAX_BAR_HEIGHT = 32;

interface CountdownRingProps {
  slot: number;
  /** Null before the recording starts. */
  progress: RecordingProgress | null;
}

function LevelMeter({ level }: { level: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.meter}>
      {BAR_WEIGHTS.map((weight, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, MAX_BAR_HEIGHT * weight * level),
              backgroundColor: colors.primary,
            },
          ]}
        />
      ))}
    </View>
  );
}

/** The slot's picture, then the remaining seconds over the input level. */
export function CountdownRing({
  slot,
  progress,
}: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindow();
  const size = Math.round(
    Math.min(MAX_SIZE, Math.max(MIN_SIZE, height * HEIGHT_RATIO))
  );
  const remainingMs = LIMITS.voiceDurationMs - (progress?.elapsedMs ?? 0);
  const seconds = Math.ceil(remainingMs / 1000);
  return (
    <ProgressRing
      ratio={remainingMs / LIMITS.voiceDurationMs}
      size={size}
      strokeWidth={10}
    >
      {progress ? (
        <View
          role="timer"
          accessible
          aria-label={t('recording.secondsLeft', { count: seconds })}
        >
          <AppText
            variant="title"
            allowFontScaling={false}
            isCentered
            style={{ fontSize: size * 0.34, lineHeight: size * 0.42 }}
          >
            {seconds}
          </AppText>
          <LevelMeter level={progress.level} />
        </View>
      ) : (
        <IconBadge {...getSlotPicture(slot)} size={size - 44} />
      )}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
