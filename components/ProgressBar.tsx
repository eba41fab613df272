import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { useAppTheme } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1; larger values are clamped. */
  ratio: number;
  tone?: ToneName;
}

/** Decorative: show the value as text beside it. */
export function ProgressBar({
  ratio,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors, tones } = useAppTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
      <View
        style={[
          styles.track,
          {
            width: `${Math.min(ratio, 1) * 100}%`,
            backgroundColor: tones[tone].foreground,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
});
